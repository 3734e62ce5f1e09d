export {straightened, type PicturePoint, type PictureSize} from './geometry';
export * from './level';
export * from './overlay';
export {
  NO_MARKUP,
  markedMediaOf,
  markupOf,
  type MarkedMedia,
  type MarkedPicture,
  type Markup,
  type PictureReading,
} from './picture';
export * from './readings';
export * from './rules';
export {crossedLandmarks, isSideView, uncrossedLandmarks} from './views';

import type {MediaView} from '../records';
import {pathThrough, type MarkedPicture, type Markup} from './picture';

/** Which way along x the client's left lies from their right, or the way they face from the side. */
export const VIEW_DIRECTIONS: Record<MediaView, 1 | -1> = {front: 1, back: -1, left: -1, right: 1};

export function isSideView(view: MediaView): view is 'left' | 'right' {
  return view === 'left' || view === 'right';
}

/** The body parts whose left and right points lie the wrong way round for the view. */
export function crossedLandmarks(picture: MarkedPicture): string[] {
  return picture.points
    .filter(({name}) => name.endsWith('.R'))
    .map(({name}) => name.slice(0, -2))
    .filter(part => {
      const [right, left] = pathThrough(picture, [`${part}.R`, `${part}.L`]);
      return right && left && (left.x - right.x) * VIEW_DIRECTIONS[picture.view] < 0;
    });
}

export function uncrossedLandmarks(picture: MarkedPicture): Markup['points'] {
  const crossed = crossedLandmarks(picture);
  return picture.points.map(point => {
    const [part = '', side] = point.name.split('.');
    return crossed.includes(part) ? {...point, name: `${part}.${side === 'L' ? 'R' : 'L'}`} : point;
  });
}

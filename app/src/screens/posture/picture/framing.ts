import {straightened, type PicturePoint, type PictureSize} from '@plumbline/core';

/** The picture is enlarged about the stage's centre, and then moved by x and y. */
export interface Zoom extends PicturePoint {
  scale: number;
}

export const WHOLE_PICTURE: Zoom = {scale: 1, x: 0, y: 0};
const MAX_SCALE = 8;

/** How a picture lies on the stage, the part of the screen that shows it. */
export interface Framing {
  stage: PictureSize;
  picture: PictureSize & {straightenDeg: number};
  zoom: Zoom;
}

/** The size at which the whole picture fits, with a letterbox where the shapes differ. */
export function fittedSize(stage: PictureSize, picture: PictureSize): PictureSize {
  const scale = Math.min(stage.width / picture.width, stage.height / picture.height);
  return {width: picture.width * scale, height: picture.height * scale};
}

function pointsPerPixel({stage, picture, zoom}: Framing): number {
  return (fittedSize(stage, picture).width / picture.width) * zoom.scale;
}

/** Where a pixel of the straightened picture is shown. */
export function onStage(pixel: PicturePoint, framing: Framing): PicturePoint {
  const {stage, picture, zoom} = framing;
  const scale = pointsPerPixel(framing);
  return {
    x: stage.width / 2 + zoom.x + (pixel.x - picture.width / 2) * scale,
    y: stage.height / 2 + zoom.y + (pixel.y - picture.height / 2) * scale,
  };
}

/** What lies under a spot on the stage, as shares of the picture before it was straightened. */
export function landmarkUnder(spot: PicturePoint, framing: Framing): PicturePoint {
  const {picture} = framing;
  const corner = onStage({x: 0, y: 0}, framing);
  const scale = pointsPerPixel(framing);
  const pixel = {x: (spot.x - corner.x) / scale, y: (spot.y - corner.y) / scale};
  const {x, y} = straightened(pixel, picture, -picture.straightenDeg);
  return {x: x / picture.width, y: y / picture.height};
}

/** Enlarges the picture and brings what was under `spot` to the stage's centre. */
export function centredOn(spot: PicturePoint, factor: number, {stage, zoom}: Framing): Zoom {
  return {
    scale: zoom.scale * factor,
    x: (zoom.x + stage.width / 2 - spot.x) * factor,
    y: (zoom.y + stage.height / 2 - spot.y) * factor,
  };
}

/** Enlarges the picture and leaves what is under `focus` where it is. */
export function pinched(zoom: Zoom, focus: PicturePoint, factor: number, stage: PictureSize): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  return {
    scale,
    x: zoom.x + (zoom.x + stage.width / 2 - focus.x) * growth,
    y: zoom.y + (zoom.y + stage.height / 2 - focus.y) * growth,
  };
}

/** Moves the picture, but no further than its edges allow. */
export function slid(zoom: Zoom, by: PicturePoint, stage: PictureSize, fitted: PictureSize): Zoom {
  'worklet';
  const spareX = Math.max(0, fitted.width * zoom.scale - stage.width) / 2;
  const spareY = Math.max(0, fitted.height * zoom.scale - stage.height) / 2;
  return {
    scale: zoom.scale,
    x: Math.min(spareX, Math.max(-spareX, zoom.x + by.x)),
    y: Math.min(spareY, Math.max(-spareY, zoom.y + by.y)),
  };
}

import {vec2} from 'gl-matrix';

/** In pixels, with y downwards. */
export interface PicturePoint {
  x: number;
  y: number;
}

export interface PictureSize {
  width: number;
  height: number;
}

const DEGREE = Math.PI / 180;

/** Turns a point clockwise about the picture's centre, as Straighten turns the picture. */
export function straightened(
  {x, y}: PicturePoint,
  {width, height}: PictureSize,
  degrees: number,
): PicturePoint {
  const turned: [number, number] = [x, y];
  vec2.rotate(turned, turned, [width / 2, height / 2], degrees * DEGREE);
  return {x: turned[0], y: turned[1]};
}

/** Degrees from level, up to 90: positive when `to` is the higher point. */
export function riseOf(from: PicturePoint, to: PicturePoint): number {
  return Math.atan2(from.y - to.y, Math.abs(to.x - from.x)) / DEGREE;
}

/** 180° minus the angle at `joint`: positive when the path turns clockwise there. */
export function bendAt(from: PicturePoint, joint: PicturePoint, to: PicturePoint): number {
  return (
    vec2.signedAngle([joint.x - from.x, joint.y - from.y], [to.x - joint.x, to.y - joint.y]) /
    DEGREE
  );
}

import type {StagePoint} from './pose';

/** A circle swept from one point to another, growing or shrinking. Everything is drawn with these. */
export interface Capsule {
  from: StagePoint;
  to: StagePoint;
  fromRadius: number;
  toRadius: number;
}

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const degrees = (angle: number): number => (angle * 180) / Math.PI;

export function step([x, y]: StagePoint, heading: number, length: number): StagePoint {
  return [x + Math.sin(radians(heading)) * length, y - Math.cos(radians(heading)) * length];
}

export const distance = (a: StagePoint, b: StagePoint): number =>
  Math.hypot(b[0] - a[0], b[1] - a[1]);

export const headingOf = (from: StagePoint, to: StagePoint): number =>
  degrees(Math.atan2(to[0] - from[0], from[1] - to[1]));

export const between = (a: StagePoint, b: StagePoint, share: number): StagePoint =>
  step(a, headingOf(a, b), distance(a, b) * share);

/** The angle for a cosine, with one out of range taken as fully open or fully closed. */
export const angleOfCosine = (cosine: number): number =>
  degrees(Math.acos(Math.max(-1, Math.min(1, cosine))));

export function capsule(
  from: StagePoint,
  to: StagePoint,
  fromRadius: number,
  toRadius = fromRadius,
): Capsule {
  return {from, to, fromRadius, toRadius};
}

export const disc = (at: StagePoint, radius: number): Capsule => capsule(at, at, radius);

export function polyline(points: readonly StagePoint[], radius: number): Capsule[] {
  return points.slice(1).map((to, index) => capsule(points[index] ?? to, to, radius));
}

export interface Bounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

export function boundsOf(capsules: readonly Capsule[]): Bounds {
  const edges = (axis: 0 | 1, sign: number): number[] =>
    capsules.flatMap(each => [
      each.from[axis] + sign * each.fromRadius,
      each.to[axis] + sign * each.toRadius,
    ]);
  return {
    left: Math.min(...edges(0, -1)),
    right: Math.max(...edges(0, 1)),
    bottom: Math.min(...edges(1, -1)),
    top: Math.max(...edges(1, 1)),
  };
}

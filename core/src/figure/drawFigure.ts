import {round} from 'es-toolkit';
import {bodyLayers} from './body';
import {
  angleOfCosine,
  boundsOf,
  capsule,
  distance,
  headingOf,
  step,
  type Capsule,
} from './geometry';
import type {FigureColour, Layer} from './layer';
import type {Pose, StagePoint} from './pose';
import {furniture, markLayers, propLayers} from './scenery';
import {jointsOf} from './skeleton';

/** One filled SVG path, with y running down from the frame's top left corner. */
export interface FigureShape {
  path: string;
  colour: FigureColour;
  opacity: number;
}

export interface FigureFrame {
  width: number;
  height: number;
  /** Another pose to leave room for, so that a start and an end share one scale and one floor. */
  alongside?: Pose;
}

const MARGIN = 0.08;
const FLOOR_RADIUS = 0.7;

const inked = (layers: Layer[]): Capsule[] =>
  layers.filter(each => each.colour !== 'tint').flatMap(each => each.capsules);

function settledHip(pose: Pose): StagePoint {
  const standing = 50;
  return [0, standing - boundsOf(inked(bodyLayers(pose, jointsOf(pose, [0, standing])))).bottom];
}

function layersOf(pose: Pose): Layer[] {
  const joints = jointsOf(pose, pose.hip ?? settledHip(pose));
  return [
    ...propLayers(pose, joints, 'behind'),
    ...bodyLayers(pose, joints),
    ...propLayers(pose, joints, 'held'),
    ...markLayers(pose, joints),
  ].filter(each => each.capsules.length > 0);
}

/** Every outline winds the same way, so that overlapping capsules fill as one shape. */
function outlineOf(shape: Capsule, place: (point: StagePoint) => string, scale: number): string {
  const {from, to, fromRadius, toRadius} = shape;
  const heading = headingOf(from, to);
  const length = distance(from, to);
  const spread = length === 0 ? 90 : angleOfCosine((fromRadius - toRadius) / length);
  // An end is drawn in thirds, as one near-half turn is thrown far off by rounding.
  const end = (centre: StagePoint, radius: number, start: number, sweep: number): string => {
    const size = round(radius * scale, 2);
    return [0, 1, 2, 3]
      .map(third => place(step(centre, start + (sweep * third) / 3, radius)))
      .join(`A${size} ${size} 0 0 0 `);
  };
  const back = end(from, fromRadius, heading + spread, 360 - 2 * spread);
  const front = end(to, toRadius, heading - spread, 2 * spread);
  if (spread < 1) return `M${back}Z`;
  return spread > 179 ? `M${front}Z` : `M${back}L${front}Z`;
}

/** A pose as plain shapes, back to front, fitted to a frame whose ground is the `tint` colour. */
export function drawFigure(pose: Pose, {width, height, alongside}: FigureFrame): FigureShape[] {
  const layers = layersOf(pose);
  const onFloor = pose.floor ?? !pose.only;
  const bounds = boundsOf(inked([...layers, ...(alongside ? layersOf(alongside) : [])]));
  const {left, right, top} = bounds;
  const bottom = onFloor ? Math.min(0, bounds.bottom) : bounds.bottom;
  const margin = 2 * MARGIN * Math.min(width, height);
  const scale = Math.min((width - margin) / (right - left), (height - margin) / (top - bottom));
  const [middleX, middleY] = [(left + right) / 2, (bottom + top) / 2];
  const place = ([x, y]: StagePoint): string =>
    `${round(width / 2 + (x - middleX) * scale, 2)} ${round(height / 2 - (y - middleY) * scale, 2)}`;

  const half = (width - margin) / scale / 2;
  const floor = capsule(
    [middleX - half, -FLOOR_RADIUS],
    [middleX + half, -FLOOR_RADIUS],
    FLOOR_RADIUS,
  );
  return [...layers, ...(onFloor ? [furniture([floor])] : [])].map(({capsules, ...paint}) => ({
    ...paint,
    path: capsules.map(each => outlineOf(each, place, scale)).join(''),
  }));
}

import {round, sortBy, uniqBy} from 'es-toolkit';
import type {Subject} from '../analysis/ruleSet';
import {
  viewSchema,
  type FieldProblems,
  type LandmarkSet,
  type Measurement,
  type MediaItem,
  type MediaView,
  type Side,
} from '../records';
import {straightened, type PicturePoint, type PictureSize} from './geometry';

/** What the trainer marks on one photo or clip. */
export type Markup = Omit<LandmarkSet, 'key'>;

export const NO_MARKUP: Markup = {points: [], frameMs: null, straightenDeg: 0};

export function markupOf({points, frameMs, straightenDeg}: Markup): Markup {
  return {points, frameMs, straightenDeg};
}

/** All that angles are worked out from. */
export interface MarkedPicture extends PictureSize, Markup {
  view: MediaView;
}

export type MarkedMedia = MediaItem & MarkedPicture;

/** One figure read from a picture, with the points that it runs through. */
export interface PictureReading<Metric extends string = string> {
  metric: Metric;
  side: Side;
  value: number;
  unit: 'deg' | 'percent';
  /** Null for a figure that has no limits. */
  verdict: 'good' | 'mild' | 'moderate' | null;
  path: PicturePoint[];
}

/** Over the first is mild, and over the second moderate. */
export type PictureLimits = readonly [mild: number, moderate: number];

/** Figures are graded as they are shown, to a tenth, so that "2°" is never "over 2°". */
export function gradedFigure(
  exact: number,
  limits: PictureLimits | null,
  excessOf: (value: number) => number = value => value,
): Pick<PictureReading, 'value' | 'verdict'> {
  // Rounded by size so that left and right round alike; adding 0 turns −0 into 0.
  const value = Math.sign(exact) * round(Math.abs(exact), 1) + 0;
  if (!limits) return {value, verdict: null};
  const excess = excessOf(value);
  if (excess > limits[1]) return {value, verdict: 'moderate'};
  return {value, verdict: excess > limits[0] ? 'mild' : 'good'};
}

/** The newest photo or clip of each view, with its points: front, back, then the sides. */
export function markedMediaOf({media, body}: Pick<Subject, 'media' | 'body'>): MarkedMedia[] {
  const newestFirst = sortBy(media, ['createdAt', 'id']).reverse();
  return viewSchema.options.flatMap(view => {
    const item = newestFirst.find(other => other.view === view);
    if (!item) return [];
    const markup = body.landmarks.find(({key}) => key === item.id) ?? NO_MARKUP;
    return [{...item, view, ...markupOf(markup)}];
  });
}

/** Those of the named points that are placed, in pixels of the straightened picture. */
export function placedPixels(picture: MarkedPicture, names: readonly string[]): PicturePoint[] {
  return names
    .flatMap(name => picture.points.filter(point => point.name === name))
    .map(({x, y}) =>
      straightened({x: x * picture.width, y: y * picture.height}, picture, picture.straightenDeg),
    );
}

/** All of the named points, or none if one is missing or two coincide and so give no direction. */
export function pathThrough(picture: MarkedPicture, names: readonly string[]): PicturePoint[] {
  const path = uniqBy(placedPixels(picture, names), ({x, y}) => `${x},${y}`);
  return path.length === names.length ? path : [];
}

export function landmarkProblems(
  {key, points}: LandmarkSet,
  {media}: Subject,
  namesFor: (view: MediaView) => readonly string[],
): FieldProblems {
  const view = media.find(({id}) => id === key)?.view;
  if (!view) return {key: 'unknown'};
  const names = points.map(({name}) => name);
  const wrong = names.findIndex(
    (name, index) => !namesFor(view).includes(name) || names.indexOf(name) !== index,
  );
  return wrong < 0 ? {} : {[`points.${wrong}.name`]: 'invalid'};
}

/** A phone may send along what it read, but the figures are always worked out again. */
export function derivedProblems({source}: Measurement): FieldProblems {
  return source === 'landmarks' ? {} : {source: 'invalid'};
}

export function derivedMeasurement(
  key: string,
  {value, unit}: PictureReading,
  norm: Pick<Measurement, 'normLow' | 'normHigh'>,
): Measurement {
  return {
    key,
    value,
    unit,
    source: 'landmarks',
    mode: null,
    painful: false,
    readings: null,
    grade: null,
    ...norm,
  };
}

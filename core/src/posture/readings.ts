import {maxBy} from 'es-toolkit';
import type {MediaView} from '../records';
import {bendAt, riseOf} from './geometry';
import {
  gradedFigure,
  pathThrough,
  type MarkedPicture,
  type PictureLimits,
  type PictureReading,
} from './picture';
import {VIEW_DIRECTIONS, isSideView} from './views';

/** From head to foot. Those without limits are shown but never graded. */
export const POSTURE_LIMITS = {
  ear_tilt: null,
  forward_head: [5, 10],
  shoulder_tilt: [2, 5],
  pelvic_tilt: [2, 5],
  knee_tilt: null,
  ankle_tilt: null,
} as const satisfies Record<string, PictureLimits | null>;

export type PostureMetric = keyof typeof POSTURE_LIMITS;
export const POSTURE_METRICS = Object.keys(POSTURE_LIMITS) as PostureMetric[];

/** A tilt is positive when the client's right is higher; forward head, when the ear is ahead. */
export type PostureReading = PictureReading<PostureMetric>;

function linesOf(view: MediaView): [PostureMetric, string][] {
  return [
    ['ear_tilt', 'ear'],
    ['shoulder_tilt', 'acromion'],
    ['pelvic_tilt', view === 'back' ? 'psis' : 'asis'],
    ['knee_tilt', 'knee'],
    ['ankle_tilt', 'ankle'],
  ];
}

/** In tapping order: from the top down, and each pair from the picture's left. */
export function postureLandmarks(view: MediaView): string[] {
  const sides = view === 'front' ? ['R', 'L'] : ['L', 'R'];
  return linesOf(view).flatMap(([, part]) =>
    isSideView(view) ? part : sides.map(side => `${part}.${side}`),
  );
}

export function postureMetricsOf(view: MediaView): PostureMetric[] {
  return isSideView(view) ? ['forward_head'] : linesOf(view).map(([metric]) => metric);
}

export function gradePosture(
  metric: PostureMetric,
  value: number,
): Pick<PostureReading, 'value' | 'verdict'> {
  const limits = POSTURE_LIMITS[metric];
  return metric === 'forward_head'
    ? gradedFigure(value, limits)
    : gradedFigure(value, limits, Math.abs);
}

function forwardHead(picture: MarkedPicture): PostureReading[] {
  const path = pathThrough(picture, ['acromion', 'ear']);
  const [acromion, ear] = path;
  if (!acromion || !ear) return [];
  const metric = 'forward_head';
  const percent = (100 * (ear.x - acromion.x) * VIEW_DIRECTIONS[picture.view]) / picture.width;
  return [{metric, side: 'none', unit: 'percent', path, ...gradePosture(metric, percent)}];
}

/** Whatever the placed points of one photo allow. */
export function readPosture(picture: MarkedPicture): PostureReading[] {
  if (isSideView(picture.view)) return forwardHead(picture);
  return linesOf(picture.view).flatMap(([metric, part]): PostureReading[] => {
    const path = pathThrough(picture, [`${part}.L`, `${part}.R`]);
    const [left, right] = path;
    if (!left || !right) return [];
    return [
      {metric, side: 'none', unit: 'deg', path, ...gradePosture(metric, riseOf(left, right))},
    ];
  });
}

/** One reading for each line: the larger, where two photos show it. */
export function readPostureSet(pictures: MarkedPicture[]): PostureReading[] {
  const readings = pictures.flatMap(readPosture);
  return POSTURE_METRICS.flatMap(
    metric =>
      maxBy(
        readings.filter(reading => reading.metric === metric),
        ({value, unit}) => (unit === 'deg' ? Math.abs(value) : value),
      ) ?? [],
  );
}

/**
 * Whether a side photo's points suggest that the client faces the other way, which would hide a
 * forward head. The ASIS lies ahead of the line from shoulder to knee; without it, an ear far
 * behind the shoulder is the only sign.
 */
export function facesOtherWay(picture: MarkedPicture): boolean {
  const [acromion, asis, knee] = pathThrough(picture, ['acromion', 'asis', 'knee']);
  if (acromion && asis && knee)
    return bendAt(acromion, asis, knee) * VIEW_DIRECTIONS[picture.view] < 0;
  return forwardHead(picture).some(({value}) => -value > POSTURE_LIMITS.forward_head[0]);
}

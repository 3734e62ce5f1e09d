import {bendAt, riseOf} from '../posture/geometry';
import {
  gradedFigure,
  pathThrough,
  type MarkedPicture,
  type PictureLimits,
  type PictureReading,
} from '../posture/picture';
import {VIEW_DIRECTIONS, isSideView} from '../posture/views';
import type {DynamicTest, MediaView, Side} from '../records';

export const DYNAMIC_LIMITS = {
  knee_valgus: [10, 20],
  trunk_lean: [45, 60],
  depth: null,
} as const satisfies Record<string, PictureLimits | null>;

export type DynamicMetric = keyof typeof DYNAMIC_LIMITS;
export type DynamicReading = PictureReading<DynamicMetric>;

/** The sides that each test can be done on. The first is the usual one. */
export const DYNAMIC_TEST_SIDES: Record<DynamicTest, [Side, ...Side[]]> = {
  squat: ['both', 'L', 'R'],
  step_up: ['L', 'R'],
  single_leg_squat: ['L', 'R'],
};

type Leg = 'L' | 'R';

function testedLegs(side: Side): Leg[] {
  return side === 'L' || side === 'R' ? [side] : ['R', 'L'];
}

const legPoints = (leg: Leg): string[] => ['hip', 'knee', 'ankle'].map(part => `${part}.${leg}`);

/** In tapping order. */
export function dynamicLandmarks(view: MediaView, side: Side): string[] {
  return isSideView(view)
    ? ['hip', 'knee', 'ankle', 'shoulder']
    : testedLegs(side).flatMap(legPoints);
}

/** What a clip from this view can measure. */
export function dynamicMetricsOf(
  view: MediaView,
  side: Side,
): Pick<DynamicReading, 'metric' | 'side'>[] {
  if (!isSideView(view)) return testedLegs(side).map(leg => ({metric: 'knee_valgus', side: leg}));
  return [
    {metric: 'trunk_lean', side: 'none'},
    {metric: 'depth', side: 'none'},
  ];
}

function reading(
  metric: DynamicMetric,
  side: Side,
  degrees: number,
  path: DynamicReading['path'],
): DynamicReading[] {
  return [{metric, side, unit: 'deg', path, ...gradedFigure(degrees, DYNAMIC_LIMITS[metric])}];
}

/** Positive with the knee towards the midline, so a bow leg is negative. */
function valgus(picture: MarkedPicture, leg: Leg): DynamicReading[] {
  const path = pathThrough(picture, legPoints(leg));
  const [hip, knee, ankle] = path;
  if (!hip || !knee || !ankle) return [];
  const inwards = VIEW_DIRECTIONS[picture.view] * (leg === 'R' ? 1 : -1);
  return reading('knee_valgus', leg, inwards * bendAt(hip, knee, ankle), path);
}

function trunkLean(picture: MarkedPicture): DynamicReading[] {
  const path = pathThrough(picture, ['hip', 'shoulder']);
  const [hip, shoulder] = path;
  return hip && shoulder ? reading('trunk_lean', 'none', 90 - riseOf(hip, shoulder), path) : [];
}

function depth(picture: MarkedPicture): DynamicReading[] {
  const path = pathThrough(picture, ['hip', 'knee', 'ankle']);
  const [hip, knee, ankle] = path;
  if (!hip || !knee || !ankle) return [];
  return reading('depth', 'none', Math.abs(bendAt(hip, knee, ankle)), path);
}

/** Whatever the placed points of one frame allow. */
export function readDynamic(picture: MarkedPicture, side: Side): DynamicReading[] {
  return isSideView(picture.view)
    ? [...trunkLean(picture), ...depth(picture)]
    : testedLegs(side).flatMap(leg => valgus(picture, leg));
}

export function gradeDynamic(metric: DynamicMetric, value: number): DynamicReading['verdict'] {
  return gradedFigure(value, DYNAMIC_LIMITS[metric]).verdict;
}

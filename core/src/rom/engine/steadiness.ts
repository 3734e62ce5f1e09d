import {chunk, meanBy} from 'es-toolkit';
import {vec3} from 'gl-matrix';
import {
  DEGREES_PER_RADIAN,
  degreesBetween,
  meanVector,
  spreadOf,
  type MotionSample,
  type MotionVector,
} from './samples';

export interface TrackedSample extends MotionSample {
  /** The acceleration with the phone's turning undone. */
  fixedAcceleration: MotionVector;
  /** The gyroscope's running total, in radians about each axis. */
  turned: MotionVector;
}

const FEWEST_SAMPLES = 5;
const MAX_VARIANCE_DEG2 = 1;
/** The first moments of a movement hardly raise the variance, so the speed is checked too. */
const MAX_SPEED_DEG_PER_S = 40;
/** In m/s². A hand that holds still sways by about 0.3, and may sway more if the gyroscope vouches for it. */
const MAX_SHAKE = {withGyroscope: 1.5, without: 0.6};

/** Raw directions are too noisy to judge, so this takes the means of five blocks. */
function tiltVariance(window: TrackedSample[]): number {
  const blocks = chunk(
    window.map(sample => sample.acceleration),
    Math.ceil(window.length / FEWEST_SAMPLES),
  ).map(meanVector);
  const centre = meanVector(blocks);
  return meanBy(blocks, block => degreesBetween(block, centre) ** 2);
}

/** A working gyroscope is never quite constant. */
function hasLiveGyroscope(window: TrackedSample[]): boolean {
  const first = window[0]?.rotationRate;
  return window.some(
    ({rotationRate}) => first && rotationRate && !vec3.exactEquals(first, rotationRate),
  );
}

function latestSpeed(window: TrackedSample[]): number {
  const [before, last] = window.slice(-2);
  if (!before || !last) return Infinity;
  const degrees = vec3.distance(before.turned, last.turned) * DEGREES_PER_RADIAN;
  return (1000 * degrees) / (last.timeMs - before.timeMs);
}

export function isSteadyWindow(window: TrackedSample[]): boolean {
  if (window.length < FEWEST_SAMPLES || latestSpeed(window) >= MAX_SPEED_DEG_PER_S) return false;
  const turnSpread = spreadOf(window.map(sample => sample.turned)) * DEGREES_PER_RADIAN;
  if (turnSpread ** 2 >= MAX_VARIANCE_DEG2) return false;
  const shake = spreadOf(window.map(sample => sample.fixedAcceleration));
  if (hasLiveGyroscope(window)) return shake < MAX_SHAKE.withGyroscope;
  return shake < MAX_SHAKE.without && tiltVariance(window) < MAX_VARIANCE_DEG2;
}

import {quat, vec3} from 'gl-matrix';
import {createRestWatcher} from './restWatcher';
import {
  DEGREES_PER_RADIAN,
  degreesBetween,
  isUsable,
  meanVector,
  type MotionSample,
  type MotionVector,
  type Turn,
} from './samples';
import {isSteadyWindow, type TrackedSample} from './steadiness';

const WINDOW_MS = 500;
/** Past this the sensor has stalled or the clock has jumped, and nothing is known of the time between. */
export const LONGEST_STEP_MS = 250;
/** Phones skip a sample or two all the time. A step longer than this is checked against the one before. */
const PLAIN_STEP_MS = 60;
/** If gravity moves the gyroscope's result by more than this, the gyroscope was not following. */
const MAX_CORRECTION_DEG = 30;

/** How far the phone has turned since Zero. */
export interface PhoneAngles {
  /** Between the two directions of gravity, 0–180. Blind to a turn about the vertical. */
  tiltDeg: number;
  /** The whole rotation, the way round that the phone went, 0–360. */
  arcDeg: number;
  /** Whether the gyroscope followed all of it. If not, `arcDeg` is only a guess. */
  followed: boolean;
  /** Whether the gyroscope's bias was known at Zero. */
  calibrated: boolean;
  sinceZeroMs: number;
}

export interface AngleEngine {
  /** False for a sample that tells nothing: a repeat, or one that is not a number. */
  feed: (sample: MotionSample) => boolean;
  /** Of the last half second of samples, however long ago they came. */
  isSteady: () => boolean;
  zero: () => void;
  forgetZero: () => void;
  angles: () => PhoneAngles | null;
  /** The newest bias, to keep for next time. */
  bias: () => MotionVector | null;
}

interface Pose {
  timeMs: number;
  attitude: Turn;
  /** The direction of gravity in the phone's axes, and in the axes that the gyroscope holds fixed. */
  up: MotionVector;
  fixedUp: MotionVector;
}

const inverseOf = (turn: Turn): quat => quat.conjugate([0, 0, 0, 1], turn);

/** Corrects the gyroscope's rotation by the least that makes it agree with gravity at both ends. */
function arcBetween(start: Pose, end: Pose): number {
  const turn: Turn = [0, 0, 0, 1];
  quat.rotationTo(turn, end.fixedUp, start.fixedUp);
  quat.multiply(turn, turn, end.attitude);
  quat.multiply(turn, turn, inverseOf(start.attitude));
  const [x, y, z, w] = turn;
  // w is never made positive, so a turn past 180° does not fold back.
  return 2 * Math.atan2(Math.hypot(x, y, z), w) * DEGREES_PER_RADIAN;
}

/** Integrates the gyroscope, sample by sample, and pins the result to gravity. */
export function createAngleEngine(keptBias: MotionVector | null): AngleEngine {
  const rest = createRestWatcher();
  const attitude: Turn = [0, 0, 0, 1];
  const turned: MotionVector = [0, 0, 0];
  let window: TrackedSample[] = [];
  let windowIsFull = false;
  let lastStepMs = Infinity;
  let newestBias = keptBias;
  let origin: (Pose & {bias: MotionVector | null; followed: boolean}) | null = null;

  /** Returns the degrees turned in this step. */
  function integrate(from: MotionVector, to: MotionVector, stepMs: number): number {
    const rate = meanVector([from, to]);
    // One bias serves a whole measurement, so that a slow, even turn cannot be learned away.
    vec3.subtract(rate, rate, origin?.bias ?? newestBias ?? [0, 0, 0]);
    vec3.scaleAndAdd(turned, turned, rate, stepMs / 1000);
    const radians = (vec3.length(rate) * stepMs) / 1000;
    const step = quat.setAxisAngle([0, 0, 0, 1], vec3.normalize(rate, rate), radians);
    quat.normalize(attitude, quat.multiply(attitude, attitude, step));
    return radians * DEGREES_PER_RADIAN;
  }

  /** Returns whether the step can be trusted. */
  function advance(previous: MotionSample, {timeMs, rotationRate}: MotionSample): boolean {
    const stepMs = timeMs - previous.timeMs;
    if (stepMs < 0 || stepMs > LONGEST_STEP_MS) {
      window = [];
      windowIsFull = false;
      rest.restart();
      return false;
    }
    const isGap = stepMs > Math.max(PLAIN_STEP_MS, 1.5 * lastStepMs);
    lastStepMs = stepMs;
    if (!previous.rotationRate || !rotationRate) return false;
    const degrees = integrate(previous.rotationRate, rotationRate, stepMs);
    return !isGap || degrees < 0.5;
  }

  function feed(sample: MotionSample): boolean {
    const previous = window.at(-1);
    if (!isUsable(sample) || sample.timeMs === previous?.timeMs) return false;
    if (previous && !advance(previous, sample) && origin) origin.followed = false;

    const {timeMs, acceleration, rotationRate} = sample;
    const fixedAcceleration: MotionVector = [0, 0, 0];
    vec3.transformQuat(fixedAcceleration, acceleration, attitude);
    window.push({timeMs, acceleration, rotationRate, fixedAcceleration, turned: [...turned]});
    while (window[0] && window[0].timeMs <= timeMs - WINDOW_MS) {
      window.shift();
      windowIsFull = true;
    }
    newestBias = rest.add(sample) ?? newestBias;
    return true;
  }

  /** Averaging in the fixed axes avoids the lag of a plain mean when the hand drifts. */
  function poseNow(): Pose | null {
    const last = window.at(-1);
    if (!last) return null;
    const fixedUp = meanVector(window.map(sample => sample.fixedAcceleration));
    vec3.normalize(fixedUp, fixedUp);
    const up: MotionVector = [0, 0, 0];
    vec3.transformQuat(up, fixedUp, inverseOf(attitude));
    return {timeMs: last.timeMs, attitude: [...attitude], up, fixedUp};
  }

  return {
    feed,
    isSteady: () => windowIsFull && isSteadyWindow(window),
    zero: () => {
      const pose = poseNow();
      origin = pose && {...pose, bias: newestBias, followed: true};
    },
    forgetZero: () => {
      origin = null;
    },
    angles: () => {
      const pose = origin && poseNow();
      if (!origin || !pose) return null;
      const correction = degreesBetween(origin.fixedUp, pose.fixedUp);
      return {
        tiltDeg: degreesBetween(origin.up, pose.up),
        arcDeg: arcBetween(origin, pose),
        followed: origin.followed && correction < MAX_CORRECTION_DEG,
        calibrated: origin.bias !== null,
        sinceZeroMs: pose.timeMs - origin.timeMs,
      };
    },
    bias: () => newestBias,
  };
}

import {vec3} from 'gl-matrix';
import {
  DEGREES_PER_RADIAN,
  degreesBetween,
  meanVector,
  spreadOf,
  type MotionSample,
  type MotionVector,
} from './samples';

const REST_MS = 1600;

// A table passes these and a hand does not: a bias learned in the hand is worse than none.
const MAX_RATE_SPREAD = 0.8 / DEGREES_PER_RADIAN;
const MAX_RATE_DRIFT = 0.2 / DEGREES_PER_RADIAN;
const MAX_ACCELERATION_SPREAD = 0.2;
const MAX_TILT_DRIFT_DEG = 0.15;
const MAX_BIAS = 10 / DEGREES_PER_RADIAN;

function halvesOf(vectors: MotionVector[]): [MotionVector, MotionVector] {
  const middle = vectors.length / 2;
  return [meanVector(vectors.slice(0, middle)), meanVector(vectors.slice(middle))];
}

function biasIfResting(samples: MotionSample[]): MotionVector | null {
  const rates = samples.flatMap(({rotationRate}) => (rotationRate ? [rotationRate] : []));
  const accelerations = samples.map(sample => sample.acceleration);
  const bias = meanVector(rates);
  const rests =
    rates.length === samples.length &&
    vec3.length(bias) < MAX_BIAS &&
    spreadOf(rates) < MAX_RATE_SPREAD &&
    spreadOf(accelerations) < MAX_ACCELERATION_SPREAD &&
    vec3.distance(...halvesOf(rates)) < MAX_RATE_DRIFT &&
    degreesBetween(...halvesOf(accelerations)) < MAX_TILT_DRIFT_DEG;
  return rests ? bias : null;
}

interface RestWatcher {
  /** Gives the gyroscope's bias each time that the phone has lain still for long enough. */
  add: (sample: MotionSample) => MotionVector | null;
  restart: () => void;
}

export function createRestWatcher(): RestWatcher {
  let samples: MotionSample[] = [];
  return {
    add: sample => {
      samples.push(sample);
      if (sample.timeMs - (samples[0] ?? sample).timeMs < REST_MS) return null;
      const bias = biasIfResting(samples);
      samples = samples.slice(Math.ceil(samples.length / 4));
      return bias;
    },
    restart: () => {
      samples = [];
    },
  };
}

import {meanBy} from 'es-toolkit';
import {vec3} from 'gl-matrix';

// Plain arrays, because gl-matrix's own hold only single precision.
export type MotionVector = [x: number, y: number, z: number];
export type Turn = [x: number, y: number, z: number, w: number];

export const DEGREES_PER_RADIAN = 180 / Math.PI;
const STANDARD_GRAVITY = 9.80665;

/** One reading, in the phone's own axes. */
export interface MotionSample {
  timeMs: number;
  /** In m/s², gravity included. A phone lying on its back reads +9.8 on z. */
  acceleration: MotionVector;
  /** rad/s, right-handed. Null without a gyroscope. */
  rotationRate: MotionVector | null;
}

/** iOS gives acceleration in g, and with the opposite sign to Android's. */
export function evenAcceleration(platform: string, reading: MotionVector): MotionVector {
  if (platform !== 'ios') return reading;
  const even: MotionVector = [0, 0, 0];
  vec3.scale(even, reading, -STANDARD_GRAVITY);
  return even;
}

export function isUsable({timeMs, acceleration, rotationRate}: MotionSample): boolean {
  const strength = vec3.length(acceleration);
  return (
    strength > 0 && Number.isFinite(timeMs + strength + vec3.length(rotationRate ?? [0, 0, 0]))
  );
}

export function meanVector(vectors: MotionVector[]): MotionVector {
  const mean: MotionVector = [0, 0, 0];
  for (const vector of vectors) vec3.scaleAndAdd(mean, mean, vector, 1 / vectors.length);
  return mean;
}

/** The root of the mean squared distance from the mean. */
export function spreadOf(vectors: MotionVector[]): number {
  const mean = meanVector(vectors);
  return Math.sqrt(meanBy(vectors, vector => vec3.squaredDistance(vector, mean)));
}

export function degreesBetween(a: MotionVector, b: MotionVector): number {
  return vec3.angle(a, b) * DEGREES_PER_RADIAN;
}

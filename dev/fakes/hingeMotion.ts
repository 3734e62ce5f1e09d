import type {MotionSample, MotionVector} from '@plumbline/core';
import {clamp} from 'es-toolkit';
import {glMatrix, quat, vec3} from 'gl-matrix';

/** A phone fixed to a limb that turns about one axis. In the room's axes, z is up. */
export interface Hinge {
  /** How the phone lies at 0°, as Euler angles in degrees. All zero is face up. */
  grip: MotionVector;
  /** A unit vector. */
  axis: MotionVector;
  /** What the gyroscope reads at rest, in rad/s. */
  bias: MotionVector;
}

export const FLAT_ON_LEVEL_HINGE: Hinge = {grip: [0, 0, 0], axis: [1, 0, 0], bias: [0, 0, 0]};

/** A limb's angle in degrees at each moment. */
export type Swing = (timeMs: number) => number;

/** Still at 0, then a smooth movement by `degrees`, then still again. */
export function swingBy(degrees: number, startMs: number, durationMs: number): Swing {
  return timeMs => {
    const share = clamp((timeMs - startMs) / durationMs, 0, 1);
    return degrees * share ** 3 * (10 - 15 * share + 6 * share ** 2);
  };
}

/** What noise-free sensors read at one moment of a swing. */
export function hingeSample({grip, axis, bias}: Hinge, swing: Swing, timeMs: number): MotionSample {
  const roomToPhone = quat.setAxisAngle([0, 0, 0, 1], axis, glMatrix.toRadian(swing(timeMs)));
  quat.multiply(roomToPhone, roomToPhone, quat.fromEuler([0, 0, 0, 1], ...grip));
  quat.conjugate(roomToPhone, roomToPhone);

  const acceleration: MotionVector = [0, 0, 9.80665];
  vec3.transformQuat(acceleration, acceleration, roomToPhone);
  const rotationRate: MotionVector = [0, 0, 0];
  const speed = glMatrix.toRadian(swing(timeMs + 0.5) - swing(timeMs - 0.5)) * 1000;
  vec3.scaleAndAdd(rotationRate, bias, vec3.transformQuat(rotationRate, axis, roomToPhone), speed);
  return {timeMs, acceleration, rotationRate};
}

import type {MotionParts} from '@plumbline/app/src/native/motion/parts';
import type {MotionVector} from '@plumbline/core';

const RADIANS_PER_DEGREE = Math.PI / 180;

type Reading = number | null | undefined;

function vectorOf(x: Reading, y: Reading, z: Reading, scale = 1): MotionVector | null {
  return x == null || y == null || z == null ? null : [x * scale, y * scale, z * scale];
}

/** Safari's acceleration has the opposite sign, which changes no angle between two directions. */
export const watchDeviceMotion: MotionParts['watchMotion'] = (onSample, onMissing) => {
  const listener = (event: DeviceMotionEvent): void => {
    const {accelerationIncludingGravity: pull, rotationRate: rate} = event;
    const acceleration = vectorOf(pull?.x, pull?.y, pull?.z);
    const rotationRate = vectorOf(rate?.alpha, rate?.beta, rate?.gamma, RADIANS_PER_DEGREE);
    // A browser without sensors sends one empty event.
    if (acceleration) onSample({timeMs: event.timeStamp, acceleration, rotationRate});
    else onMissing();
  };
  window.addEventListener('devicemotion', listener);
  return () => window.removeEventListener('devicemotion', listener);
};

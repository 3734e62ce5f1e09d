import type {MotionSample} from '@plumbline/core';

export interface MotionParts {
  /**
   * Streams the motion sensors until the returned function is called. With the phone upright and
   * facing you, x points right, y up and z at you, so `acceleration` is about [0, 9.8, 0].
   * `onMissing` is called if there is no accelerometer.
   */
  watchMotion: (onSample: (sample: MotionSample) => void, onMissing: () => void) => () => void;
}

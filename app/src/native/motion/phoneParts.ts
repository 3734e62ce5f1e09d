import {evenAcceleration, type MotionVector} from '@plumbline/core';
import {Platform} from 'react-native';
import {accelerometer, gyroscope, setUpdateIntervalForType} from 'react-native-sensors';
import type {MotionParts} from './parts';

/** Android drops any event that comes early, so asking for 100 Hz gives 50 at the least. */
const INTERVAL_MS = 10;
/** An acceleration older than this is never passed off as new. */
const LONGEST_PAIRING_MS = 150;

export const phoneMotionParts: MotionParts = {
  watchMotion: (onSample, onMissing) => {
    // Android takes the rate only as a sensor starts, and its default needs a permission we lack.
    setUpdateIntervalForType('accelerometer', INTERVAL_MS);
    setUpdateIntervalForType('gyroscope', INTERVAL_MS);

    // The two arrive apart. The gyroscope sets the pace, as its time steps are what is integrated.
    let latest: {timeMs: number; acceleration: MotionVector} | undefined;
    let hasGyroscope = true;
    const subscription = accelerometer.subscribe({
      next: ({x, y, z, timestamp}) => {
        latest = {timeMs: timestamp, acceleration: evenAcceleration(Platform.OS, [x, y, z])};
        if (!hasGyroscope) onSample({...latest, rotationRate: null});
      },
      error: () => onMissing(),
    });
    subscription.add(
      gyroscope.subscribe({
        next: ({x, y, z, timestamp}) => {
          if (latest && Math.abs(timestamp - latest.timeMs) <= LONGEST_PAIRING_MS)
            onSample({
              timeMs: timestamp,
              acceleration: latest.acceleration,
              rotationRate: [x, y, z],
            });
        },
        error: () => {
          hasGyroscope = false;
        },
      }),
    );
    return () => subscription.unsubscribe();
  },
};

import type {MotionParts} from '@plumbline/app/src/native/motion/parts';
import {noop} from 'es-toolkit';
import {benchSwitch} from '../bench/BenchSwitch';
import {watchDeviceMotion} from './deviceMotion';
import {hasBeenTilted, watchSimulatedPhone} from './simulatedPhone';

export const noSensor = benchSwitch('No sensor');
export const browserSensorOnly = benchSwitch("Only this browser's sensor");

const watchChosenSource: MotionParts['watchMotion'] = (onSample, onMissing) => {
  if (noSensor.isOn()) {
    onMissing();
    return noop;
  }
  if (browserSensorOnly.isOn()) return watchDeviceMotion(onSample, onMissing);

  let hasRealSensor = false;
  const isSimulated = (): boolean => !hasRealSensor || hasBeenTilted();
  const stopSimulated = watchSimulatedPhone(sample => {
    if (isSimulated()) onSample(sample);
  });
  const stopReal = watchDeviceMotion(sample => {
    hasRealSensor = true;
    if (!isSimulated()) onSample(sample);
  }, noop);
  return () => {
    stopSimulated();
    stopReal();
  };
};

/** The simulated phone, or the browser's own sensor if it has one and the tilt control is untouched. */
export const browserMotionParts: MotionParts = {
  watchMotion: (onSample, onMissing) => {
    let stop = watchChosenSource(onSample, onMissing);
    const restart = (): void => {
      stop();
      stop = watchChosenSource(onSample, onMissing);
    };
    const unsubscribes = [noSensor, browserSensorOnly].map(each => each.subscribe(restart));
    return () => [stop, ...unsubscribes].forEach(end => end());
  },
};

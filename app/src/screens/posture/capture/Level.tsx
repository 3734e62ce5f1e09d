import {cameraAttitude, type CameraAttitude} from '@plumbline/core';
import {mean, unzip} from 'es-toolkit';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {useDevice} from '../../../native/device';

/** Readings are averaged for this long, which evens out the hand's tremor. */
const REFRESH_MS = 120;

function useAttitude(): CameraAttitude | null {
  const {watchMotion} = useDevice();
  const [attitude, setAttitude] = useState<CameraAttitude | null>(null);
  useEffect(() => {
    const readings: number[][] = [];
    const timer = setInterval(() => {
      if (readings.length > 0) setAttitude(cameraAttitude(unzip(readings.splice(0)).map(mean)));
    }, REFRESH_MS);
    const stop = watchMotion(
      ({acceleration}) => readings.push([...acceleration]),
      () => clearInterval(timer),
    );
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [watchMotion]);
  return attitude;
}

/** The true horizon over the viewfinder. A phone with no sensor shows none. */
export function Level(): ReactNode {
  const {t} = useTranslation('posture');
  const attitude = useAttitude();
  if (!attitude) return null;
  const {rollDeg, verdict} = attitude;
  const isLevel = verdict === 'level';
  const bar = `h-[3px] flex-1 rounded-full ${isLevel ? 'bg-good-fill' : 'bg-mild-fill'}`;
  return (
    <View className="absolute inset-0 items-center justify-center" style={{pointerEvents: 'none'}}>
      <View
        className="w-4/5 flex-row items-center gap-1.5"
        style={{transform: [{rotate: `${rollDeg}deg`}]}}>
        <View className={bar} />
        <View
          className={`h-6 w-6 rounded-full border-[3px] ${isLevel ? 'border-good-fill' : 'border-mild-fill'}`}
        />
        <View className={bar} />
      </View>
      <View className="absolute left-2 top-2">
        <Chip
          tone={isLevel ? 'good' : 'mild'}
          label={t(`camera.level.${verdict}`, {degrees: Math.abs(rollDeg).toFixed(1)})}
        />
      </View>
    </View>
  );
}

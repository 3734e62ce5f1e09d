import type {FeedbackParts, Vibration} from '@plumbline/app/src/native/feedback/parts';
import {SOUND_FILES} from '@plumbline/app/src/native/feedback/soundFiles';
import {mapValues, noop, once} from 'es-toolkit';
import {Asset} from 'expo-asset';

const PATTERNS_MS: Record<Vibration, number[]> = {
  tick: [15],
  success: [30, 60, 30],
  warning: [200, 80, 200],
};

const loadSounds = once(() =>
  mapValues(SOUND_FILES, file => new Audio(Asset.fromModule(file).uri)),
);

// A browser refuses both until the page has been touched.
export const browserFeedbackParts: FeedbackParts = {
  vibrate: kind => {
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive)
      navigator.vibrate(PATTERNS_MS[kind]);
  },
  playSound: kind => {
    const sound = loadSounds()[kind];
    sound.currentTime = 0;
    sound.play().catch(noop);
  },
};

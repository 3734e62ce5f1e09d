import {mapValues, noop, once} from 'es-toolkit';
import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';
import type {FeedbackParts, Sound, Vibration} from './parts';
import {SOUND_FILES} from './soundFiles';

const HAPTICS: Record<Vibration, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

const loadPlayers = once(() => {
  // A timer must be heard with the ringer off, and must not stop the gym's music.
  setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'mixWithOthers'}).catch(noop);
  // Otherwise iOS closes its audio session after each beat of the metronome.
  return mapValues(SOUND_FILES, file => createAudioPlayer(file, {keepAudioSessionActive: true}));
});

async function playFromStart(sound: Sound): Promise<void> {
  const player = loadPlayers()[sound];
  await player.seekTo(0);
  player.play();
}

// A cue can fail, as during a call. The screen shows the same thing, so the test goes on.
export const phoneFeedbackParts: FeedbackParts = {
  vibrate: kind => void HAPTICS[kind]().catch(noop),
  playSound: kind => void playFromStart(kind).catch(noop),
};

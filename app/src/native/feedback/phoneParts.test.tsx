import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import {impactAsync, notificationAsync} from 'expo-haptics';
import {phoneFeedbackParts} from './phoneParts';

const {playSound, vibrate} = phoneFeedbackParts;
const players = () => createAudioPlayer.mock.results.map(({value}) => value);

async function play(...sounds) {
  for (const sound of sounds) {
    playSound(sound);
    await new Promise(done => setTimeout(done));
  }
}

test('sounds load on first use, repeat on every beat, and outlast a failure', async () => {
  expect(createAudioPlayer).not.toHaveBeenCalled();
  await play('tick', 'tick', 'start', 'tick', 'finish');
  expect(players().map(({timesHeard}) => timesHeard)).toEqual([3, 1, 1]);
  expect(setAudioModeAsync.mock.calls).toEqual([
    [{playsInSilentMode: true, interruptionMode: 'mixWithOthers'}],
  ]);

  const [tick] = players();
  tick.seekTo.mockRejectedValueOnce(new Error('Interrupted by a call'));
  await play('tick', 'tick');
  expect(tick.timesHeard).toBe(4);
});

test('each kind of vibration has its own feel', () => {
  ['tick', 'success', 'warning'].forEach(vibrate);
  expect(impactAsync.mock.calls).toEqual([['light']]);
  expect(notificationAsync.mock.calls).toEqual([['success'], ['warning']]);
});

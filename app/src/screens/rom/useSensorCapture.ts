import {outcomeOfReading, type JointReading, type MeterEvent} from '@plumbline/core';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/toast';
import {useOnScreen} from '../../hooks/useOnScreen';
import {useDevice} from '../../native/device';
import {romCapture, type RomCapture} from '../../store/romCaptureSlice';
import {useAppDispatch} from '../../store/store';
import {useMeter, type Meter} from './useMeter';
import type {RomValueActions} from './useRomValues';

/** Turns the meter's events into steps of the capture, each with a signal for the hand and the ear. */
export function useSensorCapture(
  capture: RomCapture,
  {settled, offer}: RomValueActions,
  paused: boolean,
): Meter {
  const {t} = useTranslation('rom');
  const {vibrate, playSound} = useDevice();
  const dispatch = useAppDispatch();
  const {movement} = capture.target;

  function signal(sound: 'start' | 'finish'): void {
    vibrate(sound === 'start' ? 'tick' : 'success');
    if (capture.handsFree) playSound(sound);
  }

  function refuse(problem: NonNullable<RomCapture['problem']>): void {
    vibrate('warning');
    dispatch(romCapture.problemMet(problem));
  }

  function onReading(reading: JointReading): void {
    const {upperReading, marks} = capture;
    const outcome = outcomeOfReading(movement, reading, {upperReading, ...marks});
    if (outcome.kind === 'again') return refuse(outcome.reason);
    if (outcome.kind === 'upper') dispatch(romCapture.upperRead(outcome.degrees));
    else offer(outcome.entry, 'sensor');
    // With the screen facing away, a question must not sound like a saved value.
    if (outcome.kind === 'entry' && outcome.entry.doubt) vibrate('warning');
    else signal('finish');
  }

  function onEvent(event: MeterEvent): void {
    if (event.kind === 'refused') return refuse(event.reason);
    if (event.kind === 'captured') return onReading(event.reading);
    signal('start');
    dispatch(romCapture.zeroedSet(true));
  }

  const meter = useMeter({
    movement,
    attempt: capture.attempt,
    running: useOnScreen() && !capture.byHand,
    // It never replaces a value unless the trainer has asked for a retake.
    handsFree: capture.handsFree && !paused && !settled && !capture.unsaved,
    onEvent,
    onRested: () => {
      vibrate('success');
      showToast(t('rest.done'));
    },
  });

  return {
    ...meter,
    request: step => {
      if (step === 'zero') dispatch(romCapture.zeroedSet(false));
      meter.request(step);
    },
  };
}

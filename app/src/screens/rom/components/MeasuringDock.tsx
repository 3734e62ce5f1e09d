import {ROM_TARGETS, nextRomTarget, romTargetsOf, type Measurement} from '@plumbline/core';
import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {romCapture, type RomCapture} from '../../../store/romCaptureSlice';
import {useAppDispatch} from '../../../store/store';
import type {Meter} from '../useMeter';
import type {RomValueActions} from '../useRomValues';
import {ManualEntry} from './ManualEntry';

interface Props {
  capture: RomCapture;
  actions: RomValueActions;
  meter: Meter;
  values: Measurement[];
  finish: ButtonProps;
}

const LESSER = {variant: 'tinted', className: 'flex-[2]'} as const;
const MAIN = {className: 'flex-[3]'};

export function MeasuringDock({capture, actions, meter, values, finish}: Props): ReactNode {
  const {t} = useTranslation('rom');
  const dispatch = useAppDispatch();
  const {target, unsaved, savedCount} = capture;
  // Typing lasts until it is saved, also if the side is only chosen afterwards.
  const [typed, setTyped] = useState({savedCount, text: ''});
  const text = typed.savedCount === savedCount ? typed.text : '';
  useLeaveGuard({
    isDirty: text.trim() !== '' || unsaved?.stage === 'failed',
    isSubmitting: unsaved?.stage === 'saving',
  });

  if (actions.settled) {
    const otherSide = nextRomTarget(romTargetsOf(target.movement), target, values);
    const next = otherSide ?? nextRomTarget(capture.set ?? ROM_TARGETS, target, values);
    return (
      <>
        {next && (
          <Button
            {...LESSER}
            label={t(otherSide ? `otherSide.${otherSide.side}` : 'common:next')}
            onPress={() => dispatch(romCapture.targetChosen(next))}
          />
        )}
        <Button {...MAIN} {...finish} />
      </>
    );
  }
  if (capture.byHand || meter.sensorMissing) {
    return (
      <ManualEntry
        capture={capture}
        actions={actions}
        text={text}
        onChange={edited => setTyped({savedCount, text: edited})}
      />
    );
  }
  if (unsaved?.stage === 'failed') {
    return (
      <>
        <Button {...LESSER} label={t('retake')} onPress={actions.retake} />
        <Button {...MAIN} label={t('saveAgain')} onPress={() => actions.keep(unsaved)} />
      </>
    );
  }
  return (
    <>
      <Button
        {...LESSER}
        icon={Crosshair}
        label={t('zero')}
        disabled={unsaved !== null}
        onPress={() => meter.request('zero')}
      />
      <Button
        {...MAIN}
        icon={Check}
        label={t('capture')}
        disabled={!capture.zeroed}
        onPress={() => meter.request('capture')}
      />
    </>
  );
}

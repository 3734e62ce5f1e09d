import {signedRom, type OffStraight} from '@plumbline/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hand from 'lucide-react-native/icons/hand';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useCallback, useSyncExternalStore, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ProgressBar} from '../../../components/Progress';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {useVoice} from '../../../hooks/useVoice';
import type {RomCapture} from '../../../store/romCaptureSlice';
import type {Meter} from '../useMeter';
import {verdictChip} from '../wording';
import {Dial, type DialProps} from './Dial';

/** The dial, with a chip for its state beside the verdict on its value. */
export function Reading({
  children,
  ...dial
}: PropsWithChildren<DialProps & {value: number | null}>): ReactNode {
  const voice = useVoice();
  return (
    <>
      <Dial {...dial} />
      <View className="min-h-[24px] flex-row flex-wrap justify-center gap-2">
        {children}
        {dial.value !== null && <Chip {...verdictChip(dial.movement, dial.value, voice)} />}
      </View>
    </>
  );
}

/** It keeps room for two lines, so that the card does not jump from step to step. */
export function Step({text}: {text: string}): ReactNode {
  return (
    <View className="min-h-[36px] justify-center">
      <View aria-live="polite">
        <Text variant="label" className="text-center">
          {text}
        </Text>
      </View>
    </View>
  );
}

interface LiveProps extends DialProps {
  display: Meter['display'];
  offStraight: OffStraight;
  handsFree: boolean;
  problem: RomCapture['problem'];
  /** What to do next, when nothing is wrong. */
  step: string;
}

/** The only part of the screen that the sensor redraws. */
export function LiveReading({
  display,
  offStraight,
  handsFree,
  problem,
  step,
  ...dial
}: LiveProps): ReactNode {
  const {t} = useTranslation('rom');
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = display.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [display],
  );
  const {steady, degrees, held, needsRest} = useSyncExternalStore(subscribe, () => display.value);
  // One thing is said at a time: a reading to start again, then calibration, then a mistimed tap.
  const mustRestart = problem !== null && problem !== 'unsteady';
  const asksForRest = needsRest && !mustRestart;

  function advice(): ReactNode {
    if (asksForRest) return <Notice icon={Smartphone} text={t('rest.offer')} />;
    if (problem === 'unsteady' && steady) return <Step text={t('steadyAgain')} />;
    return problem ? (
      <Notice tone="severe" text={t(`problems.${problem}`)} />
    ) : (
      <Step text={step} />
    );
  }

  return (
    <View testID="live-reading" className="gap-3">
      <Reading
        {...dial}
        value={degrees === null ? null : signedRom(dial.movement, degrees, offStraight)}>
        {!asksForRest &&
          (steady ? (
            <Chip tone="good" icon={CircleCheck} label={t('rom:steady')} />
          ) : (
            <Chip tone="mild" icon={Hand} label={t('rom:holdStill')} />
          ))}
      </Reading>
      {handsFree && <ProgressBar share={held} label={t('rom:handsFree.hold')} />}
      {advice()}
    </View>
  );
}

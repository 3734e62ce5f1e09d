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
import {useVoice} from '../../../hooks/useVoice';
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

interface LiveProps extends DialProps {
  display: Meter['display'];
  offStraight: OffStraight;
  handsFree: boolean;
}

/** The only part of the screen that the sensor redraws. */
export function LiveReading({display, offStraight, handsFree, ...dial}: LiveProps): ReactNode {
  const {t} = useTranslation('rom');
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = display.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [display],
  );
  const {steady, degrees, held, needsRest} = useSyncExternalStore(subscribe, () => display.value);
  return (
    <View testID="live-reading" className="gap-3">
      <Reading
        {...dial}
        value={degrees === null ? null : signedRom(dial.movement, degrees, offStraight)}>
        {steady ? (
          <Chip tone="good" icon={CircleCheck} label={t('rom:steady')} />
        ) : (
          <Chip tone="mild" icon={Hand} label={t('rom:holdStill')} />
        )}
      </Reading>
      {handsFree && <ProgressBar share={held} label={t('rom:handsFree.hold')} />}
      {needsRest && <Notice icon={Smartphone} text={t('rom:rest.offer')} />}
    </View>
  );
}

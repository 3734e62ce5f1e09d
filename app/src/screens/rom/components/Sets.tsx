import {ROM_SETS, type Measurement, type RomTarget} from '@plumbline/core';
import {intersectionBy} from 'es-toolkit';
import Bone from 'lucide-react-native/icons/bone';
import Footprints from 'lucide-react-native/icons/footprints';
import Repeat from 'lucide-react-native/icons/repeat';
import User from 'lucide-react-native/icons/user';
import Zap from 'lucide-react-native/icons/zap';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Button} from '../../../components/Button';
import {Row, Rows} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {romCapture, type RomCapture} from '../../../store/romCaptureSlice';
import {useAppDispatch} from '../../../store/store';

const ICONS = {
  quick: Zap,
  neckAndShoulder: User,
  lowerLimb: Footprints,
  spine: Bone,
  lastVisit: Repeat,
};

interface Props {
  capture: RomCapture;
  values: Measurement[];
}

/** Opens the sets. While one is under way, it counts the values taken. */
export function SetsButton({
  capture: {set},
  values,
  onPress,
}: Props & {onPress: () => void}): ReactNode {
  const {t} = useTranslation('rom');
  const done = intersectionBy(set ?? [], values, ({key}) => key).length;
  const progress = set && t('sets.progress', {done, total: set.length});
  return (
    <Pressable
      role="button"
      aria-label={progress ? `${t('sets.open')}: ${progress}` : t('sets.open')}
      onPress={onPress}
      className="h-11 min-w-[44px] items-center justify-center rounded-full bg-card px-2 active:opacity-70">
      <Text variant="label" colour="accent">
        {progress ?? t('sets.open')}
      </Text>
    </Pressable>
  );
}

export function SetsSheet({
  capture,
  values,
  lastVisit,
  onClose,
  children,
}: Props & PropsWithChildren<{lastVisit: RomTarget[]; onClose: () => void}>): ReactNode {
  const {t} = useTranslation('rom');
  const dispatch = useAppDispatch();
  const sets = {...ROM_SETS, lastVisit};
  const names = (Object.keys(sets) as (keyof typeof sets)[]).filter(name => sets[name].length > 0);

  function choose(set: RomTarget[] | null): void {
    const firstOpen = set?.find(target => values.every(({key}) => key !== target.key));
    dispatch(romCapture.setChosen({set, target: firstOpen ?? set?.[0] ?? capture.target}));
    onClose();
  }

  return (
    <Sheet title={t('sets.title')} onClose={onClose}>
      <Text variant="caption">{t('sets.intro')}</Text>
      <Rows>
        {names.map(name => (
          <Row
            key={name}
            icon={ICONS[name]}
            title={t(`sets.${name}`)}
            detail={t('sets.size', {count: sets[name].length})}
            onPress={() => choose(sets[name])}
          />
        ))}
      </Rows>
      {children}
      {capture.set && (
        <Button variant="quiet" label={t('sets.leave')} onPress={() => choose(null)} />
      )}
    </Sheet>
  );
}

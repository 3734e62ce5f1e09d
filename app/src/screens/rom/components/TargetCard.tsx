import {
  REGIONS,
  ROM_MOVEMENTS,
  romMovement,
  romTarget,
  romTargetsOf,
  type Measurement,
  type RomMovement,
  type RomSide,
  type RomTarget,
} from '@plumbline/core';
import User from 'lucide-react-native/icons/user';
import {memo, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Segmented} from '../../../components/Segmented';
import {Select} from '../../../components/Select';
import {Text} from '../../../components/Text';
import {useVoice} from '../../../hooks/useVoice';
import {romCapture} from '../../../store/romCaptureSlice';
import {useAppDispatch} from '../../../store/store';
import {angleWords} from '../wording';

type Props = PropsWithChildren<{clientName?: string; target: RomTarget; values: Measurement[]}>;

/** Chooses the joint, the movement and the side. */
export const TargetCard = memo(function TargetCard({
  clientName,
  target,
  values,
  children,
}: Props): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const dispatch = useAppDispatch();
  const {movement} = target;

  function choose(chosen: RomMovement = movement, side: RomSide = target.side): void {
    const next = romTarget(chosen, side);
    if (next.key !== target.key) dispatch(romCapture.targetChosen(next));
  }

  function sideLabel({key, side}: RomTarget): string {
    const taken = values.find(value => value.key === key);
    const name = t(`common:sides.${side}`);
    return taken ? `${name} · ${angleWords(movement, taken.value, voice)}` : name;
  }

  return (
    <Card>
      {clientName ? (
        <View className="-mb-1.5 -mt-2 flex-row items-center gap-1.5 px-1">
          <Icon shape={User} size={14} colour="soft" />
          <Text variant="label" numberOfLines={1} className="flex-1">
            {clientName}
          </Text>
        </View>
      ) : null}
      <View className="flex-row gap-2.5">
        <Select
          hideLabel
          className="flex-1"
          label={t('rom:joint')}
          value={movement.region}
          options={REGIONS.map(value => ({value, label: t(`common:regions.${value}`)}))}
          onChange={region => choose(ROM_MOVEMENTS.find(each => each.region === region))}
        />
        <Select
          hideLabel
          className="flex-1"
          label={t('rom:movement')}
          value={movement.key}
          options={ROM_MOVEMENTS.filter(({region}) => region === movement.region).map(({key}) => ({
            value: key,
            label: t(`rom:movements.${key}.short`),
          }))}
          onChange={key => choose(romMovement(key))}
        />
      </View>
      {movement.sided && (
        <Segmented
          label={t('rom:side')}
          value={target.side}
          options={romTargetsOf(movement).map(each => ({value: each.side, label: sideLabel(each)}))}
          onChange={side => choose(movement, side)}
        />
      )}
      {children}
    </Card>
  );
});

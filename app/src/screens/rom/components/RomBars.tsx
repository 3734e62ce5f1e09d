import {
  ROM_MOVEMENTS,
  romLimits,
  romTargetsOf,
  romVerdict,
  type Measurement,
  type RomHistory,
  type RomTarget,
} from '@plumbline/core';
import {compact, isEqual, upperFirst} from 'es-toolkit';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useVoice} from '../../../hooks/useVoice';
import {useTheme} from '../../../themes/Theme';
import {TONES, type Tone} from '../../../themes/tones';
import type {Voice} from '../../analysis/areaWording';
import {scaleOf, shareOf} from '../scale';
import {angleWords, changeSince, normWords, verdictName, verdictTone} from '../wording';

interface BarProps {
  side: string | null;
  figure: string;
  share: number;
  /** Where the normal band begins. */
  limit: number | null;
  tone: Tone;
  note: string;
}

function barOf(
  {key, movement, side}: RomTarget,
  taken: Measurement | undefined,
  history: RomHistory,
  voice: Voice,
): BarProps {
  const {t} = voice;
  const scale = scaleOf(movement);
  const limits = romLimits(movement);
  const frame = {
    side: movement.sided ? t(`common:sides.${side}`) : null,
    limit: limits && shareOf(scale, limits.mild),
  };
  if (!taken) return {...frame, figure: '–', share: 0, tone: 'neutral', note: ''};
  const verdict = romVerdict(movement, taken.value);
  const before = history.values.get(key);
  const notes = [
    verdict && verdict !== 'normal' && verdictName(verdict, voice),
    taken.painful && t('rom:pain'),
    taken.mode === 'passive' && t('rom:mode.passive'),
    before && changeSince(taken.value - before.value, before.assessment.date, voice),
  ];
  return {
    ...frame,
    figure: angleWords(movement, taken.value, voice),
    share: Math.max(0.03, shareOf(scale, taken.value)),
    tone: verdict ? verdictTone(verdict) : 'accent',
    note: upperFirst(compact(notes).join(' · ')),
  };
}

function Bar({side, figure, share, limit, tone, note}: BarProps): ReactNode {
  const {colours} = useTheme();
  return (
    <View className="flex-row gap-2">
      {side && (
        <Text variant="caption" className="min-w-[40px]">
          {side}
        </Text>
      )}
      <View className="flex-1">
        <View className="my-[5px] h-2.5 rounded-full bg-well">
          <View
            className="h-full rounded-full"
            style={{width: `${share * 100}%`, backgroundColor: colours[TONES[tone].fill]}}
          />
          {limit !== null && (
            <View
              className="absolute -top-0.5 h-3.5 w-0.5 rounded-full bg-ink"
              style={{left: `${limit * 100}%`}}
            />
          )}
        </View>
        {note ? <Text variant="tiny">{note}</Text> : null}
      </View>
      <Text variant="strong" className="min-w-[40px] text-right">
        {figure}
      </Text>
    </View>
  );
}

interface MovementProps {
  name: string;
  norm: string;
  bars: BarProps[];
}

// Compared by value, so that one new measurement redraws one row.
const MovementBars = memo(function MovementBars({name, norm, bars}: MovementProps) {
  return (
    <View className="gap-1 py-3">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="strong" className="shrink">
          {name}
        </Text>
        <Text variant="caption">{norm}</Text>
      </View>
      {bars.map(bar => (
        <Bar key={bar.side ?? name} {...bar} />
      ))}
    </View>
  );
}, isEqual);

interface Props {
  values: Measurement[];
  history: RomHistory;
}

/** Left and right bars for every movement measured. */
export const RomBars = memo(function RomBars({values, history}: Props): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const byKey = new Map(values.map(value => [value.key, value]));
  if (values.length === 0) return null;
  return (
    <Card title={t('rom:bars.title')}>
      <Rows>
        {ROM_MOVEMENTS.map(movement => {
          const targets = romTargetsOf(movement);
          const measured = targets.some(({key}) => byKey.has(key));
          const range = normWords(movement);
          return (
            measured && (
              <MovementBars
                key={movement.key}
                name={t(`rom:movements.${movement.key}.name`)}
                norm={range ? t('rom:bars.normal', {range}) : t('rom:bars.noNorm')}
                bars={targets.map(target => barOf(target, byKey.get(target.key), history, voice))}
              />
            )
          );
        })}
      </Rows>
      <Text variant="tiny">{t('rom:bars.legend')}</Text>
    </Card>
  );
});

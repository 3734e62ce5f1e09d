import type {Stats} from '@plumbline/core';
import {chunk} from 'es-toolkit';
import Info from 'lucide-react-native/icons/info';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View, useWindowDimensions} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Dialog} from '../../../components/Dialog';
import {Icon} from '../../../components/Icon';
import {Row, Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useHeadlineFigures, type HeadlineFigure} from '../useHeadlineFigures';
import {usePeriodWords} from '../usePeriodWords';

const TABLET_WIDTH = 720;

/** A longer value, such as a year's sales, is set smaller so that it stays on one line. */
function variantFor({length}: string): 'figure' | 'heading' | 'label' {
  if (length <= 7) return 'figure';
  return length <= 12 ? 'heading' : 'label';
}

function ChangeChip({change}: Pick<HeadlineFigure, 'change'>): ReactNode {
  const {t} = useTranslation('stats');
  if (!change) return <Chip label={t('change.unknown')} />;
  if (change.direction === 0) return <Chip label={t('change.none')} />;
  return (
    <Chip
      label={change.words}
      icon={change.direction > 0 ? TrendingUp : TrendingDown}
      tone={change.isBetter ? 'good' : 'moderate'}
    />
  );
}

function Tile({figure, onPress}: {figure: HeadlineFigure; onPress: () => void}): ReactNode {
  const {t} = useTranslation('stats');
  const {name, value, counts, change} = figure;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-1 rounded-card bg-card px-4 py-3.5 active:opacity-70">
      <View className="flex-row items-center justify-between gap-1">
        <Text variant="caption" className="shrink">
          {t(`figures.${name}.title`)}
        </Text>
        <Icon shape={Info} size={14} colour="soft" />
      </View>
      <View className="min-h-[32px] justify-center">
        <Text variant={variantFor(value)}>{value}</Text>
      </View>
      <Text variant="caption">{counts}</Text>
      <View className="mt-auto flex-row pt-2">
        <ChangeChip change={change} />
      </View>
    </Pressable>
  );
}

/** The six headline figures. A tap on one gives its definition and both periods' counts. */
export function HeadlineTiles({stats}: {stats: Stats}): ReactNode {
  const {t} = useTranslation('stats');
  const periodWords = usePeriodWords();
  const figures = useHeadlineFigures(stats);
  const [explainedName, setExplainedName] = useState<string>();
  const explained = figures.find(({name}) => name === explainedName);
  const perRow = useWindowDimensions().width >= TABLET_WIDTH ? 3 : 2;
  const before = periodWords(stats.previous.period);

  return (
    <>
      {chunk(figures, perRow).map((row, index) => (
        <View key={index} className="flex-row gap-2.5">
          {row.map(figure => (
            <Tile key={figure.name} figure={figure} onPress={() => setExplainedName(figure.name)} />
          ))}
        </View>
      ))}
      <Text variant="caption" colour="ink" className="px-3 text-center">
        {t('change.against', {period: before})}
      </Text>
      {explained && (
        <Dialog
          title={t(`figures.${explained.name}.title`)}
          message={t(`figures.${explained.name}.definition`)}
          onClose={() => setExplainedName(undefined)}>
          <View className="rounded-control bg-well px-3 py-2">
            <Rows>
              <Row
                title={periodWords(stats.current.period)}
                detail={explained.counts}
                trailing={<Text variant="heading">{explained.value}</Text>}
              />
              <Row
                title={before}
                detail={explained.countsBefore}
                trailing={<Text variant="heading">{explained.valueBefore}</Text>}
              />
            </Rows>
          </View>
        </Dialog>
      )}
    </>
  );
}

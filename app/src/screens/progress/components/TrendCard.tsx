import {measurementTrends, progressBetween, type Bundle, type TrendLine} from '@plumbline/core';
import {compact, upperFirst} from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {perRecord} from '../../../lib/perRecord';
import {PROGRESS_LOOKS} from '../looks';
import {useTrendWords} from '../useTrendWords';
import {TrendChart} from './TrendChart';
import {TrendPicker} from './TrendPicker';

const trendsOf = perRecord(measurementTrends);

/** Any one of a client's measurements over time. Draws nothing until there is one. */
export function TrendCard({bundle}: {bundle: Bundle}): ReactNode {
  const {t} = useTranslation('progress');
  const format = useFormat();
  const {wordsOf, onSide, latestOf} = useTrendWords();
  const [chosen, setChosen] = useState<string>();
  const [picking, setPicking] = useState(false);
  const trends = trendsOf(bundle);
  const trend = trends.find(({measure}) => measure === chosen) ?? trends[0];
  if (!trend) return null;

  const {side, first, latest} = trend.focus;
  const hasTwoVisits = trend.lines.some(({points}) => points.length > 1);
  const {name, change, inUserUnits} = wordsOf(latest);
  const spoken = (line: TrendLine): string =>
    onSide(
      line.side,
      t('trend.spoken', {
        first: wordsOf(line.first).value,
        from: format.day(line.first.assessment.date),
        latest: wordsOf(line.latest).value,
        to: format.day(line.latest.assessment.date),
      }),
    );

  return (
    <Card>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Pressable
          role="button"
          aria-label={t('trend.change', {name})}
          onPress={() => setPicking(true)}
          className="min-h-[44px] max-w-full flex-row items-center gap-1 active:opacity-60">
          <Text variant="heading" className="shrink">
            {name}
          </Text>
          <Icon shape={ChevronDown} size={18} colour="soft" />
        </Pressable>
        {first !== latest && (
          <Chip
            label={upperFirst(onSide(side, change(latest.value - first.value)))}
            {...PROGRESS_LOOKS[progressBetween(first, latest)]}
          />
        )}
      </View>
      {hasTwoVisits && (
        <TrendChart
          trend={trend}
          label={[name, ...trend.lines.map(spoken)].join('. ')}
          axisLabel={stored =>
            format.number(inUserUnits(stored)) + (latest.unit === 'deg' ? '°' : '')
          }
        />
      )}
      <Text variant="caption" className="-mt-2">
        {compact([
          t('trend.latest', {values: latestOf(trend)}),
          hasTwoVisits ? trend.band && t('trend.band') : t('trend.measureAgain'),
        ]).join(' ')}
      </Text>
      {picking && (
        <TrendPicker
          trends={trends}
          shown={trend}
          onPick={({measure}) => {
            setChosen(measure);
            setPicking(false);
          }}
        />
      )}
    </Card>
  );
}

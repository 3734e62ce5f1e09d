import {
  PERIOD_KINDS,
  monthAround,
  periodKindOf,
  periodUpTo,
  yearAround,
  type Period,
  type PeriodKind,
  type StatsQuery,
} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {ServerRead} from '../../components/ServerRead';
import {useToday} from '../../hooks/me';
import {useLastStatsQuery, useStats} from '../../hooks/stats';
import {TrainerFilter, useTrainerFilter} from '../admin/components/TrainerFilter';
import {Dashboard} from './components/Dashboard';
import {Outgoing} from './components/Outgoing';
import {PeriodStepper} from './components/PeriodStepper';
import {RangeFields} from './components/RangeFields';
import {usePeriodWords} from './usePeriodWords';

export function StatsScreen(): ReactNode {
  const {t} = useTranslation('stats');
  const today = useToday();
  const periodWords = usePeriodWords();
  const [kind, setKind] = useState<PeriodKind>('month');
  // Until another is chosen it is this month, also when the app stays open into the next.
  const [period = monthAround(today), setPeriod] = useState<Period>();
  const [trainerId, setTrainerId] = useTrainerFilter();
  const stats = useStats({...period, trainerId});
  const lastQuery = useLastStatsQuery();

  function chooseKind(next: PeriodKind): void {
    const soFar = periodUpTo(period, today);
    setKind(next);
    if (next === kind) return;
    setPeriod({month: monthAround(soFar.to), year: yearAround(soFar.to), custom: soFar}[next]);
  }

  function returnTo({trainerId: lastTrainerId, ...lastPeriod}: StatsQuery): void {
    setKind(periodKindOf(lastPeriod));
    setPeriod(lastPeriod);
    setTrainerId(lastTrainerId);
  }

  return (
    <Screen
      root
      wide
      title={t('common:tabs.stats')}
      action={kind !== 'custom' && <PeriodStepper period={period} onChange={setPeriod} />}>
      <View className="rounded-card bg-card p-1.5">
        <View className="flex-row flex-wrap items-center gap-1.5">
          <View className="min-w-[280px] flex-1">
            <Segmented
              label={t('period.label')}
              value={kind}
              onChange={chooseKind}
              options={PERIOD_KINDS.map(value => ({value, label: t(`period.${value}`)}))}
            />
          </View>
          <TrainerFilter
            className="min-w-[280px] flex-1"
            trainerId={trainerId}
            onChange={setTrainerId}
          />
        </View>
        {kind === 'custom' && (
          <View className="p-2.5">
            <RangeFields period={period} onChange={setPeriod} />
          </View>
        )}
      </View>
      <Outgoing when={stats.isPlaceholderData}>
        <ServerRead query={stats}>{data => <Dashboard stats={data} />}</ServerRead>
      </Outgoing>
      {stats.isLoadingError && lastQuery && (
        <Button
          variant="card"
          label={t('showLast', {period: periodWords(lastQuery)})}
          onPress={() => returnTo(lastQuery)}
        />
      )}
    </Screen>
  );
}

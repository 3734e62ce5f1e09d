import type {AttendanceCounts, Stats} from '@plumbline/core';
import {mapValues, partition, sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PagedRows} from '../../../components/PagedRows';
import {Divider, Row} from '../../../components/Row';
import {useToday} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';
import {ChartCard} from './ChartCard';
import {LegendEntry} from './Donut';
import {PeriodBars} from './PeriodBars';

const COLOURS = {
  attended: 'goodFill',
  no_show: 'severeFill',
  cancelled: 'figure',
  booked: 'accent',
} as const;
const MARKS = Object.keys(COLOURS) as (keyof typeof COLOURS)[];

export function AttendanceCard({stats}: {stats: Stats}): ReactNode {
  const {t} = useTranslation('stats');
  const format = useFormat();
  const today = useToday();
  const {period, attendance} = stats.current;

  const tallied = (counts: AttendanceCounts): Parameters<typeof LegendEntry>[0][] =>
    MARKS.filter(mark => counts[mark] > 0).map(mark => ({
      colour: COLOURS[mark],
      label: t(`marks.${mark}`, {count: counts[mark], total: format.number(counts[mark])}),
    }));
  const inWords = (counts: AttendanceCounts): string =>
    tallied(counts)
      .map(({label}) => label)
      .join(' · ') || t('marks.none');
  const [past, coming] = partition(stats.attendanceByDay, ({day}) => day <= today);

  return (
    <ChartCard name="attendance" isEmpty={stats.attendanceByDay.length === 0}>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {tallied(attendance).map(entry => (
          <LegendEntry key={entry.colour} {...entry} />
        ))}
      </View>
      <PeriodBars
        title={t('cards.attendance.title')}
        period={period}
        items={stats.attendanceByDay}
        barOf={days => {
          const total = mapValues(COLOURS, (_, mark) => sumBy(days, ({counts}) => counts[mark]));
          return {
            words: inWords(total),
            parts: MARKS.map(mark => ({value: total[mark], colour: COLOURS[mark]})),
          };
        }}
      />
      <Divider />
      <PagedRows
        pageSize={4}
        items={[...past.reverse(), ...coming]}
        renderRow={({day, counts}) => (
          <Row
            key={day}
            title={day === today ? t('common:today') : format.day(day, 'weekdayDate')}
            detail={inWords(counts)}
          />
        )}
      />
    </ChartCard>
  );
}

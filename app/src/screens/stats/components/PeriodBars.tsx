import {bucketSizeOf, bucketsOf, type BucketSize, type Day, type Period} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {usePeriodWords} from '../usePeriodWords';
import {Bars, type Bar} from './Bars';

interface Props<T> {
  title: string;
  period: Period;
  items: T[];
  barOf: (items: T[]) => Pick<Bar, 'words' | 'parts'>;
}

const dateOf = (day: Day): string => String(Number(day.slice(8)));

/** Dated items as one bar for each day, week, month or year of a period. */
export function PeriodBars<T extends {day: Day}>({
  title,
  period,
  items,
  barOf,
}: Props<T>): ReactNode {
  const {t} = useTranslation('stats');
  const format = useFormat();
  const periodWords = usePeriodWords();
  const buckets = bucketsOf(period, items);
  const labelOf: Record<BucketSize, (first: Day) => string> = {
    day: dateOf,
    week: first => t('weekLabel', {date: dateOf(first), month: format.day(first, 'monthOnly')}),
    month: first => format.day(first, buckets.length > 12 ? 'month' : 'monthOnly'),
    year: first => first.slice(0, 4),
  };
  return (
    <Bars
      title={title}
      bars={buckets.map(bucket => ({
        label: labelOf[bucketSizeOf(period)](bucket.from),
        name: periodWords(bucket),
        ...barOf(bucket.items),
      }))}
    />
  );
}

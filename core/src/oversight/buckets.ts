import {addDays, daysBetween, type Day} from '../calendar';
import {weekOf} from '../membership';
import {monthAround, periodUpTo, yearAround, type Period} from './period';

export type BucketSize = 'day' | 'week' | 'month' | 'year';

const LAST_DAY_OF: Record<BucketSize, (day: Day) => Day> = {
  day: day => day,
  week: day => weekAround(day).to,
  month: day => monthAround(day).to,
  year: day => yearAround(day).to,
};

export function weekAround(day: Day): Period {
  const [from = day] = weekOf(day);
  return {from, to: addDays(from, 6)};
}

/** The finest step at which a chart of the period still has few enough bars for a phone. */
export function bucketSizeOf({from, to}: Period): BucketSize {
  const days = daysBetween(from, to) + 1;
  if (days <= 31) return 'day';
  if (days <= 124) return 'week';
  return days <= 1096 ? 'month' : 'year';
}

/** Cuts a period into calendar steps, empty ones included, and deals dated items into them. */
export function bucketsOf<T extends {day: Day}>(
  period: Period,
  items: readonly T[],
): (Period & {items: T[]})[] {
  const lastDayOf = LAST_DAY_OF[bucketSizeOf(period)];
  const buckets = [];
  for (let from = period.from; from <= period.to; from = addDays(lastDayOf(from), 1)) {
    const {to} = periodUpTo({from, to: lastDayOf(from)}, period.to);
    buckets.push({from, to, items: items.filter(({day}) => day >= from && day <= to)});
  }
  return buckets;
}

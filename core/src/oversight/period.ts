import {addDays, daysBetween, type Day} from '../calendar';

/** Calendar days, both ends included. */
export interface Period {
  from: Day;
  to: Day;
}

export const PERIOD_KINDS = ['month', 'year', 'custom'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

const monthNumberOf = (day: Day): number =>
  Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

const firstOfMonth = (monthNumber: number): Day =>
  `${Math.floor(monthNumber / 12)}-${String((monthNumber % 12) + 1).padStart(2, '0')}-01`;

function wholeMonths(first: number, last: number): Period {
  return {from: firstOfMonth(first), to: addDays(firstOfMonth(last + 1), -1)};
}

export function monthAround(day: Day): Period {
  return wholeMonths(monthNumberOf(day), monthNumberOf(day));
}

export function yearAround(day: Day): Period {
  return {from: `${day.slice(0, 4)}-01-01`, to: `${day.slice(0, 4)}-12-31`};
}

/** Zero unless the period is made of whole calendar months. */
function monthsIn({from, to}: Period): number {
  const isWhole = monthAround(from).from === from && monthAround(to).to === to;
  return isWhole ? monthNumberOf(to) - monthNumberOf(from) + 1 : 0;
}

export function periodKindOf(period: Period): PeriodKind {
  const months = monthsIn(period);
  if (months === 1) return 'month';
  return months === 12 && period.from.endsWith('01-01') ? 'year' : 'custom';
}

/** Moves a period by its own length: whole months by months, any other by days. */
export function stepPeriod(period: Period, steps: number): Period {
  const {from, to} = period;
  const months = monthsIn(period) * steps;
  if (months) return wholeMonths(monthNumberOf(from) + months, monthNumberOf(to) + months);
  const days = (daysBetween(from, to) + 1) * steps;
  return {from: addDays(from, days), to: addDays(to, days)};
}

/** The part of a period up to a day. It ends before it starts if the period lies wholly later. */
export function periodUpTo({from, to}: Period, last: Day): Period {
  return {from, to: to < last ? to : last};
}

/**
 * What a period is compared with. One that is still running meets the same part of the period
 * before, since a week of January against all of December would always look like a collapse.
 */
export function periodBefore(period: Period, today: Day): Period {
  const before = stepPeriod(period, -1);
  if (today < period.from || today >= period.to) return before;
  const months = monthsIn(period);
  if (!months) return periodUpTo(before, addDays(before.from, daysBetween(period.from, today)));
  const month = monthAround(firstOfMonth(monthNumberOf(today) - months));
  const sameDate = addDays(month.from, Number(today.slice(8)) - 1);
  return {from: before.from, to: periodUpTo(month, sameDate).to};
}

import {z} from 'zod';
import type {Day} from './calendar';
import {daySchema} from './records/primitives';

/**
 * Reads a measured figure as people type it: "6,4", "−3", "+2.", full-width digits.
 * A blank is null, never 0, and anything else that is not one number is NaN.
 */
export function parseTypedNumber(text: string): number | null {
  const plain = text.normalize('NFKC').trim().replace(/^[−–]/, '-').replace(',', '.');
  if (plain === '') return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

const TYPED_TIME =
  /^(오전|오후)?(\d{1,2})(?:[:.h]?(\d\d)|h|시(?:(\d{1,2})분?)?)?(?:([ap])\.?m?\.?)?$/;

/** Reads "9:30", "0930", "9.30", "2 pm" or "오후 2시 30분" as `HH:mm`. Anything else is null. */
export function parseTypedTime(text: string): string | null {
  const plain = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const [, before, hours, minutes, koreanMinutes, after] = TYPED_TIME.exec(plain) ?? [];
  const half = before ?? after;
  if (hours === undefined || (half && Number(hours) > 12)) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' || half === '오후' ? 12 : 0) : hours;
  const time = [hour, minutes ?? koreanMinutes ?? 0]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return z.iso.time().safeParse(time).data ?? null;
}

export const dayOrderSchema = z.enum(['day_first', 'month_first', 'year_first']);
export type DayOrder = z.infer<typeof dayOrderSchema>;
export type TypedDay = {day: Day; problem?: undefined} | {problem: 'not_a_date' | 'ambiguous_date'};

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** Every (year, month, day) that the parts could mean. The year needs its four digits. */
function readings(parts: string[], order?: DayOrder): string[][] {
  const named = parts.find(part => /^[a-z]{3,}$/.test(part));
  if (named) {
    const month = String(MONTHS.findIndex(name => name.startsWith(named)) + 1);
    const [a = '', b = ''] = parts.filter(part => part !== named);
    return [
      [a, month, b],
      [b, month, a],
    ];
  }
  const [a = '', b = '', year = ''] = parts;
  if (a.length === 4) return [parts];
  const byOrder = {day_first: [year, b, a], month_first: [year, a, b], year_first: parts};
  return order ? [byOrder[order]] : Object.values(byOrder);
}

/** Reads "1990-05-14", "19900514", "1990년 5월 14일", "14 May 1990" or "14/05/1990", and never guesses at "04/05/1990". */
export function parseTypedDay(text: string, order?: DayOrder): TypedDay {
  const plain = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/(?:(\d)t|\s)\d{1,2}:\d\d.*$/, '$1')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
  const parts = plain.match(/\d+|[a-z]+/g) ?? [];
  const candidates = parts.length === 3 ? readings(parts, order) : [];
  const [day, otherDay] = new Set(
    candidates
      .map(reading => reading.map(part => part.padStart(2, '0')).join('-'))
      .filter(day => daySchema.safeParse(day).success),
  );
  if (!day) return {problem: 'not_a_date'};
  return otherDay ? {problem: 'ambiguous_date'} : {day};
}

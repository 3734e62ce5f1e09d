import {addDays, daysBetween, type Attendance, type Day} from '@plumbline/core';
import {mapValues} from 'es-toolkit';

// A booking's day and mark as one integer, which sorts by day. PostgreSQL tallies one array of
// these in half the time that it needs for an array of days for each mark.

const EPOCH = '1970-01-01';
/** These are stored, so they never change. */
const MARK_CODES: Record<Attendance, number> = {booked: 0, attended: 1, no_show: 2, cancelled: 3};
const CODES_PER_DAY = 4;

export function firstCodeOn(day: Day): number {
  return daysBetween(EPOCH, day) * CODES_PER_DAY;
}

export function bookingCodeOf(day: Day, mark: Attendance): number {
  return firstCodeOn(day) + MARK_CODES[mark];
}

export function dayOfCode(code: number): Day {
  return addDays(EPOCH, Math.floor(code / CODES_PER_DAY));
}

export function forEachMark<T>(valueOf: (mark: Attendance) => T): Record<Attendance, T> {
  return mapValues(MARK_CODES, (_, mark) => valueOf(mark));
}

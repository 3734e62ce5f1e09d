import {countBy, range} from 'es-toolkit';
import {
  addDays,
  dayIn,
  daysBetween,
  instantAt,
  timeIn,
  toInstant,
  type Day,
  type Instant,
} from '../calendar';
import {turnoutPercent} from '../oversight/stats';
import type {Attendance, Booking} from '../records';

export const MAX_REPEAT_WEEKS = 52;

export type BookingSlot = Pick<Booking, 'start' | 'durationMin'>;

/** A time on the facility's wall clock. */
export interface WallTime {
  day: Day;
  time: string;
}

const HOUR_MS = 3_600_000;
const USUAL_STARTS = {first: '07:00', last: '21:00'};

/** The next full hour at which a session usually starts. */
export function nextUsualStart(now: number, timeZone: string): WallTime {
  const day = dayIn(now + HOUR_MS, timeZone);
  const time = `${timeIn(now + HOUR_MS, timeZone).slice(0, 2)}:00`;
  const {first, last} = USUAL_STARTS;
  if (time > last) return {day: addDays(day, 1), time: first};
  return {day, time: time < first ? first : time};
}

export function bookingEnd({start, durationMin}: BookingSlot): Instant {
  return toInstant(Date.parse(start) + durationMin * 60_000);
}

/** One booking may start at the very minute that another ends. */
export function bookingsOverlap(a: BookingSlot, b: BookingSlot): boolean {
  const minutesApart = (Date.parse(b.start) - Date.parse(a.start)) / 60_000;
  return minutesApart < a.durationMin && -minutesApart < b.durationMin;
}

/** Monday to Sunday. */
export function weekOf(day: Day): Day[] {
  const sinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  return range(7).map(index => addDays(day, index - sinceMonday));
}

/** Counts in calendar days, so the hour on the wall stays the same across a clock change. */
export function weeklyStarts({day, time}: WallTime, weeks: number, timeZone: string): Instant[] {
  return range(weeks).map(week => instantAt(addDays(day, week * 7), time, timeZone));
}

/** The bookings of the same weekly series that come after this one and are still open. */
export function laterInSeries(booking: Booking, bookings: Booking[]): Booking[] {
  return bookings.filter(
    ({seriesId, start, attendance}) =>
      seriesId !== null &&
      seriesId === booking.seriesId &&
      start > booking.start &&
      attendance === 'booked',
  );
}

/** Where a booking starts once it has followed `leader` to a new day and time. */
export function startAfterMove(
  booking: BookingSlot,
  leader: BookingSlot,
  to: WallTime,
  timeZone: string,
): Instant {
  const daysBehind = daysBetween(dayIn(leader.start, timeZone), dayIn(booking.start, timeZone));
  return instantAt(addDays(to.day, daysBehind), to.time, timeZone);
}

export interface AttendanceTally extends Record<Attendance, number> {
  /** Null until a session has been used. */
  percent: number | null;
}

export function attendanceTally(bookings: Booking[]): AttendanceTally {
  const {
    booked = 0,
    attended = 0,
    no_show = 0,
    cancelled = 0,
  } = countBy(bookings, ({attendance}) => attendance);
  const counts = {booked, attended, no_show, cancelled};
  return {...counts, percent: turnoutPercent(counts)};
}

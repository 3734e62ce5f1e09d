import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {memoize} from 'es-toolkit';

/** A calendar date, `YYYY-MM-DD`. It has no zone, so it reads the same on every phone. */
export type Day = string;
/** A moment, as an ISO 8601 string in UTC. */
export type Instant = string;

export const DAY_MS = 86_400_000;

// Arithmetic on days runs at UTC midnight, where no clock change can shift a date.
export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Someone born on 29 February turns a year older on 1 March in a common year. */
export function ageOn(birthDate: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

const wallClockOf = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

function wallClockFields(moment: Instant | number, timeZone: string): string[] {
  return wallClockOf(timeZone).format(new Date(moment)).match(/\d+/g) ?? [];
}

export function dayIn(moment: Instant | number, timeZone: string): Day {
  const [month, day, year] = wallClockFields(moment, timeZone);
  return [year, month, day].join('-');
}

/** The wall-clock time, `HH:mm`. */
export function timeIn(moment: Instant | number, timeZone: string): string {
  return wallClockFields(moment, timeZone).slice(3).join(':');
}

export function instantAt(day: Day, time: string, timeZone: string): Instant {
  return fromZonedTime(`${day}T${time}`, timeZone).toISOString();
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone: name});
    // PostgreSQL reads a bare offset with the opposite sign, so only named zones pass.
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays, dayIn, timeIn} from '../calendar';
import type {Booking} from '../records';
import {
  attendanceTally,
  bookingsOverlap,
  laterInSeries,
  nextUsualStart,
  startAfterMove,
  weekOf,
  weeklyStarts,
} from './bookings';

const LOS_ANGELES = 'America/Los_Angeles';

test('a weekly booking keeps its hour across a clock change', () => {
  expect(weeklyStarts({day: '2027-03-08', time: '09:00'}, 2, LOS_ANGELES)).toEqual([
    '2027-03-08T17:00:00.000Z',
    '2027-03-15T16:00:00.000Z',
  ]);
});

test('a year of weeks keeps its weekday and its hour in any zone', () => {
  const zones = fc.constantFrom(
    LOS_ANGELES,
    'Asia/Seoul',
    'Europe/London',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
  );
  fc.assert(
    fc.property(
      zones,
      fc.nat(6),
      fc.constantFrom('05:00', '09:30', '15:00', '23:45'),
      (zone, weekday, time) => {
        const day = addDays('2027-01-03', weekday);
        const starts = weeklyStarts({day, time}, 52, zone);
        expect(starts.map(start => [dayIn(start, zone), timeIn(start, zone)])).toEqual(
          starts.map((_, week) => [addDays(day, week * 7), time]),
        );
      },
    ),
  );
});

test('a moved series keeps its gaps and takes the new hour', () => {
  const [first, , third] = weeklyStarts({day: '2027-03-08', time: '09:00'}, 3, LOS_ANGELES).map(
    start => ({start, durationMin: 50}),
  );
  expect(startAfterMove(third, first, {day: '2027-03-10', time: '18:00'}, LOS_ANGELES)).toBe(
    '2027-03-25T01:00:00.000Z',
  );
});

test('only the later, still open bookings of the same series follow one', () => {
  const bookings = [
    ['1', 'a', 'booked'],
    ['2', 'a', 'booked'],
    ['3', 'a', 'cancelled'],
    ['4', 'a', 'booked'],
    ['5', null, 'booked'],
    ['6', null, 'booked'],
  ].map(([start, seriesId, attendance]) => ({start, seriesId, attendance}) as Booking);
  expect(laterInSeries(bookings[1], bookings)).toEqual([bookings[3]]);
  expect(laterInSeries(bookings[4], bookings)).toEqual([]);
});

test.each([
  ['09:30', 30, false],
  ['09:30', 31, true],
  ['10:10', 5, true],
  ['10:49', 30, true],
  ['10:50', 30, false],
])('%s for %d minutes overlaps 10:00 to 10:50: %s', (time, durationMin, overlaps) => {
  const a = {start: '2027-01-07T10:00:00.000Z', durationMin: 50};
  const b = {start: `2027-01-07T${time}:00.000Z`, durationMin};
  expect([bookingsOverlap(a, b), bookingsOverlap(b, a)]).toEqual([overlaps, overlaps]);
});

test('a week runs from Monday to Sunday, also over a new year', () => {
  expect(weekOf('2027-01-03')).toEqual(weekOf('2026-12-28'));
  expect(weekOf('2027-01-03')[0]).toBe('2026-12-28');
});

test('the attendance rate leaves out cancelled and open bookings', () => {
  const tally = (...marks: string[]) =>
    attendanceTally(marks.map(attendance => ({attendance}) as Booking));
  expect(tally('attended', 'attended', 'attended', 'no_show', 'cancelled', 'booked').percent).toBe(
    75,
  );
  expect(tally('booked', 'cancelled').percent).toBeNull();
});

test.each([
  ['00:05', '2027-01-07', '07:00'],
  ['09:40', '2027-01-07', '10:00'],
  ['20:59', '2027-01-07', '21:00'],
  ['21:00', '2027-01-08', '07:00'],
  ['23:30', '2027-01-08', '07:00'],
])('at %s a new booking is offered for %s at %s', (now, day, time) => {
  expect(nextUsualStart(Date.parse(`2027-01-07T${now}+09:00`), 'Asia/Seoul')).toEqual({day, time});
});

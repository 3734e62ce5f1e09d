import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays} from '../calendar';
import {monthAround, periodBefore, periodKindOf, stepPeriod, yearAround} from './period';

const period = (from, to) => ({from, to});

test('a month or a year steps to the whole of its neighbour', () => {
  expect(stepPeriod(monthAround('2024-03-31'), -1)).toEqual(period('2024-02-01', '2024-02-29'));
  expect(stepPeriod(monthAround('2026-12-05'), 1)).toEqual(period('2027-01-01', '2027-01-31'));
  expect(stepPeriod(yearAround('2025-06-01'), -1)).toEqual(period('2024-01-01', '2024-12-31'));
});

test.each([
  ['2026-02-01', '2026-02-28', 'month'],
  ['2024-02-01', '2024-02-28', 'custom'],
  ['2026-01-01', '2026-12-31', 'year'],
  ['2025-11-01', '2026-10-31', 'custom'],
])('%s to %s is a %s', (from, to, kind) => {
  expect(periodKindOf({from, to})).toBe(kind);
});

test.each([
  ['a finished month', '2026-03-01', '2026-03-31', '2026-06-01', '2026-02-01', '2026-02-28'],
  ['a running month', '2027-01-01', '2027-01-31', '2027-01-07', '2026-12-01', '2026-12-07'],
  ['the 30th of March', '2026-03-01', '2026-03-31', '2026-03-30', '2026-02-01', '2026-02-28'],
  ["a month's last day", '2026-02-01', '2026-02-28', '2026-02-28', '2026-01-01', '2026-01-31'],
  ['a running leap year', '2024-01-01', '2024-12-31', '2024-06-15', '2023-01-01', '2023-06-15'],
  ['a quarter', '2026-04-01', '2026-06-30', '2026-09-01', '2026-01-01', '2026-03-31'],
  ['ten days', '2026-03-05', '2026-03-14', '2026-09-01', '2026-02-23', '2026-03-04'],
  ['three of ten days', '2026-03-05', '2026-03-14', '2026-03-07', '2026-02-23', '2026-02-25'],
])('%s is compared with its like', (_, from, to, today, beforeFrom, beforeTo) => {
  expect(periodBefore({from, to}, today)).toEqual(period(beforeFrom, beforeTo));
});

test('the period before is never empty and never overlaps', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(800), fc.nat(900), (start, length, elapsed) => {
      const from = addDays('2020-01-01', start);
      for (const each of [
        period(from, addDays(from, length)),
        monthAround(from),
        yearAround(from),
      ]) {
        const before = periodBefore(each, addDays(from, elapsed));
        expect(before.from <= before.to && before.to < each.from).toBe(true);
      }
    }),
  );
});

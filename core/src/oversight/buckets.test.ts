import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays} from '../calendar';
import {bucketsOf} from './buckets';
import {monthAround, yearAround} from './period';
import {MAX_PERIOD_DAYS} from './stats';

test('a month has a bar for each day, and a year for each month', () => {
  const items = [{day: '2026-02-28'}, {day: '2026-03-01'}, {day: '2026-03-31'}];
  expect(bucketsOf(monthAround('2026-02-10'), items)).toHaveLength(28);
  expect(bucketsOf(yearAround('2026-02-10'), items).map(({items}) => items.length)).toEqual([
    0, 1, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0,
  ]);
});

test("the first and the last week stop at the period's edges", () => {
  const weeks = bucketsOf({from: '2027-01-07', to: '2027-02-10'}, []);
  expect(weeks[0]).toMatchObject({from: '2027-01-07', to: '2027-01-10'});
  expect(weeks.at(-1)).toMatchObject({from: '2027-02-08', to: '2027-02-10'});
});

test('every day of any period falls in exactly one of at most 38 bars', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(MAX_PERIOD_DAYS - 1), (start, length) => {
      const days = range(length + 1).map(n => ({day: addDays('2020-01-01', start + n)}));
      const buckets = bucketsOf({from: days[0].day, to: days.at(-1).day}, days);
      expect(buckets.flatMap(({items}) => items)).toEqual(days);
      expect(buckets.length).toBeLessThanOrEqual(38);
    }),
    {numRuns: 40},
  );
});

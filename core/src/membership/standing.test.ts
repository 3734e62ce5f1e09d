import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {addDays} from '../calendar';
import type {Chart} from '../records';
import {sessionBalanceOf} from './balance';
import {standingOf, statusOf} from './standing';

const day = (count: number) => addDays('2026-01-01', count);
const visit = (on: number, attendance = 'attended', time = '10:00') => ({
  start: `${day(on)}T${time}:00.000Z`,
  attendance,
});
const paid = (on: number, sessions: number, amount = 100) => ({date: day(on), sessions, amount});
const chartOf = (records = {}) =>
  ({
    client: {firstRegisteredAt: day(0), deletedAt: null},
    assessments: [],
    bookings: [],
    payments: [],
    ...records,
  }) as Chart;
const standing = (records = {}, zone = 'UTC') => standingOf(chartOf(records), zone);

describe('the balance', () => {
  test('counts attended and no-show, but neither cancelled nor booked', () => {
    const bookings = ['attended', 'no_show', 'cancelled', 'booked'].map(mark => visit(1, mark));
    expect(standing({payments: [paid(0, 10)], bookings}).sessionsLeft).toBe(8);
    expect(standing({bookings}).sessionsLeft).toBe(-2);
  });

  test('takes only a payment with an amount and sessions for a package', () => {
    const payments = [paid(0, 5, 0), paid(1, 0)];
    expect(standing({payments})).toMatchObject({
      sessionsLeft: 0,
      renewed: false,
      firstPackageEndsOn: null,
    });
    expect(sessionBalanceOf(chartOf({payments}))).toBeNull();
  });

  test('uses the oldest package first, and falls due at two sessions', () => {
    const after = (used: number) =>
      sessionBalanceOf(
        chartOf({payments: [paid(9, 5), paid(0, 2)], bookings: Array(used).fill(visit(10))}),
      );
    expect(after(1)).toMatchObject({left: 6, outOf: 7, packages: [{left: 1}, {left: 5}]});
    expect(after(4)).toMatchObject({
      left: 3,
      outOf: 5,
      renewalIsDue: false,
      packages: [{left: 0}, {left: 3}],
    });
    expect(after(5).renewalIsDue).toBe(true);
    expect(after(8)).toMatchObject({left: -1, outOf: 5, renewalIsDue: true});
  });

  test('is the sum of what the packages have left', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({min: 1, max: 20}), {minLength: 1}),
        fc.nat(60),
        (sizes, used) => {
          const {left, packages} = sessionBalanceOf(
            chartOf({
              payments: sizes.map((size, on) => paid(on, size)),
              bookings: Array(used).fill(visit(1)),
            }),
          );
          expect(sumBy(packages, each => each.left)).toBe(Math.max(0, left));
        },
      ),
    );
  });
});

describe('lapsing', () => {
  test('comes 60 days after registering', () => {
    expect([59, 60].map(on => statusOf(chartOf(), 'UTC', day(on)))).toEqual(['active', 'lapsed']);
  });

  test.each([
    ['a visit', {bookings: [visit(20)]}, 80],
    ['an assessment', {assessments: [{date: day(20)}]}, 80],
    ['any payment', {payments: [paid(20, 0)]}, 80],
    ['a no-show', {bookings: [visit(20, 'no_show')]}, 60],
    ['a booking far ahead', {bookings: [visit(100, 'booked')]}, 101],
    ['a cancelled booking', {bookings: [visit(100, 'cancelled')]}, 60],
  ])('with %s', (_, records, on) => {
    expect(standing(records).lapsesOn).toBe(day(on));
  });

  test("counts in the facility's days", () => {
    const bookings = [visit(20, 'attended', '23:00')];
    expect(standing({bookings}, 'Asia/Seoul')).toMatchObject({
      lapsesOn: day(81),
      activeDays: [day(0), day(21)],
    });
  });
});

describe('a first package ends', () => {
  test.each([
    [
      'with its last session',
      {payments: [paid(0, 2)], bookings: [visit(14, 'no_show'), visit(7)]},
      14,
    ],
    ['when the next is bought', {payments: [paid(0, 10), paid(30, 10)]}, 30],
    ['at once if both are bought on one day', {payments: [paid(0, 10), paid(0, 10)]}, 0],
    ['when the client lapses', {payments: [paid(0, 10)], bookings: [visit(7)]}, 67],
    ['at the first lapse, though the client returns', {payments: [paid(0, 10), paid(200, 10)]}, 60],
    ['not at a lapse from before it was bought', {payments: [paid(200, 10)]}, 260],
    ['no earlier than it was bought', {payments: [paid(10, 1)], bookings: [visit(3)]}, 10],
  ])('%s', (_, records, on) => {
    expect(standing(records).firstPackageEndsOn).toBe(day(on));
  });
});

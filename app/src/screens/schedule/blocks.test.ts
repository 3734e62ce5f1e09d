import {expect, test} from 'vitest';
import {bookedBlocks, freeBlocks, hoursShown, timeOf} from './blocks';
import type {Visit} from './visits';

const visit = (start: string, durationMin: number) => ({booking: {start, durationMin}}) as Visit;

test('a visit over midnight is drawn on both days, and stretches the hours shown', () => {
  const blocks = bookedBlocks(
    [visit('2027-01-07T14:30:00Z', 60)],
    ['2027-01-07', '2027-01-08'],
    'Asia/Seoul',
  );
  expect(blocks).toMatchObject([
    {day: '2027-01-07', from: 1410, to: 1440},
    {day: '2027-01-08', from: 0, to: 30},
  ]);
  expect(hoursShown(blocks)).toHaveLength(24);
});

test('on the day the clocks change, a visit stands at its hour on the wall with free time around it', () => {
  const blocks = bookedBlocks(
    [visit('2027-03-14T15:30:00Z', 50)],
    ['2027-03-14'],
    'America/Los_Angeles',
  );
  expect(timeOf(blocks[0].from)).toBe('08:30');
  expect(
    freeBlocks('2027-03-14', blocks)
      .slice(0, 4)
      .map(({from}) => timeOf(from)),
  ).toEqual(['07:00', '08:00', '09:30', '10:00']);
});

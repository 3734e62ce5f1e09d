import {REGIONS} from '@plumbline/core';
import {expect, test} from 'vitest';
import {markedSpots} from './BodyMapShapes';

test("the client's right is on the picture's left from the front, and on its right from the back", () => {
  const marks = [{region: 'shoulder', side: 'R', tone: 'mild'}] as const;
  expect(markedSpots('front', marks)).toMatchObject([{half: 'left'}]);
  expect(markedSpots('back', marks)).toMatchObject([{half: 'right'}]);
});

test('each side takes its own worst tone, and a resolved finding hides no current one', () => {
  const spots = markedSpots('front', [
    {region: 'knee', side: 'both', tone: 'mild'},
    {region: 'knee', side: 'L', tone: 'severe'},
    {region: 'knee', side: 'R', tone: 'good'},
    {region: 'general', side: 'none', tone: 'moderate'},
  ]);
  expect(spots).toMatchObject([
    {side: 'L', tone: 'severe'},
    {side: 'R', tone: 'mild'},
  ]);
});

test.each(REGIONS)('the %s can be marked', region => {
  expect(markedSpots('back', [{region, side: 'none', tone: 'mild'}])).toHaveLength(2);
});

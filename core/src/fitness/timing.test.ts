import {expect, test} from 'vitest';
import {fasterTry, runGivesScore, testCues, testPhaseAt, testPlanFor} from './timing';

test.each([
  ['chair_stand', 30],
  ['arm_curl', 30],
  ['sit_ups', 60],
  ['two_min_step', 120],
  ['six_min_walk', 360],
])('%s counts in for 3 s and then runs for %i s', (name, seconds) => {
  expect(testCues(testPlanFor(name, 65)).map(({at, sound}) => `${sound} ${at / 1000}`)).toEqual([
    'tick 0',
    'tick 1',
    'tick 2',
    'start 3',
    `finish ${3 + seconds}`,
  ]);
});

test('the step test beats 96 times a minute for 3 minutes, allows 5 s to sit, and counts for 60 s', () => {
  const plan = testPlanFor('step_test', 30);
  expect(testCues(plan).filter(({at}) => testPhaseAt(plan, at)?.name === 'step')).toHaveLength(
    3 * 96,
  );
  expect(
    [182_999, 183_000, 188_000, 247_999, 248_000].map(at => testPhaseAt(plan, at)?.name),
  ).toEqual(['step', 'sit', 'pulse', 'pulse', undefined]);
});

test('push-ups are paced only at the ages whose table was', () => {
  expect([14, 15].map(age => testPlanFor('push_ups', age).phases.at(-1).beatMs)).toEqual([
    3000,
    undefined,
  ]);
});

test('a walk given up still scores, unlike a short pulse count or a forgotten stopwatch', () => {
  expect(runGivesScore(testPlanFor('six_min_walk', 70), 200_000)).toBe(true);
  expect(runGivesScore(testPlanFor('step_test', 30), 240_000)).toBe(false);
  expect(runGivesScore(testPlanFor('step_test', 30), 248_000)).toBe(true);
  expect(runGivesScore(testPlanFor('up_and_go', 70), 120_000)).toBe(false);
});

test('the faster try counts, and a false start does not', () => {
  expect([6440, 7200, 400].map(ms => fasterTry('up_and_go', ms, 6.9))).toEqual([6.4, 6.9, 6.9]);
  expect(fasterTry('up_and_go', 400, null)).toBeNull();
});

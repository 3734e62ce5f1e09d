import {range, round} from 'es-toolkit';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {GRADES} from '../records';
import {FITNESS_BATTERIES, FITNESS_TESTS} from './batteries';
import {fitnessLevel, fitnessNorms, gradeFitnessTest} from './grade';
import {scoreScale} from './scale';
import {seniorStandards} from './seniorFlags';

const graded = (test, value, sex, age) => gradeFitnessTest({test, value, sex, age});
const gradeOf = (...score) => graded(...score).grade;

describe('published limits', () => {
  // The worst score that is below, normal, good and high, and the step to the next worse one.
  test.each([
    ['push_ups', 'M', 25, [17, 22, 29, 36], -1],
    ['push_ups', 'F', 55, [2, 7, 11, 21], -1],
    ['push_ups', 'F', 12, [3, 8, 11, 20], -1],
    ['sit_ups', 'F', 45, [7, 15, 20, 25], -1],
    ['sit_ups', 'M', 13, [25, 34, 38, 43], -1],
    ['sit_and_reach', 'M', 32, [-10.7, -4.7, 1, 6.9], -0.1],
    ['sit_and_reach', 'F', 10, [1, 5, 7, 10], -0.1],
    ['step_test', 'M', 40, [124, 105, 98, 76], 1],
    ['step_test', 'F', 80, [133, 121, 111, 92], 1],
    ['grip', 'F', 52, [22.4, 26.4, 29.9, 34], -0.1],
    ['grip', 'M', 16, [29, 35.5, 42.5, 61], -0.1],
    ['chair_stand', 'M', 70, [8, 12, 18, 22], -1],
    ['chair_stand', 'F', 70, [7, 10, 16, 20], -1],
    ['arm_curl', 'F', 82, [6, 10, 17, 21], -1],
    ['six_min_walk', 'M', 62, [475, 558, 673, 755], -1],
    ['two_min_step', 'F', 67, [47, 73, 108, 134], -1],
    ['chair_sit_and_reach', 'M', 77, [-22.4, -10.2, 5.2, 16.9], -0.1],
    ['back_scratch', 'F', 87, [-28.7, -17.8, -2.4, 9], -0.1],
    ['up_and_go', 'F', 72, [8.6, 7.1, 4.8, 3.7], 0.1],
  ])('%s, %s aged %i, on both sides of each cut', (name, sex, age, cuts, worse) => {
    expect(cuts.map(cut => gradeOf(name, cut, sex, age))).toEqual(GRADES.slice(1));
    expect(cuts.map(cut => gradeOf(name, round(cut + worse, 1), sex, age))).toEqual(
      GRADES.slice(0, -1),
    );
  });

  test('limits printed in yards and inches hold exactly in those units', () => {
    const inImperial = (name, readings) =>
      readings.map(reading =>
        gradeOf(name, scoreScale(name, 'imperial').toStored(reading), 'M', 70),
      );
    const bothSides = ['low', 'below', 'below', 'normal', 'normal', 'good', 'good', 'high'];
    expect(inImperial('six_min_walk', [449, 450, 544, 545, 680, 681, 775, 776])).toEqual(bothSides);
    expect(inImperial('back_scratch', [-12.6, -12.5, -8.1, -8, -1, -0.9, 3.5, 3.6])).toEqual(
      bothSides,
    );
  });

  test('no chair stands is low even where the 5th percentile is 0', () => {
    expect([0, 1].map(stands => gradeOf('chair_stand', stands, 'F', 92))).toEqual(['low', 'below']);
  });
});

describe('ages', () => {
  test.each([
    ['push_ups', 10, 69],
    ['sit_ups', 9, 69],
    ['sit_and_reach', 9, 69],
    ['step_test', 18, 110],
    ['grip', 9, 110],
    ...FITNESS_BATTERIES.fitness_senior.map(name => [name, 60, 94]),
  ])('%s is graded from %i to %i and at no other age', (name, from, to) => {
    for (const sex of ['M', 'F'])
      expect(range(111).filter(age => gradeOf(name, 30, sex, age) !== null)).toEqual(
        range(from, to + 1),
      );
  });

  test.each([
    ['push_ups', 15, 'presidents_challenge', 'csep'],
    ['sit_ups', 15, 'napfa', 'cstf'],
    ['sit_and_reach', 12, 'paps', 'chms'],
    ['grip', 19, 'paps', 'tomkinson'],
  ])('%s changes table at %i', (name, age, youth, adult) => {
    const sourceAt = years => fitnessNorms(name, {sex: 'F', age: years})[0].source;
    expect([sourceAt(age - 1), sourceAt(age)]).toEqual([youth, adult]);
  });

  test('grip at 19 borrows the row for 20 to 24', () => {
    expect(graded('grip', 46, 'M', 19)).toMatchObject({
      grade: 'normal',
      norms: [{fromAge: 20, toAge: 24}],
    });
  });
});

test.each(['other', null])('sex %s has a grade only where both tables agree', sex => {
  expect(gradeOf('chair_stand', 8, sex, 70)).toBe('below');
  expect(graded('chair_stand', 11, sex, 70)).toMatchObject({
    grade: null,
    norms: [{sex: 'M'}, {sex: 'F'}],
  });
});

test('what is not a number has no grade', () => {
  expect([NaN, Infinity, null].map(value => gradeOf('grip', value, 'M', 30))).toEqual([
    null,
    null,
    null,
  ]);
});

describe.each(Object.entries(FITNESS_TESTS))(
  '%s, for any sex and age',
  (name, {possible, direction}) => {
    const score = fc.integer({min: possible[0] * 100, max: possible[1] * 100}).map(n => n / 100);
    const ages = fc.constantFrom(...range(111).filter(age => gradeOf(name, 30, 'M', age)));

    test('a better score never gets a worse grade, mark or percentile', () => {
      fc.assert(
        fc.property(
          fc.array(score, {minLength: 12}),
          fc.constantFrom('M', 'F', 'other'),
          ages,
          (scores, sex, age) => {
            const rising = scores
              .sort((a, b) => direction * (a - b))
              .map(value => graded(name, value, sex, age))
              .filter(({grade}) => grade);
            for (const rank of [
              g => GRADES.indexOf(g.grade),
              g => g.position,
              g => g.percentile?.rank ?? 0,
            ])
              expect(rising.map(rank)).toEqual(rising.map(rank).sort((a, b) => a - b));
            expect(rising.map(({position}) => GRADES[Math.floor(position)])).toEqual(
              rising.map(({grade}) => grade),
            );
          },
        ),
      );
    });

    test('the score named for the next grade is the least that earns it, in either units', () => {
      fc.assert(
        fc.property(
          score,
          fc.constantFrom('M', 'F'),
          ages,
          fc.constantFrom('metric', 'imperial'),
          (value, sex, age, units) => {
            const {next, grade} = graded(name, value, sex, age);
            if (!next) return void expect(grade).toBe('high');
            const {toReading, toStored, unit} = scoreScale(name, units);
            const reading = toReading(next.score, direction > 0 ? Math.ceil : Math.floor);
            const mark = ['count', 'bpm', 'm', 'yd'].includes(unit) ? 1 : 0.1;
            expect(gradeOf(name, toStored(reading), sex, age)).toBe(next.grade);
            expect(gradeOf(name, toStored(reading - direction * mark), sex, age)).toBe(grade);
          },
        ),
      );
    });
  },
);

test.each([
  [['grip', 49.7, 'M', 32], {relation: 'about', rank: 50}],
  [['grip', 53.2, 'M', 32], {relation: 'about', rank: 65}],
  [['grip', 30, 'M', 32], {relation: 'under', rank: 5}],
  [['sit_and_reach', -1.8, 'M', 32], {relation: 'about', rank: 50}],
  [['chair_stand', 14, 'F', 67], {relation: 'about', rank: 55}],
  [['up_and_go', 4.9, 'F', 72], {relation: 'about', rank: 75}],
  [['up_and_go', 3, 'F', 72], {relation: 'over', rank: 95}],
  [['six_min_walk', 500, 'F', 72], null],
  [['push_ups', 20, 'M', 32], null],
])('the percentile of %j', (score, percentile) => {
  expect(graded(...score).percentile).toEqual(percentile);
});

test('the level is the median grade, and the lower on a tie', () => {
  expect(fitnessLevel(['high', 'low', 'normal'])).toBe('normal');
  expect(fitnessLevel(['high', 'below', null, 'good', 'low'])).toBe('below');
  expect(fitnessLevel([null])).toBeNull();
});

describe('senior standards', () => {
  const held = (test, value, sex = 'M', age = 70) => seniorStandards({test, value, sex, age});

  test('8 stands at 70 flags falls and misses independence, but is not in the at-risk zone', () => {
    expect(held('chair_stand', 8)).toEqual({
      falls: {met: false, limit: 12},
      mobility: {met: true, limit: 8},
      independence: {met: false, limit: 15},
    });
    expect(held('chair_stand', 7).mobility.met).toBe(false);
    expect(held('chair_stand', 12).falls.met).toBe(true);
  });

  test('a time meets a standard from above, and a walk in metres', () => {
    expect([5.5, 5.6].map(time => held('up_and_go', time).independence.met)).toEqual([true, false]);
    expect([9, 9.1].map(time => held('up_and_go', time).mobility.met)).toEqual([true, false]);
    expect([567, 566].map(walk => held('six_min_walk', walk).independence.met)).toEqual([
      true,
      false,
    ]);
  });

  test('nothing is said for flexibility, other ages, or tables that disagree', () => {
    const none = {falls: null, mobility: null, independence: null};
    expect(held('chair_sit_and_reach', 0)).toEqual(none);
    expect(held('chair_stand', 8, 'M', 59)).toEqual(none);
    expect(held('chair_stand', 11, 'other')).toMatchObject({
      falls: null,
      independence: {met: false, limit: null},
    });
  });
});

import {FITNESS_BATTERIES, FITNESS_TESTS, type FitnessBattery} from '@plumbline/core';
import type {Cast} from '../cast';
import type {Demo} from '../demo';
import type {AssessmentValues} from '../story';

/** Scores are in the battery's order. A null is a test that was not done. */
type Sitting = [who: keyof Cast, daysAgo: number, scores: (number | null)[]];

const SITTINGS: Record<FitnessBattery, Sitting[]> = {
  fitness_senior: [
    ['helen', 188, [6, 11, 390, 61, -7.5, -14, 8.9]],
    ['helen', 118, [7, 13, 425, 70, -4, -12.5, 7.8]],
    ['helen', 48, [8, 15, 470, 78, 1, -11, 6.9]],
    ['walter', 400, [15, 22, 580, null, -14, -21, 5.2]],
    ['walter', 215, [17, 23, 605, null, -9, -18, 4.9]],
    ['sunja', 148, [10, 14, null, 82, 13, 1.5, 6.6]],
    ['sunja', 30, [13, 16, null, 94, 14.5, 2, 5.9]],
  ],
  fitness_general: [
    ['tomas', 44, [31, 44, -8, 82, 48.5]],
    ['noor', 29, [22, 37, 9.5, null, 27.5]],
    ['priya', 98, [12, 33, -2, 74, 28.4]],
    ['jonas', 236, [9, 16, -9, 118, 35.8]],
    ['jonas', 60, [14, 21, -5.5, 108, 44.2]],
    ['elliot', 58, [38, 45, 14, 75, null]],
  ],
};

function valuesOf(battery: FitnessBattery, scores: Sitting[2]): AssessmentValues {
  const entries = FITNESS_BATTERIES[battery].flatMap((test, index) => {
    const value = scores[index];
    return value == null ? [] : [[test, {value, unit: FITNESS_TESTS[test].unit}] as const];
  });
  return {measurements: Object.fromEntries(entries)};
}

export function addFitness({cast}: Demo): void {
  for (const type of Object.keys(SITTINGS) as FitnessBattery[]) {
    for (const [who, daysAgo, scores] of SITTINGS[type])
      cast[who].assess({type}, daysAgo, valuesOf(type, scores));
  }
  const underWay = cast.helen.add('assessments', {type: 'fitness_senior'});
  cast.helen.fill(underWay, valuesOf('fitness_senior', [9, 15, null, null, null, null, 6.4]));
}

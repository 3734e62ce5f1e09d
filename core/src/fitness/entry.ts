import {FITNESS_TESTS, type FitnessTest} from './batteries';

/** Why a score cannot be kept. */
export function scoreProblem(
  test: FitnessTest,
  value: number,
): 'not_a_number' | 'out_of_range' | 'not_whole' | undefined {
  const {unit, possible} = FITNESS_TESTS[test];
  if (Number.isNaN(value)) return 'not_a_number';
  if (value < possible[0] || value > possible[1]) return 'out_of_range';
  const isCounted = unit === 'count' || unit === 'bpm';
  return isCounted && !Number.isInteger(value) ? 'not_whole' : undefined;
}

/** Whether a possible score is rare enough to be a slip of the thumb. */
export function isUnlikelyScore(test: FitnessTest, value: number): boolean {
  const [least, most] = FITNESS_TESTS[test].likely;
  return value < least || value > most;
}

import {uniqBy} from 'es-toolkit';
import type {Day} from '../calendar';
import {
  bodyOf,
  newestFirst,
  type Assessment,
  type AssessmentBody,
  type Bundle,
  type SpecialTestResult,
} from '../records';

export type DatedSpecialResult = SpecialTestResult & {date: Day};

export function specialTestsDone({specialTests}: AssessmentBody): SpecialTestResult[] {
  return specialTests.filter(({result}) => result !== 'not_done');
}

/** The latest result of each test and side from before this assessment, newest first. */
export function previousSpecialResults(
  bundle: Bundle,
  assessment: Assessment,
): DatedSpecialResult[] {
  const earlier = bundle.assessments
    .filter(other => newestFirst(assessment, other) < 0)
    .sort(newestFirst);
  return uniqBy(
    earlier.flatMap(({id, date}) =>
      specialTestsDone(bodyOf(bundle, id)).map(result => ({...result, date})),
    ),
    ({key}) => key,
  );
}

import {analyse} from '../analysis/runRules';
import {subjectOf} from '../analysis/ruleSet';
import {newestFirst, type Assessment, type Bundle, type Measurement} from '../records';

export interface DatedMeasurement extends Measurement {
  assessment: Assessment;
}

/** Runs the rules afresh, since a draft holds neither norms nor the figures derived from landmarks. */
export function datedMeasurements(bundle: Bundle, assessments: Assessment[]): DatedMeasurement[] {
  return [...assessments]
    .sort((a, b) => newestFirst(b, a))
    .flatMap(assessment =>
      analyse(subjectOf(bundle, assessment)).measurements.map(measurement => ({
        ...measurement,
        assessment,
      })),
    );
}

/** By measurement key, the latest value from before this assessment. */
export function previousMeasurements(
  bundle: Bundle,
  assessment: Assessment,
): Map<string, DatedMeasurement> {
  const earlier = bundle.assessments.filter(
    other =>
      newestFirst(assessment, other) < 0 &&
      (['type', 'dynamicTest', 'side'] as const).every(field => other[field] === assessment[field]),
  );
  return new Map(datedMeasurements(bundle, earlier).map(past => [past.key, past]));
}

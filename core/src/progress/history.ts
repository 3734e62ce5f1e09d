import {analyse} from '../analysis/runRules';
import {subjectOf} from '../analysis/ruleSet';
import {newestFirst, type Assessment, type Bundle, type Measurement, type Side} from '../records';

export interface DatedMeasurement extends Measurement {
  assessment: Assessment;
  /** Names what was measured, whichever the side. */
  measure: string;
  side: Side;
}

export function oldestFirst(assessments: Assessment[]): Assessment[] {
  return [...assessments].sort((a, b) => newestFirst(b, a));
}

function dated(measurement: Measurement, assessment: Assessment): DatedMeasurement {
  const [name, ownSide] = measurement.key.split(/\.(?=[LR]$)/);
  const side = ownSide ?? assessment.side;
  return {
    assessment,
    measure: [assessment.type, assessment.dynamicTest, name].join(),
    side: side === 'L' || side === 'R' ? side : 'none',
    ...measurement,
  };
}

/** Until it is analysed, an assessment holds neither norms nor the figures that come from landmarks. */
function gradedMeasurements(bundle: Bundle, assessment: Assessment): Measurement[] {
  const subject = subjectOf(bundle, assessment);
  return (assessment.status === 'draft' ? analyse(subject) : subject.body).measurements;
}

/** Oldest first. */
export function datedMeasurements(bundle: Bundle, assessments: Assessment[]): DatedMeasurement[] {
  return oldestFirst(assessments).flatMap(assessment =>
    gradedMeasurements(bundle, assessment).map(figure => dated(figure, assessment)),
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

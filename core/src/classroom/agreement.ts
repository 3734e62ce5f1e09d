import {postureMetricOf} from '../posture/rules';
import {ROM_MEASURING_ERROR} from '../rom';

/** The size of the smallest tilt that is a finding. */
const POSTURE_TOLERANCE = 2;

/** How far a student may be from the instructor and still agree. */
export function classTolerance(key: string): number {
  return postureMetricOf(key) ? POSTURE_TOLERANCE : ROM_MEASURING_ERROR;
}

export function classAgreement(key: string, difference: number): 'good' | 'mild' | 'moderate' {
  const tolerances = Math.abs(difference) / classTolerance(key);
  if (tolerances <= 1) return 'good';
  return tolerances <= 2 ? 'mild' : 'moderate';
}

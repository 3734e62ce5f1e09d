import {dynamicAngleOf} from '../dynamic/rules';
import {FITNESS_TESTS, type FitnessTest} from '../fitness/batteries';
import type {AssessmentType, Measurement} from '../records';
import {ROM_MEASURING_ERROR} from '../rom/grading';
import {parseRomKey} from '../rom/movements';
import type {DatedMeasurement} from './history';

export type Progress = 'better' | 'worse' | 'neither';

const fitnessMerit = ({key, value}: Measurement): number =>
  FITNESS_TESTS[key as FitnessTest].direction * value;

/** A figure turned so that more is better. */
const MERITS: Record<AssessmentType, (measurement: Measurement) => number> = {
  fitness_general: fitnessMerit,
  fitness_senior: fitnessMerit,
  // Going past straight is no gain.
  rom: ({key, value}) =>
    parseRomKey(key)?.movement.rule === 'deficit' ? Math.min(value, 0) : value,
  // A tilt is a fault either way, and the head only when it is forward.
  posture: ({unit, value}) => (unit === 'deg' ? -Math.abs(value) : -Math.max(value, 0)),
  dynamic: ({key, value}) => (dynamicAngleOf(key)?.metric === 'depth' ? 0 : -Math.max(value, 0)),
  special: () => 0,
};

export function progressOfGain(gain: number, tolerance = 0): Progress {
  if (Math.abs(gain) <= tolerance) return 'neither';
  return gain > 0 ? 'better' : 'worse';
}

/** Which way a measurement has moved, for the client. */
export function progressBetween(before: DatedMeasurement, after: Measurement): Progress {
  const {type} = before.assessment;
  return progressOfGain(
    MERITS[type](after) - MERITS[type](before),
    type === 'rom' ? ROM_MEASURING_ERROR : 0,
  );
}

import {
  FITNESS_BATTERIES,
  isFitnessBattery,
  specialTestsDone,
  type Assessment,
  type Subject,
} from '@plumbline/core';
import type {TFunction} from 'i18next';
import {sidedName} from '../special/wording';
import {kindOf} from './kinds';

/** "Range of motion", "Single-leg squat, left" */
export function assessmentName({type, dynamicTest, side}: Assessment, t: TFunction): string {
  if (!dynamicTest) return t(`assessments:types.${type}`);
  return sidedName(t(`dynamic:tests.${dynamicTest}`), side === 'both' ? 'none' : side, t);
}

/** "6 measurements", "3 of 7 tests" */
export function assessmentContents(
  {assessment: {type}, body, media}: Subject,
  t: TFunction,
): string {
  const kind = kindOf(type);
  const {length: count} = {
    posture: media,
    dynamic: media,
    fitness: body.measurements,
    rom: body.measurements,
    special: specialTestsDone(body),
  }[kind];
  if (count + body.measurements.length === 0) return t('assessments:contents.nothing');
  const total = isFitnessBattery(type) ? FITNESS_BATTERIES[type].length : undefined;
  return t(`assessments:contents.${kind}`, {count, total});
}

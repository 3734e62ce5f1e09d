import {FITNESS_TESTS, scoreScale, type FitnessTest, type Grade} from '@plumbline/core';
import type {Tone} from '../../themes/tones';
import type {Voice} from '../analysis/areaWording';

const GRADE_TONES: Record<Grade, Tone> = {
  low: 'severe',
  below: 'mild',
  normal: 'good',
  good: 'good',
  high: 'good',
};

export function gradeVerdict(grade: Grade, {t}: Voice): {label: string; tone: Tone} {
  return {label: t(`fitness:grades.${grade}`), tone: GRADE_TONES[grade]};
}

/** One test's stored scores, in the user's units and language. */
export interface ScoreWords {
  /** "stands", "lb" */
  unit: string;
  /** "8 stands", "61 lb" */
  score: (stored: number) => string;
  /** The worst reading that is as good as this limit. */
  limit: (stored: number) => string;
  /** How far a score is from a limit that it has not reached. */
  gap: (stored: number, limit: number) => string;
  /** The readings that lie between two limits: "10–15", "−2.5 to 10.2 cm". */
  range: (least: number, most: number) => string;
  change: (difference: number) => string;
}

export function scoreWords(test: FitnessTest, {t, format, units}: Voice, zeroAt = 0): ScoreWords {
  const {unit, toReading} = scoreScale(test, units, zeroAt);
  const amount = (figure: string, count: number): string =>
    t(`fitness:amounts.${unit === 'count' ? test : unit}`, {figure, count: Math.abs(count)});
  const plain = (reading: number): string => amount(format.number(reading), reading);
  const [toBetter, toWorse] =
    FITNESS_TESTS[test].direction > 0 ? [Math.ceil, Math.floor] : [Math.floor, Math.ceil];
  return {
    unit: amount('', 0).trim(),
    score: stored => plain(toReading(stored)),
    limit: stored => plain(toReading(stored, toBetter)),
    gap: (stored, limit) =>
      plain(Math.abs(toReading(limit, toBetter) - toReading(stored, toWorse))),
    range: (least, most) => {
      const from = toReading(least, Math.ceil);
      const to = toReading(most, Math.floor);
      // A dash between signed numbers would read as a minus.
      const span = t(from < 0 ? 'fitness:signedRange' : 'fitness:range', {
        from: format.number(from),
        to: format.number(to),
      });
      return unit === 'count' ? span : amount(span, to);
    },
    change: difference => {
      const reading = toReading(difference - zeroAt);
      return reading === 0 ? t('fitness:noChange') : amount(format.change(reading), reading);
    },
  };
}

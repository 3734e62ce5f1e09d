import {round} from 'es-toolkit';
import {FITNESS_TESTS, type FitnessTest} from './batteries';

/** `size` is one of the unit in its metric counterpart; `decimals` is how finely it is read. */
const UNITS = {
  count: {size: 1, decimals: 0},
  bpm: {size: 1, decimals: 0},
  s: {size: 1, decimals: 1},
  cm: {size: 1, decimals: 1},
  kg: {size: 1, decimals: 1},
  m: {size: 1, decimals: 0},
  in: {size: 2.54, decimals: 1},
  lb: {size: 0.45359237, decimals: 1},
  yd: {size: 0.9144, decimals: 0},
};
type ScoreUnit = keyof typeof UNITS;

const IMPERIAL: Partial<Record<ScoreUnit, ScoreUnit>> = {cm: 'in', kg: 'lb', m: 'yd'};

/** Where sit-and-reach boxes have the toes, in centimetres. */
export const REACH_BOX_TOES = [0, 23, 26] as const;

// Keeps every digit of an exact conversion, so that nothing drifts, and drops only binary noise.
// Adding 0 turns -0 into 0.
const exact = (value: number): number => round(value, 9) + 0;

/** Turns what a tape, a dial or a table reads into a stored score, and back. */
export interface ScoreScale {
  unit: ScoreUnit;
  toStored: (reading: number) => number;
  /** To the nearest mark of the scale, or up or down to one when given `Math.ceil` or `Math.floor`. */
  toReading: (stored: number, toWhole?: (marks: number) => number) => number;
}

const nearest = (marks: number): number => Math.sign(marks) * Math.round(Math.abs(marks));

/** `zeroAt` is what the scale reads, in metric units, for a stored score of 0. */
export function scoreScale(
  test: FitnessTest,
  units: 'metric' | 'imperial',
  zeroAt = 0,
): ScoreScale {
  const metric = FITNESS_TESTS[test].unit;
  const unit = units === 'imperial' ? (IMPERIAL[metric] ?? metric) : metric;
  const {size, decimals} = UNITS[unit];
  const marksPerUnit = 10 ** decimals;
  return {
    unit,
    toStored: reading => exact(reading * size - zeroAt),
    toReading: (stored, toWhole = nearest) =>
      exact(toWhole(round(((stored + zeroAt) / size) * marksPerUnit, 7)) / marksPerUnit),
  };
}

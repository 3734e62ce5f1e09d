import {parseTypedNumber} from '../typedInput';
import {FITNESS_TESTS, type FitnessTest} from './batteries';
import type {ScoreScale} from './scale';

type ScoreProblem = 'not_a_number' | 'out_of_range' | 'not_whole';

/** Why a score cannot be kept. */
export function scoreProblem(test: FitnessTest, value: number): ScoreProblem | undefined {
  const {unit, possible} = FITNESS_TESTS[test];
  if (Number.isNaN(value)) return 'not_a_number';
  if (value < possible[0] || value > possible[1]) return 'out_of_range';
  const isCounted = unit === 'count' || unit === 'bpm';
  return isCounted && !Number.isInteger(value) ? 'not_whole' : undefined;
}

export interface TypedScore {
  /** As it would be stored. Null for a blank, which means "not done". */
  value: number | null;
  /** An `unlikely` score is kept once it is confirmed. The others are refused. */
  doubt?: ScoreProblem | 'unlikely';
  /** It is only too small so far, as 10 is on the way to a pulse of 104. */
  mayBeUnfinished: boolean;
}

export function readTypedScore(test: FitnessTest, text: string, scale: ScoreScale): TypedScore {
  // No score is read to three decimals, so this comma can only group thousands.
  const reading = parseTypedNumber(text.replace(/^\s*1,(?=\d{3}\s*$)/, '1'));
  if (reading === null) return {value: null, mayBeUnfinished: false};
  const given = scale.toStored(reading);
  const value = scale.toStored(scale.toReading(given));
  const [least, most] = FITNESS_TESTS[test].likely;
  const rarity = value < least || value > most ? 'unlikely' : undefined;
  return {
    value,
    doubt: scoreProblem(test, given) ?? scoreProblem(test, value) ?? rarity,
    mayBeUnfinished: Number.isNaN(value) || (reading >= 0 && value < least),
  };
}

import type {Checked} from '../records';
import {parseTypedNumber} from '../typedInput';
import type {JointReading} from './engine/jointAngle';
import {isPossibleRom, romDoubt, type RomDoubt} from './grading';
import type {RomMovement} from './movements';

/** Which way a knee or an elbow is off straight. Neither the sensor nor a bare number can tell. */
export type OffStraight = 'short' | 'past';

/** A value that is ready to be saved, once the trainer has answered any doubt. */
export interface RomEntry {
  value: number;
  readings: [upper: number, lower: number] | null;
  doubt: RomDoubt | NonNullable<JointReading['doubt']> | null;
}

export type ReadingOutcome =
  | {kind: 'entry'; entry: RomEntry}
  /** The first half of a subtraction. */
  | {kind: 'upper'; degrees: number}
  | {kind: 'again'; reason: 'lower_exceeds_upper' | 'impossible'};

export function signedRom({rule}: RomMovement, degrees: number, offStraight: OffStraight): number {
  // Subtracting from 0 never gives a negative zero.
  return rule === 'deficit' && offStraight === 'short' ? 0 - degrees : degrees;
}

/** What one capture means under the movement's method. */
export function outcomeOfReading(
  movement: RomMovement,
  reading: JointReading,
  {upperReading, offStraight}: {upperReading: number | null; offStraight: OffStraight},
): ReadingOutcome {
  const degrees = Math.round(reading.degrees);
  let value = signedRom(movement, degrees, offStraight);
  let readings: RomEntry['readings'] = null;
  if (movement.method === 'subtract') {
    if (upperReading === null) return {kind: 'upper', degrees};
    if (degrees > upperReading) return {kind: 'again', reason: 'lower_exceeds_upper'};
    value = upperReading - degrees;
    readings = [upperReading, degrees];
  }
  if (!isPossibleRom(movement, value)) return {kind: 'again', reason: 'impossible'};
  const doubt = romDoubt(movement, value) ?? reading.doubt ?? null;
  return {kind: 'entry', entry: {value, readings, doubt}};
}

/** Reads an angle as people type it: "132", "132°", "131,6 deg", "132도". */
export function checkTypedRom(
  movement: RomMovement,
  text: string,
  offStraight: OffStraight,
): Checked<RomEntry> {
  const plain = text
    .replace(/(°|º|˚|도|deg(rees?)?)\s*$/i, '')
    .normalize('NFKC')
    .trim();
  const typed = parseTypedNumber(plain);
  if (typed === null) return {problems: {angle: 'required'}};
  if (Number.isNaN(typed)) return {problems: {angle: 'not_a_number'}};

  const isSigned = movement.rule === 'deficit';
  const contradicts = offStraight === 'short' ? typed > 0 && plain.startsWith('+') : typed < 0;
  if (isSigned && contradicts) return {problems: {angle: 'wrong_sign'}};
  const value = signedRom(movement, Math.round(Math.abs(typed)), offStraight);
  if ((typed < 0 && !isSigned) || !isPossibleRom(movement, value))
    return {problems: {angle: 'out_of_range'}};
  return {value: {value, readings: null, doubt: romDoubt(movement, value)}};
}

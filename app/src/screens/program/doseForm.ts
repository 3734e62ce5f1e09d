import {
  checkInput,
  parseTypedNumber,
  programItemSchema,
  type Checked,
  type ProgramItem,
  type Side,
} from '@plumbline/core';
import {mapValues, pickBy} from 'es-toolkit';

export interface DoseFormValues {
  sets: string;
  reps: string;
  holdSec: string;
  daysPerWeek: string;
  side: Side;
  note: string;
}

export function doseValuesOf({
  sets,
  reps,
  holdSec,
  daysPerWeek,
  side,
  note,
}: ProgramItem): DoseFormValues {
  return {
    ...mapValues({sets, reps, holdSec, daysPerWeek}, count => String(count ?? '')),
    side,
    note,
  };
}

export function checkDoseForm(
  item: ProgramItem,
  {side, note, ...typed}: DoseFormValues,
): Checked<ProgramItem> {
  const counts = mapValues(typed, parseTypedNumber);
  const fractions = pickBy(counts, count => count !== null && !Number.isInteger(count));
  if (Object.keys(fractions).length > 0) return {problems: mapValues(fractions, () => 'not_whole')};
  if (counts.reps === null && counts.holdSec === null)
    return {problems: {reps: 'program:problems.repsOrHold'}};
  return checkInput(programItemSchema, {...item, ...counts, side, note});
}

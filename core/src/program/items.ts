import {isEqual, sumBy} from 'es-toolkit';
import {programItemSchema, type Category, type ProgramItem, type Side} from '../records';
import {libraryExercise, neighbourExercise, type Dose, type Effort} from './library';

const DAYS_A_WEEK: Record<Category, number> = {posture: 5, stretch: 5, strength: 3};

/** For a facility's own exercise, which has no dose of its own. */
const USUAL_DOSE: Record<Category, Dose> = {
  posture: {sets: 2, reps: 10, holdSec: null},
  stretch: {sets: 3, reps: null, holdSec: 30},
  strength: {sets: 3, reps: 10, holdSec: null},
};

function sideFor(exerciseId: string, wanted: Side): Side {
  const exercise = libraryExercise(exerciseId);
  if (!exercise) return wanted;
  if (!exercise.sided) return 'none';
  return wanted === 'none' ? 'both' : wanted;
}

/** An exercise at its usual dose. */
export function programItemFor(
  {id, category}: {id: string; category: Category},
  side: Side = 'none',
): ProgramItem {
  return {
    exerciseId: id,
    category,
    ...(libraryExercise(id)?.dose ?? USUAL_DOSE[category]),
    side: sideFor(id, side),
    daysPerWeek: DAYS_A_WEEK[category],
    note: '',
    reasons: [],
  };
}

const DOSE_FACTORS: Record<Effort, number> = {easier: 2 / 3, harder: 3 / 2};

function withScaledDose(item: ProgramItem, factor: number): ProgramItem {
  if (item.reps) return {...item, reps: Math.round(item.reps * factor)};
  if (!item.holdSec) return {...item, sets: Math.round(item.sets * factor)};
  const seconds = item.holdSec * factor;
  const roundTo = seconds > 120 ? 60 : 5;
  return {...item, holdSec: Math.round(seconds / roundTo) * roundTo};
}

/**
 * The next exercise on the ladder or, at the ladder's end, the same one with a third less or a
 * half more work. Null when the dose can go no further.
 */
export function itemVersion(item: ProgramItem, effort: Effort): ProgramItem | null {
  const neighbour = neighbourExercise(item.exerciseId, effort);
  const {daysPerWeek, note, reasons} = item;
  if (neighbour) {
    // An exercise with no side has forgotten it, but its one reason has not.
    const [reason, another] = reasons;
    const side = item.side === 'none' && reason && !another ? reason.side : item.side;
    return {...programItemFor(neighbour, side), daysPerWeek, note, reasons};
  }
  const scaled = withScaledDose(item, DOSE_FACTORS[effort]);
  return !isEqual(scaled, item) && programItemSchema.safeParse(scaled).success ? scaled : null;
}

/** The program with one item a place earlier or later in its category, or null at either end. */
export function withItemMoved(
  items: ProgramItem[],
  item: ProgramItem,
  by: -1 | 1,
): ProgramItem[] | null {
  const group = items.filter(({category}) => category === item.category);
  const other = group[group.indexOf(item) + by];
  if (!other) return null;
  return items.map(each => (each === item ? other : each === other ? item : each));
}

const SECONDS_A_REP = 3;
const REST_SECONDS = 20;

/** Roughly how long one session of these exercises takes. */
export function programMinutes(items: readonly ProgramItem[]): number {
  const seconds = sumBy(items, ({sets, reps, holdSec, side}) => {
    const work = reps ? reps * (SECONDS_A_REP + (holdSec ?? 0)) : (holdSec ?? 0);
    return sets * (work * (side === 'both' ? 2 : 1) + REST_SECONDS);
  });
  return Math.ceil(seconds / 60);
}

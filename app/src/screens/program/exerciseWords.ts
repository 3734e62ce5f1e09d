import {
  libraryExercise,
  programMinutes,
  type ExerciseLoad,
  type FacilityExercise,
  type LibraryExercise,
  type Program,
  type ProgramItem,
} from '@plumbline/core';
import {compact, uniq} from 'es-toolkit';
import type {TFunction} from 'i18next';
import type {Voice} from '../analysis/areaWording';
import {wordingFor} from '../analysis/wording';

/** A built-in exercise in the user's language, or one of the facility's own. */
export interface ShownExercise extends ExerciseLoad {
  id: string;
  name: string;
  steps: string[];
  /** Only built-in exercises are drawn. */
  poses: LibraryExercise['poses'] | null;
  own: FacilityExercise | null;
}

/** One step a line. Numbers or bullets that the author typed would double the list's own. */
function stepsOf(text: string): string[] {
  return compact(
    text.split(/[\r\n]+/).map(line => line.trim().replace(/^(\d{1,2}[.)]|[-•*])\s+/, '')),
  );
}

export function showBuiltIn(exercise: LibraryExercise, t: TFunction): ShownExercise {
  const {id} = exercise;
  return {
    ...exercise,
    name: t(`exercises:${id}.name`),
    steps: stepsOf(t(`exercises:${id}.steps`)),
    own: null,
  };
}

export function showOwn(own: FacilityExercise): ShownExercise {
  return {...own, steps: stepsOf(own.instructions), poses: null, own};
}

/** Undefined for an exercise from a newer app, or one that a colleague has only just made. */
export function findExercise(
  id: string,
  t: TFunction,
  facilityExercises: readonly FacilityExercise[],
): ShownExercise | undefined {
  const builtIn = libraryExercise(id);
  if (builtIn) return showBuiltIn(builtIn, t);
  const own = facilityExercises.find(exercise => exercise.id === id);
  return own && showOwn(own);
}

/** "Shoulder · Stretching" */
export function kindWords({targetRegion, category}: ExerciseLoad, t: TFunction): string {
  return `${t(`common:regions.${targetRegion}`)} · ${t(`program:categories.${category}`)}`;
}

function timeWords(seconds: number, t: TFunction): string {
  return seconds >= 120 && seconds % 60 === 0
    ? t('program:dose.minutes', {minutes: seconds / 60})
    : t('program:dose.seconds', {seconds});
}

/** "3 sets × 30 s · right", "2 sets × 10 reps · hold 5 s" */
export function doseWords(
  {exerciseId, sets, reps, holdSec, side}: ProgramItem,
  t: TFunction,
): string {
  const time = holdSec && timeWords(holdSec, t);
  const work = reps ? t('program:dose.reps', {count: reps}) : time;
  const sided = libraryExercise(exerciseId)?.sided ?? 'limb';
  return compact([
    compact([t('program:dose.sets', {count: sets}), work]).join(' × '),
    reps && time && t('program:dose.hold', {time}),
    side !== 'none' && t(`program:dose.${sided}.${side}`),
  ]).join(' · ');
}

export function programTitle({createdAt}: Program, {t, format}: Voice): string {
  return t('program:ofDay', {day: format.day(format.dayOf(createdAt))});
}

/** "6 exercises · about 18 min" */
export function programSizeWords(items: readonly ProgramItem[], t: TFunction): string {
  return t('program:size', {count: items.length, minutes: programMinutes(items)});
}

export interface ItemWords extends Pick<ShownExercise, 'name' | 'steps' | 'poses'> {
  dose: string;
  frequency: string;
  reason: string | null;
}

/** Everything that a screen or a handout says about one item of a program, but for its note. */
export function itemWords(
  item: ProgramItem,
  voice: Voice,
  facilityExercises: readonly FacilityExercise[],
): ItemWords {
  const {t} = voice;
  const exercise = findExercise(item.exerciseId, t, facilityExercises);
  const wording = wordingFor(voice);
  const reasons = uniq(item.reasons.map(finding => wording.finding(finding).reason)).join(', ');
  return {
    name: exercise?.name ?? t('program:unknownExercise'),
    steps: exercise?.steps ?? [],
    poses: exercise?.poses ?? null,
    dose: doseWords(item, t),
    frequency: t('program:dose.days', {count: item.daysPerWeek}),
    reason: reasons ? t('program:reason', {reasons}) : null,
  };
}

import {ANKLE} from './ankle';
import {ELBOW} from './elbow';
import {GENERAL} from './general';
import {KNEE} from './knee';
import type {LibraryExercise} from './ladder';
import {LUMBAR} from './lumbar';
import {NECK} from './neck';
import {PELVIS} from './pelvis';
import {SHOULDER} from './shoulder';
import {THORACIC} from './thoracic';
import {WRIST} from './wrist';

export type {Dose, LibraryExercise} from './ladder';

/** Model-compiled, not reviewed by a clinician. See docs/rules/programs.md. */
export const LIBRARY_EXERCISES: readonly LibraryExercise[] = [
  NECK,
  SHOULDER,
  ELBOW,
  WRIST,
  THORACIC,
  LUMBAR,
  PELVIS,
  KNEE,
  ANKLE,
  GENERAL,
].flat();

const BY_ID = new Map(LIBRARY_EXERCISES.map(exercise => [exercise.id, exercise]));

/** Undefined for a facility's own exercise. */
export function libraryExercise(id: string): LibraryExercise | undefined {
  return BY_ID.get(id);
}

export const EFFORTS = ['easier', 'harder'] as const;
export type Effort = (typeof EFFORTS)[number];

/** The next exercise down or up the ladder, if there is one. */
export function neighbourExercise(id: string, effort: Effort): LibraryExercise | undefined {
  const ladder = libraryExercise(id)?.ladder ?? [];
  const neighbour = ladder[ladder.indexOf(id) + (effort === 'easier' ? -1 : 1)];
  return neighbour === undefined ? undefined : libraryExercise(neighbour);
}

/** The same for every version of one exercise. */
export function exerciseFamily(id: string): string {
  return libraryExercise(id)?.ladder[0] ?? id;
}

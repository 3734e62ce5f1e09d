import type {ExercisePatch, NewExercise} from '@plumbline/core';
import {createExercise, patchExercise} from '../api/exercises/exercisesApi';
import {useSession} from '../session/contexts';

/** Writes to the facility's own exercises, which need the network. They are read from `useMe`. */
export function useExerciseCommands(): {
  create: (exercise: NewExercise) => Promise<unknown>;
  patch: (id: string, fields: ExercisePatch) => Promise<unknown>;
} {
  const {http, engine} = useSession();
  return {
    create: exercise => createExercise(http, exercise).then(() => engine.refreshMe()),
    patch: (id, fields) => patchExercise(http, id, fields).then(() => engine.refreshMe()),
  };
}

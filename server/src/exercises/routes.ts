import {
  exercisePatchSchema,
  facilityExerciseSchema,
  idSchema,
  newExerciseSchema,
} from '@plumbline/core';
import {z} from 'zod';
import {staffOf} from '../auth/guard';
import {readMe} from '../me/me';
import type {Api, Services} from '../services';
import {addExercise, changeExercise} from './exercises';

const config = {access: 'staff'} as const;

/** There is no DELETE: saved programs name these exercises, so they are only archived. */
export function exerciseRoutes(api: Api, {db}: Services): void {
  api.get(
    '/exercises',
    {
      config,
      schema: {
        summary: "The facility's own exercises, archived ones included",
        response: {200: z.array(facilityExerciseSchema)},
      },
    },
    async request => (await readMe(db, staffOf(request))).exercises,
  );

  api.post(
    '/exercises',
    {
      config,
      schema: {
        summary: 'Add an exercise; sending its id again does not add a second',
        body: newExerciseSchema,
        response: {201: facilityExerciseSchema},
      },
    },
    async (request, reply) =>
      reply.code(201).send(await addExercise(db, staffOf(request).facilityId, request.body)),
  );

  api.patch(
    '/exercises/:id',
    {
      config,
      schema: {
        summary: 'Change, archive or restore an exercise',
        params: z.object({id: idSchema}),
        body: exercisePatchSchema,
        response: {200: facilityExerciseSchema},
      },
    },
    request => changeExercise(db, staffOf(request).facilityId, request.params.id, request.body),
  );
}

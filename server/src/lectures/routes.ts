import {randomUUID} from 'node:crypto';
import {
  Refusal,
  idSchema,
  lecturePatchSchema,
  lectureSchema,
  newLectureSchema,
} from '@plumbline/core';
import {and, desc, eq, type SQL} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {staffOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {lectures} from './tables';

const config = {access: 'admin'} as const;
const params = z.object({id: idSchema});

const inOwnFacility = (request: FastifyRequest): SQL =>
  eq(lectures.facilityId, staffOf(request).facilityId);

export function lectureRoutes(api: Api, {db}: Services): void {
  api.get(
    '/lectures',
    {
      config: {access: 'staff'},
      schema: {
        summary: "The facility's lectures, newest first",
        response: {200: z.array(lectureSchema)},
      },
    },
    async request =>
      db
        .select()
        .from(lectures)
        .where(inOwnFacility(request))
        .orderBy(desc(lectures.date), lectures.title),
  );

  api.post(
    '/lectures',
    {
      config,
      schema: {
        summary: 'Add a lecture; sending its id again does not add a second',
        body: newLectureSchema.extend({id: idSchema.optional()}),
        response: {201: lectureSchema},
      },
    },
    async (request, reply) => {
      const {id = randomUUID(), ...fields} = request.body;
      const [lecture] = await db
        .insert(lectures)
        .values({id, facilityId: staffOf(request).facilityId, ...fields})
        .onConflictDoUpdate({target: lectures.id, set: fields, setWhere: inOwnFacility(request)})
        .returning();
      if (!lecture) throw new Refusal('conflict');
      return reply.code(201).send(lecture);
    },
  );

  api.patch(
    '/lectures/:id',
    {
      config,
      schema: {
        summary: 'Change a lecture',
        params,
        body: lecturePatchSchema,
        response: {200: lectureSchema},
      },
    },
    async request => {
      const {id} = request.params;
      const [lecture] = await db
        .update(lectures)
        // With the id, an empty patch is still a valid statement.
        .set({id, ...request.body})
        .where(and(eq(lectures.id, id), inOwnFacility(request)))
        .returning();
      if (!lecture) throw new Refusal('not_found');
      return lecture;
    },
  );

  api.delete(
    '/lectures/:id',
    {config, schema: {summary: 'Remove a lecture', params}},
    async (request, reply) => {
      await db
        .delete(lectures)
        .where(and(eq(lectures.id, request.params.id), inOwnFacility(request)));
      return reply.code(204).send();
    },
  );
}

import {randomUUID} from 'node:crypto';
import {
  Refusal,
  WRITE_HEADERS,
  classBoardSchema,
  classSessionSchema,
  classSubjectsSchema,
  classSubmissionSchema,
  idSchema,
  newClassSchema,
  typedCodeSchema,
  writeHeadersSchema,
} from '@plumbline/core';
import {eq} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {attemptLimit} from '../auth/attemptLimit';
import {callerOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {claimReceipt} from '../sync/receipts';
import {csvQuerySchema, sendCsv} from '../transfer/csv';
import {marksSheet} from './marksSheet';
import {classOf, classRunBy, classesOf, readBoard} from './readClasses';
import {classes} from './tables';
import {changeClass, createClass, joinClass, submitValue, type Attendee} from './writeClasses';

const params = z.object({id: idSchema});

function instructorRoutes(api: Api, services: Services): void {
  const {db, clock} = services;
  const config = {access: 'teacher'} as const;
  const runBy = (request: FastifyRequest, id: string): ReturnType<typeof classRunBy> =>
    classRunBy(services, callerOf(request).id, id);

  async function change(
    request: FastifyRequest,
    id: string,
    fields: Parameters<typeof changeClass>[2],
  ): ReturnType<typeof classRunBy> {
    await runBy(request, id);
    await changeClass(db, id, fields);
    return runBy(request, id);
  }

  api.post(
    '/classes',
    {
      config,
      schema: {
        summary: 'Open a class for 4 hours, and get its code',
        body: newClassSchema.nullish(),
        response: {201: classSessionSchema},
      },
    },
    async (request, reply) => {
      const details = request.body ?? newClassSchema.parse({});
      const id = await createClass(
        db,
        {...details, instructorId: callerOf(request).id},
        clock.now(),
      );
      return reply.code(201).send(await runBy(request, id));
    },
  );

  api.patch(
    '/classes/:id',
    {
      config,
      schema: {
        summary: 'List the practice subjects',
        params,
        body: classSubjectsSchema,
        response: {200: classSessionSchema},
      },
    },
    request => change(request, request.params.id, request.body),
  );

  api.post(
    '/classes/:id/close',
    {
      config,
      schema: {summary: 'Close a class for good', params, response: {200: classSessionSchema}},
    },
    request => change(request, request.params.id, {open: false}),
  );

  api.get(
    '/classes/:id/export',
    {
      config,
      schema: {
        summary: "Every student's values and mean error, as CSV",
        params,
        querystring: csvQuerySchema,
      },
    },
    async (request, reply) => {
      const board = await readBoard(
        services,
        callerOf(request).id,
        await runBy(request, request.params.id),
      );
      return sendCsv(reply, 'class', [marksSheet(board, request.query.language)]);
    },
  );
}

export function classRoutes(api: Api, services: Services): void {
  const {db, clock} = services;
  const config = {access: 'signedIn'} as const;
  const byCode = z.object({code: typedCodeSchema});
  const guesses = attemptLimit(db, 'class-code', 10);
  const guessesFromAddress = attemptLimit(db, 'class-code-from', 1000);

  /** Slows wrong codes. A class that the caller is already in is no guess, so typos never block their work. */
  async function attendee(request: FastifyRequest, code: string): Promise<Attendee> {
    const profileId = callerOf(request).id;
    const hasCode = eq(classes.code, code);
    const requireCode = async (): Promise<void> => {
      if (!(await db.$count(classes, hasCode)))
        throw new Refusal('wrong_code', {code: 'wrong_code'});
    };
    if ((await classesOf(services, profileId, hasCode)).length === 0) {
      await guessesFromAddress.countFailures(request.ip, () =>
        guesses.countFailures(profileId, requireCode),
      );
    }
    return {profileId, code, now: clock.now()};
  }

  instructorRoutes(api, services);

  api.get(
    '/classes',
    {
      config,
      schema: {
        summary: 'The classes that the caller runs or has joined',
        response: {200: z.array(classSessionSchema)},
      },
    },
    request => classesOf(services, callerOf(request).id),
  );

  api.post(
    '/classes/:code/join',
    {
      config,
      schema: {summary: 'Join a class', params: byCode, response: {200: classSessionSchema}},
    },
    async request => {
      const joiner = await attendee(request, request.params.code);
      return classOf(services, joiner.profileId, await db.transaction(tx => joinClass(tx, joiner)));
    },
  );

  api.post(
    '/classes/:code/submissions',
    {
      config,
      schema: {
        summary: "Submit a value; the instructor's is the reference",
        params: byCode,
        headers: writeHeadersSchema,
        body: classSubmissionSchema,
        response: {201: params},
      },
    },
    async (request, reply) => {
      const author = await attendee(request, request.params.code);
      const writeId = request.headers[WRITE_HEADERS.writeId] ?? randomUUID();
      await db.transaction(async tx => {
        if (await claimReceipt(tx, {...author, writeId}))
          await submitValue(tx, author, request.body);
      });
      return reply.code(201).send({id: writeId});
    },
  );

  api.get(
    '/classes/:id/submissions',
    {
      config,
      schema: {
        summary: 'The values that the caller may see; 204 when `revision` is still current',
        params,
        querystring: z.object({revision: z.string().optional()}),
        response: {200: classBoardSchema, 204: z.null()},
      },
    },
    async (request, reply) => {
      const viewerId = callerOf(request).id;
      const found = await classOf(services, viewerId, request.params.id);
      return found.revision === request.query.revision
        ? reply.code(204).send(null)
        : readBoard(services, viewerId, found);
    },
  );
}

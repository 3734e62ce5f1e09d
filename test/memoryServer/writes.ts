import {randomUUID} from 'node:crypto';
import {
  NO_MARKS,
  RESOURCES,
  Refusal,
  VALUE_KINDS,
  WRITE_HEADERS,
  analyseSchema,
  analysedViewOf,
  decideWrite,
  idSchema,
  parseInput,
  restoreSchema,
  stampFor,
  targetOf,
  writeHeadersSchema,
  type Change,
  type RecordMarks,
} from '@plumbline/core';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {Call, Memory} from './memory';

const newClientIds = z.looseObject({id: idSchema.optional(), clientId: z.undefined().optional()});
const newRecordIds = z.looseObject({id: idSchema.optional(), clientId: idSchema});

export function writeRoutes(
  api: FastifyInstance,
  {bundles, clientIdsByRecord, clientIdOf, callerOf, clock}: Memory,
) {
  const receipts = new Set<string>();
  const marksByRecord = new Map<string, RecordMarks>();

  function commit(request: Call, clientId: string, given: object) {
    const change = given as Change;
    const actor = callerOf(request, 'staff');
    const headers = parseInput(writeHeadersSchema, request.headers);
    const writeId = headers[WRITE_HEADERS.writeId] ?? randomUUID();
    const id = targetOf(clientId, change);
    if (receipts.has(actor.id + writeId)) return {id, clientId};

    const now = clock.now();
    const {bundle, marks} = decideWrite(
      bundles.get(clientId) ?? null,
      marksByRecord.get(id) ?? NO_MARKS,
      {
        writeId,
        actor,
        timeZone: actor.facility.timeZone,
        change,
        stamp: stampFor(headers, writeId, now),
        now,
      },
    );
    if ((clientIdsByRecord.get(id) ?? clientId) !== clientId) throw new Refusal('conflict');
    clientIdsByRecord.set(id, clientId);
    bundles.set(clientId, bundle);
    marksByRecord.set(id, marks);
    receipts.add(actor.id + writeId);
    return {id, clientId};
  }

  /** A handler for a write to the record that the path names. */
  const writing = (changeFor: (request: Call) => object) => (request: Call) =>
    commit(request, clientIdOf(request.params.id), changeFor(request));

  api.addHook('onRequest', async request => void callerOf(request, 'staff'));

  for (const [resource, {path, patch}] of Object.entries(RESOURCES)) {
    api.post(path, (request: Call, reply) => {
      const {
        id = (request.headers[WRITE_HEADERS.writeId] as string) ?? randomUUID(),
        clientId = id,
        ...fields
      } = parseInput<{id?: string; clientId?: string}>(
        resource === 'clients' ? newClientIds : newRecordIds,
        request.body,
      );
      return reply.code(201).send(commit(request, clientId, {op: 'create', resource, id, fields}));
    });
    api.patch(
      `${path}/:id`,
      writing(({params: {id}, body}) => ({
        op: 'patch',
        resource,
        id,
        fields: parseInput<object>(patch, body),
      })),
    );
    api.delete(
      `${path}/:id`,
      writing(({params: {id}}) => ({op: 'delete', resource, id})),
    );
  }

  for (const [kind, {segment, value: schema}] of Object.entries(VALUE_KINDS)) {
    api.route({
      method: ['PUT', 'DELETE'],
      url: `/assessments/:id/${segment}/:key`,
      handler: writing(({method, params: {id, key}, body}) => {
        const value = method === 'PUT' ? parseInput<object>(schema, body) : null;
        return {op: 'put', kind, assessmentId: id, key, value};
      }),
    });
  }

  api.post(
    '/clients/:id/restore',
    writing(({body}) => ({op: 'restore', ...parseInput(restoreSchema, body)})),
  );

  api.post('/assessments/:id/analyse', (request: Call) => {
    const {id} = request.params;
    const change = {
      op: 'analyse',
      assessmentId: id,
      ...parseInput(analyseSchema, request.body ?? {}),
    };
    const {clientId} = commit(request, clientIdOf(id), change);
    return analysedViewOf(bundles.get(clientId), id);
  });
}

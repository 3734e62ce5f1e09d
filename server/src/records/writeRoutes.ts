import {randomUUID} from 'node:crypto';
import {
  RESOURCES,
  VALUE_KINDS,
  VALUE_KIND_NAMES,
  WRITE_HEADERS,
  analyseSchema,
  analysedSchema,
  analysedViewOf,
  idSchema,
  keySchema,
  reassignSchema,
  restoreSchema,
  writeHeadersSchema,
  writtenSchema,
  type Change,
  type Resource,
  type WriteHeaders,
} from '@plumbline/core';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {staffOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {commitWrite} from '../sync/commitWrite';
import {clientIdOf} from './clientIdOf';
import {readBundleAs} from './readBundles';

const config = {access: 'staff'} as const;
const params = z.object({id: idSchema});
const write = {params, headers: writeHeadersSchema, response: {200: writtenSchema}};

type WriteCall = FastifyRequest & {headers: WriteHeaders};

// Bodies are checked with their own resource's schema; TypeScript cannot follow that through a loop.
const asChange = (change: object): Change => change as Change;

export function recordWriteRoutes(api: Api, services: Services): void {
  async function commit(
    request: WriteCall,
    resource: Resource,
    id: string,
    change: Change,
  ): Promise<{id: string; clientId: string}> {
    const clientId = await clientIdOf(services.db, resource, id);
    await commitWrite(services, {
      caller: staffOf(request),
      clientId,
      change,
      headers: request.headers,
    });
    return {id, clientId};
  }

  for (const resource of Object.keys(RESOURCES) as Resource[]) {
    const {path, create, patch} = RESOURCES[resource];
    const body: z.ZodType<{id?: string; clientId?: string}> =
      resource === 'clients'
        ? z.strictObject({...create.shape, id: idSchema.optional()})
        : z.strictObject({...create.shape, id: idSchema.optional(), clientId: idSchema});

    api.post(
      path,
      {
        config,
        schema: {
          summary: `Add to ${resource}`,
          body,
          headers: writeHeadersSchema,
          response: {201: writtenSchema},
        },
      },
      async (request, reply) => {
        // Falling back on the write's id gives a repeated request the same record.
        const {
          id = request.headers[WRITE_HEADERS.writeId] ?? randomUUID(),
          clientId = id,
          ...fields
        } = request.body;
        await commit(request, 'clients', clientId, asChange({op: 'create', resource, id, fields}));
        return reply.code(201).send({id, clientId});
      },
    );

    api.patch(
      `${path}/:id`,
      {
        config,
        schema: {summary: 'Change fields; the last write wins for each', ...write, body: patch},
      },
      request => {
        const {id} = request.params;
        return commit(
          request,
          resource,
          id,
          asChange({op: 'patch', resource, id, fields: request.body}),
        );
      },
    );

    api.delete(
      `${path}/:id`,
      {config, schema: {summary: `Delete from ${resource}`, ...write}},
      request =>
        commit(request, resource, request.params.id, {
          op: 'delete',
          resource,
          id: request.params.id,
        }),
    );
  }

  for (const kind of VALUE_KIND_NAMES) {
    const url = `/assessments/:id/${VALUE_KINDS[kind].segment}/:key`;
    const schema = {...write, params: params.extend({key: keySchema})};
    const put = (
      request: WriteCall,
      {id, key}: {id: string; key: string},
      value: unknown,
    ): ReturnType<typeof commit> =>
      commit(request, 'assessments', id, asChange({op: 'put', kind, assessmentId: id, key, value}));

    api.put(
      url,
      {config, schema: {summary: 'Set one value', ...schema, body: VALUE_KINDS[kind].value}},
      request => put(request, request.params, request.body),
    );
    api.delete(url, {config, schema: {summary: 'Remove one value', ...schema}}, request =>
      put(request, request.params, null),
    );
  }

  api.post(
    '/clients/:id/restore',
    {config, schema: {summary: 'Undo the named deletion', ...write, body: restoreSchema}},
    request => commit(request, 'clients', request.params.id, {op: 'restore', ...request.body}),
  );

  api.post(
    '/clients/:id/reassign',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Hand a client and their future bookings to another trainer',
        ...write,
        body: reassignSchema,
      },
    },
    request => commit(request, 'clients', request.params.id, {op: 'reassign', ...request.body}),
  );

  api.post(
    '/assessments/:id/analyse',
    {
      config,
      schema: {
        summary: 'Run the rules: findings and a suggested program',
        ...write,
        body: analyseSchema.nullish(),
        response: {200: analysedSchema},
      },
    },
    async request => {
      const {id} = request.params;
      const caller = staffOf(request);
      const clientId = await clientIdOf(services.db, 'assessments', id);
      const change: Change = {
        op: 'analyse',
        assessmentId: id,
        measurements: request.body?.measurements ?? [],
      };
      const analysed = await commitWrite(services, {
        caller,
        clientId,
        change,
        headers: request.headers,
      });
      return analysedViewOf(
        analysed ?? (await readBundleAs(services.db, caller, clientId, [id])),
        id,
      );
    },
  );
}

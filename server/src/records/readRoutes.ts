import {
  CHILD_RESOURCES,
  RESOURCES,
  Refusal,
  VALUE_KINDS,
  VALUE_KIND_NAMES,
  bodyOf,
  clientSchema,
  clientStatusSchema,
  dayIn,
  findOrRefuse,
  idSchema,
  recordsOf,
  ruleFindingSchema,
  statusOf,
  type Bundle,
} from '@plumbline/core';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {staffOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {clientIdOf} from './clientIdOf';
import {readBundleAs, type BodyChoice} from './readBundles';

const config = {access: 'staff'} as const;
const params = z.object({id: idSchema});

export function recordReadRoutes(api: Api, {db, clock}: Services): void {
  async function readUndeleted(
    request: FastifyRequest,
    clientId: string,
    bodies: BodyChoice,
  ): Promise<Bundle> {
    const bundle = await readBundleAs(db, staffOf(request), clientId, bodies);
    if (bundle.client.deletedAt) throw new Refusal('gone');
    return bundle;
  }

  api.get(
    '/clients/:id',
    {
      config,
      schema: {
        summary: 'One client',
        params,
        response: {200: clientSchema.extend({status: clientStatusSchema})},
      },
    },
    async request => {
      const caller = staffOf(request);
      const {timeZone} = caller.facility;
      const chart = await readBundleAs(db, caller, request.params.id, []);
      return {...chart.client, status: statusOf(chart, timeZone, dayIn(clock.now(), timeZone))};
    },
  );

  for (const resource of CHILD_RESOURCES) {
    const {path} = RESOURCES[resource];
    const withRuleFindings = resource === 'findings';
    const record: z.ZodType = RESOURCES[resource].record;
    const listed = z.array(withRuleFindings ? z.union([record, ruleFindingSchema]) : record);

    api.get(
      path,
      {
        config,
        schema: {
          summary: `A client's ${resource}`,
          querystring: z.object({clientId: idSchema}),
          response: {200: listed},
        },
      },
      async request => {
        const bundle = await readUndeleted(
          request,
          request.query.clientId,
          withRuleFindings ? 'all' : [],
        );
        return [
          ...recordsOf(bundle, resource),
          ...Object.values(bundle.bodies).flatMap(body => body.ruleFindings),
        ];
      },
    );

    api.get(
      `${path}/:id`,
      {config, schema: {summary: `One of a client's ${resource}`, params, response: {200: record}}},
      async request => {
        const {id} = request.params;
        return findOrRefuse(
          recordsOf(await readUndeleted(request, await clientIdOf(db, resource, id), []), resource),
          id,
        );
      },
    );
  }

  for (const kind of VALUE_KIND_NAMES) {
    const {segment, stored} = VALUE_KINDS[kind];
    const listed: z.ZodType = z.array(
      z.object({id: z.string(), assessmentId: idSchema, ...stored.shape}),
    );

    api.get(
      `/assessments/:id/${segment}`,
      {config, schema: {summary: `An assessment's ${segment}`, params, response: {200: listed}}},
      async request => {
        const {id} = request.params;
        const bundle = await readUndeleted(request, await clientIdOf(db, 'assessments', id), [id]);
        return bodyOf(bundle, id)[kind].map(value => ({
          id: `${id}:${value.key}`,
          assessmentId: id,
          ...value,
        }));
      },
    );
  }
}

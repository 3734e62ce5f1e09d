import {
  CHILD_RESOURCES,
  RESOURCES,
  Refusal,
  VALUE_KINDS,
  bodyOf,
  dayIn,
  findOrRefuse,
  mayReadClient,
  recordsOf,
  statusOf,
  type Bundle,
} from '@plumbline/core';
import type {FastifyInstance} from 'fastify';
import {digestOf, type Call, type Memory} from './memory';

export function readRoutes(api: FastifyInstance, {bundles, clientIdOf, callerOf, clock}: Memory) {
  const served = (bundle: Bundle) => ({
    ...bundle,
    revision: digestOf(bundle),
    serverTime: clock.now(),
  });

  function readable(request: Call, clientIds: string[]) {
    const caller = callerOf(request, 'staff');
    return clientIds
      .flatMap(id => bundles.get(id) ?? [])
      .filter(({client}) => mayReadClient(caller, client));
  }

  function read(request: Call, clientId: string) {
    const [bundle] = readable(request, [clientId]);
    if (!bundle) throw new Refusal('not_found');
    return bundle;
  }

  function readUnder(request: Call, recordId: string) {
    const bundle = read(request, clientIdOf(recordId));
    if (bundle.client.deletedAt) throw new Refusal('gone');
    return bundle;
  }

  api.addHook('onRequest', async request => void callerOf(request, 'signedIn'));

  api.get('/clients/revisions', (request: Call, reply) => {
    const caller = callerOf(request, 'signedIn');
    const clients = [...bundles.values()]
      .filter(
        ({client}) => client.trainerId === caller.id || request.query.pinned?.includes(client.id),
      )
      .filter(({client}) => mayReadClient(caller, client))
      .map(bundle => ({
        id: bundle.client.id,
        revision: digestOf(bundle),
        weight: bundle.assessments.length,
      }));
    const index = {me: digestOf(caller), clients};
    const digest = digestOf(index);
    return digest === request.query.digest ? reply.code(204).send() : {digest, ...index};
  });
  api.get('/clients/bundles', (request: Call) =>
    readable(request, request.query.ids?.split(',') ?? []).map(served),
  );
  api.get('/clients/:id/bundle', (request: Call) => served(read(request, request.params.id)));

  api.get('/clients/:id', (request: Call) => {
    const chart = read(request, request.params.id);
    const {timeZone} = callerOf(request, 'staff').facility;
    return {...chart.client, status: statusOf(chart, timeZone, dayIn(clock.now(), timeZone))};
  });

  for (const resource of CHILD_RESOURCES) {
    const {path} = RESOURCES[resource];
    api.get(path, (request: Call) => {
      const bundle = readUnder(request, request.query.clientId);
      const byRule = Object.values(bundle.bodies).flatMap(body => body.ruleFindings);
      return [...recordsOf(bundle, resource), ...(resource === 'findings' ? byRule : [])];
    });
    api.get(`${path}/:id`, (request: Call) =>
      findOrRefuse(recordsOf(readUnder(request, request.params.id), resource), request.params.id),
    );
  }

  for (const [kind, {segment}] of Object.entries(VALUE_KINDS)) {
    api.get(`/assessments/:id/${segment}`, (request: Call) => {
      const {id} = request.params;
      const values = bodyOf(readUnder(request, id), id)[kind];
      return values.map(value => ({id: `${id}:${value.key}`, assessmentId: id, ...value}));
    });
  }
}

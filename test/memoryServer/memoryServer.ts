import {randomUUID} from 'node:crypto';
import {Refusal, toInstant, type Facility, type Role} from '@plumbline/core';
import Fastify, {type FastifyError} from 'fastify';
import {apiClient, signIn} from '../support/apiClient';
import {accountRoutes} from './accounts';
import {classRoutes} from './classes';
import {lectureRoutes} from './lectures';
import {mediaRoutes} from './media';
import {createMemory} from './memory';
import {readRoutes} from './reads';
import {stalls} from './stalls';
import {writeRoutes} from './writes';

/** Each is `(api, memory) => void`, and gets a Fastify scope of its own. */
const ROUTES = [accountRoutes, readRoutes, writeRoutes, mediaRoutes, lectureRoutes, classRoutes];

/** The spec's routes with no database, on a loopback port. Every decision is core's. */
export async function startMemoryServer() {
  const memory = createMemory();
  const api = Fastify({forceCloseConnections: true});
  const {install, stallNext} = stalls();
  install(api);
  api.setErrorHandler((error: FastifyError, _, reply) => {
    if (error instanceof Refusal) return reply.code(error.status).send(error.body);
    if (error.statusCode < 500)
      return reply.code(400).send(new Refusal('invalid', {body: 'invalid'}).body);
    throw error;
  });
  for (const routes of ROUTES) api.register(async scope => routes(scope, memory));
  const url = await api.listen({host: '127.0.0.1', port: 0});

  // The spec names no routes for sign-up, facilities or invites, so people are put straight in.
  async function addPerson(role: Role, facility: Facility | null, displayName: string) {
    const id = randomUUID();
    const email = `${id}@example.com`;
    memory.people.push({
      id,
      authId: randomUUID(),
      email,
      role,
      displayName,
      facility,
      facilityId: facility?.id ?? null,
      active: true,
      hasJoinedClass: false,
      deletionRequestedAt: null,
    });
    return {...(await signIn(url, email)), facility};
  }

  const newFacility = (): Facility => ({
    id: randomUUID(),
    name: 'Hillside Rehab',
    timeZone: 'UTC',
    currency: 'USD',
    createdAt: toInstant(memory.clock.now()),
  });

  return {
    url,
    clock: memory.clock,
    anonymous: apiClient(url),
    stallNext,
    signUp: (displayName = 'Sam Becker') => addPerson('student', null, displayName),
    newAdmin: () => addPerson('admin', newFacility(), 'Dana Whitfield'),
    newColleague: (admin: {facility: Facility}, role: Role = 'trainer') =>
      addPerson(role, admin.facility, 'Marcus Oyelaran'),
    stop: () => api.close(),
  };
}

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;

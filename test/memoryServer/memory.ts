import {createHash} from 'node:crypto';
import {
  Refusal,
  belongsTo,
  type Audience,
  type Bundle,
  type Facility,
  type UserProfile,
} from '@plumbline/core';
import type {FastifyRequest} from 'fastify';
import {testClock} from '../support/testServer';

export type Person = UserProfile & {facility: Facility | null};

export type Call = FastifyRequest<{
  Params: Record<string, string>;
  Querystring: Record<string, string | undefined>;
}>;

export const digestOf = (value: unknown) =>
  createHash('sha1').update(JSON.stringify(value)).digest('hex');

/** What the routes share. State that one set of routes keeps to itself stays in its own file. */
export function createMemory() {
  const clock = testClock();
  const accessTokens = new Map<string, {person: Person; expiresAt: number}>();
  const clientIdsByRecord = new Map<string, string>();
  return {
    clock,
    people: [] as Person[],
    accessTokens,
    bundles: new Map<string, Bundle>(),
    clientIdsByRecord,

    callerOf({headers}: FastifyRequest, audience: Audience) {
      const session = accessTokens.get(headers.authorization?.replace(/^Bearer /i, ''));
      if (!session || session.expiresAt <= clock.now()) throw new Refusal('unauthenticated');
      if (!belongsTo(session.person, audience)) throw new Refusal('not_allowed');
      return session.person;
    },

    /** The client that a record is, or was, under. */
    clientIdOf(recordId: string) {
      if (!clientIdsByRecord.has(recordId)) throw new Refusal('not_found');
      return clientIdsByRecord.get(recordId);
    },
  };
}

export type Memory = ReturnType<typeof createMemory>;

import {randomUUID} from 'node:crypto';
import {
  Refusal,
  belongsTo,
  deletionRequestSchema,
  isStayingOn,
  parseInput,
  refreshSchema,
  removalDueAt,
  signInSchema,
  toInstant,
} from '@plumbline/core';
import type {FastifyInstance} from 'fastify';
import {PASSWORD} from '../support/apiClient';
import {digestOf, type Memory, type Person} from './memory';

const ACCESS_TOKEN_MS = 15 * 60_000;

export function accountRoutes(
  api: FastifyInstance,
  {people, accessTokens, clock, callerOf}: Memory,
) {
  const refreshTokens = new Map<string, Person>();
  const staffWith = ({facilityId}: Person) =>
    people.filter(other => facilityId && other.facilityId === facilityId);

  function issueTokens(person: Person) {
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    accessTokens.set(accessToken, {person, expiresAt: clock.now() + ACCESS_TOKEN_MS});
    refreshTokens.set(refreshToken, person);
    return {accessToken, refreshToken};
  }

  api.post('/auth/session', ({body}) => {
    const {email, password} = parseInput(signInSchema, body);
    const person = people.find(other => other.email === email);
    if (!person || password !== PASSWORD) throw new Refusal('wrong_credentials');
    return issueTokens(person);
  });

  api.post('/auth/refresh', ({body}) => {
    const person = refreshTokens.get(parseInput(refreshSchema, body).refreshToken);
    if (!person) throw new Refusal('unauthenticated');
    return issueTokens(person);
  });

  api.get('/me', request => {
    const caller = callerOf(request, 'signedIn');
    const {facility, ...profile} = caller;
    const colleagues = staffWith(caller).map(({id, displayName}) => ({id, displayName}));
    return {revision: digestOf(caller), profile, facility, colleagues, exercises: []};
  });

  api.post('/me/deletion', (request, reply) => {
    const caller = callerOf(request, 'signedIn');
    const {password, successorId} = parseInput(deletionRequestSchema, request.body);
    if (password !== PASSWORD) throw new Refusal('wrong_password', {password: 'wrong_password'});
    const staying = staffWith(caller).filter(other => other !== caller && isStayingOn(other));
    if (belongsTo(caller, 'admin') && (staying.length > 0 || successorId)) {
      const successor = staying.find(({id}) => id === successorId);
      if (!successor) throw new Refusal('successor_needed');
      [caller.role, successor.role] = ['instructor', 'admin'];
    }
    const requestedAt = (caller.deletionRequestedAt ??= toInstant(clock.now()));
    return reply.code(202).send({requestedAt, dueAt: removalDueAt(requestedAt)});
  });
}

import {
  facilitySchema,
  inviteSchema,
  newFacilitySchema,
  newInviteSchema,
  redeemInviteSchema,
} from '@plumbline/core';
import {attemptLimit} from '../auth/attemptLimit';
import {callerOf, staffOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {createFacility, createInvite, redeemInvite} from './facilities';

export function facilityRoutes(api: Api, services: Services): void {
  const guesses = attemptLimit(services.db, 'invite-code', 10);
  const guessesFromAddress = attemptLimit(services.db, 'invite-code-from', 100);

  api.post(
    '/facilities',
    {
      config: {access: 'signedIn'},
      schema: {
        summary: 'Create a facility and become its admin',
        body: newFacilitySchema,
        response: {201: facilitySchema},
      },
    },
    async (request, reply) =>
      reply.code(201).send(await createFacility(services, callerOf(request).id, request.body)),
  );

  api.post(
    '/invites',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Make an invite code',
        body: newInviteSchema,
        response: {201: inviteSchema},
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await createInvite(services, staffOf(request).facilityId, request.body.role)),
  );

  api.post(
    '/invites/redeem',
    {
      config: {access: 'signedIn'},
      schema: {summary: 'Join a facility with an invite code', body: redeemInviteSchema},
    },
    async (request, reply) => {
      const {id} = callerOf(request);
      await guessesFromAddress.countFailures(request.ip, () =>
        guesses.countFailures(id, () => redeemInvite(services, id, request.body.code)),
      );
      return reply.code(204).send();
    },
  );
}

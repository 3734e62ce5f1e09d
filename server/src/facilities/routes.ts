import {
  facilityPatchSchema,
  facilitySchema,
  inviteSchema,
  newFacilitySchema,
  newInviteSchema,
  redeemInviteSchema,
  typedCodeSchema,
} from '@plumbline/core';
import {z} from 'zod';
import {attemptLimit} from '../auth/attemptLimit';
import {callerOf, staffOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {
  createFacility,
  createInvite,
  listInvites,
  redeemInvite,
  revokeInvite,
  updateFacility,
} from './facilities';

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

  api.patch(
    '/facility',
    {
      config: {access: 'admin'},
      schema: {summary: "Change the facility's details", body: facilityPatchSchema},
    },
    async (request, reply) => {
      await updateFacility(services, staffOf(request).facilityId, request.body);
      return reply.code(204).send();
    },
  );

  api.get(
    '/invites',
    {
      config: {access: 'admin'},
      schema: {summary: 'The invite codes that still work', response: {200: z.array(inviteSchema)}},
    },
    request => listInvites(services, staffOf(request).facilityId),
  );

  api.delete(
    '/invites/:code',
    {
      config: {access: 'admin'},
      schema: {summary: 'Revoke an invite code', params: z.object({code: typedCodeSchema})},
    },
    async (request, reply) => {
      await revokeInvite(services, staffOf(request).facilityId, request.params.code);
      return reply.code(204).send();
    },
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

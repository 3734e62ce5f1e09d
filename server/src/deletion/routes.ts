import {deletionRequestSchema, pendingDeletionSchema, removalDueAt} from '@plumbline/core';
import {callerOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {cancelDeletion, requestDeletion} from './request';

const config = {access: 'signedIn'} as const;

export function deletionRoutes(api: Api, services: Services): void {
  api.post(
    '/me/deletion',
    {
      config,
      schema: {
        summary: "Start the 30-day removal of the caller's account, clients, records and media",
        body: deletionRequestSchema,
        response: {202: pendingDeletionSchema},
      },
    },
    async (request, reply) => {
      const requestedAt = await requestDeletion(services, callerOf(request), request.body);
      return reply.code(202).send({requestedAt, dueAt: removalDueAt(requestedAt)});
    },
  );

  api.delete(
    '/me/deletion',
    {config, schema: {summary: 'Cancel the removal'}},
    async (request, reply) => {
      await cancelDeletion(services, callerOf(request));
      return reply.code(204).send();
    },
  );
}

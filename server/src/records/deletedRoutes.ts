import {deletedClientSchema} from '@plumbline/core';
import {and, eq, isNotNull, ne} from 'drizzle-orm';
import {z} from 'zod';
import {staffOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {clients} from './tables';

export function deletedClientRoutes(api: Api, {db}: Services): void {
  api.get(
    '/clients/deleted',
    {
      config: {access: 'admin'},
      schema: {
        summary: "Other trainers' deleted clients, who can still be restored",
        response: {200: z.array(deletedClientSchema)},
      },
    },
    async request => {
      const caller = staffOf(request);
      const {id, name, deletedAt, deletionId} = clients;
      return db
        .select({id, name, deletedAt, deletionId})
        .from(clients)
        .where(
          and(
            eq(clients.facilityId, caller.facilityId),
            ne(clients.trainerId, caller.id),
            isNotNull(deletedAt),
          ),
        );
    },
  );
}

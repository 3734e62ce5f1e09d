import {directoryFilterSchema, directoryPageSchema} from '@plumbline/core';
import {z} from 'zod';
import {staffOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {cursorSchema, readDirectoryPage} from './directory';

export function directoryRoutes(api: Api, services: Services): void {
  api.get(
    '/clients',
    {
      config: {access: 'staff'},
      schema: {
        summary: "A page of clients by name: a trainer's own, or the facility's for its admin",
        querystring: directoryFilterSchema.extend({
          cursor: cursorSchema.optional(),
          limit: z.coerce.number().int().min(1).max(200).default(50),
        }),
        response: {200: directoryPageSchema},
      },
    },
    request => readDirectoryPage(services, staffOf(request), request.query),
  );
}

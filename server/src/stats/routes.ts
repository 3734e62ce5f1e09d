import {statsQuerySchema, statsSchema} from '@plumbline/core';
import {staffOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {readStats} from './stats';

export function statsRoutes(api: Api, services: Services): void {
  api.get(
    '/stats',
    {
      config: {access: 'staff'},
      schema: {
        summary: "A period's statistics: a trainer's own, or the facility's for its admin",
        querystring: statsQuerySchema,
        response: {200: statsSchema},
      },
    },
    request => readStats(services, staffOf(request), request.query),
  );
}

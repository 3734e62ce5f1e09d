import {sql} from 'drizzle-orm';
import type {Api, Services} from '../services';

const config = {access: 'public'} as const;

export function serviceRoutes(api: Api, {db}: Services): void {
  api.get(
    '/health',
    {config, logLevel: 'warn', schema: {summary: 'Whether the server and its database answer'}},
    async () => {
      await db.execute(sql`select 1`);
      return {status: 'ok'};
    },
  );

  api.get(
    '/reachable',
    {config, logLevel: 'warn', schema: {summary: "The phones' connectivity check"}},
    (_, reply) => reply.code(204).send(),
  );

  api.get('/openapi.json', {config, schema: {summary: 'This description'}}, () => api.swagger());
}

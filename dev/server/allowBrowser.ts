import cors from '@fastify/cors';
import type {Api} from '@plumbline/server/services';

/** Phones need no CORS, so the server itself has none. The browser app does. */
export async function allowBrowser(api: Api, origin: string[]): Promise<void> {
  await api.register(cors, {
    origin,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
}

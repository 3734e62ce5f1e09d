import type {FastifyInstance} from 'fastify';

/** Timeouts for any Fastify server: the request takes effect, and its answer never leaves. */
export function stalls() {
  const waiting: RegExp[] = [];
  return {
    /** Matched against `POST /clients`. */
    stallNext: (call: RegExp) => void waiting.push(call),
    install: (api: Pick<FastifyInstance, 'addHook'>) => {
      api.addHook('onSend', (request, _reply, _payload, send) => {
        const index = waiting.findIndex(call => call.test(`${request.method} ${request.url}`));
        if (index < 0) send();
        else waiting.splice(index, 1);
      });
    },
  };
}

import type {FastifyReply} from 'fastify';

/** Sends JSON that is already text. Fastify passes a typed string through without serialising it again. */
export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

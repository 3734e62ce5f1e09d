import {Refusal} from '@plumbline/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {LIMIT_WINDOW_SECONDS} from '../auth/attemptLimit';
import {UNIQUE_VIOLATION, sqlStateOf} from '../db/errors';

export function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (sqlStateOf(error) === UNIQUE_VIOLATION) return new Refusal('conflict');
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 415) return new Refusal('unsupported_file');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', {body: 'invalid'});
  return new Refusal('server_error');
}

/** Every failure gets our error body: without it, a phone takes a refusal for a passing fault. */
export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {status, body} = refusalFor(error);
  if (status >= 500) request.log.error({err: error}, 'request failed');
  if (status === 429) reply.header('retry-after', LIMIT_WINDOW_SECONDS);
  reply.code(status).type('application/json; charset=utf-8').send(body);
}

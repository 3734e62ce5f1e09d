import type {FastifyLoggerOptions} from 'fastify';
import {sqlStateOf} from '../db/errors';

/**
 * Keeps personal data out of the log. A request is logged by its route's pattern, as addresses
 * hold search terms and codes. An error is logged without its message, which can quote a row.
 */
export const privateSerializers: FastifyLoggerOptions['serializers'] = {
  req: request => ({method: request.method, url: request.routeOptions.url}),
  err: error => ({
    type: error.constructor.name,
    message: sqlStateOf(error) ?? error.code ?? '',
    stack: (error.stack ?? '').replace(error.message, ''),
  }),
};

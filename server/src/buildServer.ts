import type {ServerOptions} from 'node:https';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import {Refusal} from '@plumbline/core';
import Fastify, {type FastifyInstance, type FastifyLoggerOptions} from 'fastify';
import {jsonSchemaTransform, type ZodTypeProvider} from 'fastify-type-provider-zod';
import {guardRoutes} from './auth/guard';
import {FEATURES} from './features';
import {answerError} from './http/errors';
import {privateSerializers} from './http/logging';
import {MAX_BODY_BYTES, validateWithZod} from './http/validation';
import type {Api, Services} from './services';

export interface HttpOptions {
  https?: ServerOptions;
  /** The addresses of the proxies whose forwarding headers are believed. */
  trustedProxies?: string[];
  log?: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  /** Runs before any route is added, so that an entry point can add plugins and hooks. */
  prepare?: (api: Api) => Promise<void> | void;
}

export async function buildServer(
  services: Services,
  {https, trustedProxies, log, prepare}: HttpOptions = {},
): Promise<Api> {
  const server: FastifyInstance = Fastify({
    https: https ?? null,
    trustProxy: trustedProxies ?? false,
    logger: log ? {...log, serializers: privateSerializers} : false,
    bodyLimit: MAX_BODY_BYTES,
    // A limit on silence, not on length: a slow upload may take longer.
    connectionTimeout: 120_000,
    routerOptions: {maxParamLength: 200},
    frameworkErrors: answerError,
  });
  const api = server.withTypeProvider<ZodTypeProvider>();

  await prepare?.(api);
  await api.register(helmet);
  await api.register(compress, {
    encodings: ['gzip'],
    zlibOptions: {level: 1},
    globalDecompression: false,
  });
  await api.register(swagger, {
    openapi: {
      info: {title: 'Plumbline', version: '1.0.0'},
      components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
      security: [{accessToken: []}],
    },
    transform: jsonSchemaTransform,
  });

  validateWithZod(api);
  guardRoutes(api, services);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler((request, reply) => answerError(new Refusal('not_found'), request, reply));
  // Android keeps an HTTP cache on disk, where health records do not belong.
  api.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  for (const addRoutes of FEATURES) await addRoutes(api, services);
  return api;
}

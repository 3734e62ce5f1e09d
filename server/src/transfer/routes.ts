import {
  MAX_IMPORT_BYTES,
  importChoicesSchema,
  importPlanSchema,
  importResultSchema,
  type ImportChoices,
} from '@plumbline/core';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {staffOf} from '../auth/guard';
import {sendJsonText} from '../http/sendJsonText';
import type {Api, Services} from '../services';
import {exportRoutes} from './exportRoutes';
import {importClients, previewImport, type ImportRequest} from './importClients';
import {readSheet} from './readSheet';

const takesFile = {config: {access: 'staff'}, bodyLimit: MAX_IMPORT_BYTES} as const;

function importRoutes(api: Api, {db, clock}: Services): void {
  // The body is the file itself, whatever type its sender gives it.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', {parseAs: 'buffer'}, (_, file, done) => done(null, file));

  async function read(request: FastifyRequest, choices: ImportChoices): Promise<ImportRequest> {
    const file = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    const sheet = await readSheet(file, choices.encoding);
    return {caller: staffOf(request), sheet, choices, now: clock.now()};
  }

  api.post(
    '/clients/import/preview',
    {
      ...takesFile,
      schema: {
        summary: 'What importing the CSV or xlsx file in the body would do; saves nothing',
        querystring: importChoicesSchema,
        response: {200: importPlanSchema},
      },
    },
    async (request, reply) =>
      sendJsonText(
        reply,
        JSON.stringify(await previewImport(db, await read(request, request.query))),
      ),
  );

  api.post(
    '/clients/import',
    {
      ...takesFile,
      schema: {
        summary: "Add the new clients of the CSV or xlsx file in the body as the caller's own",
        querystring: importChoicesSchema.extend({consent: z.literal('true')}),
        response: {200: importResultSchema},
      },
    },
    async request => ({added: await importClients(db, await read(request, request.query))}),
  );
}

export async function transferRoutes(api: Api, services: Services): Promise<void> {
  exportRoutes(api, services);
  await api.register((scope: Api, _, done) => {
    importRoutes(scope, services);
    done();
  });
}

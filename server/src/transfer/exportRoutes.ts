import {IncomingMessage} from 'node:http';
import {EXPORT_TABLES, Refusal, idSchema} from '@plumbline/core';
import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {staffOf} from '../auth/guard';
import {visibleClients} from '../directory/visibleClients';
import {readBundleAs} from '../records/readBundles';
import {clients} from '../records/tables';
import type {Api, Services} from '../services';
import {csvQuerySchema, sendCsv, sendFile} from './csv';
import {exportRows} from './exportTables';
import {wholeRecord} from './wholeRecord';

const config = {access: 'staff'} as const;

export function exportRoutes(api: Api, {db, media}: Services): void {
  for (const table of EXPORT_TABLES) {
    api.get(
      `/exports/${table}`,
      {
        config,
        schema: {
          summary: `The ${table} that the caller may read, as CSV`,
          querystring: csvQuerySchema,
        },
      },
      async (request, reply) => {
        const caller = staffOf(request);
        const scope = visibleClients(caller);
        const {timeZone} = caller.facility;
        return sendCsv(reply, table, exportRows(table, {db, scope, timeZone, ...request.query}));
      },
    );
  }

  api.get(
    '/clients/:id/export',
    {
      config,
      schema: {
        summary: "A client's whole record with its files, as ZIP",
        params: z.object({id: idSchema}),
        querystring: csvQuerySchema,
      },
    },
    async (request, reply) => {
      const caller = staffOf(request);
      const {revision, ...bundle} = await readBundleAs(db, caller, request.params.id);
      if (bundle.client.deletedAt) throw new Refusal('gone');
      const {timeZone} = caller.facility;
      const tables = {db, scope: eq(clients.id, bundle.client.id), timeZone, ...request.query};
      const archive = wholeRecord(bundle, tables, async storagePath => {
        // A blank request, so that a Range meant for the archive cuts none of the files in it.
        const {statusCode, stream} = await media.read(
          new IncomingMessage(request.socket),
          storagePath,
          'full',
        );
        return statusCode === 200 ? stream : [];
      });
      return sendFile(reply, 'record.zip', 'application/zip', archive);
    },
  );
}

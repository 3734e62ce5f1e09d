import {
  importPlanSchema,
  importResultSchema,
  type ExportTable,
  type ImportChoices,
  type ImportPlan,
} from '@plumbline/core';
import {z} from 'zod';
import type {Call, Http} from '../http';

/** Whole files cross a mobile connection here, which the usual limit leaves no time for. */
const timeoutMs = 5 * 60_000;

function upload(path: string, file: Uint8Array, query: Call['query']): Call {
  const headers = {'content-type': 'application/octet-stream'};
  // A copy, because axios sends the whole buffer behind a view.
  return {method: 'POST', path, query, headers, body: new Uint8Array(file), timeoutMs};
}

export function previewImport(
  http: Http,
  file: Uint8Array,
  choices: ImportChoices,
): Promise<ImportPlan> {
  return http.request(upload('/clients/import/preview', file, choices), importPlanSchema);
}

export function importClients(
  http: Http,
  file: Uint8Array,
  choices: ImportChoices,
): Promise<{added: number}> {
  return http.request(
    upload('/clients/import', file, {...choices, consent: true}),
    importResultSchema,
  );
}

export type ExportSubject = {table: ExportTable} | {clientId: string};

export function fetchExport(
  http: Http,
  subject: ExportSubject,
  language: string,
): Promise<Uint8Array> {
  const path =
    'table' in subject ? `/exports/${subject.table}` : `/clients/${subject.clientId}/export`;
  return http.request({path, query: {language}, bytes: true, timeoutMs}, z.instanceof(Uint8Array));
}

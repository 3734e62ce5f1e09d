import {Readable} from 'node:stream';
import type {FastifyReply} from 'fastify';
import Papa from 'papaparse';
import {z} from 'zod';

/** Chooses the language of a sheet's headings. */
export const csvQuerySchema = z.object({language: z.enum(['en', 'ko']).default('en')});
export type CsvQuery = z.infer<typeof csvQuerySchema>;

export type CsvRow = (string | number | null)[];

/** Text that Excel would run as a formula, or would take for a number and lose digits of. */
const NEEDS_GUARD = /^'*(\s*[=+\-@＝＋－＠]|[\t\r]|0\d+$|\d{12,}$)/;

/** Undoes the guard, and the `="010"` that other programs write for the same purpose. */
export function unguarded(cell: string): string {
  if (cell.startsWith("'") && NEEDS_GUARD.test(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}

/** CSV for Excel, piece by piece: a byte-order mark so that it reads UTF-8, and an apostrophe before risky text. */
export async function* csvText(
  batches: Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>,
): AsyncGenerator<string> {
  yield Papa.BYTE_ORDER_MARK;
  for await (const rows of batches) {
    if (rows.length > 0) yield `${Papa.unparse(rows, {escapeFormulae: NEEDS_GUARD})}\r\n`;
  }
}

/** Sends a download. `name` is our own text, never a user's. */
export function sendFile(
  reply: FastifyReply,
  name: string,
  type: string,
  content: AsyncIterable<string | Uint8Array>,
): FastifyReply {
  return reply
    .type(type)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(Readable.from(content, {objectMode: false}));
}

/** The first row of the first batch holds the headings. */
export function sendCsv(
  reply: FastifyReply,
  name: string,
  batches: Parameters<typeof csvText>[0],
): FastifyReply {
  return sendFile(reply, `${name}.csv`, 'text/csv; charset=utf-8', csvText(batches));
}

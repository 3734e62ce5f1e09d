import type {Readable} from 'node:stream';
import {Refusal, idSchema, maxMediaBytes, parseInput} from '@plumbline/core';
import {mapValues, omit} from 'es-toolkit';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';

const MAX_FORM_BYTES = maxMediaBytes('video') + 64 * 1024;
const IDLE_LIMIT_MS = 120_000;

export const FORM_LIMITS = {files: 1, fields: 4, fieldSize: 100, fileSize: MAX_FORM_BYTES};

const fieldsSchema = z.strictObject({
  id: idSchema,
  size: z.coerce.number().int().min(0).optional(),
});

type UploadForm = z.infer<typeof fieldsSchema> & {content: AsyncIterable<Uint8Array>};

/** A form that breaks off is the sender's fault, where a disk that fails is ours. */
async function* chunksOf(file: Readable): AsyncGenerator<Uint8Array> {
  try {
    yield* file;
  } catch {
    throw new Refusal('invalid', {file: 'damaged'});
  }
}

/** Reads the form as far as the start of its file. */
export async function openUploadForm(request: FastifyRequest): Promise<UploadForm> {
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw new Refusal('too_large');
  // A phone that loses its signal never closes the connection.
  request.raw.setTimeout(IDLE_LIMIT_MS);
  const part = await request.file().catch(() => {
    throw new Refusal('invalid', {body: 'invalid'});
  });
  if (!part) throw new Refusal('invalid', {file: 'required'});
  const fields = mapValues(omit(part.fields, [part.fieldname]), field =>
    field && 'value' in field ? field.value : null,
  );
  return {...parseInput(fieldsSchema, fields), content: chunksOf(part.file)};
}

/** Phones read no answer until they have sent everything, so what is left unread is let through. */
export function drainUploadForm({raw}: FastifyRequest): void {
  raw.unpipe().resume();
}

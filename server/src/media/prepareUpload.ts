import {createWriteStream} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {Refusal, maxMediaBytes, type MediaKind, type MediaVariant} from '@plumbline/core';
import {fileTypeFromFile} from 'file-type';
import {cleanClip} from './clips';
import {cleanPhoto} from './photos';

const ACCEPTED: Record<MediaKind, string[]> = {
  photo: ['jpg', 'png', 'webp', 'avif', 'gif'],
  video: ['mp4', 'mov', 'm4v', '3gp', 'webm'],
};

export interface Upload {
  kind: MediaKind;
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
  /** How many bytes the sender says there are. */
  size?: number;
}

/** On disk before the phone hears of it, since the phone may then drop its own copy. */
const DURABLY = {flush: true, mode: 0o600};

async function* counted({kind, content, size}: Upload): AsyncGenerator<Uint8Array> {
  if ((size ?? 0) > maxMediaBytes(kind)) throw new Refusal('too_large');
  let received = 0;
  for await (const chunk of content) {
    received += chunk.length;
    if (received > maxMediaBytes(kind)) throw new Refusal('too_large');
    yield chunk;
  }
  if (received === 0) throw new Refusal('invalid', {file: 'empty'});
  if (received !== (size ?? received)) throw new Refusal('invalid', {file: 'damaged'});
}

/** Checks and cleans an upload, and leaves each variant in `folder` under the variant's name. */
export async function prepareUpload(
  folder: string,
  upload: Upload,
): Promise<{extension: string; variants: MediaVariant[]}> {
  const path = join(folder, 'full');
  await pipeline(counted(upload), createWriteStream(path, DURABLY));
  const extension = (await fileTypeFromFile(path))?.ext ?? '';
  if (!ACCEPTED[upload.kind].includes(extension)) throw new Refusal('unsupported_file');

  if (upload.kind === 'video') {
    await cleanClip(path, extension);
    return {extension, variants: ['full']};
  }
  for (const [variant, bytes] of Object.entries(await cleanPhoto(path)))
    await writeFile(join(folder, variant), bytes, DURABLY);
  return {extension: 'jpg', variants: ['full', 'thumbnail']};
}

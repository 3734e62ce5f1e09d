import {randomBytes} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {join, relative} from 'node:path';
import sharp from 'sharp';
import type {TestUser} from '../support/apiClient';

/** A grainy picture, which compresses about as badly as a photo does. */
export function picture(width = 600, height = 800) {
  const noise = {type: 'gaussian', mean: 128, sigma: 12} as const;
  return sharp({create: {width, height, channels: 3, background: 'grey', noise}});
}

function box(type: string, ...content: Buffer[]) {
  const header = Buffer.from(`....${type}`, 'latin1');
  const whole = Buffer.concat([header, ...content]);
  whole.writeUInt32BE(whole.length);
  return whole;
}

export const CLIP_LOCATION = '+37.5665+126.9780/';

/** An MP4 laid out as Android's camera does, with its index and location last. The frames are noise. */
export function clip(frameBytes = 200_000) {
  return Buffer.concat([
    box('ftyp', Buffer.from('mp42\0\0\0\0isommp42')),
    box('mdat', randomBytes(frameBytes)),
    box(
      'moov',
      box('mvhd', Buffer.alloc(100)),
      box('udta', box('©xyz', Buffer.from(CLIP_LOCATION))),
    ),
  ]);
}

export function addMediaRecord(user: TestUser, clientId: string, fields = {}) {
  return user.add('/media-items', {clientId, kind: 'photo', width: 600, height: 800, ...fields});
}

export const authorisationOf = (user: TestUser) => ({
  authorization: `Bearer ${user.tokens().accessToken}`,
});

export function uploadForm(fields: object, bytes: Uint8Array | Blob) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', new Blob([bytes as Blob], {type: 'image/jpg'}), 'capture.jpg');
  return form;
}

export async function upload(
  user: TestUser,
  fields: object,
  bytes: Uint8Array | Blob,
  url = user.baseUrl,
) {
  const body = uploadForm(fields, bytes);
  const answer = await fetch(`${url}/media`, {
    method: 'POST',
    headers: authorisationOf(user),
    body,
  });
  return {status: answer.status, body: await answer.json()};
}

export async function download(user: TestUser, path: string, headers = {}) {
  const answer = await fetch(user.baseUrl + path, {
    headers: {...authorisationOf(user), ...headers},
  });
  return {
    status: answer.status,
    headers: answer.headers,
    bytes: Buffer.from(await answer.arrayBuffer()),
  };
}

/** Every file under a folder that may not exist, by its path from there. */
export async function filesIn(...path: string[]) {
  const folder = join(...path);
  const entries = await readdir(folder, {recursive: true, withFileTypes: true}).catch(() => []);
  return entries
    .filter(entry => entry.isFile())
    .map(entry => relative(folder, join(entry.parentPath, entry.name)))
    .sort();
}

/** A form whose second half is held back until `release` settles. */
export async function heldBack(form: FormData, release: Promise<unknown>) {
  const encoded = new Response(form);
  const bytes = new Uint8Array(await encoded.arrayBuffer());
  async function* halves() {
    yield bytes.subarray(0, bytes.length >> 1);
    await release;
    yield bytes.subarray(bytes.length >> 1);
  }
  return {body: halves(), contentType: encoded.headers.get('content-type')};
}

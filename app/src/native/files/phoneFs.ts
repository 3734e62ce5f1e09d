import {fromBase64} from '@exodus/bytes/base64.js';
import BlobUtil from 'react-native-blob-util';

/** blob-util takes bare paths, and Android's `content://` addresses as they are. */
export function pathOf(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export function fileUriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return fromBase64((await BlobUtil.fs.readFile(path, 'base64')) as string);
}

export async function ensureFolder(path: string): Promise<void> {
  if (!(await BlobUtil.fs.exists(path))) await BlobUtil.fs.mkdir(path);
}

export async function removePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}

/** Android's share provider reaches only the cache folder. */
export function sharedFolder(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/shared`;
}

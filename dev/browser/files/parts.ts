import type {FileParts} from '@plumbline/app/src/native/files/parts';
import axios from 'axios';
import {Asset} from 'expo-asset';
import {browserFolder, revokeObjectUrls} from './browserFolder';
import {prefetchReports} from './prefetchReports';

const assets = new Map<number, ArrayBuffer>();

async function readAsset(asset: number): Promise<Uint8Array> {
  const bytes =
    assets.get(asset) ??
    (await axios.get<ArrayBuffer>(Asset.fromModule(asset).uri, {responseType: 'arraybuffer'})).data;
  assets.set(asset, bytes);
  return new Uint8Array(bytes);
}

export const browserFileParts: FileParts = {
  openFolder: userId => Promise.resolve(browserFolder(userId)),
  clearFileCaches: () => Promise.resolve(revokeObjectUrls()),
  readAsset,
};

requestIdleCallback(() => prefetchReports(readAsset), {timeout: 1000});

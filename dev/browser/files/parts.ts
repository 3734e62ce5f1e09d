import type {FileParts} from '@plumbline/app/src/native/files/parts';
import {memoize} from 'es-toolkit';
import {Asset} from 'expo-asset';
import {browserFolder, revokeObjectUrls} from './browserFolder';

export const browserFileParts: FileParts = {
  openFolder: userId => Promise.resolve(browserFolder(userId)),
  clearFileCaches: () => Promise.resolve(revokeObjectUrls()),
  readAsset: memoize(async (asset: number) => {
    const answer = await fetch(Asset.fromModule(asset).uri);
    return new Uint8Array(await answer.arrayBuffer());
  }),
};

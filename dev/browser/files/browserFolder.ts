import type {PrivateFolder, Transfer} from '@plumbline/app/src/native/files/parts';
import axios, {type AxiosResponse} from 'axios';
import * as idb from 'idb-keyval';
import {browserTransport} from '../network';
import {fullStorage} from '../storage';

const objectUrls = new Map<string, string>();

export function revokeObjectUrls(): void {
  for (const url of objectUrls.values()) URL.revokeObjectURL(url);
  objectUrls.clear();
}

/** Through the app's own transport, so that the bench's "No network" cuts files off too. */
function exchange(
  {url, authorization, signal, onProgress}: Transfer,
  form?: FormData,
): Promise<AxiosResponse<Blob>> {
  return axios.request({
    adapter: browserTransport,
    method: form ? 'POST' : 'GET',
    url,
    headers: {authorization},
    data: form,
    responseType: 'blob',
    validateStatus: null,
    signal,
    onUploadProgress: onProgress,
    onDownloadProgress: onProgress,
  });
}

export function browserFolder(userId: string): PrivateFolder {
  const files = idb.createStore(`plumbline-media-${userId}`, 'files');

  async function get(name: string): Promise<File> {
    const file = await idb.get<File>(name, files);
    if (!file) throw new Error('No such file');
    return file;
  }

  async function put(name: string, content: Blob): Promise<number> {
    if (fullStorage.isOn()) throw new Error('The disk is full');
    await idb.set(name, new File([content], name, {type: content.type}), files);
    return content.size;
  }

  return {
    list: async () =>
      (await idb.values<File>(files)).map(({name, size, lastModified}) => ({
        name,
        size,
        storedAt: lastModified,
      })),
    copyIn: async (sourceUri, name) => put(name, await (await fetch(sourceUri)).blob()),
    uriOf: async name => {
      const url = objectUrls.get(name) ?? URL.createObjectURL(await get(name));
      objectUrls.set(name, url);
      return url;
    },
    read: async name => new Uint8Array(await (await get(name)).arrayBuffer()),
    rename: async (name, newName) => {
      await put(newName, await get(name));
      await idb.del(name, files);
    },
    remove: name => idb.del(name, files),
    upload: async (name, fields, transfer) => {
      const form = new FormData();
      for (const [field, value] of Object.entries(fields)) form.append(field, value);
      form.append('file', await get(name));
      const {status, data} = await exchange(transfer, form);
      return {status, text: await data.text()};
    },
    download: async (name, transfer) => {
      const {status, data} = await exchange(transfer);
      await put(name, data);
      return {status, contentType: data.type};
    },
  };
}

import {Platform} from 'react-native';
import BlobUtil, {type FetchBlobResponse, type StatefulPromise} from 'react-native-blob-util';
import type {PrivateFolder, Transfer} from './parts';
import {ensureFolder, fileUriOf, pathOf, readBytes, removePath} from './phoneFs';

async function answerOf(
  task: StatefulPromise<FetchBlobResponse>,
  {signal, onProgress}: Transfer,
): Promise<FetchBlobResponse> {
  const cancel = (): void => void task.cancel();
  signal.addEventListener('abort', cancel);
  try {
    return await task.uploadProgress(onProgress).progress(onProgress);
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

export async function openPhoneFolder(userId: string): Promise<PrivateFolder> {
  const {fs} = BlobUtil;
  const folder = `${fs.dirs.DocumentDir}/media-${userId}`;
  const inFolder = (name: string): string => `${folder}/${name}`;
  await ensureFolder(folder);
  // Android's manifest turns backup off for the whole app.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder);

  return {
    list: async () =>
      (await fs.lstat(folder)).map(({filename, size, lastModified}) => ({
        name: filename,
        // Both arrive as strings, whatever the types say.
        size: Number(size),
        storedAt: Number(lastModified),
      })),
    copyIn: async (sourceUri, name) => {
      await fs.cp(pathOf(sourceUri), inFolder(name));
      return (await fs.stat(inFolder(name))).size;
    },
    uriOf: name => Promise.resolve(fileUriOf(inFolder(name))),
    read: name => readBytes(inFolder(name)),
    rename: async (name, newName) => {
      await fs.mv(inFolder(name), inFolder(newName));
    },
    remove: name => removePath(inFolder(name)),

    upload: async (name, fields, transfer) => {
      const {url, authorization} = transfer;
      const form = [
        ...Object.entries(fields).map(([field, data]) => ({name: field, data})),
        {name: 'file', filename: name, data: BlobUtil.wrap(inFolder(name))},
      ];
      const answer = await answerOf(
        BlobUtil.fetch('POST', url, {authorization, 'Content-Type': 'multipart/form-data'}, form),
        transfer,
      );
      return {status: answer.info().status, text: String(await answer.text())};
    },

    download: async (name, transfer) => {
      const {url, authorization} = transfer;
      const answer = await answerOf(
        BlobUtil.config({path: inFolder(name)}).fetch('GET', url, {authorization}),
        transfer,
      );
      const info = answer.info();
      const headers = new Headers(info.headers as Record<string, string>);
      return {status: info.status, contentType: headers.get('content-type') ?? ''};
    },
  };
}

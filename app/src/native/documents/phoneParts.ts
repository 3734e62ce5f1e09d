import {toBase64} from '@exodus/bytes/base64.js';
import {getDocumentAsync} from 'expo-document-picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {fileUriOf, pathOf, readBytes, removePath, sharedFolder} from '../files/phoneFs';
import type {DocumentParts} from './parts';

export const phoneDocumentParts: DocumentParts = {
  shareFile: async ({name, mimeType, bytes}) => {
    // The receiving app may read a file after the sheet has closed, so it stays until the next one.
    await removePath(sharedFolder());
    await BlobUtil.fs.mkdir(sharedFolder());
    const path = `${sharedFolder()}/${name}`;
    await BlobUtil.fs.writeFile(path, toBase64(bytes), 'base64');
    await Share.open({url: fileUriOf(path), type: mimeType, failOnCancel: false});
  },
  shareText: async message => {
    await Share.open({message, failOnCancel: false});
  },
  pickDocument: async mimeTypes => {
    const picked = (await getDocumentAsync({type: mimeTypes})).assets?.[0];
    if (!picked) return null;
    const path = pathOf(picked.uri);
    const {size} = await BlobUtil.fs.stat(path);
    return {name: picked.name, size, read: () => readBytes(path)};
  },
};

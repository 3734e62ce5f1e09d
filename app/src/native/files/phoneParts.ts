import {Asset} from 'expo-asset';
import {Image} from 'expo-image';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {FileParts} from './parts';
import {openPhoneFolder} from './phoneFolder';
import {pathOf, readBytes, removePath, sharedFolder} from './phoneFs';

const CAPTURE = /\.(jpe?g|png|gif|heic|webp|mp4|mov|3gp)$/i;

/** The originals that the image picker, expo-camera and the document picker never remove. */
async function leftovers(): Promise<string[]> {
  const {CacheDir, DocumentDir} = BlobUtil.fs.dirs;
  const pickerFolder = Platform.OS === 'ios' ? DocumentDir.replace(/Documents$/, 'tmp') : CacheDir;
  const picked = (await BlobUtil.fs.ls(pickerFolder)).filter(name => CAPTURE.test(name));
  return [
    ...picked.map(name => `${pickerFolder}/${name}`),
    `${CacheDir}/Camera`,
    `${CacheDir}/DocumentPicker`,
  ];
}

export const phoneFileParts: FileParts = {
  openFolder: openPhoneFolder,
  clearFileCaches: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    await Promise.all([sharedFolder(), ...(await leftovers())].map(removePath));
  },
  readAsset: async asset => {
    const {localUri, uri} = await Asset.fromModule(asset).downloadAsync();
    return readBytes(pathOf(localUri ?? uri));
  },
};

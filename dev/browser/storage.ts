import type {KeyValueStorage} from '@plumbline/app/src/sync/jsonStore';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {benchSwitch} from './bench/BenchSwitch';

export const fullStorage = benchSwitch('Full storage');

/** The phone's own library, which keeps a named database in IndexedDB. */
export function openBrowserStorage(name: string): KeyValueStorage {
  const storage = createAsyncStorage(name);
  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    setMany: entries =>
      fullStorage.isOn() ? Promise.reject(new Error('The disk is full')) : storage.setMany(entries),
    removeMany: keys => storage.removeMany(keys),
    clear: () => storage.clear(),
  };
}

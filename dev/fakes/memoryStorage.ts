import type {KeyValueStorage} from '@plumbline/app/src/sync/jsonStore';

const MAX_VALUE_BYTES = 1024 * 1024;
const MAX_BATCH_KEYS = 900;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, every write fails, as on a full phone. */
  full: boolean;
}

/** A device database that holds its user to Android's limits. */
export function memoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const withinLimit = <T>(batch: T[]): T[] => {
    if (batch.length > MAX_BATCH_KEYS) throw new Error('Too many keys in one batch');
    return batch;
  };
  const storage: MemoryStorage = {
    values,
    full: false,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(withinLimit(keys).map(key => [key, values.get(key) ?? null])),
    setMany: async entries => {
      const batch = withinLimit(Object.entries(entries));
      if (storage.full) throw new Error('The disk is full');
      if (batch.some(([, value]) => Buffer.byteLength(value) > MAX_VALUE_BYTES))
        throw new Error('The value is too large');
      for (const [key, value] of batch) values.set(key, value);
    },
    removeMany: async keys => withinLimit(keys).forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  };
  return storage;
}

import {chunk, range} from 'es-toolkit';

/** The part of an AsyncStorage database that the app uses. */
export interface KeyValueStorage {
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
  clear: () => Promise<void>;
}

/** The phone's storage is full or failing. What was being saved is not saved. */
export class StorageFailure extends Error {}

export interface JsonStore {
  keysUnder: (prefix: string) => string[];
  /** In the order asked for, leaving out keys that hold nothing. */
  read: <T>(keys: string[]) => Promise<T[]>;
  /** One transaction up to 800 keys. Past that, earlier entries land first. */
  write: (entries: [key: string, value: unknown][]) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
}

// Android cannot read back a value of about 2 MB, nor bind 1,000 keys in one statement. A page
// stays under 1 MB even in Hangul, at three bytes a character.
const PAGE_LENGTH = 300_000;
const BATCH_KEYS = 800;
// A page takes one unit more rather than end in half of a surrogate pair.
const PAGE = new RegExp(`[^]{1,${PAGE_LENGTH}}[\\uDC00-\\uDFFF]?`, 'g');

const pageKey = (key: string, page: number): string => (page === 0 ? key : `${key}#${page}`);

/** The first page opens with the number of pages. */
function pagesOf([key, value]: [string, unknown]): [string, string][] {
  const json = JSON.stringify(value);
  const pages = json.length > PAGE_LENGTH ? (json.match(PAGE) ?? []) : [json];
  return pages.map((text, page) => [
    pageKey(key, page),
    page === 0 ? `${pages.length}:${text}` : text,
  ]);
}

export async function openJsonStore(storage: KeyValueStorage): Promise<JsonStore> {
  const known = new Set(await storage.getAllKeys());

  async function readTexts(keys: string[]): Promise<Record<string, string | null>> {
    const texts = {};
    for (const batch of chunk(keys, BATCH_KEYS)) Object.assign(texts, await storage.getMany(batch));
    return texts;
  }

  async function changing(change: Promise<void>): Promise<void> {
    await change.catch((cause: unknown) => {
      throw new StorageFailure('The device store refused a write', {cause});
    });
  }

  function storedPageKeys(key: string): string[] {
    const keys: string[] = [];
    while (known.has(pageKey(key, keys.length))) keys.push(pageKey(key, keys.length));
    return keys;
  }

  return {
    keysUnder: prefix => [...known].filter(key => key.startsWith(prefix) && !key.includes('#')),

    read: async <T>(keys: string[]) => {
      const values: T[] = [];
      const firstPages = await readTexts(keys);
      for (const key of keys) {
        const first = firstPages[key];
        if (!first) continue;
        const laterKeys = range(1, parseInt(first, 10)).map(page => pageKey(key, page));
        const later = laterKeys.length > 0 ? await readTexts(laterKeys) : {};
        values.push(
          JSON.parse(
            [first.slice(first.indexOf(':') + 1), ...laterKeys.map(name => later[name])].join(''),
          ) as T,
        );
      }
      return values;
    },

    write: async entries => {
      // Batched by value, so that one value's pages always land together.
      for (const batch of chunk(entries, BATCH_KEYS)) {
        const pages = batch.flatMap(pagesOf);
        await changing(storage.setMany(Object.fromEntries(pages)));
        for (const [key] of pages) known.add(key);
      }
    },

    remove: async keys => {
      for (const batch of chunk(keys.flatMap(storedPageKeys), BATCH_KEYS)) {
        await changing(storage.removeMany(batch));
        for (const key of batch) known.delete(key);
      }
    },
  };
}

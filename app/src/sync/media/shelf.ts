import type {MediaItem, MediaVariant} from '@plumbline/core';
import {Semaphore, orderBy} from 'es-toolkit';
import type {MediaApi} from '../../api/media/mediaApi';
import type {CapturedFile, PrivateFolder} from '../../native/files/parts';
import {StorageFailure} from '../jsonStore';

/** How much room the files that the server also has may take. */
export const KEPT_BYTES = 500 * 1024 * 1024;
const DOWNLOADS_AT_ONCE = 3;

export type Locatable = Pick<MediaItem, 'id' | 'storagePath' | 'uploaded'>;

/** The media files on this phone, each named after its record. */
export interface Shelf {
  has: (mediaId: string) => boolean;
  takeIn: (mediaId: string, file: CapturedFile) => Promise<{name: string; size: number}>;
  /** The file's name, fetching it if need be. Null while only another phone has it. */
  locate: (item: Locatable, variant: MediaVariant) => Promise<string | null>;
  keepOnly: (isWanted: (mediaId: string) => boolean) => Promise<void>;
  /** Drops the oldest files past `KEPT_BYTES`, of those that can be fetched again. */
  trim: (isReplaceable: (mediaId: string) => boolean) => Promise<void>;
  /** Resolves after the downloads under way. */
  idle: () => Promise<void>;
}

const idOf = (name: string): string => name.replace(/\..*/, '');
const stemOf = (name: string): string => name.replace(/\.\w+$/, '');
/** iOS plays a clip only under its own extension. */
const extensionOf = (path: string): string | undefined => /\.\w{3,4}$/.exec(path)?.[0];

export async function openShelf(folder: PrivateFolder, api: MediaApi): Promise<Shelf> {
  const names = new Map((await folder.list()).map(({name}) => [stemOf(name), name]));
  const downloads = new Map<string, Promise<string>>();
  const slots = new Semaphore(DOWNLOADS_AT_ONCE);

  async function remove(name: string): Promise<void> {
    names.delete(stemOf(name));
    await folder.remove(name);
  }

  async function fetchFile(item: Locatable, variant: MediaVariant, stem: string): Promise<string> {
    const name = `${stem}${extensionOf(item.storagePath)}`;
    await slots.acquire();
    try {
      await api.download(item.id, variant, name);
      names.set(stem, name);
      return name;
    } finally {
      slots.release();
      downloads.delete(stem);
    }
  }

  return {
    has: mediaId => names.has(mediaId),

    takeIn: async (mediaId, {uri, kind}) => {
      const name = mediaId + (extensionOf(uri) ?? (kind === 'photo' ? '.jpg' : '.mp4'));
      names.set(mediaId, name);
      const size = await folder.copyIn(uri, name).catch((cause: unknown) => {
        throw new StorageFailure('The file could not be copied', {cause});
      });
      return {name, size};
    },

    locate: async (item, variant) => {
      const stem = variant === 'full' ? item.id : `${item.id}.${variant}`;
      const name = names.get(stem) ?? names.get(item.id);
      if (name || !item.uploaded) return name ?? null;
      const download = downloads.get(stem) ?? fetchFile(item, variant, stem);
      downloads.set(stem, download);
      return await download;
    },

    keepOnly: async isWanted => {
      await Promise.all([...names.values()].filter(name => !isWanted(idOf(name))).map(remove));
    },

    trim: async isReplaceable => {
      const replaceable = (await folder.list()).filter(({name}) => isReplaceable(idOf(name)));
      let bytes = 0;
      for (const {name, size} of orderBy(replaceable, ['storedAt'], ['desc'])) {
        bytes += size;
        if (bytes > KEPT_BYTES) await remove(name);
      }
    },

    idle: async () => {
      await Promise.allSettled(downloads.values());
    },
  };
}

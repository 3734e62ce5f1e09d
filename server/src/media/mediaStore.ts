import {randomUUID} from 'node:crypto';
import {mkdir, readdir, rename, rm, stat} from 'node:fs/promises';
import type {IncomingMessage} from 'node:http';
import {join} from 'node:path';
import send, {type SendResult} from '@fastify/send';
import type {MediaItem, MediaVariant} from '@plumbline/core';
import {prepareUpload, type Upload} from './prepareUpload';

/** Moves a received file into its client's folder, and resolves with its storage path. */
export type KeepFile = (item: Pick<MediaItem, 'id' | 'clientId'>) => Promise<string>;

export interface MediaStore {
  /** Takes a file into a temporary folder, which is gone again when `decide` has kept it or not. */
  receive: <T>(upload: Upload, decide: (keep: KeepFile) => Promise<T>) => Promise<T>;
  /** Reads as much of a file as the request's Range asks for. */
  read: (
    request: IncomingMessage,
    storagePath: string,
    variant: MediaVariant,
  ) => Promise<SendResult>;
  folders: () => Promise<string[]>;
  storagePathsOf: (clientId: string) => Promise<string[]>;
  remove: (storagePath: string) => Promise<void>;
  removeClientFolder: (clientId: string) => Promise<void>;
  /** Clears what a process that died during an upload left behind. */
  removeUploadsBegunBefore: (moment: number) => Promise<void>;
}

const THUMBNAIL_SUFFIX = '.thumbnail.jpg';
const WHOLE_TREE = {recursive: true, force: true};
const PRIVATE_FOLDER = {recursive: true, mode: 0o700};

const variantPath = (storagePath: string, variant: MediaVariant): string =>
  variant === 'full' ? storagePath : storagePath + THUMBNAIL_SUFFIX;

/** Another process may have removed it just now. */
function nothingIfMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export function diskMediaStore(root: string): MediaStore {
  // Under the root, so that keeping a file is a rename within one file system.
  const incoming = join(root, 'incoming');
  const namesIn = async (folder: string): Promise<string[]> =>
    (await readdir(folder).catch(nothingIfMissing)) ?? [];

  return {
    receive: async (upload, decide) => {
      const folder = join(incoming, randomUUID());
      await mkdir(folder, PRIVATE_FOLDER);
      try {
        const {extension, variants} = await prepareUpload(folder, upload);
        return await decide(async ({id, clientId}) => {
          const storagePath = `${clientId}/${id}.${extension}`;
          await mkdir(join(root, clientId), PRIVATE_FOLDER);
          for (const variant of variants)
            await rename(join(folder, variant), join(root, variantPath(storagePath, variant)));
          return storagePath;
        });
      } finally {
        await rm(folder, WHOLE_TREE);
      }
    },
    read: (request, storagePath, variant) =>
      send(request, variantPath(storagePath, variant), {root, cacheControl: false}),
    folders: () => namesIn(root),
    storagePathsOf: async clientId =>
      (await namesIn(join(root, clientId)))
        .filter(name => !name.endsWith(THUMBNAIL_SUFFIX))
        .map(name => `${clientId}/${name}`),
    remove: async storagePath => {
      for (const variant of ['thumbnail', 'full'] as const)
        await rm(join(root, variantPath(storagePath, variant)), {force: true});
    },
    removeClientFolder: clientId => rm(join(root, clientId), WHOLE_TREE),
    removeUploadsBegunBefore: async moment => {
      for (const name of await namesIn(incoming)) {
        const folder = join(incoming, name);
        const found = await stat(folder).catch(nothingIfMissing);
        if (found && found.mtimeMs < moment) await rm(folder, WHOLE_TREE);
      }
    },
  };
}

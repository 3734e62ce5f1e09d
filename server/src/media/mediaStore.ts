import {rm} from 'node:fs/promises';
import {join} from 'node:path';

export interface MediaStore {
  removeClientFolder: (clientId: string) => Promise<void>;
  remove: (storagePath: string) => Promise<void>;
}

export function diskMediaStore(root: string): MediaStore {
  return {
    removeClientFolder: clientId => rm(join(root, clientId), {recursive: true, force: true}),
    remove: storagePath => rm(join(root, storagePath), {force: true}),
  };
}

import type {MediaKind} from '@plumbline/core';

/** A photo or clip fresh from the camera or the gallery. */
export interface CapturedFile {
  /** Temporary: the system may remove the file at any time. */
  uri: string;
  kind: MediaKind;
  /** Of the upright picture. */
  width: number;
  height: number;
  durationMs: number | null;
}

export interface FolderEntry {
  name: string;
  size: number;
  storedAt: number;
}

export interface Transfer {
  url: string;
  authorization: string;
  signal: AbortSignal;
  /** Called whenever more bytes have moved. */
  onProgress: () => void;
}

/** One user's files, which no other app can read. A transfer rejects only if no answer came. */
export interface PrivateFolder {
  list: () => Promise<FolderEntry[]>;
  /** Resolves with the copy's size in bytes. */
  copyIn: (sourceUri: string, name: string) => Promise<number>;
  /** For an image or a player. It holds only until the app restarts, so store the name instead. */
  uriOf: (name: string) => Promise<string>;
  read: (name: string) => Promise<Uint8Array>;
  rename: (name: string, newName: string) => Promise<void>;
  /** A missing file is no error. */
  remove: (name: string) => Promise<void>;
  /** Posts a multipart form: the fields, and then the file as `file`. */
  upload: (
    name: string,
    fields: Record<string, string>,
    transfer: Transfer,
  ) => Promise<{status: number; text: string}>;
  /** Stores the answer's body, whatever its status. */
  download: (name: string, transfer: Transfer) => Promise<{status: number; contentType: string}>;
}

export interface FileParts {
  openFolder: (userId: string) => Promise<PrivateFolder>;
  /** Removes what viewing, capturing and sharing leave outside the private folder. */
  clearFileCaches: () => Promise<void>;
  /** The bytes of a file that ships with the app. */
  readAsset: (asset: number) => Promise<Uint8Array>;
}

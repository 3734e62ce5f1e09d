import type {UserHttp} from '../../api/userHttp';
import type {FileParts} from '../../native/files/parts';
import type {DeviceStore} from '../deviceStore';
import type {Runtime, SyncEngine} from '../engine';

export interface MediaQueueParts {
  userId: string;
  device: FileParts;
  http: UserHttp;
  store: DeviceStore;
  engine: SyncEngine;
  runtime: Runtime;
}

export interface MediaQueue {
  /** Files that exist only on this phone. */
  unsentCount: () => number;
  subscribe: (listener: () => void) => () => void;
  /** Sends what can be sent now. Never rejects. */
  flush: () => Promise<void>;
  stop: () => Promise<void>;
  /** Removes the files that the server also has, and keeps unsent ones for the user's return. */
  clearServerCopy: () => Promise<void>;
  wipe: () => Promise<void>;
}

// SEAM
export function openMediaQueue(_parts: MediaQueueParts): Promise<MediaQueue> {
  const done = (): Promise<void> => Promise.resolve();
  return Promise.resolve({
    unsentCount: () => 0,
    subscribe: () => () => undefined,
    flush: done,
    stop: done,
    clearServerCopy: done,
    wipe: done,
  });
}

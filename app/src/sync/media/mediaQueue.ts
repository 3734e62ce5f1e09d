import {
  MAX_PHOTO_PIXELS,
  Refusal,
  maxMediaBytes,
  type Change,
  type MediaVariant,
  type MediaView,
} from '@plumbline/core';
import {isEqual, noop, sortBy} from 'es-toolkit';
import {createMediaApi} from '../../api/media/mediaApi';
import type {UserHttp} from '../../api/userHttp';
import {createTurns} from '../../lib/inTurn';
import type {CapturedFile, FileParts} from '../../native/files/parts';
import type {DeviceStore} from '../deviceStore';
import type {Runtime, SyncEngine, SyncEvent} from '../engine';
import type {OutboxEntry} from '../outboxEntry';
import {finalRefusalOf} from '../verdict';
import {openShelf, type Locatable} from './shelf';
import {createsRecordOf, deletesRecordOf, type UnsentFile} from './unsentFile';
import {createUploader} from './uploader';

export interface MediaQueueParts {
  userId: string;
  device: Pick<FileParts, 'openFolder' | 'clearFileCaches'>;
  http: UserHttp;
  store: DeviceStore;
  engine: SyncEngine;
  runtime: Runtime;
}

export interface MediaPlace {
  clientId: string;
  /** Null for a page of the paper chart. */
  assessmentId: string | null;
  view: MediaView | null;
  page?: number;
}

/** Saves the record, with whatever must be saved beside it. Resolves false if it could not. */
export type SaveRecord = (create: Change & {id: string}) => Promise<boolean>;

export interface MediaQueue {
  /** Copies the file in, and only then has its record saved. Resolves with its id if it was. */
  add: (file: CapturedFile, place: MediaPlace, save: SaveRecord) => Promise<string | null>;
  /** Fetches the file if need be. Null while only another phone has it. */
  uriOf: (item: Locatable, variant: MediaVariant) => Promise<string | null>;
  bytesOf: (item: Locatable) => Promise<Uint8Array | null>;
  /** Files that exist only on this phone, oldest first. */
  unsent: () => UnsentFile[];
  unsentCount: () => number;
  subscribe: (listener: () => void) => () => void;
  /** Sends what can be sent now. Never rejects. */
  flush: () => Promise<void>;
  retry: (file: UnsentFile) => Promise<void>;
  dismiss: (file: UnsentFile) => Promise<void>;
  stop: () => Promise<void>;
  /** Removes the files that the server also has, and keeps unsent ones for the user's return. */
  clearServerCopy: () => Promise<void>;
  wipe: () => Promise<void>;
}

const KEY_PREFIX = 'upload/';

export async function openMediaQueue({
  userId,
  device,
  http,
  store: {json},
  engine,
  runtime,
}: MediaQueueParts): Promise<MediaQueue> {
  const folder = await device.openFolder(userId);
  const api = createMediaApi(http, folder, runtime.after);
  const shelf = await openShelf(folder, api);
  const inTurn = createTurns();
  const listeners = new Set<() => void>();
  const stored = await json.read<UnsentFile>(json.keysUnder(KEY_PREFIX));
  const files = new Map(sortBy(stored, ['addedAt']).map(file => [file.id, file]));
  /** Files whose record is not in the outbox yet. */
  const arriving = new Set<string>();
  let unsent: UnsentFile[] = [];
  let wasOnline = true;

  const recordWriteOf = (file: UnsentFile): OutboxEntry | undefined =>
    engine.status().outbox.find(entry => createsRecordOf(file, entry));

  function publish(): void {
    const {outbox} = engine.status();
    const current = [...files.values()].filter(
      file => !outbox.some(entry => deletesRecordOf(file, entry)),
    );
    if (isEqual(current, unsent)) return;
    unsent = current;
    listeners.forEach(listener => listener());
  }

  async function remember(file: UnsentFile): Promise<void> {
    await json.write([[KEY_PREFIX + file.id, file]]);
    files.set(file.id, file);
    publish();
  }

  async function forget(id: string): Promise<void> {
    await json.remove([KEY_PREFIX + id]);
    files.delete(id);
    publish();
  }

  function dropUnclaimedFiles(): Promise<void> {
    const recorded = new Set(engine.charts().flatMap(({media}) => media.map(({id}) => id)));
    return shelf.keepOnly(id => recorded.has(id) || files.has(id) || arriving.has(id));
  }

  async function send(file: UnsentFile): Promise<void> {
    // Android would send a missing file as an empty one, and iOS would report a network failure.
    const refusal = shelf.has(file.id)
      ? await api.upload(file).catch((error: unknown) => {
          const final = finalRefusalOf(error);
          if (!final) throw error;
          return final;
        })
      : new Refusal('not_found').body;
    await inTurn(() =>
      refusal && files.has(file.id) ? remember({...file, refusal}) : forget(file.id),
    );
  }

  const uploader = createUploader({
    ...runtime,
    // A file waits until the server has acknowledged its record.
    due: () =>
      unsent.filter(file => !file.refusal && !arriving.has(file.id) && !recordWriteOf(file)),
    send,
    afterSending: () => void engine.sync(),
  });

  /** A file shares the fate of its record: refused with it, retried with it, deleted with it. */
  async function followRecords(acknowledged?: OutboxEntry): Promise<void> {
    for (const file of [...files.values()]) {
      const write = recordWriteOf(file);
      if (acknowledged && deletesRecordOf(file, acknowledged)) await forget(file.id);
      else if (write && !isEqual(write.refusal, file.refusal))
        await remember({...file, refusal: write.refusal});
    }
    publish();
    uploader.wake();
    await dropUnclaimedFiles();
  }

  function onSyncEvent(event: SyncEvent): void {
    if (event.type === 'status') {
      const {online} = engine.status();
      if (online && !wasOnline) void uploader.flush();
      wasOnline = online;
    } else if (event.type === 'records' || (event.type === 'acknowledged' && files.size > 0)) {
      // If the disk fails here, the next event does the same work.
      inTurn(() => followRecords('entry' in event ? event.entry : undefined)).catch(noop);
    }
  }

  async function add(
    captured: CapturedFile,
    {clientId, assessmentId, ...place}: MediaPlace,
    save: SaveRecord,
  ): Promise<string | null> {
    const {kind, width, height, durationMs} = captured;
    const id = runtime.newId();
    let saved = false;
    arriving.add(id);
    try {
      const {name, size} = await inTurn(() => shelf.takeIn(id, captured));
      if (size === 0) throw new Refusal('unsupported_file');
      if (size > maxMediaBytes(kind) || width * height > MAX_PHOTO_PIXELS)
        throw new Refusal('too_large');
      const clientName = (await engine.loadBundle(clientId))?.client.name ?? '';
      const addedAt = runtime.now();
      await inTurn(() =>
        remember({format: 1, id, clientId, clientName, assessmentId, kind, name, size, addedAt}),
      );
      const fields = {assessmentId, ...place, kind, width, height, durationMs};
      saved = await save({op: 'create', resource: 'media', id, fields});
      return saved ? id : null;
    } finally {
      if (!saved) await inTurn(() => forget(id));
      arriving.delete(id);
      inTurn(followRecords).catch(noop);
    }
  }

  async function clear(isKept: (mediaId: string) => boolean): Promise<void> {
    await shelf.keepOnly(isKept);
    await device.clearFileCaches();
  }

  await shelf.trim(id => !files.has(id));
  publish();
  // A full disk must not keep the user out.
  await followRecords().catch(noop);
  const unsubscribe = engine.subscribe(onSyncEvent);

  return {
    add,
    uriOf: async (item, variant) => {
      const name = await shelf.locate(item, variant);
      return name === null ? null : folder.uriOf(name);
    },
    bytesOf: async item => {
      const name = await shelf.locate(item, 'full');
      return name === null ? null : folder.read(name);
    },
    unsent: () => unsent,
    unsentCount: () => unsent.length,
    subscribe: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    flush: async () => {
      // After the turns that the last acknowledgements began.
      await inTurn(() => Promise.resolve());
      await uploader.flush();
    },
    retry: async file => {
      const write = recordWriteOf(file);
      if (write) await engine.retry(write);
      else await inTurn(() => remember({...file, refusal: undefined}));
      await uploader.flush();
    },
    dismiss: async file => {
      const write = recordWriteOf(file);
      if (write) await engine.discard(write);
      await inTurn(() => forget(file.id));
      await shelf.keepOnly(id => id !== file.id);
    },
    stop: async () => {
      unsubscribe();
      await uploader.stop();
      await inTurn(shelf.idle);
    },
    clearServerCopy: () => clear(id => files.has(id)),
    wipe: () => clear(() => false),
  };
}

import {randomUUID} from 'node:crypto';
import axios from 'axios';
import {createUserHttp} from '../../app/src/api/userHttp';
import type {CapturedFile, PrivateFolder} from '../../app/src/native/files/parts';
import {openDeviceStore} from '../../app/src/sync/deviceStore';
import {openSyncEngine} from '../../app/src/sync/engine';
import {openMediaQueue} from '../../app/src/sync/media/mediaQueue';
import {memoryStorage} from '../../dev/fakes/memoryStorage';
import type {TestUser} from '../support/apiClient';
import {heldBack, uploadForm} from './files';

const FOREVER = new Promise<never>(() => undefined);

/** A phone without screens: the real engine and media queue, on a disk that outlives each launch. */
export async function mediaPhone(user: TestUser, baseUrl = user.baseUrl) {
  const storage = memoryStorage();
  const disk = new Map<string, {bytes: Uint8Array; size: number; storedAt: number}>();
  const temporary = new Map<string, Uint8Array>();
  const timers = new Set<{delayMs: number; task: () => void}>();
  /** `stalling` sends half of each file and then nothing; `portal` answers every transfer with a page. */
  const network = {state: 'up' as 'up' | 'down' | 'stalling' | 'portal', uploads: 0, downloads: 0};
  let tokens = await user.newTokens();

  const store = (name: string, bytes: Uint8Array) =>
    disk.set(name, {bytes, size: bytes.length, storedAt: performance.now()});

  async function exchange({url, authorization, signal}, form?: FormData) {
    if (network.state === 'down') throw new Error('No network');
    if (network.state === 'portal') return new Response('<h1>Welcome to the hotel</h1>');
    if (!form) return fetch(url, {headers: {authorization}, signal});
    const {body, contentType} = await heldBack(
      form,
      network.state === 'stalling' ? FOREVER : Promise.resolve(),
    );
    const headers = {authorization, 'content-type': contentType};
    return fetch(url, {
      method: 'POST',
      headers,
      body,
      signal,
      duplex: 'half',
    } as unknown as RequestInit);
  }

  const folder: PrivateFolder = {
    list: async () => [...disk].map(([name, {size, storedAt}]) => ({name, size, storedAt})),
    copyIn: async (uri, name) => store(name, temporary.get(uri)).get(name).size,
    uriOf: async name => name,
    read: async name => disk.get(name).bytes,
    rename: async (name, newName) => void (disk.set(newName, disk.get(name)), disk.delete(name)),
    remove: async name => void disk.delete(name),
    upload: async (name, fields, transfer) => {
      network.uploads++;
      const answer = await exchange(transfer, uploadForm(fields, disk.get(name).bytes));
      return {status: answer.status, text: await answer.text()};
    },
    download: async (name, transfer) => {
      network.downloads++;
      const answer = await exchange(transfer);
      store(name, new Uint8Array(await answer.arrayBuffer()));
      return {status: answer.status, contentType: answer.headers.get('content-type')};
    },
  };

  const runtime = {
    now: Date.now,
    random: Math.random,
    newId: randomUUID,
    after: (delayMs: number, task: () => void) => {
      const timer = {delayMs, task};
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };

  async function launch() {
    let alive = true;
    // A killed app never hears back from the disk or the network, and asks nothing more of them.
    const mortal = <T extends object>(part: T): T =>
      new Proxy(part, {
        get: (_, name) =>
          part[name] &&
          ((...args) =>
            alive ? part[name](...args).finally(() => (alive ? undefined : FOREVER)) : FOREVER),
      });
    const {transport} = mortal({
      transport: async config => {
        if (network.state === 'down') throw new Error('No network');
        return axios.getAdapter('http')({...config, proxy: false});
      },
    });
    const http = createUserHttp(
      {baseUrl, transport},
      {initial: tokens, store: async next => void (tokens = next), onRefused: () => undefined},
    );
    const store = await openDeviceStore(mortal(storage), randomUUID);
    const engine = await openSyncEngine(store, http, runtime);
    const device = {
      openFolder: async () => mortal(folder),
      clearFileCaches: async () => temporary.clear(),
    };
    const media = await openMediaQueue({userId: user.id, device, http, store, engine, runtime});

    function capture(bytes: Uint8Array, kind: CapturedFile['kind'] = 'photo'): CapturedFile {
      const uri = `temporary/${randomUUID()}`;
      temporary.set(uri, bytes);
      return {uri, kind, width: 600, height: 800, durationMs: null};
    }

    return {
      engine,
      media,
      capture,
      add: (clientId: string, file: CapturedFile, assessmentId: string | null = null) =>
        media.add(file, {clientId, assessmentId, view: assessmentId && 'front'}, create =>
          engine.save(clientId, create).then(() => true),
        ),
      sendAll: async () => {
        await engine.sync();
        await media.flush();
        await engine.sync();
      },
      kill: () => {
        alive = false;
        timers.clear();
        temporary.clear();
        http.close();
      },
      close: async () => {
        http.close();
        await Promise.all([engine.stop(), media.stop()]);
        return store;
      },
    };
  }

  return {
    disk,
    network,
    launch,
    /** Fires the timers that were set for no longer than this. */
    wait: (ms: number) => {
      for (const timer of [...timers])
        if (timer.delayMs <= ms && timers.delete(timer)) timer.task();
    },
  };
}

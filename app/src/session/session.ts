import type {QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';
import type {Connection} from '../api/http';
import {createUserHttp, type TokenKeeper, type UserHttp} from '../api/userHttp';
import {newId} from '../lib/newId';
import type {Device} from '../native/device';
import {openDeviceStore} from '../sync/deviceStore';
import {openSyncEngine, type Runtime, type SyncEngine} from '../sync/engine';
import {openMediaQueue, type MediaQueue} from '../sync/media/mediaQueue';
import {openQueryCache} from './queryCache';

/** Everything that belongs to one signed-in user. Nothing in it outlives their sign-in. */
export interface Session {
  http: UserHttp;
  engine: SyncEngine;
  media: MediaQueue;
  queryClient: QueryClient;
  /** Tries to send every waiting write and file now. Never rejects. */
  sendAll: () => Promise<void>;
  close: (unsentWork: 'keep' | 'wipe') => Promise<void>;
}

const runtime: Runtime = {
  now: () => Date.now(),
  random: Math.random,
  newId,
  after: (delayMs, task) => {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

export async function openSession(
  device: Device,
  connection: Connection,
  userId: string,
  tokens: TokenKeeper,
): Promise<Session> {
  const storage = device.openStorage(`plumbline-${userId}`);
  const store = await openDeviceStore(storage, newId);
  const http = createUserHttp(connection, tokens);
  const engine = await openSyncEngine(store, http, runtime);
  const media = await openMediaQueue({userId, device, http, store, engine, runtime});
  const cache = await openQueryCache(engine, store.json);

  const sendAll = async (): Promise<void> => {
    await engine.sync();
    await media.flush();
  };
  const stopWatchingNetwork = device.watchConnectivity(() => {
    void sendAll();
    void cache.queryClient.refetchQueries({
      type: 'active',
      predicate: ({state}) => state.status === 'error',
    });
  });
  const appState = AppState.addEventListener('change', state =>
    engine.setForeground(state === 'active'),
  );
  void sendAll();

  return {
    http,
    engine,
    media,
    queryClient: cache.queryClient,
    sendAll,
    close: async unsentWork => {
      stopWatchingNetwork();
      appState.remove();
      http.close();
      cache.close();
      await Promise.all([engine.stop(), media.stop()]);
      if (unsentWork === 'keep') {
        await Promise.all([media.clearServerCopy(), store.clearServerCopy()]);
      } else {
        await media.wipe();
        await storage.clear();
      }
    },
  };
}

import {randomUUID} from 'node:crypto';
import {createUserHttp} from '@plumbline/app/src/api/userHttp';
import {openDeviceStore} from '@plumbline/app/src/sync/deviceStore';
import {openSyncEngine, type Runtime} from '@plumbline/app/src/sync/engine';
import axios, {type AxiosAdapter} from 'axios';
import {memorySecureStore} from '../../dev/fakes/memorySecureStore';
import {memoryStorage} from '../../dev/fakes/memoryStorage';
import type {TestUser} from './apiClient';

const httpAdapter = axios.getAdapter('http');
export const nodeTransport: AxiosAdapter = config =>
  httpAdapter({...config, proxy: false, maxRedirects: 0});

interface Options {
  transport?: AxiosAdapter;
  timeoutMs?: number;
  runtime?: Partial<Runtime>;
}

/** The app's real sync engine on a memory store. Its timers never fire unless the caller hands some in. */
export async function enginePhone(
  user: TestUser,
  {transport = nodeTransport, timeoutMs, runtime: given}: Options = {},
) {
  const runtime = {
    now: Date.now,
    random: Math.random,
    newId: randomUUID,
    after: () => () => undefined,
    ...given,
  };
  const storage = memoryStorage();
  const keystore = memorySecureStore();

  async function launch() {
    if (!(await keystore.read())) await keystore.write(JSON.stringify(await user.newTokens()));
    const store = await openDeviceStore(storage, runtime.newId);
    const http = createUserHttp(
      {baseUrl: user.baseUrl, transport, timeoutMs},
      {
        initial: JSON.parse(await keystore.read()),
        store: tokens => keystore.write(JSON.stringify(tokens)),
        onRefused: reason => (phone.signedOutBy = reason),
      },
    );
    return {store, http, signedOutBy: null, engine: await openSyncEngine(store, http, runtime)};
  }

  const phone = {
    user,
    storage,
    ...(await launch()),
    stop: async () => {
      phone.http.close();
      await phone.engine.stop();
    },
    /** Quits and opens the app again, signing in afresh if the server had ended the sign-in. */
    restart: async () => {
      await phone.stop();
      if (phone.signedOutBy) await Promise.all([phone.store.clearServerCopy(), keystore.clear()]);
      Object.assign(phone, await launch());
    },
  };
  return phone;
}

export type EnginePhone = Awaited<ReturnType<typeof enginePhone>>;

import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {persistQueryClient} from '@tanstack/react-query-persist-client';
import {coalesced} from '../lib/coalesced';
import {STORE_FORMAT} from '../sync/deviceStore';
import type {SyncEngine} from '../sync/engine';
import type {JsonStore} from '../sync/jsonStore';

/** Reads of the phone's own copy. The sync engine keeps them current. */
export const deviceKeys = {
  all: ['device'],
  charts: ['device', 'charts'],
  status: ['device', 'status'],
  bundle: (clientId: string): string[] => ['device', 'bundle', clientId],
};

/** Begin a server read's key with this to have it fetched again whenever a write has synced. */
export const FOLLOWS_WRITES = 'follows-writes';

/** Spread into a small server read's options to keep its last answer for offline use. */
export const KEPT_OFFLINE = {meta: {keptOffline: true}, gcTime: Infinity};

async function readAgainAfterWrite(queryClient: QueryClient): Promise<void> {
  const followers = {queryKey: [FOLLOWS_WRITES]};
  // Invalidating alone lets a first fetch run on, and that one may have started before the write.
  await queryClient.cancelQueries(followers);
  await queryClient.invalidateQueries(followers);
}

function mirror(engine: SyncEngine, queryClient: QueryClient): () => void {
  const readAgain = coalesced(() => readAgainAfterWrite(queryClient));
  return engine.subscribe(event => {
    if (event.type === 'status') queryClient.setQueryData(deviceKeys.status, engine.status());
    if (event.type === 'acknowledged') void readAgain();
    if (event.type !== 'records') return;
    queryClient.setQueryData(deviceKeys.charts, engine.charts());
    // An unloaded bundle is undefined, which react-query takes as "no change".
    for (const id of event.clientIds)
      queryClient.setQueryData(deviceKeys.bundle(id), engine.peekBundle(id));
  });
}

/** One user's query client. `close` ends all its writes to the store, so that a wipe stays wiped. */
export async function openQueryCache(
  engine: SyncEngine,
  json: JsonStore,
): Promise<{queryClient: QueryClient; close: () => void}> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always'},
    },
  });
  // The engine already keeps unchanged records identical; comparing them again would be wasted.
  queryClient.setQueryDefaults(deviceKeys.all, {
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  queryClient.setQueryDefaults(deviceKeys.status, {structuralSharing: true});

  let open = true;
  const [stopPersisting, restored] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    hydrateOptions: {defaultOptions: {queries: {gcTime: KEPT_OFFLINE.gcTime}}},
    buster: String(STORE_FORMAT),
    dehydrateOptions: {
      shouldDehydrateQuery: ({meta, state}) =>
        meta?.keptOffline === true && state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: 'cache/queries',
      storage: {
        getItem: async key => (await json.read<string>([key]))[0],
        setItem: (key, value) => (open ? json.write([[key, value]]) : undefined),
        removeItem: key => json.remove([key]),
      },
    }),
  });
  await restored;
  const stopMirroring = mirror(engine, queryClient);

  return {
    queryClient,
    close: () => {
      open = false;
      stopPersisting();
      stopMirroring();
      queryClient.clear();
    },
  };
}

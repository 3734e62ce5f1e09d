import {MAX_BUNDLES_PER_REQUEST, type Me, type RevisionIndex} from '@plumbline/core';
import {sumBy} from 'es-toolkit';
import type {Http} from '../api/http';
import {fetchBundles, fetchIndex} from '../api/sync/syncApi';
import type {DeviceStore} from './deviceStore';
import type {Replica} from './replica';

/** About 1 MB of JSON. */
const ASSESSMENTS_PER_BATCH = 300;
/** Stands in the store while an index is partly applied, when no digest is true of the phone. */
const PARTLY_APPLIED = 'partly-applied';

type Listed = RevisionIndex['clients'][number];

export interface Progress {
  done: number;
  total: number;
}

export interface PullerParts {
  http: Http;
  store: DeviceStore;
  replica: Replica;
  me: () => Me;
  refreshMe: () => Promise<unknown>;
  pinned: () => string[];
  betweenBatches: () => Promise<void>;
  onProgress: (progress: Progress) => void;
}

export interface Puller {
  pull: () => Promise<void>;
  /** False until a first index is applied, while "no clients" may only mean "not fetched yet". */
  hasIndex: () => boolean;
}

function inBatches(clients: Listed[]): Listed[][] {
  const batches: Listed[][] = [];
  for (const client of clients) {
    const open = batches.at(-1);
    const fits =
      open &&
      open.length < MAX_BUNDLES_PER_REQUEST &&
      sumBy([...open, client], ({weight}) => weight) <= ASSESSMENTS_PER_BATCH;
    if (fits) open.push(client);
    else batches.push([client]);
  }
  return batches;
}

export async function openPuller({
  http,
  store,
  replica,
  me,
  refreshMe,
  pinned,
  betweenBatches,
  onProgress,
}: PullerParts): Promise<Puller> {
  let digest = await store.readDigest();

  async function setDigest(next: string): Promise<void> {
    await store.writeDigest(next);
    digest = next;
  }

  async function pull(): Promise<void> {
    const index = await fetchIndex(http, digest, pinned());
    if (!index) return replica.absorb({current: replica.lanes()});
    if (index.me !== me().revision) await refreshMe();

    const listed = new Set(index.clients.map(({id}) => id));
    // The server lists today's clients first.
    const stale = index.clients.filter(
      ({id, revision}) => replica.serverCopies.get(id)?.revision !== revision,
    );
    let done = 0;
    onProgress({done, total: stale.length});
    if (digest !== undefined) await setDigest(PARTLY_APPLIED);
    await replica.absorb({
      removed: [...replica.serverCopies.values()].filter(({client}) => !listed.has(client.id)),
      current: replica.lanes().filter(lane => !stale.some(({id}) => id === lane)),
    });

    for (const batch of inBatches(stale)) {
      await betweenBatches();
      const bundles = await fetchBundles(
        http,
        batch.map(({id}) => id),
      );
      await replica.absorb({bundles, current: bundles.map(({client}) => client.id)});
      done += bundles.length;
      onProgress({done, total: stale.length});
    }
    if (done === stale.length) await setDigest(index.digest);
  }

  return {pull, hasIndex: () => digest !== undefined};
}

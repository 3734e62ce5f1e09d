import {MAX_PINNED_CLIENTS, type Change, type ClassSubmission, type Me} from '@plumbline/core';
import {uniq} from 'es-toolkit';
import {ApiFailure, isNetworkFailure} from '../api/failure';
import type {Http} from '../api/http';
import {fetchMe} from '../api/sync/syncApi';
import {coalesced} from '../lib/coalesced';
import {backoffMs} from './backoff';
import type {DeviceStore} from './deviceStore';
import {withDependants, type OutboxEntry} from './outboxEntry';
import {openPuller, type Progress} from './puller';
import {createPusher} from './pusher';
import {openReplica, type Replica} from './replica';

const PULL_AFTER_SAVE_MS = 5000;
const PULL_INTERVAL_MS = 60_000;

/** Time and chance, handed in so that a simulation can own them. */
export interface Runtime {
  now: () => number;
  random: () => number;
  newId: () => string;
  /** Runs a task later. The returned function cancels it. */
  after: (delayMs: number, task: () => void) => () => void;
}

export interface SyncStatus {
  online: boolean;
  hasIndex: boolean;
  progress: Progress | null;
  outbox: OutboxEntry[];
  /** Lanes whose first write keeps drawing server errors. */
  stuckLanes: string[];
  /** Why the last round did not finish, if the network was not the reason. */
  trouble: 'server' | 'device' | null;
}

export type SyncEvent =
  | {type: 'records'; clientIds: string[]}
  | {type: 'me' | 'status'}
  | {type: 'acknowledged' | 'refused' | 'delayed'; entry: OutboxEntry};

export interface SyncEngine extends Pick<Replica, 'charts' | 'peekBundle' | 'loadBundle'> {
  me: () => Me;
  refreshMe: () => Promise<Me>;
  status: () => SyncStatus;
  subscribe: (listener: (event: SyncEvent) => void) => () => void;
  /** All or nothing. Resolves once stored on the phone; rejects with a `Refusal` or a `StorageFailure`. */
  save: (clientId: string, ...changes: Change[]) => Promise<void>;
  submitToClass: (code: string, className: string, values: ClassSubmission[]) => Promise<void>;
  /** Pushes and pulls now. Never rejects: the outcome is in `status`. */
  sync: () => Promise<void>;
  retry: (entry: OutboxEntry) => Promise<void>;
  discard: (entry: OutboxEntry) => Promise<void>;
  /** Keeps another trainer's client on an admin's phone until the returned function is called. */
  pin: (clientId: string) => () => void;
  setForeground: (foreground: boolean) => void;
  stop: () => Promise<void>;
}

/** Opens one user's offline copy. Needs the network only if the store has never held their profile. */
export async function openSyncEngine(
  store: DeviceStore,
  userHttp: Http,
  runtime: Runtime,
): Promise<SyncEngine> {
  const listeners = new Set<(event: SyncEvent) => void>();
  const emit = (event: SyncEvent): void => listeners.forEach(listener => listener(event));
  const pins: string[] = [];
  let condition: Pick<SyncStatus, 'online' | 'progress' | 'trouble'> = {
    online: true,
    progress: null,
    trouble: null,
  };
  let [wantsPull, foreground, stopped] = [false, true, false];
  let failedRounds = 0;
  let cancelNextPull = (): void => undefined;

  function report(change: Partial<typeof condition>): void {
    condition = {...condition, ...change};
    emit({type: 'status'});
  }

  // "Online" is whatever the last request found, not what the phone's radio believes.
  const http: Http = {
    request: async (call, answer) => {
      let online = true;
      try {
        return await userHttp.request(call, answer);
      } catch (error) {
        online = !isNetworkFailure(error);
        throw error;
      } finally {
        if (online !== condition.online) report({online});
      }
    },
  };

  async function storeFreshMe(): Promise<Me> {
    const fresh = await fetchMe(http);
    await store.writeMe(fresh);
    return fresh;
  }

  let currentMe = (await store.readMe()) ?? (await storeFreshMe());
  const me = (): Me => currentMe;

  async function refreshMe(): Promise<Me> {
    currentMe = await storeFreshMe();
    emit({type: 'me'});
    return currentMe;
  }

  const after: Runtime['after'] = (delayMs, task) =>
    stopped ? () => undefined : runtime.after(delayMs, task);

  const replica = await openReplica({
    ...runtime,
    store,
    me,
    onChange: clientIds => {
      if (clientIds.length > 0) emit({type: 'records', clientIds});
      report({});
    },
  });

  const pusher = createPusher({
    ...runtime,
    after,
    http,
    replica,
    deviceId: store.deviceId,
    onDue: () => void run(false),
    onOutcome: outcome => {
      if (outcome.type === 'refused' || outcome.entry.change.op === 'analyse') void run(true);
      else if (outcome.type === 'acknowledged') pullIn(PULL_AFTER_SAVE_MS);
      emit(outcome);
      report({});
    },
  });

  function pinned(): string[] {
    const unsent = replica
      .outbox()
      .filter(({state, lane}) => state === 'waiting' && replica.serverCopies.has(lane));
    const others = unsent
      .map(({lane}) => lane)
      .filter(id => replica.serverCopies.get(id)?.client.trainerId !== me().profile.id);
    return uniq([...pins, ...others]).slice(0, MAX_PINNED_CLIENTS);
  }

  const puller = await openPuller({
    http,
    store,
    replica,
    me,
    refreshMe,
    pinned,
    betweenBatches: pusher.push,
    onProgress: progress => report({progress}),
  });

  function pullIn(delayMs: number): void {
    cancelNextPull();
    if (foreground) cancelNextPull = after(delayMs, () => void run(true));
  }

  async function round(): Promise<void> {
    if (stopped) return;
    try {
      await pusher.push();
      if (!wantsPull) return;
      wantsPull = false;
      await puller.pull();
      failedRounds = 0;
      report({progress: null, trouble: null});
      pullIn(PULL_INTERVAL_MS);
    } catch (error) {
      const blame = error instanceof ApiFailure ? 'server' : 'device';
      report({progress: null, trouble: isNetworkFailure(error) ? null : blame});
      pullIn(backoffMs(++failedRounds, runtime.random));
    }
  }

  const nextRound = coalesced(round);

  /** Waits for its own round only: on a dead network, retries can follow one another for ever. */
  function run(pull: boolean): Promise<void> {
    wantsPull ||= pull;
    return nextRound();
  }

  function sync(): Promise<void> {
    pusher.endBackoff();
    return run(true);
  }

  async function enqueue(...write: Parameters<Replica['enqueue']>): Promise<void> {
    if (stopped) throw new ApiFailure('cancelled');
    await replica.enqueue(...write);
    void run(false);
  }

  return {
    charts: replica.charts,
    peekBundle: replica.peekBundle,
    loadBundle: replica.loadBundle,
    me,
    refreshMe,
    sync,
    status: () => ({
      ...condition,
      hasIndex: puller.hasIndex(),
      outbox: replica.outbox(),
      stuckLanes: pusher.stuckLanes(),
    }),
    subscribe: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    save: (clientId, ...changes) => enqueue(clientId, changes),
    submitToClass: (code, className, values) =>
      enqueue(
        code,
        values.map(body => ({op: 'submit', body})),
        className,
      ),
    retry: async entry => {
      await replica.restate(withDependants(entry, replica.outbox()), {
        state: 'waiting',
        refusal: undefined,
      });
      await sync();
    },
    discard: async entry => {
      await replica.discard(withDependants(entry, replica.outbox()));
      void sync();
    },
    pin: clientId => {
      pins.push(clientId);
      return () => void pins.splice(pins.indexOf(clientId), 1);
    },
    setForeground: next => {
      foreground = next;
      if (next) void sync();
      else cancelNextPull();
    },
    stop: async () => {
      stopped = true;
      cancelNextPull();
      await nextRound();
      pusher.endBackoff();
      await replica.idle();
    },
  };
}

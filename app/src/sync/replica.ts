import {
  Refusal,
  mayChange,
  type Bundle,
  type Chart,
  type Me,
  type ServedBundle,
} from '@plumbline/core';
import {uniq} from 'es-toolkit';
import {createTurns} from '../lib/inTurn';
import type {DeviceStore, StoredChart} from './deviceStore';
import type {OutboxEntry} from './outboxEntry';
import {layOver, overlay} from './overlay';

export interface ReplicaParts {
  store: DeviceStore;
  me: () => Me;
  now: () => number;
  newId: () => string;
  onChange: (lanes: string[]) => void;
}

/** The server's copy of each client and the outbox, in memory as they are in the store. */
export interface Replica {
  charts: () => Chart[];
  /** Undefined until `loadBundle` has read the client's assessments. */
  peekBundle: (clientId: string) => Bundle | null | undefined;
  loadBundle: (clientId: string) => Promise<Bundle | null>;
  serverCopies: ReadonlyMap<string, StoredChart>;
  /** Every write that the server has not acknowledged, oldest first. */
  outbox: () => OutboxEntry[];
  lanes: () => string[];
  /** All or nothing. Resolves once stored; rejects with a `Refusal` or a `StorageFailure`. */
  enqueue: (lane: string, changes: OutboxEntry['change'][], laneName?: string) => Promise<void>;
  acknowledge: (entry: OutboxEntry) => void;
  restate: (group: OutboxEntry[], state: Pick<OutboxEntry, 'state' | 'refusal'>) => Promise<void>;
  discard: (group: OutboxEntry[]) => Promise<void>;
  /** Takes in the server's word. `current` are the lanes whose copies now hold all acknowledged writes. */
  absorb: (news: {bundles?: ServedBundle[]; removed?: Chart[]; current: string[]}) => Promise<void>;
  /** Resolves after the last write to the store. */
  idle: () => Promise<void>;
}

export async function openReplica({
  store,
  me,
  now,
  newId,
  onChange,
}: ReplicaParts): Promise<Replica> {
  const inTurn = createTurns();
  const copies = new Map((await store.readCharts()).map(chart => [chart.client.id, chart]));
  const bodies = new Map<string, Bundle['bodies']>();
  const views = new Map<string, Bundle | null>();
  // Not stored: after a restart the write is sent again, and its receipt makes that harmless.
  const acknowledged = new Set<string>();
  let entries = await store.readOutbox();
  let sequence = entries.at(-1)?.sequence ?? 0;

  const lanes = (group = entries): string[] => uniq(group.map(({lane}) => lane));
  const inLane = (lane: string): OutboxEntry[] => entries.filter(entry => entry.lane === lane);

  function redraw(lane: string): void {
    const copy = copies.get(lane);
    const loaded = bodies.get(lane);
    if (loaded)
      views.set(
        lane,
        overlay(copy ? {...copy, bodies: loaded} : null, inLane(lane), me(), acknowledged),
      );
  }

  function publish(changed: string[]): void {
    changed.forEach(redraw);
    if (changed.length > 0) onChange(changed);
  }

  async function load(lane: string): Promise<Bundle | null> {
    if (!bodies.has(lane)) {
      const copy = copies.get(lane);
      bodies.set(lane, copy ? await store.readBodies(copy) : {});
      redraw(lane);
    }
    return views.get(lane) ?? null;
  }

  async function forget(group: OutboxEntry[]): Promise<string[]> {
    await store.removeEntries(group);
    const ids = new Set(group.map(({id}) => id));
    entries = entries.filter(({id}) => !ids.has(id));
    for (const id of ids) acknowledged.delete(id);
    return lanes(group);
  }

  /** Failed analyses whose assessment has since been analysed, edited or deleted. */
  function outdatedFailures(
    lane: string,
    chart: Chart | null | undefined,
    stillFailing: 'failed' | 'draft',
  ): OutboxEntry[] {
    return inLane(lane).filter(
      ({state, change}) =>
        state === 'failed' &&
        change.op === 'analyse' &&
        chart?.assessments.find(({id}) => id === change.assessmentId)?.status !== stillFailing,
    );
  }

  async function enqueue(
    lane: string,
    changes: OutboxEntry['change'][],
    laneName = '',
  ): Promise<void> {
    let view = await load(lane);
    const added: OutboxEntry[] = [];
    for (const change of changes) {
      if (view && change.op !== 'submit' && !mayChange(me().profile, view, change))
        throw new Refusal('not_allowed');
      const seenAt = copies.get(lane)?.serverTime ?? 0;
      const entry: OutboxEntry = {
        format: 1,
        id: newId(),
        sequence: ++sequence,
        lane,
        laneName,
        change,
        editedAt: now(),
        seenAt,
        state: 'waiting',
      };
      const next = layOver(view, entry, me(), false);
      if (next !== view || change.op === 'submit')
        added.push({...entry, laneName: next?.client.name ?? laneName});
      view = next;
    }
    await store.writeEntries(added);
    entries = [...entries, ...added];
    views.set(lane, view);
    await forget(outdatedFailures(lane, view, 'failed'));
    onChange([lane]);
  }

  async function absorb({
    bundles = [],
    removed = [],
    current,
  }: Parameters<Replica['absorb']>[0]): Promise<void> {
    await store.removeCharts(removed);
    for (const {client} of removed) copies.delete(client.id);
    await store.writeBundles(
      bundles,
      bundles.flatMap(({client}) => copies.get(client.id) ?? []),
    );
    for (const {bodies: fetched, ...chart} of bundles) {
      copies.set(chart.client.id, chart);
      if (bodies.has(chart.client.id)) bodies.set(chart.client.id, fetched);
    }
    const settled = current.flatMap(lane => [
      ...inLane(lane).filter(({id}) => acknowledged.has(id)),
      ...outdatedFailures(lane, copies.get(lane), 'draft'),
    ]);
    // Forgotten only now, in the same step as the copy that holds them, so nothing flickers.
    publish(
      uniq([...[...removed, ...bundles].map(({client}) => client.id), ...(await forget(settled))]),
    );
  }

  for (const lane of lanes()) await load(lane);

  return {
    charts: () =>
      uniq([...copies.keys(), ...views.keys()]).flatMap(
        id => (views.has(id) ? views.get(id) : copies.get(id)) ?? [],
      ),
    peekBundle: clientId => views.get(clientId),
    loadBundle: clientId => inTurn(() => load(clientId)),
    serverCopies: copies,
    outbox: () => entries.filter(({id}) => !acknowledged.has(id)),
    lanes: () => lanes(),
    enqueue: (...write) => inTurn(() => enqueue(...write)),
    acknowledge: entry => {
      acknowledged.add(entry.id);
      if (entry.change.op === 'analyse') redraw(entry.lane);
      onChange(entry.change.op === 'analyse' ? [entry.lane] : []);
    },
    restate: (group, state) =>
      inTurn(async () => {
        const ids = new Set(group.map(({id}) => id));
        const restated = entries.map(entry => (ids.has(entry.id) ? {...entry, ...state} : entry));
        await store.writeEntries(restated.filter(({id}) => ids.has(id)));
        entries = restated;
        publish(lanes(group));
      }),
    discard: group => inTurn(async () => publish(await forget(group))),
    absorb: news => inTurn(() => absorb(news)),
    idle: () => inTurn(() => Promise.resolve()),
  };
}

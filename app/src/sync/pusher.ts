import {WRITE_HEADERS, attemptEach, restCallFor, type RestCall} from '@plumbline/core';
import {uniq} from 'es-toolkit';
import type {Http} from '../api/http';
import {sendWrite} from '../api/sync/syncApi';
import {backoffMs} from './backoff';
import {withDependants, type OutboxEntry} from './outboxEntry';
import type {Replica} from './replica';
import {finalRefusalOf, isServerTrouble} from './verdict';

const LANES_AT_ONCE = 4;
/** After this many server errors in a row, the user is offered Retry and Discard. */
const STUCK_AFTER = 3;

interface Setback {
  failures: number;
  serverErrors: number;
  cancelWait: (() => void) | null;
}

export interface PusherParts {
  http: Http;
  replica: Replica;
  deviceId: string;
  now: () => number;
  random: () => number;
  after: (delayMs: number, task: () => void) => () => void;
  onDue: () => void;
  onOutcome: (outcome: {type: 'acknowledged' | 'refused' | 'delayed'; entry: OutboxEntry}) => void;
}

export interface Pusher {
  /** Sends every lane that is not backing off, as far as it goes. */
  push: () => Promise<void>;
  endBackoff: () => void;
  stuckLanes: () => string[];
}

function callFor({lane, change}: OutboxEntry): RestCall {
  return change.op === 'submit'
    ? {method: 'POST', path: `/classes/${lane}/submissions`, body: change.body}
    : restCallFor(lane, change);
}

export function createPusher({
  http,
  replica,
  deviceId,
  now,
  random,
  after,
  onDue,
  onOutcome,
}: PusherParts): Pusher {
  const setbacks = new Map<string, Setback>();
  const waiting = (): OutboxEntry[] => replica.outbox().filter(({state}) => state === 'waiting');

  function backOff(lane: string, error: unknown): void {
    const {failures, serverErrors} = setbacks.get(lane) ?? {failures: 0, serverErrors: 0};
    const setback: Setback = {
      failures: failures + 1,
      serverErrors: isServerTrouble(error) ? serverErrors + 1 : 0,
      cancelWait: after(backoffMs(failures + 1, random), () => {
        setback.cancelWait = null;
        onDue();
      }),
    };
    setbacks.set(lane, setback);
  }

  async function settleFailure(entry: OutboxEntry, error: unknown): Promise<void> {
    const refusal = finalRefusalOf(error);
    if (refusal)
      await replica.restate(withDependants(entry, waiting()), {state: 'refused', refusal});
    else if (entry.change.op === 'analyse' && isServerTrouble(error))
      await replica.restate([entry], {state: 'failed'});
    else backOff(entry.lane, error);
    onOutcome(
      refusal
        ? {type: 'refused', entry: {...entry, state: 'refused', refusal}}
        : {type: 'delayed', entry},
    );
  }

  async function pushLane(lane: string): Promise<void> {
    while (!setbacks.get(lane)?.cancelWait) {
      const entry = waiting().find(candidate => candidate.lane === lane);
      if (!entry) {
        setbacks.delete(lane);
        return;
      }
      try {
        await sendWrite(http, callFor(entry), {
          [WRITE_HEADERS.writeId]: entry.id,
          [WRITE_HEADERS.deviceId]: deviceId,
          [WRITE_HEADERS.editedAt]: entry.editedAt,
          [WRITE_HEADERS.seenAt]: entry.seenAt,
          [WRITE_HEADERS.sentAt]: now(),
        });
      } catch (error) {
        await settleFailure(entry, error);
        continue;
      }
      setbacks.delete(lane);
      replica.acknowledge(entry);
      onOutcome({type: 'acknowledged', entry});
    }
  }

  return {
    push: async () => {
      // Every lane finishes before a failure is passed on, so that no two pushes ever overlap.
      await attemptEach(uniq(waiting().map(({lane}) => lane)), pushLane, LANES_AT_ONCE);
    },
    endBackoff: () => {
      for (const setback of setbacks.values()) {
        setback.cancelWait?.();
        setback.cancelWait = null;
      }
    },
    stuckLanes: () =>
      [...setbacks]
        .filter(([, {serverErrors}]) => serverErrors >= STUCK_AFTER)
        .map(([lane]) => lane),
  };
}

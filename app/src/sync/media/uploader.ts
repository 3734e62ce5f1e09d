import {ApiFailure} from '../../api/failure';
import {backoffMs} from '../backoff';
import type {Runtime} from '../engine';
import type {UnsentFile} from './unsentFile';

interface UploaderParts extends Pick<Runtime, 'after' | 'random'> {
  /** The files that may go now, oldest first. */
  due: () => UnsentFile[];
  /** Rejects if the file is worth sending again. */
  send: (file: UnsentFile) => Promise<void>;
  afterSending: () => void;
}

export interface Uploader {
  /** Sends whatever is due, unless it is waiting out a failure. */
  wake: () => void;
  /** Sends whatever is due now. Never rejects. */
  flush: () => Promise<void>;
  stop: () => Promise<void>;
}

/** One file at a time, because iOS builds an upload's whole body in memory. */
export function createUploader({due, send, afterSending, after, random}: UploaderParts): Uploader {
  const failed = new Set<string>();
  let running: Promise<void> | null = null;
  let cancelWait: (() => void) | null = null;
  let [failedRounds, flushes, stopped] = [0, 0, false];

  const next = (): UnsentFile | undefined =>
    stopped ? undefined : due().find(({id}) => !failed.has(id));

  async function round(): Promise<void> {
    let sentAny = false;
    for (let file = next(); file; file = next()) {
      const flushesBefore = flushes;
      try {
        await send(file);
        sentAny = true;
      } catch (error) {
        // The network may have come back while this attempt was failing.
        if (flushes !== flushesBefore) continue;
        // With no network the rest would fail too. Otherwise one bad file holds up no other.
        const isCutOff = error instanceof ApiFailure && error.kind === 'unreachable';
        for (const {id} of isCutOff ? due() : [file]) failed.add(id);
      }
    }
    running = null;
    if (stopped) return;
    if (sentAny) afterSending();
    if (failed.size === 0) failedRounds = 0;
    else cancelWait ??= after(backoffMs(++failedRounds, random), () => void flush());
  }

  function wake(): void {
    if (!running && next()) running = round();
  }

  async function flush(): Promise<void> {
    cancelWait?.();
    cancelWait = null;
    failed.clear();
    flushes++;
    wake();
    await running;
  }

  return {
    wake,
    flush,
    stop: () => {
      stopped = true;
      return flush();
    },
  };
}

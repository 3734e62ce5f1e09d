import {createTurns} from './inTurn';

/** One run at a time. Calls made during a run share the next one, and resolve when it ends. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  const inTurn = createTurns();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return task();
    }));
}

import {useSyncExternalStore} from 'react';

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, 60_000);
  return () => clearInterval(timer);
}

/** A plain value read off the clock. The screen redraws only when that value changes. */
export function useEveryMinute<T extends string | number>(read: (now: number) => T): T {
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

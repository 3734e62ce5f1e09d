import type {SecureStore} from '@plumbline/app/src/native/device';
import {storedSignInSchema} from '@plumbline/app/src/session/gate';

const KEY = 'secure-store';

const takeoverNews = new EventTarget();
let takenOver = false;
let held: {userId: string; release: () => void} | null = null;

/** Whether another tab has opened this tab's user. */
export const takeover = {
  happened: (): boolean => takenOver,
  subscribe: (listener: () => void): (() => void) => {
    takeoverNews.addEventListener('change', listener);
    return () => takeoverNews.removeEventListener('change', listener);
  },
};

function release(): void {
  held?.release();
  held = null;
}

/** Two tabs would share one user's outbox, which a phone never does. The newer tab wins. */
function claim(secret: string): Promise<void> {
  const {userId} = storedSignInSchema.parse(JSON.parse(secret));
  if (held?.userId === userId) return Promise.resolve();
  release();
  return new Promise(granted => {
    const hold = (): Promise<void> =>
      new Promise(release => {
        held = {userId, release};
        granted();
      });
    navigator.locks.request(`plumbline-${userId}`, {steal: true}, hold).catch(() => {
      takenOver = true;
      takeoverNews.dispatchEvent(new Event('change'));
    });
  });
}

/** `sessionStorage` is not shared between tabs, which lets two tabs sign in as two people. */
export const tabSecureStore: SecureStore = {
  read: async () => {
    const secret = sessionStorage.getItem(KEY);
    if (secret) await claim(secret);
    return secret;
  },
  write: async secret => {
    sessionStorage.setItem(KEY, secret);
    await claim(secret);
  },
  clear: () => {
    sessionStorage.removeItem(KEY);
    release();
    return Promise.resolve();
  },
};

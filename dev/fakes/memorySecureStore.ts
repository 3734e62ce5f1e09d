import type {SecureStore} from '@plumbline/app/src/native/device';

export function memorySecureStore(): SecureStore {
  let stored: string | null = null;
  const set = (secret: string | null): Promise<void> => {
    stored = secret;
    return Promise.resolve();
  };
  return {read: () => Promise.resolve(stored), write: set, clear: () => set(null)};
}

import {useSyncExternalStore} from 'react';
import {useSession} from '../../session/contexts';

/** Unlike the client's bundle, this also reaches a screen that lies under another. */
export function useIsDeleted(clientId: string): boolean {
  const {engine} = useSession();
  return useSyncExternalStore(engine.subscribe, () =>
    Boolean(engine.peekBundle(clientId)?.client.deletedAt),
  );
}

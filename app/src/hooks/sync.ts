import {useQuery} from '@tanstack/react-query';
import {useSession} from '../session/contexts';
import {deviceKeys} from '../session/queryCache';
import type {SyncStatus} from '../sync/engine';

/** Redraws only when the part that `select` picks has changed. */
export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  const {engine} = useSession();
  return useQuery({
    queryKey: deviceKeys.status,
    queryFn: engine.status,
    initialData: engine.status,
    select,
  }).data;
}

/** While true, an empty list means "not fetched yet" and not "no clients". */
export function useAwaitsFirstClients(): boolean {
  return useSyncStatus(
    ({hasIndex, progress}) => !hasIndex || (progress !== null && progress.done < progress.total),
  );
}

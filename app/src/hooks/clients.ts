import type {Bundle, Change, Chart} from '@plumbline/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {showFailure} from '../components/toast';
import {useSession} from '../session/contexts';
import {deviceKeys} from '../session/queryCache';
import {useNotifyOnScreen} from './useOnScreen';

function useOwnCharts(deleted: boolean): Chart[] {
  const {engine} = useSession();
  const {data} = useQuery({
    queryKey: deviceKeys.charts,
    queryFn: engine.charts,
    initialData: engine.charts,
    notifyOnChangeProps: useNotifyOnScreen(),
  });
  const trainerId = engine.me().profile.id;
  return useMemo(
    () =>
      data.filter(
        ({client}) => client.trainerId === trainerId && (client.deletedAt !== null) === deleted,
      ),
    [data, trainerId, deleted],
  );
}

/** The user's own clients, unsent writes included. An unchanged chart keeps its identity. */
export function useCharts(): Chart[] {
  return useOwnCharts(false);
}

export function useDeletedCharts(): Chart[] {
  return useOwnCharts(true);
}

/** One client with the contents of their assessments; null if they are not on this phone. */
export function useBundle(clientId: string): UseQueryResult<Bundle | null> {
  const {engine} = useSession();
  return useQuery({
    queryKey: deviceKeys.bundle(clientId),
    queryFn: () => engine.loadBundle(clientId),
    initialData: () => engine.peekBundle(clientId),
    notifyOnChangeProps: useNotifyOnScreen(),
  });
}

/** Saves through the outbox and shows any failure. Resolves true once the write is stored on the phone. */
export function useSave(): (clientId: string, ...changes: Change[]) => Promise<boolean> {
  const {engine} = useSession();
  return useCallback(
    async (clientId, ...changes) => {
      try {
        await engine.save(clientId, ...changes);
        return true;
      } catch (error) {
        showFailure(error);
        return false;
      }
    },
    [engine],
  );
}

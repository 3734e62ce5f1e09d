import type {ClassBoard, ClassSession} from '@plumbline/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  closeClass,
  fetchBoard,
  fetchClasses,
  fetchMarksSheet,
  joinClass,
  listSubjects,
  openClass,
} from '../api/classes/classesApi';
import {fileNameOf} from '../lib/fileNameOf';
import {useDevice} from '../native/device';
import {useSession} from '../session/contexts';
import {FOLLOWS_WRITES, KEPT_OFFLINE} from '../session/queryCache';
import {useOnScreen} from './useOnScreen';

const POLL_MS = 2000;
const queryKey = [FOLLOWS_WRITES, 'classes'];

export function useClasses(): UseQueryResult<ClassSession[]> {
  const {http} = useSession();
  return useQuery({
    queryKey,
    queryFn: () => fetchClasses(http),
    subscribed: useOnScreen(),
    ...KEPT_OFFLINE,
  });
}

export interface LiveBoard extends ClassBoard {
  /** How far the server's clock, which decides expiry, is ahead of this phone's. */
  serverLeadMs: number;
}

/** Polls while the class is open and its screen is showing. */
export function useClassBoard(id: string): UseQueryResult<LiveBoard> {
  const {http, queryClient} = useSession();
  const boardKey = [...queryKey, id];
  return useQuery({
    queryKey: boardKey,
    queryFn: async (): Promise<LiveBoard> => {
      const held = queryClient.getQueryData<LiveBoard>(boardKey);
      const fresh = await fetchBoard(http, id, held?.revision);
      // The server says "unchanged" only of a revision that it was sent.
      return fresh ? {...fresh, serverLeadMs: fresh.serverTime - Date.now()} : (held as LiveBoard);
    },
    refetchInterval: ({state}) => state.data?.session.open !== false && POLL_MS,
    subscribed: useOnScreen(),
  });
}

interface ClassCommands {
  open: (details: {id: string; name: string}) => Promise<ClassSession>;
  join: (code: string) => Promise<ClassSession>;
  listSubjects: (id: string, subjects: string[]) => Promise<void>;
  close: (id: string) => Promise<void>;
  shareMarks: (session: ClassSession) => Promise<void>;
}

/** These need the network, and reject without it. */
export function useClassCommands(): ClassCommands {
  const {http, engine, queryClient} = useSession();
  const {shareFile} = useDevice();
  const {i18n} = useTranslation();
  const refresh = (): Promise<void> => queryClient.invalidateQueries({queryKey});
  return {
    open: details => openClass(http, details),
    join: async code => {
      const session = await joinClass(http, code);
      await engine.refreshMe();
      return session;
    },
    listSubjects: (id, subjects) => listSubjects(http, id, subjects).then(refresh),
    close: id => closeClass(http, id).then(refresh),
    shareMarks: async ({id, name, code}) =>
      shareFile({
        name: fileNameOf([name, code], 'csv'),
        mimeType: 'text/csv',
        bytes: await fetchMarksSheet(http, id, i18n.language),
      }),
  };
}

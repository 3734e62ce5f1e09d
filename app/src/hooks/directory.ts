import type {DirectoryEntry, DirectoryFilter} from '@plumbline/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {uniqBy} from 'es-toolkit';
import {fetchDirectoryPage} from '../api/directory/directoryApi';
import {useSession} from '../session/contexts';
import {FOLLOWS_WRITES} from '../session/queryCache';
import {useOnScreen} from './useOnScreen';

export function useDirectory(filter: DirectoryFilter): UseInfiniteQueryResult<DirectoryEntry[]> {
  const {http} = useSession();
  return useInfiniteQuery({
    queryKey: [FOLLOWS_WRITES, 'directory', filter],
    queryFn: ({pageParam}) => fetchDirectoryPage(http, filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({next}) => next,
    // A client who is renamed between two pages can be on both.
    select: ({pages}) =>
      uniqBy(
        pages.flatMap(({clients}) => clients),
        ({id}) => id,
      ),
    placeholderData: keepPreviousData,
    subscribed: useOnScreen(),
  });
}

import type {Stats, StatsQuery} from '@plumbline/core';
import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {orderBy} from 'es-toolkit';
import {fetchStats} from '../api/stats/statsApi';
import {useSession} from '../session/contexts';
import {FOLLOWS_WRITES, KEPT_OFFLINE} from '../session/queryCache';
import {useOnScreen} from './useOnScreen';

const STATS_KEY = [FOLLOWS_WRITES, 'stats'];
const PERIODS_KEPT = 6;
/** Colleagues' writes reach this phone by no other route. */
const REFRESH_MS = 60_000;

function answersNewestFirst(queryClient: QueryClient): Query[] {
  const answered = queryClient
    .getQueryCache()
    .findAll({queryKey: STATS_KEY, predicate: ({state}) => state.data !== undefined});
  return orderBy(answered, [({state}) => state.dataUpdatedAt], ['desc']);
}

export function useStats(query: StatsQuery): UseQueryResult<Stats> {
  const {http, queryClient} = useSession();
  return useQuery({
    queryKey: [...STATS_KEY, query],
    queryFn: async () => {
      const stats = await fetchStats(http, query);
      for (const old of answersNewestFirst(queryClient).slice(PERIODS_KEPT))
        if (!old.isActive()) queryClient.getQueryCache().remove(old);
      return stats;
    },
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_MS,
    subscribed: useOnScreen(),
    ...KEPT_OFFLINE,
  });
}

/** What the newest figures on this phone are about. */
export function useLastStatsQuery(): StatsQuery | undefined {
  const [newest] = answersNewestFirst(useSession().queryClient);
  return newest?.queryKey.at(-1) as StatsQuery | undefined;
}

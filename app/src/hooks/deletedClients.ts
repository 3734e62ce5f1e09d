import {belongsTo, type DeletedClient} from '@plumbline/core';
import {useQuery} from '@tanstack/react-query';
import {orderBy} from 'es-toolkit';
import {fetchColleaguesDeleted} from '../api/clients/deletedClientsApi';
import {useSession} from '../session/contexts';
import {FOLLOWS_WRITES} from '../session/queryCache';
import {useDeletedCharts} from './clients';
import {useMe} from './me';

/** The user's own from the phone and, for an admin, their colleagues' from the server. Latest first. */
export function useDeletedClients(): {
  clients: DeletedClient[];
  isLoading: boolean;
  lacksColleagues: boolean;
} {
  const {http} = useSession();
  const own = useDeletedCharts().map(({client}) => client);
  const {
    data = [],
    isLoading,
    isError,
  } = useQuery({
    queryKey: [FOLLOWS_WRITES, 'deleted-clients'],
    queryFn: () => fetchColleaguesDeleted(http),
    enabled: belongsTo(useMe().profile, 'admin'),
  });
  return {
    clients: orderBy([...own, ...data], ['deletedAt'], ['desc']),
    isLoading,
    lacksColleagues: isError,
  };
}

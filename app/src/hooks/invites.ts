import type {Invite} from '@plumbline/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {createInvite, fetchInvites, revokeInvite} from '../api/invites/invitesApi';
import {useSession} from '../session/contexts';
import {FOLLOWS_WRITES} from '../session/queryCache';
import {useOnScreen} from './useOnScreen';

const queryKey = [FOLLOWS_WRITES, 'invites'];

export function useInvites(): UseQueryResult<Invite[]> {
  const {http} = useSession();
  return useQuery({queryKey, queryFn: () => fetchInvites(http), subscribed: useOnScreen()});
}

export function useCreateInvite(): UseMutationResult<Invite, Error, Invite['role']> {
  const {http, queryClient} = useSession();
  return useMutation({
    mutationFn: role => createInvite(http, role),
    onSuccess: () => void queryClient.invalidateQueries({queryKey}),
  });
}

export function useRevokeInvite(): (code: string) => Promise<void> {
  const {http, queryClient} = useSession();
  // A code that cannot be revoked may just have brought in a colleague, so the staff is read again too.
  return code =>
    revokeInvite(http, code).finally(
      () => void queryClient.invalidateQueries({queryKey: [FOLLOWS_WRITES]}),
    );
}

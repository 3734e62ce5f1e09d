import {belongsTo, restCallFor, type StaffMember} from '@plumbline/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {sendWrite} from '../api/sync/syncApi';
import {fetchStaff, sendStaffCommand, type StaffCommand} from '../api/trainers/trainersApi';
import {useSession} from '../session/contexts';
import {FOLLOWS_WRITES, KEPT_OFFLINE} from '../session/queryCache';
import {useMe} from './me';
import {useOnScreen} from './useOnScreen';

/** Fetches for an admin only. */
export function useStaff(): UseQueryResult<StaffMember[]> {
  const {http} = useSession();
  return useQuery({
    queryKey: [FOLLOWS_WRITES, 'staff'],
    queryFn: () => fetchStaff(http),
    enabled: belongsTo(useMe().profile, 'admin'),
    subscribed: useOnScreen(),
    ...KEPT_OFFLINE,
  });
}

/** Empty until the list has come, and for anyone who is not, or no longer, the admin. */
export function useKnownStaff(): StaffMember[] {
  const {data = [], isEnabled} = useStaff();
  return isEnabled ? data : [];
}

interface StaffCommands {
  send: (trainerId: string, command: StaffCommand) => Promise<void>;
  reassign: (clientId: string, trainerId: string) => Promise<void>;
}

/** These need the network, and reject without it. */
export function useStaffCommands(): StaffCommands {
  const {http, engine, queryClient, sendAll} = useSession();

  async function run(command: () => Promise<void>): Promise<void> {
    // The admin's own unsent work would be refused once its client has moved.
    await sendAll();
    await command();
    await engine.refreshMe();
    void engine.sync();
    await queryClient.invalidateQueries({queryKey: [FOLLOWS_WRITES]});
  }

  return {
    send: (trainerId, command) => run(() => sendStaffCommand(http, trainerId, command)),
    reassign: (clientId, trainerId) =>
      run(() => sendWrite(http, restCallFor(clientId, {op: 'reassign', trainerId}), {})),
  };
}

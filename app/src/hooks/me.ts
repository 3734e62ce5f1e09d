import {dayIn, type Day, type Facility, type Me} from '@plumbline/core';
import {useSession} from '../session/contexts';
import {useAppSelector} from '../store/store';
import {useEveryMinute} from './useEveryMinute';

export function useMe(): Me {
  const {engine} = useSession();
  // Signing out empties the slice a moment before the signed-in screens unmount.
  return useAppSelector(state => state.session.me) ?? engine.me();
}

/** For staff screens, which nobody without a facility can reach. */
export function useFacility(): Facility {
  const {facility} = useMe();
  if (!facility) throw new Error('This screen needs a facility');
  return facility;
}

/** The facility's calendar day. It turns over at midnight while the screen is open. */
export function useToday(): Day {
  const {timeZone} = useFacility();
  return useEveryMinute(now => dayIn(now, timeZone));
}

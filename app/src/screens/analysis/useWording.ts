import {useMemo} from 'react';
import {useVoice} from '../../hooks/useVoice';
import {wordingFor, type Wording} from './wording';

/** Words for any finding or measurement, in the user's language and units. */
export function useWording(): Wording {
  const voice = useVoice();
  return useMemo(() => wordingFor(voice), [voice]);
}

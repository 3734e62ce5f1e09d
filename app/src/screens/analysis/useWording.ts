import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreference} from '../../hooks/preferences';
import {useFormat} from '../../hooks/useFormat';
import {wordingFor, type Wording} from './wording';

/** Words for any finding or measurement, in the user's language and units. */
export function useWording(): Wording {
  const {t} = useTranslation();
  const format = useFormat();
  const units = usePreference('units');
  return useMemo(() => wordingFor({t, format, units}), [t, format, units]);
}

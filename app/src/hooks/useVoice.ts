import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Voice} from '../screens/analysis/areaWording';
import {usePreference} from './preferences';
import {useFormat} from './useFormat';

export function useVoice(): Voice {
  const {t} = useTranslation();
  const format = useFormat();
  const units = usePreference('units');
  return useMemo(() => ({t, format, units}), [t, format, units]);
}

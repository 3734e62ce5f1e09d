import {statusOf, type Chart, type ClientStatus} from '@plumbline/core';
import {useMemo} from 'react';
import {useFacility, useToday} from '../../hooks/me';
import {perRecord} from '../../lib/perRecord';

/** Active or lapsed, worked out once a day for each unchanged chart. */
export function useStatusOf(): (chart: Chart) => ClientStatus {
  const {timeZone} = useFacility();
  const today = useToday();
  return useMemo(
    () => perRecord((chart: Chart) => statusOf(chart, timeZone, today)),
    [timeZone, today],
  );
}

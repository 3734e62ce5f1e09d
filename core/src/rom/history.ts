import {previousMeasurements} from '../progress/history';
import {newestFirst, type Assessment, type Bundle} from '../records';
import {ROM_TARGETS, type RomTarget} from './movements';

export interface RomHistory {
  /** The most recent earlier value under each measurement key. */
  values: ReturnType<typeof previousMeasurements>;
  /** What the visit before this one measured. */
  lastVisit: RomTarget[];
}

export const NO_ROM_HISTORY: RomHistory = {values: new Map(), lastVisit: []};

export function romHistoryBefore(bundle: Bundle, assessment: Assessment): RomHistory {
  const values = previousMeasurements(bundle, assessment);
  const [last] = [...values.values()].map(value => value.assessment).sort(newestFirst);
  const lastVisit = ROM_TARGETS.filter(
    ({key}) => last && values.get(key)?.assessment.id === last.id,
  );
  return {values, lastVisit};
}

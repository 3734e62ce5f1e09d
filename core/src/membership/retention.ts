import {clamp} from 'es-toolkit';
import {DAY_MS, type Instant} from '../calendar';
import {RETENTION_DAYS} from '../records';

/** The days, counting a started one, for which a deleted client can still be restored. */
export function daysLeftToRestore(deletedAt: Instant, now: number): number {
  const elapsed = Math.floor((now - Date.parse(deletedAt)) / DAY_MS);
  return clamp(RETENTION_DAYS - elapsed, 0, RETENTION_DAYS);
}

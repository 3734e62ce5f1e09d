import {clamp} from 'es-toolkit';
import type {z} from 'zod';
import {DAY_MS, type Instant} from '../calendar';
import {RETENTION_DAYS, clientSchema} from '../records';

export const deletedClientSchema = clientSchema.pick({
  id: true,
  name: true,
  deletedAt: true,
  deletionId: true,
});
export type DeletedClient = z.infer<typeof deletedClientSchema>;

/** The days, counting a started one, for which a deleted client can still be restored. */
export function daysLeftToRestore(deletedAt: Instant, now: number): number {
  const elapsed = Math.floor((now - Date.parse(deletedAt)) / DAY_MS);
  return clamp(RETENTION_DAYS - elapsed, 0, RETENTION_DAYS);
}

import {Refusal, applyChange, toInstant, withStatus, type Bundle, type Me} from '@plumbline/core';
import type {OutboxEntry} from './outboxEntry';

/** What one unsent write does to what the user sees. Throws a `Refusal` if it cannot apply. */
export function layOver(
  bundle: Bundle | null,
  entry: OutboxEntry,
  {profile, facility}: Me,
  acknowledged: boolean,
): Bundle | null {
  const {change, state} = entry;
  if (change.op === 'submit' || state === 'refused') return bundle;
  if (!facility) throw new Refusal('not_allowed');
  const changed = applyChange(bundle, change, {
    writeId: entry.id,
    actorId: profile.id,
    facilityId: facility.id,
    timeZone: facility.timeZone,
    at: toInstant(entry.editedAt),
  });
  if (change.op !== 'analyse' || acknowledged) return changed;
  // The findings are the phone's own until the server has answered.
  return withStatus(
    changed,
    state === 'failed' ? 'failed' : 'submitted',
    ({id}) => id === change.assessmentId,
  );
}

/** The server's copy with a lane's writes laid over it. */
export function overlay(
  copy: Bundle | null,
  lane: OutboxEntry[],
  me: Me,
  acknowledged: ReadonlySet<string>,
): Bundle | null {
  return lane.reduce((bundle, entry) => {
    try {
      return layOver(bundle, entry, me, acknowledged.has(entry.id));
    } catch (error) {
      // The record has gone or changed since. The server will say so when the write reaches it.
      if (error instanceof Refusal) return bundle;
      throw error;
    }
  }, copy);
}

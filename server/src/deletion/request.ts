import {
  Refusal,
  belongsTo,
  isStayingOn,
  toInstant,
  type DeletionRequest,
  type Instant,
} from '@plumbline/core';
import {and, eq, sql} from 'drizzle-orm';
import type {Caller} from '../auth/guard';
import {profiles} from '../auth/tables';
import type {Transaction} from '../db/database';
import {confirmPassword} from '../me/password';
import type {Services} from '../services';
import {lockStaff, passAdminRole, type Profile} from '../trainers/staff';

/** The successor takes over at once, so that they can move the old admin's clients in time. */
async function settleSuccession(
  tx: Transaction,
  staff: Profile[],
  leaverId: string,
  successorId: DeletionRequest['successorId'],
): Promise<void> {
  const isAdmin = staff.some(member => member.id === leaverId && belongsTo(member, 'admin'));
  const staying = staff.filter(member => member.id !== leaverId && isStayingOn(member));
  // Someone who named a successor expects the facility to go on, so a stale choice is refused.
  if (!isAdmin || (staying.length === 0 && !successorId)) return;
  const successor = staying.find(({id}) => id === successorId);
  if (!successor) throw new Refusal('successor_needed');
  await passAdminRole(tx, leaverId, successor.id);
}

/** Returns when removal was first asked for: asking again does not put it off. */
export async function requestDeletion(
  services: Services,
  caller: Caller,
  {password, successorId}: DeletionRequest,
): Promise<Instant> {
  await confirmPassword(services, caller, password);
  const now = toInstant(services.clock.now());
  return services.db.transaction(async tx => {
    if (caller.facilityId)
      await settleSuccession(tx, await lockStaff(tx, caller.facilityId), caller.id, successorId);
    const [profile] = await tx
      .update(profiles)
      .set({deletionRequestedAt: sql`coalesce(${profiles.deletionRequestedAt}, ${now})`})
      .where(eq(profiles.id, caller.id))
      .returning();
    if (!profile?.deletionRequestedAt) throw new Refusal('gone');
    return profile.deletionRequestedAt;
  });
}

export async function cancelDeletion({db}: Services, {id}: Caller): Promise<void> {
  // The sweep deactivates an account before it removes anything.
  const {rowCount} = await db
    .update(profiles)
    .set({deletionRequestedAt: null})
    .where(and(eq(profiles.id, id), profiles.active));
  if (!rowCount) throw new Refusal('gone');
}

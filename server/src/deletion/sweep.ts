import {ACCOUNT_REMOVAL_MS, attemptEach, belongsTo, isStayingOn, toInstant} from '@plumbline/core';
import {and, eq, inArray, lte, type SQL} from 'drizzle-orm';
import {sortBy} from 'es-toolkit';
import {accounts, profiles} from '../auth/tables';
import type {Transaction} from '../db/database';
import {touchFacility} from '../facilities/facilities';
import {facilities, invites} from '../facilities/tables';
import {purgeClients} from '../records/purgeClients';
import {assessments, bookings, clients} from '../records/tables';
import type {Services} from '../services';
import {lockStaff, passAdminRole, reviseClients, type Profile} from '../trainers/staff';

/**
 * The point of no return: shuts the user out and decides whether their facility outlives them.
 * Null if they cancelled at the last moment.
 */
async function shutOut(
  tx: Transaction,
  {id, facilityId}: Profile,
  isDue: SQL,
): Promise<{closingFacilityId: string | null} | null> {
  const staff = facilityId ? await lockStaff(tx, facilityId) : [];
  const [leaver] = await tx
    .update(profiles)
    .set({active: false})
    .where(and(eq(profiles.id, id), isDue))
    .returning();
  if (!leaver) return null;

  // Someone may have joined, or chosen to stay, since a lone admin asked. Their work must survive.
  const heir = sortBy(
    staff.filter(member => member.active && member.id !== id),
    [member => Number(isStayingOn(member)), member => member.lastActiveAt ?? ''],
  ).at(-1);
  if (heir && belongsTo(leaver, 'admin')) await passAdminRole(tx, id, heir.id);
  if (heir || !facilityId) return {closingFacilityId: null};
  await tx.delete(invites).where(eq(invites.facilityId, facilityId));
  return {closingFacilityId: facilityId};
}

/** Clients who were handed over keep this author's work, which is about to lose its name. */
async function reviseWorkOf(tx: Transaction, authorId: string): Promise<void> {
  const workedWith = tx
    .select({id: assessments.clientId})
    .from(assessments)
    .where(eq(assessments.trainerId, authorId))
    .union(
      tx.select({id: bookings.clientId}).from(bookings).where(eq(bookings.trainerId, authorId)),
    );
  await reviseClients(tx, inArray(clients.id, workedWith));
}

/** Its deactivated staff keep their accounts, and are free to join another. */
async function closeFacility(tx: Transaction, facilityId: string): Promise<void> {
  await tx
    .update(profiles)
    .set({facilityId: null, role: 'student', active: true})
    .where(eq(profiles.facilityId, facilityId));
  await tx.delete(facilities).where(eq(facilities.id, facilityId));
}

/** The account goes last, so the next sweep finishes a removal that was cut short. */
async function removeAccount(services: Services, profile: Profile, isDue: SQL): Promise<void> {
  const {db} = services;
  const outcome = await db.transaction(tx => shutOut(tx, profile, isDue));
  if (!outcome) return;
  const {closingFacilityId} = outcome;
  await purgeClients(
    services,
    closingFacilityId
      ? eq(clients.facilityId, closingFacilityId)
      : eq(clients.trainerId, profile.id),
  );
  await db.transaction(async tx => {
    if (profile.facilityId) await touchFacility(tx, profile.facilityId);
    await reviseWorkOf(tx, profile.id);
    await tx.delete(accounts).where(eq(accounts.id, profile.authId));
    if (closingFacilityId) await closeFacility(tx, closingFacilityId);
  });
}

/** Removes every account whose 30 days are up. One that fails does not hold up the rest. */
export async function sweepDeletedAccounts(services: Services): Promise<void> {
  const {db, clock} = services;
  const isDue = lte(profiles.deletionRequestedAt, toInstant(clock.now() - ACCOUNT_REMOVAL_MS));
  const due = await db.select().from(profiles).where(isDue);
  await attemptEach(due, profile => removeAccount(services, profile, isDue));
}

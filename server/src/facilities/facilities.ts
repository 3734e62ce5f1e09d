import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  Refusal,
  toInstant,
  type Facility,
  type FacilityPatch,
  type Invite,
  type Role,
} from '@plumbline/core';
import {and, desc, eq, gt, isNull} from 'drizzle-orm';
import {randomCode} from '../auth/secrets';
import {profiles} from '../auth/tables';
import type {Queryable, Transaction} from '../db/database';
import type {Services} from '../services';
import {followTimeZones} from './followTimeZones';
import {facilities, invites} from './tables';

/** Makes the phones of all its staff fetch `GET /me` again. */
export async function touchFacility(db: Queryable, facilityId: string): Promise<void> {
  await db.update(facilities).set({revision: randomUUID()}).where(eq(facilities.id, facilityId));
}

async function join(
  tx: Transaction,
  profileId: string,
  facilityId: string,
  role: Role,
): Promise<void> {
  const {rowCount} = await tx
    .update(profiles)
    .set({facilityId, role})
    .where(and(eq(profiles.id, profileId), isNull(profiles.facilityId)));
  if (!rowCount) throw new Refusal('already_in_facility');
  await touchFacility(tx, facilityId);
}

export function createFacility(
  {db, clock}: Services,
  adminId: string,
  details: Omit<Facility, 'id' | 'createdAt'>,
): Promise<Facility> {
  const facility = {id: randomUUID(), createdAt: toInstant(clock.now()), ...details};
  return db.transaction(async tx => {
    await tx.insert(facilities).values(facility);
    await join(tx, adminId, facility.id, 'admin');
    return facility;
  });
}

export async function updateFacility(
  services: Services,
  facilityId: string,
  patch: FacilityPatch,
): Promise<void> {
  await services.db
    .update(facilities)
    .set({...patch, revision: randomUUID()})
    .where(eq(facilities.id, facilityId));
  if (patch.timeZone) await followTimeZones(services, facilityId);
}

export function listInvites({db, clock}: Services, facilityId: string): Promise<Invite[]> {
  return db
    .select()
    .from(invites)
    .where(and(eq(invites.facilityId, facilityId), gt(invites.expiresAt, toInstant(clock.now()))))
    .orderBy(desc(invites.expiresAt));
}

export async function revokeInvite(
  {db}: Services,
  facilityId: string,
  code: string,
): Promise<void> {
  const {rowCount} = await db
    .delete(invites)
    .where(and(eq(invites.facilityId, facilityId), eq(invites.code, code)));
  // The admin must not believe that a code was stopped when someone has just used it.
  if (!rowCount) throw new Refusal('not_found');
}

export async function createInvite(
  {db, clock}: Services,
  facilityId: string,
  role: Invite['role'],
): Promise<Invite> {
  const invite = {
    code: randomCode(INVITE_CODE_LENGTH),
    role,
    expiresAt: toInstant(clock.now() + INVITE_DAYS * DAY_MS),
  };
  await db.insert(invites).values({...invite, facilityId});
  return invite;
}

export function redeemInvite(
  {db, clock}: Services,
  profileId: string,
  code: string,
): Promise<void> {
  return db.transaction(async tx => {
    const isLive = and(eq(invites.code, code), gt(invites.expiresAt, toInstant(clock.now())));
    const [invite] = await tx.select().from(invites).where(isLive);
    // The facility is locked before its invite, in the same order as when a facility is removed.
    if (invite) await join(tx, profileId, invite.facilityId, invite.role);
    const {rowCount: usedUp} = await tx.delete(invites).where(isLive);
    if (!invite || !usedUp) throw new Refusal('wrong_code', {code: 'wrong_code'});
  });
}

import {Refusal, belongsTo, isStayingOn, toInstant} from '@plumbline/core';
import {and, eq, gte, sql, type Column, type SQL} from 'drizzle-orm';
import type {StaffCaller} from '../auth/guard';
import {profiles} from '../auth/tables';
import type {Transaction} from '../db/database';
import {touchFacility} from '../facilities/facilities';
import {bookings, clients} from '../records/tables';
import type {Services} from '../services';
import {lockClients} from '../sync/lockClients';

export type Profile = typeof profiles.$inferSelect;

/** Reads a facility's staff in order to change them. Its row is held, so such changes take turns. */
export async function lockStaff(tx: Transaction, facilityId: string): Promise<Profile[]> {
  await touchFacility(tx, facilityId);
  return tx.select().from(profiles).where(eq(profiles.facilityId, facilityId));
}

const isAmong = (column: Column, ids: string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** Locks the clients who match and gives each a new revision, so that phones fetch them again. */
export async function reviseClients(
  tx: Transaction,
  matches: SQL,
  changed: {trainerId?: string} = {},
): Promise<string[]> {
  const ids = (await tx.select({id: clients.id}).from(clients).where(matches)).map(({id}) => id);
  await lockClients(tx, ids);
  const revised = await tx
    .update(clients)
    .set({...changed, revision: sql`gen_random_uuid()`})
    .where(and(isAmong(clients.id, ids), matches))
    .returning({id: clients.id});
  return revised.map(({id}) => id);
}

/** The old admin stays on as an instructor, and so keeps their clients and their classes. */
export async function passAdminRole(tx: Transaction, fromId: string, toId: string): Promise<void> {
  await tx.update(profiles).set({role: 'instructor'}).where(eq(profiles.id, fromId));
  await tx.update(profiles).set({role: 'admin'}).where(eq(profiles.id, toId));
}

export interface StaffChange {
  tx: Transaction;
  now: number;
  staff: Profile[];
  admin: Profile;
  trainer: Profile;
}

/** Runs an admin's change to one of their staff, all or nothing. */
export function changeStaff(
  {db, clock}: Services,
  caller: StaffCaller,
  trainerId: string,
  apply: (change: StaffChange) => Promise<void>,
): Promise<void> {
  return db.transaction(async tx => {
    const staff = await lockStaff(tx, caller.facilityId);
    const admin = staff.find(({id}) => id === caller.id);
    const trainer = staff.find(({id}) => id === trainerId);
    // The role may have been passed on while this request waited for its turn.
    if (!admin || !belongsTo(admin, 'admin')) throw new Refusal('not_allowed');
    if (!trainer) throw new Refusal('not_found');
    await apply({tx, now: clock.now(), staff, admin, trainer});
  });
}

/** Does to all a trainer's clients what `reassign` does to one. Deleted ones move too, to stay restorable. */
export async function handOver(
  {tx, now, staff, trainer}: StaffChange,
  trainerId: string,
): Promise<void> {
  const receiver = staff.find(({id}) => id === trainerId);
  if (!receiver || receiver === trainer || !isStayingOn(receiver))
    throw new Refusal('invalid', {trainerId: 'invalid'});
  const moved = await reviseClients(tx, eq(clients.trainerId, trainer.id), {trainerId});
  await tx
    .update(bookings)
    .set({trainerId})
    .where(
      and(
        isAmong(bookings.clientId, moved),
        eq(bookings.attendance, 'booked'),
        gte(bookings.start, toInstant(now)),
      ),
    );
}

export async function deactivate(change: StaffChange, handOverTo?: string | null): Promise<void> {
  const {tx, admin, trainer} = change;
  if (trainer === admin) throw new Refusal('successor_needed');
  if (handOverTo) await handOver(change, handOverTo);
  await tx.update(profiles).set({active: false}).where(eq(profiles.id, trainer.id));
}

export async function reactivate({tx, trainer}: StaffChange): Promise<void> {
  await tx.update(profiles).set({active: true}).where(eq(profiles.id, trainer.id));
}

export async function makeAdmin({tx, admin, trainer}: StaffChange): Promise<void> {
  if (!isStayingOn(trainer)) throw new Refusal('conflict');
  await passAdminRole(tx, admin.id, trainer.id);
}

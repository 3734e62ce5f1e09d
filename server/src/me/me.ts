import type {Me} from '@plumbline/core';
import {eq} from 'drizzle-orm';
import type {Caller} from '../auth/guard';
import {digestOf} from '../auth/secrets';
import {profiles} from '../auth/tables';
import type {Database, Queryable} from '../db/database';
import {exercises} from '../exercises/tables';
import {touchFacility} from '../facilities/facilities';

export function meRevisionOf({sessionId, ...standing}: Caller): string {
  return digestOf(JSON.stringify(standing));
}

export async function readMe(db: Queryable, caller: Caller): Promise<Me> {
  const {facility, sessionId, ...profile} = caller;
  const own = {revision: meRevisionOf(caller), profile, facility};
  if (!facility) return {...own, colleagues: [], exercises: []};
  return {
    ...own,
    colleagues: await db
      .select({id: profiles.id, displayName: profiles.displayName})
      .from(profiles)
      .where(eq(profiles.facilityId, facility.id))
      .orderBy(profiles.displayName),
    exercises: await db
      .select()
      .from(exercises)
      .where(eq(exercises.facilityId, facility.id))
      .orderBy(exercises.name),
  };
}

export function rename(db: Database, {id, facilityId}: Caller, displayName: string): Promise<void> {
  return db.transaction(async tx => {
    if (facilityId) await touchFacility(tx, facilityId);
    await tx.update(profiles).set({displayName}).where(eq(profiles.id, id));
  });
}

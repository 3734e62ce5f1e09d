import {randomUUID} from 'node:crypto';
import {
  MAX_FACILITY_EXERCISES,
  Refusal,
  type ExercisePatch,
  type FacilityExercise,
  type NewExercise,
} from '@plumbline/core';
import {and, eq} from 'drizzle-orm';
import type {Database} from '../db/database';
import {touchFacility} from '../facilities/facilities';
import {exercises} from './tables';

export function addExercise(
  db: Database,
  facilityId: string,
  {id = randomUUID(), ...fields}: NewExercise,
): Promise<FacilityExercise> {
  const isOurs = eq(exercises.facilityId, facilityId);
  return db.transaction(async tx => {
    // First, because its row lock makes two additions count one after the other.
    await touchFacility(tx, facilityId);
    const [exercise] = await tx
      .insert(exercises)
      .values({id, facilityId, ...fields})
      .onConflictDoUpdate({target: exercises.id, set: fields, setWhere: isOurs})
      .returning();
    if (!exercise) throw new Refusal('conflict');
    if ((await tx.$count(exercises, isOurs)) > MAX_FACILITY_EXERCISES)
      throw new Refusal('too_large');
    return exercise;
  });
}

export function changeExercise(
  db: Database,
  facilityId: string,
  id: string,
  patch: ExercisePatch,
): Promise<FacilityExercise> {
  return db.transaction(async tx => {
    await touchFacility(tx, facilityId);
    const [exercise] = await tx
      .update(exercises)
      // With the id, an empty patch is still a valid statement.
      .set({id, ...patch})
      .where(and(eq(exercises.id, id), eq(exercises.facilityId, facilityId)))
      .returning();
    if (!exercise) throw new Refusal('not_found');
    return exercise;
  });
}

import {randomUUID} from 'node:crypto';
import {
  Refusal,
  applyChange,
  dayIn,
  planImport,
  toInstant,
  type ImportChoices,
  type ImportPlan,
  type SheetRow,
} from '@plumbline/core';
import {eq, or, sql} from 'drizzle-orm';
import type {StaffCaller} from '../auth/guard';
import type {Database, Queryable} from '../db/database';
import {visibleClients} from '../directory/visibleClients';
import {insertBundles} from '../records/storeBundles';
import {clients} from '../records/tables';

export interface ImportRequest {
  caller: StaffCaller;
  sheet: SheetRow[];
  choices: ImportChoices;
  now: number;
}

export async function previewImport(
  db: Queryable,
  {caller, sheet, choices, now}: ImportRequest,
): Promise<ImportPlan> {
  const known = await db
    .select({name: clients.name, birthDate: clients.birthDate, deletedAt: clients.deletedAt})
    .from(clients)
    // The caller's own include those in Recently deleted.
    .where(or(visibleClients(caller), eq(clients.trainerId, caller.id)));
  return planImport(sheet, choices, known, dayIn(now, caller.facility.timeZone));
}

/** Adds the plan's new clients, all or none, and returns how many they are. */
export function importClients(db: Database, request: ImportRequest): Promise<number> {
  const {
    id: actorId,
    facilityId,
    facility: {timeZone},
  } = request.caller;
  const context = {
    writeId: randomUUID(),
    actorId,
    facilityId,
    timeZone,
    at: toInstant(request.now),
  };
  return db.transaction(async tx => {
    // One import at a time, so that a file sent twice finds its own first copy.
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${`import ${facilityId}`}, 0))`,
    );
    const {dayQuestion, rows} = await previewImport(tx, request);
    if (dayQuestion && !request.choices.dayOrder)
      throw new Refusal('invalid', {dayOrder: 'required'});
    const bundles = rows.flatMap(row =>
      row.outcome === 'new'
        ? [
            applyChange(
              null,
              {op: 'create', resource: 'clients', id: randomUUID(), fields: row.client},
              context,
            ),
          ]
        : [],
    );
    await insertBundles(tx, bundles, timeZone);
    return bundles.length;
  });
}

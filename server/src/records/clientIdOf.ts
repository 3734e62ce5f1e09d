import {Refusal, type Resource} from '@plumbline/core';
import {and, eq} from 'drizzle-orm';
import type {Queryable} from '../db/database';
import {recordMarks} from '../sync/tables';
import * as tables from './tables';

/** The client that a record is, or was, under. Records never move between clients. */
export async function clientIdOf(db: Queryable, resource: Resource, id: string): Promise<string> {
  if (resource === 'clients') return id;
  const table = tables[resource];
  const [owner] = await db
    .select({clientId: table.clientId})
    .from(table)
    .where(eq(table.id, id))
    .unionAll(
      db
        .select({clientId: recordMarks.clientId})
        .from(recordMarks)
        .where(and(eq(recordMarks.recordId, id), recordMarks.deleted)),
    );
  if (!owner) throw new Refusal('not_found');
  return owner.clientId;
}

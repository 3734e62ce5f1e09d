import {randomUUID} from 'node:crypto';
import {CHILD_RESOURCES, bodyOf, type Bundle, type Chart} from '@plumbline/core';
import {and, eq, inArray, sql, type SQL, type Table} from 'drizzle-orm';
import {chunk, difference, differenceBy, isEqual, mapKeys, memoize, snakeCase} from 'es-toolkit';
import type {Queryable} from '../db/database';
import {derivedColumnsOf} from './derivedColumns';
import {BODY_PARTS} from './readBundles';
import * as tables from './tables';

const {clients} = tables;
const ROWS_PER_INSERT = 5000;

const columnNameOf = memoize(snakeCase);

/** The rows travel as one JSON parameter, so the statement costs the same to build for any number. */
export function rowsAsTable(table: Table, rows: Record<string, unknown>[]): SQL {
  const json = JSON.stringify(rows.map(row => mapKeys(row, (_, field) => columnNameOf(field))));
  return sql`json_populate_recordset(null::${table}, ${json})`;
}

async function insertRows(
  db: Queryable,
  table: Table,
  rows: Record<string, unknown>[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await db.execute(sql`insert into ${table} select * from ${rowsAsTable(table, batch)}`);
  }
}

function clientRowOf(chart: Chart, timeZone: string): typeof clients.$inferSelect {
  return {
    ...chart.client,
    ...derivedColumnsOf(chart, timeZone),
    suggestion: chart.suggestion,
    revision: randomUUID(),
  };
}

/** Stores new clients with all their records. */
export async function insertBundles(
  db: Queryable,
  bundles: Bundle[],
  timeZone: string,
): Promise<void> {
  await insertRows(
    db,
    clients,
    bundles.map(bundle => clientRowOf(bundle, timeZone)),
  );
  for (const name of CHILD_RESOURCES) {
    await insertRows(
      db,
      tables[name],
      bundles.flatMap((bundle): Record<string, unknown>[] => bundle[name]),
    );
  }
  const bodies = bundles.flatMap(bundle => Object.entries(bundle.bodies));
  for (const part of BODY_PARTS) {
    await insertRows(
      db,
      tables[part],
      bodies.flatMap(([assessmentId, body]) => body[part].map(value => ({...value, assessmentId}))),
    );
  }
}

async function updateRecords(db: Queryable, before: Bundle, after: Bundle): Promise<void> {
  for (const name of CHILD_RESOURCES.filter(name => before[name] !== after[name])) {
    const table = tables[name];
    const stored: {id: string}[] = before[name];
    const wanted: {id: string}[] = after[name];
    const added = differenceBy(wanted, stored, ({id}) => id);
    const removedIds = differenceBy(stored, wanted, ({id}) => id).map(({id}) => id);
    if (removedIds.length > 0) await db.delete(table).where(inArray(table.id, removedIds));
    await insertRows(db, table, added);
    for (const {id, ...fields} of difference(wanted, [...stored, ...added])) {
      await db.update(table).set(fields).where(eq(table.id, id));
    }
  }
}

type BodyValue = {key: string} | {id: string};
const identityOf = (value: BodyValue): string => ('key' in value ? value.key : value.id);

function missingFrom(values: BodyValue[], others: BodyValue[]): BodyValue[] {
  const byIdentity = new Map(others.map(other => [identityOf(other), other]));
  return values.filter(value => !isEqual(value, byIdentity.get(identityOf(value))));
}

async function updateBodies(db: Queryable, before: Bundle, after: Bundle): Promise<void> {
  for (const [assessmentId, body] of Object.entries(after.bodies)) {
    const stored = bodyOf(before, assessmentId);
    for (const part of BODY_PARTS.filter(part => stored[part] !== body[part])) {
      const table = tables[part];
      const stale = missingFrom(stored[part], body[part]).map(identityOf);
      if (stale.length > 0) {
        await db
          .delete(table)
          .where(
            and(
              eq(table.assessmentId, assessmentId),
              inArray('key' in table ? table.key : table.id, stale),
            ),
          );
      }
      await insertRows(
        db,
        table,
        missingFrom(body[part], stored[part]).map(value => ({...value, assessmentId})),
      );
    }
  }
}

/** Writes the rows that differ and gives the client a new revision. The caller holds the client's lock. */
export async function updateBundle(
  db: Queryable,
  before: Bundle,
  after: Bundle,
  timeZone: string,
): Promise<void> {
  await updateRecords(db, before, after);
  await updateBodies(db, before, after);
  const {id, ...row} = clientRowOf(after, timeZone);
  await db.update(clients).set(row).where(eq(clients.id, id));
}

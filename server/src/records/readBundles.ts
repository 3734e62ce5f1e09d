import {
  CHILD_RESOURCES,
  RESOURCES,
  Refusal,
  assessmentBodySchema,
  mayReadClient,
  type Actor,
  type AssessmentBody,
  type Bundle,
} from '@plumbline/core';
import {getTableColumns, getTableName, sql, type Table} from 'drizzle-orm';
import {snakeCase} from 'es-toolkit';
import type {z} from 'zod';
import type {Queryable} from '../db/database';
import * as tables from './tables';

const {clients} = tables;

export const BODY_PARTS = Object.keys(assessmentBodySchema.shape) as (keyof AssessmentBody)[];

// PostgreSQL builds each bundle's JSON in one statement. One statement is one snapshot, so the
// records always match their revision. The text below is made from our own schemas, never from input.

/** A record's fields, named as in core. Rows turn into JSON about twice as fast as built objects do. */
function fieldsSql(table: Table, schema: z.ZodObject): string {
  const columns = getTableColumns(table);
  const fields = Object.keys(schema.shape).map(field => {
    const column = `${getTableName(table)}."${snakeCase(field)}"`;
    const isInstant = columns[field]?.getSQLType().startsWith('timestamp');
    return `${isInstant ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : column} as "${field}"`;
  });
  return fields.join(', ');
}

/** A name and its list, as arguments for `json_build_object`. */
function listSql(name: keyof typeof tables, schema: z.ZodObject, belongs: string): string {
  const order = 'key' in schema.shape ? 'key' : 'id';
  const rows = `select ${fieldsSql(tables[name], schema)} from ${getTableName(tables[name])} where ${belongs}`;
  return `'${name}', (select coalesce(json_agg(item order by ${order}::text collate "C"), '[]') from (${rows}) item)`;
}

const BODY_SQL = BODY_PARTS.map(part =>
  listSql(part, assessmentBodySchema.shape[part].element, 'assessment_id = assessments.id'),
).join(', ');
const LISTS_SQL = CHILD_RESOURCES.map(name =>
  listSql(name, RESOURCES[name].record, 'client_id = clients.id'),
).join(', ');

const bundleJson = sql<string>`json_build_object(
  'revision', clients.revision,
  'client', (select to_json(client) from (select ${sql.raw(fieldsSql(clients, RESOURCES.clients.record))}) client),
  'suggestion', clients.suggestion,
  ${sql.raw(LISTS_SQL)},
  'bodies', (
    select coalesce(json_object_agg(assessments.id, json_build_object(${sql.raw(BODY_SQL)})), '{}')
    from assessments
    where client_id = clients.id and coalesce(id = any(${sql.placeholder('bodyIds')}::uuid[]), true)
  ))::text`;

export type StoredBundle = Bundle & {revision: string};

export interface BundleRow {
  facilityId: string;
  trainerId: string;
  json: string;
}

/** Which assessments' contents to read. */
export type BodyChoice = 'all' | string[];

/** Bundles as JSON text, which a route can send on without parsing. It checks no access. */
export function readBundleRows(
  db: Queryable,
  clientIds: string[],
  bodies: BodyChoice = 'all',
): Promise<BundleRow[]> {
  return db
    .select({facilityId: clients.facilityId, trainerId: clients.trainerId, json: bundleJson})
    .from(clients)
    .where(sql`clients.id = any(${sql.placeholder('clientIds')}::uuid[])`)
    .prepare('read_bundles')
    .execute({clientIds, bodyIds: bodies === 'all' ? null : bodies});
}

export async function readBundle(
  db: Queryable,
  clientId: string,
  bodies?: BodyChoice,
): Promise<StoredBundle | null> {
  const [row] = await readBundleRows(db, [clientId], bodies);
  return row ? (JSON.parse(row.json) as StoredBundle) : null;
}

/** Answers the same for a client that is missing and one that is not the caller's to see. */
export async function readBundleAs(
  db: Queryable,
  actor: Actor,
  clientId: string,
  bodies?: BodyChoice,
): Promise<StoredBundle> {
  const bundle = await readBundle(db, clientId, bodies);
  if (!bundle || !mayReadClient(actor, bundle.client)) throw new Refusal('not_found');
  return bundle;
}

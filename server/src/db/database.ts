import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

export type Database = NodePgDatabase & {$client: pg.Pool};
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const MIGRATION_LOCK = 7_586_254;

export function openDatabase(url: string, poolSize = 10): Database {
  const pool = new pg.Pool({connectionString: url, max: poolSize, connectionTimeoutMillis: 10_000});
  // A cut connection fails the query that is using it, and the pool opens another. Without these
  // listeners the same event would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  return drizzle({client: pool, casing: 'snake_case'});
}

/** Safe when several processes start at once: the others wait, then find nothing left to do. */
export async function migrateDatabase(db: Database, migrationsFolder: string): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({client}), {migrationsFolder});
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

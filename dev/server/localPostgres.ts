import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const SOCKET_FOLDER = '/var/run/postgresql';

/** Something that the developer must put right, said in one line with its cure. */
export class SetupProblem extends Error {}

export function devDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socket = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? `?host=${SOCKET_FOLDER}` : '';
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/plumbline_dev${socket}`;
}

/** The address of another database on the same server. */
export function siblingUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function explain(error: unknown, {host, port, user}: pg.Client): unknown {
  switch ((error as {code?: string}).code) {
    case 'ECONNREFUSED':
    case 'ENOENT':
    case 'ENOTFOUND':
      return new SetupProblem(
        `No PostgreSQL answers at ${host}:${port}. Start it, or set DATABASE_URL to one that runs.`,
      );
    case '28000':
    case '28P01':
      return new SetupProblem(
        `PostgreSQL does not let "${user}" in. Run "sudo -u postgres createuser --createdb ${user}", or set DATABASE_URL with a role and its password.`,
      );
    case '42501':
      return new SetupProblem(
        `The role "${user}" may not create databases. Run: sudo -u postgres psql -c 'alter role "${user}" createdb'`,
      );
    default:
      return error;
  }
}

/** Runs a task on the `postgres` database, from which others are made and dropped. */
export async function withMaintenanceClient<T>(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({connectionString: siblingUrl(databaseUrl, 'postgres')});
  try {
    await client.connect();
    return await task(client);
  } catch (error) {
    // The driver raises its own error, with no code, when the server wants a password and it has none.
    throw explain(
      error instanceof Error && error.message.startsWith('SASL') ? {code: '28P01'} : error,
      client,
    );
  } finally {
    await client.end();
  }
}

export async function databaseExists(client: pg.Client, name: string): Promise<boolean> {
  return Boolean(
    (await client.query('select from pg_database where datname = $1', [name])).rowCount,
  );
}

export async function createDatabase(
  client: pg.Client,
  name: string,
  template = 'template0',
): Promise<void> {
  await client.query(
    `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`,
  );
}

export function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return withMaintenanceClient(databaseUrl, async client => {
    if (!(await databaseExists(client, name))) await createDatabase(client, name);
  });
}

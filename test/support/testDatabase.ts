import {randomBytes} from 'node:crypto';
import {digestOf} from '@plumbline/server/auth/secrets';
import {migrateDatabase, openDatabase} from '@plumbline/server/db/database';
import {MIGRATIONS_FOLDER} from '@plumbline/server/migrationsFolder';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {
  createDatabase,
  databaseExists,
  devDatabaseUrl,
  siblingUrl,
  withMaintenanceClient,
} from '../../dev/server/localPostgres';

const TEMPLATE_PREFIX = 'plumbline_template_';
const TEMPLATE_LOCK = 7_586_255;

const newName = () => `plumbline_test_${randomBytes(6).toString('hex')}`;

/** A migrated database to clone. It is named after the migrations, so it is made once for each schema. */
async function ensureTemplate(client) {
  const hashes = readMigrationFiles({migrationsFolder: MIGRATIONS_FOLDER}).map(({hash}) => hash);
  const template = TEMPLATE_PREFIX + digestOf(hashes.join()).slice(0, 12);
  if (await databaseExists(client, template)) return template;

  const outdated = await client.query(
    'select datname from pg_database where starts_with(datname, $1) and datdba = current_user::regrole',
    [TEMPLATE_PREFIX],
  );
  for (const {datname} of outdated.rows) await client.query(`drop database "${datname}"`);
  const draft = newName();
  await createDatabase(client, draft);
  const db = openDatabase(siblingUrl(devDatabaseUrl(), draft));
  await migrateDatabase(db, MIGRATIONS_FOLDER);
  await db.$client.end();
  await client.query(`alter database "${draft}" rename to "${template}"`);
  return template;
}

/** A database of the test's own, on the same PostgreSQL that `npm run dev` uses. */
export async function createTestDatabase({migrated = true} = {}) {
  const name = newName();
  await withMaintenanceClient(devDatabaseUrl(), async client => {
    await client.query('select pg_advisory_lock($1)', [TEMPLATE_LOCK]);
    await createDatabase(client, name, migrated ? await ensureTemplate(client) : undefined);
  });
  return {
    url: siblingUrl(devDatabaseUrl(), name),
    drop: () =>
      withMaintenanceClient(devDatabaseUrl(), client =>
        client.query(`drop database "${name}" with (force)`),
      ),
  };
}

import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {buildServer} from '@plumbline/server/buildServer';
import {migrateDatabase, openDatabase} from '@plumbline/server/db/database';
import {startHourlySweep} from '@plumbline/server/jobs/sweep';
import type {Mailer} from '@plumbline/server/mail/mailer';
import {diskMediaStore} from '@plumbline/server/media/mediaStore';
import {MIGRATIONS_FOLDER} from '@plumbline/server/migrationsFolder';
import type {Services} from '@plumbline/server/services';
import {retry} from 'es-toolkit';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../demo/logins';
import {seedDemo} from '../demo/seedDemo';
import {allowBrowser} from './allowBrowser';
import {projectPath, startExpo} from './expo';
import {SetupProblem, devDatabaseUrl, ensureDatabase} from './localPostgres';

const webPort = process.env.WEB_PORT ?? '8081';
const webUrl = `http://localhost:${webPort}`;

const printingMailer: Mailer = {
  send: ({to, subject, text}) =>
    Promise.resolve(console.log(`\nMail to ${to}: ${subject}\n${text}\n`)),
};

async function startApi(): Promise<string> {
  const databaseUrl = devDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const services: Services = {
    db: openDatabase(databaseUrl),
    media: diskMediaStore(process.env.MEDIA_DIR ?? projectPath('.data/media')),
    mailer: printingMailer,
    clock: Date,
    // Sign-ins outlive a restart all the same: the app renews its token from the database.
    auth: {tokenSecret: randomBytes(32).toString('hex')},
  };
  await migrateDatabase(services.db, MIGRATIONS_FOLDER);
  await seedDemo(services);
  const api = await buildServer(services, {
    log: {level: 'warn'},
    prepare: server => allowBrowser(server, [webUrl, `http://127.0.0.1:${webPort}`]),
  });
  startHourlySweep(services, api.log);
  const port = Number(process.env.PORT ?? 4000);
  return api.listen({host: '127.0.0.1', port}).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new SetupProblem(`Port ${port} is taken. Stop what uses it, or set PORT and WEB_PORT.`)
      : error;
  });
}

async function main(): Promise<void> {
  const apiUrl = await startApi();
  const metro = startExpo('dev', ['start', '--localhost', '--port', webPort], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());
  void once(metro, 'exit').then(() => process.exit(metro.exitCode ?? 0));

  await retry(() => fetch(webUrl), {retries: 240, delay: 500});
  const logins = Object.entries(DEMO_LOGINS).map(
    ([role, {email}]) => `  ${role.padEnd(11)}${email}`,
  );
  console.log(
    [
      `\nPlumbline is at ${webUrl} (API ${apiUrl})`,
      `Test logins, password ${DEMO_PASSWORD}:`,
      ...logins,
      '',
    ].join('\n'),
  );
}

await main().catch((error: unknown) => {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
});

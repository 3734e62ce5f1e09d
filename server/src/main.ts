import {buildServer} from './buildServer';
import {migrateDatabase, openDatabase} from './db/database';
import {requireTls} from './http/requireTls';
import {startHourlySweep} from './jobs/sweep';
import {smtpMailer} from './mail/mailer';
import {diskMediaStore} from './media/mediaStore';
import {MIGRATIONS_FOLDER} from './migrationsFolder';
import type {Services} from './services';
import {readSettings, type Settings} from './settings';

/** How long requests under way get to finish after SIGTERM. A phone repeats any that is cut. */
const DRAIN_MS = 25_000;

async function serve(settings: Settings): Promise<void> {
  const services: Services = {
    db: openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    media: diskMediaStore(settings.MEDIA_DIR),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: Date,
    auth: {tokenSecret: settings.TOKEN_SECRET},
  };
  await migrateDatabase(services.db, MIGRATIONS_FOLDER);

  const api = await buildServer(services, {
    https: settings.TLS_CERT_FILE
      ? {cert: settings.TLS_CERT_FILE, key: settings.TLS_KEY_FILE}
      : undefined,
    trustedProxies: settings.TRUSTED_PROXIES,
    log: {level: settings.LOG_LEVEL},
    prepare: requireTls,
  });
  const stopSweeping = startHourlySweep(services, api.log);

  async function drain(): Promise<void> {
    // A kept-alive connection turns idle once its last answer is sent, and would hold the close.
    setInterval(() => api.server.closeIdleConnections(), 100).unref();
    setTimeout(() => api.server.closeAllConnections(), DRAIN_MS).unref();
    await Promise.all([api.close(), stopSweeping()]);
    await services.db.$client.end();
  }
  let draining: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.once(signal, () => void (draining ??= drain()));

  await api.listen({host: settings.HOST, port: settings.PORT});
}

function refuseToStart(problems: string[]): never {
  console.error(['Plumbline cannot start:', ...problems].join('\n- '));
  process.exit(1);
}

const read = readSettings(process.env);
if ('problems' in read) refuseToStart(read.problems);
await serve(read.settings).catch((error: NodeJS.ErrnoException) =>
  refuseToStart([error.message || String(error.code)]),
);

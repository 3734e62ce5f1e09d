import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildServer, type HttpOptions} from '@plumbline/server/buildServer';
import {openDatabase} from '@plumbline/server/db/database';
import {refusalFor} from '@plumbline/server/http/errors';
import type {Mail} from '@plumbline/server/mail/mailer';
import {diskMediaStore} from '@plumbline/server/media/mediaStore';
import type {Services} from '@plumbline/server/services';
import {apiClient, newAdmin, signUp} from './apiClient';
import {createTestDatabase} from './testDatabase';

/** Runs on like a real clock, from wherever a test has put it. */
export function testClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance: (ms: number) => void (offset += ms),
    set: (moment: string | number) => void (offset = new Date(moment).getTime() - Date.now()),
    reset: () => void (offset = 0),
  };
}

/** The real server on a loopback port, with a database and a media folder of its own. */
export async function startTestServer(
  {prepare, ...http}: HttpOptions = {},
  overrides: Partial<Services> = {},
) {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'plumbline-media-'));
  const clock = testClock();
  const mailbox: Mail[] = [];
  const services: Services = {
    db: openDatabase(database.url, 6),
    media: diskMediaStore(mediaDir),
    mailer: {send: async mail => void mailbox.push(mail)},
    clock,
    auth: {tokenSecret: randomUUID(), hashCost: {memoryCost: 64, timeCost: 1}},
    ...overrides,
  };

  const build = () =>
    buildServer(services, {
      ...http,
      prepare: async server => {
        // The server's own log leaves out error messages, which a failing test needs.
        server.addHook('onError', async (_request, _reply, error) => {
          if (refusalFor(error).status >= 500 && !http.log) console.error(error);
        });
        await prepare?.(server);
      },
    });
  const close = async () => {
    const closing = api.close();
    api.server.closeAllConnections();
    await closing;
  };

  let api = await build();
  const url = await api.listen({host: '127.0.0.1', port: 0});

  return {
    url,
    databaseUrl: database.url,
    services,
    clock,
    mailbox,
    mediaDir,
    anonymous: apiClient(url),
    query: async (text: string, values?: unknown[]) =>
      (await services.db.$client.query(text, values)).rows,
    signUp: (displayName?: string) => signUp(url, displayName),
    newAdmin: (facility?: object, displayName?: string) => newAdmin(url, facility, displayName),
    restart: async () => {
      await close();
      api = await build();
      await api.listen({host: '127.0.0.1', port: Number(new URL(url).port)});
    },
    stop: async () => {
      await close();
      await services.db.$client.end();
      await Promise.all([database.drop(), rm(mediaDir, {recursive: true, force: true})]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

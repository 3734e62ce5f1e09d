import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {Page} from '@playwright/test';
import Fastify from 'fastify';
import {projectPath, runExpo} from '../../dev/server/expo';
import type {TestUser} from './apiClient';

export const PHONE_VIEWPORT = {width: 390, height: 844};

export function chromiumOptions() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  // The browser may reach this machine and nothing else.
  return {
    executablePath,
    args: [
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}

/** Serves a minified export of the dev entry, unless WEB_URL names one that is being served already. */
export async function serveWebApp() {
  if (process.env.WEB_URL) return {url: process.env.WEB_URL, stop: async () => undefined};
  await runExpo('dev', ['export', '--platform', 'web', '--output-dir', 'dist']);
  const server = Fastify({forceCloseConnections: true}).register(fastifyStatic, {
    root: projectPath('dev/dist'),
  });
  return {url: await server.listen({host: '127.0.0.1', port: 0}), stop: () => server.close()};
}

/** Opens the app against an API, signed in as `user` if there is one. */
export async function openWebApp(page: Page, webUrl: string, apiUrl: string, user?: TestUser) {
  const signIn = user && JSON.stringify({userId: user.id, ...(await user.newTokens())});
  await page.addInitScript(
    ([apiUrl, signIn]) => {
      // Only on the first load: a reload must find whatever the app has stored since.
      if (window !== window.top || sessionStorage.getItem('bench.apiUrl')) return;
      sessionStorage.setItem('bench.apiUrl', apiUrl);
      if (signIn) sessionStorage.setItem('secure-store', signIn);
    },
    [apiUrl, signIn],
  );
  await page.goto(webUrl);
}

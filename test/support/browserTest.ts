import {test as base, expect, type BrowserContextOptions} from '@playwright/test';
import {allowBrowser} from '../../dev/server/allowBrowser';
import type {TestUser} from './apiClient';
import {phoneOn, type Phone} from './phone';
import {startTestServer, type TestServer} from './testServer';
import {openWebApp} from './webApp';

export {expect};

// Chromium logs every refused or failed request, which tests provoke on purpose.
const NETWORK_NOISE = /^Failed to load resource/;

export const test = base.extend<
  {
    admin: TestUser;
    clientId: string;
    openApp: (user?: TestUser, options?: BrowserContextOptions) => Promise<Phone>;
  },
  {server: TestServer}
>({
  server: [
    async ({browserName: _}, use) => {
      const server = await startTestServer({
        prepare: api => allowBrowser(api, [process.env.WEB_URL]),
      });
      await use(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  /** The admin of a facility that is this test's alone. */
  admin: async ({server}, use) => use(await server.newAdmin()),

  /** The admin's client, Min-jun Park. */
  clientId: async ({admin}, use) => use(await admin.addClient()),

  /** Each call is another phone. A console error on any of them fails the test. */
  openApp: async ({browser, server}, use) => {
    const errors: string[] = [];
    const contexts = [];
    await use(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack));
      page.on('console', message => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
          errors.push(message.text());
      });
      await openWebApp(page, process.env.WEB_URL, server.url, user);
      return phoneOn(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    server.clock.reset();
    expect(errors, 'console errors').toEqual([]);
  },
});

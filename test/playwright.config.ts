import {defineConfig} from '@playwright/test';
import {PHONE_VIEWPORT, chromiumOptions} from './support/webApp';

export default defineConfig({
  globalSetup: './support/playwrightSetup.ts',
  reporter: 'list',
  // One more than two cores, since a test spends part of its time waiting on sensors and timers.
  workers: 3,
  timeout: 120_000,
  expect: {timeout: 15_000},
  forbidOnly: Boolean(process.env.CI),
  use: {
    launchOptions: chromiumOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'flows', testDir: 'browser'},
    {
      name: 'axe',
      testDir: 'tours',
      testMatch: '*.tour.ts',
      metadata: {schemes: [], checksAccess: true},
    },
  ],
});

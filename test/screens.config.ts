import {defineConfig} from '@playwright/test';
import browserTests from './playwright.config';

const schemes = ['dark', 'light'];

export default defineConfig({
  ...browserTests,
  testDir: 'tours',
  testMatch: '*.tour.ts',
  timeout: 240_000,
  projects: [
    {name: 'phone', metadata: {schemes, checksAccess: true}},
    {
      name: 'small-korean',
      metadata: {schemes},
      use: {viewport: {width: 360, height: 640}, locale: 'ko-KR'},
    },
    {name: 'small', metadata: {schemes: ['light']}, use: {viewport: {width: 360, height: 640}}},
    {name: 'tablet', metadata: {schemes}, use: {viewport: {width: 820, height: 1180}}},
  ],
});

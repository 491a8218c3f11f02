import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './support/findChromiumPath';
import { API_PORT, METRO_PORT, PREVIEW_URL } from './support/servers';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export default defineConfig({
  outputDir: '../test-results',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots-light', testDir: 'screenshots', use: { colorScheme: 'light' } },
    { name: 'screenshots-dark', testDir: 'screenshots', use: { colorScheme: 'dark' } },
    {
      name: 'screenshots-small-pt',
      testDir: 'screenshots',
      use: { viewport: SMALL_PHONE_VIEWPORT, locale: 'pt-BR' },
    },
  ],
  webServer: {
    command: `npm run dev -- --localhost --api-port ${API_PORT} --metro-port ${METRO_PORT}`,
    cwd: '..',
    url: PREVIEW_URL,
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    env: {
      EXPO_OFFLINE: '1',
      DEV_DATA_DIRECTORY: path.join(__dirname, '../test-results/api-data'),
    },
  },
});

import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium.mjs';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: true,
  reporter: 'list',
  webServer: { command: `sirv dist --host 127.0.0.1 --port ${port} --quiet`, port },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['notifications'],
    actionTimeout: 15_000,
    launchOptions,
  },
  projects: [
    { name: 'checks', testDir: 'e2e' },
    {
      name: 'screenshots',
      testDir: 'scripts',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});

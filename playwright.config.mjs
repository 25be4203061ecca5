import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/browser.mjs';

const PORT = Number(process.env.TEST_PORT ?? 4817);

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,

  // The tests mostly wait, for holds and slides, so the usual half would leave cores idle.
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 8000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 10_000,
    launchOptions
  },
  webServer: { command: `npx sirv dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT }
});

import { defineConfig } from '@playwright/test';

import { launchOptions } from '../support/chromium';

export default defineConfig({
  testMatch: '*.journey.ts',
  outputDir: '../../test-results',
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  // A journey that passes only on its second try is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Installing it stores the whole app, which takes longer than most journeys.
    // Those that open the app offline allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});

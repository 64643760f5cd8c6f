import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/chromium.mjs';

// Workers load this file again and inherit the value. Concurrent runs would otherwise clear each other's output.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  globalSetup: './test/browser/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  // Server and domain code runs as in production, without Playwright's Babel transform.
  build: { external: ['**/server/**', '**/packages/**'] },
  use: {
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    // Far from Korea, so that a date computed in device time fails a test.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 390, height: 844 },
    // Requests that a service worker answers bypass `page.route`.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});

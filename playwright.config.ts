import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/prerequisites/findChromium';

// The fake CRMs seed today's tasks and events in the time zone of the test process.
process.env.TZ = 'America/Los_Angeles';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/buildPreview.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    viewport: { width: 1180, height: 900 },
    locale: 'en-US',
    timezoneId: process.env.TZ,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});

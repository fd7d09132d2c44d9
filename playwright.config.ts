import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/prerequisites/findChromium';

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
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});

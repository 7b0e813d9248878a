import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/browser/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  // A function's first call on the emulator takes seconds.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});

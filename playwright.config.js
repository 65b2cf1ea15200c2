import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/web',
  testMatch: '**/*.spec.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-US',
    viewport: { width: 1360, height: 760 },
    contextOptions: { reducedMotion: 'reduce' },
  },
});

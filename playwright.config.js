import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/support/chromium.js';
import { MAX_WORKER_COUNT } from './test/support/workers.js';

export default defineConfig({
  testDir: 'test/web',
  testMatch: '**/*.spec.js',
  // Node runs the server's modules as they are, so Playwright need not transpile them.
  build: { external: ['**/common/**', '**/dev/**', '**/server/**'] },
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: MAX_WORKER_COUNT,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    // A test's page closes before optimized code repays its compilation.
    launchOptions: getChromiumLaunchOptions(['--js-flags=--no-maglev --no-turbofan']),
    locale: 'en-US',
    viewport: { width: 1360, height: 760 },
    contextOptions: { reducedMotion: 'reduce' },
  },
});

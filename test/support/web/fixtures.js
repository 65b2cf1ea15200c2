import { test as baseTest, expect } from '@playwright/test';

import { SESSION_COOKIE } from '../../../server/src/infrastructure/http/access.js';
import { startTestServer } from '../server.js';
import { reuseThreadPool } from '../threadPools.js';

export { expect };

/** Gives the browser context of `page` the session of `staffUser`, such as `server.admin`. */
function signIn(page, server, staffUser) {
  const cookie = { name: SESSION_COOKIE, value: staffUser.sessionToken, url: server.url };
  return page.context().addCookies([cookie]);
}

/** Opens a console page as `staffUser`, and waits for its socket. */
export async function openConsolePage(page, server, path, staffUser) {
  await signIn(page, server, staffUser);
  await page.goto(`/console${path}`);
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
}

/**
 * Each test gets its own `server`, started with `serverOptions`, as the base URL of `page`. It fails
 * on an uncaught error in a page.
 */
export const test = baseTest.extend({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provideFixture) => {
    const services = { createThreadPool: reuseThreadPool, ...serverOptions.services };
    const server = await startTestServer({ ...serverOptions, services });
    await provideFixture(server);
    await server.stop();
  },

  baseURL: ({ server }, provideFixture) => provideFixture(server.url),

  context: async ({ context }, provideFixture) => {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
    await provideFixture(context);
    expect(pageErrors).toEqual([]);
  },

  /** `openConsole(path, staffUser)` opens a console page and waits for its socket. */
  openConsole: ({ page, server }, provideFixture) =>
    provideFixture((path = '/', staffUser = server.dispatcher) =>
      openConsolePage(page, server, path, staffUser)
    ),
});

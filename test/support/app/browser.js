import { nodeRequire } from './nodeRequire.js';
import { server } from './server.js';
import { DISPATCHER_LOGIN } from '../../../dev/logins.js';
import { getChromiumLaunchOptions } from '../chromium.js';

let browser;

beforeAll(async () => {
  browser = await nodeRequire('@playwright/test').chromium.launch(getChromiumLaunchOptions());
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(() => browser.close());

/**
 * Returns a Playwright page at `url`, which may be a path on the test's server. The server serves
 * the pages of the last `npm run build`.
 */
export async function openPage(url, contextOptions) {
  const page = await browser.newPage({ baseURL: server.url, locale: 'en-US', ...contextOptions });
  await page.goto(url);
  return page;
}

export async function signInAsDispatcher(page) {
  await page.getByLabel('Email').fill(DISPATCHER_LOGIN.email);
  await page.getByLabel(/^Password/).fill(DISPATCHER_LOGIN.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Returns a page of the console, signed in as the dispatcher. */
export async function openConsole() {
  const page = await openPage('/console');
  await signInAsDispatcher(page);
  await page.getByRole('navigation').waitFor();
  return page;
}

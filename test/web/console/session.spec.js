import { MINUTE_MS } from '@quadlight/common/time.js';
import { TOTP } from 'otpauth';

import { DISPATCHER_LOGIN } from '../../../dev/logins.js';
import { createSecondFactor } from '../../../server/src/infrastructure/adapters/secondFactor.js';
import { ALERT_TITLE, fillAlert } from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton, getField } from '../../support/web/locators.js';
import { setVisibility } from '../../support/web/visibility.js';

async function submitLogin(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function endDispatcherSessions(server) {
  for (const isDisabled of [true, false]) {
    await server.admin.patch(`/staff/users/${server.dispatcher.id}`, { isDisabled });
  }
}

test('signing in opens the page that was requested', async ({ page }) => {
  await page.goto('/console/tips');

  await submitLogin(page, DISPATCHER_LOGIN);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Tips');
});

test('a wrong password is explained and keeps the email', async ({ page }) => {
  await page.goto('/console');

  await submitLogin(page, { ...DISPATCHER_LOGIN, password: 'not the password' });

  await expect(page.getByRole('alert')).toContainText('do not match');
  await expect(page.getByLabel('Email')).toHaveValue(DISPATCHER_LOGIN.email);
});

test('the sign-in page links to the password reset', async ({ page }) => {
  await page.goto('/console');

  await page.getByRole('link', { name: 'Forgot password?' }).click();

  await expect(page).toHaveURL('/console/forgot-password');
  await expect(page.getByRole('heading', { level: 1 })).toContainText('password');
});

test.describe('with the real second factor', () => {
  test.use({ serverOptions: { services: { secondFactor: createSecondFactor() } } });

  async function submitCode(page, code) {
    await page.goto('/console');
    await submitLogin(page, DISPATCHER_LOGIN);
    await getField(page, 'Verification code').fill(code);
    await getButton(page, 'Sign in').click();
  }

  test('the current code completes the sign-in', async ({ page, server }) => {
    const { rows } = await server.pool.query(
      "SELECT totp_secret AS secret FROM staff_users WHERE role = 'dispatcher'"
    );

    await submitCode(page, new TOTP({ secret: rows[0].secret }).generate());

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Dashboard');
  });

  test('a wrong code is explained', async ({ page }) => {
    await submitCode(page, '12345');

    await expect(page.getByText('That code is not right')).toBeVisible();
  });
});

test('a revoked session says that the console gets no alarms', async ({
  page,
  server,
  openConsole,
}) => {
  await openConsole();

  await endDispatcherSessions(server);

  await expect(page.getByText('this console gets no alarms')).toBeVisible();
});

test('a draft survives an ended session', async ({ page, server, openConsole }) => {
  await openConsole('/alerts/new');
  await fillAlert(page);

  await endDispatcherSessions(server);
  await submitLogin(page, DISPATCHER_LOGIN);

  await expect(getField(page, 'Title')).toHaveValue(ALERT_TITLE);
});

test('signing out removes the drafts', async ({ page, openConsole }) => {
  await openConsole('/alerts/new');
  await fillAlert(page);

  await getButton(page, 'Sign out').click();
  await page.waitForURL('/console');
  await submitLogin(page, DISPATCHER_LOGIN);
  await page.getByRole('link', { name: 'New alert' }).click();

  await expect(getField(page, 'Title')).toHaveValue('');
});

test('a hidden tab keeps polling the status', async ({ page, openConsole }) => {
  await page.clock.install();
  await openConsole();
  await setVisibility(page, 'hidden');
  let pollCount = 0;
  page.on('request', (request) => (pollCount += request.url().endsWith('/staff/status')));

  await expect(async () => {
    await page.clock.fastForward(MINUTE_MS);
    expect(pollCount).toBeGreaterThan(5);
  }).toPass({ intervals: [100] });
});

test('an admin page is not found for a dispatcher', async ({ page, openConsole }) => {
  await openConsole('/staff');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Page not found');
});

test('a dispatcher’s sidebar lists no admin page', async ({ page, openConsole }) => {
  await openConsole();

  await expect(page.getByRole('list', { name: 'Administration' })).toBeHidden();
});

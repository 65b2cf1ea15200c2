import { MINUTE_MS } from '@quadlight/common/time.js';
import { TOTP } from 'otpauth';

import { ADMIN_LOGIN, DISPATCHER_LOGIN } from '../../../dev/logins.js';
import { createSecondFactor } from '../../../server/src/infrastructure/adapters/secondFactor.js';
import { endAllSessions } from '../../../server/src/staff/sessions/service.js';
import { postHelpRequest } from '../../support/records.js';
import { ALERT_TITLE, fillAlert } from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { fillFields, saveForm } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';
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

test('a guide that is being written survives an ended session', async ({
  page,
  server,
  openConsole,
}) => {
  await openConsole('/guides/new', server.admin);
  await fillFields(page, { 'English title': 'Flood', 'English text': 'Go uphill.' });

  await endAllSessions(server.pool, server.admin.id);
  await submitLogin(page, ADMIN_LOGIN);
  await saveForm(page, 'Guide saved');

  await expect(page.getByRole('link', { name: 'Flood' })).toBeVisible();
});

test('an open dialog is hidden while the session is ended, and keeps its text', async ({
  page,
  server,
  openConsole,
}) => {
  await openConsole('/campuses/north/contacts', server.admin);
  await getButton(page, 'Add contact').click();
  await fillFields(page, { Name: 'Health center' });

  await endAllSessions(server.pool, server.admin.id);
  await expect(page.getByText('Add a contact')).toBeHidden();
  await submitLogin(page, ADMIN_LOGIN);

  await expect(getField(page, 'Name')).toHaveValue('Health center');
});

test('another account does not get the text of an ended session', async ({
  page,
  server,
  openConsole,
}) => {
  await openConsole('/alerts/new');
  await fillAlert(page);

  await endDispatcherSessions(server);
  await submitLogin(page, ADMIN_LOGIN);

  await expect(getField(page, 'Title')).toHaveValue('');
});

test('a request from while the session was ended alarms after the sign-in', async ({
  page,
  server,
  openConsole,
}) => {
  await openConsole();
  await endDispatcherSessions(server);
  await postHelpRequest(await server.registerDevice());

  await submitLogin(page, DISPATCHER_LOGIN);

  await expect(page.getByText('1 help request waiting', { exact: true })).toBeVisible();
});

test('a demoted admin loses the admin menu at once', async ({ page, server, openConsole }) => {
  const path = `/staff/users/${server.dispatcher.id}`;
  await server.admin.patch(path, { role: 'admin' });
  await openConsole();
  const menu = page.getByRole('list', { name: 'Administration' });
  await expect(menu).toBeVisible();

  await server.admin.patch(path, { role: 'dispatcher' });

  await expect(menu).toBeHidden();
});

test('a dispatcher can make new recovery codes', async ({ page, openConsole }) => {
  await openConsole();
  await getButton(page, 'Recovery codes').click();
  await fillFields(page, { Password: DISPATCHER_LOGIN.password, 'Verification code': '123456' });

  await getButton(page, 'Make new codes').click();

  await expect(getRows(page, 'Recovery codes')).toHaveCount(8);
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

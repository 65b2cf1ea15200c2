import { DAY_MS } from '@quadlight/common/time.js';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  fillPassword,
  NEW_PASSWORD,
  signInAfterSetup,
  submitAccountSetup,
} from './accountSteps.js';
import { createSecondFactor } from '../../../server/src/infrastructure/adapters/secondFactor.js';
import { expectAccessible } from '../../support/web/accessibility.js';
import { expect, test } from '../../support/web/fixtures.js';
import { fillFields } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';

const INVITEE = { email: 'sam@college.example', name: 'Sam Lee', role: 'dispatcher' };

test.use({ serverOptions: { services: { secondFactor: createSecondFactor() } } });

test.beforeEach(async ({ page, server }) => {
  const { body } = await server.admin.post('/staff/users', { id: randomUUID(), ...INVITEE });
  await page.goto(body.link.url);
});

test('a recovery code from the set-up signs in', async ({ page }) => {
  const { recoveryCodes } = await submitAccountSetup(page);

  await signInAfterSetup(page, INVITEE.email, recoveryCodes[0]);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Dashboard');
});

test('the recovery codes can be downloaded', async ({ page }) => {
  const { recoveryCodes } = await submitAccountSetup(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download' }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toBe(recoveryCodes.join('\n'));
});

test('a wrong code is refused beside its field and keeps the password', async ({ page }) => {
  await fillPassword(page);
  await fillFields(page, { 'Verification code': '12345' });

  await getButton(page, 'Finish setup').click();

  await expect(getField(page, 'Verification code')).toHaveAccessibleDescription(/not right/);
  await expect(getField(page, 'New password')).toHaveValue(NEW_PASSWORD);
});

test('a short password is refused', async ({ page }) => {
  await fillPassword(page, 'short');

  await getButton(page, 'Finish setup').click();

  await expect(getField(page, 'New password')).toHaveAccessibleDescription(
    'Use at least 12 characters.'
  );
});

test('two different passwords are refused', async ({ page }) => {
  await fillFields(page, { 'New password': NEW_PASSWORD, 'Repeat the password': 'another' });

  await getButton(page, 'Finish setup').click();

  await expect(getField(page, 'Repeat the password')).toHaveAccessibleDescription(/different/);
});

test('the recovery codes survive a reload', async ({ page }) => {
  const { recoveryCodes } = await submitAccountSetup(page);

  await page.reload();

  await expect(getRows(page, 'Recovery codes')).toHaveText(recoveryCodes);
});

test('a used link no longer works once its codes are saved', async ({ page }) => {
  const url = page.url();
  await submitAccountSetup(page);
  await page.getByRole('checkbox', { name: 'I have saved these codes' }).check();
  await page.getByRole('link', { name: 'Continue to sign in' }).click();

  await page.goto(url);

  await expect(page.getByRole('heading')).toHaveText('This link no longer works');
});

test('an expired link leads to a new one', async ({ page, server }) => {
  await server.advanceClock(3 * DAY_MS);
  await page.reload();

  await page.getByRole('link', { name: 'Get a new link' }).click();

  await expect(getButton(page, 'Email me a link')).toBeVisible();
});

test('the set-up form is accessible', async ({ page }) => {
  await expectAccessible(page.getByRole('img', { name: 'QR code' }));
});

test('the recovery codes are accessible', async ({ page }) => {
  await submitAccountSetup(page);

  await expectAccessible(page.getByRole('list', { name: 'Recovery codes' }));
});

test('the page of an unusable link is accessible', async ({ page }) => {
  await page.goto('/console/account-setup');

  await expectAccessible(page.getByRole('link', { name: 'Get a new link' }));
});

import { SECOND_MS } from '@quadlight/common/time.js';
import { randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';

import { expect } from '../../support/web/fixtures.js';
import { fillFields } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';

export const NEW_PASSWORD = randomUUID();

export function fillPassword(page, password = NEW_PASSWORD) {
  return fillFields(page, { 'New password': password, 'Repeat the password': password });
}

/** Completes the open set-up form. Resolves to the recovery codes and an unused TOTP code. */
export async function submitAccountSetup(page) {
  const totp = new TOTP({ secret: await getField(page, 'Setup key').inputValue() });
  await fillPassword(page);
  await fillFields(page, { 'Verification code': totp.generate() });
  await getButton(page, 'Finish setup').click();
  await expect(page.getByRole('heading', { name: 'Save your recovery codes' })).toBeVisible();
  return {
    recoveryCodes: await getRows(page, 'Recovery codes').allTextContents(),
    nextTotpCode: totp.generate({ timestamp: Date.now() + totp.period * SECOND_MS }),
  };
}

/** Continues from the recovery codes to the sign-in page, and signs in with `code`. */
export async function signInAfterSetup(page, email, code) {
  await page.getByRole('checkbox', { name: 'I have saved these codes' }).check();
  await page.getByRole('link', { name: 'Continue to sign in' }).click();
  await fillFields(page, { Email: email, Password: NEW_PASSWORD });
  await getButton(page, 'Sign in').click();
  await fillFields(page, { 'Verification code': code });
  await getButton(page, 'Sign in').click();
}

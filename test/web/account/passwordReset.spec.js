import { fillPassword, NEW_PASSWORD } from './accountSteps.js';
import { DISPATCHER_LOGIN } from '../../../dev/logins.js';
import { waitUntil } from '../../support/waitUntil.js';
import { expectAccessible } from '../../support/web/accessibility.js';
import { expect, test } from '../../support/web/fixtures.js';
import { fillFields } from '../../support/web/interactions.js';
import { getButton } from '../../support/web/locators.js';

async function requestReset(page, email) {
  await fillFields(page, { Email: email });
  await getButton(page, 'Email me a link').click();
}

async function resetPassword(page, server) {
  await requestReset(page, DISPATCHER_LOGIN.email);
  const mail = await waitUntil(() => server.mails[0]);
  await page.goto(mail.text.match(/http\S+/)[0]);
  await fillPassword(page);
  await getButton(page, 'Save password').click();
  await expect(page.getByRole('heading')).toHaveText('Your password is saved');
}

test.beforeEach(({ page }) => page.goto('/console/forgot-password'));

test('the mailed link sets a new password', async ({ page, server }) => {
  await resetPassword(page, server);

  const { body } = await server.visitor.post('/staff/session', {
    ...DISPATCHER_LOGIN,
    password: NEW_PASSWORD,
  });
  expect(body.email).toBe(DISPATCHER_LOGIN.email);
});

test('an unknown email gets the same confirmation', async ({ page }) => {
  await requestReset(page, 'nobody@college.example');

  await expect(page.getByRole('alert')).toContainText('If nobody@college.example has an account');
});

test('the request form is accessible', async ({ page }) => {
  await expectAccessible(getButton(page, 'Email me a link'));
});

test('the confirmation of a request is accessible', async ({ page }) => {
  await requestReset(page, DISPATCHER_LOGIN.email);

  await expectAccessible(page.getByRole('alert'));
});

test('the confirmation of a new password is accessible', async ({ page, server }) => {
  await resetPassword(page, server);

  await expectAccessible(page.getByRole('link', { name: 'Continue to sign in' }));
});

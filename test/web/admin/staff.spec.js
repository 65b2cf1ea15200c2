import { DISPATCHER_LOGIN } from '../../../dev/logins.js';
import { expect, test } from '../../support/web/fixtures.js';
import {
  fillFields,
  pressByKeyboard,
  saveForm,
  selectOption,
} from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';

async function inviteColleague(page, email = 'sam@college.example') {
  await getButton(page, 'Invite').click();
  await fillFields(page, { Name: 'Sam Lee', Email: email });
  await getButton(page, 'Send invitation').click();
}

async function lookUpLink(server, url) {
  const token = new URL(url).hash.slice(1);
  return (await server.visitor.post('/account/link-lookups', { token })).body;
}

async function confirmAction(page, action, staffUser) {
  await getButton(page, `${action}: ${staffUser.name}`).click();
  await getButton(page, action).click();
}

function getStaffRow(page, name) {
  return getRows(page, 'Staff').filter({ hasText: name });
}

test.beforeEach(({ server, openConsole }) => openConsole('/staff', server.admin));

test('an invitation is mailed', async ({ page, server }) => {
  await inviteColleague(page);

  await expect.poll(() => server.mails).toMatchObject([{ to: 'sam@college.example' }]);
});

test('the invitation link can be copied', async ({ page, context, server }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await inviteColleague(page);

  await getButton(page, 'Copy: Link').click();

  await expect(page.getByText('Copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect((await lookUpLink(server, url)).email).toBe('sam@college.example');
});

test('a colleague can be invited by keyboard alone', async ({ page }) => {
  await pressByKeyboard(getButton(page, 'Invite'));
  await pressByKeyboard(getField(page, 'Name'), 'S');
  await page.keyboard.press('Tab');
  await page.keyboard.type('sam@college.example\n');
  await pressByKeyboard(getButton(page, 'Done'));

  await expect(getStaffRow(page, 'sam@college.example')).toContainText('Invited');
});

test('a mistyped invitation can be removed', async ({ page }) => {
  await inviteColleague(page);
  await getButton(page, 'Done').click();

  await confirmAction(page, 'Remove', { name: 'Sam Lee' });

  await expect(getRows(page, 'Staff')).toHaveCount(2);
});

test('an email that has an account is refused beside its field', async ({ page }) => {
  await inviteColleague(page, DISPATCHER_LOGIN.email);

  await expect(getField(page, 'Email')).toHaveAccessibleDescription(/already/);
});

test('Reset password shows a link for that account', async ({ page, server }) => {
  await getButton(page, `Reset password: ${server.dispatcher.name}`).click();
  await getButton(page, 'Send link').click();

  const url = await getField(page, 'Link').inputValue();
  expect((await lookUpLink(server, url)).email).toBe(DISPATCHER_LOGIN.email);
});

test('a dispatcher can be made an administrator', async ({ page, server }) => {
  await getButton(page, `Edit: ${server.dispatcher.name}`).click();
  await selectOption(page, 'Role', 'Administrator');

  await saveForm(page, 'Account saved');

  expect((await server.dispatcher.get('/staff/session')).body.role).toBe('admin');
});

test('disabling an account ends its session', async ({ page, server }) => {
  await confirmAction(page, 'Disable', server.dispatcher);

  await expect(getStaffRow(page, server.dispatcher.name)).toContainText('Disabled');
  expect((await server.dispatcher.get('/staff/session')).status).toBe(401);
});

test('an enabled account can sign in again', async ({ page, server }) => {
  await confirmAction(page, 'Disable', server.dispatcher);

  await confirmAction(page, 'Enable', server.dispatcher);

  await expect(page.getByText('Account enabled')).toBeVisible();
  expect((await server.visitor.post('/staff/session', DISPATCHER_LOGIN)).body.role).toBe(
    'dispatcher'
  );
});

test('the last administrator cannot be disabled', async ({ page, server }) => {
  await confirmAction(page, 'Disable', server.admin);

  await expect(page.getByRole('dialog')).toContainText('The district needs an administrator');
});

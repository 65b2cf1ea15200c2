import { expect, test } from '../../support/web/fixtures.js';
import { fillFields, pressByKeyboard, saveForm } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';
import { dropNextResponse } from '../../support/web/network.js';

async function listContactNames(server) {
  return (await server.visitor.get('/contacts?campus=north')).body.map(({ name }) => name);
}

async function fillNewContact(page) {
  await getButton(page, 'Add contact').click();
  await fillFields(page, { Name: 'Health center', 'Phone number': '(555) 555-0115 ext. 204' });
  await page.getByRole('radio', { name: 'Non-emergency' }).check();
}

test.beforeEach(({ server, openConsole }) => openConsole('/campuses/north/contacts', server.admin));

test('a new contact is listed last, with its number as typed', async ({ page }) => {
  await fillNewContact(page);

  await saveForm(page, 'Contact saved');

  await expect(getRows(page, 'Contacts').last()).toContainText('(555) 555-0115 ext. 204');
});

test('the phone field shows what a phone will dial', async ({ page }) => {
  await fillNewContact(page);

  await expect(getField(page, 'Phone number')).toHaveAccessibleDescription(
    'Phones will dial 5555550115, then extension 204.'
  );
});

test('a correction after a lost response gives one contact, as corrected', async ({
  page,
  server,
}) => {
  await dropNextResponse(page, '**/staff/contacts');
  await fillNewContact(page);
  await saveForm(page, 'The server did not answer');

  await fillFields(page, { Name: 'Health clinic' });
  await saveForm(page, 'Contact saved');

  expect((await listContactNames(server)).slice(4)).toEqual(['Health clinic']);
});

test('an edited number replaces the old one', async ({ page }) => {
  await getButton(page, 'Edit: College Police').click();
  await fillFields(page, { 'Phone number': '555-0188' });

  await saveForm(page, 'Contact saved');

  await expect(getRows(page, 'Contacts').first()).toContainText('Police · 555-0188');
});

test('a Spanish name is stored without the blank Spanish description', async ({ page, server }) => {
  await fillNewContact(page);
  await fillFields(page, { 'Spanish name (optional)': 'Centro de salud' });

  await saveForm(page, 'Contact saved');

  const { body: contacts } = await server.visitor.get('/contacts?campus=north');
  expect(contacts.at(-1).translations).toEqual({ es: { name: 'Centro de salud' } });
});

test('moving a contact changes the order that the app gets', async ({ page, server }) => {
  await getButton(page, 'Move up: Counseling').click();

  await expect
    .poll(() => listContactNames(server))
    .toEqual(['College Police', 'Security desk', 'Counseling', 'Safety escort']);
});

test('a contact that is moved by keyboard keeps the focus', async ({ page }) => {
  await pressByKeyboard(getButton(page, 'Move down: Security desk'));

  await expect(getRows(page, 'Contacts').nth(2)).toContainText('Security desk');
  await expect(getButton(page, 'Move down: Security desk')).toBeFocused();
});

test('a deleted contact leaves the list', async ({ page }) => {
  await getButton(page, 'Delete: Counseling').click();
  await getButton(page, 'Delete').click();

  await expect(getRows(page, 'Contacts')).toHaveText([/Police/, /Security/, /escort/]);
});

test('the last police number cannot be deleted', async ({ page }) => {
  await getButton(page, 'Delete: College Police').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('dialog')).toContainText('Every campus needs a police number');
});

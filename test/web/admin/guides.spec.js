import { expect, test } from '../../support/web/fixtures.js';
import { fillFields, saveForm } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';

const NEW_GUIDE_FIELDS = { 'English title': 'Power outage', 'English text': 'Stay where you are.' };

async function listPublishedGuides(server) {
  return (await server.visitor.get('/guides')).body;
}

function openGuide(page, name) {
  return page.getByRole('link', { name }).click();
}

test.beforeEach(({ server, openConsole }) => openConsole('/guides', server.admin));

test('publishing a starter guide gives it to the app', async ({ page, server }) => {
  await openGuide(page, 'Fire');
  await page.getByRole('switch', { name: 'Published' }).check();

  await saveForm(page, 'Guide saved');

  expect(await listPublishedGuides(server)).toMatchObject([
    { title: 'Fire', translations: { es: { title: 'Incendio' } } },
  ]);
});

test('a new guide starts as a draft', async ({ page }) => {
  await openGuide(page, 'New guide');
  await fillFields(page, NEW_GUIDE_FIELDS);

  await saveForm(page, 'Guide saved');

  await expect(page.getByRole('link', { name: 'Power outage' })).toContainText('Draft');
});

test('the preview renders Markdown', async ({ page }) => {
  await openGuide(page, 'New guide');

  await fillFields(page, { 'English text': '- Wait\n- Listen' });

  const preview = page.getByRole('region', { name: 'English preview' });
  await expect(preview.getByRole('listitem')).toHaveText(['Wait', 'Listen']);
});

test('the preview renders a table, as the phone does', async ({ page }) => {
  await openGuide(page, 'New guide');

  await fillFields(page, { 'English text': '| Hall | Exit |\n| - | - |\n| Arts | (c) |' });

  await expect(page.getByRole('cell')).toHaveText(['Arts', '(c)']);
});

test('the preview keeps HTML as text', async ({ page }) => {
  await openGuide(page, 'New guide');

  await fillFields(page, { 'English text': 'Go <b>now</b>' });

  await expect(page.getByRole('region', { name: 'English preview' })).toContainText('<b>now</b>');
});

test('a Spanish title needs a Spanish text', async ({ page }) => {
  await openGuide(page, 'New guide');
  await fillFields(page, { ...NEW_GUIDE_FIELDS, 'Spanish title': 'Apagón' });

  await getButton(page, 'Save').click();

  await expect(getField(page, 'Spanish text')).toHaveAccessibleDescription(/Fill this in/);
});

test('emptying the Spanish fields removes the translation', async ({ page }) => {
  await openGuide(page, 'Fire');
  await fillFields(page, { 'Spanish title': '', 'Spanish text': '' });

  await saveForm(page, 'Guide saved');

  await expect(page.getByRole('link', { name: 'Fire' })).toContainText('English only');
});

test('changing only the English warns about the Spanish', async ({ page }) => {
  await openGuide(page, 'Fire');

  await fillFields(page, { 'English text': 'Leave by the stairs.' });

  await expect(page.getByText('Check that the Spanish still matches')).toBeInViewport();
});

test('a deleted guide leaves the list', async ({ page }) => {
  await openGuide(page, 'Fire');

  await getButton(page, 'Delete guide').click();
  await getButton(page, 'Delete').click();

  await expect(getRows(page, 'Guides')).toHaveCount(5);
});

import {
  ALERT_TITLE,
  fillAlert,
  fillLockdown,
  getBuildingField,
  listAlerts,
  sendAlert,
} from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { selectOption } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';

test('a template alert goes out from the Dashboard in five clicks plus its placeholder', async ({
  page,
  server,
  openConsole,
}) => {
  await openConsole();
  await page.evaluate(() => {
    window.clickCount = 0;
    window.addEventListener('pointerdown', () => (window.clickCount += 1));
  });

  await page.getByRole('link', { name: 'New alert' }).click();
  await fillLockdown(page);
  const alert = await sendAlert(page, server);

  expect(alert).toMatchObject({
    title: 'Lockdown: violent threat at Science',
    severity: 'emergency',
  });
  expect(await page.evaluate(() => window.clickCount)).toBe(5);
});

test.describe('in the composer', () => {
  test.beforeEach(({ openConsole }) => openConsole('/alerts/new'));

  test('an unfilled placeholder blocks the alert and takes the focus', async ({ page }) => {
    await fillLockdown(page);
    await getBuildingField(page).fill(' ');

    await getButton(page, 'Review alert').click();

    await expect(getBuildingField(page)).toHaveAccessibleDescription('Fill this in.');
    await expect(getBuildingField(page)).toBeFocused();
  });

  test('a partly deleted placeholder blocks the alert', async ({ page }) => {
    await fillAlert(page);
    await getField(page, 'Message').fill('Leave {{building now.');

    await getButton(page, 'Review alert').click();

    await expect(getField(page, 'Message')).toHaveAccessibleDescription(/double braces/);
  });

  test('a template shows no double braces', async ({ page }) => {
    await getButton(page, 'Lockdown').click();

    await expect(getField(page, 'Title')).toHaveValue('Lockdown: violent threat at [building]');
    await expect(page.getByRole('main')).not.toContainText('{{');
  });

  test('raising a template’s severity raises its Clery category', async ({ page, server }) => {
    await getButton(page, 'Closure').click();
    await page.getByRole('checkbox', { name: 'All campuses' }).check();
    await getField(page, 'Reopening time').fill('noon');

    await page.getByRole('radio', { name: 'Emergency' }).check();

    expect((await sendAlert(page, server)).cleryCategory).toBe('emergencyNotification');
  });

  test('a template asks before it replaces typed text', async ({ page }) => {
    await fillAlert(page);

    await getButton(page, 'Lockdown').click();
    await getButton(page.getByRole('dialog', { name: 'Replace your text?' }), 'Cancel').click();

    await expect(getField(page, 'Title')).toHaveValue(ALERT_TITLE);
  });
});

test.describe('in the editor', () => {
  test.beforeEach(({ openConsole }) => openConsole('/alerts/templates'));

  async function createTemplate(page) {
    await getButton(page, 'New template').click();
    await getField(page, 'Template name').fill('Outage');
    await selectOption(page, 'Clery category', 'General');
    await page.getByRole('radio', { name: 'Warning' }).check();
    await getField(page, 'Title').fill('No power in {{Bldg. name}}');
    await getField(page, 'Message').fill('Use the stairs.');
    await getButton(page, 'Save template').click();
    await getRows(page, 'Templates').filter({ hasText: 'Outage' }).waitFor();
  }

  test('saving a template sends nothing', async ({ page, server }) => {
    await createTemplate(page);

    expect(await listAlerts(server)).toEqual([]);
  });

  test('a new template’s placeholder becomes a field of the composer', async ({ page }) => {
    await createTemplate(page);

    await page.getByRole('link', { name: 'New alert' }).click();
    await getButton(page, 'Outage').click();
    await getField(page, 'Bldg. name').fill('Arts');

    await expect(page.getByRole('region', { name: 'Phone preview' })).toContainText(
      'No power in Arts'
    );
  });

  test('closing an edited template asks first', async ({ page }) => {
    await getButton(page, /^Lockdown/).click();
    await getField(page, 'Template name').fill('Active threat');

    await page.keyboard.press('Escape');
    await getButton(page, 'Keep editing').click();

    await expect(getField(page, 'Template name')).toHaveValue('Active threat');
  });

  test('a deleted template leaves the list', async ({ page }) => {
    await getButton(page, 'Delete: Closure').click();
    await getButton(page, 'Delete').click();

    await expect(page.getByRole('list', { name: 'Templates' })).not.toContainText('Closure');
  });
});

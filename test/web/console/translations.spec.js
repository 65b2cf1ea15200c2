import { fillLockdown, getBuildingField, sendAlert } from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton, getField } from '../../support/web/locators.js';

function getStaleNotice(page) {
  return page.getByRole('alert').filter({ hasText: 'The English changed' });
}

test.describe('in the composer', () => {
  test.beforeEach(async ({ page, openConsole }) => {
    await openConsole('/alerts/new');
    await fillLockdown(page);
  });

  test('a placeholder can have its own Spanish value', async ({ page }) => {
    await getField(page, 'Building in Spanish').fill('Ciencias');

    await page.getByRole('tab', { name: 'Spanish' }).click();

    await expect(page.getByRole('region', { name: 'Phone preview' })).toContainText(
      'violenta en Ciencias'
    );
  });

  test.describe('after a correction of the English placeholder value', () => {
    test.beforeEach(async ({ page }) => {
      await getField(page, 'Building in Spanish').fill('Ciencias');
      await getBuildingField(page).fill('Science Hall');
    });

    test('the review stops at the Spanish value', async ({ page }) => {
      await getButton(page, 'Review alert').click();

      await expect(getStaleNotice(page)).toBeFocused();
    });

    test('the confirmed Spanish value is sent', async ({ page, server }) => {
      await getButton(page, 'The Spanish is still right').click();

      expect((await sendAlert(page, server)).translations.es.title).toMatch(/en Ciencias$/);
    });
  });

  test.describe('after an edit of the English message', () => {
    test.beforeEach(({ page }) => getField(page, 'Message').fill('Leave by the north doors.'));

    test('the review stops at the stale translation', async ({ page }) => {
      await getButton(page, 'Review alert').click();

      await expect(getStaleNotice(page)).toBeFocused();
    });

    test('editing the Spanish title leaves the message stale', async ({ page }) => {
      await getField(page, 'Spanish title').fill('Cierre');

      await expect(getStaleNotice(page)).toBeVisible();
    });

    test('a reload leaves the message stale', async ({ page }) => {
      await page.reload();

      await expect(getStaleNotice(page)).toBeVisible();
    });

    test('an updated translation is sent', async ({ page, server }) => {
      await getField(page, 'Spanish message').fill('Sal por el norte.');

      expect((await sendAlert(page, server)).translations.es.body).toBe('Sal por el norte.');
    });

    test('a confirmed translation is sent', async ({ page, server }) => {
      await getButton(page, 'The Spanish is still right').click();

      expect((await sendAlert(page, server)).translations.es.body).toMatch(/^Se reporta/);
    });

    test('the translation can be left out', async ({ page, server }) => {
      await getButton(page, 'Use English only').click();

      expect((await sendAlert(page, server)).translations).toEqual({});
    });
  });
});

test('a template is saved only once its stale translation is checked', async ({
  page,
  openConsole,
}) => {
  await openConsole('/alerts/templates');
  await getButton(page, /^Lockdown/).click();
  await getField(page, 'Title').fill('Lock your door now');

  await getButton(page, 'Save template').click();
  await expect(getStaleNotice(page)).toBeFocused();
  await getButton(page, 'The Spanish is still right').click();
  await getButton(page, 'Save template').click();

  await expect(getButton(page, /^Lockdown/)).toContainText('Lock your door now');
});

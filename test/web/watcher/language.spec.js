import { expect, test } from './fixtures.js';
import { LOCATION_TEXT } from '../../../web/src/location/locationText.js';
import { SHARED_TEXT } from '../../../web/src/ui/page/sharedText.js';
import { ENGLISH_TEXT } from '../../../web/src/watcher/locales/en.js';
import { SPANISH_TEXT } from '../../../web/src/watcher/locales/es.js';

function listKeyPaths(text) {
  return Object.entries(text).flatMap(([key, value]) =>
    typeof value === 'object' ? listKeyPaths(value).map((path) => `${key}.${path}`) : key
  );
}

test('every English string of the public pages has a Spanish one', () => {
  expect(listKeyPaths([SPANISH_TEXT, SHARED_TEXT.es, LOCATION_TEXT.es])).toEqual(
    listKeyPaths([ENGLISH_TEXT, SHARED_TEXT.en, LOCATION_TEXT.en])
  );
});

test('the chosen language survives a reload', async ({ page, openInvitation }) => {
  await openInvitation();

  await page.getByRole('button', { name: 'Español' }).click();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Aceptar' })).toBeVisible();
});

test.describe('in a Mexican browser', () => {
  test.use({ locale: 'es-MX' });

  test('the page is in Spanish', async ({ page, openActiveWalk }) => {
    await openActiveWalk();

    await expect(page.getByRole('heading')).toHaveText('Maya camina hacia Lot B');
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  });

  test('the distance is in meters', async ({ page, openActiveWalk }) => {
    await openActiveWalk();

    await expect(page.getByRole('definition').first()).toHaveText('390 m');
  });
});

test.describe('in a French browser', () => {
  test.use({ locale: 'fr-FR' });

  test('the page is in English', async ({ page, openInvitation }) => {
    await openInvitation();

    await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  });
});

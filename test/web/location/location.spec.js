import { expectAccessible } from '../../support/web/accessibility.js';
import { expect, test } from '../../support/web/fixtures.js';
import { postMapPoint } from '../../support/web/mapData.js';
import { removeApisMissingInSafari } from '../../support/web/safari.js';

const LOCATION_PATH = '/location#38.65030,-121.35020';

test('the page shows the position on the district’s tiles', async ({ page }) => {
  await page.goto(LOCATION_PATH);

  await expect(page.locator('.position-dot')).toBeInViewport();
  await expect(
    page.locator('img.leaflet-tile-loaded[src="/tiles/18/42707/100512.png"]')
  ).toBeInViewport();
});

test('the page works with only the APIs of Safari on iOS 15', async ({ page }) => {
  await removeApisMissingInSafari(page);

  await page.goto(LOCATION_PATH);

  await expect(page.getByText('At North Campus')).toBeVisible();
  await expect(page.locator('.position-dot')).toBeInViewport();
});

test('the position is named after the nearest building', async ({ page, server }) => {
  await postMapPoint(server.admin, { type: 'building', name: 'Library' });

  await page.goto(LOCATION_PATH);

  await expect(page.getByText('Near Library, North Campus')).toBeVisible();
});

test('a fix accurate to 2 km is a whole circle, with no dot or building', async ({
  page,
  server,
}) => {
  await postMapPoint(server.admin, { type: 'building', name: 'Library' });

  await page.goto('/location#2000m,38.65030,-121.35020');

  await expect(page.getByText('Somewhere around North Campus')).toBeVisible();
  await expect(page.locator('.accuracy-circle')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('img', { name: 'North Campus' })).toBeInViewport();
  await expect(page.locator('.position-dot')).toHaveCount(0);
});

test('a link that was cut short says how far off it may be', async ({ page }) => {
  await page.goto('/location#38.65030,-121.35');

  await expect(page.getByText('This link was cut short')).toBeVisible();
  await expect(page.getByText('Low accuracy: it may be off by 0.5 mi.')).toBeVisible();
});

test('"Open in maps" links to the position', async ({ page }) => {
  await page.goto(LOCATION_PATH);

  await expect(page.getByRole('link', { name: 'Open in maps' })).toHaveAttribute(
    'href',
    /38\.65030,-121\.35020/
  );
});

test('no request carries the coordinates', async ({ page }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));

  await page.goto(LOCATION_PATH);

  await expect(page.getByText('At North Campus')).toBeVisible();
  expect(urls.filter((url) => url.includes('38.65'))).toEqual([]);
});

test('the coordinates show when the map points fail to load', async ({ page }) => {
  await page.route(/mappoints/, (route) => route.abort());

  await page.goto(LOCATION_PATH);

  await expect(page.getByText('38.65030, -121.35020')).toBeVisible();
});

test('a link with an encoded comma works', async ({ page }) => {
  await page.goto(LOCATION_PATH.replace(',', '%2C'));

  await expect(page.getByText('38.65030, -121.35020')).toBeVisible();
});

test('a second link in the same tab replaces the position', async ({ page }) => {
  await page.goto(LOCATION_PATH);

  await page.goto('/location#38.46000,-121.42000');

  await expect(page.getByText('At South Campus')).toBeVisible();
});

for (const fragment of ['', '#38.65030', '#95.00000,10.00000']) {
  test(`the fragment "${fragment}" says that the link has no location`, async ({ page }) => {
    await page.goto(`/location${fragment}`);

    await expect(page.getByRole('heading')).toHaveText('This link has no location');
  });
}

test('switching to Spanish keeps the position', async ({ page }) => {
  await page.goto(LOCATION_PATH);

  await page.getByRole('button', { name: 'Español' }).click();

  await expect(page.getByText('Coordenadas: 38.65030, -121.35020')).toBeVisible();
});

for (const path of [LOCATION_PATH, '/location']) {
  test(`${path} is accessible`, async ({ page }) => {
    await page.goto(path);

    await expectAccessible(page.getByRole('heading'));
  });
}

import { getDistanceM } from '@quadlight/common/geometry.js';

import { NORTH_CAMPUS } from '../../support/records.js';
import { expect, test } from '../../support/web/fixtures.js';
import { fillFields, pressByKeyboard, saveForm } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';
import { chooseMapFile, listMapPoints, postMapPoint } from '../../support/web/mapData.js';

function getMap(page) {
  return page.getByRole('region', { name: 'Campus map' });
}

async function dragMarkerEast(page) {
  await getButton(page, 'AED: Lobby').hover();
  const { x, y, height } = await getButton(page, 'AED: Lobby').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 120, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test.beforeEach(async ({ page, server, openConsole }) => {
  await openConsole('/campuses/north', server.admin);
  // The first click removes the banner about blocked sound, which moves the map.
  await page.getByRole('heading', { level: 1 }).click();
  await expect(page.getByText('Sound on')).toBeVisible();
});

test('a click on the map adds a point there', async ({ page, server }) => {
  await getMap(page).click();
  await fillFields(page, { Name: 'Quad' });
  await page.getByRole('radio', { name: 'Emergency phone' }).check();

  await saveForm(page, 'Point saved');

  await expect(getButton(page, 'Emergency phone: Quad')).toBeVisible();
  expect(getDistanceM((await listMapPoints(server))[0], NORTH_CAMPUS)).toBeLessThan(5);
});

test('dragging a pin moves its point', async ({ page, server }) => {
  await postMapPoint(server.admin);

  await dragMarkerEast(page);

  await expect(page.getByText('Moved Lobby.')).toBeVisible();
  expect((await listMapPoints(server))[0].lng).toBeGreaterThan(NORTH_CAMPUS.lng + 0.0005);
});

test('Undo returns a dragged point', async ({ page, server }) => {
  await postMapPoint(server.admin);
  await dragMarkerEast(page);

  await getButton(page, 'Undo').click();

  await expect.poll(() => listMapPoints(server)).toMatchObject([{ lng: NORTH_CAMPUS.lng }]);
});

test('a drag that fails puts the pin back', async ({ page, server }) => {
  await postMapPoint(server.admin);
  const getMarkerBox = () => page.locator('.disc-marker').boundingBox();
  const initialBox = await getMarkerBox();
  await page.route(/mappoints/, (route) => route.abort());

  await dragMarkerEast(page);

  await expect(page.getByText('The move of Lobby failed.')).toBeVisible();
  await expect.poll(getMarkerBox).toEqual(initialBox);
});

test('a point can be moved by keyboard alone', async ({ page, server }) => {
  await postMapPoint(server.admin);

  await pressByKeyboard(getButton(page, 'Edit: Lobby'));
  await pressByKeyboard(getField(page, 'Coordinates'), 'ControlOrMeta+a');
  await page.keyboard.type('38.651, -121.351\n');

  await expect.poll(() => listMapPoints(server)).toMatchObject([{ lat: 38.651, lng: -121.351 }]);
});

test('renaming a point keeps its exact position', async ({ page, server }) => {
  await postMapPoint(server.admin, { lat: 38.6501234 });
  await getButton(page, 'Edit: Lobby').click();
  await fillFields(page, { Name: 'Atrium' });

  await saveForm(page, 'Point saved');

  expect(await listMapPoints(server)).toMatchObject([{ name: 'Atrium', lat: 38.6501234 }]);
});

test('coordinates without their minus sign are refused', async ({ page }) => {
  await getButton(page, 'Add point').click();
  await fillFields(page, { Coordinates: '38.65, 121.35' });

  await getButton(page, 'Save').click();

  await expect(getField(page, 'Coordinates')).toHaveAccessibleDescription(/from the campus/);
});

test('a deleted point leaves the map', async ({ page, server }) => {
  await postMapPoint(server.admin);

  await getButton(page, 'Delete: Lobby').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No map points yet')).toBeVisible();
});

test('the search ignores case and accents', async ({ page, server }) => {
  await postMapPoint(server.admin);
  await postMapPoint(server.admin, { name: 'César Chávez Hall' });

  await page.getByRole('searchbox').fill('CHAVEZ');

  await expect(getRows(page, 'Map points')).toHaveText([/César Chávez Hall/]);
});

test('the search ignores punctuation', async ({ page, server }) => {
  await postMapPoint(server.admin);
  await postMapPoint(server.admin, { name: "St. Mary's Hall" });

  await page.getByRole('searchbox').fill('st marys');

  await expect(getRows(page, 'Map points')).toHaveText([/St\. Mary's Hall/]);
});

test('a click on a building’s dot turns it into a pin', async ({ page, server }) => {
  await postMapPoint(server.admin, { type: 'building', name: 'Library' });
  await expect(getRows(page, 'Map points')).toHaveCount(1);

  await getMap(page).click();

  await expect(getButton(page, 'Building: Library')).toBeVisible();
});

test('markup in a name stays text in its tooltip', async ({ page, server }) => {
  await postMapPoint(server.admin, { type: 'building', name: '<b>Library</b>' });
  await expect(getRows(page, 'Map points')).toHaveCount(1);

  await getMap(page).hover();

  await expect(page.getByRole('tooltip')).toHaveText('<b>Library</b>');
});

test('the tiles reload when the map data changes', async ({ page, server }) => {
  const tile = page.locator('.leaflet-tile-loaded').first();
  const [, initialQuery] = (await tile.getAttribute('src')).split('?');

  await postMapPoint(server.admin, { type: 'building' });

  await expect.poll(() => tile.getAttribute('src')).not.toContain(initialQuery);
});

test('5,000 points make one page of rows and no marker elements', async ({ page }) => {
  const rows = Array.from(
    { length: 5000 },
    (_, index) => `AED ${index},${38.65 + index / 1e7},-121.35`
  );
  await page.getByRole('tab', { name: 'Import' }).click();
  await chooseMapFile(page, ['name,lat,lng', ...rows].join('\n'), 'AEDs');

  await getButton(page, 'Import 5,000 AEDs').click();

  await expect(getRows(page, 'Map points')).toHaveCount(30);
  await expect(page.locator('.disc-marker')).toHaveCount(0);
});

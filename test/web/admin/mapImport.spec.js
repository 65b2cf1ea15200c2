import { MAP_IMPORT_MAX_SIZE_BYTES } from '@quadlight/common/limits.js';
import { writeFile } from 'node:fs/promises';

import { expect, test } from '../../support/web/fixtures.js';
import { selectOption } from '../../support/web/interactions.js';
import { getButton, getRows } from '../../support/web/locators.js';
import {
  BUILDINGS_CSV,
  chooseMapFile,
  listMapPoints,
  postMapPoint,
} from '../../support/web/mapData.js';

test.beforeEach(({ server, openConsole }) => openConsole('/campuses/north/import', server.admin));

test('the preview stores nothing', async ({ page, server }) => {
  await chooseMapFile(page, BUILDINGS_CSV);

  await expect(page.getByText('2 buildings to add')).toBeVisible();
  expect(await listMapPoints(server)).toEqual([]);
});

test('markup in a previewed footprint’s name stays text in its tooltip', async ({ page }) => {
  const ring =
    '-121.351 38.649, -121.349 38.649, -121.349 38.651, -121.351 38.651, -121.351 38.649';
  await chooseMapFile(page, `Name,WKT\nR&amp;D Hall,"POLYGON ((${ring}))"`);
  await expect(page.getByText('1 building to add')).toBeVisible();

  await page.getByRole('region', { name: 'Import preview' }).hover();

  await expect(page.getByRole('tooltip')).toHaveText('R&amp;D Hall');
});

test('a skipped row is listed with its number and reason', async ({ page }) => {
  await chooseMapFile(page, BUILDINGS_CSV);

  await expect(page.getByRole('cell')).toHaveText(['3', 'Annex', 'It has no coordinates.']);
});

test('skipped rows past the first 25 are on the next page', async ({ page }) => {
  await chooseMapFile(page, `${BUILDINGS_CSV}${'\nShed,SHD,,'.repeat(24)}\nKiosk,KSK,,`);

  await getButton(page, 'Go to next page').click();

  await expect(page.getByRole('cell', { name: 'Kiosk' })).toBeVisible();
});

test('a mixed file starts with the layer’s rows, and takes another value', async ({ page }) => {
  const rows = ['Lobby,AED', 'Pool,Cabinet', 'Stairs,Naloxone'].map(
    (row) => `${row},38.65,-121.35`
  );
  await chooseMapFile(page, ['Name,Kind,Lat,Lng', ...rows].join('\n'));
  await selectOption(page, 'The file contains', 'AEDs');
  await expect(page.getByText('1 AED to add')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Cabinet (1)' }).check();
  await getButton(page, 'Import 2 AEDs').click();

  await expect(page.getByText('Imported 2 AEDs')).toBeVisible();
});

test('a confirmed import appears on the campus map', async ({ page }) => {
  await chooseMapFile(page, BUILDINGS_CSV);

  await getButton(page, 'Import 2 buildings').click();

  await expect(getRows(page, 'Map points')).toHaveText([/Gym/, /Library/]);
});

test('the import uses a changed name column', async ({ page }) => {
  await chooseMapFile(page, BUILDINGS_CSV);

  await selectOption(page, 'Name column', 'Code');
  await expect(page.getByText('LIB · GYM')).toBeVisible();
  await getButton(page, 'Import 2 buildings').click();

  await expect(getRows(page, 'Map points')).toHaveText([/GYM/, /LIB/]);
});

test('the same file a second time has nothing to add', async ({ page }) => {
  await chooseMapFile(page, BUILDINGS_CSV);
  await getButton(page, 'Import 2 buildings').click();
  await expect(getRows(page, 'Map points')).toHaveCount(2);

  await page.getByRole('tab', { name: 'Import' }).click();
  await chooseMapFile(page, BUILDINGS_CSV);

  await expect(page.getByText('Nothing new to add')).toBeVisible();
});

test('swapped axes are corrected with one click', async ({ page }) => {
  await chooseMapFile(page, 'Name,Lat,Long\nLibrary,-121.3502,38.6503');

  await getButton(page, 'Swap the two columns').click();

  await expect(page.getByText('1 building to add')).toBeVisible();
});

test('projected coordinates are refused with their cause', async ({ page }) => {
  await chooseMapFile(page, 'Name,Lat,Long\nLibrary,4279000,643500');

  await expect(page.getByRole('main').getByRole('alert')).toContainText('WGS 84');
});

test('a file of another location leads to the campus’s coordinates', async ({ page }) => {
  await chooseMapFile(page, 'Name,Lat,Long\nLibrary,45.1,-93.2');

  await page.getByRole('link', { name: 'Check the campus’s coordinates' }).click();

  await expect(page.getByLabel('Center of the campus')).toBeVisible();
});

test('a file over 20 MB is refused without an upload', async ({ page }, testInfo) => {
  // Playwright hands the browser a path as it is, but a buffer in base64.
  const filePath = testInfo.outputPath('campus-export');
  await writeFile(filePath, Buffer.alloc(MAP_IMPORT_MAX_SIZE_BYTES + 1));
  await page.route('**/map-imports', (route) => route.abort());

  await selectOption(page, 'The file contains', 'Buildings');
  await page.getByLabel('Choose or drop a file').setInputFiles(filePath);

  await expect(page.getByText('This file is too large')).toBeVisible();
});

test('a preview that fails can be tried again', async ({ page }) => {
  await page.route('**/map-imports', (route) => route.abort(), { times: 1 });
  await chooseMapFile(page, BUILDINGS_CSV);

  await getButton(page, 'Try again').click();

  await expect(page.getByText('2 buildings to add')).toBeVisible();
});

test('clearing a layer keeps the other layers', async ({ page, server }) => {
  await postMapPoint(server.admin, { type: 'aed' });
  await postMapPoint(server.admin, { type: 'building' });

  await getButton(page, 'Clear a layer').click();
  await selectOption(page, 'Layer', 'AEDs');
  await getButton(page, 'Clear layer').click();

  await expect.poll(() => listMapPoints(server)).toMatchObject([{ type: 'building' }]);
});

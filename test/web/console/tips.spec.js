import { addDuration, DAY_MS } from '@quadlight/common/time.js';

import { DEMO_DISTRICT } from '../../../dev/demo/campuses.js';
import { expect, test } from '../../support/web/fixtures.js';
import { selectOption } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';
import { dropNextResponse } from '../../support/web/network.js';
import {
  createBuildings,
  createPhoto,
  createTip,
  LIBRARY,
} from '../../support/web/queueRecords.js';

test.describe('the list', () => {
  const THEFT = { category: 'theft', campusId: 'south', description: 'A bike was stolen.' };

  test.beforeEach(async ({ page, server, openConsole }) => {
    await openConsole('/tips');
    await createTip(server);
    const { id } = await createTip(server, THEFT);
    await server.admin.patch(`/staff/tips/${id}`, { status: 'reviewing' });
    await expect(getRows(page, 'Tips')).toHaveCount(2);
  });

  for (const [label, option] of Object.entries({
    Status: 'Reviewing',
    Campus: 'South Campus',
    Category: 'Theft',
  })) {
    test(`filters by ${label.toLowerCase()}`, async ({ page }) => {
      await selectOption(page, label, option);

      await expect(getRows(page, 'Tips')).toHaveText([/bike/]);
    });
  }

  test('finds a tip by its text', async ({ page }) => {
    await page.getByRole('searchbox').fill('BIKE');

    await expect(getRows(page, 'Tips')).toHaveText([/bike/]);
  });

  test('finds a tip by its code as a caller would give it', async ({ page, server }) => {
    const { refCode } = await createTip(server, { description: 'A door is broken.' });

    await page.getByRole('searchbox').fill(` ${refCode.toLowerCase()} `);

    await expect(getRows(page, 'Tips')).toHaveText([/door/]);
  });

  test('says when no tip matches', async ({ page }) => {
    await page.getByRole('searchbox').fill('elephant & 100%');

    await expect(page.getByText('No tips match')).toBeVisible();
  });
});

test('a tip shows its photo', async ({ page, server, openConsole }) => {
  const { id } = await createTip(server, { photo: await createPhoto() });

  await openConsole(`/tips/${id}`);

  await expect(page.getByAltText('Photo sent with the tip')).toHaveJSProperty('naturalWidth', 80);
});

test('a tip names its nearest building', async ({ page, server, openConsole }) => {
  await createBuildings(server);
  const { id } = await createTip(server, LIBRARY);

  await openConsole(`/tips/${id}`);

  await expect(page.getByText('Near Library, North Campus')).toBeVisible();
});

test('a tip shows when it was written and when it arrived', async ({
  page,
  server,
  openConsole,
}) => {
  const { id } = await createTip(server, {
    writtenAt: addDuration(Date.now(), -2 * DAY_MS).toISOString(),
  });
  const { writtenAt, createdAt } = (await server.admin.get(`/staff/tips/${id}`)).body;
  const { format } = new Intl.DateTimeFormat('en-US', {
    dateStyle: 'medium',
    timeZone: DEMO_DISTRICT.timeZone,
  });

  await openConsole(`/tips/${id}`);

  await expect(page.getByRole('main')).toContainText(`Written${format(new Date(writtenAt))}`);
  await expect(page.getByRole('main')).toContainText(`Arrived${format(new Date(createdAt))}`);
});

test('a status change reaches the sender', async ({ page, server, openConsole }) => {
  const { id, device } = await createTip(server);
  await openConsole(`/tips/${id}`);

  await getButton(page, 'Reviewing').click();

  await expect(page.getByRole('button', { pressed: true })).toHaveText('Reviewing');
  expect((await device.get('/tips/mine')).body).toMatchObject([{ status: 'reviewing' }]);
});

test('a note is added once after a lost response', async ({ page, server, openConsole }) => {
  await openConsole(`/tips/${(await createTip(server)).id}`);
  await dropNextResponse(page, '**/notes');
  await getField(page, 'New note').fill('Called facilities.');
  await getButton(page, 'Add note').click();
  await page.getByText('The server did not answer').waitFor();

  await getButton(page, 'Add note').click();

  await expect(getField(page, 'New note')).toHaveValue('');
  await expect(page.getByRole('article')).toHaveText([/Called facilities.*Dana Ortiz/]);
});

test('a printed tip leaves out the other tips and every control', async ({
  page,
  server,
  openConsole,
}) => {
  await createTip(server, { description: 'Another person’s tip' });
  const { id, refCode } = await createTip(server);
  await openConsole(`/tips/${id}`);
  await page.getByText('Another person’s tip').waitFor();

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('region', { name: `Tip ${refCode}` })).toContainText(
    'lights are out'
  );
  await expect(page.getByText('Another person’s tip')).toBeHidden();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('an open tip disappears when its sender deletes their data', async ({
  page,
  server,
  openConsole,
}) => {
  const { id, device } = await createTip(server, { description: 'A private matter.' });
  await openConsole(`/tips/${id}`);
  await getButton(page, 'Add note').waitFor();

  await device.delete('/device');

  await expect(page.getByText('A private matter.')).toHaveCount(0);
});

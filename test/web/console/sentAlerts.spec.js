import { readFile } from 'node:fs/promises';

import { DEMO_DISTRICT } from '../../../dev/demo/campuses.js';
import { postAlert, postFollowUp } from '../../support/records.js';
import { expect, test } from '../../support/web/fixtures.js';
import { selectOption } from '../../support/web/interactions.js';
import { getButton, getRows } from '../../support/web/locators.js';

test('delivery counts follow receipts without a reload', async ({ page, server, openConsole }) => {
  const device = await server.registerDevice({ pushToken: 'token-1', platform: 'ios' });
  await server.registerDevice();
  const { body: alert } = await postAlert(server.admin);
  await openConsole(`/alerts/${alert.id}`);
  await expect(getRows(page, 'Delivery').last()).toHaveText('0 received');

  await device.post('/device/alert-receipts', { alertIds: [alert.id] });

  await expect(getRows(page, 'Delivery')).toHaveText([
    '2 targeted',
    '1 can be pushed',
    '1 relay accepted',
    '0 failed',
    '1 received',
  ]);
});

test('pushes show as waiting until the relay returns', async ({ page, server, openConsole }) => {
  await server.registerDevice({ pushToken: 'token-1', platform: 'ios' });
  server.push.isRelayDown = true;
  const { body: alert } = await postAlert(server.admin);
  await openConsole(`/alerts/${alert.id}`);
  await expect(getRows(page, 'Delivery')).toContainText(['1 waiting', '0 failed']);

  server.push.isRelayDown = false;
  await server.drainJobs();

  await expect(getRows(page, 'Delivery')).toHaveText([
    '1 targeted',
    '1 can be pushed',
    '1 relay accepted',
    '0 failed',
    '0 received',
  ]);
});

test('a colleague’s alert appears in the list with its status', async ({
  page,
  server,
  openConsole,
}) => {
  await openConsole('/alerts');
  await page.getByText('No alerts have been sent').waitFor();

  const { body: alert } = await postAlert(server.admin);
  await postFollowUp(server.admin, alert.id, { kind: 'allClear' });

  await expect(page.getByRole('link', { name: alert.title })).toContainText('All clear');
});

test('newer alerts do not push an active emergency off the Dashboard', async ({
  page,
  server,
  openConsole,
}) => {
  await postAlert(server.admin);
  for (const title of ['Lot A is full', 'Lot B is full']) {
    await postAlert(server.admin, { title, severity: 'info' });
  }

  await openConsole();

  await expect(page.getByRole('article')).toHaveText([/Gas leak/]);
  await expect(page.getByRole('link', { name: '2 more active alerts' })).toBeVisible();
});

test.describe('in a browser of another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('times are in the district’s zone', async ({ page, server, openConsole }) => {
    const { body: alert } = await postAlert(server.admin);
    const options = { timeStyle: 'short', timeZone: DEMO_DISTRICT.timeZone };

    await openConsole('/alerts');

    await expect(page.getByRole('link', { name: alert.title })).toContainText(
      `sent ${new Date(alert.sentAt).toLocaleString('en-US', options)}`
    );
  });
});

test('the export holds the chosen campus’s alerts', async ({ page, server, openConsole }) => {
  await postAlert(server.admin);
  await postAlert(server.admin, { title: 'Flooded road', campusIds: ['south'] });
  await openConsole('/alerts');
  await getButton(page, 'Export').click();
  await selectOption(page, 'Campus', 'South Campus');
  await page.getByLabel('First day').fill('2020-01-01');

  const download = page.waitForEvent('download');
  await getButton(page, 'Download CSV').click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('Flooded road');
  expect(csv).not.toContain('Gas leak');
});

test('the export refuses a last day before the first', async ({ page, openConsole }) => {
  await openConsole('/alerts');
  await getButton(page, 'Export').click();
  await page.getByLabel('First day').fill('2026-05-02');
  await page.getByLabel('Last day').fill('2026-05-01');

  await getButton(page, 'Download CSV').click();

  await expect(page.getByLabel('Last day')).toHaveAccessibleDescription(/on or after/);
});

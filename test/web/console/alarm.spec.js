import { MINUTE_MS } from '@quadlight/common/time.js';

import { test } from './fixtures.js';
import { postHelpRequest } from '../../support/records.js';
import { expect } from '../../support/web/fixtures.js';
import { getButton, getQueueRows } from '../../support/web/locators.js';
import { createFlaggedWalk, createHelpRequest, LIBRARY } from '../../support/web/queueRecords.js';

test('a help request sounds until a colleague acknowledges it', async ({ server, alarms }) => {
  const { id } = await createHelpRequest(server);
  await expect.poll(alarms.isSounding).toBe(true);

  await server.admin.post(`/staff/help-requests/${id}/acknowledge`);

  await expect.poll(alarms.isSounding).toBe(false);
});

test('a flagged walk sounds the alarm', async ({ server, alarms }) => {
  await createFlaggedWalk(server);

  await expect.poll(alarms.isSounding).toBe(true);
});

test('the tab title counts the alarms', async ({ page, server, openConsole }) => {
  await openConsole('/alerts');

  await createFlaggedWalk(server);
  await Promise.all([createHelpRequest(server), createHelpRequest(server)]);

  await expect(page).toHaveTitle('ALARM: 2 help requests and 1 flagged walk · Quadlight');
});

test('a notification has no personal details', async ({ server, alarms }) => {
  await createHelpRequest(server, { ...LIBRARY, name: 'Ana Ruiz' });

  await expect.poll(alarms.listNotifications).toEqual(['1 help request waiting']);
});

test('a changed request raises no second notification', async ({ page, server, alarms }) => {
  const { id, device } = await createHelpRequest(server);
  await page.getByRole('link', { name: 'Open it' }).click();

  await device.patch(`/device/help-requests/${id}`, { isHiding: true });

  await expect(getQueueRows(page)).toContainText(['Hiding']);
  expect(await alarms.listNotifications()).toHaveLength(1);
});

test('a repeated request sounds again after its acknowledgement', async ({
  page,
  server,
  alarms,
}) => {
  const { device } = await createHelpRequest(server);
  await page.getByRole('link', { name: 'Open it' }).click();
  await getButton(page, 'Acknowledge').click();
  await expect.poll(alarms.isSounding).toBe(false);

  await postHelpRequest(device);

  await expect.poll(alarms.isSounding).toBe(true);
});

test('a snoozed alarm sounds again after 60 seconds', async ({ page, server, alarms }) => {
  await createHelpRequest(server);
  await getButton(page, 'Snooze 60 s').click();
  await expect.poll(alarms.isSounding).toBe(false);

  await page.clock.fastForward(MINUTE_MS);

  await expect.poll(alarms.isSounding).toBe(true);
});

test('a snooze ends with the last alarm', async ({ page, server, alarms }) => {
  const { id } = await createHelpRequest(server);
  await getButton(page, 'Snooze 60 s').click();
  await server.admin.post(`/staff/help-requests/${id}/acknowledge`);
  await expect(page).toHaveTitle('Tips · Quadlight');

  await createHelpRequest(server);

  await expect.poll(alarms.isSounding).toBe(true);
});

test('a muted phone stays in the queue without sounding', async ({ page, server, alarms }) => {
  const { device } = await createHelpRequest(server);
  await page.getByRole('link', { name: 'Open it' }).click();
  await getButton(page, 'Mute for an hour').click();
  await getButton(page, 'Mute').click();

  await postHelpRequest(device);

  await expect(getQueueRows(page)).toHaveText([/Asked 2 times.*Alarm muted/]);
  await expect.poll(alarms.isSounding).toBe(false);
});

test('the alarm banner stays in view on a scrolled narrow screen', async ({
  page,
  server,
  openConsole,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openConsole('/alerts/new');
  await getButton(page, 'Review alert').scrollIntoViewIfNeeded();

  await createHelpRequest(server);

  await expect(page.getByText('1 help request waiting')).toBeInViewport();
});

test('at phone width the alarm’s buttons are beside its text', async ({
  page,
  server,
  openConsole,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await Promise.all([createHelpRequest(server), createHelpRequest(server)]);

  await openConsole('/tips');

  const textBox = await page.getByText('2 help requests waiting').boundingBox();
  const linkBox = await page.getByRole('banner').getByRole('link', { name: /^Open/ }).boundingBox();
  expect(linkBox.x).toBeGreaterThan(textBox.x + textBox.width);
});

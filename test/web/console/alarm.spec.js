import { MINUTE_MS } from '@quadlight/common/time.js';

import { postHelpRequest } from '../../support/records.js';
import { recordAlarms } from '../../support/web/alarmRecorder.js';
import { expect, test as baseTest } from '../../support/web/fixtures.js';
import { getButton, getQueueRows } from '../../support/web/locators.js';
import { createFlaggedWalk, createHelpRequest } from '../../support/web/queueRecords.js';

const test = baseTest.extend({
  /** A console on a page other than the Dashboard, after the click that allows sound. */
  alarms: async ({ page, openConsole }, provideFixture) => {
    const alarms = await recordAlarms(page);
    await page.clock.install();
    await openConsole('/tips');
    await page.getByRole('heading', { name: 'Tips' }).click();
    await getButton(page, 'Sound on').waitFor();
    await provideFixture(alarms);
  },
});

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

test('a request raises one notification, without personal details', async ({
  page,
  server,
  alarms,
}) => {
  const { id, device } = await createHelpRequest(server, { name: 'Ana Ruiz' });
  await page.getByRole('link', { name: 'Open it' }).click();

  await device.patch(`/device/help-requests/${id}`, { isHiding: true });

  await expect(getQueueRows(page)).toContainText(['Hiding']);
  expect(await alarms.listNotifications()).toEqual(['1 help request waiting']);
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

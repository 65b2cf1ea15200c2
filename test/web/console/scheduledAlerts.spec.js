import { addDuration, HOUR_MS } from '@quadlight/common/time.js';

import { postScheduledAlert } from '../../support/records.js';
import { openMoreOptions, sendAlert } from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';

async function reviewAndSchedule(page, server) {
  await getButton(page, 'Review alert').click();
  await getButton(page, 'Schedule alert').click();
  await getRows(page, 'Scheduled alerts').waitFor();
  return (await server.admin.get('/staff/scheduled-alerts')).body[0];
}

async function createScheduledAlert(server) {
  return (await postScheduledAlert(server.admin, { sendAt: addDuration(Date.now(), HOUR_MS) }))
    .body;
}

test.describe('a closure that is to be sent later', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test.beforeEach(async ({ page, openConsole }) => {
    await openConsole('/alerts/new');
    await getButton(page, 'Closure').click();
    await page.getByRole('checkbox', { name: 'All campuses' }).check();
    await getField(page, 'Reopening time').fill('noon');
    await openMoreOptions(page);
    await page.getByLabel('Send later').check();
  });

  test('is timed by the district’s clock, also on the morning after it changes', async ({
    page,
    server,
  }) => {
    await page.getByLabel('Send at').fill('2099-03-08T05:00');

    expect(await reviewAndSchedule(page, server)).toMatchObject({
      title: 'Closed: all campuses',
      sendAt: '2099-03-08T12:00:00.000Z',
      expiresAt: '2099-03-09T12:00:00.000Z',
    });
  });

  test('cannot have a time that the clocks skip', async ({ page }) => {
    await page.getByLabel('Send at').fill('2099-03-08T02:30');

    await getButton(page, 'Review alert').click();

    await expect(page.getByLabel('Send at')).toHaveAccessibleDescription(/clocks skip/);
  });
});

test('a colleague changes a scheduled alert', async ({ page, server, openConsole }) => {
  const { id } = await createScheduledAlert(server);
  await openConsole('/alerts/scheduled');
  await page.getByRole('link', { name: 'Closed for snow' }).click();

  await getField(page, 'Title').fill('Opening late');

  expect(await reviewAndSchedule(page, server)).toMatchObject({ id, title: 'Opening late' });
});

test('an open editor offers a colleague’s change', async ({ page, server, openConsole }) => {
  const scheduledAlert = await createScheduledAlert(server);
  await openConsole(`/alerts/scheduled/${scheduledAlert.id}`);
  await getField(page, 'Title').waitFor();

  await server.admin.put(`/staff/scheduled-alerts/${scheduledAlert.id}`, {
    ...scheduledAlert,
    title: 'Opening late',
  });
  await getButton(page, 'Use their version').click();

  await expect(getField(page, 'Title')).toHaveValue('Opening late');
});

test('a missed alert alarms until it is sent', async ({ page, server, openConsole }) => {
  await createScheduledAlert(server);
  await openConsole('/tips');
  await server.advanceClock(2 * HOUR_MS);
  await expect(page).toHaveTitle(/^ALARM: 1 unsent scheduled alert/);

  await page.getByRole('link', { name: 'Open it' }).click();
  await sendAlert(page, server);

  await expect(page).toHaveTitle('Closed for snow · Quadlight');
});

import { getElapsedMs, HOUR_MS } from '@quadlight/common/time.js';

import {
  ALERT_BODY,
  ALERT_TITLE,
  fillAlert,
  fillLockdown,
  listAlerts,
  openMoreOptions,
  sendAlert,
} from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { selectOption } from '../../support/web/interactions.js';
import { getButton, getField } from '../../support/web/locators.js';

test.beforeEach(({ openConsole }) => openConsole('/alerts/new'));

for (const [name, expectedMessage] of Object.entries({
  Campuses: 'Choose at least one',
  Severity: 'Choose one',
})) {
  test(`${name} has no default and must be chosen`, async ({ page }) => {
    await getButton(page, 'Review alert').click();

    await expect(page.getByRole('group', { name })).toContainText(expectedMessage);
  });
}

test('the confirmation shows the text, severity, campuses and phone count', async ({
  page,
  server,
}) => {
  await Promise.all(
    ['north', 'north', 'south'].map((campusId) => server.registerDevice({ campusId }))
  );
  await fillAlert(page);

  await getButton(page, 'Review alert').click();

  for (const text of [
    ALERT_TITLE,
    ALERT_BODY,
    'Emergency',
    'North Campus',
    '2 phones (0 can be pushed)',
  ]) {
    await expect(page.getByRole('dialog')).toContainText(text);
  }
  expect(await listAlerts(server)).toEqual([]);
});

test('confirming sends the alert as it was composed', async ({ page, server }) => {
  await fillAlert(page);

  expect(await sendAlert(page, server)).toMatchObject({
    title: ALERT_TITLE,
    body: ALERT_BODY,
    severity: 'emergency',
    mode: 'live',
    campusIds: ['north'],
    cleryCategory: 'emergencyNotification',
  });
});

test('choosing all campuses replaces the chosen campus', async ({ page, server }) => {
  await fillAlert(page);

  await page.getByRole('checkbox', { name: 'All campuses' }).check();

  expect((await sendAlert(page, server)).campusIds).toEqual([]);
});

test('the chosen Clery category is recorded', async ({ page, server }) => {
  await fillAlert(page);
  await openMoreOptions(page);

  await selectOption(page, 'Clery category', 'Timely warning');

  expect((await sendAlert(page, server)).cleryCategory).toBe('timelyWarning');
});

test('the expiry follows the server’s clock and not the browser’s', async ({
  page,
  server,
  openConsole,
}) => {
  await server.advanceClock(5 * HOUR_MS);
  await openConsole('/alerts/new');
  await fillAlert(page);
  await openMoreOptions(page);

  await selectOption(page, 'Stays active', 'For 2 hours');

  const { sentAt, expiresAt } = await sendAlert(page, server);
  expect(Math.round(getElapsedMs(sentAt, expiresAt) / HOUR_MS)).toBe(2);
});

test('a title is counted in characters and never cut', async ({ page }) => {
  const title = '🚨'.repeat(101);
  await fillAlert(page);
  await getField(page, 'Title').fill(title);

  await getButton(page, 'Review alert').click();

  await expect(getField(page, 'Title')).toHaveAccessibleDescription(/101 \/ 100.*Shorten/);
  await expect(getField(page, 'Title')).toHaveValue(title);
});

test('a drill is labeled in the composer and in the preview', async ({ page }) => {
  await fillAlert(page);

  await page.getByRole('radio', { name: 'Drill' }).check();

  await expect(page.getByText('This is a drill.')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Phone preview' })).toContainText(
    `DRILL: ${ALERT_TITLE}`
  );
});

test('choosing a template keeps a drill a drill', async ({ page, server }) => {
  await page.getByRole('radio', { name: 'Drill' }).check();

  await fillLockdown(page);

  expect(await sendAlert(page, server, 'drill')).toMatchObject({
    mode: 'drill',
    cleryCategory: 'test',
  });
});

test('Review is in view at phone width, without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });

  await getButton(page, 'Lockdown').click();

  await expect(getButton(page, 'Review alert')).toBeInViewport({ ratio: 1 });
});

test('a draft survives a reload', async ({ page, server }) => {
  await fillLockdown(page);

  await page.reload();

  await expect(page.getByText('the draft that you started earlier')).toBeVisible();
  expect((await sendAlert(page, server)).title).toBe('Lockdown: violent threat at Science');
});

test('a discarded draft does not return', async ({ page }) => {
  await fillAlert(page);
  await page.reload();

  await getButton(page, 'Discard draft').click();
  await page.reload();

  await expect(getField(page, 'Title')).toHaveValue('');
  await expect(getButton(page, 'Discard draft')).toBeHidden();
});

test('the same text can be sent again as a second alert', async ({ page, server, openConsole }) => {
  await fillAlert(page);
  await sendAlert(page, server);
  await openConsole('/alerts/new');

  await fillAlert(page);
  await sendAlert(page, server);

  expect(await listAlerts(server)).toHaveLength(2);
});

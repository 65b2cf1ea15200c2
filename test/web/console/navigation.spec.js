import { getBuildingField, listAlerts, waitForAlertPage } from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { pressByKeyboard } from '../../support/web/interactions.js';
import { getButton, getField, getQueueRows } from '../../support/web/locators.js';
import { createHelpRequest, LIBRARY } from '../../support/web/queueRecords.js';

test('an alert is sent by keyboard alone', async ({ page, server, openConsole }) => {
  await openConsole();

  await pressByKeyboard(page.getByRole('link', { name: 'New alert' }));
  await pressByKeyboard(getButton(page, 'Lockdown'));
  await pressByKeyboard(page.getByRole('checkbox', { name: 'North Campus' }), 'Space');
  await pressByKeyboard(page.getByRole('radio', { name: 'Emergency' }), 'ArrowRight');
  await pressByKeyboard(getBuildingField(page), 'B');
  await pressByKeyboard(getButton(page, 'Review alert'));
  await pressByKeyboard(getButton(page, 'Send alert'));

  await waitForAlertPage(page);
  expect(await listAlerts(server)).toMatchObject([{ severity: 'warning', campusIds: ['north'] }]);
});

test('a help request is handled by keyboard alone', async ({ page, server, openConsole }) => {
  await createHelpRequest(server, LIBRARY);
  await openConsole('/tips');

  await pressByKeyboard(page.getByRole('link', { name: 'Open it' }));
  await pressByKeyboard(getButton(page, 'Acknowledge'));
  await pressByKeyboard(getField(page, 'Reply'), 'K');
  await page.keyboard.press('Enter');
  await pressByKeyboard(getButton(page, 'Resolve'));
  await pressByKeyboard(page.getByRole('radio', { name: 'Helped' }), 'Space');
  await pressByKeyboard(getButton(page.getByRole('dialog'), 'Resolve'));

  await expect(page.getByText('Nothing needs attention')).toBeVisible();
});

test('opening a request moves the focus to it', async ({ page, server, openConsole }) => {
  await createHelpRequest(server, LIBRARY);
  await openConsole();

  await pressByKeyboard(getQueueRows(page).getByRole('link'));

  await expect(page.getByRole('heading', { name: 'Help request' })).toBeFocused();
});

test('the first Tab stop skips the sidebar', async ({ page, openConsole }) => {
  await openConsole();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('main')).toBeFocused();
});

test('a narrow screen changes pages through the drawer', async ({ page, openConsole }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openConsole();

  await getButton(page, 'Menu').click();
  await page.getByRole('link', { name: 'Walks' }).click();

  await expect(page.getByRole('heading', { name: 'Walks' })).toBeVisible();
  await expect(page.getByRole('navigation')).toBeHidden();
});

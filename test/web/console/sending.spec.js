import {
  ALERT_TITLE,
  fillAlert,
  listAlerts,
  reviewAndSend,
  sendAlert,
  waitForAlertPage,
} from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton, getField } from '../../support/web/locators.js';
import { dropNextResponse } from '../../support/web/network.js';

async function sendWithoutResponse(page) {
  await dropNextResponse(page, '**/staff/alerts');
  await reviewAndSend(page);
  await expect(page.getByRole('dialog')).toContainText('may or may not have gone out');
}

test.beforeEach(async ({ page, openConsole }) => {
  await openConsole('/alerts/new');
  await fillAlert(page);
});

test('a double click sends once', async ({ page, server }) => {
  await getButton(page, 'Review alert').click();

  await getButton(page, 'Send alert').dblclick();

  await waitForAlertPage(page);
  expect(await listAlerts(server)).toHaveLength(1);
});

test('the second click of a double click does not confirm', async ({ page, server }) => {
  await getButton(page, 'Review alert').click();

  await getButton(page, 'Send alert').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await getButton(page, 'Keep editing').click();
  expect(await listAlerts(server)).toEqual([]);
});

test('a retry after a lost response sends once', async ({ page, server }) => {
  await sendWithoutResponse(page);

  await getButton(page, 'Send alert').click();

  await waitForAlertPage(page);
  expect(await listAlerts(server)).toHaveLength(1);
});

test('a retry after a lost response and a reload sends once', async ({ page, server }) => {
  await sendWithoutResponse(page);

  await page.reload();
  await sendAlert(page, server);

  expect(await listAlerts(server)).toHaveLength(1);
});

test.describe('after a lost response and an edit', () => {
  test.beforeEach(async ({ page }) => {
    await sendWithoutResponse(page);
    await getButton(page, 'Keep editing').click();
  });

  test('the earlier text is not reported as the edited one', async ({ page }) => {
    await getField(page, 'Title').fill('Gas leak in Arts');

    await reviewAndSend(page);

    const notice = page.getByRole('alert').filter({ hasText: 'Your changes were not sent' });
    await expect(notice).toContainText(ALERT_TITLE);
  });

  test('an added campus is not reported as alerted', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'South Campus' }).check();

    await reviewAndSend(page);

    await expect(page.getByText('Your changes were not sent')).toBeVisible();
  });

  test('sending again sends the edited text', async ({ page, server }) => {
    await getField(page, 'Title').fill('Gas leak in Arts');
    await reviewAndSend(page);
    await page.getByText('Your changes were not sent').waitFor();

    await getButton(page, 'Send alert').click();

    await waitForAlertPage(page);
    expect(await listAlerts(server)).toMatchObject([
      { title: 'Gas leak in Arts' },
      { title: ALERT_TITLE },
    ]);
  });
});

test('an offline attempt fails at once and is not queued', async ({ page, context }) => {
  await context.setOffline(true);

  await reviewAndSend(page);

  await expect(page.getByRole('dialog')).toContainText('The server did not answer');
});

test('a failed phone count does not block the alert', async ({ page, server }) => {
  await page.route('**/staff/alerts/audience', (route) => route.abort());

  expect((await sendAlert(page, server)).title).toBe(ALERT_TITLE);
});

test.describe('without a push relay', () => {
  test.use({ serverOptions: { services: { pushGateway: null } } });

  test('the confirmation says who will be reached', async ({ page }) => {
    await getButton(page, 'Review alert').click();

    await expect(page.getByRole('dialog')).toContainText('Only open apps and mailing lists');
  });
});

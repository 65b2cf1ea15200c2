import { postWalk } from '../../support/records.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton } from '../../support/web/locators.js';
import { interceptSocket } from '../../support/web/network.js';
import { createFlaggedWalk, createHelpRequest } from '../../support/web/queueRecords.js';
import { setVisibility } from '../../support/web/visibility.js';

async function failHealthCheck() {
  throw new Error('The health check failed');
}

test('blocked sound is reported until the dispatcher turns it on', async ({
  page,
  openConsole,
}) => {
  // Automation counts as a gesture, so the context is suspended as an autoplay policy would do it.
  await page.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        this.suspend();
      }
    };
  });
  await openConsole();
  await expect(page.getByText('Sound is blocked.')).toBeVisible();

  await getButton(page, 'Turn on sound').click();

  await expect(getButton(page, 'Sound on')).toBeVisible();
});

test('a request made while the connection is down alarms when it returns', async ({
  page,
  server,
  openConsole,
}) => {
  const socket = await interceptSocket(page);
  await openConsole('/tips');
  await socket.block();
  await expect(page.getByText('The connection to the server is down.')).toBeVisible();
  await createHelpRequest(server);

  socket.unblock();

  await expect(page.getByText('The connection to the server is down.')).toBeHidden();
  await expect(page).toHaveTitle(/^ALARM: 1 help request/);
});

test('a hidden tab catches up after requests failed', async ({ page, server, openConsole }) => {
  const socket = await interceptSocket(page);
  await openConsole();
  await setVisibility(page, 'hidden');
  await page.route('**/staff/walks', (route) => route.abort(), { times: 1 });
  const failure = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/walks'));
  await postWalk(await server.registerDevice());
  await failure;
  await socket.block();
  await expect(page).toHaveTitle(/^NOT CONNECTED/);
  await createFlaggedWalk(server);

  socket.unblock();

  await expect(page).toHaveTitle(/^ALARM: 1 flagged walk/);
});

test('a failing push relay is reported', async ({ page, server, openConsole }) => {
  server.push.checkHealth = failHealthCheck;
  await server.advanceClock(0);

  await openConsole();

  await expect(page.getByText('Push notifications are failing.')).toBeVisible();
});

test.describe('with a failing mail server', () => {
  test.use({ serverOptions: { services: { mailer: { checkHealth: failHealthCheck } } } });

  test('the failure is reported', async ({ page, server, openConsole }) => {
    await server.advanceClock(0);

    await openConsole();

    await expect(page.getByText('Email is failing.')).toBeVisible();
  });

  test('a notice that does not fit beside the alarm is one click away', async ({
    page,
    server,
    openConsole,
  }) => {
    server.push.checkHealth = failHealthCheck;
    await server.advanceClock(0);
    await createHelpRequest(server);
    await openConsole();

    await getButton(page, '1 more').click();

    await expect(page.getByRole('dialog')).toContainText('Email is failing.');
  });
});

test('a failing server is not called connected while the socket is open', async ({
  page,
  openConsole,
}) => {
  await openConsole('/tips');
  await page.route('**/staff/status', (route) => route.fulfill({ status: 502 }));

  await page.reload();
  await page.getByText('The server is not answering.').waitFor();

  await expect(page.getByText('Not connected', { exact: true })).toBeVisible();
  await expect(page).toHaveTitle(/^NOT CONNECTED/);
});

test('a queue that failed to load is not called empty', async ({ page, openConsole }) => {
  await page.route('**/staff/help-requests', (route) => route.abort());

  await openConsole();

  await expect(page.getByText('This queue may be incomplete.')).toBeVisible();
  await expect(page.getByText('Nothing needs attention')).toBeHidden();
});

test('the alarm outlives a page that fails to load', async ({ page, server, openConsole }) => {
  await openConsole('/', server.admin);
  await page.route('**/assets/*.js', (route) => route.abort());
  await page.getByRole('link', { name: 'Audit log' }).click();
  await page.getByText('This page could not be shown').waitFor();

  await createHelpRequest(server);

  await expect(page.getByText('1 help request waiting')).toBeVisible();
});

import { createCapSender } from '../../support/web/capMessages.js';
import { listAlerts, sendAlert, waitForAlertPage } from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton, getField } from '../../support/web/locators.js';

async function openDraft({ page, server, openConsole }, fields) {
  const sendCapMessage = await createCapSender(server);
  await openConsole();
  await sendCapMessage(fields);
  await page.getByRole('link', { name: 'Incoming alert · Tornado warning' }).click();
  await getField(page, 'Title').waitFor();
  return sendCapMessage;
}

test('a severe message alarms until it is acknowledged', async ({ page, server, openConsole }) => {
  await openDraft({ page, server, openConsole });
  await expect(page).toHaveTitle(/^ALARM: 1 incoming alert/);

  await getButton(page, 'Acknowledge').click();

  await expect(page).toHaveTitle('Incoming alert · Quadlight');
});

test('the full text stays visible when the message is cut to fit', async ({
  page,
  server,
  openConsole,
}) => {
  await openDraft(
    { page, server, openConsole },
    { description: `${'Take cover. '.repeat(300)}The last line.` }
  );

  await expect(page.getByRole('region', { name: 'Full text' })).toContainText('The last line.');
});

test('a dispatcher edits a message and sends it', async ({ page, server, openConsole }) => {
  await openDraft({ page, server, openConsole });

  await getField(page, 'Message').fill('Go to the basement.');

  expect(await sendAlert(page, server)).toMatchObject({
    title: 'Tornado warning',
    body: 'Go to the basement.',
    severity: 'emergency',
    campusIds: ['north'],
  });
});

test('a dismissed message alerts nobody', async ({ page, server, openConsole }) => {
  await openDraft({ page, server, openConsole });

  await getButton(page, 'Dismiss').click();
  await getButton(page.getByRole('dialog'), 'Dismiss').click();

  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  expect(await listAlerts(server)).toEqual([]);
});

test('a replaced message says that it is no longer waiting', async ({
  page,
  server,
  openConsole,
}) => {
  const sendCapMessage = await openDraft({ page, server, openConsole });

  await sendCapMessage({ msgType: 'Update' });

  await expect(page.getByText('This message is no longer waiting')).toBeVisible();
});

test('an update of a sent message follows up our alert', async ({ page, server, openConsole }) => {
  const sendCapMessage = await openDraft({ page, server, openConsole });
  await sendAlert(page, server);
  const draft = await sendCapMessage({ msgType: 'Update', headline: 'The tornado has passed' });
  await openConsole(`/alerts/drafts/${draft.id}`);

  await getButton(page, 'All clear').click();
  await getButton(page, 'Send all clear').click();

  await waitForAlertPage(page);
  expect(await listAlerts(server)).toMatchObject([
    { followUps: [{ kind: 'allClear', title: 'The tornado has passed' }] },
  ]);
});

test('the cancellation of an unsent message says that no alert is active', async ({
  page,
  server,
  openConsole,
}) => {
  const sendCapMessage = await createCapSender(server);
  await sendCapMessage();
  const draft = await sendCapMessage({ msgType: 'Cancel' });

  await openConsole(`/alerts/drafts/${draft.id}`);

  await expect(page.getByText('you have no active alert')).toBeVisible();
});

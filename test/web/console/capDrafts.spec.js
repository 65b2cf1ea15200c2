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

const UPDATE = { msgType: 'Update', description: 'It is on the ground.' };

test('a cancelled message says that it is no longer waiting', async ({
  page,
  server,
  openConsole,
}) => {
  const sendCapMessage = await openDraft({ page, server, openConsole });
  await getField(page, 'Message').fill('Go to the basement.');

  await sendCapMessage({ msgType: 'Cancel' });

  await expect(page.getByText('This message is no longer waiting')).toBeInViewport();
});

test('an Update during editing is shown, and the edits can be sent', async ({
  page,
  server,
  openConsole,
}) => {
  const sendCapMessage = await openDraft({ page, server, openConsole });
  await getField(page, 'Message').fill('Go to the basement.');

  await sendCapMessage(UPDATE);

  await expect(
    page.getByRole('region', { name: 'New text' }).getByText(UPDATE.description)
  ).toBeInViewport();
  expect(await sendAlert(page, server)).toMatchObject({ body: 'Go to the basement.' });
});

test('an Update closes the confirmation, and replaces unedited text', async ({
  page,
  server,
  openConsole,
}) => {
  const sendCapMessage = await openDraft({ page, server, openConsole });
  await getButton(page, 'Review alert').click();
  await page.getByRole('dialog').waitFor();

  await sendCapMessage(UPDATE);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getField(page, 'Message')).toHaveValue(UPDATE.description);
});

/** Sends a warning, and opens the draft of the message with `fields` that follows it. */
async function openFollowUpDraft({ server, openConsole }, fields) {
  const sendCapMessage = await createCapSender(server);
  const warning = await sendCapMessage();
  await server.dispatcher.post(`/staff/cap-drafts/${warning.id}/send`, warning);
  await openConsole(`/alerts/drafts/${(await sendCapMessage(fields)).id}`);
  return sendCapMessage;
}

const CLOSING_TEXTS = [
  ['All clear', 'Send all clear', { kind: 'allClear', title: 'All clear: Tornado warning' }],
  ['Sent in error', 'Send correction', { kind: 'cancel', title: 'Sent in error: Tornado warning' }],
];

for (const [label, submitLabel, expected] of CLOSING_TEXTS) {
  test(`"${label}" on an incoming update has its own wording`, async ({
    page,
    server,
    openConsole,
  }) => {
    await openFollowUpDraft({ server, openConsole }, UPDATE);

    await getButton(page, label).click();
    await getButton(page, submitLabel).click();

    await waitForAlertPage(page);
    const body = expect.not.stringContaining(UPDATE.description);
    expect(await listAlerts(server)).toMatchObject([{ followUps: [{ ...expected, body }] }]);
  });
}

test('"Send update" is in view on a small laptop', async ({ page, server, openConsole }) => {
  await page.setViewportSize({ width: 1366, height: 650 });

  await openFollowUpDraft(
    { server, openConsole },
    { ...UPDATE, description: 'Take cover now. '.repeat(100) }
  );

  await expect(getButton(page, 'Send update')).toBeInViewport({ ratio: 1 });
});

test('"All clear" on an incoming update says that the warning continues', async ({
  page,
  server,
  openConsole,
}) => {
  await openFollowUpDraft({ server, openConsole }, UPDATE);

  await getButton(page, 'All clear').click();

  await expect(page.getByText('The sender has not ended this warning')).toBeInViewport();
});

test('an incoming cancellation suggests All clear', async ({ page, server, openConsole }) => {
  await openFollowUpDraft({ server, openConsole }, { msgType: 'Cancel' });

  await expect(getButton(page, 'All clear')).toHaveClass(/MuiButton-contained/);
});

test('a second Update keeps the edits to a follow-up', async ({ page, server, openConsole }) => {
  const sendCapMessage = await openFollowUpDraft({ server, openConsole }, UPDATE);
  await getButton(page, 'Send update').click();
  await getField(page, 'Message').fill('Stay in the basement.');

  await sendCapMessage({ msgType: 'Update', identifier: 'Second', description: 'It is close.' });
  await expect(page.getByText('Your edits are kept')).toBeInViewport();
  await getButton(page.getByRole('dialog'), 'Send update').click();

  await waitForAlertPage(page);
  expect(await listAlerts(server)).toMatchObject([
    { followUps: [{ body: 'Stay in the basement.' }] },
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

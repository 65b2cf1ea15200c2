import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';

import { postAlert, postFollowUp, postTemplate } from '../../support/records.js';
import { listAlerts } from '../../support/web/composer.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';
import { dropNextResponse } from '../../support/web/network.js';
import { createHelpRequest } from '../../support/web/queueRecords.js';

async function waitForFollowUps(page, server) {
  await page.getByText(/^Sent “/).waitFor();
  return (await listAlerts(server))[0].followUps;
}

const FOLLOW_UPS = [
  { kind: 'update', buttons: ['Send update', 'Send update'], prefix: 'Update' },
  { kind: 'allClear', buttons: ['All clear', 'Send all clear'], prefix: 'All clear' },
  { kind: 'cancel', buttons: ['Sent in error', 'Send correction'], prefix: 'Sent in error' },
];

for (const { kind, buttons, prefix } of FOLLOW_UPS) {
  test(`"${prefix}" goes to the original campuses in two clicks`, async ({
    page,
    server,
    openConsole,
  }) => {
    await postAlert(server.admin);
    await openConsole();

    await getButton(page, buttons[0]).click();
    await getButton(page.getByRole('dialog'), buttons[1]).click();

    expect(await waitForFollowUps(page, server)).toMatchObject([
      { kind, title: `${prefix}: Gas leak in Science`, campusIds: ['north'] },
    ]);
  });
}

test('the correction of the longest title needs no editing', async ({
  page,
  server,
  openConsole,
}) => {
  await postAlert(server.admin, { title: 'A'.repeat(100) });
  await openConsole();

  await getButton(page, 'Sent in error').click();
  await getButton(page, 'Send correction').click();

  expect((await waitForFollowUps(page, server))[0].title).toMatch(/^Sent in error: A+…$/);
});

test('the update of a drill says DRILL once', async ({ page, server, openConsole }) => {
  await postAlert(server.admin, { mode: 'drill' });
  await openConsole();

  await getButton(page, 'Send update').click();
  await getButton(page.getByRole('dialog'), 'Send update').click();

  expect(await waitForFollowUps(page, server)).toMatchObject([
    { title: 'DRILL: Update: Gas leak in Science', body: 'DRILL: Leave the building now.' },
  ]);
});

test('an update starts from the latest instructions', async ({ page, server, openConsole }) => {
  const { body: alert } = await postAlert(server.admin);
  await postFollowUp(server.admin, alert.id, { body: 'Go to Lot B.' });
  await openConsole(`/alerts/${alert.id}`);

  await getButton(page, 'Send update').click();

  await expect(getField(page, 'Message')).toHaveValue('Go to Lot B.');
});

test('the update of an alert that is about to expire lasts an hour', async ({
  page,
  server,
  openConsole,
}) => {
  await postAlert(server.admin, { expiresAt: addDuration(Date.now(), 5 * MINUTE_MS) });
  await openConsole();

  await getButton(page, 'Send update').click();

  await expect(page.getByRole('combobox', { name: 'Stays active' })).toHaveText('For 1 hour');
});

test('a second all-clear template can be chosen', async ({ page, server, openConsole }) => {
  await postTemplate(server.admin, { kind: 'allClear', name: 'Gas is off', body: 'Go back in.' });
  await postAlert(server.admin);
  await openConsole();
  await getButton(page, 'All clear').click();

  await getButton(page, 'Gas is off').click();
  await getButton(page, 'Send all clear').click();

  expect(await waitForFollowUps(page, server)).toMatchObject([{ body: 'Go back in.' }]);
});

test.describe('the all-clear dialog', () => {
  test.beforeEach(async ({ page, server, openConsole }) => {
    await postAlert(server.admin);
    await openConsole();
    await getButton(page, 'All clear').click();
  });

  test('lists the help requests that are still open', async ({ page, server }) => {
    const resolvedRequest = await createHelpRequest(server, { isHurt: true });
    await server.admin.post(`/staff/help-requests/${resolvedRequest.id}/resolve`);
    await createHelpRequest(server, { isHiding: true });

    await expect(getRows(page, 'Open help requests')).toHaveText([/Hiding/]);
  });

  test('sends once when retried after a lost response', async ({ page, server }) => {
    await dropNextResponse(page, '**/updates');
    await getButton(page, 'Send all clear').click();
    await page.getByText('may or may not have gone out').waitFor();

    await getButton(page, 'Send all clear').click();

    expect(await waitForFollowUps(page, server)).toHaveLength(1);
  });

  test('says so when a colleague has ended the alert', async ({ page, server }) => {
    const [alert] = await listAlerts(server);
    await postFollowUp(server.admin, alert.id, { kind: 'cancel' });

    await getButton(page, 'Send all clear').click();

    await expect(page.getByRole('dialog')).toContainText('This alert has already ended');
  });

  test('returns to its prefilled text when a restored draft is discarded', async ({ page }) => {
    await getField(page, 'Title').fill('Science is open again');
    await page.reload();
    await getButton(page, 'All clear').click();

    await getButton(page, 'Discard draft').click();

    await expect(getField(page, 'Title')).toHaveValue('All clear: Gas leak in Science');
  });

  test('keeps its typed text over a reload', async ({ page }) => {
    await getField(page, 'Message').fill('Science is open again.');

    await page.reload();
    await getButton(page, 'All clear').click();

    await expect(getField(page, 'Message')).toHaveValue('Science is open again.');
  });
});

import { DISPATCHER_LOGIN } from '../../../dev/logins.js';
import { expect, test } from '../../support/web/fixtures.js';
import { fillFields } from '../../support/web/interactions.js';
import { getButton, getField } from '../../support/web/locators.js';
import { createHelpRequest, createTip, LIBRARY } from '../../support/web/queueRecords.js';

test.use({ viewport: { width: 375, height: 667 } });

test("a page's link leads through sign-in to Acknowledge, with no scrolling", async ({
  page,
  server,
}) => {
  const { id } = await createHelpRequest(server, LIBRARY);
  await page.goto(`/console/?request=${id}`);

  await fillFields(page, { Email: DISPATCHER_LOGIN.email, Password: DISPATCHER_LOGIN.password });
  await getButton(page, 'Sign in').click();

  await expect(getButton(page, 'Acknowledge')).toBeInViewport({ ratio: 1 });
});

test('"Reply" brings a request\'s reply field on screen', async ({ page, server, openConsole }) => {
  await openConsole(`/?request=${(await createHelpRequest(server, LIBRARY)).id}`);

  await getButton(page, 'Reply').click();

  await expect(getField(page, 'Reply')).toBeInViewport();
});

test('a tip with an alarm word alarms until it is acknowledged', async ({
  page,
  server,
  openConsole,
}) => {
  await openConsole('/tips');
  await createTip(server, { description: 'A man with a gun in Lot C' });

  await page.getByRole('link', { name: 'Open it' }).click();
  await getButton(page, 'Acknowledge').click();

  await expect(page.getByText('1 urgent tip waiting')).toBeHidden();
});

test('"Message the sender" opens the chat with the code in the reply', async ({
  page,
  server,
  openConsole,
}) => {
  const { id, refCode } = await createTip(server);
  await openConsole(`/tips/${id}`);

  await getButton(page, 'Message the sender').click();

  await expect(getField(page, 'Reply')).toHaveValue(`About your tip ${refCode}: `);
});

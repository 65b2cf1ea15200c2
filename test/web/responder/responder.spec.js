import { createPoint, postResponder } from '../../support/records.js';
import { expectAccessible } from '../../support/web/accessibility.js';
import { expect, test as baseTest } from '../../support/web/fixtures.js';
import { getButton } from '../../support/web/locators.js';
import {
  ARTS,
  createBuildings,
  createHelpRequest,
  LIBRARY,
  postMemberMessage,
} from '../../support/web/queueRecords.js';

const test = baseTest.extend({
  /** `openLink(fields)` creates a help request and opens a responder's link to it. */
  openLink: ({ page, server }, provideFixture) =>
    provideFixture(async (fields = createPoint(LIBRARY)) => {
      await createBuildings(server);
      const helpRequest = await createHelpRequest(server, fields);
      await page.goto((await postResponder(server.dispatcher, helpRequest.id)).body.url);
      await getButton(page, 'On my way').waitFor();
      return helpRequest;
    }),
});

test('the page follows the position and the messages', async ({ page, openLink }) => {
  const { id, conversationId, device } = await openLink();

  await device.post(`/device/help-requests/${id}/points`, { points: [createPoint(ARTS)] });
  await postMemberMessage(device, conversationId, 'We moved <b>upstairs</b>');

  await expect(page.getByRole('heading')).toHaveText('Near Arts');
  await expect(page.getByRole('log')).toContainText('We moved <b>upstairs</b>');
});

test("a small phone shows the member's newest message above the buttons", async ({
  page,
  openLink,
}) => {
  await page.setViewportSize({ width: 375, height: 550 });
  const { conversationId, device } = await openLink();

  await postMemberMessage(device, conversationId, 'Man with a rifle');

  const messageBox = await page.getByText('“Man with a rifle”').boundingBox();
  const actionsBox = await page.locator('.sheet-actions').boundingBox();
  expect(messageBox.y + messageBox.height).toBeLessThan(actionsBox.y);
});

test('a request without a position still shows its details', async ({ page, openLink }) => {
  await openLink({ room: 'Gym lobby', accessNeeds: 'Deaf, text only' });

  await expect(page.getByRole('heading')).toHaveText('No location · Gym lobby');
  await expect(page.getByText('Access needs: Deaf, text only')).toBeVisible();
});

test('a status that did not reach the server is not shown as sent', async ({ page, openLink }) => {
  await openLink();
  await page.context().setOffline(true);

  await getButton(page, 'On my way').click();

  await expect(page.getByText('Your status was not confirmed')).toBeVisible();
  await expect(getButton(page, 'On my way')).toHaveAttribute('aria-pressed', 'false');
});

test('after a cancellation a status goes to dispatch only', async ({ page, openLink }) => {
  const { id, device } = await openLink();
  await device.post(`/device/help-requests/${id}/cancel`);

  await getButton(page, 'On my way').click();

  await expectAccessible(page.getByText('Sent to dispatch only'));
});

test('an incomplete link says what to do', async ({ page }) => {
  await page.goto('/r/abc');

  await expect(page.getByText('Ask dispatch to send it again')).toBeVisible();
});

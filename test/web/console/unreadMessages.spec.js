import { test as baseTest } from './fixtures.js';
import { expect } from '../../support/web/fixtures.js';
import { getButton, getMessages, getQueueRows } from '../../support/web/locators.js';
import {
  createChat,
  createHelpRequest,
  LIBRARY,
  postMemberMessage,
} from '../../support/web/queueRecords.js';

const test = baseTest.extend({
  /** An acknowledged request, which sounds no alarm. `sendMessage()` writes as its member. */
  helpRequest: async ({ server }, provideFixture) => {
    const { id, device, conversationId } = await createHelpRequest(server, LIBRARY);
    await server.admin.post(`/staff/help-requests/${id}/acknowledge`);
    const sendMessage = () => postMemberMessage(device, conversationId, 'Someone is at the door.');
    await provideFixture({ id, sendMessage });
  },
});

test('the queue counts a request’s unread messages', async ({ page, openConsole, helpRequest }) => {
  await openConsole();

  await helpRequest.sendMessage();

  await expect(getQueueRows(page)).toContainText('1 new message');
});

test('a banner on another page leads to the unread message', async ({
  page,
  openConsole,
  helpRequest,
}) => {
  await openConsole('/alerts/new');
  await helpRequest.sendMessage();

  await getButton(page, 'Read').click();

  await expect(getMessages(page)).toHaveText([/Someone is at the door/]);
});

test('the tab title counts the unread messages of requests and chats', async ({
  page,
  server,
  openConsole,
  helpRequest,
}) => {
  await openConsole('/tips');

  await Promise.all([helpRequest.sendMessage(), createChat(server)]);

  await expect(page).toHaveTitle('(2 unread) Tips · Quadlight');
});

test('a message plays one tone', async ({ helpRequest, alarms }) => {
  await helpRequest.sendMessage();

  await expect.poll(alarms.countTones).toBe(1);
});

test('messages that arrive together share one tone', async ({ page, helpRequest, alarms }) => {
  await Promise.all([helpRequest.sendMessage(), helpRequest.sendMessage()]);

  await expect(page).toHaveTitle(/^\(2 unread\)/);
  expect(await alarms.countTones()).toBe(1);
});

test('a message from a muted phone plays no tone', async ({
  page,
  server,
  helpRequest,
  alarms,
}) => {
  await server.admin.post(`/staff/help-requests/${helpRequest.id}/mute`);
  await page.getByRole('link', { name: 'Dashboard' }).click();
  await page.getByText('Alarm muted').waitFor();

  await helpRequest.sendMessage();

  await page.getByText('1 new message').waitFor();
  expect(await alarms.countTones()).toBe(0);
});

test('a message outside the viewport stays unread until it is scrolled to', async ({
  page,
  openConsole,
  helpRequest,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await helpRequest.sendMessage();
  await openConsole(`/?request=${helpRequest.id}`);
  await getMessages(page).waitFor();
  await helpRequest.sendMessage();
  await expect(page).toHaveTitle(/^\(2 unread\)/);

  await page.getByRole('log').scrollIntoViewIfNeeded();

  await expect(page).toHaveTitle('Dashboard · Quadlight');
});

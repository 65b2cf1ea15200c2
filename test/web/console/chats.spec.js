import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { randomUUID } from 'node:crypto';

import { expect, test as baseTest } from '../../support/web/fixtures.js';
import { sendReply } from '../../support/web/interactions.js';
import { getButton, getField, getMessages, getRows } from '../../support/web/locators.js';
import { createChat, postMemberMessage } from '../../support/web/queueRecords.js';
import { setVisibility } from '../../support/web/visibility.js';

const test = baseTest.extend({
  /** A chat that is open in the console, with the member's `socket`. */
  chat: async ({ page, server, openConsole }, provideFixture) => {
    const chat = await createChat(server);
    const socket = await chat.device.openSocket();
    await openConsole(`/chats/${chat.id}`);
    await getMessages(page).waitFor();
    await provideFixture({ ...chat, socket });
    socket.close();
  },
});

test('the inbox shows the unread count and the waiting time', async ({
  page,
  server,
  openConsole,
}) => {
  const { id, device } = await createChat(server);
  await server.advanceClock(10 * MINUTE_MS);
  await openConsole('/chats');

  await postMemberMessage(device, id, 'Hello?');

  await expect(getRows(page, 'Chats')).toHaveText([/Hello\?.*Waiting 1\d min.*2 unread/]);
});

test('opening a chat tells the member that it was read', async ({ chat }) => {
  expect(await chat.socket.waitForFrame('read')).toMatchObject({ reader: 'staff' });
});

test('a hidden tab marks a message as read only once it is shown', async ({ page, chat }) => {
  await chat.socket.waitForFrame('read');
  await setVisibility(page, 'hidden');
  await postMemberMessage(chat.device, chat.id, 'Hello?');
  await expect(getMessages(page)).toHaveCount(2);
  // The socket delivers in order, so a read frame would arrive before this typing frame.
  await getField(page, 'Reply').fill('Y');
  await chat.socket.waitForFrame('typing');
  expect(chat.socket.listFrameData('read')).toHaveLength(1);

  await setVisibility(page, 'visible');

  await expect.poll(() => chat.socket.listFrameData('read')).toHaveLength(2);
});

test('quick replies reach the member once each and in order', async ({ page, chat }) => {
  for (const body of ['One', 'Two', 'Three']) {
    await sendReply(page, body);
  }

  await expect(getMessages(page)).toHaveText([/gym/, /One.*Dana/, /Two.*Dana/, /Three.*Dana/]);
  await expect
    .poll(() => chat.socket.listFrameData('message:new').map(({ body }) => body))
    .toEqual(['One', 'Two', 'Three']);
});

test('a reply shows when the member has read it', async ({ page, chat }) => {
  await sendReply(page, 'Until ten.');
  const { id } = await chat.socket.waitForFrame('message:new', ({ sender }) => sender === 'staff');

  chat.socket.sendFrame('read', { messageId: id });

  await expect(getMessages(page).last()).toContainText('Read');
});

test('a colleague’s reply appears with their name', async ({ page, server, chat }) => {
  await server.admin.post(`/staff/conversations/${chat.id}/messages`, {
    id: randomUUID(),
    body: 'Until ten.',
  });

  await expect(getMessages(page).last()).toContainText(server.admin.name);
});

test('the member’s typing shows until their message arrives', async ({ page, chat }) => {
  chat.socket.sendFrame('typing', { on: true, conversationId: chat.id });
  await expect(page.getByText('Student is typing…')).toBeVisible();

  await postMemberMessage(chat.device, chat.id, 'Hello?');

  await expect(getMessages(page)).toHaveCount(2);
  expect(await page.getByText('Student is typing…').count()).toBe(0);
});

test('the member is told when staff start and stop typing', async ({ page, chat }) => {
  await getField(page, 'Reply').fill('Until');
  await getField(page, 'Reply').clear();

  await expect
    .poll(() => chat.socket.listFrameData('typing'))
    .toMatchObject([{ on: true }, { on: false }]);
});

/** Sends a reply that fails, and moves to another page. Replies fail until `page.unrouteAll()`. */
async function leaveFailedReply(page) {
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue()
  );
  await sendReply(page, 'Until ten.');
  await page.getByRole('link', { name: 'Tips' }).click();
  await page.getByText('A reply was not sent.').waitFor();
}

test('a failed reply is retried from another page, also after a reload', async ({ page, chat }) => {
  await leaveFailedReply(page);
  await page.clock.install();
  await page.reload();
  await page.getByText('A reply was not sent.').waitFor();

  await page.unrouteAll();
  await page.clock.fastForward(5 * SECOND_MS);

  await chat.socket.waitForFrame('message:new', ({ body }) => body === 'Until ten.');
  await expect(page.getByText('A reply was not sent.')).toBeHidden();
});

test('a reply that has failed for 2 minutes waits for Retry', async ({ page, chat }) => {
  await page.clock.install();
  await leaveFailedReply(page);
  await page.clock.fastForward(2 * MINUTE_MS);
  await page.unrouteAll();

  await getButton(page, 'Show reply').click();
  await getButton(page, 'Retry').click();

  await chat.socket.waitForFrame('message:new', ({ body }) => body === 'Until ten.');
  await expect(getMessages(page)).toHaveText([/gym/, /Until ten.*Dana/]);
});

test('a reply that is too long stays in the field with its error', async ({ page, chat }) => {
  await sendReply(page, 'a'.repeat(1001));

  await expect(getField(page, 'Reply')).toHaveAccessibleDescription(/1,000 characters/);
  expect((await chat.device.get(`/conversations/${chat.id}/messages`)).body).toHaveLength(1);
});

test('a typed reply stays with its own chat', async ({ page, server, chat }) => {
  await getField(page, 'Reply').fill('Until');
  await createChat(server);
  await expect(getRows(page, 'Chats')).toHaveCount(2);

  await getRows(page, 'Chats').first().click();
  await expect(getField(page, 'Reply')).toHaveValue('');
  await page.goto(`/console/chats/${chat.id}`);

  await expect(getField(page, 'Reply')).toHaveValue('Until');
});

test('a closed chat leaves the inbox until it is reopened', async ({ page, chat }) => {
  await getButton(page, 'Close chat').click();
  await expect(page.getByText('No open chats')).toBeVisible();

  await getButton(page, 'Reopen chat').click();

  await chat.socket.waitForFrame('conversation:updated', ({ status }) => status === 'open');
  await expect(getRows(page, 'Chats')).toHaveCount(1);
});

test('an open chat disappears when the member deletes their data', async ({ page, chat }) => {
  await chat.device.delete('/device');

  await expect(page.getByText('This no longer exists.')).toBeVisible();
  await expect(getMessages(page)).toHaveCount(0);
});

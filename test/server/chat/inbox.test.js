import { MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { openChat } from './support.js';
import { pushReply } from '../../../server/src/channels/push/replyPush.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';

const server = await startFileServer();
const { dispatcher } = server;

async function listPushes({ conversationId }) {
  await server.drainJobs();
  return server.push.sentAlerts.filter(({ data }) => data.conversationId === conversationId);
}

test('a chat waits from its first unanswered message', async () => {
  const chat = await openChat(server);
  await chat.postMessage();
  const { waitingSince } = await chat.getInboxEntry();

  await server.advanceClock(MINUTE_MS);
  await chat.postMessage();

  expectFields(await chat.getInboxEntry(), { unreadCount: 2, waitingSince });
});

test('a reply ends the wait and names its author', async () => {
  const chat = await openChat(server);
  await chat.postMessage();

  await chat.postReply();

  expectFields(await chat.getInboxEntry(), { waitingSince: null, lastStaffName: dispatcher.name });
});

test('the member is told when staff read a message', async () => {
  const chat = await openChat(server);
  const { body: message } = await chat.postMessage();
  const socket = await chat.device.openSocket();

  (await dispatcher.openSocket()).sendFrame('read', { messageId: message.id });

  expectFields(await socket.waitForFrame('read'), { messageId: message.id, reader: 'staff' });
});

test("typing without a conversation id refers to the device's chat", async () => {
  const { device, conversationId } = await openChat(server);
  const staffSocket = await dispatcher.openSocket();

  (await device.openSocket()).sendFrame('typing', { on: true });

  expectFields(await staffSocket.waitForFrame('typing'), { conversationId, on: true });
});

test('a message reopens a closed chat', async () => {
  const chat = await openChat(server);
  await dispatcher.patch(`/staff/conversations/${chat.conversationId}`, { status: 'closed' });

  await chat.postMessage();

  expectFields(await chat.getInboxEntry(), { status: 'open' });
});

test('a chat is not closed over a message that the dispatcher has not seen', async () => {
  const chat = await openChat(server);
  const { body: seenMessage } = await chat.postMessage();
  await chat.postMessage();

  const response = await dispatcher.patch(`/staff/conversations/${chat.conversationId}`, {
    status: 'closed',
    seenUntil: seenMessage.sentAt,
  });

  expectError(response, 409, 'unseen_change');
});

test('an unread reply is pushed without its text', async () => {
  const chat = await openChat(server, { pushToken: randomUUID() });

  await chat.postReply('Private answer');

  assert.doesNotMatch(JSON.stringify((await listPushes(chat))[0]), /Private answer/);
});

test('a reply that was read is not pushed', async () => {
  const chat = await openChat(server);
  const socket = await chat.device.openSocket();
  const { id: messageId } = (await chat.postReply()).body;
  socket.sendFrame('read', { messageId });
  await socket.waitForFrame('read');
  await chat.device.patch('/device', { pushToken: randomUUID() });

  await pushReply(server.context, { messageId });

  assert.deepEqual(await listPushes(chat), []);
});

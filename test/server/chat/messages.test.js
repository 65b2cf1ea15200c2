import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { openChat } from './support.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { waitUntil } from '../../support/waitUntil.js';

// A stopped clock gives every message the same time of arrival.
const clock = { offsetMs: 0, getCurrentTime: () => addDuration('2030-01-01', clock.offsetMs) };
const server = await startFileServer({ services: { clock } });

function postTenMessages(chat) {
  return Promise.all(Array.from({ length: 10 }, () => chat.postMessage()));
}

test('a message sent by socket reaches staff', async () => {
  const { device, conversationId } = await openChat(server);
  const staffSocket = await server.dispatcher.openSocket();

  (await device.openSocket()).sendFrame('message:send', { conversationId, body: ' Hello ' });

  expectFields(await staffSocket.waitForFrame('message:new'), { sender: 'user', body: 'Hello' });
});

test('a reply does not tell the member who wrote it', async () => {
  const chat = await openChat(server);
  const socket = await chat.device.openSocket();

  await chat.postReply();

  expectFields(await socket.waitForFrame('message:new'), { sender: 'staff', staffName: undefined });
});

test('simultaneous messages arrive in their stored order', async () => {
  const chat = await openChat(server);
  const socket = await chat.device.openSocket();

  await Promise.all([postTenMessages(chat), chat.postReply(), chat.postReply()]);
  await waitUntil(() => socket.listFrameData('message:new').length === 12);

  assert.deepEqual(socket.listFrameData('message:new'), await chat.listMessages());
});

test('a message resent after a dropped connection is confirmed and stored once', async () => {
  const chat = await openChat(server);
  const { body: message } = await chat.postMessage();
  const socket = await chat.device.openSocket();

  socket.sendFrame('message:send', message);

  assert.deepEqual([await socket.waitForFrame('message:new')], await chat.listMessages());
});

test('since is inclusive', async () => {
  const chat = await openChat(server);
  await postTenMessages(chat);
  const messages = await chat.listMessages();

  assert.deepEqual(await chat.listMessages(`since=${messages[8].sentAt}`), messages.slice(8));
});

test('the eleventh message in a minute is refused, also on a new socket', async () => {
  const chat = await openChat(server);
  await postTenMessages(chat);
  const socket = await chat.device.openSocket();
  const id = randomUUID();

  socket.sendFrame('message:send', { id, conversationId: chat.conversationId, body: 'Hello' });

  expectFields(await socket.waitForFrame('error'), {
    id,
    code: 'rate_limit',
    retryAfterMs: MINUTE_MS,
  });
});

test('the rate limit ends after retryAfterMs', async () => {
  const chat = await openChat(server);
  await postTenMessages(chat);

  await server.advanceClock((await chat.postMessage()).body.retryAfterMs);

  assert.equal((await chat.postMessage()).status, 201);
});

test('a message of 1,000 control characters is delivered', async () => {
  const chat = await openChat(server);

  assert.equal((await chat.postReply('\u0001'.repeat(1000))).status, 201);
});

for (const [description, body] of [
  ['only spaces', '  '],
  ['1,001 characters', 'a'.repeat(1001)],
]) {
  test(`a message of ${description} is refused`, async () => {
    expectError(await (await openChat(server)).postMessage(body), 400, 'invalid_request');
  });
}

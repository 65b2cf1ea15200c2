import { waitFor } from '@testing-library/react-native';

import {
  linkConversation,
  queueMessage,
  STAFF_TYPING_TIMEOUT_MS,
  syncConversations,
} from '../../../src/state/chat/actions.js';
import { CHAT_KEY, staffTypingAtom } from '../../../src/state/chat/atoms.js';
import { selectMessageRows } from '../../../src/state/chat/selectors.js';
import { socketStatusAtom } from '../../../src/state/connection/atoms.js';
import { credentialsAtom } from '../../../src/state/device/atoms.js';
import { startApp } from '../../../src/state/lifecycle.js';
import { outboxAtom } from '../../../src/state/outbox/atoms.js';
import { advanceTimers } from '../../support/app/environment.js';
import { CONVERSATION_ID, startFakeChatServer } from '../../support/app/fakeChatServer.js';
import { createPhone, loadStore } from '../../support/app/phone.js';

const rowsAtom = selectMessageRows(CHAT_KEY);

let chatServer;
let store;
let stopApp;

function sendMessage(body) {
  queueMessage(store, { conversationKey: CHAT_KEY, outboxType: 'chatMessage', body });
}

function listBodies() {
  return store
    .get(rowsAtom)
    .map((row) => row.body)
    .reverse();
}

function expectBodies(expectedBodies) {
  return waitFor(() => expect(listBodies()).toEqual(expectedBodies));
}

function expectSocketStatus(expectedStatus) {
  return waitFor(() => expect(store.get(socketStatusAtom)).toBe(expectedStatus));
}

async function startStaffTyping() {
  chatServer.setStaffTyping(true);
  await waitFor(() => expect(store.get(staffTypingAtom)[CHAT_KEY]).toBe(true));
}

beforeEach(async () => {
  chatServer = await startFakeChatServer();
  store = await loadStore(createPhone(chatServer.url));
  store.set(credentialsAtom, { id: 'device-1', token: 'token-1' });
  stopApp = startApp(store);
  await linkConversation(store, CHAT_KEY, CONVERSATION_ID);
  await expectSocketStatus('connected');
  await syncConversations(store);
});

afterEach(() => {
  stopApp();
  return chatServer.stop();
});

test('a message that is echoed and fetched appears once', async () => {
  sendMessage('Hello');
  await waitFor(() => expect(store.get(outboxAtom)).toEqual([]));

  await syncConversations(store);

  expect(store.get(rowsAtom)).toMatchObject([{ body: 'Hello', status: 'sent' }]);
});

test('replies that were sent during a dropped connection arrive in order', async () => {
  chatServer.sendStaffReply('First');
  await expectBodies(['First']);

  chatServer.dropConnections();
  chatServer.sendStaffReply('Second');
  chatServer.sendStaffReply('Third');

  await expectBodies(['First', 'Second', 'Third']);
});

test('a frame that arrives before the catch-up fetch does not hide a missed message', async () => {
  chatServer.sendStaffReply('First');
  await syncConversations(store);
  chatServer.isServingMessages = false;
  chatServer.dropConnections();
  chatServer.sendStaffReply('Missed');
  await expectSocketStatus('disconnected');
  await expectSocketStatus('connected');
  chatServer.sendStaffReply('Live');
  await expectBodies(['First', 'Live']);

  chatServer.isServingMessages = true;

  await expectBodies(['First', 'Missed', 'Live']);
});

test('a missed message with the timestamp of the last known one appears once', async () => {
  const sentAt = new Date().toISOString();
  chatServer.sendStaffReply('First', { id: 'message-1', sentAt });
  await syncConversations(store);

  chatServer.dropConnections();
  chatServer.sendStaffReply('Second', { id: 'message-2', sentAt });

  await expectBodies(['First', 'Second']);
});

test('a message whose echo is lost is repeated with its id, ahead of the next one', async () => {
  chatServer.isSendingFrames = false;
  sendMessage('First');
  sendMessage('Second');
  await waitFor(() => expect(chatServer.messages).toHaveLength(1));

  chatServer.dropConnections();
  chatServer.isSendingFrames = true;

  await waitFor(() => expect(store.get(outboxAtom)).toEqual([]));
  expect(chatServer.messages).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  expect(listBodies()).toEqual(['First', 'Second']);
});

test('staff typing expires without another frame', async () => {
  await startStaffTyping();

  await advanceTimers(STAFF_TYPING_TIMEOUT_MS);

  expect(store.get(staffTypingAtom)[CHAT_KEY]).toBe(false);
});

test('a reply ends staff typing', async () => {
  await startStaffTyping();

  chatServer.sendStaffReply('Hello');

  await expectBodies(['Hello']);
  expect(store.get(staffTypingAtom)[CHAT_KEY]).toBe(false);
});

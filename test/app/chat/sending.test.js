import { MESSAGE_MAX_LENGTH, MESSAGES_PER_MINUTE } from '@quadlight/common/limits.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { getConversation, queueMessage } from '../../../src/state/chat/actions.js';
import { CHAT_KEY } from '../../../src/state/chat/atoms.js';
import { closeSocket } from '../../../src/state/connection/actions.js';
import {
  listShownMessages,
  listStoredMessages,
  openChat,
  sendMessage,
  typeMessage,
} from '../../support/app/chat.js';
import { advanceTimers } from '../../support/app/environment.js';
import { pressButton, renderOnboardedApp, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

const SENT_PATTERN = /· Sent$/;
const RATE_LIMIT_PATTERN = /^Not sent yet: the limit is 10 messages a minute/;

async function sendMessageOverRateLimit(text) {
  await server.queryRows(
    `INSERT INTO messages (id, conversation_id, sender, body, sent_at)
     SELECT gen_random_uuid(), id, 'user', 'Earlier', created_at - number * interval '1 ms'
     FROM conversations, generate_series(1, $1) AS number`,
    [MESSAGES_PER_MINUTE]
  );
  await sendMessage(text);
  await screen.findByText(RATE_LIMIT_PATTERN);
}

function queueInvalidMessage(store) {
  queueMessage(store, { conversationKey: CHAT_KEY, outboxType: 'chatMessage', body: 'Hi\u0000' });
}

test('a message reaches the server trimmed, and is shown as sent', async () => {
  await openChat();

  await sendMessage('  Hello \n');

  await screen.findByText(SENT_PATTERN);
  expect(await listStoredMessages()).toMatchObject([{ sender: 'user', body: 'Hello' }]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a blank message cannot be sent', async () => {
  await openChat();

  await typeMessage('   ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a message over the limit is blocked with the limit', async () => {
  await openChat();

  await typeMessage('a'.repeat(MESSAGE_MAX_LENGTH + 1));

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 1,000 characters.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the limit counts an emoji as one character', async () => {
  await openChat();

  await sendMessage('🙂'.repeat(MESSAGE_MAX_LENGTH));

  expect(await screen.findByText(SENT_PATTERN)).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const { services } = await openChat();
  await typeMessage('The door of');

  await restartApp(services);
  await pressButton('Chat');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The door of');
});

test('offline, the chat says "Not connected" and offers a call', async () => {
  const { services } = await openChat();

  services.network.setOnline(false);
  await screen.findByText('Not connected');
  await pressButton('Call (555) 555-0112');
  await pressButton(/^Call/);

  expect(services.dialer.dialedNumbers).toEqual(['(555) 555-0112']);
});

test('first messages written offline survive a restart and are sent in order', async () => {
  const { services } = await renderOnboardedApp();
  services.network.setOnline(false);
  await pressButton('Chat');
  await sendMessage('First');
  await sendMessage('Second');

  await restartApp(services);
  await pressButton('Chat');
  await screen.findByText(/^Not sent yet/);
  services.network.setOnline(true);

  await waitFor(async () =>
    expect(await listStoredMessages()).toMatchObject([{ body: 'First' }, { body: 'Second' }])
  );
  expect(listShownMessages()).toEqual(['You: First', 'You: Second']);
});

test('without a socket, a message whose HTTP reply is lost is stored and shown once', async () => {
  const { services, store } = await openChat();
  const { id } = getConversation(store, CHAT_KEY);
  closeSocket(store);
  services.httpClient.dropNextResponse(`POST /conversations/${id}/messages`);

  await sendMessage('Hello');

  await screen.findByText(SENT_PATTERN);
  expect(await listStoredMessages()).toHaveLength(1);
  expect(listShownMessages()).toEqual(['You: Hello']);
});

test('rate-limited messages are sent by themselves, in order', async () => {
  await openChat();
  await sendMessageOverRateLimit('First');
  await server.advanceClock(MINUTE_MS);
  await sendMessage('Second');

  await advanceTimers(MINUTE_MS);

  await waitFor(async () =>
    expect((await listStoredMessages()).slice(-2)).toMatchObject([
      { body: 'First' },
      { body: 'Second' },
    ])
  );
});

test('a refused message can be discarded', async () => {
  const { store } = await openChat();
  queueInvalidMessage(store);

  await pressButton('Discard');
  await pressButton('Discard');

  expect(listShownMessages()).toEqual([]);
});

test('four refused messages take one notice on Home', async () => {
  const { store } = await renderOnboardedApp();

  [1, 2, 3, 4].forEach(() => queueInvalidMessage(store));

  await screen.findByText("3 more items weren't sent.");
  expect(screen.getAllByText("A chat message wasn't sent")).toHaveLength(1);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { resumeChat } from '../../../src/state/chat/actions.js';
import { CHAT_KEY } from '../../../src/state/chat/atoms.js';
import { selectUnreadCount } from '../../../src/state/chat/selectors.js';
import {
  listShownMessages,
  listStoredMessages,
  openChat,
  replyAsStaff,
  expectShownMessages,
} from '../../support/app/chat.js';
import { pressButton, renderApp, terminateApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

function expectReadReceipt() {
  return waitFor(async () =>
    expect(await listStoredMessages()).toMatchObject([{ readAt: expect.any(String) }])
  );
}

function scrollThread(offset) {
  fireEvent.scroll(screen.getByLabelText('Messages'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });
}

test('a reply is counted on Home until the chat is opened', async () => {
  await openChat();
  await pressButton('Back');
  await replyAsStaff('Hello');

  await pressButton('Chat, 1 unread message');
  await expectReadReceipt();
  await pressButton('Back');

  expect(screen.getByLabelText('Chat')).toBeOnTheScreen();
});

test('a reply to an open chat stays unread while the app is in the background', async () => {
  const { services, store } = await openChat();
  services.appState.setForeground(false);

  await replyAsStaff('Hello');
  await expectShownMessages(['Staff: Hello']);
  expect(store.get(selectUnreadCount(CHAT_KEY))).toBe(1);

  services.appState.setForeground(true);
  await expectReadReceipt();
});

test('a reply stays unread while the member has scrolled away from it', async () => {
  await openChat();
  scrollThread(800);

  await replyAsStaff('Hello');
  await screen.findByRole('button', { name: '1 new message' });
  expect(await listStoredMessages()).toMatchObject([{ readAt: null }]);

  scrollThread(0);
  await expectReadReceipt();
});

test('a reply stays unread while an emergency covers the chat', async () => {
  const { store } = await openChat();
  await server.sendAlert();
  await screen.findByTestId('fullScreenPrompt');

  await replyAsStaff('Hello');

  await screen.findByLabelText('Staff: Hello', { includeHiddenElements: true });
  expect(store.get(selectUnreadCount(CHAT_KEY))).toBe(1);
});

test('a reply that was read offline is confirmed on reconnecting', async () => {
  const { services } = await openChat();
  await pressButton('Back');
  await replyAsStaff('Hello');
  await screen.findByLabelText('Chat, 1 unread message');
  services.network.setOnline(false);
  await pressButton('Chat, 1 unread message');
  await pressButton('Back');

  services.network.setOnline(true);

  await expectReadReceipt();
});

test('a tap on the reply push launches the app into the chat', async () => {
  const { services } = await openChat();
  terminateApp(services);
  const { conversationId } = await replyAsStaff('Hello');

  services.pushGateway.tapNotification({ conversationId });
  await renderApp(services);

  await expectShownMessages(['Staff: Hello']);
});

test('of 1,000 messages only the newest are rendered', async () => {
  const { store } = await openChat();
  await server.queryRows(
    `INSERT INTO messages (id, conversation_id, sender, body, sent_at)
     SELECT gen_random_uuid(), id, 'staff', number, created_at + number * interval '1 ms'
     FROM conversations, generate_series(1, 1000) AS number`
  );

  await resumeChat(store);

  await screen.findByLabelText('Staff: 1000');
  expect(listShownMessages().length).toBeLessThan(50);
});

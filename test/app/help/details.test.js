import { MESSAGES_PER_MINUTE } from '@quadlight/common/limits.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { sendMessage } from '../../support/app/chat.js';
import {
  cancelRequest,
  getQueuedRequest,
  renderDeliveredRequest,
  renderOfflineRequest,
  sendRoom,
  expectQueuedRequest,
  waitForStatus,
} from '../../support/app/help.js';
import { advanceClocks, pressButton, pressControl } from '../../support/app/renderApp.js';

function expectMessageCount(expectedCount) {
  return waitFor(async () =>
    expect((await getQueuedRequest()).messages).toHaveLength(expectedCount)
  );
}

async function exceedMessageLimit() {
  for (let index = 0; index <= MESSAGES_PER_MINUTE; index += 1) {
    await sendMessage(`Message ${index}`);
  }
  await expectMessageCount(MESSAGES_PER_MINUTE);
}

test.each([
  ["I'm hiding", 'isHiding'],
  ["I'm hurt", 'isHurt'],
  ["I'm being followed", 'isFollowed'],
])('one tap on "%s" sets %s', async (label, field) => {
  await renderDeliveredRequest();

  await pressControl('checkbox', label);

  await expectQueuedRequest({ [field]: true });
});

test('a second tap withdraws an answer', async () => {
  await renderDeliveredRequest();
  await pressControl('checkbox', "I'm hurt");
  await expectQueuedRequest({ isHurt: true });

  await pressControl('checkbox', "I'm hurt");

  await expectQueuedRequest({ isHurt: false });
});

test('an answer is pending until the server has it', async () => {
  const { services } = await renderOfflineRequest();
  await pressControl('checkbox', "I'm hurt");
  await screen.findByText('Pending');

  services.network.setOnline(true);

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('a room that is too long gets an error and is kept after the sheet closes', async () => {
  const room = 'x'.repeat(101);
  await renderDeliveredRequest();
  await sendRoom(room);
  await screen.findByText('Use at most 100 characters.');

  await pressButton('Close');
  await pressButton('Floor or room');

  expect(await screen.findByDisplayValue(room)).toBeOnTheScreen();
});

test('what was done offline arrives after the request, with the cancellation last', async () => {
  const { services } = await renderOfflineRequest();
  await pressControl('checkbox', "I'm hiding");
  await sendRoom('214');
  await sendMessage('Someone is at the door');
  await sendMessage('They left');
  await cancelRequest();

  services.network.setOnline(true);
  await waitForStatus('cancelled');

  const { timeline, messages, endedAt } = await getQueuedRequest();
  expect(timeline).toMatchObject([
    { type: 'requested' },
    { type: 'located' },
    { type: 'updated', details: { isHiding: true } },
    { type: 'updated', details: { room: '214' } },
    { type: 'cancelled' },
  ]);
  expect(messages.filter(({ sentAt }) => sentAt <= endedAt)).toMatchObject([
    { body: 'Someone is at the door' },
    { body: 'They left' },
  ]);
});

test('a rate-limited message is resent automatically', async () => {
  await renderDeliveredRequest();
  await exceedMessageLimit();
  await screen.findByText(/the limit is 10 messages a minute/);

  await advanceClocks(MINUTE_MS);

  await expectMessageCount(MESSAGES_PER_MINUTE + 1);
});

test('a rate-limited message delays no answer', async () => {
  await renderDeliveredRequest();
  await exceedMessageLimit();

  await pressControl('checkbox', "I'm hurt");

  await expectQueuedRequest({ isHurt: true, unreadCount: MESSAGES_PER_MINUTE });
});

// Follows a push from the server's relay request, through the platform, to the adapter.
import { system } from './mocks/notifications.js';
import { createPushGateway } from '../../../src/adapters/pushGateway.js';
import { createAlert, createRelayPush } from '../../support/app/alerts.js';

jest.mock('expo-notifications', () => require('./mocks/notifications.js'));

const ALERT = createAlert({ id: 'a1', title: 'Gas leak', body: 'Leave now.' });
const ALERT_PUSH = createRelayPush(ALERT);
const REPLY_PUSH = createRelayPush({ ...ALERT, id: 'c1', data: { conversationId: 'c1' } });

function recordTaps() {
  const taps = [];
  createPushGateway().onTap((tap) => taps.push(tap));
  return taps;
}

beforeEach(() => system.resetState());

test("a conversation's foreground pushes replace each other", async () => {
  createPushGateway();

  await system.deliverForegroundPush(REPLY_PUSH);
  await system.deliverForegroundPush(REPLY_PUSH);

  expect(system.countTrayEntries()).toBe(1);
});

test("a foreground push replaces the conversation's background push", async () => {
  system.deliverBackgroundPush(REPLY_PUSH);
  createPushGateway();

  await system.deliverForegroundPush(REPLY_PUSH);

  expect(system.countTrayEntries()).toBe(1);
});

test("the tap that launches the app has the alert's text", () => {
  system.deliverBackgroundPush(ALERT_PUSH);

  system.tapNotification('a1');

  expect(recordTaps()).toMatchObject([
    { data: { alertCopy: { title: 'Gas leak', body: 'Leave now.' } } },
  ]);
});

test('a replayed tap keeps its id', () => {
  system.deliverBackgroundPush(ALERT_PUSH);
  const response = system.tapNotification('a1');
  const taps = recordTaps();

  system.emitResponse(response);

  expect(taps[1].id).toBe(taps[0].id);
});

test('taps on two pushes of one conversation have different ids', async () => {
  const taps = recordTaps();

  await system.deliverForegroundPush(REPLY_PUSH);
  system.tapNotification('c1');
  await system.deliverForegroundPush(REPLY_PUSH);
  system.tapNotification('c1');

  expect(taps[1].id).not.toBe(taps[0].id);
});

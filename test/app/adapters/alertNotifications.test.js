import * as Notifications from 'expo-notifications';

import { system } from './mocks/notifications.js';
import { createPushGateway } from '../../../src/adapters/pushGateway.js';
import { createAlert, createRelayPush } from '../../support/app/alerts.js';

jest.mock('expo-notifications', () => require('./mocks/notifications.js'));

const ALERT = { id: 'a1', title: 'Gas leak', body: 'Leave now.', severity: 'emergency' };
const { scheduleNotificationAsync } = Notifications;

let gateway;

function createNotification(data, trigger = { type: 'push' }) {
  return { request: { content: { data }, trigger } };
}

function receiveInForeground(notification) {
  return Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(notification);
}

beforeEach(() => {
  jest.clearAllMocks();
  system.resetState();
  gateway = createPushGateway();
});

test('an emergency uses the emergency channel and sound, under the id of its push', async () => {
  await gateway.send(ALERT);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a1',
    content: {
      title: 'Gas leak',
      body: 'Leave now.',
      data: { alertId: 'a1' },
      sound: 'emergency.wav',
      interruptionLevel: 'timeSensitive',
    },
    trigger: { channelId: 'emergency_v1' },
  });
});

test('an alert that arrives by socket and fetch at once is shown once', async () => {
  await Promise.all([gateway.send(ALERT), gateway.send(ALERT)]);

  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('a push that comes first is shown in place of the local notification', async () => {
  const behavior = await receiveInForeground(createNotification({ alertId: 'a1' }));
  await gateway.send(ALERT);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a push that follows the local notification is hidden', async () => {
  await gateway.send(ALERT);

  const behavior = await receiveInForeground(createNotification({ alertId: 'a1' }));

  expect(Object.values(behavior)).not.toContain(true);
});

test('a push is still shown when the local notification failed', async () => {
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  await expect(gateway.send(ALERT)).rejects.toThrow('Failed to schedule');

  const behavior = await receiveInForeground(createNotification({ alertId: 'a1' }));

  expect(behavior.shouldShowBanner).toBe(true);
});

test('the local notification itself is shown in the foreground', async () => {
  await gateway.send(ALERT);

  const behavior = await receiveInForeground(createNotification({ alertId: 'a1' }, null));

  expect(behavior.shouldShowBanner).toBe(true);
});

test('a push that the system showed in the background is not repeated', async () => {
  system.deliverBackgroundPush(createRelayPush(createAlert(ALERT)));

  await gateway.send(ALERT);

  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a push whose tap launched the app is not repeated', async () => {
  const notification = createNotification({ alertId: 'a1' });
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

  await createPushGateway().send(ALERT);

  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('every push of one conversation is shown', async () => {
  await receiveInForeground(createNotification({ conversationId: 'c1' }));

  const behavior = await receiveInForeground(createNotification({ conversationId: 'c1' }));

  expect(behavior.shouldShowBanner).toBe(true);
});

test('a background-only notification is hidden in the foreground', async () => {
  const behavior = await receiveInForeground(createNotification({ isBackgroundOnly: true }, null));

  expect(Object.values(behavior)).not.toContain(true);
});

test('a quiet phone shows an emergency on the silent channel', async () => {
  gateway.setQuiet(true);

  await gateway.send(ALERT);

  expect(scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { sound: false, interruptionLevel: 'passive' },
    trigger: { channelId: 'silent_v1' },
  });
});

test('a quiet phone lists a foreground push without a sound', async () => {
  gateway.setQuiet(true);

  const behavior = await receiveInForeground(createNotification({ alertId: 'a1' }));

  expect(behavior).toMatchObject({ shouldShowList: true, shouldPlaySound: false });
});

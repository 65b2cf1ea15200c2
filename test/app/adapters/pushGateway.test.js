import { NOTIFICATION_CHANNELS } from '@quadlight/common/push.js';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { system } from './mocks/notifications.js';
import { createPushGateway } from '../../../src/adapters/pushGateway.js';

jest.mock('expo-notifications', () => require('./mocks/notifications.js'));

const PUSH = { request: { content: { data: { alertId: 'a1' } }, trigger: { type: 'push' } } };
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  system.resetState();
});

test('register resolves to the native token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: 'ios', data: 'token' });

  expect(await createPushGateway().register('d1')).toEqual({ pushToken: 'token', platform: 'ios' });
});

test('register resolves to null in a build with no push configuration', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No FirebaseApp'));

  expect(await createPushGateway().register('d1')).toBeNull();
});

test('on Android, register creates every channel that the server can name', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: 'android', data: 'token' });

  await createPushGateway().register('d1');

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  const serverChannelIds = expect.arrayContaining(Object.values(NOTIFICATION_CHANNELS));
  expect(channelIds).toEqual(Platform.select({ android: serverChannelIds, ios: [] }));
});

test('a rotated token reaches the listener', () => {
  createPushGateway().onTokenChange(listener);

  Notifications.addPushTokenListener.emitEvent({ type: 'android', data: 'rotated' });

  expect(listener).toHaveBeenCalledWith({ pushToken: 'rotated', platform: 'android' });
});

test('onMessage reports pushes and not local notifications', () => {
  const unsubscribe = createPushGateway().onMessage(listener);

  Notifications.addNotificationReceivedListener.emitEvent(PUSH);
  Notifications.addNotificationReceivedListener.emitEvent({
    request: { content: { data: { alertId: 'a2' } }, trigger: null },
  });
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ alertId: 'a1' }]]);
});

test('onTap reports taps until it is unsubscribed', () => {
  const unsubscribe = createPushGateway().onTap(listener);

  Notifications.addNotificationResponseReceivedListener.emitEvent({ notification: PUSH });
  unsubscribe();
  Notifications.addNotificationResponseReceivedListener.emitEvent({ notification: PUSH });

  expect(listener.mock.calls).toMatchObject([[{ data: { alertId: 'a1' } }]]);
});

test('the tap that launched the app is reported, then cleared', () => {
  const gateway = createPushGateway();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: PUSH });

  gateway.onTap(listener)();

  expect(listener.mock.calls).toMatchObject([[{ data: { alertId: 'a1' } }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

import * as Notifications from 'expo-notifications';

import { localNotifications } from '../../../src/adapters/localNotifications.js';

jest.mock('expo-notifications', () => require('./mocks/notifications.js'));

async function scheduleRequest(options) {
  await localNotifications.scheduleNotification({ id: 'n1', title: 'Mom', delayMs: 1, ...options });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

test.each([
  [90_000, 90],
  [1500, 2],
  [0, 1],
  [-5000, 1],
])('a delay of %i ms is scheduled as %i s', async (delayMs, seconds) => {
  expect((await scheduleRequest({ delayMs })).trigger).toMatchObject({
    type: 'timeInterval',
    seconds,
  });
});

test.each([
  [undefined, 'standard_v2', true],
  ['ringtone', 'call_v1', 'incoming_call.wav'],
  ['none', 'silent_v1', false],
])('sound %s uses channel %s', async (sound, channelId, nativeSound) => {
  expect(await scheduleRequest({ sound })).toMatchObject({
    content: { sound: nativeSound },
    trigger: { channelId },
  });
});

test('a background-only notification carries that flag beside its data', async () => {
  const request = await scheduleRequest({ data: { callerName: 'Mom' }, isBackgroundOnly: true });

  expect(request.content.data).toEqual({ callerName: 'Mom', isBackgroundOnly: true });
});

test('cancelling removes a notification whether it is pending or shown', async () => {
  await localNotifications.cancelNotification('n1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('n1');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('n1');
});

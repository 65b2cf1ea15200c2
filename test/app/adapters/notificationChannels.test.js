import { PREVIOUS_STANDARD_CHANNEL } from '@quadlight/common/push.js';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { system } from './mocks/notifications.js';
import { CHANNEL_IDS, ensureChannels } from '../../../src/adapters/notifications/channels.js';

jest.mock('expo-notifications', () => require('./mocks/notifications.js'));

const { AndroidImportance, getNotificationChannelAsync } = Notifications;

function createPreviousChannel(importance = AndroidImportance.HIGH) {
  return Notifications.setNotificationChannelAsync(PREVIOUS_STANDARD_CHANNEL, { importance });
}

async function expectAndroidChannel(name, expectedFields) {
  expect(await getNotificationChannelAsync(CHANNEL_IDS[name])).toEqual(
    Platform.select({ android: expect.objectContaining(expectedFields), ios: null })
  );
}

beforeEach(() => system.resetState());

test.each(['emergency', 'standard', 'call'])('the %s channel vibrates', async (name) => {
  await ensureChannels();

  await expectAndroidChannel(name, { enableVibrate: true });
});

test('the silent channel has no sound or vibration', async () => {
  await ensureChannels();

  await expectAndroidChannel('silent', { enableVibrate: false, sound: null });
});

test('the standard channel vibrates after an update from version 1.0', async () => {
  await createPreviousChannel();

  await ensureChannels();

  await expectAndroidChannel('standard', { enableVibrate: true });
});

test('an update removes the previous standard channel from the system settings', async () => {
  await createPreviousChannel();

  await ensureChannels();

  const isRemoved = (await getNotificationChannelAsync(PREVIOUS_STANDARD_CHANNEL)) === null;
  expect(isRemoved).toBe(Platform.OS === 'android');
});

test('a standard channel that the member turned off stays off after an update', async () => {
  await createPreviousChannel(AndroidImportance.NONE);

  await ensureChannels();
  await ensureChannels();

  await expectAndroidChannel('standard', { importance: AndroidImportance.NONE });
});

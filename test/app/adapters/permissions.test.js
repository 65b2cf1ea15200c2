import * as Contacts from 'expo-contacts/legacy';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { permissions } from '../../../src/adapters/permissions.js';

jest.mock('expo-notifications', () => require('./mocks/notifications.js'));
jest.mock('expo-location', () => require('./mocks/location.js'));
jest.mock('expo-contacts/legacy', () => ({ requestPermissionsAsync: jest.fn() }));

const GRANTED = { status: 'granted', canAskAgain: true };
const { AndroidAudioUsage, AndroidImportance } = Notifications;

test('only Android creates the emergency channel, and before the prompt', async () => {
  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelsAtPrompt = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
    return { ...GRANTED, ios: {} };
  });

  await permissions.requestPermission('notifications');

  const expectedChannel = expect.objectContaining({
    name: 'Emergency alerts',
    importance: AndroidImportance.MAX,
    sound: 'emergency.wav',
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });
  expect(channelsAtPrompt.emergency_v1).toEqual(Platform.select({ android: expectedChannel }));
});

test.each([
  ['sound on', true, { importance: AndroidImportance.MAX, sound: 'custom' }, false],
  ['silent delivery', false, { importance: AndroidImportance.LOW, sound: 'custom' }, true],
  ['the sound removed', false, { importance: AndroidImportance.MAX, sound: null }, true],
])('isEmergencyMuted follows the setting: %s', async (_, allowsSound, channel, isMuted) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ ...GRANTED, ios: { allowsSound } });
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

  const permission = await permissions.getPermission('notifications');

  expect(permission).toEqual({ ...GRANTED, isEmergencyMuted: isMuted });
});

test.each([
  [{ ios: { accuracy: 'reduced' } }, true],
  [{ android: { accuracy: 'coarse' } }, true],
  [{ ios: { accuracy: 'full' } }, false],
  [{ android: { accuracy: 'fine' } }, false],
])('location with %j has isApproximate %s', async (details, isApproximate) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

  expect(await permissions.getPermission('location')).toEqual({ ...GRANTED, isApproximate });
});

test('only Android asks for contacts', async () => {
  Contacts.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  const { status } = await permissions.requestPermission('contacts');

  expect(status).toBe(Platform.select({ ios: 'granted', android: 'denied' }));
});

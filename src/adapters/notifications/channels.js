import {
  EMERGENCY_SOUND_FILE,
  NOTIFICATION_CHANNELS,
  PREVIOUS_STANDARD_CHANNEL,
} from '@quadlight/common/push.js';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const CHANNEL_IDS = { ...NOTIFICATION_CHANNELS, call: 'call_v1' };
export const CALL_SOUND_FILE = 'incoming_call.wav';

const { AndroidAudioUsage, AndroidImportance } = Notifications;

const CHANNEL_OPTIONS = {
  emergency: {
    importance: AndroidImportance.MAX,
    sound: EMERGENCY_SOUND_FILE,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 800, 200, 800, 200, 800],
    bypassDnd: true,
  },
  standard: { importance: AndroidImportance.HIGH, enableVibrate: true },
  silent: { importance: AndroidImportance.LOW, sound: null, enableVibrate: false },
  call: {
    importance: AndroidImportance.MAX,
    sound: CALL_SOUND_FILE,
    audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION_RINGTONE },
    vibrationPattern: [0, 1000, 2000, 1000, 2000, 1000, 2000, 1000],
  },
};

// The system settings show these names, so they follow the phone's language and not the app's.
const CHANNEL_NAMES = {
  en: {
    emergency: 'Emergency alerts',
    standard: 'Other alerts and messages',
    silent: 'While your phone is kept quiet',
    call: 'Fake call',
  },
  es: {
    emergency: 'Alertas de emergencia',
    standard: 'Otras alertas y mensajes',
    silent: 'Mientras tu teléfono está en silencio',
    call: 'Llamada falsa',
  },
};

/** Keeps the importance that the user chose for the previous channel. */
async function migrateStandardChannel(name) {
  const previousChannel =
    await Notifications.getNotificationChannelAsync(PREVIOUS_STANDARD_CHANNEL);
  if (previousChannel) {
    const options = { ...CHANNEL_OPTIONS.standard, name, importance: previousChannel.importance };
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS.standard, options);
    await Notifications.deleteNotificationChannelAsync(PREVIOUS_STANDARD_CHANNEL);
  }
}

/** Safe to repeat: Android keeps what the user changed on an existing channel. */
export async function ensureChannels() {
  if (Platform.OS !== 'android') {
    return;
  }
  const names = CHANNEL_NAMES[getLocales()[0].languageCode] ?? CHANNEL_NAMES.en;
  await migrateStandardChannel(names.standard);
  await Promise.all(
    Object.entries(CHANNEL_OPTIONS).map(([key, options]) =>
      Notifications.setNotificationChannelAsync(CHANNEL_IDS[key], { ...options, name: names[key] })
    )
  );
}

/** `permission` is the notification permission as expo-notifications reports it. */
export async function isEmergencySoundMuted(permission) {
  if (Platform.OS === 'ios') {
    return permission.ios.allowsSound === false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_IDS.emergency);
  return Boolean(channel) && (channel.importance < AndroidImportance.DEFAULT || !channel.sound);
}

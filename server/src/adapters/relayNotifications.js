// Builds the `notifications` of a gorush request.
import {
  EMERGENCY_SOUND_FILE,
  NOTIFICATION_CHANNELS,
  selectNotificationChannel,
} from '@quadlight/common/push.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { getElapsedMs, toEpochMs } from '@quadlight/common/time.js';

// A push is limited to 4,096 bytes, and on Android the relay writes the text into it twice.
const BODY_MAX_SIZE_BYTES = 1000;

const IOS_SOUNDS = {
  [NOTIFICATION_CHANNELS.emergency]: EMERGENCY_SOUND_FILE,
  [NOTIFICATION_CHANNELS.standard]: 'default',
};

const IOS_INTERRUPTION_LEVELS = {
  [NOTIFICATION_CHANNELS.emergency]: 'time-sensitive',
  [NOTIFICATION_CHANNELS.standard]: 'active',
  // The only level that does not light the screen.
  [NOTIFICATION_CHANNELS.silent]: 'passive',
};

/** Truncates `text` between code points, by its size in JSON as the relay encodes it. */
function truncateBody(text) {
  let prefix = '';
  let sizeBytes = 0;
  for (const character of text) {
    const isEscaped = /[<>&"\\\p{Cc}\u2028\u2029]/u.test(character);
    sizeBytes += isEscaped ? '\\u0000'.length : Buffer.byteLength(character);
    if (sizeBytes > BODY_MAX_SIZE_BYTES) {
      return `${prefix}…`;
    }
    prefix += character;
  }
  return text;
}

function createIosFields(alert, channel, { iosBundleId }) {
  return {
    platform: 1,
    topic: iosBundleId,
    push_type: 'alert',
    collapse_id: alert.id,
    expiration: Math.ceil(toEpochMs(alert.expiresAt) / 1000),
    interruption_level: IOS_INTERRUPTION_LEVELS[channel],
    sound: IOS_SOUNDS[channel],
  };
}

function createAndroidFields(alert, channel, { now }) {
  const maxTtlS = 28 * 24 * 3600;
  const ttlS = Math.min(Math.ceil(getElapsedMs(now, alert.expiresAt) / 1000), maxTtlS);
  return {
    platform: 2,
    android: { ttl: `${ttlS}s`, notification: { channel_id: channel, tag: alert.id } },
  };
}

function createNotification(alert, { platform, language, isQuiet }, settings) {
  const { title, body } = applyTranslation(alert, language);
  const channel = selectNotificationChannel({ severity: alert.severity, isQuiet });
  const createPlatformFields = platform === 'ios' ? createIosFields : createAndroidFields;
  return {
    tokens: [],
    title,
    message: truncateBody(body),
    priority: 'high',
    data: { body: alert.data },
    ...createPlatformFields(alert, channel, settings),
  };
}

/** Returns one notification for each platform, language and channel among `alert.devices`. */
export function createRelayNotifications(alert, settings) {
  const notificationsByVariant = new Map();
  for (const device of alert.devices) {
    const variant = `${device.platform} ${device.language} ${device.isQuiet}`;
    if (!notificationsByVariant.has(variant)) {
      notificationsByVariant.set(variant, createNotification(alert, device, settings));
    }
    notificationsByVariant.get(variant).tokens.push(device.pushToken);
  }
  return [...notificationsByVariant.values()];
}

// Builds the `notifications` of a gorush request.
import {
  EMERGENCY_SOUND_FILE,
  NOTIFICATION_CHANNELS,
  selectNotificationChannel,
} from '@quadlight/common/push.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { getElapsedMs, toEpochMs } from '@quadlight/common/time.js';

// A push is limited to 4,096 bytes. On Android it holds the title and body three times: the relay
// writes them twice, and `alertCopy` repeats them.
const TEXT_MAX_SIZE_BYTES = 1000;
const MAX_CAMPUS_ID_COUNT = 5;
// A past time, in epoch seconds. For 0 the relay's Apple client sends no expiration, and Apple then
// stores the push.
const IOS_ZERO_TTL_EXPIRATION = 1;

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

/** Returns the size of `text` in JSON, as the relay encodes it. */
function getEncodedSizeBytes(text) {
  return Buffer.byteLength(text.replace(/[<>&"\\\p{Cc}\u2028\u2029]/gu, '\\u0000'));
}

/** Truncates `body` between code points, so that it fits in a push with `title`. */
function truncateBody(title, body) {
  let prefix = '';
  let sizeBytes = getEncodedSizeBytes(title);
  for (const character of body) {
    sizeBytes += getEncodedSizeBytes(character);
    if (sizeBytes > TEXT_MAX_SIZE_BYTES) {
      return `${prefix}…`;
    }
    prefix += character;
  }
  return body;
}

/**
 * Returns what the app shows of `alert` until it reaches the server. It repeats `text`, because
 * Android gives the app only the data of a tapped push.
 */
function createAlertCopy(alert, text) {
  const { id, parentId, kind, mode, severity, sentAt, expiresAt } = alert;
  const campusIds = alert.campusIds?.length <= MAX_CAMPUS_ID_COUNT ? alert.campusIds : undefined;
  return { id, parentId, kind, mode, severity, campusIds, sentAt, expiresAt, ...text };
}

function createIosFields(alert, { channel, hasZeroTtl }, { iosBundleId }) {
  return {
    platform: 1,
    topic: iosBundleId,
    push_type: 'alert',
    collapse_id: alert.id,
    expiration: hasZeroTtl ? IOS_ZERO_TTL_EXPIRATION : Math.ceil(toEpochMs(alert.expiresAt) / 1000),
    interruption_level: IOS_INTERRUPTION_LEVELS[channel],
    sound: IOS_SOUNDS[channel],
  };
}

function createAndroidFields(alert, { channel, hasZeroTtl }, { now }) {
  const maxTtlS = hasZeroTtl ? 0 : 28 * 24 * 3600;
  const remainingS = Math.max(Math.ceil(getElapsedMs(now, alert.expiresAt) / 1000), 0);
  const ttlS = Math.min(remainingS, maxTtlS);
  return {
    platform: 2,
    android: { ttl: `${ttlS}s`, notification: { channel_id: channel, tag: alert.id } },
  };
}

function createNotification(alert, { platform, language, isQuiet, hasZeroTtl }, settings) {
  const { title, body } = applyTranslation(alert, language);
  const message = truncateBody(title, body);
  const alertCopy =
    alert.data.alertId &&
    createAlertCopy(alert, { title, body: message, isTruncated: message !== body });
  const channel = selectNotificationChannel({ severity: alert.severity, isQuiet });
  const createPlatformFields = platform === 'ios' ? createIosFields : createAndroidFields;
  return {
    tokens: [],
    title,
    message,
    priority: 'high',
    // While the app is open, Android replaces a notification only by `data.tag`.
    data: { body: { ...alert.data, alertCopy }, tag: alert.id },
    ...createPlatformFields(alert, { channel, hasZeroTtl }, settings),
  };
}

/** Returns one notification for each platform, language, channel and TTL among `alert.devices`. */
export function createRelayNotifications(alert, settings) {
  const notificationsByVariant = new Map();
  for (const device of alert.devices) {
    const variant = `${device.platform} ${device.language} ${device.isQuiet} ${device.hasZeroTtl}`;
    if (!notificationsByVariant.has(variant)) {
      notificationsByVariant.set(variant, createNotification(alert, device, settings));
    }
    notificationsByVariant.get(variant).tokens.push(device.pushToken);
  }
  return [...notificationsByVariant.values()];
}

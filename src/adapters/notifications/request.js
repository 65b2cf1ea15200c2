import { EMERGENCY_SOUND_FILE } from '@quadlight/common/push.js';
import * as Notifications from 'expo-notifications';

import { CALL_SOUND_FILE, CHANNEL_IDS, ensureChannels } from './channels.js';

// iOS has no channels: each notification sets its `sound` and `interruptionLevel` instead.
const CONTENT_BY_CHANNEL_ID = {
  [CHANNEL_IDS.emergency]: { sound: EMERGENCY_SOUND_FILE, interruptionLevel: 'timeSensitive' },
  [CHANNEL_IDS.standard]: { sound: true, interruptionLevel: 'active' },
  [CHANNEL_IDS.silent]: { sound: false, interruptionLevel: 'passive' },
  [CHANNEL_IDS.call]: { sound: CALL_SOUND_FILE, interruptionLevel: 'timeSensitive' },
};

/** Shows a local notification at `trigger`, or at once. It replaces any other with that `id`. */
export async function requestNotification({
  id,
  title,
  body,
  data = {},
  channelId,
  isTimeSensitive,
  trigger,
}) {
  await ensureChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data,
      ...CONTENT_BY_CHANNEL_ID[channelId],
      ...(isTimeSensitive && { interruptionLevel: 'timeSensitive' }),
    },
    trigger: { ...trigger, channelId },
  });
}

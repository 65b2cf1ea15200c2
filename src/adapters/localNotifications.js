import { SECOND_MS } from '@quadlight/common/time.js';
import * as Notifications from 'expo-notifications';

import { CHANNEL_IDS } from './notifications/channels.js';
import { requestNotification } from './notifications/request.js';

const CHANNEL_IDS_BY_SOUND = {
  default: CHANNEL_IDS.standard,
  ringtone: CHANNEL_IDS.call,
  none: CHANNEL_IDS.silent,
};

export const localNotifications = {
  /**
   * A tap gives `data` to `pushGateway.onTap`. With `isBackgroundOnly`, nothing is shown if the
   * app is on screen after `delayMs`. With `isTimeSensitive`, iOS shows it during a Focus too.
   */
  scheduleNotification({
    id,
    title,
    body,
    data,
    delayMs,
    sound = 'default',
    isBackgroundOnly,
    isTimeSensitive,
  }) {
    return requestNotification({
      id,
      title,
      body,
      data: isBackgroundOnly ? { ...data, isBackgroundOnly } : data,
      channelId: CHANNEL_IDS_BY_SOUND[sound],
      isTimeSensitive,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS refuses an interval that is not positive.
        seconds: Math.max(1, Math.ceil(delayMs / SECOND_MS)),
      },
    });
  },

  /** Also removes the notification if it is already shown. */
  async cancelNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  cancelAllNotifications: () => Notifications.cancelAllScheduledNotificationsAsync(),
  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),
};

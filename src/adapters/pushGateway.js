import { selectNotificationChannel } from '@quadlight/common/push.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import * as Notifications from 'expo-notifications';

import { ensureChannels } from './notifications/channels.js';
import { requestNotification } from './notifications/request.js';
import { toUnsubscribe } from './support/subscription.js';
import { resolveOrNull } from './support/timeout.js';

const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;

function getData(notification) {
  return notification.request.content.data ?? {};
}

// Notifications that replace each other share an identifier, and differ in their date.
function toTap({ notification }) {
  const id = `${notification.request.identifier} ${notification.date}`;
  return { id, data: getData(notification) };
}

function toRegistration(token) {
  return { pushToken: token.data, platform: token.type };
}

// Android gives a push that the system displayed no data, and an identifier that contains its tag.
async function isAlertInTray(alertId) {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.some(({ request }) => request.identifier.includes(alertId));
}

/** A push's data is `{alertId, alertCopy}`, `{conversationId}`, `{helpRequestId}`, `{rollCall}` or `{dutyUrl}`. */
export function createPushGateway() {
  // An alert can arrive by push, socket and fetch. Only the first arrival of an id is shown.
  const shownAlertIds = new Set();
  let isQuiet = false;

  function claimAlert(alertId) {
    const isNew = !shownAlertIds.has(alertId);
    shownAlertIds.add(alertId);
    return isNew;
  }

  function claimTappedAlert(response) {
    if (response) {
      claimAlert(getData(response.notification).alertId);
    }
  }

  function isShownInForeground(notification) {
    const { alertId, isBackgroundOnly } = getData(notification);
    const isAlertPush = alertId && notification.request.trigger?.type === 'push';
    return isAlertPush ? claimAlert(alertId) : !isBackgroundOnly;
  }

  // The system hides the notification unless this answers within 3 s, so it does no I/O.
  async function handleNotification(notification) {
    const isShown = isShownInForeground(notification);
    const isSilent = isQuiet || Boolean(getData(notification).rollCall);
    return {
      shouldShowList: isShown,
      shouldShowBanner: isShown && !isSilent,
      shouldPlaySound: isShown && !isSilent,
      shouldSetBadge: false,
    };
  }

  Notifications.setNotificationHandler({ handleNotification });
  Notifications.addNotificationResponseReceivedListener(claimTappedAlert);
  claimTappedAlert(Notifications.getLastNotificationResponse());

  return {
    /**
     * Resolves to `{pushToken, platform}`, or to null with no network or no push configuration. A
     * token that comes later reaches `onTokenChange`. The native token needs no device id.
     */
    async register() {
      // Android plays a push whose channel is missing as an ordinary notification.
      await ensureChannels();
      const token = await resolveOrNull(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
      return token && toRegistration(token);
    },

    onTokenChange: (listener) =>
      toUnsubscribe(Notifications.addPushTokenListener((token) => listener(toRegistration(token)))),

    onMessage: (listener) =>
      toUnsubscribe(
        Notifications.addNotificationReceivedListener((notification) => {
          if (notification.request.trigger?.type === 'push') {
            listener(getData(notification));
          }
        })
      ),

    /**
     * `listener` receives `{id, data}`, at once for a tap that launched the app. Android repeats
     * that tap, with the same `id`, whenever it recreates the activity.
     */
    onTap(listener) {
      function handleResponse(response) {
        if (response) {
          Notifications.clearLastNotificationResponse();
          listener(toTap(response));
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      return toUnsubscribe(Notifications.addNotificationResponseReceivedListener(handleResponse));
    },

    /** Shows an alert that arrived by socket or fetch, unless its push was already shown. */
    async send({ id, title, body, severity }) {
      if ((await isAlertInTray(id)) || !claimAlert(id)) {
        return;
      }
      const channelId = selectNotificationChannel({ severity, isQuiet });
      try {
        // `id` is also the push's tag and collapse id, so a later push replaces this notification.
        await requestNotification({ id, title, body, data: { alertId: id }, channelId });
      } catch (error) {
        shownAlertIds.delete(id);
        throw error;
      }
    },

    /** Silences what the app presents. The server silences the pushes that the system presents. */
    setQuiet(nextIsQuiet) {
      isQuiet = nextIsQuiet;
    },
  };
}

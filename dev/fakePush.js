import { selectNotificationChannel } from '@quadlight/common/push.js';

import { createEmitter } from './fakes/emitter.js';

/** The push gateway of the dev server, the dev phone app and the tests. It delivers nothing. */
export function createFakePush({ platform = 'ios' } = {}) {
  const messages = createEmitter();
  const taps = createEmitter();
  const tokenChanges = createEmitter();
  let launchTap = null;
  let pendingTap = null;

  const gateway = {
    /** Every argument of `send`. */
    sentAlerts: [],
    /** Every notification that the phone showed: `{id, title, body, data, channelId}`. */
    shownNotifications: [],
    /** False simulates a build without a push configuration. */
    isSupported: true,
    isQuiet: false,
    /** True defers the server's pushes, as an outage of the relay does. */
    isRelayDown: false,

    async register(deviceId) {
      return gateway.isSupported ? { pushToken: `fake-token-${deviceId}`, platform } : null;
    },
    onMessage: messages.subscribe,
    onTokenChange: tokenChanges.subscribe,
    onTap(listener) {
      if (pendingTap) {
        listener(pendingTap);
        pendingTap = null;
      }
      return taps.subscribe(listener);
    },
    /** The server's alert has target `devices`. The phone's has none, and is shown locally. */
    async send(alert) {
      gateway.sentAlerts.push(alert);
      if (!alert.devices) {
        showOnce({ ...alert, data: { alertId: alert.id } });
      }
      const deferredTokens = gateway.isRelayDown
        ? alert.devices.map(({ pushToken }) => pushToken)
        : [];
      return { failedTokens: [], deferredTokens, unregisteredTokens: [] };
    },
    async checkHealth() {},
    setQuiet(isQuiet) {
      gateway.isQuiet = isQuiet;
    },

    /** Delivers `{title, body, severity?, data}` as the phone's platform would. */
    receivePush(push) {
      showOnce(push);
      messages.emit(push.data);
    },
    /** Without an `onTap` listener, this is the tap that launches the app. */
    tapNotification(data) {
      const tap = { id: crypto.randomUUID(), data };
      if (!taps.hasListeners()) {
        launchTap = tap;
      }
      deliverTap(tap);
    },
    /** Repeats the tap that launched the app, as Android does when it recreates the activity. */
    replayLaunchTap() {
      deliverTap(launchTap);
    },
    rotateToken(pushToken) {
      tokenChanges.emit({ pushToken, platform });
    },
    resetProcessState() {
      gateway.isQuiet = false;
      [messages, taps, tokenChanges].forEach((emitter) => emitter.removeListeners());
    },
  };

  function deliverTap(tap) {
    pendingTap = taps.hasListeners() ? null : tap;
    taps.emit(tap);
  }

  function showOnce({ title, body, severity, data }) {
    const id = data.alertId ?? data.helpRequestId ?? data.conversationId;
    if (!gateway.shownNotifications.some((notification) => notification.id === id)) {
      const channelId = selectNotificationChannel({ severity, isQuiet: gateway.isQuiet });
      gateway.shownNotifications.push({ id, title, body, data, channelId });
    }
  }

  return gateway;
}

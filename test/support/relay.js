import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const IOS_PLATFORM = 1;
// Firebase's client sends the pushes of one notification on this many workers.
const ANDROID_WORKER_COUNT = 50;

/** Tells whether the platform keeps `notification` for an offline phone. */
function isStorable({ platform, expiration, android }) {
  // gorush sends Apple no expiration for 0, and Apple then stores the push.
  return platform === IOS_PLATFORM
    ? !expiration || expiration * 1000 > Date.now()
    : android.ttl !== '0s';
}

/**
 * Starts a stand-in for gorush with `core.sync: true` and `log.hide_token: false`, and for the
 * platforms behind it. Like gorush, it answers 200 even when every push failed, and goes on sending
 * after its client has timed out.
 */
export async function startTestRelay() {
  const relay = {
    notifications: [],
    errorsByToken: new Map(),
    /** Can delay the answer to a notification, or resolve to fields that replace it. */
    beforeResponse: () => {},
    /** When set, every request gets this status and nothing is sent. */
    errorStatus: null,
    /** How long Apple or Google takes to answer one push. */
    platformDelayMs: 0,
    /** `ios.max_concurrent_pushes`, which all requests share. */
    maxConcurrentPushes: 100,
  };
  let iosIdleTimeMs = 0;

  /** Queues the pushes of `notification`, and returns the time until the last one is answered. */
  function schedulePushes({ platform, tokens }) {
    const { platformDelayMs, maxConcurrentPushes } = relay;
    if (platform !== IOS_PLATFORM) {
      return Math.ceil(tokens.length / ANDROID_WORKER_COUNT) * platformDelayMs;
    }
    const nowMs = performance.now();
    const durationMs = (tokens.length / maxConcurrentPushes) * platformDelayMs;
    iosIdleTimeMs = Math.max(iosIdleTimeMs, nowMs) + durationMs;
    return Math.max(iosIdleTimeMs - nowMs, platformDelayMs);
  }

  async function answerPush(request) {
    const [notification] = (await json(request)).notifications;
    relay.notifications.push(notification);
    const logs = notification.tokens
      .filter((token) => relay.errorsByToken.has(token))
      .map((token) => ({ type: 'failed-push', token, error: relay.errorsByToken.get(token) }));
    const overrides = await relay.beforeResponse(notification);
    await sleep(schedulePushes(notification));
    return { success: 'ok', counts: notification.tokens.length, logs, ...overrides };
  }

  const listener = createServer(async (request, response) => {
    if (relay.errorStatus) {
      response.writeHead(relay.errorStatus).end();
      return;
    }
    const body = request.url === '/api/push' ? await answerPush(request).catch(() => ({})) : {};
    response.end(JSON.stringify(body));
  });
  const listenOnPort = (port) => once(listener.listen(port, '127.0.0.1'), 'listening');
  await listenOnPort(0);
  const { port } = listener.address();

  return Object.assign(relay, {
    url: `http://127.0.0.1:${port}`,
    listTokens: (alertId) =>
      relay.notifications
        .filter(({ data }) => data.body.alertId === alertId)
        .flatMap(({ tokens }) => tokens),
    /** Returns the one push that the phone with `token` would get after being offline until now. */
    findStoredPush: (token) =>
      relay.notifications.filter(isStorable).findLast(({ tokens }) => tokens.includes(token)),
    restart: () => listenOnPort(port),
    stop() {
      listener.closeAllConnections();
      return new Promise((resolve) => listener.close(resolve));
    },
  });
}

import * as z from 'zod';

import { createRelayNotifications } from './relayNotifications.js';

const TIMEOUT_MS = 10_000;
// Any other error, such as BadDeviceToken, can come from the relay's own configuration.
const UNREGISTERED_ERROR_PATTERN = /unregistered|not[- ]?registered|entity was not found/i;

const responseSchema = z.object({
  counts: z.number(),
  logs: z
    .array(z.object({ type: z.string(), token: z.string().nullish(), error: z.string().nullish() }))
    .nullish(),
});

/** The relay answers 200 even when every push failed: only `counts` and `logs` tell. */
function classifyTokens(tokens, { counts, logs }) {
  const failures = (logs ?? []).filter((log) => log.type === 'failed-push');
  const errorsByToken = new Map(failures.map((log) => [log.token, log.error]));
  // An empty token means that the whole batch failed, and a masked one cannot be attributed.
  const hasUnknownToken = failures.some((log) => !tokens.includes(log.token));
  const isBatchFailed = counts < tokens.length || hasUnknownToken;
  const refusedTokens = isBatchFailed ? tokens : [...errorsByToken.keys()];
  const isUnregistered = (token) => UNREGISTERED_ERROR_PATTERN.test(errorsByToken.get(token));
  return {
    failedTokens: refusedTokens.filter((token) => !isUnregistered(token)),
    unregisteredTokens: refusedTokens.filter(isUnregistered),
    cause: failures[0]?.error ?? `The relay counted ${counts} of ${tokens.length} pushes`,
  };
}

/** Creates the gateway to the district's gorush relay. */
export function createPushGateway({ pushRelayUrl, iosBundleId }, clock) {
  async function requestRelay(path, options) {
    const url = `${pushRelayUrl.replace(/\/$/, '')}${path}`;
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`The relay answered ${path} with status ${response.status}`);
    }
    return text;
  }

  // One request for each notification, because `counts` is a total for the request.
  async function postNotification(notification) {
    try {
      const text = await requestRelay('/api/push', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [notification] }),
      });
      return classifyTokens(notification.tokens, responseSchema.parse(JSON.parse(text)));
    } catch (error) {
      return { failedTokens: notification.tokens, unregisteredTokens: [], cause: error.message };
    }
  }

  return {
    /** Pushes `alert` to its `devices` (at most 500), and resolves to the tokens not accepted. */
    async send(alert) {
      const settings = { iosBundleId, now: clock.getCurrentTime() };
      const notifications = createRelayNotifications(alert, settings);
      const results = await Promise.all(notifications.map(postNotification));
      return {
        failedTokens: results.flatMap((result) => result.failedTokens),
        unregisteredTokens: results.flatMap((result) => result.unregisteredTokens),
        // An error from Apple can quote a URL that holds the token.
        causes: results.map((result) => result.cause.replace(/[\w:-]{32,}/g, '…')),
      };
    },
    checkHealth: () => requestRelay('/healthz'),
  };
}

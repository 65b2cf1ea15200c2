import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import * as z from 'zod';

import { createRelayNotifications } from './relayNotifications.js';

// The relay goes on sending after its client has timed out, so an early timeout duplicates pushes.
const PUSH_TIMEOUT_MS = 2 * MINUTE_MS;
const HEALTH_TIMEOUT_MS = 10 * SECOND_MS;

// These errors delete the push token. BadDeviceToken does not, since a misconfigured relay causes
// it too.
const UNREGISTERED_ERROR_PATTERN =
  /unregistered|not[- ]?registered|entity was not found|^ExpiredToken$/i;

// The relay reports the text of an error, and not its status.
const OUTAGE_ERROR_PATTERNS = [
  // Apple's reasons for 429, 500 and 503.
  /^(TooMany\w+|InternalServerError|ServiceUnavailable|Shutdown)$/,
  // Firebase's messages for those statuses.
  /quota|rate exceeded|internal error|currently unavailable|status: (429|5\d\d)/i,
  // The relay cannot reach the platform.
  /dial tcp|connection|timeout|timed out|deadline exceeded|http2:|\bEOF\b/i,
  // The relay's own queue is full, or it is stopping.
  /max capacity reached/,
];

const responseSchema = z.object({
  counts: z.number(),
  logs: z
    .array(z.object({ type: z.string(), token: z.string().nullish(), error: z.string().nullish() }))
    .nullish(),
});

function classifyError(error) {
  if (UNREGISTERED_ERROR_PATTERN.test(error)) {
    return 'unregistered';
  }
  return OUTAGE_ERROR_PATTERNS.some((pattern) => pattern.test(error)) ? 'deferred' : 'failed';
}

function createFailures(tokens, outcome, cause) {
  return tokens.map((token) => ({ token, outcome, cause }));
}

/**
 * Reads the failures from `counts` and `logs`, because the relay answers 200 even when every push
 * failed.
 */
function listFailures(tokens, { counts, logs }) {
  const failures = (logs ?? [])
    .filter((log) => log.type === 'failed-push')
    .map(({ token, error }) => ({ token, outcome: classifyError(error), cause: error ?? '' }));
  // A log entry whose `token` is empty or masked matches no device, so it applies to all of
  // `tokens`.
  const batchFailure = failures.find(({ token }) => !tokens.includes(token));
  if (batchFailure) {
    // A masked token is 'failed', which has a retry limit: 'deferred' would resend the accepted
    // pushes too, without one.
    const isOutage = !batchFailure.token && batchFailure.outcome === 'deferred';
    return createFailures(tokens, isOutage ? 'deferred' : 'failed', batchFailure.cause);
  }
  return counts < tokens.length
    ? createFailures(tokens, 'failed', `The relay counted ${counts} of ${tokens.length} pushes`)
    : failures;
}

/** Creates the gateway to the district's gorush relay. */
export function createPushGateway({ pushRelayUrl, iosBundleId }, clock) {
  async function requestRelay(path, timeoutMs, options) {
    const url = `${pushRelayUrl.replace(/\/$/, '')}${path}`;
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(timeoutMs) });
    const text = await response.text();
    if (!response.ok) {
      const { status } = response;
      const error = new Error(`The relay answered ${path} with status ${status}`);
      throw Object.assign(error, { isRefusal: status < 500 && status !== 408 && status !== 429 });
    }
    return text;
  }

  // One request for each notification, because `counts` is a total for the request.
  async function postNotification(notification) {
    const { tokens } = notification;
    let text;
    try {
      text = await requestRelay('/api/push', PUSH_TIMEOUT_MS, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [notification] }),
      });
    } catch (error) {
      return createFailures(tokens, error.isRefusal ? 'failed' : 'deferred', error.message);
    }
    try {
      return listFailures(tokens, responseSchema.parse(JSON.parse(text)));
    } catch (error) {
      return createFailures(tokens, 'failed', error.message);
    }
  }

  return {
    /**
     * Pushes `alert` to its `devices` (at most 500), and resolves to the tokens not accepted.
     * `failedTokens` were refused; `deferredTokens` met an outage, a timeout, a 429 or a 5xx.
     */
    async send(alert) {
      const settings = { iosBundleId, now: clock.getCurrentTime() };
      const notifications = createRelayNotifications(alert, settings);
      const failures = (await Promise.all(notifications.map(postNotification))).flat();
      const listTokens = (outcome) =>
        failures.filter((failure) => failure.outcome === outcome).map(({ token }) => token);
      return {
        failedTokens: listTokens('failed'),
        deferredTokens: listTokens('deferred'),
        unregisteredTokens: listTokens('unregistered'),
        // An error from Apple can quote a URL that holds the token.
        causes: [...new Set(failures.map(({ cause }) => cause.replace(/[\w:-]{32,}/g, '…')))],
      };
    },
    checkHealth: () => requestRelay('/healthz', HEALTH_TIMEOUT_MS),
  };
}

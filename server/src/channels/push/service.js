import { PLATFORMS } from '@quadlight/common/enums.js';
import { SECOND_MS } from '@quadlight/common/time.js';

import { removePushTokens } from '../../devices/service.js';
import { recordCheckResult } from '../status/service.js';

// The relay's limit of Android tokens per notification.
export const PUSH_BATCH_SIZE = 500;

const RETRY_DELAYS_MS = [1, 3, 9].map((delayS) => delayS * SECOND_MS);

// Fixed and short, so that waiting pushes go out within 10 s of the relay's return.
export const OUTAGE_RETRY_DELAY_MS = 3 * SECOND_MS;

// A job with a higher number runs first.
export const JOB_PRIORITIES = { info: 0, message: 1, warning: 2, helpRequest: 3, emergency: 4 };

function filterByToken(devices, tokens) {
  const tokenSet = new Set(tokens);
  return devices.filter((device) => tokenSet.has(device.pushToken));
}

/**
 * Pushes `content` to `devices`. The relay refused `failedDevices`, which get the three retries.
 * `deferredDevices` met an outage, and wait for its end.
 */
export async function pushToDevices({ pool, pushGateway, logger }, content, devices) {
  const result = await pushGateway.send({ ...content, devices });
  const { failedTokens, unregisteredTokens, deferredTokens, causes } = result;
  if (failedTokens.length > 0 || deferredTokens.length > 0) {
    const counts = { failedCount: failedTokens.length, deferredCount: deferredTokens.length };
    logger.warn({ ...counts, causes }, 'The relay did not accept pushes');
  }
  await removePushTokens(pool, unregisteredTokens);
  const unsentTokens = new Set([...failedTokens, ...deferredTokens, ...unregisteredTokens]);
  return {
    acceptedDevices: devices.filter((device) => !unsentTokens.has(device.pushToken)),
    failedDevices: filterByToken(devices, failedTokens),
    deferredDevices: filterByToken(devices, deferredTokens),
    unregisteredCount: unregisteredTokens.length,
  };
}

/** Records a check for each platform: the relay's Apple credentials can fail while Google's work. */
export async function recordPushHealth(database, result, { isRetry }) {
  // A retry has only tokens that failed before, so another failure does not mean that the relay is
  // failing.
  const unsentDevices = isRetry ? [] : [...result.failedDevices, ...result.deferredDevices];
  for (const platform of PLATFORMS) {
    const isOnPlatform = (device) => device.platform === platform;
    const hasAccepted = result.acceptedDevices.some(isOnPlatform);
    if (hasAccepted || unsentDevices.some(isOnPlatform)) {
      const check = { channel: 'push', operation: `send:${platform}` };
      await recordCheckResult(database, check, { isFailing: !hasAccepted });
    }
  }
}

/** Queues a job again with backoff. Resolves to false if `data.attemptIndex` was its last attempt. */
export async function queuePushRetry({ jobs }, database, { data, priority, queueName = 'push' }) {
  const delayMs = RETRY_DELAYS_MS[data.attemptIndex];
  if (delayMs) {
    const retryData = { ...data, attemptIndex: data.attemptIndex + 1 };
    await jobs.enqueueJobs(database, queueName, [{ data: retryData, priority, delayMs }]);
  }
  return Boolean(delayMs);
}

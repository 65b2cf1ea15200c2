import { PLATFORMS } from '@quadlight/common/enums.js';
import { SECOND_MS } from '@quadlight/common/time.js';

import { countAudience, listBatchTargets } from './queries.js';
import { removePushTokens } from '../devices/service.js';
import { recordCheckResult } from '../status/service.js';

const RETRY_DELAYS_MS = [1, 3, 9].map((delayS) => delayS * SECOND_MS);

// A job with a higher number runs first.
export const JOB_PRIORITIES = { info: 0, message: 1, warning: 2, helpRequest: 3, emergency: 4 };

export function getAudienceSize(database, audience) {
  return countAudience(database, audience);
}

export function getBatchTargets({ pool, clock }, alert, batch) {
  return listBatchTargets(pool, { alert, batch, now: clock.getCurrentTime() });
}

/** Pushes `content` to `devices`. A device in `failedDevices` is worth a retry. */
export async function pushToDevices({ pool, pushGateway, logger }, content, devices) {
  const { failedTokens, unregisteredTokens, causes } = await pushGateway.send({
    ...content,
    devices,
  });
  if (failedTokens.length > 0) {
    logger.warn({ failedCount: failedTokens.length, causes }, 'The relay did not accept pushes');
  }
  await removePushTokens(pool, unregisteredTokens);
  const refusedTokens = new Set([...failedTokens, ...unregisteredTokens]);
  return {
    acceptedDevices: devices.filter((device) => !refusedTokens.has(device.pushToken)),
    failedDevices: devices.filter((device) => failedTokens.includes(device.pushToken)),
    unregisteredCount: unregisteredTokens.length,
  };
}

/** Each platform has its own credentials, so one can fail while the other works. */
export async function recordPushHealth(database, { acceptedDevices, failedDevices }) {
  for (const platform of PLATFORMS) {
    const isOnPlatform = (device) => device.platform === platform;
    const hasAccepted = acceptedDevices.some(isOnPlatform);
    if (hasAccepted || failedDevices.some(isOnPlatform)) {
      const check = { channel: 'push', operation: `send:${platform}` };
      await recordCheckResult(database, check, { isFailing: !hasAccepted });
    }
  }
}

/** Queues `job` again with backoff, unless `job.data.attemptIndex` was its last attempt. */
export async function queuePushRetry({ jobs }, database, { data, priority }) {
  const delayMs = RETRY_DELAYS_MS[data.attemptIndex];
  if (delayMs) {
    const retryData = { ...data, attemptIndex: data.attemptIndex + 1 };
    await jobs.enqueueJobs(database, 'push', [{ data: retryData, priority, delayMs }]);
  }
}

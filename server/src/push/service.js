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
export async function pushToDevices({ pool, pushGateway }, content, devices) {
  const { failedTokens, unregisteredTokens } = await pushGateway.send({ ...content, devices });
  const acceptedCount = devices.length - failedTokens.length - unregisteredTokens.length;
  await removePushTokens(pool, unregisteredTokens);
  const isFailing = acceptedCount === 0 && failedTokens.length > 0;
  await recordCheckResult(pool, { channel: 'push', operation: 'send' }, { isFailing });
  return {
    acceptedCount,
    unregisteredCount: unregisteredTokens.length,
    failedDevices: devices.filter((device) => failedTokens.includes(device.pushToken)),
  };
}

/** Queues `job` again with backoff, unless `job.data.attemptIndex` was its last attempt. */
export async function queuePushRetry({ jobs }, database, { data, priority }) {
  const delayMs = RETRY_DELAYS_MS[data.attemptIndex];
  if (delayMs) {
    const retryData = { ...data, attemptIndex: data.attemptIndex + 1 };
    await jobs.enqueueJobs(database, 'push', [{ data: retryData, priority, delayMs }]);
  }
}

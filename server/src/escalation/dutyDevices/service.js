import { findDutyDevice, updateDutyDevice } from './queries.js';
import { findPushTarget } from '../../channels/push/queries.js';
import {
  OUTAGE_RETRY_DELAY_MS,
  pushToDevices,
  queuePushRetry,
} from '../../channels/push/service.js';
import { RetryJobError } from '../../infrastructure/jobs/retryJobError.js';

const QUEUE_NAME = 'dutyPush';

// Staff read these on a timeline and after a test page.
const ERRORS_BY_STATE = {
  accepted: null,
  deferred: 'The push relay is not answering.',
  refused: 'The push service refused it.',
  unconfigured: 'This server has no push relay.',
  unreachable: 'The phone can no longer be reached.',
};

async function attemptPush(context, dutyDeviceId, { url, ...content }) {
  const { pool, clock, pushGateway } = context;
  if (!pushGateway) {
    return 'unconfigured';
  }
  const dutyDevice = await findDutyDevice(pool, dutyDeviceId);
  const device = await findPushTarget(pool, dutyDevice?.deviceId, clock.getCurrentTime());
  if (!device) {
    return 'unreachable';
  }
  const push = { ...content, severity: 'emergency', data: { dutyUrl: url } };
  const result = await pushToDevices(context, push, [device]);
  if (result.deferredDevices.length > 0) {
    return 'deferred';
  }
  if (result.unregisteredCount > 0) {
    return 'unreachable';
  }
  const isRefused = result.failedDevices.length > 0;
  await updateDutyDevice(pool, dutyDeviceId, { isRefused });
  return isRefused ? 'refused' : 'accepted';
}

/**
 * Makes one attempt to push `content`, `{id, title, body, translations?, url, expiresAt}`, with the
 * emergency sound. A tap opens `url`, and a push replaces an earlier one with the same `id`.
 * Resolves to `{state, error}`, where `error` is null if the relay accepted the push.
 */
export async function pushToDutyDevice(context, dutyDeviceId, content) {
  const state = await attemptPush(context, dutyDeviceId, content);
  return { state, error: ERRORS_BY_STATE[state] };
}

/** Queues a job that never waits for an alert's pushes. Its handler calls deliverDutyPush. */
export function queueDutyPush({ jobs }, client, jobData) {
  return jobs.enqueueJobs(client, QUEUE_NAME, [{ data: { ...jobData, attemptIndex: 0 } }]);
}

/**
 * Runs one attempt of the job `jobData`. Resolves to the final result of pushToDutyDevice, or to
 * null if it queued a retry. During an outage it throws, so that the job runs again.
 */
export async function deliverDutyPush(context, jobData, dutyDeviceId, content) {
  const result = await pushToDutyDevice(context, dutyDeviceId, content);
  if (result.state === 'deferred') {
    throw new RetryJobError(OUTAGE_RETRY_DELAY_MS);
  }
  const isRetryQueued =
    result.state === 'refused' &&
    (await queuePushRetry(context, context.pool, { data: jobData, queueName: QUEUE_NAME }));
  return isRetryQueued ? null : result;
}

// Takes a roll call to the phones that have not answered, by socket and by silent push.
import { getThreadStatus } from '@quadlight/common/alerts.js';
import { applyModeLabel } from '@quadlight/common/modeLabels.js';

import {
  findRollCall,
  findRollCallBatch,
  insertRollCallBatches,
  listAnsweredDevices,
  updateBatchRetryDevices,
} from './queries.js';
import { requireThread } from '../../alerts/service.js';
import { listAudienceRanges, listBatchTargets } from '../../channels/push/queries.js';
import {
  JOB_PRIORITIES,
  OUTAGE_RETRY_DELAY_MS,
  PUSH_BATCH_SIZE,
  pushToDevices,
  queuePushRetry,
} from '../../channels/push/service.js';
import { RetryJobError } from '../../infrastructure/jobs/retryJobError.js';
import { DEVICES_TOPIC, getDeviceTopic } from '../../infrastructure/realtime/topics.js';

// Behind emergencies and replies to help requests.
const PUSH_PRIORITY = JOB_PRIORITIES.warning;

const PUSH_TEXT = {
  title: 'Are you safe?',
  body: 'Tap to answer, if you safely can.',
  translations: {
    es: { title: '¿Estás a salvo?', body: 'Toca para responder, si puedes hacerlo sin riesgo.' },
  },
};

export function toMemberRollCall({ id, alertId, askedAt }) {
  return { id, alertId, askedAt };
}

/** Queues a pushRollCallBatch job for each range of the audience of `alert`. */
export async function queueRollCallPushes({ jobs, pushGateway }, client, rollCall, alert) {
  const ranges = pushGateway ? await listAudienceRanges(client, alert, PUSH_BATCH_SIZE) : [];
  if (ranges.length > 0) {
    const batches = await insertRollCallBatches(client, rollCall.id, ranges);
    const pushJobs = batches.map(({ id }) => ({
      data: { type: 'rollCallPush', batchId: id, attemptIndex: 0 },
      priority: PUSH_PRIORITY,
    }));
    await jobs.enqueueJobs(client, 'push', pushJobs);
  }
}

async function listUnansweredTargets(database, { alert, batch, now }) {
  // With the id of the emergency, the push could replace it on an offline phone.
  const audience = { ...alert, id: null };
  const devices = await listBatchTargets(database, { alert: audience, batch, now });
  return devices
    .filter((device) => !batch.answeredSequenceNumbers.includes(device.sequenceNumber))
    .map((device) => ({ ...device, isQuiet: true }));
}

export async function pushRollCallBatch(context, data) {
  const { pool, clock } = context;
  const now = clock.getCurrentTime();
  const batch = await findRollCallBatch(pool, data.batchId);
  const rollCall = await findRollCall(pool, batch.rollCallId);
  const thread = await requireThread(pool, rollCall.alertId);
  const alert = thread.current;
  const devices = await listUnansweredTargets(pool, { alert, batch, now });
  if (devices.length === 0 || getThreadStatus(thread, now) !== 'active') {
    return;
  }

  const content = {
    ...applyModeLabel({ ...PUSH_TEXT, mode: alert.mode }),
    // A later roll call replaces this notification, and neither replaces the alert's.
    id: `rollCall:${rollCall.alertId}`,
    data: { rollCall: toMemberRollCall(rollCall) },
    expiresAt: alert.expiresAt,
  };
  const { failedDevices, deferredDevices } = await pushToDevices(context, content, devices);
  await updateBatchRetryDevices(pool, batch.id, [...failedDevices, ...deferredDevices]);
  if (deferredDevices.length > 0) {
    throw new RetryJobError(OUTAGE_RETRY_DELAY_MS);
  }
  if (failedDevices.length > 0) {
    await queuePushRetry(context, pool, { data, priority: PUSH_PRIORITY });
  }
}

/** Only a phone knows whether it is visiting a campus of the alert, so every campus gets the frame. */
export async function forwardRollCall({ pool, hub }, { id }) {
  const rollCall = await findRollCall(pool, id);
  const answeredDevices = await listAnsweredDevices(pool, rollCall.alertId);
  const answeredIds = new Set(answeredDevices.map((device) => device.id));
  const topics = [...hub.getConnections(DEVICES_TOPIC)]
    .filter(({ device }) => !answeredIds.has(device.id))
    .map(({ device }) => getDeviceTopic(device.id));
  hub.sendFrame(topics, { type: 'rollCall:new', data: toMemberRollCall(rollCall) });
}

import { addDuration } from '@quadlight/common/time.js';

import {
  closePushBatch,
  findPushBatch,
  insertPushBatches,
  insertReceipts,
  insertRetryBatch,
  listDeliveries,
  recordPushResult,
} from './queries.js';
import {
  countAudience,
  listAudienceRanges,
  listBatchTargets,
} from '../../channels/push/queries.js';
import {
  JOB_PRIORITIES,
  OUTAGE_RETRY_DELAY_MS,
  PUSH_BATCH_SIZE,
  pushToDevices,
  queuePushRetry,
  recordPushHealth,
} from '../../channels/push/service.js';
import { requireCampuses } from '../../directory/campuses/service.js';
import { createBatchWriter } from '../../infrastructure/database/batchWriter.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { RetryJobError } from '../../infrastructure/jobs/retryJobError.js';
import { RETENTION_PERIODS_MS } from '../../records/retention/periods.js';
import { listMailAddresses } from '../mails/service.js';
import { findDeliverableAlert, toPublicAlert } from '../service.js';

export async function describeAudience({ pool, pushGateway }, audience) {
  await requireCampuses(pool, audience.campusIds, 'campusIds');
  const { targetCount, pushTargetCount } = await countAudience(pool, audience);
  const addresses = await listMailAddresses(pool, audience);
  const isPushConfigured = pushGateway !== null;
  return { targetCount, pushTargetCount, mailingListCount: addresses.length, isPushConfigured };
}

/** Queues a pushAlertBatch job for each range of the audience, in the transaction of `client`. */
export async function queueAlertPushes({ jobs, pushGateway }, client, alert, { pushTargetCount }) {
  if (!pushGateway || pushTargetCount === 0) {
    return;
  }
  const ranges = await listAudienceRanges(client, alert, PUSH_BATCH_SIZE);
  const batches = await insertPushBatches(client, alert.id, ranges);
  const pushJobs = batches.map(({ id }) => ({
    data: { type: 'alertPush', batchId: id, attemptIndex: 0 },
    priority: JOB_PRIORITIES[alert.severity],
  }));
  await jobs.enqueueJobs(client, 'push', pushJobs);
}

/** Returns `recordReceipts({deviceId, alertIds})`, whose calls at about the same time share a query. */
export function createReceiptWriter({ pool, clock }) {
  return createBatchWriter(async (uploads) => {
    const receipts = uploads.flatMap(({ deviceId, alertIds }) =>
      alertIds.map((alertId) => ({ deviceId, alertId }))
    );
    const minSentAt = addDuration(clock.getCurrentTime(), -RETENTION_PERIODS_MS.alertReceipts);
    await insertReceipts(pool, receipts, minSentAt);
    return uploads;
  });
}

export async function getDeliveriesByAlertId(database, alerts) {
  const alertIds = alerts.map((alert) => alert.id);
  const deliveries = await listDeliveries(database, alertIds);
  return new Map(deliveries.map(({ id, ...counts }) => [id, counts]));
}

export async function pushAlertBatch(context, data) {
  const { pool, clock } = context;
  const batch = await findPushBatch(pool, data.batchId);
  // A job runs again when its process dies between recording the attempt and completing the job.
  if (batch.attemptCount > data.attemptIndex) {
    return;
  }
  const alert = await findDeliverableAlert(context, batch.alertId);
  const now = clock.getCurrentTime();
  const devices = alert ? await listBatchTargets(pool, { alert, batch, now }) : [];
  if (devices.length === 0) {
    await closePushBatch(pool, batch.id);
    return;
  }

  const content = { ...toPublicAlert(alert), data: { alertId: alert.id } };
  const result = await pushToDevices(context, content, devices);
  const isWaiting = result.deferredDevices.length > 0;
  await runTransaction(pool, async (client) => {
    const isFirstRun = await recordPushResult(client, batch, result);
    if (isFirstRun && result.failedDevices.length > 0) {
      // While `batch` is rescheduled for its deferred devices, the failed ones need a second batch
      // with a separate attempt count.
      const { id } = isWaiting
        ? await insertRetryBatch(client, batch, result.failedDevices)
        : batch;
      const priority = JOB_PRIORITIES[alert.severity];
      await queuePushRetry(context, client, { data: { ...data, batchId: id }, priority });
    }
  });
  await recordPushHealth(pool, result, { isRetry: batch.retrySequenceNumbers !== null });
  if (isWaiting) {
    throw new RetryJobError(OUTAGE_RETRY_DELAY_MS);
  }
}

import { closePushBatch, findPushBatch, insertRetryBatch, recordPushResult } from './queries.js';
import {
  getBatchTargets,
  JOB_PRIORITIES,
  OUTAGE_RETRY_DELAY_MS,
  pushToDevices,
  queuePushRetry,
  recordPushHealth,
} from '../../channels/push/service.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { RetryJobError } from '../../infrastructure/jobs/retryJobError.js';
import { findDeliverableAlert, toPublicAlert } from '../service.js';

export async function pushAlertBatch(context, data) {
  const { pool } = context;
  const batch = await findPushBatch(pool, data.batchId);
  // A job runs again when its process dies between recording the attempt and completing the job.
  if (batch.attemptCount > data.attemptIndex) {
    return;
  }
  const alert = await findDeliverableAlert(context, batch.alertId);
  const devices = alert ? await getBatchTargets(context, alert, batch) : [];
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
      // Refused pushes keep their own retry schedule while the rest of the batch waits.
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

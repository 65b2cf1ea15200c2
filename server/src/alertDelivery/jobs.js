import { findPushBatch, recordPushAttempt } from './queries.js';
import { findDeliverableAlert, toPublicAlert } from '../alerts/service.js';
import { runTransaction } from '../database/pool.js';
import {
  getBatchTargets,
  JOB_PRIORITIES,
  pushToDevices,
  queuePushRetry,
  recordPushHealth,
} from '../push/service.js';

export async function pushAlertBatch(context, data) {
  const batch = await findPushBatch(context.pool, data.batchId);
  // A job runs again when its process dies between recording the attempt and completing the job.
  const isRecorded = batch.attemptCount > data.attemptIndex;
  const alert = !isRecorded && (await findDeliverableAlert(context, batch.alertId));
  const devices = alert ? await getBatchTargets(context, alert, batch) : [];
  if (devices.length === 0) {
    return;
  }
  const content = { ...toPublicAlert(alert), data: { alertId: alert.id } };
  const result = await pushToDevices(context, content, devices);
  await runTransaction(context.pool, async (client) => {
    const isFirstRun = await recordPushAttempt(client, batch, result);
    if (isFirstRun && result.failedDevices.length > 0) {
      await queuePushRetry(context, client, { data, priority: JOB_PRIORITIES[alert.severity] });
    }
  });
  // A retry holds only tokens that failed before, so its failures say nothing about the relay.
  const failedDevices = data.attemptIndex === 0 ? result.failedDevices : [];
  await recordPushHealth(context.pool, { ...result, failedDevices });
}

import { addDuration } from '@quadlight/common/time.js';

import { insertPushBatches, insertReceipts, listDeliveries, listReceipts } from './queries.js';
import { getAudienceSize, getBatchRanges, JOB_PRIORITIES } from '../../channels/push/service.js';
import { requireCampuses } from '../../directory/campuses/service.js';
import { RETENTION_PERIODS_MS } from '../../records/retention/periods.js';
import { listMailAddresses, queueAlertMails } from '../mails/service.js';

export async function describeAudience({ pool, pushGateway }, audience) {
  await requireCampuses(pool, audience.campusIds, 'campusIds');
  const { targetCount, pushTargetCount } = await getAudienceSize(pool, audience);
  const addresses = await listMailAddresses(pool, audience);
  const isPushConfigured = pushGateway !== null;
  return { targetCount, pushTargetCount, mailingListCount: addresses.length, isPushConfigured };
}

/** Queues the pushes and mails of `alert` in the transaction that stores it. */
export async function queueDelivery({ jobs, pushGateway }, client, alert, audienceSize) {
  const createJob = (data) => ({ data, priority: JOB_PRIORITIES[alert.severity] });

  if (pushGateway && audienceSize.pushTargetCount > 0) {
    const ranges = await getBatchRanges(client, alert);
    const batches = await insertPushBatches(client, alert.id, ranges);
    const pushJobs = batches.map(({ id }) =>
      createJob({ type: 'alertPush', batchId: id, attemptIndex: 0 })
    );
    await jobs.enqueueJobs(client, 'push', pushJobs);
  }

  await queueAlertMails({ jobs }, client, alert);
}

export function recordReceipts({ pool, clock }, deviceId, alertIds) {
  const minSentAt = addDuration(clock.getCurrentTime(), -RETENTION_PERIODS_MS.alertReceipts);
  return insertReceipts(pool, { deviceId, alertIds, minSentAt });
}

export async function getReceivedAlertIds(database, deviceId) {
  const receipts = await listReceipts(database, deviceId);
  return receipts.map((receipt) => receipt.alertId);
}

export async function getDeliveriesByAlertId(database, alerts) {
  const alertIds = alerts.map((alert) => alert.id);
  const deliveries = await listDeliveries(database, alertIds);
  return new Map(deliveries.map(({ id, ...counts }) => [id, counts]));
}

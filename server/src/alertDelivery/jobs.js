import { tz } from '@date-fns/tz';
import { getThreadStatus, isClosingKind } from '@quadlight/common/alerts.js';
import { format } from 'date-fns/format';

import { findAlertMail, findPushBatch, recordPushAttempt } from './queries.js';
import { requireThread, toPublicAlert } from '../alerts/service.js';
import { runTransaction } from '../database/pool.js';
import { getDistrict } from '../district/service.js';
import { sendMail } from '../mail/service.js';
import {
  getBatchTargets,
  JOB_PRIORITIES,
  pushToDevices,
  queuePushRetry,
  recordPushHealth,
} from '../push/service.js';

/** Resolves to null once the alert has expired, or an all-clear or cancellation has followed it. */
async function findDeliverableAlert({ pool, clock }, alertId) {
  const now = clock.getCurrentTime();
  const { alert, ...thread } = await requireThread(pool, alertId);
  const isCurrent = isClosingKind(alert.kind) || getThreadStatus(thread, now) === 'active';
  return isCurrent && alert.expiresAt > now ? alert : null;
}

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

function formatAlertMail(alert, district) {
  const sections = [alert, ...Object.values(alert.translations)].map(
    ({ title, body }) => `${title}\n\n${body}`
  );
  const footer = [
    district.name ?? 'Quadlight',
    alert.campusNames.join(', ') || 'All campuses',
    format(alert.sentAt, 'PPp', { in: tz(district.timeZone) }),
  ].join(' · ');
  return { subject: alert.title, text: [...sections, footer].join('\n\n---\n\n') };
}

export async function mailAlert(context, { mailId }) {
  const { alertId, address } = await findAlertMail(context.pool, mailId);
  const alert = await findDeliverableAlert(context, alertId);
  if (alert) {
    const district = await getDistrict(context.pool);
    await sendMail(context, { to: address, ...formatAlertMail(alert, district) });
  }
}

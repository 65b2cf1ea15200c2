import { getThreadStatus, groupAlertThreads } from '@quadlight/common/alerts.js';

import { getDeliveriesByAlertId } from './delivery/service.js';
import { getMailDeliveriesByAlertId } from './mails/service.js';
import { findAlert, listOriginalAlerts, listThreadAlerts } from './queries.js';
import { toPublicAlert } from './service.js';
import { listThreadDeliveries } from '../cap/webhooks/queries.js';
import { requireRecord } from '../infrastructure/errors.js';

async function loadStaffThreads(database, threadIds) {
  const alerts = await listThreadAlerts(database, threadIds);
  const [deliveries, mailDeliveries, webhookDeliveries] = await Promise.all([
    getDeliveriesByAlertId(database, alerts),
    getMailDeliveriesByAlertId(database, alerts),
    listThreadDeliveries(database, threadIds),
  ]);
  const staffAlerts = alerts.map((alert) => ({
    ...toPublicAlert(alert),
    authorName: alert.authorName,
    cleryCategory: alert.cleryCategory,
    photoId: alert.photoId,
    delivery: { ...deliveries.get(alert.id), ...mailDeliveries.get(alert.id) },
    webhookDeliveries: webhookDeliveries.filter(({ alertId }) => alertId === alert.id),
  }));
  return groupAlertThreads(staffAlerts);
}

function describeAlert(alertId, thread, now) {
  return {
    ...thread.alerts.find((alert) => alert.id === alertId),
    followUps: thread.alerts.filter((alert) => alert.parentId).reverse(),
    status: getThreadStatus(thread, now),
  };
}

export async function loadStaffAlert({ pool, clock }, { id, parentId }) {
  const [thread] = await loadStaffThreads(pool, [parentId ?? id]);
  return describeAlert(id, thread, clock.getCurrentTime());
}

export async function getStaffAlert(context, alertId) {
  const alert = requireRecord(await findAlert(context.pool, alertId), 'Alert');
  return loadStaffAlert(context, alert);
}

/** Lists one page of threads, or with `status: 'active'` every active one. */
export async function listStaffAlerts({ pool, clock }, { status, ...page }) {
  const now = clock.getCurrentTime();
  const originals = await listOriginalAlerts(pool, status ? { minExpiry: now } : { page });
  const threadIds = originals.map((alert) => alert.id);
  const threads = await loadStaffThreads(pool, threadIds);
  const threadsById = new Map(threads.map((thread) => [thread.id, thread]));
  return threadIds
    .map((id) => describeAlert(id, threadsById.get(id), now))
    .filter((alert) => !status || alert.status === status);
}

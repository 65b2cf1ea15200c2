import { isClosingKind } from '@quadlight/common/alerts.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { createHmac } from 'node:crypto';

import {
  findDelivery,
  hasEarlierWaitingDelivery,
  insertDeliveries,
  updateDelivery,
} from './queries.js';
import { requireThread } from '../../alerts/service.js';
import { ApiError, requireRecord } from '../../infrastructure/errors.js';
import { RetryJobError } from '../../infrastructure/jobs/retryJobError.js';
import { auditRecordChange } from '../../records/audit/service.js';
import { loadCapDocument, loadTestDocument } from '../feed/service.js';
import { findUnrevokedIntegration } from '../integrations/queries.js';
import { loadUserAgent, sendRemoteRequest } from '../remoteRequests.js';

// Constant: with exponential backoff, an all-clear could wait long after a sign is back.
const RETRY_DELAY_MS = 3 * SECOND_MS;
const ORDER_CHECK_DELAY_MS = 250;
// These statuses reject the document, and say nothing about the receiver's other messages.
const REFUSAL_STATUSES = [400, 409, 413, 415, 422];

/** Queues one job for each webhook, in the transaction that stores `alert`. */
export async function queueAlertWebhooks({ jobs }, client, alert) {
  const deliveries = await insertDeliveries(client, alert);
  const webhookJobs = deliveries.map(({ id }) => ({
    data: { type: 'alertWebhook', deliveryId: id },
  }));
  await jobs.enqueueJobs(client, 'webhook', webhookJobs);
}

/** Resolves to the RemoteError, or to null when the webhook accepted `xml`. */
async function postDocument(context, { webhookUrl, webhookSecret }, xml) {
  const signature = createHmac('sha256', webhookSecret).update(xml).digest('hex');
  const headers = {
    'content-type': 'application/cap+xml; charset=utf-8',
    'user-agent': await loadUserAgent(context),
    'x-quadlight-signature': `sha256=${signature}`,
  };
  try {
    await sendRemoteRequest(webhookUrl, { method: 'POST', headers, body: xml });
    return null;
  } catch (error) {
    return error;
  }
}

/** Returns the final state of a `delivery` that must no longer be posted, or null. */
function findObsoleteState(delivery, { integration, thread, now }) {
  const { alert, alerts, current } = thread;
  if (!integration?.webhookUrl) {
    return 'disconnected';
  }
  // A sign can show any alert of the thread until that alert expires.
  if (isClosingKind(alert.kind)) {
    return alerts.every(({ expiresAt }) => expiresAt <= now) ? 'expired' : null;
  }
  if (isClosingKind(current.kind) || (delivery.isRefused && current.id !== alert.id)) {
    return 'replaced';
  }
  return alert.expiresAt <= now || current.expiresAt <= now ? 'expired' : null;
}

/**
 * Runs one attempt of a webhook job, and throws so that it runs again until its state is final. Only
 * this job changes the state, so a later delivery never starts while this one's request is open.
 */
export async function postAlertWebhook(context, { deliveryId }) {
  const { pool, clock } = context;
  const delivery = await findDelivery(pool, deliveryId);
  if (delivery.state !== 'waiting') {
    return;
  }
  const integration = await findUnrevokedIntegration(pool, delivery.integrationId);
  const thread = await requireThread(pool, delivery.alertId);
  const state = findObsoleteState(delivery, { integration, thread, now: clock.getCurrentTime() });
  if (state) {
    await updateDelivery(pool, deliveryId, { state });
    return;
  }
  if (await hasEarlierWaitingDelivery(pool, delivery)) {
    throw new RetryJobError(ORDER_CHECK_DELAY_MS);
  }

  const xml = await loadCapDocument(context, delivery.alertId);
  const error = await postDocument(context, integration, xml);
  if (error) {
    const isRefused = REFUSAL_STATUSES.includes(error.status);
    await updateDelivery(pool, deliveryId, { error: error.message, isRefused });
    throw new RetryJobError(RETRY_DELAY_MS, { cause: error });
  }
  const deliveredAt = clock.getCurrentTime();
  await updateDelivery(pool, deliveryId, { state: 'delivered', error: null, deliveredAt });
}

/** Posts a CAP document with the status Test, once. Resolves to `{isDelivered, error}`. */
export async function testWebhook(context, staffUser, integrationId) {
  const { pool } = context;
  const integration = requireRecord(
    await findUnrevokedIntegration(pool, integrationId),
    'Integration'
  );
  if (!integration.webhookUrl) {
    throw new ApiError(409, 'invalid_state', `Integration ${integrationId} has no webhookUrl`);
  }
  await auditRecordChange(pool, staffUser, 'integration.test', integration);
  const error = await postDocument(context, integration, await loadTestDocument(context));
  return { isDelivered: error === null, error: error?.message ?? null };
}

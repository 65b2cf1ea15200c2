import {
  DEFAULT_ALERT_DURATION_MS,
  getCleryCategory,
  isClosingKind,
} from '@quadlight/common/alerts.js';
import { applyModeLabel } from '@quadlight/common/modeLabels.js';
import { addDuration, HOUR_MS } from '@quadlight/common/time.js';
import { max as getLatestTime } from 'date-fns/max';

import { requireAttachmentFields, requireBuildingFields } from './attachments.js';
import { queueAlertPushes } from './delivery/service.js';
import { queueAlertMails } from './mails/service.js';
import { storePhotoWithdrawal } from './photos/service.js';
import { findAlert, insertAlert } from './queries.js';
import { updateScheduledAlert } from './scheduled/queries.js';
import { publishAlert, requireThread } from './service.js';
import { queueAlertWebhooks } from '../cap/webhooks/service.js';
import { countAudience } from '../channels/push/queries.js';
import { lockCampuses, requireCampuses } from '../directory/campuses/service.js';
import { invalidateResource } from '../infrastructure/cache.js';
import { runTransaction } from '../infrastructure/database/pool.js';
import { lockKey, pickFields } from '../infrastructure/database/rows.js';
import { ApiError } from '../infrastructure/errors.js';
import { recordAuditEntry } from '../records/audit/service.js';

const INHERITED_FIELDS = [
  'severity',
  'mode',
  'cleryCategory',
  'campusIds',
  'campusNames',
  'guideId',
];

/** Locks `id`, and resolves to the alert that an earlier request stored with it, if any. */
export async function lockAlertId(client, id, kind) {
  const [, existingAlert] = await Promise.all([
    lockKey(client, `alert:${id}`),
    findAlert(client, id),
  ]);
  if (existingAlert && existingAlert.kind !== kind) {
    throw new ApiError(409, 'already_exists', `id ${id} belongs to another alert`, { field: 'id' });
  }
  return existingAlert;
}

async function broadcastAlert(context, client, staffUser, fields) {
  if (fields.expiresAt <= fields.sentAt) {
    throw new ApiError(400, 'invalid_expiry', 'expiresAt is in the past', { field: 'expiresAt' });
  }
  const audienceSize = await countAudience(client, fields);
  const alert = await insertAlert(client, {
    ...applyModeLabel(fields),
    authorId: staffUser.id,
    authorName: staffUser.name,
    targetCount: audienceSize.targetCount,
    pushTargetCount: context.pushGateway ? audienceSize.pushTargetCount : 0,
  });
  await queueAlertPushes(context, client, alert, audienceSize);
  await queueAlertMails(context, client, alert);
  await queueAlertWebhooks(context, client, alert);
  await Promise.all([
    recordAuditEntry(client, staffUser, {
      action: alert.parentId ? `alert.${alert.kind}` : 'alert.send',
      subjectId: alert.id,
      summary: alert.title,
      campusIds: alert.campusIds,
      isForAllCampuses: alert.campusIds.length === 0 && alert.mode !== 'test',
    }),
    publishAlert(client, alert.id),
    invalidateResource(client, 'alerts'),
  ]);
  return alert;
}

/** Sends `request`, a parsed alertSchema, in the transaction of `client`. */
export async function storeAlert(context, client, staffUser, { allCampuses, ...request }) {
  const existingAlert = await lockAlertId(client, request.id, 'alert');
  if (existingAlert) {
    return { record: existingAlert, isCreated: false };
  }
  await lockCampuses(client, request.campusIds);
  const campuses = await requireCampuses(client, request.campusIds, 'campusIds');
  const sentAt = context.clock.getCurrentTime();
  const alert = await broadcastAlert(context, client, staffUser, {
    ...request,
    ...(await requireAttachmentFields(client, request)),
    kind: 'alert',
    campusNames: allCampuses ? [] : campuses.map((campus) => campus.name),
    cleryCategory: getCleryCategory(request),
    sentAt,
    expiresAt: request.expiresAt ?? addDuration(sentAt, DEFAULT_ALERT_DURATION_MS),
  });
  // Also ends the schedule of an alert that a dispatcher sends ahead of its time.
  await updateScheduledAlert(client, alert.id, { status: 'sent' });
  return { record: alert, isCreated: true };
}

export function sendAlert(context, staffUser, request) {
  return runTransaction(context.pool, (client) => storeAlert(context, client, staffUser, request));
}

/** An update expires with `previousAlert`, but no sooner than an hour after `sentAt`. */
function getDefaultFollowUpExpiry(kind, sentAt, previousAlert) {
  return isClosingKind(kind)
    ? addDuration(sentAt, DEFAULT_ALERT_DURATION_MS)
    : getLatestTime([previousAlert.expiresAt, addDuration(sentAt, HOUR_MS)]);
}

/** A follow-up keeps the building of `previousAlert`, even a deleted one, unless it names another. */
function getFollowUpBuildingFields(client, { buildingId }, previousAlert) {
  return buildingId === undefined || buildingId === previousAlert.buildingId
    ? pickFields(previousAlert, ['buildingId', 'buildingName'])
    : requireBuildingFields(client, { buildingId, campusIds: previousAlert.campusIds });
}

/** Sends `request`, a parsed followUpSchema, to the thread of `alertId`, in `client`'s transaction. */
export async function storeFollowUp(context, client, staffUser, { alertId, ...request }) {
  const existingAlert = await lockAlertId(client, request.id, request.kind);
  if (existingAlert) {
    return { record: existingAlert, isCreated: false };
  }
  const { id: parentId } = await requireThread(client, alertId);
  await lockKey(client, `thread:${parentId}`);
  const { current } = await requireThread(client, parentId);
  if (isClosingKind(current.kind)) {
    throw new ApiError(409, 'alert_ended', `Alert ${parentId} was ended by ${current.kind}`);
  }
  if (request.kind === 'cancel') {
    await storePhotoWithdrawal(context, client, staffUser, current);
  }
  if (current.mode !== 'test' && !(await lockCampuses(client, current.campusIds))) {
    throw new ApiError(409, 'alert_ended', `Every campus of alert ${parentId} was deleted`);
  }
  // `sentAt` orders the thread, so it must increase even when the clocks of two servers differ.
  const sentAt = getLatestTime([context.clock.getCurrentTime(), addDuration(current.sentAt, 1)]);
  const alert = await broadcastAlert(context, client, staffUser, {
    ...request,
    ...pickFields(current, INHERITED_FIELDS),
    ...(request.kind === 'update' && pickFields(current, ['photoId', 'photoAltText'])),
    ...(await getFollowUpBuildingFields(client, request, current)),
    parentId,
    sentAt,
    expiresAt: request.expiresAt ?? getDefaultFollowUpExpiry(request.kind, sentAt, current),
  });
  return { record: alert, isCreated: true };
}

export function sendFollowUp(context, staffUser, request) {
  return runTransaction(context.pool, (client) =>
    storeFollowUp(context, client, staffUser, request)
  );
}

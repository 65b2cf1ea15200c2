import {
  DEFAULT_ALERT_DURATION_MS,
  getDefaultCleryCategory,
  isClosingKind,
} from '@quadlight/common/alerts.js';
import { applyModeLabel } from '@quadlight/common/modeLabels.js';
import { addDuration, HOUR_MS } from '@quadlight/common/time.js';
import { max as getLatestTime } from 'date-fns/max';

import { queueDelivery } from './delivery/service.js';
import { findAlert, insertAlert } from './queries.js';
import { requireThread } from './service.js';
import { countAudience } from '../channels/push/queries.js';
import { requireCampuses } from '../directory/campuses/service.js';
import { invalidateResource } from '../infrastructure/cache.js';
import { lockKey, pickFields } from '../infrastructure/database/rows.js';
import { ApiError } from '../infrastructure/errors.js';
import { publishEvent } from '../infrastructure/realtime/events.js';
import { recordAuditEntry } from '../records/audit/service.js';

const INHERITED_FIELDS = ['severity', 'mode', 'cleryCategory', 'campusIds', 'campusNames'];

/** Stores the alert that `buildFields()` resolves to, unless `id` was sent before. */
async function storeOnce(
  context,
  client,
  { request: { id, kind = 'alert' }, staffUser, buildFields }
) {
  await lockKey(client, `alert:${id}`);
  const existingAlert = await findAlert(client, id);
  if (existingAlert && existingAlert.kind !== kind) {
    throw new ApiError(409, 'already_exists', `id ${id} belongs to another alert`, { field: 'id' });
  }
  if (existingAlert) {
    return { record: existingAlert, isCreated: false };
  }

  const fields = applyModeLabel(await buildFields());
  if (fields.expiresAt <= fields.sentAt) {
    throw new ApiError(400, 'invalid_expiry', 'expiresAt is in the past', { field: 'expiresAt' });
  }
  const audienceSize = await countAudience(client, fields);
  const alert = await insertAlert(client, {
    ...fields,
    authorId: staffUser.id,
    authorName: staffUser.name,
    targetCount: audienceSize.targetCount,
  });
  await queueDelivery(context, client, alert, audienceSize);
  await recordAuditEntry(client, staffUser, {
    action: alert.parentId ? `alert.${alert.kind}` : 'alert.send',
    subjectId: id,
    summary: alert.title,
  });
  await publishEvent(client, { type: 'alert:new', id });
  await invalidateResource(client, 'alerts');
  return { record: alert, isCreated: true };
}

/** Sends `request`, a parsed alertSchema, in the transaction of `client`. */
export function sendAlert(context, client, staffUser, { allCampuses, ...request }) {
  async function buildFields() {
    const campuses = await requireCampuses(client, request.campusIds, 'campusIds');
    const sentAt = context.clock.getCurrentTime();
    const liveCategory = request.cleryCategory ?? getDefaultCleryCategory(request.severity);
    return {
      ...request,
      kind: 'alert',
      campusNames: allCampuses ? [] : campuses.map((campus) => campus.name),
      cleryCategory: request.mode === 'live' ? liveCategory : 'test',
      sentAt,
      expiresAt: request.expiresAt ?? addDuration(sentAt, DEFAULT_ALERT_DURATION_MS),
    };
  }

  return storeOnce(context, client, { request, staffUser, buildFields });
}

/** An update keeps its thread's expiry, but lasts long enough to be delivered and read. */
function getDefaultFollowUpExpiry(kind, sentAt, previousAlert) {
  return isClosingKind(kind)
    ? addDuration(sentAt, DEFAULT_ALERT_DURATION_MS)
    : getLatestTime([previousAlert.expiresAt, addDuration(sentAt, HOUR_MS)]);
}

/** Sends `request`, a parsed followUpSchema, to the thread of `alertId`. */
export function sendFollowUp(context, client, staffUser, { alertId, ...request }) {
  async function buildFields() {
    const { id: parentId } = await requireThread(client, alertId);
    await lockKey(client, `thread:${parentId}`);
    const { current } = await requireThread(client, parentId);
    if (isClosingKind(current.kind)) {
      throw new ApiError(409, 'alert_ended', `Alert ${parentId} was ended by ${current.kind}`);
    }
    // A thread stays in order even when the clocks of two servers differ.
    const sentAt = getLatestTime([context.clock.getCurrentTime(), addDuration(current.sentAt, 1)]);
    return {
      ...request,
      ...pickFields(current, INHERITED_FIELDS),
      parentId,
      sentAt,
      expiresAt: request.expiresAt ?? getDefaultFollowUpExpiry(request.kind, sentAt, current),
    };
  }

  return storeOnce(context, client, { request, staffUser, buildFields });
}

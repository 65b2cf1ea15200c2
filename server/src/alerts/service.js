import {
  getThreadStatus,
  groupAlertThreads,
  isAlertForCampuses,
  isClosingKind,
} from '@quadlight/common/alerts.js';

import { findAlert, listThreadAlerts } from './queries.js';
import { listTestDeviceTopics } from '../devices/enrollments/service.js';
import { loadCampuses } from '../directory/campuses/service.js';
import { pickFields } from '../infrastructure/database/rows.js';
import { requireRecord } from '../infrastructure/errors.js';
import { publishEvent } from '../infrastructure/realtime/events.js';
import { DEVICES_TOPIC, getCampusTopic, STAFF_TOPIC } from '../infrastructure/realtime/topics.js';

const PUBLIC_FIELDS = [
  'id',
  'parentId',
  'kind',
  'mode',
  'title',
  'body',
  'translations',
  'severity',
  'campusIds',
  'buildingId',
  'buildingName',
  'guideId',
  'sentAt',
  'expiresAt',
];

export function toPublicAlert(alert) {
  const isPhotoShown = alert.isPhotoWithdrawn === false;
  return {
    ...pickFields(alert, PUBLIC_FIELDS),
    photoUrl: isPhotoShown ? `/alert-photos/${alert.photoId}` : null,
    photoAltText: isPhotoShown ? alert.photoAltText : null,
  };
}

/** Resolves to the thread `{id, alerts, current}` of `alertId`, with that alert as `alert`. */
export async function requireThread(database, alertId) {
  const alert = requireRecord(await findAlert(database, alertId), 'Alert');
  const [thread] = groupAlertThreads(
    await listThreadAlerts(database, [alert.parentId ?? alert.id])
  );
  return { ...thread, alert };
}

/** Resolves to null once the alert has expired, or an all-clear or cancellation has followed it. */
export async function findDeliverableAlert({ pool, clock }, alertId) {
  const now = clock.getCurrentTime();
  const { alert, ...thread } = await requireThread(pool, alertId);
  const isCurrent = isClosingKind(alert.kind) || getThreadStatus(thread, now) === 'active';
  return isCurrent && alert.expiresAt > now ? alert : null;
}

function listAudienceTopics(database, { mode, campusIds }) {
  if (mode === 'test') {
    return listTestDeviceTopics(database);
  }
  return campusIds.length === 0 ? [DEVICES_TOPIC] : campusIds.map(getCampusTopic);
}

/** Makes every server process run forwardAlert once the transaction commits. */
export function publishAlert(client, id) {
  return publishEvent(client, { type: 'alert:new', id });
}

/** Only a phone knows whether it is on a campus of `alert` or holds its thread, so all get it. */
async function forwardToOtherCampuses(context, alert) {
  const otherTopics = (await loadCampuses(context))
    .filter((campus) => !isAlertForCampuses(alert, [campus.id]))
    .map((campus) => getCampusTopic(campus.id));
  const type = alert.parentId ? 'alert:followUp' : 'alert:otherCampus';
  context.hub.sendFrame(otherTopics, { type, data: toPublicAlert(alert) });
}

export async function forwardAlert(context, { id }) {
  const { pool, hub } = context;
  const alert = await findAlert(pool, id);
  const topics = [STAFF_TOPIC, ...(await listAudienceTopics(pool, alert))];
  hub.sendFrame(topics, { type: 'alert:new', data: toPublicAlert(alert) });
  if (alert.mode !== 'test' && (alert.parentId || alert.severity !== 'info')) {
    await forwardToOtherCampuses(context, alert);
  }
}

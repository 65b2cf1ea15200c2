import { addDuration, DAY_MS } from '@quadlight/common/time.js';

import {
  deleteUnusedPhotosBefore,
  findAlertPhoto,
  insertAlertPhoto,
  markPhotoWithdrawn,
} from './queries.js';
import { invalidateResource } from '../../infrastructure/cache.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { lockKey } from '../../infrastructure/database/rows.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { publishFrame } from '../../infrastructure/realtime/events.js';
import { DEVICES_TOPIC, STAFF_TOPIC } from '../../infrastructure/realtime/topics.js';
import { recordAuditEntry } from '../../records/audit/service.js';
import { sanitizePhoto } from '../../tips/photos.js';
import { findAlert } from '../queries.js';
import { requireThread, toPublicAlert } from '../service.js';

const UNUSED_PHOTO_LIFETIME_MS = 7 * DAY_MS;

export async function storeAlertPhoto({ pool, clock }, { id, bytes }) {
  const jpeg = await sanitizePhoto(bytes);
  const photo = await insertAlertPhoto(pool, { id, jpeg, createdAt: clock.getCurrentTime() });
  return { record: { id }, isCreated: Boolean(photo) };
}

export async function getStaffPhoto(database, id) {
  return requireRecord(await findAlertPhoto(database, id), 'Photo').jpeg;
}

/** A photo is public from the moment that its alert is sent until it is withdrawn. */
export async function getPublicPhoto(database, id) {
  const photo = await findAlertPhoto(database, id);
  return requireRecord(photo?.isSent && !photo.withdrawnAt && photo, 'Photo').jpeg;
}

/** Withdraws the photo of `alert`, if it shows one, in the transaction of `client`. */
export async function storePhotoWithdrawal({ clock }, client, staffUser, alert) {
  const { photoUrl } = toPublicAlert(alert);
  if (!photoUrl) {
    return;
  }
  await markPhotoWithdrawn(client, alert.photoId, clock.getCurrentTime());
  await recordAuditEntry(client, staffUser, {
    action: 'alert.withdrawPhoto',
    subjectId: alert.id,
    summary: alert.title,
    campusIds: alert.campusIds,
  });
  await invalidateResource(client, 'alerts');
  const frame = { type: 'alert:photoWithdrawn', data: { photoUrl } };
  await publishFrame(client, [DEVICES_TOPIC, STAFF_TOPIC], frame);
}

export function withdrawAlertPhoto(context, staffUser, alertId) {
  return runTransaction(context.pool, async (client) => {
    const { id: threadId } = await requireThread(client, alertId);
    await lockKey(client, `thread:${threadId}`);
    await storePhotoWithdrawal(context, client, staffUser, await findAlert(client, threadId));
  });
}

/** Deletes the photos of drafts that were never sent. */
export function deleteUnusedAlertPhotos({ pool, clock }) {
  const cutoffTime = addDuration(clock.getCurrentTime(), -UNUSED_PHOTO_LIFETIME_MS);
  return deleteUnusedPhotosBefore(pool, cutoffTime);
}

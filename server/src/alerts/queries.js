import { queryPage } from '../infrastructure/database/paging.js';
import { insertRow, queryRow, queryRows } from '../infrastructure/database/rows.js';

// An empty list means every campus, on the alert and in the filter $1.
const CAMPUS_CONDITION = `($1::text[] = '{}' OR campus_ids = '{}' OR campus_ids && $1)`;

/** Selects the rows that toPublicAlert takes. `is_photo_withdrawn` is null without a photo. */
export const SELECT_ALERTS = `
  SELECT alerts.*, (
    SELECT withdrawn_at IS NOT NULL FROM alert_photos WHERE alert_photos.id = alerts.photo_id
  ) AS is_photo_withdrawn
  FROM alerts`;

export function insertAlert(database, alert) {
  return insertRow(database, 'alerts', alert);
}

export function findAlert(database, id) {
  return queryRow(database, `${SELECT_ALERTS} WHERE id = $1`, [id]);
}

/** Returns the building `buildingId`, if it is on one of `campusIds` or that list is empty. */
export function findBuilding(database, { buildingId, campusIds }) {
  return queryRow(
    database,
    `SELECT id, name FROM map_points
     WHERE id = $1 AND type = 'building' AND ($2::text[] = '{}' OR campus_id = ANY($2))`,
    [buildingId, campusIds]
  );
}

export function findPublishedGuide(database, id) {
  return queryRow(database, 'SELECT id FROM guides WHERE id = $1 AND is_published', [id]);
}

/** Returns the originals with `threadIds` and their follow-ups, oldest first. */
export function listThreadAlerts(database, threadIds) {
  return queryRows(
    database,
    `${SELECT_ALERTS} WHERE id = ANY($1) OR parent_id = ANY($1) ORDER BY sent_at`,
    [threadIds]
  );
}

export function listPublicAlerts(database, campusIds, page) {
  const sql = `${SELECT_ALERTS} WHERE mode <> 'test' AND ${CAMPUS_CONDITION}`;
  return queryPage(database, { sql, parameters: [campusIds], timeColumn: 'sent_at', page });
}

/** Returns the public alerts of the threads that have an alert that expires after `now`. */
export function listUnexpiredThreadAlerts(database, campusIds, now) {
  return queryRows(
    database,
    `WITH threads AS (SELECT coalesce(parent_id, id) FROM alerts WHERE expires_at > $2)
     ${SELECT_ALERTS} WHERE mode <> 'test' AND ${CAMPUS_CONDITION}
       AND (id = ANY(array(TABLE threads)) OR parent_id = ANY(array(TABLE threads)))`,
    [campusIds, now]
  );
}

export function listTestAlerts(database, deviceId, page) {
  const sql = `
    ${SELECT_ALERTS} WHERE mode = 'test'
      AND sent_at >= (SELECT enrolled_at FROM test_devices WHERE device_id = $1)`;
  return queryPage(database, { sql, parameters: [deviceId], timeColumn: 'sent_at', page });
}

/** With `minExpiry`, returns only the originals whose thread has an alert that expires after it. */
export function listOriginalAlerts(database, { minExpiry, page }) {
  const sql = `
    SELECT id, sent_at FROM alerts WHERE parent_id IS NULL AND (
      $1::timestamptz IS NULL OR id IN (SELECT coalesce(parent_id, id) FROM alerts WHERE expires_at > $1)
    )`;
  return queryPage(database, { sql, parameters: [minExpiry], timeColumn: 'sent_at', page });
}

export function listAlertsInPeriod(database, campusIds, { startTime, endTime }) {
  return queryRows(
    database,
    `SELECT * FROM alerts WHERE ${CAMPUS_CONDITION} AND sent_at >= $2 AND sent_at < $3
     ORDER BY sent_at`,
    [campusIds, startTime ?? '-infinity', endTime ?? 'infinity']
  );
}

import { queryPage } from '../infrastructure/database/paging.js';
import { findRow, insertRow, queryRows } from '../infrastructure/database/rows.js';

// An empty list means every campus, on the alert and in the filter $1.
const CAMPUS_CONDITION = `($1::text[] = '{}' OR campus_ids = '{}' OR campus_ids && $1)`;

export function insertAlert(database, alert) {
  return insertRow(database, 'alerts', alert);
}

export function findAlert(database, id) {
  return findRow(database, 'alerts', id);
}

/** Returns the originals with `threadIds` and their follow-ups, oldest first. */
export function listThreadAlerts(database, threadIds) {
  return queryRows(
    database,
    'SELECT * FROM alerts WHERE id = ANY($1) OR parent_id = ANY($1) ORDER BY sent_at',
    [threadIds]
  );
}

export function listPublicAlerts(database, campusIds, page) {
  const sql = `SELECT * FROM alerts WHERE mode <> 'test' AND ${CAMPUS_CONDITION}`;
  return queryPage(database, { sql, parameters: [campusIds], timeColumn: 'sent_at', page });
}

export function listTestAlerts(database, deviceId, page) {
  const sql = `
    SELECT * FROM alerts WHERE mode = 'test'
      AND sent_at >= (SELECT enrolled_at FROM test_devices WHERE device_id = $1)`;
  return queryPage(database, { sql, parameters: [deviceId], timeColumn: 'sent_at', page });
}

/** Returns the originals whose thread has an alert that expires after `minExpiry`. */
export function listOriginalAlerts(database, { minExpiry = '-infinity', page }) {
  const sql = `
    SELECT * FROM alerts
    WHERE id IN (SELECT coalesce(parent_id, id) FROM alerts WHERE expires_at > $1)`;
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

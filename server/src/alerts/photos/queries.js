import { runQuery } from '../../infrastructure/database/pool.js';
import { insertRow, queryRow, updateRow } from '../../infrastructure/database/rows.js';

export function insertAlertPhoto(database, photo) {
  return insertRow(database, 'alert_photos', photo);
}

export function findAlertPhoto(database, id) {
  return queryRow(
    database,
    `SELECT *, EXISTS (SELECT FROM alerts WHERE photo_id = $1) AS is_sent
     FROM alert_photos WHERE id = $1`,
    [id]
  );
}

export function markPhotoWithdrawn(database, id, withdrawnAt) {
  return updateRow(database, 'alert_photos', id, { withdrawnAt });
}

export function deleteUnusedPhotosBefore(database, cutoffTime) {
  return runQuery(
    database,
    `DELETE FROM alert_photos WHERE created_at <= $1
       AND NOT EXISTS (SELECT FROM alerts WHERE photo_id = alert_photos.id)
       AND NOT EXISTS (
         SELECT FROM scheduled_alerts
         WHERE status IN ('pending', 'missed') AND request ->> 'photoId' = alert_photos.id::text
       )`,
    [cutoffTime]
  );
}

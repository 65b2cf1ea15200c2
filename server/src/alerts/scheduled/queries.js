import { findRow, insertRow, queryRows, updateRow } from '../../infrastructure/database/rows.js';

export function insertScheduledAlert(database, scheduledAlert) {
  return insertRow(database, 'scheduled_alerts', scheduledAlert);
}

export function findScheduledAlert(database, id) {
  return findRow(database, 'scheduled_alerts', id);
}

export function updateScheduledAlert(database, id, changes) {
  return updateRow(database, 'scheduled_alerts', id, changes);
}

export function listUnsentAlerts(database) {
  return queryRows(
    database,
    "SELECT * FROM scheduled_alerts WHERE status IN ('pending', 'missed') ORDER BY send_at, id"
  );
}

export function listDueAlerts(database, now) {
  return queryRows(
    database,
    "SELECT id, revision FROM scheduled_alerts WHERE status = 'pending' AND send_at <= $1 ORDER BY send_at",
    [now]
  );
}

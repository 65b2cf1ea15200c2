import {
  deleteRow,
  findRow,
  insertRow,
  queryRows,
  updateRow,
} from '../../infrastructure/database/rows.js';

export function listRecipients(database, deviceId) {
  const sql = 'SELECT * FROM recipients WHERE device_id = $1 ORDER BY name, id';
  return queryRows(database, sql, [deviceId]);
}

export function findRecipient(database, id) {
  return findRow(database, 'recipients', id);
}

export function insertRecipient(database, recipient) {
  return insertRow(database, 'recipients', recipient);
}

export function updateRecipient(database, id, changes) {
  return updateRow(database, 'recipients', id, changes);
}

export function deleteRecipient(database, id) {
  return deleteRow(database, 'recipients', id);
}

export function listShareEvents(database, deviceId) {
  const sql = 'SELECT * FROM share_events WHERE device_id = $1 ORDER BY created_at DESC';
  return queryRows(database, sql, [deviceId]);
}

export function findShareEvent(database, id) {
  return findRow(database, 'share_events', id);
}

export function insertShareEvent(database, shareEvent) {
  return insertRow(database, 'share_events', shareEvent);
}

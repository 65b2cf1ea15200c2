import { findRow, insertRow } from '../../infrastructure/database/rows.js';

/** Returns undefined if an entry has the same `id`. */
export function insertLogEntry(database, entry) {
  return insertRow(database, 'incident_log_entries', entry);
}

export function findLogEntry(database, id) {
  return findRow(database, 'incident_log_entries', id);
}

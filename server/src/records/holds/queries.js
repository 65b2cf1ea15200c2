import { deleteRow, findRow, insertRow, lockKey } from '../../infrastructure/database/rows.js';

/** Makes a new hold and a deletion by retention run in turn, so that the deletion sees the hold. */
export function lockHolds(client) {
  return lockKey(client, 'record_holds');
}

export function findHold(database, id) {
  return findRow(database, 'record_holds', id);
}

export function insertHold(database, hold) {
  return insertRow(database, 'record_holds', hold);
}

export function deleteHold(database, id) {
  return deleteRow(database, 'record_holds', id);
}

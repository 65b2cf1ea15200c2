import {
  findRow,
  insertRow,
  queryRow,
  queryRows,
  updateRow,
} from '../../infrastructure/database/rows.js';

export function findResponder(database, id) {
  return findRow(database, 'responders', id);
}

export function findResponderByToken(database, token) {
  return queryRow(database, 'SELECT * FROM responders WHERE token = $1', [token]);
}

export function insertResponder(database, responder) {
  return insertRow(database, 'responders', responder);
}

export function updateResponder(database, id, changes) {
  return updateRow(database, 'responders', id, changes);
}

/** Returns the request's responders without `endedAt`, oldest first. */
export function listResponders(database, helpRequestId) {
  return queryRows(
    database,
    'SELECT * FROM responders WHERE help_request_id = $1 AND ended_at IS NULL ORDER BY created_at, id',
    [helpRequestId]
  );
}

export function listExpiredResponders(database, now) {
  return queryRows(
    database,
    `SELECT responders.* FROM responders JOIN help_requests ON help_requests.id = help_request_id
     WHERE closed_at IS NULL AND responders.ended_at IS NULL AND expires_at <= $1`,
    [now]
  );
}

import { runQuery } from '../../infrastructure/database/pool.js';
import {
  deleteRow,
  insertRow,
  queryRow,
  queryRows,
  updateRow,
} from '../../infrastructure/database/rows.js';

export function updateTotpCounter(database, staffUserId, totpLastCounter) {
  return updateRow(database, 'staff_users', staffUserId, { totpLastCounter });
}

export function updateRecoveryCodes(database, staffUserId, recoveryCodeHashes) {
  return updateRow(database, 'staff_users', staffUserId, { recoveryCodeHashes });
}

/** Returns undefined when the account was disabled, or its password changed, since it was read. */
export function lockCredentials(client, { id, passwordHash }) {
  return queryRow(
    client,
    `SELECT * FROM staff_users WHERE id = $1 AND password_hash = $2 AND NOT is_disabled
     FOR NO KEY UPDATE`,
    [id, passwordHash]
  );
}

export async function consumeRecoveryCode(database, staffUserId, codeHash) {
  const { rowCount } = await runQuery(
    database,
    `UPDATE staff_users SET recovery_code_hashes = array_remove(recovery_code_hashes, $2)
     WHERE id = $1 AND $2 = ANY(recovery_code_hashes)`,
    [staffUserId, codeHash]
  );
  return rowCount > 0;
}

export function insertSession(database, session) {
  return insertRow(database, 'staff_sessions', session);
}

export function findSessionUser(database, tokenHash, now) {
  return queryRow(
    database,
    `SELECT staff_users.id, email, name, role, session.id AS session_id, expires_at
     FROM staff_sessions AS session JOIN staff_users ON staff_users.id = staff_user_id
     WHERE token_hash = $1 AND expires_at > $2 AND NOT is_disabled`,
    [tokenHash, now]
  );
}

/** Returns the sessions among `sessionIds` that still exist. */
export function extendSessions(database, sessionIds, expiresAt) {
  return queryRows(
    database,
    'UPDATE staff_sessions SET expires_at = greatest(expires_at, $2) WHERE id = ANY($1) RETURNING id',
    [sessionIds, expiresAt]
  );
}

export function deleteSession(database, id) {
  return deleteRow(database, 'staff_sessions', id);
}

export function listSessions(database, staffUserId) {
  return queryRows(database, 'SELECT id FROM staff_sessions WHERE staff_user_id = $1', [
    staffUserId,
  ]);
}

export function listKnownBrowsers(database, tokenHashes, now) {
  return queryRows(
    database,
    `SELECT token_hash, array_agg(email) AS emails
     FROM known_browsers JOIN staff_users ON staff_users.id = staff_user_id
     WHERE token_hash = ANY($1) AND expires_at > $2 GROUP BY token_hash`,
    [tokenHashes, now]
  );
}

/** Also deletes the other browsers that have expired by `now`. */
export function upsertKnownBrowser(database, { tokenHash, staffUserId, expiresAt, now }) {
  return runQuery(
    database,
    `WITH expired AS (DELETE FROM known_browsers WHERE expires_at <= $4 AND token_hash <> $1)
     INSERT INTO known_browsers (token_hash, staff_user_id, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (token_hash, staff_user_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [tokenHash, staffUserId, expiresAt, now]
  );
}

import { runQuery } from '../database/pool.js';
import { insertRow, queryRow, updateRow } from '../database/rows.js';

export function insertAccountLink(database, link) {
  return insertRow(database, 'account_links', link);
}

export function updateMailTokenHash(database, id, mailTokenHash) {
  return updateRow(database, 'account_links', id, { mailTokenHash });
}

export function lockAccountLink(database, tokenHash, now) {
  return queryRow(
    database,
    `SELECT staff_user_id, link.totp_secret, email, name
     FROM account_links AS link JOIN staff_users ON staff_users.id = staff_user_id
     WHERE $1 IN (token_hash, mail_token_hash) AND expires_at > $2 AND NOT is_disabled
     FOR UPDATE OF link`,
    [tokenHash, now]
  );
}

export function deleteAccountLinks(database, staffUserId) {
  return runQuery(database, 'DELETE FROM account_links WHERE staff_user_id = $1', [staffUserId]);
}

export function updateCredentials(database, staffUserId, credentials) {
  return updateRow(database, 'staff_users', staffUserId, credentials);
}

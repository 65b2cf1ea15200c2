import { runQuery } from '../../infrastructure/database/pool.js';
import { insertRow, queryRow, queryRows, updateRow } from '../../infrastructure/database/rows.js';

export function insertAccountLink(database, link) {
  return insertRow(database, 'account_links', link);
}

/** Inserts nothing when the link was redeemed or revoked. */
export function insertMailToken(database, linkId, tokenHash) {
  return runQuery(
    database,
    `INSERT INTO account_link_mail_tokens (account_link_id, token_hash)
     SELECT id, $2 FROM account_links WHERE id = $1`,
    [linkId, tokenHash]
  );
}

/** Returns the state of the mail of each account's newest unexpired link. */
export function listLinkMails(database, now) {
  return queryRows(
    database,
    `SELECT DISTINCT ON (staff_user_id) staff_user_id, coalesce(state, 'waiting') AS state, error
     FROM account_links LEFT JOIN mail_deliveries USING (id)
     WHERE expires_at > $1 ORDER BY staff_user_id, expires_at DESC`,
    [now]
  );
}

export function lockAccountLink(database, tokenHash, now) {
  return queryRow(
    database,
    `SELECT staff_user_id, link.totp_secret, email, name
     FROM account_links AS link JOIN staff_users ON staff_users.id = staff_user_id
     WHERE expires_at > $2 AND NOT is_disabled AND (
       link.token_hash = $1
       OR link.id = (SELECT account_link_id FROM account_link_mail_tokens WHERE token_hash = $1)
     )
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

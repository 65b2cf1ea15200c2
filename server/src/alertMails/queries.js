import { findRow, queryRows } from '../database/rows.js';

export function insertAlertMails(database, alertId, addresses) {
  return queryRows(
    database,
    'INSERT INTO alert_mails (alert_id, address) SELECT $1, unnest($2::text[]) RETURNING id',
    [alertId, addresses]
  );
}

export function findAlertMail(database, id) {
  return findRow(database, 'alert_mails', id);
}

import { findRow, queryRows } from '../../infrastructure/database/rows.js';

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

/** Returns `{id, mails}` for each of `alertIds`. */
export function listMailResults(database, alertIds) {
  return queryRows(
    database,
    `SELECT alerts.id, ARRAY(
       SELECT json_build_object('address', address, 'state', coalesce(state, 'waiting'), 'error', error)
       FROM alert_mails LEFT JOIN mail_deliveries USING (id)
       WHERE alert_id = alerts.id ORDER BY address
     ) AS mails
     FROM alerts WHERE alerts.id = ANY($1)`,
    [alertIds]
  );
}

import { runQuery } from '../../infrastructure/database/pool.js';
import { queryRow, updateRow } from '../../infrastructure/database/rows.js';

/** Returns the delivery, which the first attempt creates. */
export function recordAttemptStart(database, id, now) {
  return queryRow(
    database,
    `INSERT INTO mail_deliveries (id, created_at, attempted_at) VALUES ($1, $2, $2)
     ON CONFLICT (id) DO UPDATE SET attempted_at = $2 RETURNING *`,
    [id, now]
  );
}

export function updateDelivery(database, id, changes) {
  return updateRow(database, 'mail_deliveries', id, changes);
}

/** Keeps the deliveries of alerts, which are part of the Clery record. */
export function deleteDeliveriesBefore(database, cutoffTime) {
  return runQuery(
    database,
    'DELETE FROM mail_deliveries WHERE created_at <= $1 AND id NOT IN (SELECT id FROM alert_mails)',
    [cutoffTime]
  );
}

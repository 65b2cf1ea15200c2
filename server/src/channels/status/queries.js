import { runQuery } from '../../infrastructure/database/pool.js';
import { insertRow, queryRow } from '../../infrastructure/database/rows.js';

export function insertFailingCheck(database, check) {
  return insertRow(database, 'failing_checks', check);
}

export function deleteFailingCheck(database, { channel, operation }) {
  return runQuery(database, 'DELETE FROM failing_checks WHERE channel = $1 AND operation = $2', [
    channel,
    operation,
  ]);
}

export async function hasWaitingMail(database, minAttemptedAt) {
  const { rowCount } = await runQuery(
    database,
    "SELECT FROM mail_deliveries WHERE state = 'waiting' AND attempted_at >= $1 LIMIT 1",
    [minAttemptedAt]
  );
  return rowCount > 0;
}

export function findStatus(database) {
  return queryRow(
    database,
    `SELECT EXISTS (SELECT FROM failing_checks WHERE channel = 'push') AS is_push_failing,
       EXISTS (SELECT FROM failing_checks WHERE channel = 'mail') AS is_mail_failing,
       ARRAY(SELECT label FROM duty_device_states WHERE problem IS NOT NULL ORDER BY label)
         AS unreachable_duty_device_labels,
       (SELECT count(*)::int FROM tips WHERE status = 'received') AS new_tip_count`
  );
}

import { runQuery } from '../../infrastructure/database/pool.js';

/** Locks in the order of the ids, so that two bulk actions cannot deadlock. */
export function lockHelpRequests(client, ids) {
  const sql = 'SELECT FROM help_requests WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE';
  return runQuery(client, sql, [ids]);
}

/** A cancelled request stays in the queue. */
export function updateToAcknowledged(database, ids, { staffName, now }) {
  return runQuery(
    database,
    `WITH updated AS (
       UPDATE help_requests
       SET state = CASE WHEN ended_at IS NULL THEN 'acknowledged' ELSE state END,
         acknowledged_by = $2, acknowledged_at = $3, escalation_due_at = NULL
       WHERE id = ANY($1) RETURNING id, state
     )
     INSERT INTO help_request_events (help_request_id, type, staff_name, created_at)
     SELECT id, CASE state WHEN 'cancelled' THEN 'cancellationSeen' ELSE 'acknowledged' END, $2, $3
     FROM updated`,
    [ids, staffName, now]
  );
}

export function updateToResolved(database, ids, { staffName, now, outcome, note }) {
  return runQuery(
    database,
    `WITH updated AS (
       UPDATE help_requests
       SET state = CASE WHEN ended_at IS NULL THEN 'resolved' ELSE state END,
         ended_at = coalesce(ended_at, $3), closed_at = $3, outcome = $4,
         tracking_ends_at = NULL, escalation_due_at = NULL
       WHERE id = ANY($1) RETURNING id
     )
     INSERT INTO help_request_events (help_request_id, type, staff_name, created_at, details)
     SELECT id, 'resolved', $2, $3, $5 FROM updated`,
    [ids, staffName, now, outcome, { outcome, note }]
  );
}

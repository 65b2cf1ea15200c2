import { ANONYMOUS_TIP_PERIOD_MS } from '@quadlight/common/tips.js';

import { queryRow, updateRow } from '../../infrastructure/database/rows.js';

/** Locks and returns the digest row, or undefined if a digest was queued after `maxLastDigestAt`. */
export function lockDigestState(client, maxLastDigestAt) {
  return queryRow(client, 'SELECT id FROM escalation_state WHERE last_digest_at <= $1 FOR UPDATE', [
    maxLastDigestAt,
  ]);
}

export function updateLastDigestTime(client, lastDigestAt) {
  return updateRow(client, 'escalation_state', true, { lastDigestAt });
}

/** Marks the due scheduled alerts, chats and tips as escalated, and returns their counts. */
export function claimDueItems(client, now) {
  return queryRow(
    client,
    `WITH missed_alerts AS (
       UPDATE scheduled_alerts SET needs_escalation = false
       WHERE status = 'missed' AND needs_escalation RETURNING id
     ), due_chats AS (
       UPDATE conversations SET needs_escalation = false WHERE needs_escalation RETURNING id
     ), due_tips AS (
       -- An anonymous tip waits for the end of its period, or the digest's time would give its own.
       UPDATE tips SET needs_escalation = false
       WHERE needs_escalation
         AND (NOT anonymous OR created_at + interval '${ANONYMOUS_TIP_PERIOD_MS} ms' <= $1)
       RETURNING id
     )
     SELECT (SELECT count(*)::int FROM missed_alerts) AS missed_alert_count,
       (SELECT count(*)::int FROM due_chats) AS chat_count,
       (SELECT count(*)::int FROM due_tips) AS tip_count`,
    [now]
  );
}

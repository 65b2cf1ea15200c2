import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@quadlight/common/helpRequests.js';

import { runQuery } from '../../infrastructure/database/pool.js';
import { findRow, queryRows } from '../../infrastructure/database/rows.js';

const TIMELINES = [
  { table: 'help_requests', eventTable: 'help_request_events', foreignKey: 'help_request_id' },
  { table: 'walks', eventTable: 'walk_events', foreignKey: 'walk_id' },
];

// The alarm of a muted help request starts when the mute ends. That of a tip has neither its id nor
// its campus, so that no page can be linked to an anonymous tip.
const SELECT_MEMBER_ALARMS = `
  SELECT 'helpRequest' AS type, id, ARRAY[campus_id] AS campus_ids, lat, lng, accuracy_m,
    greatest(escalation_due_at - $2 * interval '1 ms', muted_until) AS started_at
  FROM help_requests
  WHERE escalation_due_at IS NOT NULL AND acknowledged_at IS NULL AND closed_at IS NULL
    AND coalesce(muted_until <= $1, true)
  UNION ALL
  SELECT 'walk', id, ARRAY[campus_id], NULL, NULL, NULL, flagged_at
  FROM walks WHERE flagged_at IS NOT NULL AND acknowledged_at IS NULL
  UNION ALL
  SELECT 'chat', id, ARRAY[campus_id], NULL, NULL, NULL, alarmed_at
  FROM conversations WHERE alarmed_at IS NOT NULL
  UNION ALL
  SELECT 'tip', NULL, '{}', NULL, NULL, NULL, alarmed_at FROM tips WHERE alarmed_at IS NOT NULL`;

/** Returns the oldest `limit` alarms, or all if it is null. */
export function listMemberAlarms(database, now, limit) {
  const sql = `${SELECT_MEMBER_ALARMS} ORDER BY started_at LIMIT $3`;
  return queryRows(database, sql, [now, ACKNOWLEDGEMENT_TIMEOUT_MS, limit]);
}

/** Like listLatestPages for every recipient, without `alarmKeys`, which can be thousands. */
export function listPageTimes(database) {
  return queryRows(database, 'SELECT recipient_id, queued_at FROM latest_pages');
}

export function listLatestPages(database, recipientIds) {
  const sql = 'SELECT * FROM latest_pages WHERE recipient_id = ANY($1)';
  return queryRows(database, sql, [recipientIds]);
}

/** Resolves to undefined once a later page to the same recipient has replaced page `id`. */
export function findLatestPage(database, id) {
  return findRow(database, 'latest_pages', id);
}

export function replaceLatestPage(client, { recipientId, id, alarmKeys, queuedAt }) {
  return runQuery(
    client,
    `INSERT INTO latest_pages (recipient_id, id, alarm_keys, queued_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (recipient_id) DO UPDATE SET id = $2, alarm_keys = $3, queued_at = $4`,
    [recipientId, id, JSON.stringify(alarmKeys), queuedAt]
  );
}

/** An event's id derives from `pageId`, so a job that runs again adds no second event. */
export async function insertPageEvents(database, recordIds, { pageId, type, details, createdAt }) {
  for (const { table, eventTable, foreignKey } of TIMELINES) {
    await runQuery(
      database,
      `INSERT INTO ${eventTable} (id, ${foreignKey}, type, details, created_at)
       SELECT left(encode(sha256(uuid_send($2) || uuid_send(id)), 'hex'), 32)::uuid, id, $3, $4, $5
       FROM ${table} WHERE id = ANY($1) ORDER BY id FOR KEY SHARE
       ON CONFLICT DO NOTHING`,
      [recordIds, pageId, type, details, createdAt]
    );
  }
}

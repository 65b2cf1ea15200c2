// The feed has no table of its own: each source is a query over the records of the incident $1.
import { queryPage } from '../../infrastructure/database/paging.js';
import { runQuery } from '../../infrastructure/database/pool.js';
import { queryRow, queryRows } from '../../infrastructure/database/rows.js';

// The after-action record has the other types too, of which one bulk action can add a thousand.
const LIVE_EVENT_TYPES = `(
  'requested', 'repeated', 'updated', 'cancelled', 'deviceDeleted', 'noted',
  'responderAssigned', 'responderPushFailed', 'enRoute', 'onScene', 'responderRevoked'
)`;

const INCIDENT_REQUESTS = `(
  SELECT id AS help_request_id, conversation_id, lat, lng, accuracy_m, room, room_origin_name,
    is_hurt, closed_at IS NULL AND device_id IS NOT NULL AS can_reply,
    (SELECT language FROM devices WHERE devices.id = device_id) AS member_language
  FROM help_requests WHERE id IN (SELECT list_incident_requests($1))
) AS request`;

const MESSAGE_COLUMNS = `
  messages.id, sent_at AS created_at, body, sender, sender = 'user' AND read_at IS NULL AS is_unread,
  (SELECT name FROM staff_users WHERE id = staff_user_id) AS staff_name`;

const SELECT_EVENTS = `
  SELECT id, sequence_number, created_at, type, details, staff_name, request.*
  FROM help_request_events JOIN ${INCIDENT_REQUESTS} USING (help_request_id)`;

const SELECT_TIPS = `
  SELECT id, created_at, ref_code, category, description, anonymous, has_photo, lat, lng,
    NOT is_read AND status = 'received' AS is_unread
  FROM tips WHERE id IN (SELECT list_incident_tips($1))`;

const SQL_BY_SOURCE = {
  events: SELECT_EVENTS,
  liveEvents: `${SELECT_EVENTS} WHERE type IN ${LIVE_EVENT_TYPES}`,
  helpMessages: `
    SELECT ${MESSAGE_COLUMNS}, request.*
    FROM messages JOIN ${INCIDENT_REQUESTS} USING (conversation_id) WHERE group_message_id IS NULL`,
  chatMessages: `
    SELECT ${MESSAGE_COLUMNS}, conversation_id, room,
      coalesce(building_id::text, 'noPosition') AS area_id,
      (SELECT language FROM devices WHERE devices.id = chat.device_id) AS member_language
    FROM messages JOIN conversations AS chat ON chat.id = conversation_id
      LEFT JOIN check_ins
        ON alert_id = $1 AND check_ins.device_id = chat.device_id AND check_ins.status = 'sheltering'
    WHERE messages.id IN (SELECT list_incident_chat_messages($1)) AND group_message_id IS NULL`,
  // One that was sent from the incident page is a log entry.
  groupMessages: `
    SELECT group_message_id AS id, min(sent_at) AS created_at, 'message' AS type, name AS staff_name,
      mode() WITHIN GROUP (ORDER BY body) AS body, count(*)::int AS subject_count
    FROM messages JOIN ${INCIDENT_REQUESTS} USING (conversation_id)
      JOIN staff_users ON staff_users.id = staff_user_id
    WHERE group_message_id IS NOT NULL
      AND group_message_id NOT IN (SELECT id FROM incident_log_entries WHERE alert_id = $1)
    GROUP BY group_message_id, name`,
  tips: SELECT_TIPS,
  pinnedTips: `SELECT *, true AS is_pinned FROM (${SELECT_TIPS}) AS tip WHERE anonymous AND is_unread`,
  unpinnedTips: `SELECT * FROM (${SELECT_TIPS}) AS tip WHERE NOT (anonymous AND is_unread)`,
  alerts: `
    SELECT id, sent_at AS created_at, kind, title, body, author_name AS staff_name,
      building_id::text AS area_id, building_name AS area_name
    FROM alerts WHERE id = $1 OR parent_id = $1`,
  rollCalls: 'SELECT *, asked_at AS created_at FROM roll_calls WHERE alert_id = $1',
  logEntries: 'SELECT * FROM incident_log_entries WHERE alert_id = $1',
};

/** Returns rows newest first. `match`, a `{column, values}`, keeps those whose column has one of the values. */
export function listSourceRows(database, incidentId, source, { isUnread, match, page } = {}) {
  const conditions = ['true', isUnread && 'is_unread', match && `${match.column} = ANY($2)`];
  return queryPage(database, {
    sql: `SELECT * FROM (${SQL_BY_SOURCE[source]}) AS source WHERE ${conditions.filter(Boolean).join(' AND ')}`,
    parameters: match ? [incidentId, match.values] : [incidentId],
    timeColumn: 'created_at',
    page,
  });
}

export async function countUnreadEntries(database, incidentId) {
  const counts = ['helpMessages', 'chatMessages', 'tips'].map(
    (source) => `(SELECT count(*)::int FROM (${SQL_BY_SOURCE[source]}) AS source WHERE is_unread)`
  );
  const row = await queryRow(database, `SELECT ${counts.join(' + ')} AS unread_count`, [
    incidentId,
  ]);
  return row.unreadCount;
}

/** Returns the positions of the incident's help requests and tips. */
export function listRecordPositions(database, incidentId) {
  return queryRows(
    database,
    `SELECT id, lat, lng, accuracy_m FROM help_requests WHERE id IN (SELECT list_incident_requests($1))
     UNION ALL
     SELECT id, lat, lng, NULL FROM tips WHERE id IN (SELECT list_incident_tips($1))`,
    [incidentId]
  );
}

export function markTipsRead(database, ids) {
  return runQuery(database, 'UPDATE tips SET is_read = true WHERE id = ANY($1) AND NOT is_read', [
    ids,
  ]);
}

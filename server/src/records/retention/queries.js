import { runQuery } from '../../infrastructure/database/pool.js';
import { queryRow } from '../../infrastructure/database/rows.js';

// A shortened period can expire more rows than one statement deletes within the query timeout.
export const DELETION_BATCH_SIZE = 1000;
const BATCH_CLAUSE = `LIMIT ${DELETION_BATCH_SIZE}`;

function excludeHeld(idColumn) {
  return `NOT EXISTS (SELECT FROM held_records WHERE held_records.id = ${idColumn})`;
}

// In this file's statements, $1 is the cutoff time.
const SELECT_EXPIRED_TIPS = `
  SELECT id FROM tips WHERE closed_at <= $1 AND ${excludeHeld('tips.id')}`;

const SELECT_EXPIRED_CHAT_MESSAGES = `
  SELECT messages.id FROM messages JOIN conversations ON conversations.id = conversation_id
  WHERE device_id IS NOT NULL AND sent_at <= $1 AND waiting_since IS NULL
    AND ${excludeHeld('conversations.id')}`;

const SELECT_EXPIRED_HELP_CONVERSATIONS = `
  SELECT conversation_id FROM help_requests
  WHERE closed_at <= $1 AND ${excludeHeld('help_requests.id')}`;

// All of an alert's answers go together, because the count of a room depends on each of them.
const REPLACE_CHECK_INS_BY_TOTALS = `
  WITH activity AS (
    SELECT alert_id, answered_at AS time FROM check_ins
    UNION ALL
    SELECT alert_id, asked_at FROM roll_calls
    WHERE alert_id NOT IN (SELECT alert_id FROM check_in_totals)
  ), expired AS (
    SELECT alert_id FROM activity GROUP BY alert_id
    HAVING max(time) <= $1 AND ${excludeHeld('activity.alert_id')}
  ), totals AS (
    INSERT INTO check_in_totals
    SELECT alert_id, status, building_id, max(building_name), sum(device_count), sum(person_count)
    FROM check_in_counts WHERE alert_id = ANY(ARRAY(TABLE expired))
    GROUP BY alert_id, status, building_id
  )
  DELETE FROM check_ins WHERE alert_id IN (TABLE expired)`;

// A record on hold, a flagged walk and an unanswered chat are kept, but walk points are deleted even
// then.
const DELETE_STATEMENTS = {
  walkPoints: 'DELETE FROM walk_points USING walks WHERE walks.id = walk_id AND ended_at <= $1',
  walks: `
    DELETE FROM walks WHERE ended_at <= $1 AND flagged_at IS NULL AND ${excludeHeld('walks.id')}`,
  shareEvents: 'DELETE FROM share_events WHERE created_at <= $1',
  alertReceipts:
    'DELETE FROM alert_receipts USING alerts WHERE alerts.id = alert_id AND sent_at <= $1',
  checkIns: REPLACE_CHECK_INS_BY_TOTALS,
  chatMessages: `
    DELETE FROM messages WHERE id IN (${SELECT_EXPIRED_CHAT_MESSAGES} ${BATCH_CLAUSE})`,
  // FOR UPDATE checks a tip again if a dispatcher is reopening it.
  tips: `DELETE FROM tips WHERE id IN (${SELECT_EXPIRED_TIPS} ${BATCH_CLAUSE} FOR UPDATE)`,
  deletedTips: `
    DELETE FROM deleted_tips WHERE deleted_at <= $1 AND ${excludeHeld('deleted_tips.id')}`,
  helpRequestPoints: `
    DELETE FROM help_request_points USING help_requests
    WHERE help_requests.id = help_request_id AND closed_at <= $1
      AND ${excludeHeld('help_requests.id')}`,
  // Deleting the conversation cascades to its request, messages and timeline.
  helpRequests: `
    DELETE FROM conversations WHERE id IN (${SELECT_EXPIRED_HELP_CONVERSATIONS} ${BATCH_CLAUSE})`,
  incidentLogEntries: `
    DELETE FROM incident_log_entries WHERE created_at <= $1 AND ${excludeHeld('alert_id')}`,
  auditEntries: 'DELETE FROM audit_entries WHERE created_at <= $1',
  quietTimes: 'UPDATE devices SET quiet_until = NULL WHERE quiet_until <= $1',
  sessions: 'DELETE FROM staff_sessions WHERE expires_at <= $1',
  accountLinks: 'DELETE FROM account_links WHERE expires_at <= $1',
  enrollmentCodes: 'DELETE FROM test_devices WHERE device_id IS NULL AND code_expires_at <= $1',
  dutyCodes: 'DELETE FROM duty_devices WHERE enrolled_at IS NULL AND code_expires_at <= $1',
};

export function deleteRecordsBefore(database, recordType, cutoffTime) {
  return runQuery(database, DELETE_STATEMENTS[recordType], [cutoffTime]);
}

async function countRows(database, sql, cutoffTime) {
  const countSql = `SELECT count(*)::int AS row_count FROM (${sql}) AS expired`;
  return (await queryRow(database, countSql, [cutoffTime])).rowCount;
}

export async function countRecordsBefore(database, { tips, chatMessages, helpRequests }) {
  return {
    tipCount: await countRows(database, SELECT_EXPIRED_TIPS, tips),
    chatMessageCount: await countRows(database, SELECT_EXPIRED_CHAT_MESSAGES, chatMessages),
    helpRequestCount: await countRows(database, SELECT_EXPIRED_HELP_CONVERSATIONS, helpRequests),
  };
}

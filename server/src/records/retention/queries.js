import { runQuery } from '../../infrastructure/database/pool.js';

// $1 is the cutoff time. A flagged walk or an unanswered chat is kept, but walk points are deleted
// even then.
const DELETE_STATEMENTS = {
  walkPoints: 'DELETE FROM walk_points USING walks WHERE walks.id = walk_id AND ended_at <= $1',
  walks: 'DELETE FROM walks WHERE ended_at <= $1 AND flagged_at IS NULL',
  shareEvents: 'DELETE FROM share_events WHERE created_at <= $1',
  alertReceipts: `
    WITH deleted AS (
      DELETE FROM alert_receipts USING alerts WHERE alerts.id = alert_id AND sent_at <= $1
      RETURNING alert_id
    )
    INSERT INTO alert_receipt_totals SELECT alert_id, count(*) FROM deleted GROUP BY alert_id
    ON CONFLICT DO NOTHING`,
  chatMessages: `
    DELETE FROM messages USING conversations
    WHERE conversations.id = conversation_id AND device_id IS NOT NULL AND sent_at <= $1
      AND waiting_since IS NULL`,
  tips: 'DELETE FROM tips WHERE closed_at <= $1',
  // Deleting the conversation cascades to its request, messages and timeline.
  helpRequests: `
    DELETE FROM conversations USING help_requests
    WHERE conversations.id = conversation_id AND closed_at <= $1`,
  auditEntries: 'DELETE FROM audit_entries WHERE created_at <= $1',
  quietTimes: 'UPDATE devices SET quiet_until = NULL WHERE quiet_until <= $1',
  sessions: 'DELETE FROM staff_sessions WHERE expires_at <= $1',
  accountLinks: 'DELETE FROM account_links WHERE expires_at <= $1',
  enrollmentCodes: 'DELETE FROM test_devices WHERE device_id IS NULL AND code_expires_at <= $1',
};

export function deleteRecordsBefore(database, recordType, cutoffTime) {
  return runQuery(database, DELETE_STATEMENTS[recordType], [cutoffTime]);
}

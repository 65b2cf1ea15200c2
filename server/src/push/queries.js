import { queryRow, queryRows } from '../database/rows.js';

// $1 tells whether the alert is a test, and $2 lists its campuses (empty for all).
const AUDIENCE_CONDITION = `
  CASE WHEN $1::boolean THEN id IN (SELECT device_id FROM test_devices)
    ELSE $2::text[] = '{}' OR campus_id = ANY($2) OR extra_campus_ids && $2 END`;

function getAudienceParameters({ mode, campusIds }) {
  return [mode === 'test', campusIds];
}

/** `timeParameter` is the placeholder of the current time. */
function selectPushTargets(timeParameter) {
  return `
    SELECT sequence_number, push_token, coalesce(platform, 'android') AS platform, language,
      coalesce(quiet_until > ${timeParameter}, false) OR EXISTS (
        SELECT FROM help_requests WHERE device_id = devices.id AND kind = 'silent' AND ended_at IS NULL
      ) AS is_quiet
    FROM devices WHERE push_token IS NOT NULL`;
}

export function countAudience(database, audience) {
  return queryRow(
    database,
    `SELECT count(*)::int AS target_count, count(push_token)::int AS push_target_count,
       min(sequence_number) AS first_sequence_number, max(sequence_number) AS last_sequence_number
     FROM devices WHERE ${AUDIENCE_CONDITION}`,
    getAudienceParameters(audience)
  );
}

export function listBatchTargets(database, { alert, batch, now }) {
  return queryRows(
    database,
    `${selectPushTargets('$3')} AND ${AUDIENCE_CONDITION} AND sequence_number BETWEEN $4 AND $5
       AND ($6::int[] IS NULL OR sequence_number = ANY($6))`,
    [
      ...getAudienceParameters(alert),
      now,
      batch.firstSequenceNumber,
      batch.lastSequenceNumber,
      batch.retrySequenceNumbers,
    ]
  );
}

export function findPushTarget(database, deviceId, now) {
  return queryRow(database, `${selectPushTargets('$2')} AND id = $1`, [deviceId, now]);
}

export function findUnreadReply(database, messageId) {
  return queryRow(
    database,
    `SELECT conversation_id, owner_device_id AS device_id, help_request_id, help_request_kind
     FROM messages JOIN owned_conversations ON owned_conversations.id = conversation_id
     WHERE messages.id = $1 AND read_at IS NULL`,
    [messageId]
  );
}

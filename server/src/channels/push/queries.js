import { QUIET_HELP_KINDS } from '@quadlight/common/helpRequestKinds.js';

import { queryRow, queryRows } from '../../infrastructure/database/rows.js';

// $1 tells whether the alert is a test, and $2 lists its campuses (empty for all).
const AUDIENCE_CONDITION = `
  CASE WHEN $1::boolean THEN id IN (SELECT device_id FROM test_devices)
    ELSE $2::text[] = '{}' OR campus_id = ANY($2) OR extra_campus_ids && $2 END`;

// A device is quiet until the alert ends if it is sheltering, or if its silent request was resolved
// after the alert was sent. The phone applies the same rule in src/state/quiet/atoms.js.
const INCIDENT_QUIET_CONDITION = `
  EXISTS (
    SELECT FROM check_ins JOIN active_incidents ON active_incidents.id = alert_id
    WHERE device_id = devices.id AND status = 'sheltering' AND NOT is_quiet_ended
  ) OR EXISTS (
    SELECT FROM help_requests AS request JOIN active_incidents ON ended_at >= active_incidents.sent_at
    WHERE device_id = devices.id AND kind = 'silent' AND state = 'resolved' AND NOT is_quiet_ended
      AND (campus_ids = '{}' OR campus_ids && (extra_campus_ids || devices.campus_id || request.campus_id))
  )`;

function getAudienceParameters({ mode, campusIds }) {
  return [mode === 'test', campusIds];
}

/**
 * `timeParameter` and `alertIdParameter` are the SQL placeholders of the current time and of the
 * pushed alert's id.
 *
 * Apple and Google keep only the last push for an offline phone. `has_zero_ttl` is true while the
 * phone has not confirmed an active emergency, so that a push which is not an emergency cannot
 * replace it.
 */
function selectPushTargets(timeParameter, alertIdParameter = 'NULL') {
  return `
    WITH emergencies AS MATERIALIZED (
      SELECT id, campus_ids FROM alerts
      WHERE severity = 'emergency' AND mode = 'live' AND kind IN ('alert', 'update')
        AND expires_at > ${timeParameter} AND NOT EXISTS (
          SELECT FROM alerts AS follow_ups
          WHERE parent_id = coalesce(alerts.parent_id, alerts.id) AND sent_at > alerts.sent_at
        )
    ), active_incidents AS MATERIALIZED (
      SELECT original.id, original.campus_ids, original.sent_at
      FROM alerts AS latest JOIN alerts AS original ON original.id = coalesce(latest.parent_id, latest.id)
      WHERE original.severity = 'emergency' AND original.mode <> 'test'
        AND latest.kind IN ('alert', 'update') AND latest.expires_at > ${timeParameter}
        AND NOT EXISTS (SELECT FROM alerts WHERE parent_id = original.id AND sent_at > latest.sent_at)
    )
    SELECT sequence_number, push_token, coalesce(platform, 'android') AS platform, language,
      coalesce(quiet_until > ${timeParameter}, false) OR EXISTS (
        SELECT FROM help_requests
        WHERE device_id = devices.id AND kind = ANY('{${QUIET_HELP_KINDS}}') AND ended_at IS NULL
      ) OR ${INCIDENT_QUIET_CONDITION} AS is_quiet,
      NOT EXISTS (SELECT FROM emergencies WHERE id = ${alertIdParameter}) AND EXISTS (
        SELECT FROM emergencies
        WHERE (campus_ids = '{}' OR campus_ids && (extra_campus_ids || campus_id)) AND NOT EXISTS (
          SELECT FROM alert_receipts WHERE alert_id = emergencies.id AND device_id = devices.id
        )
      ) AS has_zero_ttl
    FROM devices WHERE push_token IS NOT NULL`;
}

export function countAudience(database, audience) {
  return queryRow(
    database,
    `SELECT count(*)::int AS target_count, count(push_token)::int AS push_target_count
     FROM devices WHERE NOT is_uninstalled AND ${AUDIENCE_CONDITION}`,
    getAudienceParameters(audience)
  );
}

/** Divides the push targets of `audience` into ranges of at most `rangeSize` sequence numbers. */
export function listAudienceRanges(database, audience, rangeSize) {
  return queryRows(
    database,
    `SELECT min(sequence_number) AS first_sequence_number,
       max(sequence_number) AS last_sequence_number, count(*)::int AS device_count
     FROM devices WHERE push_token IS NOT NULL AND ${AUDIENCE_CONDITION}
     GROUP BY (sequence_number - 1) / $3::int`,
    [...getAudienceParameters(audience), rangeSize]
  );
}

export function listBatchTargets(database, { alert, batch, now }) {
  return queryRows(
    database,
    `${selectPushTargets('$3', '$4')} AND ${AUDIENCE_CONDITION}
       AND sequence_number BETWEEN $5 AND $6 AND ($7::int[] IS NULL OR sequence_number = ANY($7))`,
    [
      ...getAudienceParameters(alert),
      now,
      alert.id,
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
    `SELECT conversation_id, owner_device_id AS device_id, help_request_id, help_request_kind,
       messages.sent_at
     FROM messages JOIN owned_conversations ON owned_conversations.id = conversation_id
     WHERE messages.id = $1 AND read_at IS NULL`,
    [messageId]
  );
}

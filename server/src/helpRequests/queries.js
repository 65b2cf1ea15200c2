import { queryPage } from '../infrastructure/database/paging.js';
import { insertRow, queryRow, queryRows, updateRow } from '../infrastructure/database/rows.js';

// `last_message_body` is the member's, so that a reply to a whole group hides nobody's report.
const SELECT_QUEUE_ROWS = `
  SELECT *,
    (SELECT count(*)::int FROM messages
     WHERE conversation_id = help_requests.conversation_id AND sender = 'user' AND read_at IS NULL
    ) AS unread_count,
    (SELECT body FROM messages
     WHERE conversation_id = help_requests.conversation_id AND sender = 'user'
     ORDER BY sent_at DESC LIMIT 1
    ) AS last_message_body,
    (SELECT count(*)::int FROM responders
     WHERE help_request_id = help_requests.id AND responders.ended_at IS NULL AND closed_at IS NULL
    ) AS responder_count
  FROM help_requests LEFT JOIN LATERAL (
    SELECT language AS member_language, created_at AS device_created_at
    FROM devices WHERE devices.id = device_id
  ) AS device ON true`;

export function findHelpRequest(database, id) {
  return queryRow(database, `${SELECT_QUEUE_ROWS} WHERE id = $1`, [id]);
}

export function listHelpRequests(database, ids) {
  return queryRows(database, `${SELECT_QUEUE_ROWS} WHERE id = ANY($1)`, [ids]);
}

/** Like listHelpRequests, with only the fields of a one-line row. */
export function listRequestPreviews(database, ids) {
  return queryRows(
    database,
    `SELECT id, kind, state, name, note, is_hurt, acknowledged_at, unread_count, last_message_body
     FROM (${SELECT_QUEUE_ROWS}) AS requests WHERE id = ANY($1)`,
    [ids]
  );
}

/** Returns the device's request that dispatch has not closed. */
export function findQueuedHelpRequest(database, deviceId) {
  const sql = 'SELECT * FROM help_requests WHERE device_id = $1 AND closed_at IS NULL';
  return queryRow(database, sql, [deviceId]);
}

/** `submissionId` is the id of the request, or of a repeat that was merged into it. */
export function lockHelpRequest(client, submissionId) {
  return queryRow(
    client,
    `SELECT * FROM help_requests
     WHERE id = (SELECT help_request_id FROM help_request_events WHERE id = $1) FOR NO KEY UPDATE`,
    [submissionId]
  );
}

/** Like lockHelpRequest for each of `submissionIds`. Each row has its `submissionId`. */
export function lockSubmittedRequests(client, submissionIds) {
  return queryRows(
    client,
    `SELECT help_requests.*, submissions.id AS submission_id
     FROM help_request_events AS submissions JOIN help_requests ON help_requests.id = help_request_id
     WHERE submissions.id = ANY($1) ORDER BY help_requests.id FOR NO KEY UPDATE OF help_requests`,
    [submissionIds]
  );
}

/** Returns the device's open request, or else its latest one. */
export function lockLatestHelpRequest(client, deviceId) {
  return queryRow(
    client,
    `SELECT * FROM help_requests WHERE device_id = $1
     ORDER BY ended_at DESC NULLS FIRST LIMIT 1 FOR NO KEY UPDATE`,
    [deviceId]
  );
}

export function insertHelpRequest(database, helpRequest) {
  return insertRow(database, 'help_requests', helpRequest);
}

export function updateHelpRequest(database, id, changes) {
  return updateRow(database, 'help_requests', id, changes);
}

/** Returns undefined, and changes nothing, if the request is closed. */
export function incrementRevision(database, id) {
  return queryRow(
    database,
    `UPDATE help_requests SET revision = revision + 1 WHERE id = $1 AND closed_at IS NULL
     RETURNING id`,
    [id]
  );
}

export function listQueueSummaries(database) {
  return queryRows(
    database,
    `SELECT id, device_id, kind, revision, state, acknowledged_at, escalation_due_at, muted_until
     FROM help_requests WHERE closed_at IS NULL`
  );
}

export function listDeviceHelpRequests(database, deviceId, page) {
  const sql = 'SELECT * FROM help_requests WHERE device_id = $1';
  return queryPage(database, { sql, parameters: [deviceId], timeColumn: 'created_at', page });
}

/** Orders by the server's time, because a phone can claim any `requested_at`. */
export function listQueuedHelpRequests(database) {
  return queryRows(
    database,
    `${SELECT_QUEUE_ROWS} WHERE closed_at IS NULL ORDER BY is_hurt DESC, created_at`
  );
}

export function listClosedHelpRequests(database, page) {
  const sql = `${SELECT_QUEUE_ROWS} WHERE closed_at IS NOT NULL`;
  return queryPage(database, { sql, timeColumn: 'created_at', page });
}

/** Returns the queued requests among `ids` whose device still exists. */
export function listReachableHelpRequests(database, ids) {
  return queryRows(
    database,
    `SELECT conversation_id, campus_id FROM help_requests
     WHERE id = ANY($1) AND closed_at IS NULL AND device_id IS NOT NULL`,
    [ids]
  );
}

/** Counts the outcomes of the device's earlier requests. The most recent outcome comes first. */
export function listEarlierOutcomes(database, { deviceId, createdAt }) {
  return queryRows(
    database,
    `SELECT outcome, count(*)::int, max(closed_at) AS last_closed_at FROM help_requests
     WHERE device_id = $1 AND created_at < $2 AND outcome IS NOT NULL
     GROUP BY outcome ORDER BY last_closed_at DESC`,
    [deviceId, createdAt]
  );
}

export function insertTimelineEvent(database, event) {
  return insertRow(database, 'help_request_events', event);
}

/**
 * Reduces the events of `type` to the oldest and the newest `maxCount / 2`. The newest include every
 * submission whose id the phone may still send.
 */
export function deleteMiddleEvents(database, helpRequestId, type, maxCount) {
  return queryRows(
    database,
    `DELETE FROM help_request_events WHERE id IN (
       SELECT id FROM (
         SELECT id, sequence_number FROM help_request_events
         WHERE help_request_id = $1 AND type = $2 ORDER BY sequence_number OFFSET $3
       ) AS later_events
       ORDER BY sequence_number DESC OFFSET $3
     )`,
    [helpRequestId, type, maxCount / 2]
  );
}

export function listTimeline(database, helpRequestId) {
  return queryRows(
    database,
    `SELECT id, type, staff_name, details, created_at FROM help_request_events
     WHERE help_request_id = $1 ORDER BY sequence_number`,
    [helpRequestId]
  );
}

export function listPlaces(database, helpRequestId) {
  return queryRows(
    database,
    `SELECT details->>'note' AS place, created_at FROM help_request_events
     WHERE help_request_id = $1 AND type IN ('located', 'moved') ORDER BY sequence_number`,
    [helpRequestId]
  );
}

export async function hasStaffEvent(database, helpRequestId, staffName, details) {
  const event = await queryRow(
    database,
    `SELECT id FROM help_request_events
     WHERE help_request_id = $1 AND staff_name = $2 AND details @> $3`,
    [helpRequestId, staffName, details]
  );
  return event !== undefined;
}

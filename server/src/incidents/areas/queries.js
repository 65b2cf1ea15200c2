import { queryRows } from '../../infrastructure/database/rows.js';

/** `reportedAt` is when the member last asked for help or named a room. */
export function listQueuedRequests(database, incidentId) {
  return queryRows(
    database,
    `SELECT id, conversation_id, device_id, state, room, room_origin_name, is_hurt, revision,
       lat, lng, accuracy_m,
       (SELECT max(created_at) FROM help_request_events
        WHERE help_request_id = request.id AND (type IN ('requested', 'repeated') OR details ? 'room')
       ) AS reported_at
     FROM help_requests AS request
     WHERE closed_at IS NULL AND id IN (SELECT list_incident_requests($1)) ORDER BY created_at, id`,
    [incidentId]
  );
}

/** Returns the rooms whose latest mark is 'roomReached'. */
export function listReachedRooms(database, incidentId) {
  return queryRows(
    database,
    `SELECT * FROM (
       SELECT DISTINCT ON (area_id, room_key) * FROM incident_log_entries
       WHERE alert_id = $1 AND type IN ('roomReached', 'roomNotReached')
       ORDER BY area_id, room_key, sequence_number DESC
     ) AS marks WHERE type = 'roomReached'`,
    [incidentId]
  );
}

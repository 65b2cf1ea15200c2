import { SYNCED_TIP_COUNT } from '@quadlight/common/limits.js';

import { queryRows } from '../../infrastructure/database/rows.js';

const SYNCED_CHECK_IN_COUNT = 3;

/** Returns each device with the summaries by which a phone tells whether its copies are current. */
export function listDeviceSummaries(database, tokenHashes) {
  return queryRows(
    database,
    `SELECT id, token_hash, campus_id, extra_campus_ids, role, language, platform, push_token,
       EXISTS (SELECT FROM test_devices WHERE device_id = devices.id) AS is_test_device,
       EXISTS (SELECT FROM duty_devices WHERE device_id = devices.id) AS is_duty_device,
       (SELECT closed_at IS NULL FROM help_requests WHERE device_id = devices.id
        ORDER BY created_at DESC LIMIT 1) IS TRUE AS has_unclosed_help_request,
       array(
         SELECT json_build_object('status', status, 'hasChat', has_chat) FROM tips
         WHERE device_id = devices.id ORDER BY created_at DESC, id DESC LIMIT $2
       ) AS tips,
       array(
         SELECT json_build_object('alertId', alert_id, 'answeredAt', answered_at) FROM check_ins
         WHERE device_id = devices.id ORDER BY answered_at DESC LIMIT $3
       ) AS check_ins,
       (SELECT json_build_object(
          'id', conversations.id,
          'lastMessageAt', max(sent_at),
          'unreadCount', count(sent_at) FILTER (WHERE read_at IS NULL))
        FROM conversations LEFT JOIN messages ON conversation_id = conversations.id
        WHERE device_id = devices.id GROUP BY conversations.id) AS chat
     FROM devices WHERE token_hash = ANY($1)`,
    [tokenHashes, SYNCED_TIP_COUNT, SYNCED_CHECK_IN_COUNT]
  );
}

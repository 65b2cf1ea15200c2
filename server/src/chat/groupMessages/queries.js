import { runQuery } from '../../infrastructure/database/pool.js';
import { insertRow, queryRows } from '../../infrastructure/database/rows.js';

/** Returns undefined if `id` was stored before. */
export function insertGroupMessageKey(database, id) {
  return insertRow(database, 'group_messages', { id });
}

/** Locks in the order of the ids, so that two group messages cannot deadlock. */
export function lockConversations(client, ids) {
  return queryRows(
    client,
    `SELECT id, device_id, status, last_message_at, owner_device_id, help_request_id,
       (SELECT language FROM devices WHERE devices.id = owner_device_id)
     FROM conversations JOIN owned_conversations USING (id)
     WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE OF conversations`,
    [ids]
  );
}

/** Also opens the conversation of each message. */
export function insertGroupMessages(database, { groupMessageId, staffUserId, messages }) {
  return runQuery(
    database,
    `WITH inserted AS (
       INSERT INTO messages (id, conversation_id, body, sent_at, sender, group_message_id, staff_user_id)
       SELECT *, 'staff', $1::uuid, $2::uuid FROM json_to_recordset($3)
         AS message (id uuid, "conversationId" uuid, body text, "sentAt" timestamptz)
       RETURNING conversation_id, sent_at
     )
     UPDATE conversations SET status = 'open', last_message_at = sent_at
     FROM inserted WHERE id = conversation_id`,
    [groupMessageId, staffUserId, JSON.stringify(messages)]
  );
}

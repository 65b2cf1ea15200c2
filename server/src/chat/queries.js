import { queryPage } from '../infrastructure/database/paging.js';
import { runQuery } from '../infrastructure/database/pool.js';
import { insertRow, queryRow, queryRows, updateRow } from '../infrastructure/database/rows.js';

const SELECT_INBOX = `
  SELECT conversation.id, conversation.campus_id, status, conversation.created_at, last_message_at,
    waiting_since, (SELECT role FROM devices WHERE id = device_id) AS member_role,
    (SELECT language FROM devices WHERE id = device_id) AS member_language,
    alarmed_at IS NOT NULL AS is_alarming,
    last_message.body AS last_message_body, last_message.sender AS last_sender,
    (SELECT count(*)::int FROM messages
     WHERE conversation_id = conversation.id AND sender = 'user' AND read_at IS NULL) AS unread_count,
    (SELECT name FROM messages JOIN staff_users ON staff_users.id = staff_user_id
     WHERE conversation_id = conversation.id ORDER BY sent_at DESC LIMIT 1) AS last_staff_name
  FROM conversations AS conversation LEFT JOIN messages AS last_message
    ON last_message.conversation_id = conversation.id AND last_message.sent_at = last_message_at
  WHERE device_id IS NOT NULL`;

const SELECT_MESSAGES = `
  SELECT messages.id, conversation_id, sender, body, sent_at, read_at, name AS staff_name
  FROM messages LEFT JOIN staff_users ON staff_users.id = staff_user_id`;

export function insertConversation(database, conversation) {
  return insertRow(database, 'conversations', conversation);
}

export function upsertDeviceConversation(database, device, now) {
  return queryRow(
    database,
    `INSERT INTO conversations (device_id, campus_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (device_id) DO UPDATE SET campus_id = $2
     RETURNING id, campus_id, status, created_at, last_message_at`,
    [device.id, device.campusId, now]
  );
}

export function findConversationOwner(database, id) {
  return queryRow(database, 'SELECT * FROM owned_conversations WHERE id = $1', [id]);
}

export async function findChatId(database, deviceId) {
  const sql = 'SELECT id FROM conversations WHERE device_id = $1';
  const conversation = await queryRow(database, sql, [deviceId]);
  return conversation?.id;
}

export function lockConversation(client, id) {
  return queryRow(client, 'SELECT * FROM conversations WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

export function updateConversation(database, id, changes) {
  return updateRow(database, 'conversations', id, changes);
}

export function findInboxEntry(database, id) {
  return queryRow(database, `${SELECT_INBOX} AND conversation.id = $1`, [id]);
}

/** A chat without messages is not listed. */
export function listInbox(database, { status, isWaiting }, page) {
  const sql = `${SELECT_INBOX}
    AND ($1::text IS NULL OR status = $1) AND (NOT $2 OR waiting_since IS NOT NULL)`;
  const parameters = [status, isWaiting];
  return queryPage(database, { sql, parameters, timeColumn: 'last_message_at', page });
}

export function findMessage(database, id) {
  return queryRow(database, `${SELECT_MESSAGES} WHERE messages.id = $1`, [id]);
}

export function listMessages(database, conversationId, since = '-infinity') {
  return queryRows(
    database,
    `${SELECT_MESSAGES} WHERE conversation_id = $1 AND sent_at >= $2 ORDER BY sent_at`,
    [conversationId, since]
  );
}

export function insertMessage(database, message) {
  return insertRow(database, 'messages', message);
}

/** Returns whether any message was unread. */
export async function updateReadTimes(database, lastMessage, { reader, readAt }) {
  const { rowCount } = await runQuery(
    database,
    `UPDATE messages SET read_at = $4
     WHERE conversation_id = $1 AND sent_at <= $2 AND sender <> $3 AND read_at IS NULL`,
    [lastMessage.conversationId, lastMessage.sentAt, reader, readAt]
  );
  return rowCount > 0;
}

/** Returns the conversations of the messages that were unread. A locked one is being marked already. */
export function updateListedReadTimes(database, messageIds, readAt) {
  return queryRows(
    database,
    `WITH updated AS (
       UPDATE messages SET read_at = $2 WHERE id IN (
         SELECT id FROM messages WHERE id = ANY($1) AND sender = 'user' AND read_at IS NULL
         FOR NO KEY UPDATE SKIP LOCKED
       ) RETURNING conversation_id
     )
     SELECT * FROM owned_conversations WHERE id IN (TABLE updated)`,
    [messageIds, readAt]
  );
}

/** Returns, for each conversation, the member's last message before the first unread one. */
export function listLastReadMessages(database, conversationIds) {
  return queryRows(
    database,
    `SELECT DISTINCT ON (conversation_id) conversation_id, id FROM (
       SELECT *, every(read_at IS NOT NULL) OVER (PARTITION BY conversation_id ORDER BY sent_at) AS is_read
       FROM messages WHERE conversation_id = ANY($1) AND sender = 'user'
     ) AS member_messages WHERE is_read ORDER BY conversation_id, sent_at DESC`,
    [conversationIds]
  );
}

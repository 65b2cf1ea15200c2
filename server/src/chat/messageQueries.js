import { runQuery } from '../infrastructure/database/pool.js';
import { insertRow, queryRow, queryRows } from '../infrastructure/database/rows.js';

const SELECT_MESSAGES = `
  SELECT messages.id, conversation_id, sender, body, sent_at, read_at, name AS staff_name
  FROM messages LEFT JOIN staff_users ON staff_users.id = staff_user_id`;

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

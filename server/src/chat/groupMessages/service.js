import { applyTranslation } from '@quadlight/common/text.js';
import { randomUUID } from 'node:crypto';

import { insertGroupMessageKey, insertGroupMessages, lockConversations } from './queries.js';
import { queueReplyPushes } from '../../channels/push/replyPush.js';
import { publishFrames } from '../../infrastructure/realtime/events.js';
import { getNextMessageTime, listMessageFrames } from '../messageService.js';
import { publishConversations } from '../service.js';

/**
 * Stores one message in each of `conversationIds`, with a fixed number of statements. It is not an
 * answer, so a chat that is waiting goes on waiting. Resolves to false if `id` was stored before.
 */
export async function storeGroupMessage(context, client, staffUser, groupMessage) {
  const { id, conversationIds, ...text } = groupMessage;
  if (!(await insertGroupMessageKey(client, id))) {
    return false;
  }
  const conversations = await lockConversations(client, conversationIds);
  const now = context.clock.getCurrentTime();
  const replies = conversations.map((conversation) => ({
    conversation,
    message: {
      id: randomUUID(),
      conversationId: conversation.id,
      sender: 'staff',
      body: applyTranslation(text, conversation.language).body,
      sentAt: getNextMessageTime(conversation, now),
      readAt: null,
      staffName: staffUser.name,
    },
  }));

  await insertGroupMessages(client, {
    groupMessageId: id,
    staffUserId: staffUser.id,
    messages: replies.map(({ message }) => message),
  });
  await queueReplyPushes(context, client, replies);
  const closedConversations = conversations.filter(({ status }) => status === 'closed');
  await publishConversations(
    client,
    closedConversations.map((conversation) => ({ ...conversation, status: 'open' }))
  );
  await publishFrames(
    client,
    replies.flatMap(({ conversation, message }) => listMessageFrames(conversation, message))
  );
  return true;
}

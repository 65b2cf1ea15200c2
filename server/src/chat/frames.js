import { idSchema } from '@quadlight/common/schemas/fields.js';
import { messageSchema } from '@quadlight/common/schemas/messages.js';
import * as z from 'zod';

import { markMessagesRead, sendMessage } from './messageService.js';
import { publishTyping } from './service.js';
import { ApiError } from '../infrastructure/errors.js';

const sendSchema = messageSchema.extend({ conversationId: idSchema });
const typingSchema = z.object({ on: z.boolean(), conversationId: idSchema.optional() });
const readSchema = z.object({ messageId: idSchema });

function requireParticipant(connection) {
  if (!connection.device && !connection.staffUser) {
    throw new ApiError(403, 'forbidden', 'A watcher cannot use chat');
  }
  return connection;
}

export async function handleMessageFrame(context, connection, data) {
  const participant = requireParticipant(connection);
  const { record, isCreated } = await sendMessage(context, participant, sendSchema.parse(data));
  // storeMessage has published a new message to both sides, so only a repeated `id` needs a reply.
  return isCreated ? undefined : { type: 'message:new', data: record };
}

export function handleTypingFrame(context, connection, data) {
  return publishTyping(context, requireParticipant(connection), typingSchema.parse(data));
}

export function handleReadFrame(context, connection, data) {
  const participant = requireParticipant(connection);
  return markMessagesRead(context, participant, readSchema.parse(data).messageId);
}

import { CONVERSATION_STATUSES } from '@quadlight/common/enums.js';
import { timeSchema } from '@quadlight/common/schemas/fields.js';
import { messageSchema } from '@quadlight/common/schemas/messages.js';
import * as z from 'zod';

import { getMessages, sendMessage } from './messageService.js';
import { findInboxEntry, listInbox, upsertDeviceConversation } from './queries.js';
import { acknowledgeChat, changeConversationStatus } from './service.js';
import { pageSchema } from '../infrastructure/database/paging.js';
import { requireRecord } from '../infrastructure/errors.js';
import { DEVICE, STAFF } from '../infrastructure/http/access.js';
import { parsePathId } from '../infrastructure/http/requests.js';
import { sendCreation } from '../infrastructure/http/responses.js';

const historySchema = z.object({ since: timeSchema.optional() });
const statusSchema = z.object({ status: z.enum(CONVERSATION_STATUSES) });
const statusChangeSchema = statusSchema.extend({ seenUntil: timeSchema.nullish() });
const filterSchema = statusSchema.partial().extend({ isWaiting: z.stringbool().default(false) });

function handleHistoryRequest({ pool }, request) {
  return getMessages(pool, request, parsePathId(request), historySchema.parse(request.query).since);
}

async function handleSendRequest(context, request, reply) {
  const fields = { ...messageSchema.parse(request.body), conversationId: parsePathId(request) };
  return sendCreation(reply, await sendMessage(context, request, fields));
}

/** These routes also carry the messages of help requests. */
export function registerMessageRoutes(app, context) {
  app.post('/conversations/:id/messages', DEVICE, (request, reply) =>
    handleSendRequest(context, request, reply)
  );

  app.post('/staff/conversations/:id/messages', STAFF, (request, reply) =>
    handleSendRequest(context, request, reply)
  );

  app.get('/staff/conversations/:id/messages', STAFF, (request) =>
    handleHistoryRequest(context, request)
  );
}

export function registerConversationRoutes(app, context) {
  const { pool, clock } = context;

  app.post('/conversations', DEVICE, ({ device }) =>
    upsertDeviceConversation(pool, device, clock.getCurrentTime())
  );

  app.get('/conversations/:id/messages', DEVICE, (request) =>
    handleHistoryRequest(context, request)
  );

  app.get('/staff/conversations', STAFF, ({ query }) => {
    const filters = filterSchema.parse(query);
    return listInbox(pool, filters, filters.isWaiting ? undefined : pageSchema.parse(query));
  });

  app.get('/staff/conversations/:id', STAFF, async (request) =>
    requireRecord(await findInboxEntry(pool, parsePathId(request)), 'Conversation')
  );

  app.post('/staff/conversations/:id/acknowledge', STAFF, (request) =>
    acknowledgeChat(context, request.staffUser, parsePathId(request))
  );

  app.patch('/staff/conversations/:id', STAFF, (request) => {
    const change = statusChangeSchema.parse(request.body);
    return changeConversationStatus(context, request.staffUser, parsePathId(request), change);
  });
}

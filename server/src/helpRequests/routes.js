import { HELP_OUTCOMES } from '@quadlight/common/enums.js';
import { idSchema, noteSchema } from '@quadlight/common/schemas/fields.js';
import { helpDetailsSchema, helpRequestSchema } from '@quadlight/common/schemas/helpRequests.js';
import { messageSchema, messageTranslationsSchema } from '@quadlight/common/schemas/messages.js';
import { pointBatchSchema } from '@quadlight/common/schemas/tracking.js';
import * as z from 'zod';

import {
  acknowledgeHelpRequest,
  addHelpRequestNote,
  muteHelpRequest,
  resolveHelpRequest,
  sendGroupMessage,
} from './dispatchService.js';
import { cancelHelpRequest, extendHelpTracking, saveHelpDetails } from './memberService.js';
import { findHelpRequest } from './queries.js';
import { submitHelpRequest } from './service.js';
import { createPointWriter } from './trail/service.js';
import {
  getDeviceHelpRequests,
  getHelpRequestDetail,
  getQueueSummaries,
  getStaffHelpRequests,
  toMemberView,
  toStaffView,
} from './views.js';
import { pageSchema } from '../infrastructure/database/paging.js';
import { DEVICE, DEVICE_UPLOAD, STAFF } from '../infrastructure/http/access.js';
import { addIdField, parsePathId } from '../infrastructure/http/requests.js';
import { sendCreation } from '../infrastructure/http/responses.js';

const queueSchema = pageSchema.extend({ isClosed: z.stringbool().default(false) });
const revisionSchema = z.object({ revision: z.int().min(0).optional() });
const acknowledgementSchema = revisionSchema
  .extend({ shouldStayQueued: z.boolean().optional() })
  .default({});
const resolutionSchema = revisionSchema
  .extend({ outcome: z.enum(HELP_OUTCOMES).optional(), note: helpDetailsSchema.shape.note })
  .default({});
const helpNoteSchema = addIdField(noteSchema);
const groupMessageSchema = addIdField(
  messageSchema.extend({
    helpRequestIds: z.array(idSchema).min(1).max(5000),
    translations: messageTranslationsSchema.optional(),
  })
);

export function registerHelpRequestRoutes(app, context) {
  app.post('/help-requests', DEVICE, async ({ device, body }, reply) => {
    const submission = helpRequestSchema.parse(body);
    const { record, isCreated } = await submitHelpRequest(context, device, submission);
    return sendCreation(reply, { record: await toMemberView(context, record), isCreated });
  });

  app.patch('/device/help-requests/:id', DEVICE, async (request) => {
    const details = helpDetailsSchema.parse(request.body);
    const id = parsePathId(request);
    return toMemberView(context, await saveHelpDetails(context, request.device, id, details));
  });

  app.post('/device/help-requests/:id/extend', DEVICE, async (request) =>
    toMemberView(context, await extendHelpTracking(context, request.device, parsePathId(request)))
  );

  app.post('/device/help-requests/:id/cancel', DEVICE, async (request) =>
    toMemberView(context, await cancelHelpRequest(context, request.device, parsePathId(request)))
  );
}

export function registerHelpPointRoutes(app, context) {
  const addPoints = createPointWriter(context);

  app.post('/device/help-requests/:id/points', DEVICE_UPLOAD, (request) => {
    const batch = pointBatchSchema.parse(request.body);
    return addPoints({ ...batch, id: parsePathId(request), deviceId: request.device.id });
  });
}

export function registerHelpHistoryRoutes(app, context) {
  app.get('/device/help-requests', DEVICE, ({ device, query }) =>
    getDeviceHelpRequests(context, device.id, pageSchema.parse(query))
  );
}

export function registerHelpDispatchRoutes(app, context) {
  // A transaction resolves to the row without its `unreadCount`, which the staff view has.
  async function reloadStaffView({ id }) {
    return toStaffView(context, await findHelpRequest(context.pool, id));
  }

  app.get('/staff/help-requests', STAFF, ({ query }) =>
    getStaffHelpRequests(context, queueSchema.parse(query))
  );

  app.get('/staff/help-requests/summary', STAFF, () => getQueueSummaries(context));

  app.get('/staff/help-requests/:id', STAFF, (request) =>
    getHelpRequestDetail(context, parsePathId(request))
  );

  app.post('/staff/help-requests/:id/acknowledge', STAFF, async (request) => {
    const fields = acknowledgementSchema.parse(request.body);
    const id = parsePathId(request);
    return reloadStaffView(await acknowledgeHelpRequest(context, request.staffUser, id, fields));
  });

  app.post('/staff/help-requests/:id/resolve', STAFF, async (request) => {
    const fields = resolutionSchema.parse(request.body);
    const id = parsePathId(request);
    return reloadStaffView(await resolveHelpRequest(context, request.staffUser, id, fields));
  });

  app.post('/staff/help-requests/:id/notes', STAFF, async (request) => {
    const note = helpNoteSchema.parse(request.body);
    const { id } = await addHelpRequestNote(context, request.staffUser, parsePathId(request), note);
    return getHelpRequestDetail(context, id);
  });

  app.post('/staff/help-requests/:id/mute', STAFF, async (request) =>
    reloadStaffView(await muteHelpRequest(context, request.staffUser, parsePathId(request)))
  );

  app.post('/staff/help-requests/messages', STAFF, ({ staffUser, body }) =>
    sendGroupMessage(context, staffUser, groupMessageSchema.parse(body))
  );
}

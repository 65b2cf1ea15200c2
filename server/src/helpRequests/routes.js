import { idSchema } from '@quadlight/common/schemas/fields.js';
import { helpDetailsSchema, helpRequestSchema } from '@quadlight/common/schemas/helpRequests.js';
import { messageSchema } from '@quadlight/common/schemas/messages.js';
import { pointBatchSchema } from '@quadlight/common/schemas/tracking.js';
import * as z from 'zod';

import {
  acknowledgeHelpRequest,
  getHelpRequestDetail,
  getStaffHelpRequests,
  muteHelpRequest,
  resolveHelpRequest,
  sendGroupMessage,
} from './dispatchService.js';
import {
  addHelpPoints,
  cancelHelpRequest,
  extendHelpTracking,
  getDeviceHelpRequests,
  saveHelpDetails,
} from './memberService.js';
import { submitHelpRequest } from './submission.js';
import { toPriorityContext } from '../infrastructure/context.js';
import { pageSchema } from '../infrastructure/database/paging.js';
import { DEVICE, STAFF } from '../infrastructure/http/access.js';
import { addIdField, parsePathId } from '../infrastructure/http/requests.js';
import { sendCreation } from '../infrastructure/http/responses.js';

const queueSchema = pageSchema.extend({ isClosed: z.stringbool().default(false) });
const resolutionSchema = helpDetailsSchema.pick({ note: true }).default({});
const groupMessageSchema = addIdField(
  messageSchema.extend({ helpRequestIds: z.array(idSchema).min(1).max(5000) })
);

function registerMemberRoutes(app, context) {
  app.post('/help-requests', DEVICE, async ({ device, body }, reply) =>
    sendCreation(reply, await submitHelpRequest(context, device, helpRequestSchema.parse(body)))
  );

  app.patch('/device/help-requests/:id', DEVICE, (request) => {
    const details = helpDetailsSchema.parse(request.body);
    return saveHelpDetails(context, request.device, parsePathId(request), details);
  });

  app.post('/device/help-requests/:id/points', DEVICE, (request) => {
    const batch = pointBatchSchema.parse(request.body);
    return addHelpPoints(context, request.device, parsePathId(request), batch);
  });

  app.post('/device/help-requests/:id/extend', DEVICE, (request) =>
    extendHelpTracking(context, request.device, parsePathId(request))
  );

  app.post('/device/help-requests/:id/cancel', DEVICE, (request) =>
    cancelHelpRequest(context, request.device, parsePathId(request))
  );
}

function registerDispatchRoutes(app, context) {
  app.get('/staff/help-requests', STAFF, ({ query }) =>
    getStaffHelpRequests(context, queueSchema.parse(query))
  );

  app.get('/staff/help-requests/:id', STAFF, (request) =>
    getHelpRequestDetail(context, request.staffUser, parsePathId(request))
  );

  app.post('/staff/help-requests/:id/acknowledge', STAFF, (request) =>
    acknowledgeHelpRequest(context, request.staffUser, parsePathId(request))
  );

  app.post('/staff/help-requests/:id/resolve', STAFF, (request) => {
    const { note } = resolutionSchema.parse(request.body);
    return resolveHelpRequest(context, request.staffUser, parsePathId(request), note);
  });

  app.post('/staff/help-requests/:id/mute', STAFF, (request) =>
    muteHelpRequest(context, request.staffUser, parsePathId(request))
  );

  app.post('/staff/help-requests/messages', STAFF, ({ staffUser, body }) =>
    sendGroupMessage(context, staffUser, groupMessageSchema.parse(body))
  );
}

export function registerHelpRequestRoutes(app, context) {
  registerMemberRoutes(app, toPriorityContext(context));
  registerDispatchRoutes(app, toPriorityContext(context));

  app.get('/device/help-requests', DEVICE, ({ device, query }) =>
    getDeviceHelpRequests(context, device.id, pageSchema.parse(query))
  );
}

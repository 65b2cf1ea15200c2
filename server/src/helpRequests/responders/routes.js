import { RESPONSE_STATUSES } from '@quadlight/common/enums.js';
import { idSchema, nameSchema, timeSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { assignResponder, readLink, revokeResponder, setResponderStatus } from './service.js';
import { toResponderView, toStaffResponder } from './views.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { PUBLIC, STAFF } from '../../infrastructure/http/access.js';
import { addIdField, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';

const responderSchema = addIdField(
  z.object({ label: nameSchema, dutyDeviceId: idSchema.nullish() })
);
const statusSchema = z.object({ status: z.enum(RESPONSE_STATUSES) });
const trailQuerySchema = z.object({ since: timeSchema.optional() });

function parseResponderKey(request) {
  const id = requireRecord(idSchema.safeParse(request.params.responderId).data, 'Responder');
  return { id, helpRequestId: parsePathId(request) };
}

export function registerAssignmentRoutes(app, context) {
  app.post('/staff/help-requests/:id/responders', STAFF, async (request, reply) => {
    const fields = responderSchema.parse(request.body);
    const id = parsePathId(request);
    const { record, isCreated } = await assignResponder(context, request.staffUser, id, fields);
    return sendCreation(reply, { record: toStaffResponder(context, record), isCreated });
  });

  app.put('/staff/help-requests/:id/responders/:responderId/status', STAFF, async (request) => {
    const { status } = statusSchema.parse(request.body);
    const responderKey = parseResponderKey(request);
    const link = await setResponderStatus(context, request.staffUser, responderKey, status);
    return toStaffResponder(context, link.responder);
  });

  app.delete('/staff/help-requests/:id/responders/:responderId', STAFF, async (request, reply) => {
    await revokeResponder(context, request.staffUser, parseResponderKey(request));
    return reply.code(204).send();
  });
}

/** The token in the path is the responder's only credential. */
export function registerResponderRoutes(app, context) {
  app.get('/responders/:token', PUBLIC, async ({ params, query }) => {
    const { since } = trailQuerySchema.parse(query);
    return toResponderView(context, await readLink(context, params.token), since);
  });

  app.put('/responders/:token/status', PUBLIC, async ({ params, body }) => {
    const { responder } = await readLink(context, params.token);
    const { status } = statusSchema.parse(body);
    return toResponderView(context, await setResponderStatus(context, null, responder, status));
  });
}

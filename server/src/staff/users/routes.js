import { emailSchema } from '@quadlight/common/schemas/fields.js';
import { staffUserChangesSchema, staffUserSchema } from '@quadlight/common/schemas/staff.js';
import * as z from 'zod';

import {
  changeStaffUser,
  inviteStaffUser,
  listStaffUserViews,
  removeInvitation,
  requestPasswordReset,
  sendAccountLink,
} from './service.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { addIdField, parseChanges, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';
import { createSharedRateLimit } from '../../infrastructure/rateLimits.js';

const invitationSchema = addIdField(staffUserSchema);
const resetSchema = z.object({ email: emailSchema });

export function registerStaffUserRoutes(app, context) {
  const { pool } = context;
  const resetLimit = createSharedRateLimit(pool, { name: 'reset', attemptCount: 5, windowS: 3600 });

  app.get('/staff/users', () => listStaffUserViews(context));

  app.post('/staff/users', async ({ staffUser, body }, reply) =>
    sendCreation(reply, await inviteStaffUser(context, staffUser, invitationSchema.parse(body)))
  );

  app.patch('/staff/users/:id', (request) => {
    const changes = parseChanges(request, staffUserChangesSchema);
    return changeStaffUser(context, request.staffUser, parsePathId(request), changes);
  });

  app.delete('/staff/users/:id', async (request, reply) => {
    await removeInvitation(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });

  app.post('/staff/users/:id/links', (request) =>
    sendAccountLink(context, request.staffUser, parsePathId(request))
  );

  app.post('/account/password-resets', PUBLIC, async ({ body }, reply) => {
    const { email } = resetSchema.parse(body);
    await resetLimit.consumeAttempt(email);
    await requestPasswordReset(context, email);
    return reply.code(204).send();
  });
}

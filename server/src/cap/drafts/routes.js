import { alertSchema, followUpSchema } from '@quadlight/common/schemas/alerts.js';

import { listPendingDrafts } from './queries.js';
import { acknowledgeDraft, dismissDraft, requireDraft, sendDraft } from './service.js';
import { getStaffAlert } from '../../alerts/staffViews.js';
import { STAFF } from '../../infrastructure/http/access.js';
import { parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';

export function registerCapDraftRoutes(app, context) {
  const { pool, clock } = context;

  app.get('/staff/cap-drafts', STAFF, () => listPendingDrafts(pool, clock.getCurrentTime()));

  app.post('/staff/cap-drafts/:id/send', STAFF, async (request, reply) => {
    const draft = await requireDraft(pool, parsePathId(request));
    const fields = (draft.parentAlertId ? followUpSchema : alertSchema).parse(request.body);
    const isCreated = await sendDraft(context, request.staffUser, draft.id, fields);
    return sendCreation(reply, { record: await getStaffAlert(context, fields.id), isCreated });
  });

  app.post('/staff/cap-drafts/:id/acknowledge', STAFF, async (request, reply) => {
    await acknowledgeDraft(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });

  app.post('/staff/cap-drafts/:id/dismiss', STAFF, async (request, reply) => {
    await dismissDraft(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });
}

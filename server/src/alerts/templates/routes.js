import { alertTemplateSchema } from '@quadlight/common/schemas/alerts.js';

import { listAlertTemplates } from './queries.js';
import { changeTemplate, createTemplate, RECORD_TYPE } from './service.js';
import { STAFF } from '../../infrastructure/http/access.js';
import { addIdField, parseChanges, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';
import { deleteRecord } from '../../records/editor.js';

const newAlertTemplateSchema = addIdField(alertTemplateSchema);

export function registerAlertTemplateRoutes(app, context) {
  app.get('/staff/alert-templates', STAFF, () => listAlertTemplates(context.pool));

  app.post('/staff/alert-templates', STAFF, async ({ staffUser, body }, reply) => {
    const fields = newAlertTemplateSchema.parse(body);
    return sendCreation(reply, await createTemplate(context, staffUser, fields));
  });

  app.route({
    ...STAFF,
    method: ['PUT', 'PATCH'],
    url: '/staff/alert-templates/:id',
    handler(request) {
      const changes = parseChanges(request, alertTemplateSchema);
      return changeTemplate(context, request.staffUser, parsePathId(request), changes);
    },
  });

  app.delete('/staff/alert-templates/:id', STAFF, async (request, reply) => {
    await deleteRecord(context, request.staffUser, RECORD_TYPE, parsePathId(request));
    return reply.code(204).send();
  });
}

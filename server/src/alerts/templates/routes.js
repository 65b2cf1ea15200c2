import { alertTemplateSchema } from '@quadlight/common/schemas/alerts.js';

import { listAlertTemplates } from './queries.js';
import { STAFF } from '../../infrastructure/http/access.js';
import { addIdField, parseChanges, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';
import { createRecord, deleteRecord, updateRecord } from '../../records/editor.js';

const RECORD_TYPE = { table: 'alert_templates', subject: 'alertTemplate' };

const newAlertTemplateSchema = addIdField(alertTemplateSchema);

export function registerAlertTemplateRoutes(app, context) {
  app.get('/staff/alert-templates', STAFF, () => listAlertTemplates(context.pool));

  app.post('/staff/alert-templates', STAFF, async ({ staffUser, body }, reply) => {
    const fields = newAlertTemplateSchema.parse(body);
    return sendCreation(reply, await createRecord(context, staffUser, RECORD_TYPE, fields));
  });

  app.route({
    ...STAFF,
    method: ['PUT', 'PATCH'],
    url: '/staff/alert-templates/:id',
    handler(request) {
      const changes = parseChanges(request, alertTemplateSchema);
      return updateRecord(context, request.staffUser, RECORD_TYPE, parsePathId(request), changes);
    },
  });

  app.delete('/staff/alert-templates/:id', STAFF, async (request, reply) => {
    await deleteRecord(context, request.staffUser, RECORD_TYPE, parsePathId(request));
    return reply.code(204).send();
  });
}

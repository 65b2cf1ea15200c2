import { alertTemplateSchema } from '@quadlight/common/schemas/alerts.js';

import { listAlertTemplates } from './queries.js';
import { createRecordEditor } from '../../directory/recordEditor.js';
import { STAFF } from '../../infrastructure/http/access.js';
import { registerEditorRoutes } from '../../infrastructure/http/editorRoutes.js';

export function registerAlertTemplateRoutes(app, context) {
  const path = '/staff/alert-templates';
  app.get(path, STAFF, () => listAlertTemplates(context.pool));

  const editor = createRecordEditor(context, {
    table: 'alert_templates',
    subject: 'alertTemplate',
  });
  registerEditorRoutes(app, { path, options: STAFF, schema: alertTemplateSchema, editor });
}

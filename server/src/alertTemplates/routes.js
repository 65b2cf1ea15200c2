import { alertTemplateSchema } from '@quadlight/common/schemas/alerts.js';

import { listAlertTemplates } from './queries.js';
import { STAFF } from '../http/access.js';
import { registerEditorRoutes } from '../http/editorRoutes.js';
import { createRecordEditor } from '../recordEditor.js';

export function registerAlertTemplateRoutes(app, context) {
  const path = '/staff/alert-templates';
  app.get(path, STAFF, () => listAlertTemplates(context.pool));

  const editor = createRecordEditor(context, {
    table: 'alert_templates',
    subject: 'alertTemplate',
  });
  registerEditorRoutes(app, { path, options: STAFF, schema: alertTemplateSchema, editor });
}

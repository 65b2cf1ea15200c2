import { retentionSchema } from '@quadlight/common/schemas/directory.js';

import { previewRetention } from './service.js';

export function registerRetentionRoutes(app, context) {
  app.post('/staff/district/retention-preview', ({ body }) =>
    previewRetention(context, retentionSchema.parse(body))
  );
}

import { escalationSchema } from '@quadlight/common/schemas/escalation.js';
import { idSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { sendTestPages } from './pages/testPage.js';
import { listSteps } from './steps/queries.js';
import { saveSteps } from './steps/service.js';
import { parseChanges } from '../infrastructure/http/requests.js';

const testPageSchema = z.object({ dutyDeviceId: idSchema.optional() }).default({});

export function registerEscalationRoutes(app, context) {
  app.get('/staff/escalation-steps', async () => ({ steps: await listSteps(context.pool) }));

  app.put('/staff/escalation-steps', (request) =>
    saveSteps(context, request.staffUser, parseChanges(request, escalationSchema))
  );

  app.post('/staff/test-pages', ({ staffUser, body }) =>
    sendTestPages(context, staffUser, testPageSchema.parse(body))
  );
}

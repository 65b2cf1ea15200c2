import { scheduledAlertSchema } from '@quadlight/common/schemas/alerts.js';
import * as z from 'zod';

import { listUnsentAlerts } from './queries.js';
import {
  acknowledgeMissedAlert,
  cancelScheduledAlert,
  changeScheduledAlert,
  requireScheduledAlert,
  scheduleAlert,
  toStaffView,
} from './service.js';
import { STAFF } from '../../infrastructure/http/access.js';
import { parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';

const changeSchema = scheduledAlertSchema.safeExtend({ revision: z.int().optional() });

export function registerScheduledAlertRoutes(app, context) {
  const { pool } = context;

  app.get('/staff/scheduled-alerts', STAFF, async () =>
    (await listUnsentAlerts(pool)).map(toStaffView)
  );

  app.get('/staff/scheduled-alerts/:id', STAFF, async (request) =>
    toStaffView(await requireScheduledAlert(pool, parsePathId(request)))
  );

  app.post('/staff/scheduled-alerts', STAFF, async ({ staffUser, body }, reply) =>
    sendCreation(reply, await scheduleAlert(context, staffUser, scheduledAlertSchema.parse(body)))
  );

  app.put('/staff/scheduled-alerts/:id', STAFF, (request) => {
    const fields = changeSchema.parse({ ...request.body, id: parsePathId(request) });
    return changeScheduledAlert(context, request.staffUser, fields);
  });

  app.delete('/staff/scheduled-alerts/:id', STAFF, async (request, reply) => {
    await cancelScheduledAlert(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });

  app.post('/staff/scheduled-alerts/:id/acknowledge', STAFF, async (request, reply) => {
    await acknowledgeMissedAlert(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });
}

import { checkInSchema } from '@quadlight/common/schemas/checkIns.js';
import * as z from 'zod';

import {
  loadLatestRollCalls,
  requireRollCallTotals,
  saveCheckIn,
  startRollCall,
} from './service.js';
import { DEVICE, STAFF } from '../../infrastructure/http/access.js';
import { addIdField, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';

const rollCallSchema = addIdField(z.object({}));

export function registerRollCallRoutes(app, context) {
  app.post('/staff/alerts/:id/roll-calls', STAFF, async (request, reply) => {
    const fields = { ...rollCallSchema.parse(request.body), alertId: parsePathId(request) };
    return sendCreation(reply, await startRollCall(context, request.staffUser, fields));
  });

  app.get('/staff/alerts/:id/roll-calls', STAFF, (request) =>
    requireRollCallTotals(context.pool, parsePathId(request))
  );
}

export function registerCheckInRoutes(app, context) {
  app.get('/device/roll-calls', DEVICE, () => loadLatestRollCalls(context));

  app.put('/device/check-ins/:id', DEVICE, (request) => {
    const { device, body } = request;
    return saveCheckIn(context, device, parsePathId(request), checkInSchema.parse(body));
  });
}

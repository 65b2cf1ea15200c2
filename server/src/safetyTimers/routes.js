import { safetyTimerSchema, timerExtensionSchema } from '@quadlight/common/schemas/safetyTimers.js';
import { pointBatchSchema } from '@quadlight/common/schemas/tracking.js';

import { addTimerPoints, endTimer, extendTimer, startTimer } from './service.js';
import { getDeviceTimers, toTimerView } from './views.js';
import { DEVICE } from '../infrastructure/http/access.js';
import { parsePathId } from '../infrastructure/http/requests.js';
import { sendCreation } from '../infrastructure/http/responses.js';
import { createDeviceWriteLimit } from '../infrastructure/rateLimits.js';

export function registerTimerDeadlineRoutes(app, context) {
  const deviceLimit = createDeviceWriteLimit('safetyTimers');

  app.post('/safety-timers', DEVICE, async ({ device, body }, reply) => {
    await deviceLimit.consumeAttempt(device.id);
    const { record, isCreated } = await startTimer(context, device, safetyTimerSchema.parse(body));
    return sendCreation(reply, { record: toTimerView(context, record), isCreated });
  });

  app.post('/device/safety-timers/:id/extend', DEVICE, async (request) => {
    const extension = timerExtensionSchema.parse(request.body);
    const id = parsePathId(request);
    return toTimerView(context, await extendTimer(context, request.device, id, extension));
  });

  app.post('/device/safety-timers/:id/end', DEVICE, async (request) =>
    toTimerView(context, await endTimer(context, request.device, parsePathId(request)))
  );
}

export function registerTimerTrackingRoutes(app, context) {
  app.get('/device/safety-timers', DEVICE, ({ device }) => getDeviceTimers(context, device.id));

  app.post('/device/safety-timers/:id/points', DEVICE, async (request) => {
    const batch = pointBatchSchema.parse(request.body);
    const id = parsePathId(request);
    return toTimerView(context, await addTimerPoints(context, request.device, id, batch));
  });
}

import { deviceChangesSchema, deviceSchema } from '@quadlight/common/schemas/devices.js';

import { deleteDeviceData, exportDeviceData } from './personalData.js';
import { findDeviceProfile } from './queries.js';
import { changeDevice, registerDevice } from './service.js';
import { DEVICE, PUBLIC } from '../infrastructure/http/access.js';
import { sendJsonStream } from '../infrastructure/http/jsonStream.js';
import { createServerRateLimit } from '../infrastructure/rateLimits.js';

export function registerDeviceRoutes(app, context) {
  const attemptCount = context.config.registrationLimit;
  const addressLimit = createServerRateLimit({ name: 'registrations', attemptCount, windowS: 600 });

  app.post('/device', PUBLIC, async ({ body, ip }, reply) => {
    const profile = deviceSchema.parse(body);
    await addressLimit.consumeAttempt(ip);
    return reply.code(201).send(await registerDevice(context, profile));
  });

  app.get('/device', DEVICE, async ({ device }) => ({
    ...(await findDeviceProfile(context.pool, device.id)),
    isPushConfigured: context.pushGateway !== null,
  }));

  app.patch('/device', DEVICE, ({ device, body }) =>
    changeDevice(context, device.id, deviceChangesSchema.parse(body))
  );

  app.delete('/device', DEVICE, async ({ device }, reply) => {
    await deleteDeviceData(context, device.id);
    return reply.code(204).send();
  });

  app.get('/device/export', DEVICE, async ({ device }, reply) =>
    sendJsonStream(reply, await exportDeviceData(context, device))
  );
}

import { deviceChangesSchema, deviceSchema } from '@quadlight/common/schemas/devices.js';

import { changeDevice, getDeviceProfile, registerDevice } from './service.js';
import { DEVICE, PUBLIC } from '../infrastructure/http/access.js';
import { createProcessRateLimit } from '../infrastructure/rateLimits.js';

export function registerDeviceRoutes(app, context) {
  const attemptCount = context.config.registrationLimit;
  const addressLimit = createProcessRateLimit({ attemptCount, windowS: 600 });

  app.post('/device', PUBLIC, async ({ body, ip }, reply) => {
    const profile = deviceSchema.parse(body);
    await addressLimit.consumeAttempt(ip);
    return reply.code(201).send(await registerDevice(context, profile));
  });

  app.get('/device', DEVICE, async ({ device }) => ({
    ...(await getDeviceProfile(context.pool, device.id)),
    isPushConfigured: context.pushGateway !== null,
  }));

  app.patch('/device', DEVICE, ({ device, body }) =>
    changeDevice(context, device.id, deviceChangesSchema.parse(body))
  );
}

import { deleteDeviceData, exportDeviceData } from './service.js';
import { DEVICE } from '../../infrastructure/http/access.js';

export function registerDeviceDataRoutes(app, context) {
  app.get('/device/export', DEVICE, ({ device }) => exportDeviceData(context, device));

  app.delete('/device', DEVICE, async ({ device }, reply) => {
    await deleteDeviceData(context, device.id);
    return reply.code(204).send();
  });
}

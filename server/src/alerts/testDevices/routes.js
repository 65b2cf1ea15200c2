import { nameSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { deleteEnrollment, listTestDevices } from './queries.js';
import { createEnrollmentCode, enrollTestDevice } from './service.js';
import { DEVICE, STAFF } from '../../infrastructure/http/access.js';
import { addIdField, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';
import { createProcessRateLimit } from '../../infrastructure/rateLimits.js';
import { createRecord, deleteRecord } from '../../records/editor.js';

const RECORD_TYPE = { table: 'test_devices', subject: 'testDevice' };

const testDeviceSchema = addIdField(z.object({ label: nameSchema }));
const enrollmentSchema = z.object({ code: nameSchema });

export function registerTestDeviceRoutes(app, context) {
  const { pool, clock } = context;
  const codeLimit = createProcessRateLimit({ attemptCount: 10, windowS: 600 });

  app.get('/staff/test-devices', STAFF, () => listTestDevices(pool, clock.getCurrentTime()));

  app.post('/staff/test-devices', STAFF, async ({ staffUser, body }, reply) => {
    const fields = { ...testDeviceSchema.parse(body), ...createEnrollmentCode(context) };
    const { record, isCreated } = await createRecord(context, staffUser, RECORD_TYPE, fields);
    return sendCreation(reply, { record: { ...record, deviceId: undefined }, isCreated });
  });

  app.delete('/staff/test-devices/:id', STAFF, async (request, reply) => {
    await deleteRecord(context, request.staffUser, RECORD_TYPE, parsePathId(request));
    return reply.code(204).send();
  });

  app.post('/device/test-enrollment', DEVICE, async ({ device, body }, reply) => {
    const { code } = enrollmentSchema.parse(body);
    await codeLimit.consumeAttempt(device.id);
    await enrollTestDevice(context, device.id, code);
    return reply.code(204).send();
  });

  app.delete('/device/test-enrollment', DEVICE, async ({ device }, reply) => {
    await deleteEnrollment(pool, device.id);
    return reply.code(204).send();
  });
}

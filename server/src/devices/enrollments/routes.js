import { nameSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { listDutyDevices, listTestDevices } from './queries.js';
import { createEnrollmentCode, enrollDevice, ENROLLMENT_TYPES } from './service.js';
import { DEVICE, STAFF } from '../../infrastructure/http/access.js';
import { addIdField, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';
import { createServerRateLimit } from '../../infrastructure/rateLimits.js';
import { createRecord, deleteRecord } from '../../records/editor.js';

const labelSchema = addIdField(z.object({ label: nameSchema }));
const codeSchema = z.object({ code: nameSchema });

/** `typeName` is a key of ENROLLMENT_TYPES. Without `staffAccess`, only admins add and delete. */
function registerTypeRoutes(app, context, typeName, staffAccess = {}) {
  const type = ENROLLMENT_TYPES[typeName];

  app.post(`/staff/${typeName}-devices`, staffAccess, async ({ staffUser, body }, reply) => {
    const fields = { ...labelSchema.parse(body), ...createEnrollmentCode(context) };
    const { record, isCreated } = await createRecord(context, staffUser, type, fields);
    return sendCreation(reply, { record: { ...record, deviceId: undefined }, isCreated });
  });

  app.delete(`/staff/${typeName}-devices/:id`, staffAccess, async (request, reply) => {
    await deleteRecord(context, request.staffUser, type, parsePathId(request));
    return reply.code(204).send();
  });

  app.delete(`/device/${typeName}-enrollment`, DEVICE, async ({ device }, reply) => {
    await type.endEnrollment(context.pool, device.id);
    return reply.code(204).send();
  });
}

export function registerEnrollmentRoutes(app, context) {
  const { pool, clock } = context;
  const codeLimit = createServerRateLimit({ name: 'enrollments', attemptCount: 10, windowS: 600 });

  registerTypeRoutes(app, context, 'test', STAFF);
  registerTypeRoutes(app, context, 'duty');

  app.get('/staff/test-devices', STAFF, () => listTestDevices(pool, clock.getCurrentTime()));

  app.get('/staff/duty-devices', STAFF, async ({ staffUser }) => {
    const dutyDevices = await listDutyDevices(pool, clock.getCurrentTime());
    return staffUser.role === 'admin'
      ? dutyDevices
      : dutyDevices.map((dutyDevice) => ({ ...dutyDevice, code: null }));
  });

  app.post('/device/test-enrollment', DEVICE, async ({ device, body }, reply) => {
    const { code } = codeSchema.parse(body);
    await codeLimit.consumeAttempt(device.id);
    await enrollDevice(context, device.id, code);
    return reply.code(204).send();
  });
}

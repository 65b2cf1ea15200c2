import { recipientSchema, shareEventSchema } from '@quadlight/common/schemas/sharing.js';

import {
  deleteRecipient,
  findRecipient,
  insertOrFindRow,
  listRecipients,
  updateRecipient,
} from './queries.js';
import { requireOwnRecord } from '../../infrastructure/errors.js';
import { DEVICE } from '../../infrastructure/http/access.js';
import { addIdField, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';
import { createDeviceWriteLimit } from '../../infrastructure/rateLimits.js';

const newRecipientSchema = addIdField(recipientSchema);

export function registerSharingRoutes(app, { pool, clock }) {
  const deviceLimit = createDeviceWriteLimit();

  async function createOwnRecord(reply, table, fields) {
    const deviceId = reply.request.device.id;
    await deviceLimit.consumeAttempt(deviceId);
    const creation = await insertOrFindRow(pool, table, { ...fields, deviceId });
    requireOwnRecord(creation.record, deviceId, 'Record');
    return sendCreation(reply, creation);
  }

  async function requireRecipient(request) {
    const recipient = await findRecipient(pool, parsePathId(request));
    return requireOwnRecord(recipient, request.device.id, 'Recipient');
  }

  app.get('/recipients', DEVICE, ({ device }) => listRecipients(pool, device.id));

  app.post('/recipients', DEVICE, ({ body }, reply) =>
    createOwnRecord(reply, 'recipients', newRecipientSchema.parse(body))
  );

  app.put('/recipients/:id', DEVICE, async (request) => {
    const { id } = await requireRecipient(request);
    return updateRecipient(pool, id, recipientSchema.parse(request.body));
  });

  app.delete('/recipients/:id', DEVICE, async (request, reply) => {
    const { id } = await requireRecipient(request);
    await deleteRecipient(pool, id);
    return reply.code(204).send();
  });

  app.post('/shares', DEVICE, ({ body }, reply) => {
    const fields = { ...shareEventSchema.parse(body), createdAt: clock.getCurrentTime() };
    return createOwnRecord(reply, 'share_events', fields);
  });
}

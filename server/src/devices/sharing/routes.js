import { recipientSchema, shareEventSchema } from '@quadlight/common/schemas/sharing.js';

import { deleteRecipient, listRecipients, updateRecipient } from './queries.js';
import { createRecipient, createShareEvent, requireRecipient } from './service.js';
import { DEVICE } from '../../infrastructure/http/access.js';
import { addIdField, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';
import { createDeviceWriteLimit } from '../../infrastructure/rateLimits.js';

const newRecipientSchema = addIdField(recipientSchema);

export function registerSharingRoutes(app, context) {
  const { pool } = context;
  const deviceLimit = createDeviceWriteLimit('sharing');

  app.get('/recipients', DEVICE, ({ device }) => listRecipients(pool, device.id));

  app.post('/recipients', DEVICE, async ({ device, body }, reply) => {
    const fields = newRecipientSchema.parse(body);
    await deviceLimit.consumeAttempt(device.id);
    return sendCreation(reply, await createRecipient(context, device.id, fields));
  });

  app.put('/recipients/:id', DEVICE, async (request) => {
    const { id } = await requireRecipient(context, request.device.id, parsePathId(request));
    return updateRecipient(pool, id, recipientSchema.parse(request.body));
  });

  app.delete('/recipients/:id', DEVICE, async (request, reply) => {
    const { id } = await requireRecipient(context, request.device.id, parsePathId(request));
    await deleteRecipient(pool, id);
    return reply.code(204).send();
  });

  app.post('/shares', DEVICE, async ({ device, body }, reply) => {
    const fields = shareEventSchema.parse(body);
    await deviceLimit.consumeAttempt(device.id);
    return sendCreation(reply, await createShareEvent(context, device.id, fields));
  });
}

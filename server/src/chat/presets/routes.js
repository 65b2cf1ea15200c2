import { presetReplySchema } from '@quadlight/common/schemas/messages.js';

import { listPresetReplies } from './queries.js';
import { STAFF } from '../../infrastructure/http/access.js';
import { addIdField, parseChanges, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCreation } from '../../infrastructure/http/responses.js';
import { createRecord, deleteRecord, updateRecord } from '../../records/editor.js';

const RECORD_TYPE = { table: 'preset_replies', subject: 'presetReply' };

const newPresetSchema = addIdField(presetReplySchema);

export function registerPresetReplyRoutes(app, context) {
  app.get('/staff/preset-replies', STAFF, () => listPresetReplies(context.pool));

  app.post('/staff/preset-replies', async ({ staffUser, body }, reply) => {
    const fields = newPresetSchema.parse(body);
    return sendCreation(reply, await createRecord(context, staffUser, RECORD_TYPE, fields));
  });

  app.patch('/staff/preset-replies/:id', (request) => {
    const changes = parseChanges(request, presetReplySchema);
    return updateRecord(context, request.staffUser, RECORD_TYPE, parsePathId(request), changes);
  });

  app.delete('/staff/preset-replies/:id', async (request, reply) => {
    await deleteRecord(context, request.staffUser, RECORD_TYPE, parsePathId(request));
    return reply.code(204).send();
  });
}

import { guideSchema } from '@quadlight/common/schemas/directory.js';

import { listGuides, listPublishedGuides } from './queries.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { addIdField, parseChanges, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCachedList, sendCreation } from '../../infrastructure/http/responses.js';
import { createRecord, deleteRecord, updateRecord } from '../../records/editor.js';

const RECORD_TYPE = { table: 'guides', subject: 'guide', resource: 'guides' };

const newGuideSchema = addIdField(guideSchema);

export function registerGuideRoutes(app, context) {
  app.get('/guides', PUBLIC, (request, reply) =>
    sendCachedList(context, reply, 'guides', () => listPublishedGuides(context.pool))
  );

  app.get('/staff/guides', () => listGuides(context.pool));

  app.post('/staff/guides', async ({ staffUser, body }, reply) => {
    const fields = newGuideSchema.parse(body);
    return sendCreation(reply, await createRecord(context, staffUser, RECORD_TYPE, fields));
  });

  app.route({
    method: ['PUT', 'PATCH'],
    url: '/staff/guides/:id',
    handler(request) {
      const changes = parseChanges(request, guideSchema);
      return updateRecord(context, request.staffUser, RECORD_TYPE, parsePathId(request), changes);
    },
  });

  app.delete('/staff/guides/:id', async (request, reply) => {
    await deleteRecord(context, request.staffUser, RECORD_TYPE, parsePathId(request));
    return reply.code(204).send();
  });
}

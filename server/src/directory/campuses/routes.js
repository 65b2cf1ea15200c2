import { campusChangesSchema, campusSchema } from '@quadlight/common/schemas/directory.js';
import { campusIdSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { removeCampus } from './deletion/service.js';
import { listCampusesWithDeviceCounts, listCampusNames } from './queries.js';
import { changeCampus, createCampus, listPublicCampuses } from './service.js';
import { PUBLIC, STAFF } from '../../infrastructure/http/access.js';
import { parseChanges, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCachedList, sendCreation } from '../../infrastructure/http/responses.js';

const removalSchema = z.object({ moveTo: campusIdSchema.optional() });

export function registerCampusRoutes(app, context) {
  app.get('/campuses', PUBLIC, (request, reply) =>
    sendCachedList(context, reply, 'campuses', () => listPublicCampuses(context.pool))
  );

  app.get('/staff/campuses', () => listCampusesWithDeviceCounts(context.pool));

  app.get('/staff/campuses/names', STAFF, () => listCampusNames(context.pool));

  app.post('/staff/campuses', async ({ staffUser, body }, reply) =>
    sendCreation(reply, await createCampus(context, staffUser, campusSchema.parse(body)))
  );

  app.patch('/staff/campuses/:id', (request) => {
    const id = parsePathId(request, campusIdSchema);
    const changes = parseChanges(request, campusChangesSchema);
    return changeCampus(context, request.staffUser, id, changes);
  });

  app.delete('/staff/campuses/:id', async (request, reply) => {
    const id = parsePathId(request, campusIdSchema);
    await removeCampus(context, request.staffUser, id, removalSchema.parse(request.query));
    return reply.code(204).send();
  });
}

import { mapPointSchema } from '@quadlight/common/schemas/directory.js';
import * as z from 'zod';

import { listMapPoints } from './queries.js';
import { loadMapPoints } from './service.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import {
  addIdField,
  campusFilterSchema,
  parseChanges,
  parsePathId,
} from '../../infrastructure/http/requests.js';
import { sendCachedList, sendCreation } from '../../infrastructure/http/responses.js';
import { createRecord, deleteRecord, updateRecord } from '../../records/editor.js';

const RECORD_TYPE = { table: 'map_points', subject: 'mapPoint', resource: 'mappoints' };

const newMapPointSchema = addIdField(mapPointSchema);
const filterSchema = z.object({
  campus: campusFilterSchema.default([]),
  hasFootprints: z.stringbool().default(false),
});

async function getMapPoints(context, { campus: campusIds, hasFootprints }) {
  if (!hasFootprints) {
    return listMapPoints(context.pool, campusIds);
  }
  const mapPoints = await loadMapPoints(context);
  return mapPoints.filter(({ campusId }) => campusIds.length === 0 || campusIds.includes(campusId));
}

export function registerMapPointRoutes(app, context) {
  app.get('/mappoints', PUBLIC, ({ query }, reply) =>
    sendCachedList(context, reply, 'mappoints', () =>
      getMapPoints(context, filterSchema.parse(query))
    )
  );

  app.post('/staff/mappoints', async ({ staffUser, body }, reply) => {
    const fields = newMapPointSchema.parse(body);
    return sendCreation(reply, await createRecord(context, staffUser, RECORD_TYPE, fields));
  });

  app.route({
    method: ['PUT', 'PATCH'],
    url: '/staff/mappoints/:id',
    handler(request) {
      const changes = parseChanges(request, mapPointSchema);
      return updateRecord(context, request.staffUser, RECORD_TYPE, parsePathId(request), changes);
    },
  });

  app.delete('/staff/mappoints/:id', async (request, reply) => {
    await deleteRecord(context, request.staffUser, RECORD_TYPE, parsePathId(request));
    return reply.code(204).send();
  });
}

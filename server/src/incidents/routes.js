import { BULK_ACTION_MAX_COUNT, BULK_ACTIONS } from '@quadlight/common/bulkActions.js';
import { HELP_OUTCOMES } from '@quadlight/common/enums.js';
import { NOTE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { getRoomKey } from '@quadlight/common/rooms.js';
import { createTextSchema, idSchema } from '@quadlight/common/schemas/fields.js';
import { helpDetailsSchema } from '@quadlight/common/schemas/helpRequests.js';
import { logEntrySchema } from '@quadlight/common/schemas/incidents.js';
import { messageSchema, messageTranslationsSchema } from '@quadlight/common/schemas/messages.js';
import { holdSchema } from '@quadlight/common/schemas/records.js';
import * as z from 'zod';

import { exportAfterActionRecord, getAfterActionRecord } from './afterActionRecord.js';
import { OTHER_AREA_NAMES } from './areas/locator.js';
import { getAreaDetail, getUnreachedRooms } from './areas/service.js';
import { getFeed, markEntriesRead } from './feed/service.js';
import { addLogNote, applyBulkAction, markRoom, sendAreaMessage } from './log/service.js';
import {
  getIncidentOverview,
  getIncidents,
  holdIncident,
  releaseIncident,
  requireIncident,
} from './service.js';
import { pageSchema } from '../infrastructure/database/paging.js';
import { STAFF } from '../infrastructure/http/access.js';
import { addIdField, parsePathId } from '../infrastructure/http/requests.js';
import { sendCreation } from '../infrastructure/http/responses.js';
import { sendCsv } from '../records/csv.js';

const areaIdSchema = z.union([idSchema, z.enum(Object.keys(OTHER_AREA_NAMES))]);
const areaSchema = z.object({ areaId: areaIdSchema });
const roomKeySchema = createTextSchema(0, NOTE_MAX_LENGTH);
const idListSchema = z.array(idSchema).max(500).default([]);

const feedSchema = pageSchema.extend({
  areaId: areaIdSchema.optional(),
  isUnread: z.stringbool().default(false),
});
const receiptSchema = z.object({ messageIds: idListSchema, tipIds: idListSchema });
const roomMarkSchema = addIdField(
  areaSchema.extend({
    // describeRoom can add a building's name, so this may exceed NAME_MAX_LENGTH.
    room: createTextSchema(1, NOTE_MAX_LENGTH).refine(getRoomKey, 'room must name a room'),
    isReached: z.boolean(),
  })
);
const areaMessageSchema = addIdField(
  messageSchema.extend({
    areaId: areaIdSchema,
    roomKey: roomKeySchema.optional(),
    translations: messageTranslationsSchema.optional(),
  })
);
const bulkActionSchema = areaSchema.extend({
  action: z.enum(BULK_ACTIONS),
  helpRequests: z
    .array(z.object({ id: idSchema, revision: z.int().min(0) }))
    .min(1)
    .max(BULK_ACTION_MAX_COUNT),
  outcome: z.enum(HELP_OUTCOMES).optional(),
  note: helpDetailsSchema.shape.note,
});

function loadIncident({ pool }, request) {
  return requireIncident(pool, parsePathId(request));
}

export function registerIncidentRoutes(app, context) {
  /** Adds a route under one incident. `handleRequest` takes `(incident, request, reply)`. */
  function addRoute(method, path, handleRequest) {
    app[method](`/staff/incidents/:id${path}`, STAFF, async (request, reply) =>
      handleRequest(await loadIncident(context, request), request, reply)
    );
  }

  app.get('/staff/incidents', STAFF, ({ query }) => getIncidents(context, pageSchema.parse(query)));

  addRoute('get', '', (incident) => getIncidentOverview(context, incident));

  addRoute('get', '/feed', (incident, { query }) =>
    getFeed(context, incident, feedSchema.parse(query))
  );

  addRoute('get', '/area', (incident, { query }) =>
    getAreaDetail(context, incident, areaSchema.parse(query).areaId)
  );

  addRoute('get', '/unreached-rooms', (incident) => getUnreachedRooms(context, incident));

  addRoute('post', '/read-receipts', async (incident, { body }, reply) => {
    await markEntriesRead(context, receiptSchema.parse(body));
    return reply.code(204).send();
  });

  addRoute('post', '/log-entries', async (incident, { staffUser, body }, reply) => {
    const note = addIdField(logEntrySchema).parse(body);
    return sendCreation(reply, await addLogNote(context, staffUser, incident, note));
  });

  addRoute('post', '/room-marks', async (incident, { staffUser, body }, reply) => {
    await markRoom(context, staffUser, incident, roomMarkSchema.parse(body));
    return reply.code(204).send();
  });

  addRoute('post', '/messages', (incident, { staffUser, body }) =>
    sendAreaMessage(context, staffUser, incident, areaMessageSchema.parse(body))
  );

  addRoute('post', '/bulk-actions', (incident, { staffUser, body }) =>
    applyBulkAction(context, staffUser, incident, bulkActionSchema.parse(body))
  );
}

export function registerIncidentRecordRoutes(app, context) {
  app.get('/staff/incidents/:id/record', STAFF, async (request) =>
    getAfterActionRecord(context, request.staffUser, await loadIncident(context, request))
  );

  app.get('/staff/incidents/:id/export.csv', STAFF, async (request, reply) => {
    const table = await exportAfterActionRecord(
      context,
      request.staffUser,
      await loadIncident(context, request)
    );
    return sendCsv(reply, 'quadlight-incident.csv', table);
  });

  app.put('/staff/incidents/:id/hold', async (request) => {
    const incident = await loadIncident(context, request);
    await holdIncident(context, request.staffUser, incident, holdSchema.parse(request.body).reason);
    return getIncidentOverview(context, incident);
  });

  app.delete('/staff/incidents/:id/hold', async (request, reply) => {
    await releaseIncident(context, request.staffUser, await loadIncident(context, request));
    return reply.code(204).send();
  });
}

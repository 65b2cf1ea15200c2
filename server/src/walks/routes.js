import { noteSchema, timeSchema } from '@quadlight/common/schemas/fields.js';
import { pointBatchSchema } from '@quadlight/common/schemas/tracking.js';
import { walkSchema, walkStartSchema } from '@quadlight/common/schemas/walks.js';

import {
  acknowledgeWalk,
  addWalkNote,
  closeWalk,
  getMonitoredWalks,
  getWalkTimeline,
  viewWalk,
} from './monitorService.js';
import { toFlaggedView, toMonitorView, toWalkerView } from './views.js';
import {
  addWalkPoints,
  completeWalkPath,
  createWalk,
  endWalk,
  extendWalk,
  getDeviceWalks,
  startWalk,
} from './walkerService.js';
import { answerInvitation, getWatchedWalk, setWatcherLeft } from './watcherService.js';
import { pageSchema } from '../infrastructure/database/paging.js';
import { DEVICE, PUBLIC, STAFF } from '../infrastructure/http/access.js';
import { addIdField, parsePathId } from '../infrastructure/http/requests.js';
import { sendCreation } from '../infrastructure/http/responses.js';

const walkNoteSchema = addIdField(noteSchema);
const closingSchema = walkNoteSchema.extend({ flaggedAt: timeSchema.optional() });

export function registerWalkerRoutes(app, context) {
  app.post('/walks', DEVICE, async ({ device, body }, reply) => {
    const { record, isCreated } = await createWalk(context, device, walkSchema.parse(body));
    return sendCreation(reply, { record: await toWalkerView(context, record), isCreated });
  });

  app.get('/device/walks', DEVICE, ({ device, query }) =>
    getDeviceWalks(context, device.id, pageSchema.parse(query))
  );

  app.post('/device/walks/:id/start', DEVICE, async (request) => {
    const id = parsePathId(request);
    const fields = walkStartSchema.parse(request.body);
    return toWalkerView(context, await startWalk(context, request.device, id, fields));
  });

  app.post('/device/walks/:id/points', DEVICE, async (request) => {
    const id = parsePathId(request);
    const batch = pointBatchSchema.parse(request.body);
    return toWalkerView(context, await addWalkPoints(context, request.device, id, batch));
  });

  app.post('/device/walks/:id/path', DEVICE, async (request) => {
    const id = parsePathId(request);
    const batch = pointBatchSchema.parse(request.body);
    return toWalkerView(context, await completeWalkPath(context, request.device, id, batch));
  });

  app.post('/device/walks/:id/extend', DEVICE, async (request) =>
    toWalkerView(context, await extendWalk(context, request.device, parsePathId(request)))
  );

  app.post('/device/walks/:id/arrive', DEVICE, async (request) =>
    toWalkerView(context, await endWalk(context, request.device, parsePathId(request), 'arrive'))
  );

  app.post('/device/walks/:id/cancel', DEVICE, async (request) =>
    toWalkerView(context, await endWalk(context, request.device, parsePathId(request), 'cancel'))
  );
}

/** The token in the path is the watcher's only credential. */
export function registerWatcherRoutes(app, context) {
  app.get('/walks/:token', PUBLIC, ({ params }) => getWatchedWalk(context, params.token));

  app.post('/walks/:token/accept', PUBLIC, ({ params }) =>
    answerInvitation(context, params.token, 'accept')
  );

  app.post('/walks/:token/decline', PUBLIC, ({ params }) =>
    answerInvitation(context, params.token, 'decline')
  );

  app.post('/walks/:token/leave', PUBLIC, ({ params }) =>
    setWatcherLeft(context, params.token, true)
  );

  app.post('/walks/:token/resume', PUBLIC, ({ params }) =>
    setWatcherLeft(context, params.token, false)
  );
}

export function registerWalkMonitorRoutes(app, context) {
  app.get('/staff/walks', STAFF, () => getMonitoredWalks(context));

  app.get('/staff/walks/:id', STAFF, async (request) =>
    toFlaggedView(context, await viewWalk(context, request.staffUser, parsePathId(request)))
  );

  app.post('/staff/walks/:id/acknowledge', STAFF, async (request) =>
    toMonitorView(await acknowledgeWalk(context, request.staffUser, parsePathId(request)))
  );

  app.post('/staff/walks/:id/close', STAFF, async (request) => {
    const id = parsePathId(request);
    const fields = closingSchema.parse(request.body);
    return toMonitorView(await closeWalk(context, request.staffUser, id, fields));
  });

  app.get('/staff/walks/:id/timeline', STAFF, (request) =>
    getWalkTimeline(context, parsePathId(request))
  );

  app.post('/staff/walks/:id/notes', STAFF, (request) =>
    addWalkNote(
      context,
      request.staffUser,
      parsePathId(request),
      walkNoteSchema.parse(request.body)
    )
  );
}

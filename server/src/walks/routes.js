import { noteSchema } from '@quadlight/common/schemas/fields.js';
import { pointBatchSchema } from '@quadlight/common/schemas/tracking.js';
import { walkSchema, walkStartSchema } from '@quadlight/common/schemas/walks.js';

import {
  acknowledgeWalk,
  closeWalk,
  getMonitoredWalks,
  viewFlaggedWalk,
} from './monitorService.js';
import { addWalkPoints } from './pointService.js';
import { createWalk, endWalk, extendWalk, getDeviceWalks, startWalk } from './walkerService.js';
import { answerInvitation, getWatchedWalk } from './watcherService.js';
import { toPriorityContext } from '../infrastructure/context.js';
import { pageSchema } from '../infrastructure/database/paging.js';
import { DEVICE, PUBLIC, STAFF } from '../infrastructure/http/access.js';
import { parsePathId } from '../infrastructure/http/requests.js';
import { sendCreation } from '../infrastructure/http/responses.js';

function registerWalkerRoutes(app, context) {
  app.post('/walks', DEVICE, async ({ device, body }, reply) =>
    sendCreation(reply, await createWalk(context, device, walkSchema.parse(body)))
  );

  app.get('/device/walks', DEVICE, ({ device, query }) =>
    getDeviceWalks(context, device.id, pageSchema.parse(query))
  );

  app.post('/device/walks/:id/start', DEVICE, (request) =>
    startWalk(context, request.device, parsePathId(request), walkStartSchema.parse(request.body))
  );

  app.post('/device/walks/:id/points', DEVICE, (request) =>
    addWalkPoints(
      context,
      request.device,
      parsePathId(request),
      pointBatchSchema.parse(request.body)
    )
  );

  app.post('/device/walks/:id/extend', DEVICE, (request) =>
    extendWalk(context, request.device, parsePathId(request))
  );

  for (const event of ['arrive', 'cancel']) {
    app.post(`/device/walks/:id/${event}`, DEVICE, (request) =>
      endWalk(context, request.device, parsePathId(request), event)
    );
  }
}

// The token in the path is the watcher's only credential.
function registerWatcherRoutes(app, context) {
  app.get('/walks/:token', PUBLIC, ({ params }) => getWatchedWalk(context, params.token));

  for (const event of ['accept', 'decline']) {
    app.post(`/walks/:token/${event}`, PUBLIC, ({ params }) =>
      answerInvitation(context, params.token, event)
    );
  }
}

function registerMonitorRoutes(app, context) {
  app.get('/staff/walks', STAFF, () => getMonitoredWalks(context));

  app.get('/staff/walks/:id', STAFF, (request) =>
    viewFlaggedWalk(context, request.staffUser, parsePathId(request))
  );

  app.post('/staff/walks/:id/acknowledge', STAFF, (request) =>
    acknowledgeWalk(context, request.staffUser, parsePathId(request))
  );

  app.post('/staff/walks/:id/close', STAFF, (request) =>
    closeWalk(context, request.staffUser, parsePathId(request), noteSchema.parse(request.body).note)
  );
}

export function registerWalkRoutes(app, context) {
  registerWalkerRoutes(app, context);
  registerWatcherRoutes(app, context);
  registerMonitorRoutes(app, toPriorityContext(context));
}

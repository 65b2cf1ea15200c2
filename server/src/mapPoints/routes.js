import { mapPointSchema } from '@quadlight/common/schemas/directory.js';

import { listMapPoints } from './queries.js';
import { PUBLIC } from '../http/access.js';
import { registerEditorRoutes } from '../http/editorRoutes.js';
import { campusFilterSchema } from '../http/requests.js';
import { sendCachedList } from '../http/responses.js';
import { createRecordEditor } from '../recordEditor.js';

export function registerMapPointRoutes(app, context) {
  app.get('/mappoints', PUBLIC, ({ query }, reply) =>
    sendCachedList(context, reply, 'mappoints', () =>
      listMapPoints(context.pool, campusFilterSchema.parse(query.campus))
    )
  );

  const editor = createRecordEditor(context, {
    table: 'map_points',
    subject: 'mapPoint',
    resource: 'mappoints',
  });
  registerEditorRoutes(app, { path: '/staff/mappoints', schema: mapPointSchema, editor });
}

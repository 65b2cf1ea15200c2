import { mapPointSchema } from '@quadlight/common/schemas/directory.js';

import { listMapPoints } from './queries.js';
import { createRecordEditor } from '../../directory/recordEditor.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { registerEditorRoutes } from '../../infrastructure/http/editorRoutes.js';
import { campusFilterSchema } from '../../infrastructure/http/requests.js';
import { sendCachedList } from '../../infrastructure/http/responses.js';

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

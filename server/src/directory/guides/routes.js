import { guideSchema } from '@quadlight/common/schemas/directory.js';

import { listGuides } from './queries.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { registerEditorRoutes } from '../../infrastructure/http/editorRoutes.js';
import { sendCachedList } from '../../infrastructure/http/responses.js';
import { createRecordEditor } from '../recordEditor.js';

export function registerGuideRoutes(app, context) {
  app.get('/guides', PUBLIC, (request, reply) =>
    sendCachedList(context, reply, 'guides', async () => {
      const guides = await listGuides(context.pool);
      return guides.filter((guide) => guide.isPublished);
    })
  );

  app.get('/staff/guides', () => listGuides(context.pool));

  const editor = createRecordEditor(context, {
    table: 'guides',
    subject: 'guide',
    resource: 'guides',
  });
  registerEditorRoutes(app, { path: '/staff/guides', schema: guideSchema, editor });
}

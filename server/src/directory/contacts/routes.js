import { contactSchema } from '@quadlight/common/schemas/directory.js';
import { campusIdSchema, idSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { listContacts } from './queries.js';
import { reorderContacts, requirePoliceContacts } from './service.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { registerEditorRoutes } from '../../infrastructure/http/editorRoutes.js';
import { campusFilterSchema, parsePathId } from '../../infrastructure/http/requests.js';
import { sendCachedList } from '../../infrastructure/http/responses.js';
import { createRecordEditor } from '../recordEditor.js';

const orderSchema = z.object({ contactIds: z.array(idSchema).max(500) });

export function registerContactRoutes(app, context) {
  app.get('/contacts', PUBLIC, ({ query }, reply) =>
    sendCachedList(context, reply, 'contacts', () =>
      listContacts(context.pool, campusFilterSchema.parse(query.campus))
    )
  );

  const editor = createRecordEditor(context, {
    table: 'contacts',
    subject: 'contact',
    resource: 'contacts',
    checkTable: requirePoliceContacts,
  });
  registerEditorRoutes(app, { path: '/staff/contacts', schema: contactSchema, editor });

  app.put('/staff/campuses/:id/contact-order', async (request, reply) => {
    const campusId = parsePathId(request, campusIdSchema);
    const { contactIds } = orderSchema.parse(request.body);
    await reorderContacts(context, request.staffUser, { campusId, contactIds });
    return reply.code(204).send();
  });
}

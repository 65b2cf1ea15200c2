import { contactSchema } from '@quadlight/common/schemas/directory.js';
import { campusIdSchema, idSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { listContacts } from './queries.js';
import { changeContact, removeContact, reorderContacts } from './service.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import {
  addIdField,
  campusFilterSchema,
  parseChanges,
  parsePathId,
} from '../../infrastructure/http/requests.js';
import { sendCachedList, sendCreation } from '../../infrastructure/http/responses.js';
import { createRecord } from '../../records/editor.js';
import { resolveCampusIds } from '../campuses/service.js';

const RECORD_TYPE = { table: 'contacts', subject: 'contact', resource: 'contacts' };

const newContactSchema = addIdField(contactSchema);
const orderSchema = z.object({ contactIds: z.array(idSchema).max(500) });

export function registerContactRoutes(app, context) {
  app.get('/contacts', PUBLIC, ({ query }, reply) =>
    sendCachedList(context, reply, 'contacts', async () => {
      const campusIds = campusFilterSchema.parse(query.campus);
      return listContacts(context.pool, await resolveCampusIds(context.pool, campusIds));
    })
  );

  app.post('/staff/contacts', async ({ staffUser, body }, reply) => {
    const fields = newContactSchema.parse(body);
    return sendCreation(reply, await createRecord(context, staffUser, RECORD_TYPE, fields));
  });

  app.route({
    method: ['PUT', 'PATCH'],
    url: '/staff/contacts/:id',
    handler(request) {
      const changes = parseChanges(request, contactSchema);
      return changeContact(context, request.staffUser, parsePathId(request), changes);
    },
  });

  app.delete('/staff/contacts/:id', async (request, reply) => {
    await removeContact(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });

  app.put('/staff/campuses/:id/contact-order', async (request, reply) => {
    const campusId = parsePathId(request, campusIdSchema);
    const { contactIds } = orderSchema.parse(request.body);
    await reorderContacts(context, request.staffUser, { campusId, contactIds });
    return reply.code(204).send();
  });
}

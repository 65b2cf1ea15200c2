import { PHOTO_MAX_SIZE_BYTES } from '@quadlight/common/limits.js';
import * as z from 'zod';

import { getPublicPhoto, getStaffPhoto, storeAlertPhoto, withdrawAlertPhoto } from './service.js';
import { PUBLIC, STAFF } from '../../infrastructure/http/access.js';
import { readMultipartForm } from '../../infrastructure/http/multipart.js';
import { addIdField, parsePathId } from '../../infrastructure/http/requests.js';
import { addEtag, sendCreation, sendWithEtag } from '../../infrastructure/http/responses.js';

const uploadSchema = addIdField(z.object({ photo: z.instanceof(Buffer) }));

export function registerAlertPhotoRoutes(app, context) {
  const { pool, cache } = context;

  app.get('/alert-photos/:id', PUBLIC, async (request, reply) => {
    const id = parsePathId(request);
    const loadPhoto = async () =>
      addEtag({ body: await getPublicPhoto(pool, id), type: 'image/jpeg' });
    const clientKey = `${request.ip} photo`;
    const response = await cache.loadValue('alerts', `photo ${id}`, loadPhoto, { clientKey });
    return sendWithEtag(reply, response);
  });

  app.post('/staff/alert-photos', STAFF, async (request, reply) => {
    const form = await readMultipartForm(request, { maxFileSizeBytes: PHOTO_MAX_SIZE_BYTES });
    const { id, photo } = uploadSchema.parse({ ...form.fields, photo: form.file?.bytes });
    return sendCreation(reply, await storeAlertPhoto(context, { id, bytes: photo }));
  });

  app.get('/staff/alert-photos/:id', STAFF, async (request, reply) => {
    const jpeg = await getStaffPhoto(pool, parsePathId(request));
    return reply.type('image/jpeg').send(jpeg);
  });

  app.delete('/staff/alerts/:id/photo', STAFF, async (request, reply) => {
    await withdrawAlertPhoto(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });
}

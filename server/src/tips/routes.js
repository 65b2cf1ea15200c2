import { TIP_CATEGORIES, TIP_STATUSES } from '@quadlight/common/enums.js';
import { LABEL_MAX_LENGTH, PHOTO_MAX_SIZE_BYTES } from '@quadlight/common/limits.js';
import {
  campusIdSchema,
  createTextSchema,
  idSchema,
  noteSchema,
} from '@quadlight/common/schemas/fields.js';
import { tipSchema } from '@quadlight/common/schemas/tips.js';
import * as z from 'zod';

import { createPhotoQuota } from './photoQuota.js';
import {
  acknowledgeTip,
  addTipNote,
  changeTipStatus,
  getStaffTips,
  getTipDetail,
  getTipPhoto,
  getTips,
  openSenderChat,
  submitTip,
} from './service.js';
import { authenticateDevice } from '../devices/authentication.js';
import { pageSchema } from '../infrastructure/database/paging.js';
import { DEVICE, getBearerToken, PUBLIC, STAFF } from '../infrastructure/http/access.js';
import { readMultipartForm } from '../infrastructure/http/multipart.js';
import { addIdField, parsePathId } from '../infrastructure/http/requests.js';
import { sendCreation } from '../infrastructure/http/responses.js';
import { createDeviceWriteLimit, createServerRateLimit } from '../infrastructure/rateLimits.js';

const formNumberSchema = z
  .string()
  .optional()
  .transform((text) => (text?.trim() ? Number(text) : undefined));

// A form sends every value as text, and each line break as CRLF.
const tipFormSchema = z
  .looseObject({
    anonymous: z.stringbool().default(false),
    description: z.string().transform((text) => text.replaceAll('\r\n', '\n')),
    lat: formNumberSchema,
    lng: formNumberSchema,
  })
  .pipe(tipSchema);

const statusSchema = z.object({ status: z.enum(TIP_STATUSES) });
const tipNoteSchema = addIdField(noteSchema);
const filterSchema = statusSchema
  .extend({
    alertId: idSchema,
    campus: campusIdSchema,
    category: z.enum(TIP_CATEGORIES),
    isAlarming: z.stringbool(),
    search: createTextSchema(0, LABEL_MAX_LENGTH),
  })
  .partial();

export function registerTipRoutes(app, context) {
  const { pool, config } = context;
  const addressLimit = createServerRateLimit({
    name: 'anonymousTips',
    attemptCount: config.anonymousTipLimit,
    windowS: 600,
  });
  const deviceLimit = createDeviceWriteLimit('tips');
  const acceptPhoto = createPhotoQuota(context);

  async function getSenderId(request, tip) {
    if (tip.anonymous) {
      await addressLimit.consumeAttempt(request.ip);
      return null;
    }
    const device = await authenticateDevice(context, getBearerToken(request));
    await deviceLimit.consumeAttempt(device.id);
    return device.id;
  }

  app.post('/tips', PUBLIC, async (request, reply) => {
    const form = await readMultipartForm(request, { maxFileSizeBytes: PHOTO_MAX_SIZE_BYTES });
    const tip = tipFormSchema.parse(form.fields);
    const deviceId = await getSenderId(request, tip);
    const jpeg = form.file && (await acceptPhoto(form.file.bytes, request.ip));
    const isPhotoOmitted = jpeg === null;
    return sendCreation(
      reply,
      await submitTip(context, { ...tip, deviceId, jpeg, isPhotoOmitted })
    );
  });

  app.get('/tips/mine', DEVICE, ({ device, query }) =>
    getTips(pool, { deviceId: device.id }, pageSchema.parse(query))
  );

  app.get('/staff/tips', STAFF, ({ query }) =>
    getStaffTips(pool, filterSchema.parse(query), pageSchema.parse(query))
  );

  app.get('/staff/tips/:id', STAFF, (request) => getTipDetail(context, parsePathId(request)));

  app.get('/staff/tips/:id/photo', STAFF, async (request, reply) => {
    const jpeg = await getTipPhoto(pool, parsePathId(request));
    return reply.type('image/jpeg').send(jpeg);
  });

  app.patch('/staff/tips/:id', STAFF, async (request) => {
    const id = parsePathId(request);
    await changeTipStatus(context, request.staffUser, id, statusSchema.parse(request.body).status);
    return getTipDetail(context, id);
  });

  app.post('/staff/tips/:id/acknowledge', STAFF, async (request) => {
    const id = parsePathId(request);
    await acknowledgeTip(context, request.staffUser, id);
    return getTipDetail(context, id);
  });

  app.post('/staff/tips/:id/conversation', STAFF, (request) =>
    openSenderChat(context, request.staffUser, parsePathId(request))
  );

  app.post('/staff/tips/:id/notes', STAFF, async (request) => {
    const id = parsePathId(request);
    await addTipNote(context, request.staffUser, id, tipNoteSchema.parse(request.body));
    return getTipDetail(context, id);
  });
}

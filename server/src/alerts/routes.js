import { RECEIPTS_PER_REQUEST } from '@quadlight/common/limits.js';
import { alertSchema, audienceSchema, followUpSchema } from '@quadlight/common/schemas/alerts.js';
import { idSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { exportAlertsCsv } from './csvExport.js';
import { createReceiptWriter, describeAudience } from './delivery/service.js';
import { listStaleAlerts } from './publicPages/service.js';
import { listPublicAlerts, listTestAlerts } from './queries.js';
import { sendAlert, sendFollowUp } from './sending.js';
import { toPublicAlert } from './service.js';
import { getStaffAlert, listStaffAlerts, loadStaffAlert } from './staffViews.js';
import { resolveCampusIds } from '../directory/campuses/service.js';
import { pageSchema } from '../infrastructure/database/paging.js';
import { createUnavailableError } from '../infrastructure/errors.js';
import { DEVICE, DEVICE_UPLOAD, PUBLIC, STAFF } from '../infrastructure/http/access.js';
import { campusFilterSchema, parsePathId } from '../infrastructure/http/requests.js';
import { sendCachedList, sendCreation } from '../infrastructure/http/responses.js';
import { sendCsv } from '../records/csv.js';

const publicListSchema = pageSchema.extend({ campus: campusFilterSchema });
const staffListSchema = pageSchema.extend({ status: z.literal('active').optional() });
const receiptsSchema = z.object({ alertIds: z.array(idSchema).max(RECEIPTS_PER_REQUEST) });
const exportSchema = z.object({
  campus: campusFilterSchema,
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
});

/** Only the first page is in memory. */
async function listStalePage(staleContext, query) {
  const { campus, limit, before } = publicListSchema.parse(query);
  if (before) {
    throw createUnavailableError();
  }
  return (await listStaleAlerts(staleContext, campus, limit)).map(toPublicAlert);
}

export function registerAlertRoutes(app, context) {
  const { pool } = context;

  async function listCurrentPage(query) {
    const { campus, ...page } = publicListSchema.parse(query);
    const campusIds = [...campus, ...(await resolveCampusIds(pool, campus))];
    return (await listPublicAlerts(pool, campusIds, page)).map(toPublicAlert);
  }

  app.get('/alerts', PUBLIC, ({ query }, reply) =>
    sendCachedList(
      context,
      reply,
      'alerts',
      () => listCurrentPage(query),
      (staleContext) => listStalePage(staleContext, query)
    )
  );

  app.get('/device/test-alerts', DEVICE, async ({ device, query }) =>
    (await listTestAlerts(pool, device.id, pageSchema.parse(query))).map(toPublicAlert)
  );

  app.post('/staff/alerts/audience', STAFF, ({ body }) =>
    describeAudience(context, audienceSchema.parse(body))
  );

  app.post('/staff/alerts', STAFF, async ({ staffUser, body }, reply) => {
    const { record, isCreated } = await sendAlert(context, staffUser, alertSchema.parse(body));
    return sendCreation(reply, { record: await loadStaffAlert(context, record), isCreated });
  });

  app.post('/staff/alerts/:id/updates', STAFF, async (request, reply) => {
    const fields = { ...followUpSchema.parse(request.body), alertId: parsePathId(request) };
    const { record, isCreated } = await sendFollowUp(context, request.staffUser, fields);
    return sendCreation(reply, { record: await loadStaffAlert(context, record), isCreated });
  });

  app.get('/staff/alerts', STAFF, ({ query }) =>
    listStaffAlerts(context, staffListSchema.parse(query))
  );

  app.get('/staff/alerts/:id', STAFF, (request) => getStaffAlert(context, parsePathId(request)));

  app.get('/staff/alerts/export.csv', STAFF, async ({ staffUser, query }, reply) => {
    const table = await exportAlertsCsv(context, staffUser, exportSchema.parse(query));
    return sendCsv(reply, 'quadlight-alerts.csv', table);
  });
}

export function registerAlertReceiptRoutes(app, context) {
  const recordReceipts = createReceiptWriter(context);

  app.post('/device/alert-receipts', DEVICE_UPLOAD, async ({ device, body }, reply) => {
    await recordReceipts({ ...receiptsSchema.parse(body), deviceId: device.id });
    return reply.code(204).send();
  });
}

import { SEARCHABLE_RECORD_TYPES } from '@quadlight/common/records.js';
import { caseNumberSchema, holdSchema } from '@quadlight/common/schemas/records.js';
import * as z from 'zod';

import { sendCsv } from './csv.js';
import { filtersSchema } from './filters.js';
import { holdRecord, releaseRecord } from './holds/service.js';
import { createPrintout, exportRecords, searchRecords } from './search/service.js';
import { auditRecordPrint, changeCaseNumber, getRecord } from './service.js';
import { pageSchema } from '../infrastructure/database/paging.js';
import { STAFF } from '../infrastructure/http/access.js';
import { parseChanges, parsePathId } from '../infrastructure/http/requests.js';

const recordFiltersSchema = filtersSchema.extend({
  type: z.enum(SEARCHABLE_RECORD_TYPES).optional(),
  caseNumber: caseNumberSchema.shape.caseNumber.default(''),
  isHeld: z.stringbool().default(false),
});

export function registerRecordRoutes(app, context) {
  app.get('/staff/records', STAFF, ({ query }) =>
    searchRecords(context, recordFiltersSchema.parse(query), pageSchema.parse(query))
  );

  app.get('/staff/records/printout', STAFF, ({ staffUser, query }) =>
    createPrintout(context, staffUser, recordFiltersSchema.parse(query))
  );

  app.get('/staff/records/export.csv', STAFF, async ({ staffUser, query }, reply) => {
    const table = await exportRecords(context, staffUser, recordFiltersSchema.parse(query));
    return sendCsv(reply, 'quadlight-records.csv', table);
  });

  app.get('/staff/records/:id', STAFF, (request) => getRecord(context, parsePathId(request)));

  app.patch('/staff/records/:id', STAFF, async (request) => {
    const id = parsePathId(request);
    await changeCaseNumber(context, request.staffUser, id, parseChanges(request, caseNumberSchema));
    return getRecord(context, id);
  });

  app.post('/staff/records/:id/prints', STAFF, async (request, reply) => {
    await auditRecordPrint(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });

  app.put('/staff/records/:id/hold', async (request) => {
    const id = parsePathId(request);
    await holdRecord(context, request.staffUser, id, holdSchema.parse(request.body).reason);
    return getRecord(context, id);
  });

  app.delete('/staff/records/:id/hold', async (request, reply) => {
    await releaseRecord(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });
}

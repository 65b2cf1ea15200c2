import { isOfficeOpen } from '@quadlight/common/officeHours.js';
import { districtSchema } from '@quadlight/common/schemas/directory.js';

import { findDistrict, findSetupProgress } from './queries.js';
import { loadDistrict, saveDistrict, sendTestMail } from './service.js';
import { pickFields } from '../../infrastructure/database/rows.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { parseChanges } from '../../infrastructure/http/requests.js';
import { sendPossiblyStale, serializeWithEtag } from '../../infrastructure/http/responses.js';
import { loadWithStaleFallback } from '../../infrastructure/staleFallback.js';

const PUBLIC_FIELDS = [
  'name',
  'timeZone',
  'officeHours',
  'closedDates',
  'publicEmergencyNumber',
  'tipRetentionMonths',
  'chatRetentionMonths',
  'helpRequestRetentionMonths',
  'appStoreUrl',
  'playStoreUrl',
];

export function registerDistrictRoutes(app, context) {
  const { pool, clock, config } = context;

  app.get('/district', PUBLIC, async (request, reply) => {
    const { value: district, staleSince } = await loadWithStaleFallback(context, loadDistrict);
    const publicDistrict = {
      ...pickFields(district, PUBLIC_FIELDS),
      isOfficeOpen: isOfficeOpen(district, clock.getCurrentTime()),
      publicUrl: config.publicUrl,
    };
    return sendPossiblyStale(reply, { value: serializeWithEtag(publicDistrict), staleSince });
  });

  app.get('/staff/setup', () => findSetupProgress(pool));

  app.get('/staff/district', () => findDistrict(pool));

  app.route({
    method: ['PUT', 'PATCH'],
    url: '/staff/district',
    handler: (request) =>
      saveDistrict(context, request.staffUser, parseChanges(request, districtSchema)),
  });

  app.post('/staff/district/test-mail', async ({ staffUser }, reply) => {
    await sendTestMail(context, staffUser);
    return reply.code(204).send();
  });
}

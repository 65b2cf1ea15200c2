import { districtSchema } from '@quadlight/common/schemas/directory.js';

import { findDistrict, findSetupProgress } from './queries.js';
import { loadDistrict, saveDistrict, sendTestMail, toPublicDistrict } from './service.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { parseChanges } from '../../infrastructure/http/requests.js';
import { sendPossiblyStale, serializeWithEtag } from '../../infrastructure/http/responses.js';
import { loadWithStaleFallback } from '../../infrastructure/staleFallback.js';

export function registerDistrictRoutes(app, context) {
  const { pool } = context;

  app.get('/district', PUBLIC, async (request, reply) => {
    const { value: district, staleSince } = await loadWithStaleFallback(context, loadDistrict);
    const publicDistrict = toPublicDistrict(context, district);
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

import { exerciseDetailsSchema, threatDetailsSchema } from '@quadlight/common/schemas/records.js';

import { changeCleryDetails, getCleryDetails } from './service.js';
import { STAFF } from '../../infrastructure/http/access.js';
import { parseChanges, parsePathId } from '../../infrastructure/http/requests.js';

const detailsSchema = exerciseDetailsSchema.extend(threatDetailsSchema.shape);

export function registerCleryRoutes(app, context) {
  app.get('/staff/alerts/:id/clery-details', STAFF, (request) =>
    getCleryDetails(context.pool, parsePathId(request))
  );

  app.patch('/staff/alerts/:id/clery-details', STAFF, (request) => {
    const changes = parseChanges(request, detailsSchema);
    return changeCleryDetails(context, request.staffUser, parsePathId(request), changes);
  });
}

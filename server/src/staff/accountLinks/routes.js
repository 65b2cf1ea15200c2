import { credentialsSchema } from '@quadlight/common/schemas/staff.js';
import * as z from 'zod';

import { describeAccountLink, redeemAccountLink } from './service.js';
import { PUBLIC } from '../../infrastructure/http/access.js';

const lookupSchema = z.object({ token: z.string().max(200) });
const redemptionSchema = credentialsSchema.extend(lookupSchema.shape);

export function registerAccountLinkRoutes(app, context) {
  app.post('/account/link-lookups', PUBLIC, ({ body }) =>
    describeAccountLink(context, lookupSchema.parse(body).token)
  );

  app.post('/account/link-redemptions', PUBLIC, ({ body }) =>
    redeemAccountLink(context, redemptionSchema.parse(body))
  );
}

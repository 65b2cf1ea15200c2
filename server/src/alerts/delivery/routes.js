import { RECEIPTS_PER_REQUEST } from '@quadlight/common/limits.js';
import { audienceSchema } from '@quadlight/common/schemas/alerts.js';
import { idSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { describeAudience, recordReceipts } from './service.js';
import { toPriorityContext } from '../../infrastructure/context.js';
import { DEVICE, STAFF } from '../../infrastructure/http/access.js';

const receiptsSchema = z.object({ alertIds: z.array(idSchema).max(RECEIPTS_PER_REQUEST) });

export function registerAlertDeliveryRoutes(app, context) {
  app.post('/staff/alerts/audience', STAFF, ({ body }) =>
    describeAudience(toPriorityContext(context), audienceSchema.parse(body))
  );

  app.post('/device/alert-receipts', DEVICE, async ({ device, body }, reply) => {
    await recordReceipts(context, device.id, receiptsSchema.parse(body).alertIds);
    return reply.code(204).send();
  });
}

import * as z from 'zod';

import { loadSyncResponse } from './service.js';

// The query that authenticates the request also loads everything that is specific to the device.
const DEVICE_WITH_SUMMARY = { config: { access: 'device', deviceLoaderName: 'summary' } };

const querySchema = z.object({ alertsHash: z.string().max(100).optional() });

export function registerSyncRoutes(app, context) {
  app.get('/device/sync', DEVICE_WITH_SUMMARY, ({ device, query }) =>
    loadSyncResponse(context, device, querySchema.parse(query))
  );
}

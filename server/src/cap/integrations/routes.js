import { integrationSchema } from '@quadlight/common/schemas/integrations.js';

import { listIntegrations, listOutcomes } from './queries.js';
import {
  changeIntegration,
  createIntegration,
  revokeIntegration,
  toAdminIntegration,
} from './service.js';
import { parseChanges, parsePathId } from '../../infrastructure/http/requests.js';
import { testWebhook } from '../webhooks/service.js';

export function registerIntegrationRoutes(app, context) {
  const { pool } = context;

  app.get('/staff/integrations', async () =>
    (await listIntegrations(pool)).map(toAdminIntegration)
  );

  app.post('/staff/integrations', async ({ staffUser, body }, reply) =>
    reply.code(201).send(await createIntegration(context, staffUser, integrationSchema.parse(body)))
  );

  app.patch('/staff/integrations/:id', (request) => {
    const changes = parseChanges(request, integrationSchema);
    return changeIntegration(context, request.staffUser, parsePathId(request), changes);
  });

  app.delete('/staff/integrations/:id', async (request, reply) => {
    await revokeIntegration(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });

  app.get('/staff/integrations/:id/messages', (request) =>
    listOutcomes(pool, parsePathId(request))
  );

  app.post('/staff/integrations/:id/test', (request) =>
    testWebhook(context, request.staffUser, parsePathId(request))
  );
}

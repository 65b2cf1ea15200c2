import { integrationSchema } from '@quadlight/common/schemas/directory.js';

import { listIntegrations } from './queries.js';
import { createIntegration, revokeIntegration } from './service.js';
import { parsePathId } from '../../infrastructure/http/requests.js';

export function registerIntegrationRoutes(app, context) {
  app.get('/staff/integrations', () => listIntegrations(context.pool));

  app.post('/staff/integrations', async ({ staffUser, body }, reply) =>
    reply.code(201).send(await createIntegration(context, staffUser, integrationSchema.parse(body)))
  );

  app.delete('/staff/integrations/:id', async (request, reply) => {
    await revokeIntegration(context, request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });
}

import { campusIdSchema, nameSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { listIntegrations } from './queries.js';
import { createIntegration, revokeIntegration } from './service.js';
import { parsePathId } from '../http/requests.js';

const integrationSchema = z.object({
  name: nameSchema,
  defaultCampusIds: z.array(campusIdSchema).max(200).default([]),
});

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

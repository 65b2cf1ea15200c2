import fastifyCors from '@fastify/cors';
import { STALE_SINCE_HEADER } from '@quadlight/common/staleResponses.js';

import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases.js';
import { seedCampusMaps } from './demo/campusMaps.js';
import { seedCapDraft } from './demo/capDraft.js';
import { seedDistrict, seedStaffUsers } from './demo/district.js';
import { seedQueues } from './demo/queues.js';
import { createFakePush } from './fakePush.js';
import { createFakeSecondFactor } from './fakeSecondFactor.js';
import { startSmtpReceiver } from './smtpReceiver.js';
import { createServer } from '../server/src/createServer.js';
import { createServices } from '../server/src/infrastructure/adapters/createServices.js';
import { parseConfig } from '../server/src/infrastructure/config.js';
import { runTransaction } from '../server/src/infrastructure/database/pool.js';
import { lockKey } from '../server/src/infrastructure/database/rows.js';
import { runServer } from '../server/src/infrastructure/runServer.js';

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
}

async function loadDevConfig() {
  const { HOST = '127.0.0.1', PORT = 3000, SMTP_URL } = process.env;
  return parseConfig({
    PUBLIC_URL: `http://${HOST}:${PORT}`,
    MAIL_FROM: 'Quadlight <quadlight@example.edu>',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: SMTP_URL || (await startSmtpReceiver(printMail)).url,
  });
}

async function seedEmptyDatabase(context) {
  const { rowCount } = await context.pool.query('SELECT FROM staff_users');
  if (rowCount === 0) {
    const { admin } = await seedStaffUsers(context);
    await seedDistrict(context, admin);
    await context.pool.query('UPDATE guides SET is_published = true');
    await seedCampusMaps(context, admin);
    await seedCapDraft(context, admin);
    await seedQueues(context);
  }
}

// The preview is the only client on another origin. It sends no cookie.
async function allowPreviewOrigin(app) {
  const { PREVIEW_PORT = 8082 } = process.env;
  await app.register(fastifyCors, {
    origin: ['localhost', '127.0.0.1'].map((host) => `http://${host}:${PREVIEW_PORT}`),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', STALE_SINCE_HEADER],
  });
  app.addHook('onSend', async (request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
}

await runServer(async () => {
  const config = await loadDevConfig();
  await createDatabaseIfMissing(config.databaseUrl);
  const services = { ...createServices(config), secondFactor: createFakeSecondFactor() };
  services.pushGateway ??= createFakePush();
  const server = await createServer({ config, services });
  await allowPreviewOrigin(server.app);
  await runTransaction(server.context.pool, async (client) => {
    await lockKey(client, 'demo-seed');
    await seedEmptyDatabase(server.context);
  });
  console.log(`Dev server listening at ${await server.startListening()}`);
  return server;
});

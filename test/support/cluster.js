import { createTestDatabase } from './database.js';
import { startTestRelay } from './relay.js';
import { seedTestDistrict } from './seed.js';
import { startServerProcess } from './serverProcess.js';
import { startSmtpReceiver } from '../../dev/smtpReceiver.js';
import { createServices } from '../../server/src/infrastructure/adapters/createServices.js';
import { parseConfig } from '../../server/src/infrastructure/config.js';
import { closeContext, createContext } from '../../server/src/infrastructure/context.js';

/** Prepares a seeded database, a relay and an SMTP receiver for production server processes. */
export async function startTestCluster() {
  const database = await createTestDatabase();
  const relay = await startTestRelay();
  const mails = [];
  const smtpReceiver = await startSmtpReceiver((mail) => mails.push(mail));
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: smtpReceiver.url,
    PUSH_RELAY_URL: relay.url,
  };
  const config = parseConfig({ ...environment, PUBLIC_URL: 'http://localhost' });
  const context = await createContext({
    config,
    services: createServices(config),
    logger: console,
  });
  const createClients = await seedTestDistrict(context);
  // Only the processes under test maintain the job queue.
  await context.jobs.stop();
  const processes = [];

  async function startProcess(overrides, options) {
    const serverProcess = await startServerProcess({ ...environment, ...overrides }, options);
    processes.push(serverProcess);
    return { ...serverProcess, ...createClients(serverProcess.url) };
  }

  async function stopCluster() {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
    await Promise.all([closeContext(context), relay.stop(), smtpReceiver.stop()]);
    await database.drop();
  }

  return {
    databaseUrl: database.url,
    pool: context.pool,
    relay,
    mails,
    startProcess,
    stop: stopCluster,
  };
}

import { startTestRelay } from './relay.js';
import { signInStaff } from './seed.js';
import { acquireSeededDatabase } from './seededDatabase.js';
import { startServerProcess } from './serverProcess.js';
import { startSmtpReceiver } from '../../dev/smtpReceiver.js';
import { createPool } from '../../server/src/infrastructure/database/pool.js';

/** Prepares a seeded database, a relay and an SMTP receiver for production server processes. */
export async function startTestCluster() {
  const database = await acquireSeededDatabase();
  const relay = await startTestRelay();
  const mails = [];
  const smtpReceiver = await startSmtpReceiver((mail) => mails.push(mail));
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: smtpReceiver.url,
    PUSH_RELAY_URL: relay.url,
  };
  const pool = createPool(database.url, console);
  const createClients = await signInStaff(pool);
  const processes = [];

  async function startProcess(overrides, options) {
    const serverProcess = await startServerProcess({ ...environment, ...overrides }, options);
    processes.push(serverProcess);
    return { ...serverProcess, ...createClients(serverProcess.url) };
  }

  async function stopCluster() {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
    await Promise.all([pool.end(), relay.stop(), smtpReceiver.stop()]);
    await database.release();
  }

  return {
    databaseUrl: database.url,
    pool,
    relay,
    mails,
    startProcess,
    stop: stopCluster,
  };
}

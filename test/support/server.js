import { createTestDatabase } from './database.js';
import { restoreReleaseDump } from './releases/index.js';
import { signInStaff } from './seed.js';
import { acquireSeededDatabase } from './seededDatabase.js';
import { startTcpProxy } from './tcpProxy.js';
import { waitUntil } from './waitUntil.js';
import { createFakePush } from '../../dev/fakePush.js';
import { createFakeSecondFactor } from '../../dev/fakeSecondFactor.js';
import { startSmtpReceiver } from '../../dev/smtpReceiver.js';
import { PERIODIC_TASKS } from '../../server/src/background.js';
import { createServer } from '../../server/src/createServer.js';
import { createServices } from '../../server/src/infrastructure/adapters/createServices.js';
import { createMailer } from '../../server/src/infrastructure/adapters/mailer.js';
import { parseConfig } from '../../server/src/infrastructure/config.js';

function createFakeClock(startTime) {
  const offsetMs = startTime ? startTime - Date.now() : 0;
  const clock = { offsetMs, getCurrentTime: () => new Date(Date.now() + clock.offsetMs) };
  return clock;
}

/**
 * Starts the real server in this process, on a database that holds only the demo district's
 * settings, campuses, contacts and two staff users. `environment` and `services` are overrides.
 * With `releaseVersion`, it starts on that release's dump instead, at the time of the dump.
 * With `hasDatabaseProxy`, it reaches the database through `databaseProxy`, which a test can cut.
 */
export async function startTestServer({
  environment,
  services,
  releaseVersion,
  hasDatabaseProxy,
} = {}) {
  const database = await (releaseVersion ? createTestDatabase() : acquireSeededDatabase());
  const dumpTime = releaseVersion && (await restoreReleaseDump(database.url, releaseVersion));
  const databaseProxy = hasDatabaseProxy ? await startTcpProxy(database.url) : null;
  const mails = [];
  const smtpReceiver = await startSmtpReceiver((mail) => mails.push(mail));
  const settings = {
    DATABASE_URL: (databaseProxy ?? database).url,
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: smtpReceiver.url,
    ...environment,
  };
  const config = parseConfig({ PORT: 0, LOG_LEVEL: 'error', ...settings });
  const realServices = createServices(config);
  const clock = createFakeClock(dumpTime);
  const server = await createServer({
    config,
    services: {
      ...realServices,
      ...(!releaseVersion && !databaseProxy && { createPool: database.createPool }),
      clock,
      mailer: createMailer(config, clock),
      pushGateway: realServices.pushGateway ?? createFakePush(),
      secondFactor: createFakeSecondFactor(),
      ...services,
    },
  });
  const { app, context } = server;
  const routes = [];
  app.addHook('onRoute', (route) => routes.push(route));
  // The port is known only once the server listens.
  config.publicUrl = await server.startListening();
  const createClients = await signInStaff(context.pool);

  /** Moves the server's clock, and then runs each periodic task once. */
  async function advanceClock(durationMs) {
    context.clock.offsetMs += durationMs;
    for (const { runTask } of PERIODIC_TASKS) {
      await runTask(context);
    }
  }

  function skipJobDelays() {
    return context.pool.query(
      "UPDATE pgboss.job SET start_after = now() WHERE state < 'active' AND start_after > now()"
    );
  }

  /** Wakes the workers, and tells whether every job that was due by `dueTime` has ended. */
  async function pollJobs(dueTime) {
    ['push', 'dutyPush', 'mail', 'webhook', 'feed'].forEach(context.jobs.wakeWorker);
    const { rowCount } = await context.pool.query(
      "SELECT FROM pgboss.job WHERE state <= 'active' AND start_after <= $1",
      [dueTime]
    );
    return rowCount === 0;
  }

  /** Runs every queued job, and the retries that it queues, without their delays. */
  function drainJobs() {
    return waitUntil(() => skipJobDelays().then(() => pollJobs('infinity')));
  }

  /** Runs every queued job once, without its delay. The retries that it queues keep theirs. */
  async function runDueJobs() {
    await skipJobDelays();
    const { rows } = await context.pool.query('SELECT now()::text');
    await waitUntil(() => pollJobs(rows[0].now));
  }

  async function stopServer(options) {
    databaseProxy?.restoreConnections();
    await server.stop(options);
    await databaseProxy?.stop();
    await Promise.all([smtpReceiver.stop(), releaseVersion ? database.drop() : database.release()]);
  }

  return {
    url: config.publicUrl,
    environment: settings,
    context,
    pool: context.pool,
    databaseProxy,
    clock: context.clock,
    push: context.pushGateway,
    mails,
    routes,
    ...createClients(config.publicUrl),
    advanceClock,
    drainJobs,
    runDueJobs,
    stop: stopServer,
  };
}

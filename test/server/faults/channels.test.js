import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';

import { expectFields } from '../../support/assertions.js';
import { startTestCluster } from '../../support/cluster.js';
import { startForEachTest } from '../../support/hooks.js';
import { postAlert } from '../../support/records.js';
import { insertDevices } from '../../support/seed.js';
import { waitUntil } from '../../support/waitUntil.js';

const cluster = startForEachTest(startTestCluster);

const CONNECTION_HANDLERS = {
  hangs: () => {},
  refuses: (socket) => socket.end('554 No service\r\n'),
  'is down': (socket) => socket.resetAndDestroy(),
};

async function startFaultyPeer(context, handleConnection) {
  const listener = createServer((socket) =>
    handleConnection(socket.on('error', () => {}).resume())
  ).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  context.after(() => listener.close());
  return `127.0.0.1:${listener.address().port}`;
}

for (const [fault, handleConnection] of Object.entries(CONNECTION_HANDLERS)) {
  test(`an alert is mailed while the relay ${fault}`, async (context) => {
    const server = await cluster.startProcess({
      PUSH_RELAY_URL: `http://${await startFaultyPeer(context, handleConnection)}`,
    });
    await insertDevices(cluster.pool, 40_000);

    const { body: alert } = await postAlert(server.dispatcher);

    expectFields(await waitUntil(() => cluster.mails[0]), { subject: alert.title });
  });

  test(`an alert is pushed while the SMTP server ${fault}`, async (context) => {
    const server = await cluster.startProcess({
      SMTP_URL: `smtp://${await startFaultyPeer(context, handleConnection)}`,
    });
    const mailingLists = Array.from({ length: 50 }, (_, index) => `list${index}@example.org`);
    await server.admin.patch('/staff/campuses/north', { mailingLists });
    await Promise.all([postAlert(server.dispatcher), postAlert(server.dispatcher)]);
    await server.registerDevice({ pushToken: 'phone', platform: 'ios' });

    await postAlert(server.dispatcher, { severity: 'info' });

    expectFields(await waitUntil(() => cluster.relay.notifications[0]), { tokens: ['phone'] });
  });
}

test('the status reports channels that are down before anything is sent', async (context) => {
  const address = await startFaultyPeer(context, CONNECTION_HANDLERS.refuses);
  const server = await cluster.startProcess({
    SMTP_URL: `smtp://${address}`,
    PUSH_RELAY_URL: `http://${address}`,
  });

  const areBothFailing = await waitUntil(async () => {
    const { body } = await server.dispatcher.get('/staff/status');
    return body.isPushFailing && body.isMailFailing;
  });

  assert.equal(areBothFailing, true);
});

test("an emergency's pushes go ahead of queued ones", async () => {
  const { relay } = cluster;
  const deviceCount = 40_000;
  await insertDevices(cluster.pool, deviceCount);
  const server = await cluster.startProcess();
  const release = new AbortController();
  const released = once(release.signal, 'abort');
  relay.beforeResponse = () => released.then(() => {});
  const { body: notice } = await postAlert(server.dispatcher, { severity: 'info' });
  await postAlert(server.dispatcher);

  release.abort();
  await waitUntil(
    () => relay.notifications.flatMap(({ tokens }) => tokens).length === 2 * deviceCount
  );

  assert.equal(relay.notifications.at(-1).data.body.alertId, notice.id);
});

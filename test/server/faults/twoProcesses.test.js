import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { assertError, assertFields } from '../../support/assertions.js';
import { startTestCluster } from '../../support/cluster.js';
import { createActiveWalk, createPoint, postAlert, postWalkPoints } from '../../support/records.js';
import { openChat } from '../chat/support.js';

const cluster = await startTestCluster();
after(() => cluster.stop());
const [first, second] = await Promise.all([cluster.startProcess(), cluster.startProcess()]);

test("an alert reaches the other process's sockets", async () => {
  const socket = await (await second.registerDevice()).openSocket();

  const { body: alert } = await postAlert(first.admin);

  assertFields(await socket.waitForFrame('alert:new'), { id: alert.id });
});

test("the other process's cached list has a new alert at once", async () => {
  await second.visitor.get('/alerts');

  const { body: alert } = await postAlert(first.admin);

  assertFields((await second.visitor.get('/alerts')).body[0], { id: alert.id });
});

test("a message reaches the other process's console", async () => {
  const socket = await second.admin.openSocket();

  await (await openChat(first)).postMessage('Hello');

  assertFields(await socket.waitForFrame('message:new'), { body: 'Hello' });
});

test('the processes share the message limit', async () => {
  const { device, conversationId } = await openChat(first);
  const clients = Array(8)
    .fill([device, device.switchServer(second.url)])
    .flat();

  const responses = await Promise.all(
    clients.map((client) =>
      client.post(`/conversations/${conversationId}/messages`, { body: 'Hello' })
    )
  );

  assert.equal(responses.filter(({ status }) => status === 201).length, 10);
});

test('the processes share the sign-in limit', async () => {
  const credentials = { email: 'guessed@example.org', password: 'x' };
  await Promise.all(
    Array.from({ length: 10 }, () => first.visitor.post('/staff/session', credentials))
  );

  assertError(await second.visitor.post('/staff/session', credentials), 429, 'rate_limit');
});

test("a point reaches the other process's watcher", async () => {
  const device = await first.registerDevice();
  const walk = await createActiveWalk(device);
  const socket = await second.visitor.openSocket(`walkToken=${walk.token}`);
  const point = createPoint();

  await postWalkPoints(device, walk, [point]);

  assertFields(await socket.waitForFrame('walk:point'), point);
});

test("the walker sees the other process's watcher", async () => {
  const device = await first.registerDevice();
  const walk = await createActiveWalk(device);
  const socket = await device.openSocket();

  await second.visitor.openSocket(`walkToken=${walk.token}`);

  assertFields(await socket.waitForFrame('walk:state', ({ isWatched }) => isWatched), {
    id: walk.id,
  });
});

test('disabling an account closes its socket on the other process', async () => {
  const socket = await second.dispatcher.openSocket();

  await first.admin.patch(`/staff/users/${second.dispatcher.id}`, { isDisabled: true });

  assert.equal(await socket.waitForClose(), 1008);
});

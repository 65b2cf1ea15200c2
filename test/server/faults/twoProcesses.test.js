import { addDuration, HOUR_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startTestCluster } from '../../support/cluster.js';
import {
  createActiveWalk,
  createPoint,
  postAlert,
  postHelpRequest,
  postScheduledAlert,
  postWalkPoints,
} from '../../support/records.js';
import { openChat } from '../chat/support.js';

const cluster = await startTestCluster();
after(() => cluster.stop());
const [firstProcess, secondProcess] = await Promise.all([
  cluster.startProcess(),
  cluster.startProcess(),
]);

test("an alert reaches the other process's sockets", async () => {
  const socket = await (await secondProcess.registerDevice()).openSocket();

  const { body: alert } = await postAlert(firstProcess.admin);

  expectFields(await socket.waitForFrame('alert:new'), { id: alert.id });
});

test("the other process's cached list has a new alert at once", async () => {
  await secondProcess.visitor.get('/alerts');

  const { body: alert } = await postAlert(firstProcess.admin);

  expectFields((await secondProcess.visitor.get('/alerts')).body[0], { id: alert.id });
});

test('a scheduled alert is sent although the process that stored it was killed', async () => {
  const socket = await (await secondProcess.registerDevice()).openSocket();
  const thirdProcess = await cluster.startProcess();
  const sendAt = addDuration(Date.now(), HOUR_MS);
  const { body: scheduledAlert } = await postScheduledAlert(thirdProcess.admin, { sendAt });

  await thirdProcess.stop('SIGKILL');
  await cluster.pool.query('UPDATE scheduled_alerts SET send_at = now()');

  expectFields(await socket.waitForFrame('alert:new'), { id: scheduledAlert.id });
});

test("a message reaches the other process's console", async () => {
  const socket = await secondProcess.admin.openSocket();

  await (await openChat(firstProcess)).postMessage('Hello');

  expectFields(await socket.waitForFrame('message:new'), { body: 'Hello' });
});

test("an acknowledgement reaches the member's socket on the other process", async () => {
  const device = await secondProcess.registerDevice();
  const socket = await device.openSocket();
  const { id } = (await postHelpRequest(device)).body;

  await firstProcess.admin.post(`/staff/help-requests/${id}/acknowledge`);

  const isAcknowledged = ({ state }) => state === 'acknowledged';
  expectFields(await socket.waitForFrame('helpRequest:state', isAcknowledged), { id });
});

test('the processes share the message limit', async () => {
  const { device, conversationId } = await openChat(firstProcess);
  const clients = Array(8)
    .fill([device, device.switchServer(secondProcess.url)])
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
    Array.from({ length: 10 }, () => firstProcess.visitor.post('/staff/session', credentials))
  );

  expectError(await secondProcess.visitor.post('/staff/session', credentials), 429, 'rate_limit');
});

test("a point reaches the other process's watcher", async () => {
  const device = await firstProcess.registerDevice();
  const walk = await createActiveWalk(device);
  const socket = await secondProcess.visitor.openSocket(`walkToken=${walk.token}`);
  const point = createPoint();

  await postWalkPoints(device, walk, [point]);

  expectFields(await socket.waitForFrame('walk:point'), point);
});

test("the walker sees the other process's watcher", async () => {
  const device = await firstProcess.registerDevice();
  const walk = await createActiveWalk(device);
  const socket = await device.openSocket();

  await secondProcess.visitor.openSocket(`walkToken=${walk.token}`);

  expectFields(await socket.waitForFrame('walk:state', ({ isWatched }) => isWatched), {
    id: walk.id,
  });
});

test('disabling an account closes its socket on the other process', async () => {
  const socket = await secondProcess.dispatcher.openSocket();

  await firstProcess.admin.patch(`/staff/users/${secondProcess.dispatcher.id}`, {
    isDisabled: true,
  });

  assert.equal(await socket.waitForClose(), 1008);
});

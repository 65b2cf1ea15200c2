import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { enrollDutyDevice, putEscalationSteps } from '../../support/paging.js';
import { startServerWithRelay } from '../push/support.js';

const server = startForEachTest(startServerWithRelay);

const STEP = { delayS: 60, addresses: ['chief@example.edu'], dutyDeviceIds: [] };

async function getSteps() {
  return (await server.admin.get('/staff/escalation-steps')).body.steps;
}

async function listUnreachableLabels() {
  return (await server.dispatcher.get('/staff/status')).body.unreachableDutyDeviceLabels;
}

async function hasTestPage() {
  return (await server.admin.get('/staff/setup')).body.hasTestPage;
}

test('steps are stored in the order of their delays', async () => {
  await putEscalationSteps(server, STEP, { ...STEP, delayS: 0 });

  assert.deepEqual(await getSteps(), [{ ...STEP, delayS: 0 }, STEP]);
});

test('an invalid step is refused', async () => {
  for (const [changes, code] of [
    [{ delayS: 3601 }, 'invalid_request'],
    [{ addresses: [] }, 'empty_step'],
    [{ dutyDeviceIds: [randomUUID()] }, 'unknown_duty_device'],
  ]) {
    expectError(await putEscalationSteps(server, { ...STEP, ...changes }), 400, code);
  }
});

test("a save does not replace a colleague's steps", async () => {
  await putEscalationSteps(server, STEP);

  const body = { steps: [{ ...STEP, delayS: 0 }], expected: { steps: [] } };

  expectError(await server.admin.put('/staff/escalation-steps', body), 409, 'invalid_state');
});

test('a step goes with its only duty phone', async () => {
  const { id } = await enrollDutyDevice(server);
  await putEscalationSteps(server, STEP, { delayS: 90, dutyDeviceIds: [id] });

  await server.admin.delete(`/staff/duty-devices/${id}`);

  assert.deepEqual(await getSteps(), [STEP]);
});

test('a duty code does not make a test phone', async () => {
  const { device } = await enrollDutyDevice(server);

  expectFields((await device.get('/device')).body, { isDutyDevice: true, isTestDevice: false });
});

test('a dispatcher cannot read a duty code', async () => {
  await server.admin.post('/staff/duty-devices', { label: 'Patrol' });

  expectFields((await server.dispatcher.get('/staff/duty-devices')).body[0], { code: null });
});

for (const path of ['/device', '/device/duty-enrollment']) {
  test(`a duty phone is unreachable after DELETE ${path}`, async () => {
    await (await enrollDutyDevice(server, 'Patrol')).device.delete(path);

    assert.deepEqual(await listUnreachableLabels(), ['Patrol']);
  });
}

for (const relayError of ['Unregistered', 'SenderId mismatch']) {
  test(`a duty phone is unreachable after the relay reports "${relayError}"`, async () => {
    const { id } = await enrollDutyDevice(server, 'Patrol');
    server.relay.errorsByToken.set('Patrol', relayError);

    await server.admin.post('/staff/test-pages', { dutyDeviceId: id });

    assert.deepEqual(await listUnreachableLabels(), ['Patrol']);
  });
}

test('a test page reaches every recipient', async () => {
  const { id } = await enrollDutyDevice(server, 'Patrol');
  await putEscalationSteps(server, { ...STEP, dutyDeviceIds: [id] });

  await server.admin.post('/staff/test-pages');

  assert.deepEqual(
    [...server.relay.notifications[0].tokens, ...server.mails.map(({ to }) => to)],
    ['Patrol', 'chief@example.edu', 'duty@example.edu']
  );
});

test('the checklist asks for another test page after the steps change', async () => {
  await server.admin.post('/staff/test-pages');
  assert.equal(await hasTestPage(), true);

  await putEscalationSteps(server, STEP);

  assert.equal(await hasTestPage(), false);
});

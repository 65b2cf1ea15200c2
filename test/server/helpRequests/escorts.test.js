import { MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { enrollDutyDevice, putEscalationSteps } from '../../support/paging.js';
import { NORTH_CAMPUS, postHelpRequest } from '../../support/records.js';

const ESCORT = { kind: 'escort', pickupPlace: 'Library', destinationPlace: 'Lot B' };

const server = await startFileServer();
const { admin, dispatcher } = server;
const dutyDevice = await enrollDutyDevice(server);
await putEscalationSteps(server, { delayS: 60, dutyDeviceIds: [dutyDevice.id] });

let device;
beforeEach(async () => {
  device = await server.registerDevice();
  server.push.sentAlerts.length = 0;
  await setEscortHours(NORTH_CAMPUS.escortHours);
});

afterEach(async () => {
  for (const { id } of await listQueue()) {
    await dispatcher.post(`/staff/help-requests/${id}/resolve`);
  }
});

function setEscortHours(escortHours) {
  return admin.patch('/staff/campuses/north', { escortHours });
}

async function listQueue() {
  return (await dispatcher.get('/staff/help-requests')).body;
}

async function countPagesAfter(durationMs) {
  await server.advanceClock(durationMs);
  await server.drainJobs();
  return server.push.sentAlerts.filter(({ data }) => data.dutyUrl).length;
}

test('an escort is queued with its places and no alarm', async () => {
  await postHelpRequest(device, ESCORT);

  expectFields((await listQueue())[0], { ...ESCORT, isAlarming: false });
});

test('an escort pages nobody', async () => {
  await postHelpRequest(device, ESCORT);

  assert.equal(await countPagesAfter(5 * MINUTE_MS), 0);
});

test('an escort needs a destination', async () => {
  const response = await postHelpRequest(device, { ...ESCORT, destinationPlace: undefined });

  expectError(response, 400, 'invalid_request');
});

test('a campus without escort hours refuses an escort', async () => {
  await setEscortHours([]);

  expectError(await postHelpRequest(device, ESCORT), 409, 'escort_unavailable');
});

test('an escort outside the hours is refused', async () => {
  const day = (new Date().getUTCDay() + 3) % 7;
  await setEscortHours([{ day, opensAt: '18:00', closesAt: '23:00' }]);

  expectError(await postHelpRequest(device, ESCORT), 409, 'escort_unavailable');
});

test('paging is timed from when an escort turns urgent', async () => {
  await postHelpRequest(device, ESCORT);
  await server.advanceClock(5 * MINUTE_MS);

  await postHelpRequest(device, { kind: 'silent' });

  assert.deepEqual([await countPagesAfter(0), await countPagesAfter(MINUTE_MS)], [0, 1]);
});

test('an urgent answer turns an escort into an alarm', async () => {
  const { body } = await postHelpRequest(device, ESCORT);

  await device.patch(`/device/help-requests/${body.id}`, { isFollowed: true });

  expectFields((await listQueue())[0], { kind: 'silent', isAlarming: true });
});

test('a cancelled escort does not alarm', async () => {
  const { body } = await postHelpRequest(device, ESCORT);

  await device.post(`/device/help-requests/${body.id}/cancel`);

  expectFields((await listQueue())[0], { state: 'cancelled', isAlarming: false });
});

test('an escort does not silence the alarm of a cancelled urgent request', async () => {
  const { body } = await postHelpRequest(device);
  await device.post(`/device/help-requests/${body.id}/cancel`);

  await postHelpRequest(device, ESCORT);

  expectFields((await listQueue())[0], { kind: 'escort', isAlarming: true });
});

test("the member's export has the places", async () => {
  await postHelpRequest(device, ESCORT);

  expectFields((await device.get('/device/export')).body.helpRequests[0], ESCORT);
});

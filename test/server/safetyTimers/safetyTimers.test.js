import { POINTS_PER_BATCH, TRAIL_MAX_POINT_COUNT } from '@quadlight/common/limits.js';
import { getElapsedMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { findPushTarget } from '../../../server/src/channels/push/queries.js';
import { expireOverdueTimers } from '../../../server/src/safetyTimers/expiry.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { listTablesContaining } from '../../support/database.js';
import { startFileServer } from '../../support/hooks.js';
import { enrollDutyDevice, putEscalationSteps } from '../../support/paging.js';
import {
  createPoint,
  postHelpRequest,
  postResponder,
  postSafetyTimer,
} from '../../support/records.js';
import { waitUntil } from '../../support/waitUntil.js';

const EXPIRY_DELAY_MS = 11 * MINUTE_MS;

const server = await startFileServer();

let device;
beforeEach(async () => {
  device = await server.registerDevice();
});

const startTimer = async (fields) =>
  (await postSafetyTimer(device, { sentAt: new Date(), ...fields })).body;
const postAction = ({ id }, actionName, body) =>
  device.post(`/device/safety-timers/${id}/${actionName}`, body);
const postPoints = (timer, points) => postAction(timer, 'points', { points, sentAt: new Date() });
const listRequests = async () => (await device.get('/device/help-requests')).body;
const listTimers = async () => (await device.get('/device/safety-timers')).body;

async function getRequest() {
  const [{ id }] = await listRequests();
  return (await server.dispatcher.get(`/staff/help-requests/${id}`)).body;
}

/** Also waits for the server's own scheduler, which may be the one that holds the timer's lock. */
async function waitForExpiry(durationMs = EXPIRY_DELAY_MS) {
  await server.advanceClock(durationMs);
  await waitUntil(async () => (await listTimers())[0].state === 'expired');
}

for (const durationMs of [MINUTE_MS - 1, 8 * HOUR_MS + 1]) {
  test(`a duration of ${durationMs} ms is refused`, async () => {
    expectError(await postSafetyTimer(device, { durationMs }), 400, 'invalid_request');
  });
}

test('a repeated start keeps the deadline', async () => {
  const { id, dueAt } = await startTimer();
  await server.advanceClock(MINUTE_MS);

  expectFields(await startTimer({ id }), { id, state: 'running', dueAt });
});

test('a repeated start does not revive an ended timer', async () => {
  const timer = await startTimer();
  await postAction(timer, 'end');

  expectFields(await startTimer({ id: timer.id }), { state: 'ended' });
});

test('a device has one running timer', async () => {
  await startTimer();

  expectError(await postSafetyTimer(device), 409, 'timer_already_running');
});

test('nothing is raised within a minute of the deadline', async () => {
  await startTimer();

  await server.advanceClock(EXPIRY_DELAY_MS - 20 * SECOND_MS);

  assert.deepEqual(await listRequests(), []);
});

test('an expired timer alarms with the last position, the trail, the note and the profile', async () => {
  const profile = { name: 'Alex', accessNeeds: 'Deaf', note: 'Red jacket' };
  const points = [createPoint({ ageMs: MINUTE_MS }), createPoint({ northM: 80 })];
  await postPoints(await startTimer({ ...profile, ...points[0] }), [points[1]]);

  await waitForExpiry();

  const request = await getRequest();
  expectFields(request, { ...profile, kind: 'timer', isAlarming: true, lat: points[1].lat });
  assert.deepEqual(
    request.points.map(({ lat }) => lat),
    points.map(({ lat }) => lat)
  );
});

test('the last position keeps its age', async () => {
  await startTimer(createPoint());

  await waitForExpiry();

  const { positionAt, createdAt } = await getRequest();
  assert.ok(getElapsedMs(positionAt, createdAt) >= EXPIRY_DELAY_MS);
});

test('working alone without a position gives the building and the room', async () => {
  await startTimer({ activity: 'work', placeName: 'Science', room: '214' });

  await waitForExpiry();

  expectFields(await getRequest(), { lat: null, room: 'Science, 214' });
});

test('concurrent expiry runs raise one request', async () => {
  await startTimer();
  server.clock.offsetMs += EXPIRY_DELAY_MS;

  await Promise.all(Array.from({ length: 4 }, () => expireOverdueTimers(server.context)));
  await waitForExpiry(0);

  expectFields(await getRequest(), { requestCount: 1 });
});

test('an unanswered timer request pages a duty phone', async () => {
  const { id } = await enrollDutyDevice(server);
  await putEscalationSteps(server, { delayS: 60, dutyDeviceIds: [id] });
  await startTimer();
  await waitForExpiry();

  await server.advanceClock(MINUTE_MS);

  await waitUntil(async () => (await getRequest()).timeline.some(({ type }) => type === 'paged'));
});

test("a responder sees where the timer's member was going", async () => {
  const plan = { activity: 'car', placeName: 'Gym' };
  await startTimer(plan);
  await waitForExpiry();

  const { token } = (await postResponder(server.dispatcher, (await getRequest()).id)).body;

  expectFields((await server.visitor.get(`/responders/${token}`)).body.timer, plan);
});

test('a timer request silences pushes to the phone', async () => {
  device = await server.registerDevice({ pushToken: randomUUID(), platform: 'ios' });
  await startTimer();

  await waitForExpiry();

  expectFields(await findPushTarget(server.pool, device.id, server.clock.getCurrentTime()), {
    isQuiet: true,
  });
});

test('points sent after the expiry reach the help request', async () => {
  const timer = await startTimer();
  const point = createPoint({ northM: 50 });
  await waitForExpiry();

  await postPoints(timer, [point]);

  expectFields(await getRequest(), { lat: point.lat });
});

test('a timer keeps only its newest points', async () => {
  const timer = await startTimer();
  const points = Array.from({ length: TRAIL_MAX_POINT_COUNT + 1 }, (_, index) =>
    createPoint({ ageMs: index * SECOND_MS })
  );

  while (points.length > 0) {
    await postPoints(timer, points.splice(0, POINTS_PER_BATCH));
  }

  const { safetyTimers } = (await device.get('/device/export')).body;
  assert.equal(safetyTimers[0].points.length, TRAIL_MAX_POINT_COUNT);
});

for (const [kind, expectedKind] of [
  ['silent', 'silent'],
  ['call', 'timer'],
]) {
  test(`a timer that joins a ${kind} request leaves the kind ${expectedKind}`, async () => {
    await startTimer();
    await postHelpRequest(device, { kind });

    await waitForExpiry();

    expectFields(await getRequest(), { kind: expectedKind, requestCount: 2 });
  });
}

test('a timer does not replace the room that the member has told dispatch', async () => {
  await startTimer({ activity: 'work', room: '214' });
  await postHelpRequest(device, { room: 'Stairwell' });

  await waitForExpiry();

  expectFields(await getRequest(), { room: 'Stairwell' });
});

test('a late end cancels a request that the timer alone raised', async () => {
  const timer = await startTimer();
  await waitForExpiry();

  await postAction(timer, 'end');

  expectFields(await getRequest(), { state: 'cancelled' });
});

test('a late end leaves a request open that the member made first', async () => {
  const timer = await startTimer();
  await postHelpRequest(device, { kind: 'call' });
  await waitForExpiry();

  await postAction(timer, 'end');

  const { state, timeline } = await getRequest();
  assert.equal(state, 'open');
  assert.ok(timeline.some(({ type }) => type === 'timerEnded'));
});

test('a late end leaves a request open that the member has joined', async () => {
  const timer = await startTimer();
  await waitForExpiry();
  await postHelpRequest(device, { kind: 'call' });

  await postAction(timer, 'end');

  expectFields(await getRequest(), { kind: 'timer', state: 'open' });
});

test('an extension postpones the request', async () => {
  await postAction(await startTimer(), 'extend');

  await server.advanceClock(EXPIRY_DELAY_MS);

  assert.deepEqual(await listRequests(), []);
});

test('a repeated extension adds its time once', async () => {
  const timer = await startTimer();
  const extension = { durationMs: 5 * MINUTE_MS, previousDueAt: timer.dueAt };
  await postAction(timer, 'extend', extension);

  const { body } = await postAction(timer, 'extend', extension);

  assert.equal(getElapsedMs(timer.dueAt, body.dueAt), 5 * MINUTE_MS);
});

test('an expired timer cannot be extended', async () => {
  const timer = await startTimer();
  await waitForExpiry();

  expectError(await postAction(timer, 'extend'), 409, 'invalid_state');
});

test('an ended timer takes no points', async () => {
  const timer = await startTimer();
  await postAction(timer, 'end');

  expectError(await postPoints(timer, [createPoint()]), 410, 'tracking_ended');
});

test('an Android phone is pushed one reminder before the deadline', async () => {
  device = await server.registerDevice({ pushToken: randomUUID(), platform: 'android' });
  const { id } = await startTimer();
  const countReminders = () =>
    server.push.sentAlerts.filter(({ data }) => data.safetyTimerId === id).length;

  await server.advanceClock(8 * MINUTE_MS);
  await waitUntil(countReminders);
  await server.advanceClock(SECOND_MS);

  assert.equal(countReminders(), 1);
});

test('the export holds a running timer with its note', async () => {
  const { id } = await startTimer({ note: 'Red jacket' });

  const { safetyTimers } = (await device.get('/device/export')).body;

  expectFields(safetyTimers[0], { id, state: 'running', note: 'Red jacket' });
});

test('deleting the device removes its running timer', async () => {
  const { id } = await startTimer(createPoint());

  await device.delete('/device');

  assert.deepEqual(await listTablesContaining(server.pool, id), []);
});

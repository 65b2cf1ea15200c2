import { HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { createActiveWalk, createPoint, postWalkPoints } from '../../support/records.js';

const server = await startFileServer();
const { dispatcher } = server;

let device;
let walk;
beforeEach(async () => {
  device = await server.registerDevice();
  walk = await createActiveWalk(device);
  await postWalkPoints(device, walk, [createPoint()]);
});

async function findMonitorRow() {
  return (await dispatcher.get('/staff/walks')).body.find(({ id }) => id === walk.id);
}

async function reportAfter(durationMs) {
  await server.advanceClock(durationMs);
  await postWalkPoints(device, walk, [createPoint()]);
}

test('staff cannot open a walk that is not flagged', async () => {
  expectError(await dispatcher.get(`/staff/walks/${walk.id}`), 403, 'walk_not_flagged');
});

test('the monitor list holds no name, contact or position', async () => {
  await server.advanceClock(5 * MINUTE_MS);

  assert.doesNotMatch(JSON.stringify(await findMonitorRow()), /Maya|Jordan|555-555|-121\.|Lot B/);
});

test('five minutes without a point are told to the watcher', async () => {
  const socket = await server.visitor.openSocket(`walkToken=${walk.token}`);

  await server.advanceClock(5 * MINUTE_MS);

  expectFields(await socket.waitForFrame('walk:state', ({ flags }) => flags.length > 0), {
    flags: ['noSignal'],
  });
});

test('a new point clears the flag', async () => {
  await reportAfter(5 * MINUTE_MS);

  expectFields(await findMonitorRow(), { flags: [], isAlarming: false });
});

test('a 5-minute walk is overdue after 20 minutes', async () => {
  await reportAfter(20 * MINUTE_MS);

  expectFields(await findMonitorRow(), { flags: ['overdue'], isAlarming: true });
});

test('extending clears the overdue flag', async () => {
  await reportAfter(20 * MINUTE_MS);

  expectFields((await device.post(`/device/walks/${walk.id}/extend`)).body, { flags: [] });
});

test('a second flag alarms again after an acknowledgement', async () => {
  await reportAfter(20 * MINUTE_MS);
  await dispatcher.post(`/staff/walks/${walk.id}/acknowledge`);

  await server.advanceClock(5 * MINUTE_MS);

  expectFields(await findMonitorRow(), { isAlarming: true });
});

test('each view of a flagged walk is audited', async () => {
  await server.advanceClock(5 * MINUTE_MS);

  await dispatcher.get(`/staff/walks/${walk.id}`);

  expectFields((await server.admin.get('/staff/audit-entries')).body[0], {
    action: 'walk.view',
    subjectId: walk.id,
  });
});

test('a flagged walk stays listed after it expires', async () => {
  await server.advanceClock(HOUR_MS);

  expectFields(await findMonitorRow(), { state: 'expired', isFlagged: true });
});

test('the watcher of a walk that expired while active learns that contact was lost', async () => {
  await server.advanceClock(HOUR_MS);

  expectFields((await server.visitor.get(`/walks/${walk.token}`)).body, { isContactLost: true });
});

test('closing with a note takes an expired walk off the list', async () => {
  await server.advanceClock(HOUR_MS);

  await dispatcher.post(`/staff/walks/${walk.id}/close`, { note: 'Reached by phone.' });

  assert.equal(await findMonitorRow(), undefined);
});

test('cancelling a flagged walk does not take it off the list', async () => {
  await server.advanceClock(5 * MINUTE_MS);

  await device.post(`/device/walks/${walk.id}/cancel`);

  expectFields(await findMonitorRow(), { state: 'cancelled', isAlarming: true });
});

test('arriving clears the flag', async () => {
  await server.advanceClock(5 * MINUTE_MS);

  await device.post(`/device/walks/${walk.id}/arrive`);

  assert.equal(await findMonitorRow(), undefined);
});

function closeFlag(fields) {
  return dispatcher.post(`/staff/walks/${walk.id}/close`, { note: 'Reached by phone.', ...fields });
}

async function listTimeline() {
  const { body: events } = await dispatcher.get(`/staff/walks/${walk.id}/timeline`);
  return events.map(({ type, details }) => [type, ...Object.values(details)].join(' '));
}

test('the walker and the watcher learn that dispatch closed the flag', async () => {
  await server.advanceClock(5 * MINUTE_MS);

  await closeFlag();

  expectFields((await device.get('/device/walks')).body[0], { isFlagged: false });
  expectFields((await server.visitor.get(`/walks/${walk.token}`)).body, { isFlagged: false });
});

test('a closed walk that stays silent alarms again when it expires', async () => {
  await server.advanceClock(30 * MINUTE_MS);
  await dispatcher.post(`/staff/walks/${walk.id}/acknowledge`);
  await closeFlag();

  await server.advanceClock(30 * MINUTE_MS);

  expectFields(await findMonitorRow(), { state: 'expired', isAlarming: true });
});

test('the timeline says that a new point cleared the flag', async () => {
  await reportAfter(5 * MINUTE_MS);

  assert.deepEqual(await listTimeline(), ['flagged noSignal', 'cleared signalRestored']);
});

for (const [actionName, reason] of Object.entries({ extend: 'extended', arrive: 'arrived' })) {
  test(`the timeline says that /${actionName} cleared the flag`, async () => {
    await reportAfter(20 * MINUTE_MS);

    await device.post(`/device/walks/${walk.id}/${actionName}`);

    assert.equal((await listTimeline()).at(-1), `cleared ${reason}`);
  });
}

test('two dispatchers who close one walk both keep their notes', async () => {
  await server.advanceClock(5 * MINUTE_MS);

  await closeFlag({ note: 'First' });
  await closeFlag({ note: 'Second' });

  assert.deepEqual((await listTimeline()).slice(1), ['closed First', 'note Second']);
});

test('a flag that was raised while the note was typed stays open', async () => {
  await server.advanceClock(5 * MINUTE_MS);
  const { flaggedAt } = await findMonitorRow();
  await server.advanceClock(15 * MINUTE_MS);

  expectFields((await closeFlag({ flaggedAt })).body, { isAlarming: true });
});

test('a repeated note on a closed walk is stored once', async () => {
  await reportAfter(5 * MINUTE_MS);
  const note = { id: randomUUID(), note: 'Her friend called.' };

  await dispatcher.post(`/staff/walks/${walk.id}/notes`, note);
  await dispatcher.post(`/staff/walks/${walk.id}/notes`, note);

  assert.deepEqual((await listTimeline()).slice(2), ['note Her friend called.']);
});

test('a walk that was never flagged has no timeline', async () => {
  expectError(await dispatcher.get(`/staff/walks/${walk.id}/timeline`), 403, 'walk_not_flagged');
});

test('a path that arrives after the cancellation reaches dispatch and keeps the flag', async () => {
  await server.advanceClock(5 * MINUTE_MS);
  await device.post(`/device/walks/${walk.id}/cancel`);
  const point = createPoint({ northM: 100 });

  await device.post(`/device/walks/${walk.id}/path`, { sentAt: point.recordedAt, points: [point] });

  expectFields((await dispatcher.get(`/staff/walks/${walk.id}`)).body.points.at(-1), {
    lat: point.lat,
  });
});

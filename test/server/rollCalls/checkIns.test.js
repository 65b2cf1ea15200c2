import { DAY_MS, HOUR_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { listShelteringDevices } from '../../../server/src/incidents/rollCalls/queries.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import {
  NORTH_CAMPUS,
  postAlert,
  postFollowUp,
  postRollCall,
  putCheckIn,
} from '../../support/records.js';

const server = startForEachTest();

async function createBuildingId(name) {
  const { lat, lng } = NORTH_CAMPUS;
  const point = { campusId: 'north', type: 'building', name, lat, lng };
  return (await server.admin.post('/staff/mappoints', point)).body.id;
}

/** Asks a roll call, which one device answers for each of `answers` that is not null. */
async function collectAnswers(answers) {
  const devices = await Promise.all(answers.map(() => server.registerDevice()));
  const { body: alert } = await postAlert(server.dispatcher);
  await postRollCall(server.dispatcher, alert.id);
  await Promise.all(
    answers.map((answer, index) => answer && putCheckIn(devices[index], alert.id, answer))
  );
  const getTotals = async () =>
    (await server.dispatcher.get(`/staff/alerts/${alert.id}/roll-calls`)).body;
  return { alert, devices, getTotals };
}

test('silence counts as not answered', async () => {
  await server.registerDevice({ campusId: 'south' });
  const { getTotals } = await collectAnswers([{ status: 'safe' }, { status: 'offCampus' }, null]);

  expectFields(await getTotals(), { safeCount: 1, offCampusCount: 1, notAnsweredCount: 1 });
});

test('three phones in one room that each say 14 are 14 people', async () => {
  const buildingId = await createBuildingId('Library');
  const { getTotals } = await collectAnswers(
    ['214', 'Room 214', 'rm 214'].map((room) => ({ buildingId, room, personCount: 14 }))
  );

  const { rooms, shelteringCount } = await getTotals();

  assert.equal(shelteringCount, 14);
  expectFields(rooms[0], { buildingName: 'Library', roomKey: '214', deviceCount: 3 });
});

test('a room counts its phones if they are more than its largest answer', async () => {
  const { getTotals } = await collectAnswers(Array(3).fill({ room: '214', personCount: 2 }));

  expectFields(await getTotals(), { shelteringCount: 3 });
});

test('rooms with one number in two buildings are counted apart', async () => {
  const { getTotals } = await collectAnswers([
    { buildingId: await createBuildingId('Library'), room: '214', personCount: 14 },
    { buildingId: await createBuildingId('Science'), room: '214', personCount: 5 },
  ]);

  expectFields(await getTotals(), { shelteringCount: 19 });
});

test('answers without a room are added up', async () => {
  const { getTotals } = await collectAnswers([{ personCount: 4 }, { room: ' ', personCount: 3 }]);

  expectFields(await getTotals(), { shelteringCount: 7 });
});

test('a later answer replaces the earlier one and its room', async () => {
  const { alert, devices, getTotals } = await collectAnswers([{ room: '214', personCount: 14 }]);

  await putCheckIn(devices[0], alert.id, { status: 'safe', room: '214', personCount: 14 });

  expectFields(await getTotals(), { safeCount: 1, shelteringCount: 0, rooms: [] });
});

test('an answer with a deleted building is kept without it', async () => {
  const { getTotals } = await collectAnswers([{ buildingId: randomUUID(), room: '214' }]);

  expectFields((await getTotals()).rooms[0], { buildingId: null, room: '214' });
});

test('a sheltering device has a chat in which staff can write first', async () => {
  const { alert, devices } = await collectAnswers([null, { status: 'safe' }]);

  const { body: checkIn } = await putCheckIn(devices[0], alert.id, { room: 'Room 214' });

  assert.deepEqual(await listShelteringDevices(server.pool, alert.id), [
    {
      deviceId: devices[0].id,
      conversationId: checkIn.conversationId,
      buildingId: null,
      roomKey: '214',
    },
  ]);
});

test('an answer is accepted until a day after the all-clear', async () => {
  const { alert, devices } = await collectAnswers([null]);
  await postFollowUp(server.dispatcher, alert.id, { kind: 'allClear' });
  assert.equal((await putCheckIn(devices[0], alert.id)).status, 200);

  await server.advanceClock(DAY_MS + HOUR_MS);

  expectError(await putCheckIn(devices[0], alert.id), 409, 'alert_ended');
});

test('after 30 days only the totals of each building remain', async () => {
  const buildingId = await createBuildingId('Library');
  const answer = { buildingId, room: '214', personCount: 14 };
  const { devices, getTotals } = await collectAnswers([answer, answer, { status: 'safe' }, null]);

  await server.advanceClock(30 * DAY_MS);
  await server.advanceClock(DAY_MS);

  const totals = await getTotals();
  expectFields(totals, { safeCount: 1, shelteringCount: 14, notAnsweredCount: 1 });
  expectFields(totals.rooms[0], { buildingId, room: null, personCount: 14 });
  expectFields((await devices[0].get('/device/export')).body, { checkIns: [] });
});

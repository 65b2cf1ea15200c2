import { POINTS_PER_BATCH, TRAIL_MAX_POINT_COUNT } from '@quadlight/common/limits.js';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { MAX_PLACE_COUNT } from '../../../server/src/helpRequests/trail/rules.js';
import { expectFields } from '../../support/assertions.js';
import { createBuildingImport, createFix } from '../../support/buildings.js';
import { startFileServer } from '../../support/hooks.js';
import { createPoint, postHelpRequest, postResponder } from '../../support/records.js';
import { waitUntil } from '../../support/waitUntil.js';

const LIBRARY_FIX = createFix(20, 20);
const SCIENCE_FIX = createFix(120, 20);

const server = await startFileServer();
await server.admin.post(
  '/staff/campuses/north/map-imports',
  createBuildingImport({ Library: [0, 0, 40, 40], Science: [100, 0, 140, 40] })
);

let device;
let id;
let startTime;
let pointCount;
beforeEach(async () => {
  device = await server.registerDevice();
  startTime = new Date();
  pointCount = 0;
  const submission = { ...LIBRARY_FIX, recordedAt: startTime, sentAt: startTime };
  ({ id } = (await postHelpRequest(device, submission)).body);
});

const getDetail = async () => (await server.dispatcher.get(`/staff/help-requests/${id}`)).body;
const listLongitudes = (points) => points.map(({ lng }) => lng);
const postPoints = (points, sentAt) =>
  device.post(`/device/help-requests/${id}/points`, { points, sentAt });

/** Posts `fixes` as the phone's next points, one second apart. */
function postFixes(fixes) {
  const points = fixes.map((fix) => ({
    ...fix,
    recordedAt: addDuration(startTime, ++pointCount * SECOND_MS),
  }));
  return postPoints(points, points.at(-1).recordedAt);
}

async function listPlaces() {
  const { timeline } = await getDetail();
  return timeline.flatMap(({ details }) => details.note ?? []);
}

test('the trail holds the first position and every later one', async () => {
  const fixes = [createFix(70, 20), SCIENCE_FIX];

  await postFixes(fixes);

  assert.deepEqual(
    listLongitudes((await getDetail()).points),
    listLongitudes([LIBRARY_FIX, ...fixes])
  );
});

const saveRoom = (room) => device.patch(`/device/help-requests/${id}`, { room });

async function getRoomBuildingName() {
  const { token } = (await postResponder(server.dispatcher, id)).body;
  return (await server.visitor.get(`/responders/${token}`)).body.roomBuildingName;
}

test('a responder is told that a room was given in another building', async () => {
  await saveRoom('214');

  await postFixes([SCIENCE_FIX]);

  assert.equal(await getRoomBuildingName(), 'Library');
});

test('the queue names the building in which a room was given', async () => {
  await saveRoom('214');

  await postFixes([SCIENCE_FIX]);

  const { body: queue } = await server.dispatcher.get('/staff/help-requests');
  const queueRow = queue.find((helpRequest) => helpRequest.id === id);
  expectFields(queueRow, { room: '214', roomBuildingName: 'Library' });
});

test('the record names the building in which a room was given', async () => {
  await saveRoom('214');

  await postFixes([SCIENCE_FIX]);

  const { body: record } = await server.dispatcher.get(`/staff/records/${id}`);
  assert.match(JSON.stringify(record.facts), /214 \(given while at Library\)/);
});

test('a room given before any position belongs to the first building', async () => {
  device = await server.registerDevice();
  const submission = { room: '214', lat: undefined, lng: undefined, accuracyM: undefined };
  ({ id } = (await postHelpRequest(device, submission)).body);

  await postFixes([LIBRARY_FIX, SCIENCE_FIX]);

  assert.equal(await getRoomBuildingName(), 'Library');
});

test('asking again does not move a room to the new building', async () => {
  await saveRoom('214');
  await postFixes([SCIENCE_FIX]);

  await postHelpRequest(device, { room: '214' });

  assert.equal(await getRoomBuildingName(), 'Library');
});

test('a room given in the current building names no other', async () => {
  await saveRoom('214');
  await postFixes([SCIENCE_FIX]);

  await saveRoom('B12');

  assert.equal(await getRoomBuildingName(), null);
});

test('a repeated batch is stored once', async () => {
  const points = [createPoint({ ...SCIENCE_FIX, ageMs: -SECOND_MS })];

  await postPoints(points, new Date());
  await postPoints(points, new Date());

  assert.equal((await getDetail()).points.length, 2);
});

test('the timeline has the first place and each change of building within a batch', async () => {
  await postFixes([LIBRARY_FIX, SCIENCE_FIX, SCIENCE_FIX, LIBRARY_FIX]);

  assert.deepEqual(await listPlaces(), [
    'In Library, North Campus',
    'In Science, North Campus',
    'In Library, North Campus',
  ]);
});

test('the timeline says when the phone leaves the campus', async () => {
  await postFixes([createFix(0, 1500)]);

  assert.equal((await listPlaces()).at(-1), 'Off campus');
});

test('imprecise fixes between two buildings are no change of building', async () => {
  await postFixes([createFix(74, 20), createFix(66, 20), createFix(120, 20, 140)]);

  assert.deepEqual(await listPlaces(), ['In Library, North Campus']);
});

test('the number of places on a timeline is bounded', async () => {
  await postFixes(Array(MAX_PLACE_COUNT).fill([SCIENCE_FIX, LIBRARY_FIX]).flat());

  assert.equal((await listPlaces()).length, MAX_PLACE_COUNT);
});

test('a long trail is downsampled, and keeps both ends', async () => {
  for (let count = 0; count < TRAIL_MAX_POINT_COUNT; count += POINTS_PER_BATCH) {
    await postFixes([...Array(POINTS_PER_BATCH - 1).fill(createFix(30, 20)), SCIENCE_FIX]);
  }

  const longitudes = listLongitudes((await getDetail()).points);

  assert.deepEqual(
    [longitudes.length, longitudes[0], longitudes.at(-1)],
    [TRAIL_MAX_POINT_COUNT / 2 + 1, LIBRARY_FIX.lng, SCIENCE_FIX.lng]
  );
});

test('a process whose clock is behind accepts a newer position', async () => {
  server.clock.offsetMs -= 5 * MINUTE_MS;

  await postFixes([SCIENCE_FIX]);

  expectFields(await getDetail(), { lng: SCIENCE_FIX.lng });
});

test('a process whose clock is ahead does not restore an older position', async () => {
  server.clock.offsetMs += 5 * MINUTE_MS;

  await postPoints([createPoint({ ...SCIENCE_FIX, ageMs: 20 * SECOND_MS })], new Date());

  expectFields(await getDetail(), { lng: LIBRARY_FIX.lng });
});

test("a position is accepted after the phone's clock is set back", async () => {
  const point = createPoint({ ...SCIENCE_FIX, ageMs: HOUR_MS });

  await postPoints([point], point.recordedAt);

  expectFields(await getDetail(), { lng: SCIENCE_FIX.lng });
});

test('points are stored through the standard pool', async (testContext) => {
  const connectMock = testContext.mock.method(server.pool, 'connect');

  await postFixes([SCIENCE_FIX]);

  assert.ok(connectMock.mock.callCount() > 0);
});

test('a console gets the new position', async () => {
  const socket = await server.dispatcher.openSocket();

  await postFixes([SCIENCE_FIX]);

  const findFrame = () =>
    socket
      .listFrameData('helpRequest:state')
      .find((data) => data.id === id && data.lng === SCIENCE_FIX.lng);
  await waitUntil(findFrame);
  expectFields(findFrame().proximity, { buildingName: 'Science' });
});

test("the member's export has the trail and its places", async () => {
  await postFixes([SCIENCE_FIX]);

  const [{ points, places }] = (await device.get('/device/export')).body.helpRequests;

  assert.deepEqual([points.length, places.at(-1).place], [2, 'In Science, North Campus']);
});

test('whoever holds the phone cannot erase the trail', async () => {
  await device.delete('/device');

  assert.equal((await getDetail()).points.length, 1);
});

test('a hold keeps the trail of a closed request', async () => {
  await server.dispatcher.post(`/staff/help-requests/${id}/resolve`);
  await server.admin.put(`/staff/records/${id}/hold`, { reason: 'Investigation' });

  await server.advanceClock(2 * DAY_MS);

  assert.equal((await getDetail()).points.length, 1);
});

test('uploads that share a transaction each get their own result', async () => {
  const [otherDevice, stranger] = [await server.registerDevice(), await server.registerDevice()];
  const { body: otherRequest } = await postHelpRequest(otherDevice);
  const body = { points: [createPoint(LIBRARY_FIX)] };

  const [response, otherResponse, refusal] = await Promise.all([
    postFixes([SCIENCE_FIX]),
    otherDevice.post(`/device/help-requests/${otherRequest.id}/points`, body),
    stranger.post(`/device/help-requests/${id}/points`, body),
  ]);

  expectFields(response.body, { id, lng: SCIENCE_FIX.lng });
  expectFields(otherResponse.body, { id: otherRequest.id, lng: LIBRARY_FIX.lng });
  assert.equal(refusal.status, 404);
});

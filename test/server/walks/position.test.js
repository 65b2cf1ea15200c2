import { POINTS_PER_BATCH } from '@quadlight/common/limits.js';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DEMO_CAMPUSES } from '../../../dev/demo/campuses.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { createBuildingImport, createFix } from '../../support/buildings.js';
import { startFileServer } from '../../support/hooks.js';
import {
  createActiveWalk,
  createPoint,
  postWalk,
  postWalkPoints,
  WALK_DISTANCE_M,
} from '../../support/records.js';

const SOUTH_CAMPUS = DEMO_CAMPUSES.find(({ id }) => id === 'south');
const SOUTH_FIX = { lat: SOUTH_CAMPUS.lat, lng: SOUTH_CAMPUS.lng, accuracyM: 8 };
const SOUTH_DETAILS = { campusName: SOUTH_CAMPUS.name, policePhone: SOUTH_CAMPUS.policePhone };

const server = await startFileServer();

let device;
beforeEach(async () => {
  device = await server.registerDevice();
  await server.admin.delete('/staff/campuses/north/map-layers/building');
});

/** Imports a 200 m long hall around the destination of `createActiveWalk`. */
function importHall() {
  const form = createBuildingImport({ Hall: [-100, 370, 100, 410] });
  return server.admin.post('/staff/campuses/north/map-imports', form);
}

/** Returns one point every 10 s along the line from west to east through the destination. */
function createPath(eastOffsetsM) {
  return eastOffsetsM.map((eastM, index) =>
    createPoint({
      ...createFix(eastM, WALK_DISTANCE_M),
      ageMs: (eastOffsetsM.length - 1 - index) * 10_000,
    })
  );
}

/** Starts a walk, posts each of `batches` and resolves to the walker's last view. */
async function postBatches(batches) {
  let walk = await createActiveWalk(device);
  for (const points of batches) {
    walk = (await postWalkPoints(device, walk, points)).body;
  }
  return walk;
}

function postPointByPoint(eastOffsetsM) {
  return postBatches(createPath(eastOffsetsM).map((point) => [point]));
}

async function startWalkFrom(origin, { lat: destLat, lng: destLng }) {
  const { body: walk } = await postWalk(device);
  await device.post(`/walks/${walk.token}/accept`);
  return device.post(`/device/walks/${walk.id}/start`, { ...origin, destLat, destLng });
}

async function getWatchedWalk({ token }) {
  return (await server.visitor.get(`/walks/${token}`)).body;
}

for (const [description, eastM, expectedState] of [
  ['in the lobby of', -95, 'arrived'],
  ['9 m outside', -109, 'arrived'],
  ['11 m outside', -111, 'active'],
]) {
  test(`a walk ${description} the destination building is ${expectedState}`, async () => {
    await importHall();

    expectFields(await postPointByPoint([eastM]), { state: expectedState });
  });
}

test("the watcher's distance is measured to the destination building's outline", async () => {
  await importHall();

  const walk = await postPointByPoint([-140]);

  expectFields(await getWatchedWalk(walk), { remainingDistanceM: 40 });
});

test('a walk cannot start inside its destination building', async () => {
  await importHall();

  const response = await startWalkFrom(createFix(-95, 390), createFix(0, 390));

  expectError(response, 400, 'destination_too_close');
});

test('driving past the destination does not arrive', async () => {
  const walk = await postPointByPoint([-240, -120, 0, 120]);

  expectFields(walk, { state: 'active', isDriving: true });
});

test('cycling past the destination does not arrive', async () => {
  expectFields(await postPointByPoint([-100, -50, 0, 50]), { state: 'active' });
});

test('a ride that stops at the destination arrives', async () => {
  expectFields(await postPointByPoint([-240, -120, 0, 5]), { state: 'arrived' });
});

test('passing the destination while offline does not arrive', async () => {
  const path = createPath([-39, -26, -13, 0, 13, 26, 39]);

  expectFields(await postBatches([path]), { state: 'active' });
});

test('a backlog whose first batch ends at the destination does not arrive', async () => {
  const path = createPath([...Array(POINTS_PER_BATCH).fill(25), 38]);

  expectFields(await postBatches([path.slice(0, -1), path.slice(-1)]), { state: 'active' });
});

test('an invitation names the campus that the phone is on', async () => {
  const { body: walk } = await postWalk(device, { campusId: 'south' });

  expectFields(await getWatchedWalk(walk), SOUTH_DETAILS);
});

test('an invitation from a deleted campus names the chosen one', async () => {
  expectFields((await postWalk(device, { campusId: 'closed' })).body, { campusId: 'north' });
});

test('a walk takes the campus on which it starts', async () => {
  const { body: walk } = await startWalkFrom(SOUTH_FIX, createFix(0, 0));

  expectFields(await getWatchedWalk(walk), SOUTH_DETAILS);
});

test("the watcher's open page gets the police number of the campus that the walker reaches", async () => {
  const walk = await createActiveWalk(device);
  const socket = await server.visitor.openSocket(`walkToken=${walk.token}`);

  await postWalkPoints(device, walk, [createPoint(SOUTH_FIX)]);

  const isOnSouth = ({ campusName }) => campusName === SOUTH_CAMPUS.name;
  expectFields(await socket.waitForFrame('walk:state', isOnSouth), SOUTH_DETAILS);
});

test('a walk that leaves every campus keeps its last one', async () => {
  const points = [createPoint({ ...SOUTH_FIX, ageMs: 10_000 }), createPoint({ northM: 9000 })];

  const walk = await postBatches(points.map((point) => [point]));

  assert.equal(walk.campusId, 'south');
});

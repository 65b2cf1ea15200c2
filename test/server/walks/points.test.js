import { addDuration, MINUTE_MS, getElapsedMs } from '@quadlight/common/time.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { expectError, expectFields, expectProperty } from '../../support/assertions.js';
import { runWithLockedTable } from '../../support/database.js';
import { startFileServer } from '../../support/hooks.js';
import {
  createActiveWalk,
  createPoint,
  postWalkPoints,
  WALK_DISTANCE_M,
} from '../../support/records.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await startFileServer();

let device;
let walk;
async function startNewWalk() {
  device = await server.registerDevice();
  walk = await createActiveWalk(device);
}
beforeEach(startNewWalk);

const postPoints = (points, sentAt) => postWalkPoints(device, walk, points, sentAt);
const getWatchedWalk = async () => (await server.visitor.get(`/walks/${walk.token}`)).body;

test("a point reaches the watcher's socket", async () => {
  const socket = await server.visitor.openSocket(`walkToken=${walk.token}`);
  const point = createPoint({ northM: 20 });

  await postPoints([point]);

  expectFields(await socket.waitForFrame('walk:point'), point);
});

test('a walk:point frame does not overtake an earlier walk:state frame', async () => {
  await getWatchedWalk();

  // The `walk:state` that a new watcher gets reads this table.
  const socket = await runWithLockedTable(server.pool, 'contacts', async () => {
    const watcherSocket = await server.visitor.openSocket(`walkToken=${walk.token}`);
    const waitingLocksSql =
      "SELECT FROM pg_locks WHERE relation = 'contacts'::regclass AND NOT granted";
    await waitUntil(async () => (await server.pool.query(waitingLocksSql)).rowCount);
    await postPoints([createPoint()]);
    return watcherSocket;
  });
  await socket.waitForFrame('walk:point');

  assert.equal(socket.frames[0].type, 'walk:state');
});

test('duplicate, late and shuffled batches give one ordered path', async () => {
  const path = [0, 1, 2, 3, 4, 5].map((index) =>
    createPoint({ northM: index * 13, ageMs: (5 - index) * 10_000 })
  );
  const batchLists = fc.array(fc.shuffledSubarray([...path, ...path]), { maxLength: 4 });

  const property = fc.asyncProperty(batchLists, async (batches) => {
    await startNewWalk();
    await Promise.all(batches.map((batch) => postPoints(batch)));
    assert.deepEqual(
      (await getWatchedWalk()).points,
      path.filter((point) => batches.flat().includes(point))
    );
  });

  await expectProperty(property, 20);
});

test('an old point neither moves the dot nor makes it fresh', async () => {
  const socket = await server.visitor.openSocket(`walkToken=${walk.token}`);
  const { lastPointAt } = (await postPoints([createPoint({ northM: 50 })])).body;

  const { body } = await postPoints([createPoint({ ageMs: MINUTE_MS })]);
  await socket.waitForFrame('resync');

  assert.deepEqual([socket.listFrameData('walk:point').length, body.lastPointAt], [1, lastPointAt]);
});

for (const offsetMinutes of [-90, 90]) {
  test(`a phone clock that is ${offsetMinutes} minutes off gives a point its true age`, async () => {
    const sentAt = addDuration(Date.now(), offsetMinutes * MINUTE_MS);

    const { body } = await postPoints(
      [createPoint({ recordedAt: addDuration(sentAt, -3 * MINUTE_MS) })],
      sentAt
    );

    assert.equal(Math.round(getElapsedMs(body.lastPointAt, body.serverTime) / MINUTE_MS), 3);
  });
}

test('an accurate point within 30 m of the destination arrives', async () => {
  const { body } = await postPoints([createPoint({ northM: WALK_DISTANCE_M - 29 })]);

  assert.equal(body.state, 'arrived');
});

test('a 500 m fix at the destination ends nothing', async () => {
  const { body } = await postPoints([createPoint({ northM: WALK_DISTANCE_M, accuracyM: 500 })]);

  assert.equal(body.state, 'active');
});

test('driving speed is told to the watcher and ends nothing', async () => {
  await postPoints(
    [0, 1, 2].map((index) => createPoint({ northM: index * -150, ageMs: (2 - index) * 11_000 }))
  );

  expectFields(await getWatchedWalk(), { state: 'active', isDriving: true });
});

test('a batch of 501 points is refused', async () => {
  expectError(await postPoints(Array(501).fill(createPoint())), 400, 'invalid_request');
});

test('an ended walk takes no point', async () => {
  await device.post(`/device/walks/${walk.id}/cancel`);

  expectError(await postPoints([createPoint()]), 410, 'walk_ended');
});

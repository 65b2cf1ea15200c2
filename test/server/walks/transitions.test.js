import { MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import {
  createActiveWalk,
  createPoint,
  NORTH_CAMPUS,
  postWalk,
  postWalkPoints,
} from '../../support/records.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await startFileServer();
const { visitor } = server;

let device;
beforeEach(async () => {
  device = await server.registerDevice();
});

test("accepting reaches the walker's socket", async () => {
  const { body: walk } = await postWalk(device);
  const socket = await device.openSocket();

  await visitor.post(`/walks/${walk.token}/accept`);

  expectFields(await socket.waitForFrame('walk:state', ({ state }) => state === 'accepted'), {
    id: walk.id,
  });
});

test('opening the link does not accept', async () => {
  const { body: walk } = await postWalk(device);

  expectFields((await visitor.get(`/walks/${walk.token}`)).body, { state: 'invited' });
});

test('of simultaneous invitations one is created', async () => {
  const responses = await Promise.all([postWalk(device), postWalk(device)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

test('simultaneous accept and decline have one winner', async () => {
  const { body: walk } = await postWalk(device);

  const responses = await Promise.all(
    ['accept', 'decline'].map((event) => visitor.post(`/walks/${walk.token}/${event}`))
  );

  assert.equal(responses.filter(({ status }) => status === 200).length, 1);
});

test('simultaneous arrive and cancel have one winner', async () => {
  const walk = await createActiveWalk(device);

  const responses = await Promise.all(
    ['arrive', 'cancel'].map((event) => device.post(`/device/walks/${walk.id}/${event}`))
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 410]);
});

test('a repeated arrival succeeds', async () => {
  const walk = await createActiveWalk(device);
  await device.post(`/device/walks/${walk.id}/arrive`);

  assert.equal((await device.post(`/device/walks/${walk.id}/arrive`)).status, 200);
});

test('a walk cannot start before it is accepted', async () => {
  const { body: walk } = await postWalk(device);

  expectError(
    await device.post(`/device/walks/${walk.id}/start`, { destLat: 1, destLng: 1 }),
    409,
    'invalid_state'
  );
});

test('a destination within 30 m is refused', async () => {
  const { body: walk } = await postWalk(device);
  await visitor.post(`/walks/${walk.token}/accept`);
  const fields = {
    destLat: NORTH_CAMPUS.lat,
    destLng: NORTH_CAMPUS.lng,
    ...createPoint({ northM: 20 }),
  };

  expectError(
    await device.post(`/device/walks/${walk.id}/start`, fields),
    400,
    'destination_too_close'
  );
});

test('an invitation has expired after 30 minutes, before any periodic task runs', async () => {
  const { body: walk } = await postWalk(device);

  server.clock.offsetMs += 30 * MINUTE_MS;

  expectFields((await visitor.post(`/walks/${walk.token}/accept`)).body, {
    code: 'walk_ended',
    state: 'expired',
    isContactLost: false,
  });
});

test('an expired invitation does not block the next one', async () => {
  await postWalk(device);

  server.clock.offsetMs += 30 * MINUTE_MS;

  assert.equal((await postWalk(device)).status, 201);
});

test('an ended link gives only the final state and the police number', async () => {
  const walk = await createActiveWalk(device);

  await device.post(`/device/walks/${walk.id}/arrive`);

  expectFields(await visitor.get(`/walks/${walk.token}`), {
    status: 410,
    body: {
      code: 'walk_ended',
      message: 'This walk has ended.',
      state: 'arrived',
      policePhone: NORTH_CAMPUS.policePhone,
      isContactLost: false,
    },
  });
});

test("the watcher never receives the device id or the recipient's address", async () => {
  const walk = await createActiveWalk(device);
  const socket = await visitor.openSocket(`walkToken=${walk.token}`);
  await postWalkPoints(device, walk, [createPoint()]);
  const { body } = await visitor.get(`/walks/${walk.token}`);
  await device.post(`/device/walks/${walk.id}/arrive`);
  await socket.waitForClose();

  assert.doesNotMatch(
    JSON.stringify([body, socket.frames]),
    new RegExp(`${device.id}|${walk.watcherValue}`)
  );
});

test('the walker is told when the watcher leaves', async () => {
  const walk = await createActiveWalk(device);
  const socket = await device.openSocket();
  const watcherSocket = await visitor.openSocket(`walkToken=${walk.token}`);
  await socket.waitForFrame('walk:state', ({ isWatched }) => isWatched);

  watcherSocket.close();

  assert.ok(await waitUntil(() => socket.listFrameData('walk:state').at(-1).isWatched === false));
});

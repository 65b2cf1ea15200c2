import { MINUTE_MS } from '@quadlight/common/time.js';
import { INVITATION_TIMEOUT_MS } from '@quadlight/common/walks.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { postWalk } from '../../support/records.js';

const ACCEPTED_TITLE = 'Your friend accepted';

const server = await startFileServer();

let device;
let walk;
beforeEach(async () => {
  device = await server.registerDevice({ pushToken: randomUUID(), platform: 'ios' });
  walk = (await postWalk(device)).body;
});

async function runPushesAfter(durationMs) {
  await server.advanceClock(durationMs);
  await server.drainJobs();
}

async function postWatcherAction(actionName) {
  const response = await server.visitor.post(`/walks/${walk.token}/${actionName}`);
  await runPushesAfter(0);
  return response;
}

function listPushTitles() {
  return server.push.sentAlerts
    .filter(({ data }) => data.walkId === walk.id)
    .map(({ title }) => title);
}

async function openWatcherPage() {
  const walkerSocket = await device.openSocket();
  await server.visitor.openSocket(`walkToken=${walk.token}`);
  await walkerSocket.waitForFrame('walk:state', ({ isWatched }) => isWatched);
}

test('a repeated accept is pushed once', async () => {
  await postWatcherAction('accept');
  await postWatcherAction('accept');

  assert.deepEqual(listPushTitles(), [ACCEPTED_TITLE]);
});

test('a decline is pushed', async () => {
  await postWatcherAction('decline');

  assert.deepEqual(listPushTitles(), ['Your friend declined']);
});

test('an expiry is pushed', async () => {
  await runPushesAfter(INVITATION_TIMEOUT_MS);

  assert.deepEqual(listPushTitles(), ['Your invitation expired']);
});

test("the walker's own cancellation is not pushed", async () => {
  await device.post(`/device/walks/${walk.id}/cancel`);
  await runPushesAfter(0);

  assert.deepEqual(listPushTitles(), []);
});

test('a page that is closed for 2 minutes is pushed once', async () => {
  await postWatcherAction('accept');

  await runPushesAfter(2 * MINUTE_MS);
  await runPushesAfter(2 * MINUTE_MS);

  assert.deepEqual(listPushTitles(), [ACCEPTED_TITLE, "Your friend isn't watching"]);
});

test('a page that is closed for 1 minute is not pushed', async () => {
  await postWatcherAction('accept');

  await runPushesAfter(MINUTE_MS);

  assert.deepEqual(listPushTitles(), [ACCEPTED_TITLE]);
});

test('an open page is not pushed as closed', async () => {
  await openWatcherPage();
  await postWatcherAction('accept');

  await runPushesAfter(2 * MINUTE_MS);

  assert.deepEqual(listPushTitles(), [ACCEPTED_TITLE]);
});

test('a watcher who leaves is pushed, and their closed page is not', async () => {
  await postWatcherAction('accept');

  await postWatcherAction('leave');
  await runPushesAfter(2 * MINUTE_MS);

  assert.deepEqual(listPushTitles(), [ACCEPTED_TITLE, 'Your friend can no longer watch']);
});

test('the open page of a watcher who left does not count as watching', async () => {
  await openWatcherPage();
  await postWatcherAction('accept');

  await postWatcherAction('leave');

  const [view] = (await device.get('/device/walks')).body;
  expectFields(view, { state: 'accepted', hasWatcherLeft: true, isWatched: false });
});

test('a watcher cannot leave before accepting', async () => {
  expectError(await postWatcherAction('leave'), 409, 'invalid_state');
});

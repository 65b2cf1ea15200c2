import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { POINT_INTERVAL_MS } from '@quadlight/common/tracking.js';
import { waitFor } from '@testing-library/react-native';

import { tracksAtom } from '../../../src/state/tracking/atoms.js';
import { walkAtom } from '../../../src/state/walks/atoms.js';
import { walkPhaseAtom } from '../../../src/state/walks/selectors.js';
import { server } from '../../support/app/server.js';
import {
  createWalker,
  DESTINATION_DISTANCE_M,
  getRoutePosition,
  launchInBackground,
  listServerPath,
  prepareActiveWalk,
  recordUploads,
  shiftPhoneClock,
  walkTo,
} from '../../support/app/walk.js';

let app;

beforeEach(async () => {
  app = await prepareActiveWalk(await createWalker());
});

test('a process with no UI has sent the point when its background task ends', async () => {
  launchInBackground(app.services);

  await walkTo(app, 20);

  expect(await listServerPath()).toEqual([0, 20]);
});

test('a process with no UI stops the tracker on arrival', async () => {
  launchInBackground(app.services);

  await walkTo(app, DESTINATION_DISTANCE_M - 25);

  expect(app.services.locationTracker.isStarted()).toBe(false);
});

test('an upload times out in under 10 s', async () => {
  const uploads = recordUploads(app);

  await walkTo(app, 20);

  expect(uploads[0].timeout).toBeGreaterThan(0);
  expect(uploads[0].timeout).toBeLessThan(10 * SECOND_MS);
});

test('after a failed upload, the background task does not wait for the next timeout', async () => {
  const { httpClient, movePhone } = app.services;
  const onTaskEnd = jest.fn();
  httpClient.dropNextResponse(`POST /device/walks/${app.store.get(walkAtom).id}/points`);
  await walkTo(app, 20);
  httpClient.interceptors.request.use(() => new Promise(() => {}));
  shiftPhoneClock(POINT_INTERVAL_MS);

  movePhone(getRoutePosition(40)).then(onTaskEnd);
  await jest.advanceTimersByTimeAsync(3 * SECOND_MS);

  expect(onTaskEnd).toHaveBeenCalled();
  expect(app.store.get(tracksAtom)[0].pendingPoints).toHaveLength(2);
});

test('points from while offline are replayed when the network returns', async () => {
  app.services.network.setOnline(false);
  await walkTo(app, 20);
  await walkTo(app, 40);

  app.services.network.setOnline(true);

  await waitFor(async () => expect(await listServerPath()).toEqual([0, 20, 40]));
});

test('buffered points survive a kill', async () => {
  app.services.network.setOnline(false);
  await walkTo(app, 20);
  launchInBackground(app.services);
  app.services.network.setOnline(true);

  await walkTo(app, 40);

  expect(await listServerPath()).toEqual([0, 20, 40]);
});

test('a batch whose response was lost adds no duplicate', async () => {
  app.services.httpClient.dropNextResponse(
    `POST /device/walks/${app.store.get(walkAtom).id}/points`
  );

  await walkTo(app, 20);
  await walkTo(app, 40);

  expect(await listServerPath()).toEqual([0, 20, 40]);
});

test('a backlog is sent in batches of at most 500', async () => {
  const uploads = recordUploads(app);
  const fixes = Array.from({ length: 620 }, (_, index) => ({
    ...getRoutePosition(0),
    recordedAt: new Date(Date.now() + (index + 1) * POINT_INTERVAL_MS).toISOString(),
  }));
  shiftPhoneClock(fixes.length * POINT_INTERVAL_MS);

  await app.services.locationTracker.deliverFixes(fixes);

  expect(uploads.map(({ data }) => data.points.length)).toEqual([500, 120]);
});

test('a clock that is set back keeps the path in order and the walk unflagged', async () => {
  shiftPhoneClock(-HOUR_MS);

  await walkTo(app, 20, { durationMs: 3 * MINUTE_MS });
  await walkTo(app, 40, { durationMs: 3 * MINUTE_MS });

  expect(await listServerPath()).toEqual([0, 20, 40]);
  expect(app.store.get(walkAtom).flags).toEqual([]);
});

test.each([
  { status: 410, phase: 'contactLost', endOnServer: () => server.advanceClock(HOUR_MS) },
  { status: 404, phase: 'missing', endOnServer: () => server.queryRows('DELETE FROM walks') },
])('a $status stops the tracker and ends the walk as $phase', async ({ phase, endOnServer }) => {
  const store = launchInBackground(app.services);
  await endOnServer();

  await walkTo(app, 20);

  expect(app.services.locationTracker.isStarted()).toBe(false);
  expect(store.get(walkPhaseAtom)).toBe(phase);
});

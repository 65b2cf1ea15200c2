import { HOUR_MS } from '@quadlight/common/time.js';
import { waitFor } from '@testing-library/react-native';

import { prepareApp } from '../../../src/state/lifecycle.js';
import { outboxAtom } from '../../../src/state/outbox/atoms.js';
import { endWalk } from '../../../src/state/walks/actions.js';
import { walkPhaseAtom } from '../../../src/state/walks/selectors.js';
import { server } from '../../support/app/server.js';
import {
  createWalker,
  DESTINATION_DISTANCE_M,
  inviteFriend,
  launchHeadlessApp,
  launchInBackground,
  listServerPath,
  listServerStates,
  prepareActiveWalk,
  recordUploads,
  shiftPhoneClock,
  expectPhase,
  walkTo,
} from '../../support/app/walk.js';

let app;

beforeEach(async () => {
  app = await prepareActiveWalk(await createWalker());
});

async function endWalkOffline(endEvent) {
  app.services.network.setOnline(false);
  await walkTo(app, 20);
  await endWalk(app.store, endEvent);
}

function expectServerState(state) {
  return waitFor(async () => expect(await listServerStates()).toEqual([state]));
}

describe.each([
  ['arrive', 'arrived'],
  ['cancel', 'cancelled'],
])('%s while offline', (endEvent, state) => {
  test('stops the tracker at once', async () => {
    await endWalkOffline(endEvent);

    expect(app.services.locationTracker.isStarted()).toBe(false);
  });

  test('reaches the server after a restart', async () => {
    await endWalkOffline(endEvent);
    await launchHeadlessApp(app.services);

    app.services.network.setOnline(true);

    await expectServerState(state);
  });
});

test('no point is sent after an arrival, not even a buffered one', async () => {
  await endWalkOffline('arrive');
  const uploads = recordUploads(app);

  app.services.network.setOnline(true);
  await walkTo(app, 40);
  await expectServerState('arrived');

  expect(uploads).toEqual([]);
  expect(await listServerPath()).toEqual([0]);
});

test('the phone keeps no point of an ended walk', async () => {
  await endWalkOffline('arrive');

  expect([...app.services.fileStorage.items.values()].join()).not.toContain('recordedAt');
});

test('a new invitation first delivers the pending end of the previous walk', async () => {
  await endWalkOffline('cancel');
  const store = launchInBackground(app.services);
  await prepareApp(store);
  app.services.network.setOnline(true);

  await inviteFriend({ store });

  expect(await listServerStates()).toEqual(['cancelled', 'invited']);
});

test('an arrival that is delivered after the expiry becomes lost contact', async () => {
  await endWalkOffline('arrive');
  await server.advanceClock(HOUR_MS);

  app.services.network.setOnline(true);

  await expectPhase(app.store, 'contactLost');
  await waitFor(() => expect(app.store.get(outboxAtom)).toEqual([]));
});

test('a 500 m-accuracy fix at the destination ends nothing', async () => {
  await walkTo(app, DESTINATION_DISTANCE_M, { accuracyM: 500 });

  expect(await listServerPath()).toEqual([0, DESTINATION_DISTANCE_M]);
  expect(app.store.get(walkPhaseAtom)).toBe('active');
});

test('an arrival from hours ago is not shown at the next launch', async () => {
  await walkTo(app, DESTINATION_DISTANCE_M);
  launchInBackground(app.services);
  shiftPhoneClock(2 * HOUR_MS);

  const store = await launchHeadlessApp(app.services);

  expect(store.get(walkPhaseAtom)).toBe('setup');
});

test('a walk that is cancelled offline delivers its path, and no later point', async () => {
  await endWalkOffline('cancel');
  await walkTo(app, 40);

  await launchHeadlessApp(app.services);
  app.services.network.setOnline(true);

  await waitFor(async () => expect(await listServerPath()).toEqual([0, 20]));
});

test('a walk that lost contact still delivers its path', async () => {
  app.services.network.setOnline(false);
  await walkTo(app, 20, { durationMs: HOUR_MS });

  app.services.network.setOnline(true);

  await waitFor(async () => expect(await listServerPath()).toEqual([0, 20]));
});

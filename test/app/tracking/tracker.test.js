import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { waitFor } from '@testing-library/react-native';

import { resetApp } from '../../../src/state/deletion/actions.js';
import { findTrack, startTrack, stopTrack } from '../../../src/state/tracking/actions.js';
import { trackingProblemAtom } from '../../../src/state/tracking/selectors.js';
import { endWalk } from '../../../src/state/walks/actions.js';
import {
  createWalker,
  launchHeadlessApp,
  launchInBackground,
  listServerPath,
  prepareActiveWalk,
  walkTo,
} from '../../support/app/walk.js';

// A countdown has no record on the server, so its points stay buffered.
const UNSENT_TRACK = { id: 'unsent', type: 'helpCountdown' };

let app;
let locationTracker;

beforeEach(async () => {
  app = await createWalker();
  ({ locationTracker } = app.services);
});

function expectTrackerStarted(isStarted) {
  return waitFor(() => expect(locationTracker.isStarted()).toBe(isStarted));
}

function setLocationSwitch(isOn) {
  app.services.location.setSwitchOn(isOn);
  return jest.advanceTimersByTimeAsync(3 * SECOND_MS);
}

test('a track buffers until its record exists, without holding up another', async () => {
  await prepareActiveWalk(app);
  await startTrack(app.store, UNSENT_TRACK);

  await walkTo(app, 20);

  expect(findTrack(app.store, UNSENT_TRACK.id).pendingPoints).toHaveLength(1);
  expect(await listServerPath()).toEqual([0, 20]);
});

test('the tracker runs until the last track has stopped', async () => {
  await prepareActiveWalk(app);
  await startTrack(app.store, UNSENT_TRACK);

  await endWalk(app.store, 'arrive');
  expect(locationTracker.isStarted()).toBe(true);

  await stopTrack(app.store, UNSENT_TRACK.id);
  expect(locationTracker.isStarted()).toBe(false);
});

test('starting a track of an unknown type throws and stores nothing', async () => {
  const track = { id: 'first', type: 'misspelt' };

  await expect(startTrack(app.store, track)).rejects.toThrow('Track type "misspelt"');

  expect(findTrack(app.store, track.id)).toBeUndefined();
});

test('a track stops at its end time', async () => {
  await startTrack(app.store, { ...UNSENT_TRACK, durationMs: MINUTE_MS });

  await walkTo(app, 20, { durationMs: MINUTE_MS });

  expect(locationTracker.isStarted()).toBe(false);
});

test('starting a track again moves its end time and keeps its points', async () => {
  await startTrack(app.store, { ...UNSENT_TRACK, durationMs: 10 * MINUTE_MS });
  await walkTo(app, 20, { durationMs: 6 * MINUTE_MS });

  await startTrack(app.store, { ...UNSENT_TRACK, durationMs: 10 * MINUTE_MS });
  await walkTo(app, 40, { durationMs: 6 * MINUTE_MS });

  expect(findTrack(app.store, UNSENT_TRACK.id).pendingPoints).toHaveLength(2);
});

test.each([
  ['launch', () => launchHeadlessApp(app.services)],
  ['foreground', () => app.services.appState.setForeground(true)],
])('a tracker that the system stopped starts again at the next %s', async (_, resumeApp) => {
  await prepareActiveWalk(app);
  await locationTracker.stopTracking();

  await resumeApp();

  await expectTrackerStarted(true);
});

test('a track that starts with the Location switch off reports it at once', async () => {
  app.services.location.setSwitchOn(false);

  await startTrack(app.store, UNSENT_TRACK);

  expect(app.store.get(trackingProblemAtom)).toBe('disabled');
});

test('the tracker starts by itself once the Location switch is on', async () => {
  app.services.location.setSwitchOn(false);
  await startTrack(app.store, UNSENT_TRACK);

  await setLocationSwitch(true);

  expect(locationTracker.isStarted()).toBe(true);
  expect(app.store.get(trackingProblemAtom)).toBeNull();
});

test('a walk resumes in the background after the Location switch was off', async () => {
  await prepareActiveWalk(app);
  await setLocationSwitch(false);
  await walkTo(app, 20);
  app.services.appState.setForeground(false);

  await setLocationSwitch(true);
  await walkTo(app, 40);

  expect(await listServerPath()).toEqual([0, 40]);
});

test('a tracker with no track is stopped by its next fix', async () => {
  launchInBackground(app.services);
  await locationTracker.startTracking();

  await walkTo(app, 20);

  expect(locationTracker.isStarted()).toBe(false);
});

test('erasing the phone’s data stops the tracker', async () => {
  await prepareActiveWalk(app);

  await resetApp(app.store);

  await expectTrackerStarted(false);
});

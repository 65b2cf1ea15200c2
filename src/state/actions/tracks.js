import { SECOND_MS } from '@quadlight/common/time.js';

import { getServices } from '../atoms/services.js';
import { hasTrackerFailedAtom, isLocationEnabledAtom, tracksAtom } from '../atoms/tracking.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';
import { advanceTrackClock, createTrack, hasTrackExpired } from '../rules/tracks.js';
import { i18nAtom } from '../selectors/language.js';
import { trackTypesAtom } from '../selectors/tracking.js';

const SWITCH_POLL_INTERVAL_MS = 2 * SECOND_MS;

export function findTrack(store, trackId) {
  return store.get(tracksAtom).find((track) => track.id === trackId);
}

export function getTrackType(store, track) {
  return store.get(trackTypesAtom)[track.type];
}

/** Resolves with whether the tracker runs. */
async function startTracker(store, { type }) {
  const { appState, locationTracker } = getServices(store);
  const textKeys = [`tracking.notifications.${type}`, 'tracking.notifications.default'];
  const { title, body } = store.get(i18nAtom).t(textKeys, { returnObjects: true });
  try {
    // After a kill the task can be registered and yet idle, so it is started again. Android allows
    // that only in the foreground.
    if (appState.isForeground() || !(await locationTracker.isTracking())) {
      await locationTracker.startTracking({ notificationTitle: title, notificationBody: body });
    }
    return true;
  } catch {
    return false;
  }
}

/** Runs the native tracker if there is a track, and stops it otherwise. */
export const reconcileTracker = createSyncAction(async (store) => {
  store.set(isLocationEnabledAtom, await getServices(store).location.isEnabled());
  const newestTrack = store.get(tracksAtom).at(-1);
  if (newestTrack) {
    store.set(hasTrackerFailedAtom, !(await startTracker(store, newestTrack)));
  } else {
    store.set(hasTrackerFailedAtom, false);
    await getServices(store).locationTracker.stopTracking();
  }
});

const checkLocationSwitch = createSyncAction(async (store) => {
  const isEnabled = await getServices(store).location.isEnabled();
  if (isEnabled !== store.get(isLocationEnabledAtom)) {
    await reconcileTracker(store);
  }
});

/**
 * Polls the Location switch during a track and while it is off, because Android's quick settings
 * change it with no event. Returns the function that stops the polling.
 */
export function watchLocationSwitch(store) {
  const interval = setInterval(() => {
    if (store.get(tracksAtom).length > 0 || !store.get(isLocationEnabledAtom)) {
      checkLocationSwitch(store);
    }
  }, SWITCH_POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/**
 * Streams the position to the record `id`, for `durationMs` from now or else until `stopTrack`.
 * `type` is a key of some feature's `trackTypes`. An existing track only gets the new end time.
 */
export async function startTrack(store, { id, type, durationMs }) {
  const nowMs = Date.now();
  const track = advanceTrackClock(findTrack(store, id) ?? createTrack({ id, type }, nowMs), nowMs);
  const endMs = durationMs === undefined ? null : track.clockMs + durationMs;
  await saveStoredValue(store, tracksAtom, (tracks) => [
    ...tracks.filter((otherTrack) => otherTrack.id !== id),
    { ...track, endMs },
  ]);
  await reconcileTracker(store);
}

/** Takes effect synchronously, and discards the points that were not sent. */
export async function stopTrack(store, trackId) {
  if (findTrack(store, trackId)) {
    await saveStoredValue(store, tracksAtom, (tracks) => tracks.filter(({ id }) => id !== trackId));
    await reconcileTracker(store);
  }
}

export async function stopExpiredTracks(store) {
  const expiredTracks = store.get(tracksAtom).filter((track) => hasTrackExpired(track, Date.now()));
  await Promise.all(expiredTracks.map((track) => stopTrack(store, track.id)));
}

import { POINTS_PER_BATCH } from '@quadlight/common/limits.js';
import { SECOND_MS } from '@quadlight/common/time.js';

import {
  hasTrackerFailedAtom,
  isLocationEnabledAtom,
  pointUploadStatusAtom,
  tracksAtom,
  trackTypesAtom,
} from './atoms.js';
import {
  addFixes,
  advanceTrackClock,
  createTrack,
  hasTrackExpired,
  removeSentPoints,
} from './rules.js';
import { postPoints } from '../../api/tracking.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { getDeviceApi } from '../device/credentials.js';
import { i18nAtom } from '../profile/selectors.js';
import { loadStoredState } from '../storedAtoms.js';

const SWITCH_POLL_INTERVAL_MS = 2 * SECOND_MS;
// The codes of the server's 404 and 410. A proxy's 404 or 410 becomes 'unavailable' and is retried.
const TRACK_ENDED_CODES = ['not_found', 'walk_ended', 'tracking_ended'];
const UPLOAD_WAIT_MS = 8 * SECOND_MS;
const RETRY_WAIT_MS = 2 * SECOND_MS;

export function findTrack(store, trackId) {
  return store.get(tracksAtom).find((track) => track.id === trackId);
}

function getTrackType(store, type) {
  const trackType = store.get(trackTypesAtom)[type];
  if (!trackType) {
    throw new Error(`Track type "${type}" is not in TRACK_TYPES`);
  }
  return trackType;
}

/** Resolves with whether the tracker runs. */
async function startTracker(store, { type }) {
  const { appState, locationTracker } = getServices(store);
  const textKeys = [`tracking.notifications.${type}`, 'tracking.notifications.default'];
  const { title, body } = store.get(i18nAtom).t(textKeys, { returnObjects: true });
  try {
    // After the app was killed, `isTracking` can be true although no fix arrives, so the tracker is
    // restarted. Android allows that only in the foreground.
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
 * `type` is a key of TRACK_TYPES in handlers.js. An existing track only gets the new end time.
 */
export async function startTrack(store, { id, type, durationMs }) {
  // Throws for an unknown `type`, before anything is stored.
  getTrackType(store, type);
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

async function stopExpiredTracks(store) {
  const expiredTracks = store.get(tracksAtom).filter((track) => hasTrackExpired(track, Date.now()));
  await Promise.all(expiredTracks.map((track) => stopTrack(store, track.id)));
}

function removeBatch(store, trackId, points) {
  return saveStoredValue(store, tracksAtom, (tracks) =>
    tracks.map((track) => (track.id === trackId ? removeSentPoints(track, points.at(-1)) : track))
  );
}

async function uploadBatch(store, track) {
  const { getUrl, onSent, onEnded } = getTrackType(store, track.type);
  const points = track.pendingPoints.slice(0, POINTS_PER_BATCH);
  const sentAt = new Date(advanceTrackClock(track, Date.now()).clockMs).toISOString();
  try {
    const result = await postPoints(getDeviceApi(store), getUrl(store, track), { sentAt, points });
    await Promise.all([removeBatch(store, track.id, points), onSent?.(store, track, result)]);
  } catch (error) {
    if (TRACK_ENDED_CODES.includes(error.code)) {
      await Promise.all([stopTrack(store, track.id), onEnded?.(store, track, error)]);
    } else if (error.code === 'invalid_request') {
      // A batch that can never be accepted must not block the points after it.
      getServices(store).crashReporter.reportError(error);
      await removeBatch(store, track.id, points);
    } else {
      throw error;
    }
  }
}

function canUpload(store, track) {
  return (
    track?.pendingPoints.length > 0 && getTrackType(store, track.type).getUrl(store, track) !== null
  );
}

async function uploadTrack(store, trackId) {
  while (canUpload(store, findTrack(store, trackId))) {
    await uploadBatch(store, findTrack(store, trackId));
  }
}

/** Sends the buffered points of every track, oldest first. */
export const uploadPoints = createSyncAction(async (store) => {
  await stopExpiredTracks(store);
  const uploads = store.get(tracksAtom).map((track) => uploadTrack(store, track.id));
  // One track's failure must not end the background task while another is still sending.
  await Promise.allSettled(uploads);
  await Promise.all(uploads);
}, pointUploadStatusAtom);

/**
 * Android runs each fix as a job, and stops delivering them once the jobs have used up a time quota.
 * So the job ends after `waitMs`. The upload continues in the tracker's foreground service.
 */
function uploadWithinTimeLimit(store) {
  const waitMs = store.get(pointUploadStatusAtom) === 'failed' ? RETRY_WAIT_MS : UPLOAD_WAIT_MS;
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, waitMs);
    uploadPoints(store).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** The background task: buffers and sends those of `fixes` that are due. It needs no screen. */
export async function recordFixes(store, fixes) {
  await loadStoredState(store);
  await stopExpiredTracks(store);
  const results = store.get(tracksAtom).map((track) => addFixes(track, fixes, Date.now()));
  const changedResults = results.filter(({ newPoints }) => newPoints.length > 0);

  if (results.length === 0) {
    await reconcileTracker(store);
  } else if (changedResults.length > 0) {
    const tracks = results.map(({ track }) => track);
    await Promise.all([
      saveStoredValue(store, tracksAtom, tracks),
      ...changedResults.map(({ track, newPoints }) =>
        getTrackType(store, track.type).onPoints?.(store, track, newPoints)
      ),
      uploadWithinTimeLimit(store),
    ]);
  }
}

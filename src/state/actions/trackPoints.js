import { POINTS_PER_BATCH } from '@quadlight/common/limits.js';
import { SECOND_MS } from '@quadlight/common/time.js';

import { getDeviceApi } from './credentials.js';
import {
  findTrack,
  getTrackType,
  reconcileTracker,
  stopExpiredTracks,
  stopTrack,
} from './tracks.js';
import { postPoints } from '../../api/tracking.js';
import { getServices } from '../atoms/services.js';
import { pointUploadStatusAtom, tracksAtom } from '../atoms/tracking.js';
import { loadStoredState, saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';
import { addFixes, advanceTrackClock, removeSentPoints } from '../rules/tracks.js';

// The server's own 404 and 410. A proxy's response with either status has another code.
const TRACK_ENDED_CODES = ['not_found', 'walk_ended', 'tracking_ended'];

const UPLOAD_WAIT_MS = 8 * SECOND_MS;
const RETRY_WAIT_MS = 2 * SECOND_MS;

function removeBatch(store, trackId, points) {
  return saveStoredValue(store, tracksAtom, (tracks) =>
    tracks.map((track) => (track.id === trackId ? removeSentPoints(track, points.at(-1)) : track))
  );
}

async function uploadBatch(store, track) {
  const { getUrl, onSent, onEnded } = getTrackType(store, track);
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
    track?.pendingPoints.length > 0 && getTrackType(store, track).getUrl(store, track) !== null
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
 * The upload outlasts this wait, because the tracker's foreground service keeps the process alive.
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
        getTrackType(store, track).onPoints?.(store, track, newPoints)
      ),
      uploadWithinTimeLimit(store),
    ]);
  }
}

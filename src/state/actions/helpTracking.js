import { HELP_TRACKING_DURATION_MS } from '@quadlight/common/helpRequests.js';
import { MINUTE_MS } from '@quadlight/common/time.js';

import { refreshPosition } from './position.js';
import { startTrack, stopTrack } from './tracks.js';
import { getHelpRequestUrl } from '../../api/helpRequests.js';
import { helpRequestAtom } from '../atoms/help.js';
import { getServices } from '../atoms/services.js';
import { helpTrackAtom, pendingExtensionCountAtom } from '../selectors/help.js';
import { isLocationGrantedAtom } from '../selectors/position.js';

const COUNTDOWN_TRACK = { id: 'helpCountdown', type: 'helpCountdown', durationMs: MINUTE_MS };

/** Uses the seconds before a submission to get a newer fix. It never prompts for the permission. */
export function updateKnownPosition(store) {
  if (store.get(isLocationGrantedAtom)) {
    refreshPosition(store);
  }
}

/**
 * The tracker can start only in the foreground, and the member may lock the phone during the
 * countdown. This track starts it at the tap, and uploads nothing.
 */
export function startCountdownTrack(store) {
  startTrack(store, COUNTDOWN_TRACK);
}

export function stopCountdownTrack(store) {
  stopTrack(store, COUNTDOWN_TRACK.id);
}

export function stopHelpTrack(store) {
  return stopTrack(store, store.get(helpTrackAtom)?.id);
}

/** The track gets a new id, so that a late 410 for the previous one cannot stop it. */
export function restartHelpTrack(store) {
  const id = getServices(store).createId();
  stopHelpTrack(store);
  startTrack(store, { id, type: 'help', durationMs: HELP_TRACKING_DURATION_MS });
}

/** Returns null while the server would refuse points: before the submission or its extension. */
export function getHelpPointsUrl(store) {
  const record = store.get(helpRequestAtom)?.record;
  const canUpload = record && store.get(pendingExtensionCountAtom) === 0;
  return canUpload ? `${getHelpRequestUrl(record.id)}/points` : null;
}

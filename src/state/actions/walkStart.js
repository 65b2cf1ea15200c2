import { playHaptic } from './haptics.js';
import { canPromptFor, requestPermission } from './permissions.js';
import { recordFixes } from './trackPoints.js';
import { refreshWalk, sendWalkAction, syncWalkTrack } from './walkSync.js';
import { permissionsAtom } from '../atoms/permissions.js';
import { isBackgroundLocationExplainedAtom, isWalkStartingAtom, walkAtom } from '../atoms/walks.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { freshPositionAtom } from '../selectors/position.js';

export function shouldExplainBackgroundLocation(store) {
  const permission = store.get(permissionsAtom).backgroundLocation;
  return canPromptFor(permission) && !store.get(isBackgroundLocationExplainedAtom);
}

export async function answerBackgroundLocation(store, isAccepted) {
  await saveStoredValue(store, isBackgroundLocationExplainedAtom, true);
  if (isAccepted) {
    await requestPermission(store, 'backgroundLocation');
  }
}

function setWalkStarting(store, isStarting) {
  store.set(isWalkStartingAtom, isStarting);
  return syncWalkTrack(store);
}

/** `destination` is `{lat, lng, label}`. Rejects with an ApiError. */
export async function startWalk(store, destination) {
  const position = store.get(freshPositionAtom);
  const data = {
    destLat: destination.lat,
    destLng: destination.lng,
    destLabel: destination.label,
    lat: position?.lat,
    lng: position?.lng,
    accuracyM: position?.accuracyM,
  };
  // Android starts a tracker only in the foreground, and the phone may be locked before the response.
  await setWalkStarting(store, true);
  try {
    await sendWalkAction(store, { walkId: store.get(walkAtom).id, actionName: 'start', data });
  } catch (error) {
    // The server may have started the walk although its response was lost.
    refreshWalk(store);
    throw error;
  } finally {
    await setWalkStarting(store, false);
  }
  playHaptic(store, 'success');
  if (position) {
    await recordFixes(store, [position]);
  }
}

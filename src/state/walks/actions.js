// What the walker does to a walk. sync.js exchanges it with the server.
import { isAccurateFix } from '@quadlight/common/geometry.js';
import { getServerTimeAgeMs } from '@quadlight/common/serverClock.js';
import { HOUR_MS } from '@quadlight/common/time.js';
import { isAtDrivingSpeed } from '@quadlight/common/tracking.js';
import { isWalkOpen } from '@quadlight/common/walks.js';

import {
  isBackgroundLocationExplainedAtom,
  isWalkStartingAtom,
  lastWalkAtom,
  walkAtom,
  walkerNameAtom,
  walkPathAtom,
} from './atoms.js';
import { getWalkPhase, isWalkEndPending } from './rules.js';
import {
  notifyWalker,
  receiveWalk,
  refreshWalk,
  sendPendingEnd,
  sendWalkAction,
  syncWalkTrack,
  updateWalk,
} from './sync.js';
import { postWalk } from '../../api/walks.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { getDeviceApi } from '../device/credentials.js';
import { addToOutbox } from '../outbox/actions.js';
import { canPromptFor, requestPermission } from '../permissions/actions.js';
import { permissionsAtom } from '../permissions/atoms.js';
import { freshPositionAtom, localCampusAtom } from '../position/selectors.js';
import { i18nAtom } from '../profile/selectors.js';
import { playHaptic } from '../quiet/actions.js';
import { parkingSpotAtom } from '../safetyTimer/atoms.js';
import { openComposer, saveEnteredRecipient } from '../sharing/actions.js';
import { recordFixes } from '../tracking/actions.js';
import { showToast } from '../ui/actions.js';

const MAX_PATH_POINT_COUNT = 1000;
const ENDING_DISPLAY_DURATION_MS = HOUR_MS;

function composeToWatcher(store, textKey) {
  const { t } = store.get(i18nAtom);
  const { channel, watcherValue, walkerName, url } = store.get(walkAtom);
  const subject = t(`${textKey}.subject`, { walkerName });
  const body = t(`${textKey}.body`, { walkerName, url });
  return openComposer(store, { channel, value: watcherValue }, { subject, body });
}

/** Opens the composer with the walk's `url`. The app cannot know whether it is sent. */
export function composeInvitation(store) {
  return composeToWatcher(store, 'walk.invitation');
}

/** Lets the walker report an end that has not reached the server. SMS needs no data connection. */
export function composeEndMessage(store) {
  return composeToWatcher(store, 'walk.endMessage');
}

export async function copyWalkLink(store) {
  await getServices(store).clipboard.copyText(store.get(walkAtom).url);
  showToast(store, 'walk.invitation.copied');
}

/** After a lost response a retry gets 'walk_already_open', and the phone fetches that walk. */
async function createOrAdoptWalk(store, invitation) {
  try {
    await receiveWalk(store, await postWalk(getDeviceApi(store), invitation));
  } catch (error) {
    const isAdopted = error.code === 'walk_already_open' && (await refreshWalk(store));
    if (!isAdopted) {
      throw error;
    }
  }
}

/** Creates a walk and opens the composer. Rejects with an ApiError. */
export async function inviteWatcher(store, { walkerName, recipient }) {
  const { name: watcherName, channel, value: watcherValue } = recipient;
  const id = getServices(store).createId();
  const campusId = store.get(localCampusAtom)?.id;
  await saveStoredValue(store, walkerNameAtom, walkerName);
  await saveEnteredRecipient(store, recipient);
  // The server allows one open walk, so the previous one must end there first.
  await sendPendingEnd(store);
  await createOrAdoptWalk(store, { id, campusId, walkerName, watcherName, channel, watcherValue });

  if (store.get(walkAtom).watcherValue === watcherValue) {
    await composeInvitation(store);
  } else {
    showToast(store, 'errors.walk_already_open');
  }
}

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

function saveLastWalk(store, { lat, lng, label }) {
  const { watcherName: name, channel, watcherValue: value } = store.get(walkAtom);
  const parkingSpot = store.get(parkingSpotAtom);
  return saveStoredValue(store, lastWalkAtom, {
    recipient: { name, channel, value },
    destination: parkingSpot?.lat === lat && parkingSpot.lng === lng ? 'car' : { lat, lng, label },
  });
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
  await saveLastWalk(store, destination);
}

/** Checks for driving speed on the phone, so that `drivingPrompt` also opens while offline. */
async function appendWalkPath(store, points) {
  const path = [...store.get(walkPathAtom), ...points.filter(isAccurateFix)];
  await saveStoredValue(store, walkPathAtom, path.slice(-MAX_PATH_POINT_COUNT));

  const walk = store.get(walkAtom);
  if (getWalkPhase(walk) === 'active' && !walk.drivingPrompt && isAtDrivingSpeed(path)) {
    await updateWalk(store, { drivingPrompt: 'open' });
    playHaptic(store, 'warning');
    await notifyWalker(store, 'driving');
  }
}

export async function handleWalkPoints(store, points) {
  // If the app was killed after it stored the walk's end, `syncWalkTrack` stops the leftover track.
  await Promise.all([appendWalkPath(store, points), syncWalkTrack(store)]);
}

/** 'answered' lasts for the whole walk, so that a walker on a bus is prompted only once. */
export function closeDrivingPrompt(store) {
  return updateWalk(store, { drivingPrompt: 'answered' });
}

/** It bypasses the outbox: replayed later, "I'm OK" could clear a flag when it is no longer true. */
export async function extendWalk(store) {
  try {
    await sendWalkAction(store, { walkId: store.get(walkAtom).id, actionName: 'extend' });
  } catch {
    showToast(store, 'walk.checkIn.failed');
  }
}

/** It also runs at launch, in case the app was killed between the two writes of `endWalk`. */
export async function queueWalkEnd(store) {
  const walk = store.get(walkAtom);
  if (isWalkEndPending(walk)) {
    const payload = { walkId: walk.id, actionName: walk.endEvent };
    await addToOutbox(store, { type: 'walkEnd', id: walk.id, payload });
  }
}

/** Stops tracking at once, offline too. `endEvent` is 'arrive' or 'cancel'. */
export async function endWalk(store, endEvent) {
  await Promise.all([updateWalk(store, { endEvent }), queueWalkEnd(store)]);
}

export function dismissEndedWalk(store) {
  return updateWalk(store, { dismissedPhase: getWalkPhase(store.get(walkAtom)) });
}

/** Runs when the walker leaves the screen. Home keeps showing an end that is not confirmed yet. */
export function dismissConfirmedEnding(store) {
  const walk = store.get(walkAtom);
  if (walk && !isWalkOpen(walk)) {
    dismissEndedWalk(store);
  }
}

/** Dismisses a walk ENDING_DISPLAY_DURATION_MS after its end, unless its phase is 'contactLost'. */
export function dismissOldWalk(store) {
  const walk = store.get(walkAtom);
  if (!walk || walk.dismissedPhase || isWalkOpen(walk) || getWalkPhase(walk) === 'contactLost') {
    return;
  }
  const ageMs = getServerTimeAgeMs(walk.endedAt ?? walk.serverTime, Date.now(), walk.clockOffsetMs);
  if (ageMs >= ENDING_DISPLAY_DURATION_MS) {
    dismissEndedWalk(store);
  }
}

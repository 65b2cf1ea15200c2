import { addDestinationBuilding } from '@quadlight/common/walks.js';
import { atom } from 'jotai';

import { isWalkCurrentAtom, lastWalkAtom, walkAtom } from './atoms.js';
import { getWalkPhase, isWalkEndPending } from './rules.js';
import { socketStatusAtom } from '../connection/atoms.js';
import { isDisconnectedAtom } from '../connection/selectors.js';
import { mapPointsAtom } from '../directory/selectors.js';
import { i18nAtom } from '../profile/selectors.js';
import { parkingSpotAtom } from '../safetyTimer/atoms.js';
import { pointUploadStatusAtom } from '../tracking/atoms.js';

// The response to each point replaces `walkAtom`, so components subscribe to single fields.
function selectWalkField(name) {
  return atom((get) => get(walkAtom)?.[name]);
}

const destLatAtom = selectWalkField('destLat');
const destLngAtom = selectWalkField('destLng');
const destLabelAtom = selectWalkField('destLabel');

export const watcherNameAtom = selectWalkField('watcherName');
export const drivingPromptAtom = selectWalkField('drivingPrompt');

export const walkDestinationAtom = atom((get) => {
  const destination = { lat: get(destLatAtom), lng: get(destLngAtom), label: get(destLabelAtom) };
  return addDestinationBuilding(destination, get(mapPointsAtom));
});

/** The last walk's friend, unless they declined the newest invitation; or null. */
export const suggestedWatcherAtom = atom((get) => {
  const recipient = get(lastWalkAtom)?.recipient ?? null;
  const walk = get(walkAtom);
  return walk?.state === 'declined' && walk.watcherValue === recipient?.value ? null : recipient;
});

/** The last walk's destination, or null. */
export const suggestedDestinationAtom = atom((get) => {
  const lastDestination = get(lastWalkAtom)?.destination ?? null;
  const parkingSpot = get(parkingSpotAtom);
  const car = parkingSpot && { ...parkingSpot, label: get(i18nAtom).t('parkingSpot.title') };
  const destination = lastDestination === 'car' ? car : lastDestination;
  return destination && addDestinationBuilding(destination, get(mapPointsAtom));
});

/** The result of `getWalkPhase`, or 'setup' once the walker has dismissed the ending. */
export const walkPhaseAtom = atom((get) => {
  const walk = get(walkAtom);
  const phase = getWalkPhase(walk);
  return phase === walk?.dismissedPhase ? 'setup' : phase;
});

export const isWalkEndPendingAtom = atom((get) => isWalkEndPending(get(walkAtom)));

/** 'flagged' while dispatch can see the walk, 'flagClosed' once it has closed the flag, or null. */
export const walkFlagStatusAtom = atom((get) => {
  const walk = get(walkAtom);
  if (!walk?.flags.length) {
    return null;
  }
  return walk.isFlagged === false ? 'flagClosed' : 'flagged';
});

/** 'left', 'watching' or 'away'; 'offline' or 'checking' while `isWatched` may be outdated. */
export const watcherStatusAtom = atom((get) => {
  if (get(walkAtom)?.hasWatcherLeft) {
    return 'left';
  }
  // An upload can time out well before the socket's heartbeat does.
  const isUploadFailing =
    get(walkPhaseAtom) === 'active' && get(pointUploadStatusAtom) === 'failed';
  if (get(isDisconnectedAtom) || isUploadFailing) {
    return 'offline';
  }
  if (get(socketStatusAtom) !== 'connected' || !get(isWalkCurrentAtom)) {
    return 'checking';
  }
  return get(walkAtom)?.isWatched ? 'watching' : 'away';
});

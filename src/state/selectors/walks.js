import { atom } from 'jotai';

import { isDisconnectedAtom } from './connection.js';
import { campusAtom, campusesAtom } from './directory.js';
import { visitedCampusAtom } from './position.js';
import { socketStatusAtom } from '../atoms/connection.js';
import { pointUploadStatusAtom } from '../atoms/tracking.js';
import { isWalkCurrentAtom, walkAtom } from '../atoms/walks.js';
import { getWalkPhase, isWalkEndPending } from '../rules/walks.js';

// The response to each point replaces `walkAtom`, so components subscribe to single fields.
function selectWalkField(name) {
  return atom((get) => get(walkAtom)?.[name]);
}

const destLatAtom = selectWalkField('destLat');
const destLngAtom = selectWalkField('destLng');
const destLabelAtom = selectWalkField('destLabel');

export const watcherNameAtom = selectWalkField('watcherName');
export const drivingPromptAtom = selectWalkField('drivingPrompt');

export const walkDestinationAtom = atom((get) => ({
  lat: get(destLatAtom),
  lng: get(destLngAtom),
  label: get(destLabelAtom),
}));

/** The result of `getWalkPhase`, or 'setup' once the walker has dismissed the ending. */
export const walkPhaseAtom = atom((get) => {
  const walk = get(walkAtom);
  const phase = getWalkPhase(walk);
  return phase === walk?.dismissedPhase ? 'setup' : phase;
});

export const isWalkEndPendingAtom = atom((get) => isWalkEndPending(get(walkAtom)));

export const isWalkFlaggedAtom = atom((get) => get(walkAtom)?.flags.length > 0);

/** 'watching' or 'away'; or 'offline' or 'checking' while the phone cannot know. */
export const watcherStatusAtom = atom((get) => {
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

/** The campus whose buildings are offered as destinations. */
export const walkCampusAtom = atom(
  (get) => get(visitedCampusAtom) ?? get(campusAtom) ?? get(campusesAtom)[0]
);

import { isWalkOpen } from '@quadlight/common/walks.js';

import { getDeviceApi } from './credentials.js';
import { findTrack, startTrack, stopTrack } from './tracks.js';
import { notifyWalker, syncWalkReminders } from './walkNotifications.js';
import { fetchNewestWalk, postWalkAction } from '../../api/walks.js';
import { tracksAtom } from '../atoms/tracking.js';
import { isWalkCurrentAtom, isWalkStartingAtom, walkAtom, walkPathAtom } from '../atoms/walks.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';
import { getWalkPhase, mergeWalk } from '../rules/walks.js';

const NOTIFIED_PHASES = ['accepted', 'declined', 'expired', 'arrived', 'contactLost', 'missing'];

function getTrackedWalkId(store) {
  const walk = store.get(walkAtom);
  const phase = getWalkPhase(walk);
  const isStarting = phase === 'accepted' && store.get(isWalkStartingAtom);
  return phase === 'active' || isStarting ? walk.id : null;
}

/** Tracks the walk while it is starting or active, and no other walk. */
export async function syncWalkTrack(store) {
  const walkId = getTrackedWalkId(store);
  const changes = store
    .get(tracksAtom)
    .filter((track) => track.type === 'walk' && track.id !== walkId)
    .map((track) => stopTrack(store, track.id));

  if (walkId && !findTrack(store, walkId)) {
    changes.push(startTrack(store, { id: walkId, type: 'walk' }));
  }
  if (!walkId && store.get(walkPathAtom).length > 0) {
    changes.push(saveStoredValue(store, walkPathAtom, []));
  }
  await Promise.all(changes);
}

/** Every change goes through here, so tracking and reminders follow it with no screen mounted. */
async function saveWalk(store, walk) {
  await Promise.all([
    saveStoredValue(store, walkAtom, walk),
    syncWalkTrack(store),
    syncWalkReminders(store),
  ]);
}

export function updateWalk(store, changes) {
  return saveWalk(store, { ...store.get(walkAtom), ...changes });
}

async function saveServerChange(store, walk) {
  const phase = getWalkPhase(walk);
  const isNewPhase = phase !== getWalkPhase(store.get(walkAtom));
  await Promise.all([
    saveWalk(store, walk),
    isNewPhase && NOTIFIED_PHASES.includes(phase) && notifyWalker(store, phase),
  ]);
}

/** Takes the server's `view` of a walk, from a frame or a response. */
export async function receiveWalk(store, view) {
  const storedWalk = store.get(walkAtom);
  const walk = mergeWalk(storedWalk, view, Date.now());
  if (walk !== storedWalk) {
    store.set(isWalkCurrentAtom, true);
    await saveServerChange(store, walk);
  }
}

/** Records that the server has ended the walk in `state`, or does not know it. */
export async function receiveWalkEnd(store, walkId, state = 'missing') {
  const walk = store.get(walkAtom);
  if (walk?.id === walkId && isWalkOpen(walk)) {
    await saveServerChange(store, { ...walk, state });
  }
}

/** Sends the `request` of `postWalkAction`. A walk that has already ended is not an error. */
export async function sendWalkAction(store, request) {
  try {
    await receiveWalk(store, await postWalkAction(getDeviceApi(store), request));
  } catch (error) {
    if (error.code !== 'walk_ended' && error.code !== 'not_found') {
      throw error;
    }
    await receiveWalkEnd(store, request.walkId, error.details.state);
  }
}

export const refreshWalk = createSyncAction(async (store) => {
  const knownId = store.get(walkAtom)?.id;
  const view = await fetchNewestWalk(getDeviceApi(store));
  if (knownId && knownId !== view?.id) {
    await receiveWalkEnd(store, knownId);
  }
  if (view) {
    await receiveWalk(store, view);
  }
});

/** Most phones have no open walk, and add no request when a whole campus reconnects. */
export function refreshOpenWalk(store) {
  const walk = store.get(walkAtom);
  if (walk && isWalkOpen(walk)) {
    refreshWalk(store);
  }
}

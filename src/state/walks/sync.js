// Applies the server's views of a walk to `walkAtom`, and updates its track and reminders to match.
import { POINTS_PER_BATCH } from '@quadlight/common/limits.js';
import { isWalkOpen, WALK_NOTIFICATION_ID } from '@quadlight/common/walks.js';

import { isWalkCurrentAtom, isWalkStartingAtom, walkAtom, walkPathAtom } from './atoms.js';
import {
  getCheckInDelayMs,
  getSignalLossDelayMs,
  getWalkPhase,
  isWalkEndPending,
  mergeWalk,
} from './rules.js';
import { walkPhaseAtom } from './selectors.js';
import { fetchNewestWalk, getWalkUrl, postWalkAction } from '../../api/walks.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { getDeviceApi } from '../device/credentials.js';
import { hasSilentRequestAtom } from '../help/atoms.js';
import { addToOutbox } from '../outbox/actions.js';
import { i18nAtom } from '../profile/selectors.js';
import { isQuietAtom } from '../quiet/atoms.js';
import { findTrack, startTrack, stopTrack } from '../tracking/actions.js';
import { tracksAtom } from '../tracking/atoms.js';

const NOTIFIED_PHASES = ['accepted', 'declined', 'expired', 'arrived', 'contactLost', 'missing'];
// Each accepted point reschedules 'signalLoss', so the system shows it even if the app is killed.
const REMINDERS = [
  { id: 'walk-check-in', textName: 'checkIn', getDelayMs: getCheckInDelayMs },
  { id: 'walk-signal-loss', textName: 'signalLoss', getDelayMs: getSignalLossDelayMs },
];

function getTrackedWalkId(store) {
  const walk = store.get(walkAtom);
  const phase = getWalkPhase(walk);
  const isStarting = phase === 'accepted' && store.get(isWalkStartingAtom);
  return phase === 'active' || isStarting ? walk.id : null;
}

/** Returns null until the walk is active, because the server would refuse its points. */
export function getWalkPointsUrl(store, track) {
  return store.get(walkPhaseAtom) === 'active' ? getWalkUrl(track.id, 'points') : null;
}

/** Unless the walker has arrived, dispatch may be looking for them, and needs the unsent points. */
async function queueUnsentPath(store, { id: walkId, pendingPoints: points, clockOffsetMs }) {
  const phase = getWalkPhase(store.get(walkAtom));
  if (points.length > 0 && ['cancelled', 'contactLost'].includes(phase)) {
    const payload = { walkId, points, clockOffsetMs };
    await addToOutbox(store, { type: 'walkPath', id: `path:${walkId}`, payload });
  }
}

/** Tracks the walk while it is starting or active, and no other walk. */
export async function syncWalkTrack(store) {
  const walkId = getTrackedWalkId(store);
  const changes = store
    .get(tracksAtom)
    .filter((track) => track.type === 'walk' && track.id !== walkId)
    .flatMap((track) => [stopTrack(store, track.id), queueUnsentPath(store, track)]);

  if (walkId && !findTrack(store, walkId)) {
    changes.push(startTrack(store, { id: walkId, type: 'walk' }));
  }
  if (!walkId && store.get(walkPathAtom).length > 0) {
    changes.push(saveStoredValue(store, walkPathAtom, []));
  }
  await Promise.all(changes);
}

/** The only writer of `walkAtom`, so the track and reminders are updated with no screen mounted. */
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

/** Stores the server's `view` of a walk, from a frame or a response, unless it is outdated. */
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

export async function handleWalkTrackEnd(store, track, error) {
  await receiveWalkEnd(store, track.id, error.details.state);
  await queueUnsentPath(store, track);
}

export async function sendPendingEnd(store) {
  const walk = store.get(walkAtom);
  if (isWalkEndPending(walk)) {
    await sendWalkAction(store, { walkId: walk.id, actionName: walk.endEvent });
  }
}

/** Sends the walk's end first, because the server takes a path only for an ended walk. */
export async function sendWalkPath(store, { walkId, points, clockOffsetMs }) {
  await sendPendingEnd(store);
  for (let index = 0; index < points.length; index += POINTS_PER_BATCH) {
    const sentAt = new Date(Date.now() + clockOffsetMs).toISOString();
    const data = { sentAt, points: points.slice(index, index + POINTS_PER_BATCH) };
    await sendWalkAction(store, { walkId, actionName: 'path', data });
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

/** Skips the request on a phone with no open walk, because all phones reconnect at once. */
export function refreshOpenWalk(store) {
  const walk = store.get(walkAtom);
  if (walk && isWalkOpen(walk)) {
    refreshWalk(store);
  }
}

function scheduleNotification(store, { textName, ...options }) {
  const { t } = store.get(i18nAtom);
  const { id: walkId, watcherName } = store.get(walkAtom);
  return getServices(store).localNotifications.scheduleNotification({
    title: t(`walk.${textName}.title`, { watcherName }),
    body: t(`walk.${textName}.message`, { watcherName }),
    data: { walkId },
    sound: store.get(isQuietAtom) ? 'none' : 'default',
    ...options,
  });
}

function canRemind(store) {
  return getWalkPhase(store.get(walkAtom)) === 'active' && !store.get(hasSilentRequestAtom);
}

async function syncReminder(store, { id, textName, getDelayMs }) {
  const delayMs = canRemind(store) ? getDelayMs(store.get(walkAtom), Date.now()) : Infinity;
  const isAlreadyDue = delayMs <= 0;
  if (isAlreadyDue) {
    return;
  }
  await getServices(store).localNotifications.cancelNotification(id);
  if (delayMs < Infinity && canRemind(store)) {
    await scheduleNotification(store, { id, textName, delayMs });
  }
}

/** Makes the scheduled reminders match the walk. A silent help request cancels them all. */
export const syncWalkReminders = createSyncAction((store) =>
  Promise.all(REMINDERS.map((reminder) => syncReminder(store, reminder)))
);

/** Shows the texts at `walk.<textName>` to a walker who is not looking at the app. */
export async function notifyWalker(store, textName) {
  const { appState, crashReporter } = getServices(store);
  if (!appState.isForeground() && !store.get(hasSilentRequestAtom)) {
    const notification = { id: WALK_NOTIFICATION_ID, textName, delayMs: 0 };
    await scheduleNotification(store, notification).catch(crashReporter.reportError);
  }
}

import { isAccurateFix } from '@quadlight/common/geometry.js';
import { getElapsedMs, HOUR_MS } from '@quadlight/common/time.js';
import { isAtDrivingSpeed } from '@quadlight/common/tracking.js';
import { isWalkOpen } from '@quadlight/common/walks.js';

import { showToast } from './feedback.js';
import { playHaptic } from './haptics.js';
import { addToOutbox } from './outbox.js';
import { notifyWalker } from './walkNotifications.js';
import { sendWalkAction, updateWalk } from './walkSync.js';
import { walkAtom, walkPathAtom } from '../atoms/walks.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { getWalkPhase, isWalkEndPending, toServerTimeMs } from '../rules/walks.js';

const MAX_PATH_POINT_COUNT = 1000;
const ENDING_DISPLAY_DURATION_MS = HOUR_MS;

/** Extends the path. The phone tests the speed itself, so that it also asks while offline. */
export async function appendWalkPath(store, points) {
  const path = [...store.get(walkPathAtom), ...points.filter(isAccurateFix)];
  await saveStoredValue(store, walkPathAtom, path.slice(-MAX_PATH_POINT_COUNT));

  const walk = store.get(walkAtom);
  if (getWalkPhase(walk) === 'active' && !walk.drivingPrompt && isAtDrivingSpeed(path)) {
    await updateWalk(store, { drivingPrompt: 'open' });
    playHaptic(store, 'warning');
    await notifyWalker(store, 'driving');
  }
}

/** A walker on a bus is asked once, and not again after each stop. */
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

/** For a walker who leaves the screen. An ending that the server has not confirmed stays on Home. */
export function dismissConfirmedEnding(store) {
  const walk = store.get(walkAtom);
  if (walk && !isWalkOpen(walk)) {
    dismissEndedWalk(store);
  }
}

/** Tonight's walk must not open on yesterday's ending. Lost contact stays until it is seen. */
export function dismissOldEnding(store) {
  const walk = store.get(walkAtom);
  if (!walk || walk.dismissedPhase || isWalkOpen(walk) || getWalkPhase(walk) === 'contactLost') {
    return;
  }
  const ageMs = getElapsedMs(walk.endedAt ?? walk.serverTime, toServerTimeMs(walk, Date.now()));
  if (ageMs >= ENDING_DISPLAY_DURATION_MS) {
    dismissEndedWalk(store);
  }
}

// What the member does to a safety timer. sync.js exchanges it with the server.
import { addDestinationBuilding, isArrivalFix } from '@quadlight/common/walks.js';

import { parkingSpotAtom, safetyTimerAtom, timerPlanAtom } from './atoms.js';
import { notifyTimerStatus, syncTimerReminders } from './reminders.js';
import { isTimerRunning, isWalkActivity } from './rules.js';
import { placesByActivityAtom, plannedDurationMsAtom, timerEndEntriesAtom } from './selectors.js';
import {
  getTimerPointsUrl,
  receiveTimerRecord,
  refreshTimer,
  removeTimer,
  restoreRunningTimer,
  saveTimer,
  sendTimerEnd,
} from './sync.js';
import { isRetryableError } from '../../api/errors.js';
import { postTimer, postTimerAction } from '../../api/safetyTimers.js';
import { postPoints } from '../../api/tracking.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { getDeviceApi } from '../device/credentials.js';
import { mapPointsAtom } from '../directory/selectors.js';
import { helpProfileAtom } from '../help/atoms.js';
import { addToOutbox, discardOutboxEntry } from '../outbox/actions.js';
import { refreshPosition } from '../position/actions.js';
import {
  freshPositionAtom,
  isLocationGrantedAtom,
  proximityLookupAtom,
} from '../position/selectors.js';
import { playHaptic } from '../quiet/actions.js';
import { startTrack, stopTrack } from '../tracking/actions.js';
import { showToast } from '../ui/actions.js';

export function updateTimerPlan(store, changes) {
  return saveStoredValue(store, timerPlanAtom, (plan) => ({ ...plan, ...changes }));
}

export function saveParkingSpot(store, { lat, lng }) {
  const label = store.get(proximityLookupAtom)({ lat, lng })?.buildingName ?? null;
  return saveStoredValue(store, parkingSpotAtom, { lat, lng, label });
}

export function removeParkingSpot(store) {
  return saveStoredValue(store, parkingSpotAtom, null);
}

function queueTimerEnd(store, timerId) {
  return addToOutbox(store, { type: 'safetyTimerEnd', id: timerId });
}

/** The server may have a timer whose response was lost. It must not raise a false alarm. */
async function abortStart(store, timerId) {
  await Promise.all([queueTimerEnd(store, timerId), removeTimer(store)]);
}

/** The server allows one running timer, so an earlier one must end there first. */
async function sendQueuedEnds(store) {
  for (const entry of store.get(timerEndEntriesAtom)) {
    await sendTimerEnd(store, entry);
    await discardOutboxEntry(store, entry.id);
  }
}

/** Sends the one position of a timer for working alone that started before the phone had a fix. */
const sendFirstPosition = createSyncAction(async (store) => {
  const position = store.get(isLocationGrantedAtom) && (await refreshPosition(store));
  const timer = store.get(safetyTimerAtom);
  if (position && isTimerRunning(timer)) {
    const batch = { sentAt: new Date().toISOString(), points: [position] };
    await postPoints(getDeviceApi(store), getTimerPointsUrl(store, timer), batch);
  }
});

/** Starts the timer of `timerPlanAtom`. It bypasses the outbox, and rejects with an ApiError. */
export async function startTimer(store, { note }) {
  if (store.get(safetyTimerAtom)) {
    return;
  }
  const plan = store.get(timerPlanAtom);
  const { activity } = plan;
  const id = getServices(store).createId();
  const isWalk = isWalkActivity(activity);
  const selectedPlace = store.get(placesByActivityAtom)[activity];
  const room = isWalk ? null : plan.room;
  const position = store.get(freshPositionAtom);
  const fields = {
    ...store.get(helpProfileAtom),
    ...position,
    id,
    activity,
    room,
    note,
    durationMs: store.get(plannedDurationMsAtom),
    placeName: selectedPlace?.label,
    buildingId: selectedPlace?.buildingId,
  };

  // Android starts a tracker only in the foreground, and the phone may be locked before the response.
  await Promise.all([
    saveTimer(store, { id, activity, place: selectedPlace, room, record: null }),
    isWalk && startTrack(store, { id, type: 'safetyTimer' }),
  ]);
  try {
    await sendQueuedEnds(store);
    const sentAt = new Date().toISOString();
    await receiveTimerRecord(store, await postTimer(getDeviceApi(store), { ...fields, sentAt }));
  } catch (error) {
    await (isRetryableError(error) ? abortStart(store, id) : removeTimer(store));
    notifyTimerStatus(store, { id }, 'notStarted');
    if (error.code === 'timer_already_running') {
      showToast(store, 'safetyTimer.alreadyRunning');
      await restoreRunningTimer(store);
    }
    throw error;
  }
  playHaptic(store, 'success');
  if (!isWalk && !position) {
    sendFirstPosition(store);
  }
}

/** It bypasses the outbox: replayed later, it could postpone an alarm that is needed by then. */
export async function extendTimer(store, durationMs) {
  const { id, record } = store.get(safetyTimerAtom);
  const extension = { durationMs, previousDueAt: record.dueAt };
  try {
    const extendedRecord = await postTimerAction(getDeviceApi(store), id, 'extend', extension);
    await receiveTimerRecord(store, extendedRecord);
  } catch {
    showToast(store, 'safetyTimer.extensionFailed');
    refreshTimer(store);
  }
}

/** "I'm safe". Tracking and reminders stop at once, offline too. */
export async function endTimer(store) {
  const timer = store.get(safetyTimerAtom);
  await Promise.all([
    saveTimer(store, { endRequestedAtMs: Date.now(), ...timer }),
    stopTrack(store, timer.id),
    queueTimerEnd(store, timer.id),
  ]);
}

/** Arriving only asks, because the destination, such as a parked car, may be where the risk is. */
export async function checkTimerArrival(store, points) {
  const timer = store.get(safetyTimerAtom);
  if (!isTimerRunning(timer) || !timer.place || timer.hasArrived) {
    return;
  }
  if (isArrivalFix(points.at(-1), addDestinationBuilding(timer.place, store.get(mapPointsAtom)))) {
    await saveTimer(store, { ...timer, hasArrived: true });
    playHaptic(store, 'warning');
    await notifyTimerStatus(store, timer, 'arrived');
  }
}

/** Runs at launch, and completes a start or an end during which the app was killed. */
export function resumeTimer(store) {
  const timer = store.get(safetyTimerAtom);
  if (!timer) {
    return;
  }
  if (!timer.record) {
    abortStart(store, timer.id);
  } else if (timer.endRequestedAtMs) {
    endTimer(store);
  } else {
    syncTimerReminders(store);
  }
}

// Applies the server's records to `safetyTimerAtom`, and sends the timer's outbox entry.
import { safetyTimerAtom } from './atoms.js';
import { notifyTimerStatus, syncTimerReminders } from './reminders.js';
import { applyTimerRecord, isTimerRunning } from './rules.js';
import { confirmedTimerAtom, timerEndEntriesAtom } from './selectors.js';
import { fetchTimers, getTimerUrl, postTimerAction } from '../../api/safetyTimers.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { getDeviceApi } from '../device/credentials.js';
import { dismissRefusedEscort } from '../help/actions.js';
import { helpRequestAtom } from '../help/atoms.js';
import { fetchTimerRequest, openLatestHelpRequest, refreshHelpRequest } from '../help/sync.js';
import { stopTrack, uploadPoints } from '../tracking/actions.js';
import { showToast } from '../ui/actions.js';

/** The only writer of `safetyTimerAtom`, so the reminders are updated with no screen mounted. */
export async function saveTimer(store, timer) {
  await Promise.all([saveStoredValue(store, safetyTimerAtom, timer), syncTimerReminders(store)]);
}

export async function removeTimer(store) {
  await Promise.all([stopTrack(store, store.get(safetyTimerAtom)?.id), saveTimer(store, null)]);
}

/** Returns null until the server has confirmed the start. */
export function getTimerPointsUrl(store, { id }) {
  const timer = store.get(safetyTimerAtom);
  return timer?.id === id && !timer.record ? null : `${getTimerUrl(id)}/points`;
}

/** The timer's track stops last, because Android cannot restart the tracker in the background. */
const switchToHelpRequest = createSyncAction(async (store) => {
  const timer = store.get(confirmedTimerAtom);
  if (timer?.record.state === 'expired') {
    await dismissRefusedEscort(store);
    await fetchTimerRequest(store);
    dismissExpiredTimer(store);
    if (await uploadPoints(store)) {
      await stopTrack(store, timer.id);
    }
  }
});

export async function receiveTimerRecord(store, record) {
  const timer = store.get(safetyTimerAtom);
  if (timer?.id === record.id && !timer.endRequestedAtMs) {
    await saveTimer(store, applyTimerRecord(timer, record, Date.now()));
    // Not awaited, because it waits for `uploadPoints`, which may be the caller.
    switchToHelpRequest(store);
  }
}

export const refreshTimer = createSyncAction(async (store) => {
  const timerId = store.get(confirmedTimerAtom)?.id;
  if (!timerId) {
    return;
  }
  const record = (await fetchTimers(getDeviceApi(store))).find(({ id }) => id === timerId);
  const timer = store.get(safetyTimerAtom);
  if (record) {
    await receiveTimerRecord(store, record);
  } else if (timer?.id === timerId && isTimerRunning(timer)) {
    await saveTimer(store, { ...timer, record: { ...timer.record, state: 'missing' } });
    await Promise.all([stopTrack(store, timerId), notifyTimerStatus(store, timer, 'missing')]);
  }
});

/** Recovers a running timer of which the phone has no copy, as after a reinstall. */
export const restoreRunningTimer = createSyncAction(async (store) => {
  const canRestore = () =>
    !store.get(safetyTimerAtom) && store.get(timerEndEntriesAtom).length === 0;
  const records = canRestore() ? await fetchTimers(getDeviceApi(store)) : [];
  const record = records.find(({ state }) => state === 'running');
  if (record && canRestore()) {
    await saveTimer(store, applyTimerRecord({ id: record.id }, record, Date.now()));
  }
});

/** Resolves with the timer's final state. A timer that the server lacks counts as 'ended'. */
async function postTimerEnd(store, timerId) {
  try {
    return (await postTimerAction(getDeviceApi(store), timerId, 'end')).state;
  } catch (error) {
    if (error.code === 'not_found') {
      return 'ended';
    }
    throw error;
  }
}

export async function sendTimerEnd(store, { id }) {
  const state = await postTimerEnd(store, id);
  if (state === 'expired') {
    refreshHelpRequest(store);
    openLatestHelpRequest(store);
  }
  if (store.get(safetyTimerAtom)?.id === id) {
    showToast(store, `safetyTimer.endResults.${state}`);
    await removeTimer(store);
  }
}

/** An expired timer needs no "I'm safe" once its help request has ended. */
export function dismissExpiredTimer(store) {
  const helpRecord = store.get(helpRequestAtom)?.record;
  if (
    helpRecord?.endedAt &&
    helpRecord.id === store.get(confirmedTimerAtom)?.record.helpRequestId
  ) {
    removeTimer(store);
  }
}

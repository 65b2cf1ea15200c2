import { DAY_MS, getElapsedMs } from '@quadlight/common/time.js';

import { expiryCheckCountAtom, rollCallsAtom } from './atoms.js';
import { activeIncidentsAtom, checkInEntriesAtom } from './selectors.js';
import { putCheckIn } from '../../api/rollCalls.js';
import { linkConversation } from '../chat/actions.js';
import { CHAT_KEY } from '../chat/atoms.js';
import { createScopedAtom, scheduleAction } from '../core/abortScope.js';
import { saveStoredValue } from '../core/storage.js';
import { getDeviceApi } from '../device/credentials.js';
import { addToOutbox, discardOutboxEntry, flushOutbox } from '../outbox/actions.js';
import { openScreen } from '../ui/actions.js';

const expiryAtom = createScopedAtom(() => ({ timer: null }));

function getRollCall(store, alertId) {
  return store.get(rollCallsAtom)[alertId] ?? {};
}

export function updateRollCall(store, alertId, changes) {
  return saveStoredValue(store, rollCallsAtom, (rollCalls) => ({
    ...rollCalls,
    [alertId]: { ...rollCalls[alertId], ...changes },
  }));
}

/** Also stores the question of an alert that the phone lacks, because the alert can arrive later. */
export function receiveRollCall(store, { alertId, askedAt }) {
  if (getElapsedMs(getRollCall(store, alertId).askedAt ?? 0, askedAt) > 0) {
    updateRollCall(store, alertId, { askedAt });
  }
}

/** Applies a sync response, and sends again each answer that the server has lost in a restore. */
export function revalidateRollCalls(store, { rollCalls, checkIns }) {
  // A later roll call is only for those who have not answered.
  rollCalls
    .filter(({ alertId }) => !getRollCall(store, alertId).answer)
    .forEach((rollCall) => receiveRollCall(store, rollCall));

  for (const { id } of store.get(activeIncidentsAtom)) {
    const { answer, receivedAt } = getRollCall(store, id);
    const checkIn = checkIns.find(({ alertId }) => alertId === id);
    if (receivedAt && getElapsedMs(checkIn?.answeredAt ?? 0, receivedAt) > 0) {
      submitCheckIn(store, id, answer);
    }
  }
}

export function dismissRollCall(store, alertId) {
  updateRollCall(store, alertId, { dismissedAskedAt: getRollCall(store, alertId).askedAt });
}

export function openRollCall(store, rollCall) {
  receiveRollCall(store, rollCall);
  dismissRollCall(store, rollCall.alertId);
  openScreen(store, 'CheckIn', { alertId: rollCall.alertId });
}

export function submitCheckIn(store, alertId, answer) {
  const { answer: previousAnswer, isQuietEnded = false } = getRollCall(store, alertId);
  updateRollCall(store, alertId, {
    answer,
    receivedAt: null,
    isQuietEnded: isQuietEnded && previousAnswer.status === answer.status,
  });
  store
    .get(checkInEntriesAtom)
    .filter((entry) => entry.refusal && entry.payload.alertId === alertId)
    .forEach((entry) => discardOutboxEntry(store, entry.id));
  addToOutbox(store, { type: 'checkIn', subject: `checkIn:${alertId}`, payload: { alertId } });
  flushOutbox(store);
}

/** Sends the current answer, so that police never get one that the member has since changed. */
export async function sendCheckIn(store, { payload: { alertId } }) {
  const { answer, receivedAt, isQuietEnded } = getRollCall(store, alertId);
  if (receivedAt) {
    return;
  }
  const checkIn = await putCheckIn(getDeviceApi(store), alertId, { ...answer, isQuietEnded });
  if (checkIn.conversationId) {
    await linkConversation(store, CHAT_KEY, checkIn.conversationId);
  }
  if (getRollCall(store, alertId).answer === answer) {
    await updateRollCall(store, alertId, {
      // The server drops a building that was deleted.
      answer: { ...answer, buildingId: checkIn.buildingId },
      receivedAt: checkIn.answeredAt,
    });
  }
}

/** Timers stall in the background, so this repeats at each foreground. */
export function checkIncidentExpiry(store) {
  const expiry = store.get(expiryAtom);
  clearTimeout(expiry.timer);
  store.set(expiryCheckCountAtom, (checkCount) => checkCount + 1);
  const delaysMs = store
    .get(activeIncidentsAtom)
    .map(({ current }) => getElapsedMs(Date.now(), current.expiresAt));
  if (delaysMs.length > 0) {
    // A delay of more than 24 days would overflow the timer.
    expiry.timer = scheduleAction(store, checkIncidentExpiry, Math.min(...delaysMs, DAY_MS));
  }
}

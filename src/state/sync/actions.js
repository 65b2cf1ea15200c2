// The one request by which the phone learns what it has missed. Each subject compares its part of
// the response with its stored copy, and fetches from its own route only if they differ.
import { SECOND_MS } from '@quadlight/common/time.js';

import { fetchSync } from '../../api/devices.js';
import { alertSyncStatusAtom } from '../alerts/atoms.js';
import { fetchAlertList, finishAlertSync, startAlertSync } from '../alerts/sync.js';
import { revalidateConversations } from '../chat/actions.js';
import { socketStatusAtom } from '../connection/atoms.js';
import { createScopedAtom, scheduleAction } from '../core/abortScope.js';
import { createSyncAction } from '../core/syncAction.js';
import { revalidateDevice } from '../device/actions.js';
import { deviceSyncStatusAtom } from '../device/atoms.js';
import { getCredentials, getDeviceApi } from '../device/credentials.js';
import { handleRevalidationFailure, revalidateDirectory } from '../directory/actions.js';
import { refreshHelpRequest, restoreUnfinishedRequest } from '../help/sync.js';
import { isOnboardedAtom } from '../profile/selectors.js';
import { revalidateRollCalls } from '../rollCalls/actions.js';
import { refreshTimer } from '../safetyTimer/sync.js';
import { revalidateTips } from '../tips/actions.js';
import { refreshOpenWalk } from '../walks/sync.js';

export const SOCKET_OPEN_TIMEOUT_MS = SECOND_MS;
export const ALERT_FALLBACK_TIMEOUT_MS = 2 * SECOND_MS;

const scheduleAtom = createScopedAtom(() => ({ timer: null }));

/** The sync route needs the database, so if it fails or is slow the alerts are fetched without it. */
async function fetchSyncWithFallback(store, alertSyncStart) {
  const runFallback = () => fetchAlertList(store, alertSyncStart);
  const fallbackTimer = scheduleAction(store, runFallback, ALERT_FALLBACK_TIMEOUT_MS);
  try {
    return await fetchSync(getDeviceApi(store), { alertsHash: alertSyncStart.hash });
  } catch (error) {
    if (error.code === 'cancelled') {
      throw error;
    }
    if (error.code === 'network') {
      store.set(alertSyncStatusAtom, 'failed');
    } else {
      runFallback();
    }
    handleRevalidationFailure(store);
    throw error;
  } finally {
    clearTimeout(fallbackTimer);
  }
}

const sendSyncRequest = createSyncAction(async (store) => {
  const alertSyncStart = startAlertSync(store);
  const response = await fetchSyncWithFallback(store, alertSyncStart);

  revalidateDevice(store, response.device);
  revalidateRollCalls(store, response);
  revalidateDirectory(store, response);
  revalidateConversations(store, response.chat);
  revalidateTips(store, response.tips);
  if (response.hasUnclosedHelpRequest) {
    restoreUnfinishedRequest(store);
  }
  await finishAlertSync(store, alertSyncStart, response);
}, deviceSyncStatusAtom);

/** Fetches what the phone may have missed. Resolves with whether the sync request succeeded. */
export function syncApp(store) {
  clearTimeout(store.get(scheduleAtom).timer);
  // These make a request only while the phone has a help request, a timer or a walk.
  refreshHelpRequest(store);
  refreshTimer(store);
  refreshOpenWalk(store);
  return sendSyncRequest(store);
}

/**
 * Syncs once. Without an open socket it waits for the sync that follows the socket's opening or
 * failure, because an earlier one would have to be repeated for the events in between.
 */
export function requestSync(store) {
  if (store.get(socketStatusAtom) === 'connected') {
    syncApp(store);
  } else if (store.get(isOnboardedAtom)) {
    const schedule = store.get(scheduleAtom);
    clearTimeout(schedule.timer);
    schedule.timer = scheduleAction(store, syncApp, SOCKET_OPEN_TIMEOUT_MS);
    // Loading the credentials opens the socket. If it fails, the scheduled sync tries it again.
    getCredentials(store).catch(() => {});
  }
}

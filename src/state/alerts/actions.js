import { getThreadStatus } from '@quadlight/common/alerts.js';
import { RECEIPTS_PER_REQUEST } from '@quadlight/common/limits.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { getElapsedMs, SECOND_MS } from '@quadlight/common/time.js';
import { atom } from 'jotai';

import {
  alertCopiesAtom,
  alertsAtom,
  alertSyncStatusAtom,
  pendingReceiptIdsAtom,
} from './atoms.js';
import { MAX_HISTORY_THREAD_COUNT, mergeAlerts, selectHistoryAlerts } from './rules.js';
import { alertThreadsAtom, knownAlertsAtom } from './selectors.js';
import {
  ALERT_PAGE_SIZE,
  fetchAlerts,
  fetchTestAlerts,
  postAlertReceipts,
} from '../../api/alerts.js';
import { getStaleData } from '../../api/errors.js';
import { createScopedAtom, scheduleAction } from '../core/abortScope.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { isTestDeviceAtom } from '../device/atoms.js';
import { getApi, getDeviceApi } from '../device/credentials.js';
import { permissionsAtom } from '../permissions/atoms.js';
import { profileAtom } from '../profile/atoms.js';
import { followedCampusIdsAtom, isOnboardedAtom, languageAtom } from '../profile/selectors.js';
import { playHaptic } from '../quiet/actions.js';
import { isQuietAtom } from '../quiet/atoms.js';
import { openScreen, showToast } from '../ui/actions.js';

export const RECEIPT_SPREAD_MS = 30 * SECOND_MS;
const MAX_ALERT_COPY_COUNT = 50;

const receiptScheduleAtom = createScopedAtom(() => ({ timer: null }));

const isNextRefreshSilentAtom = atom(true);

const sendReceipts = createSyncAction(async (store) => {
  store.get(receiptScheduleAtom).timer = null;
  while (store.get(pendingReceiptIdsAtom).length > 0) {
    const sentIds = store.get(pendingReceiptIdsAtom).slice(0, RECEIPTS_PER_REQUEST);
    await postAlertReceipts(getDeviceApi(store), sentIds);
    await saveStoredValue(store, pendingReceiptIdsAtom, (alertIds) =>
      alertIds.filter((alertId) => !sentIds.includes(alertId))
    );
  }
});

/** All phones get an alert at once, so a random delay spreads their receipts over the interval. */
export function scheduleReceipts(store) {
  if (store.get(pendingReceiptIdsAtom).length > 0) {
    const delayMs = Math.random() * RECEIPT_SPREAD_MS;
    store.get(receiptScheduleAtom).timer ??= scheduleAction(store, sendReceipts, delayMs);
  }
}

async function queueReceipts(store, alertIds) {
  await saveStoredValue(store, pendingReceiptIdsAtom, (pendingIds) => [...pendingIds, ...alertIds]);
  scheduleReceipts(store);
}

/**
 * Keeps the `alertCopy` of a push until the server's alert replaces it. Returns the stored copy, or
 * null if the alert is already known.
 */
export function storeAlertCopy(store, alertCopy) {
  if (store.get(knownAlertsAtom).some((alert) => alert.id === alertCopy.id)) {
    return null;
  }
  // A push omits `campusIds` when they do not fit.
  const copy = { ...alertCopy, campusIds: alertCopy.campusIds ?? [], isCopy: true };
  saveStoredValue(store, alertCopiesAtom, (copies) =>
    [...copies, copy].slice(-MAX_ALERT_COPY_COUNT)
  );
  return copy;
}

/** Removes the copies of `alerts`, and returns those of `alerts` that had none. */
function removeAlertCopies(store, alerts) {
  const copies = store.get(alertCopiesAtom);
  const keptCopies = copies.filter((copy) => !alerts.some((alert) => alert.id === copy.id));
  if (keptCopies.length < copies.length) {
    saveStoredValue(store, alertCopiesAtom, keptCopies);
  }
  return alerts.filter((alert) => !copies.some((copy) => copy.id === alert.id));
}

/** Adds `alerts` to the history and returns those that are new to the member. */
function storeAlerts(store, alerts) {
  const storedAlerts = store.get(alertsAtom);
  const storedIds = new Set(storedAlerts.map((alert) => alert.id));
  const receivedAt = new Date().toISOString();
  const newAlerts = alerts
    .filter((alert) => !storedIds.has(alert.id))
    .map((alert) => ({ ...alert, receivedAt }));

  if (newAlerts.length > 0) {
    const newIds = newAlerts.map((alert) => alert.id);
    saveStoredValue(store, alertsAtom, mergeAlerts(storedAlerts, newAlerts));
    queueReceipts(store, newIds);
  }
  return removeAlertCopies(store, newAlerts);
}

/** Tells the member about a stored alert, unless a follow-up has already superseded it. */
function presentAlert(store, alert) {
  if (!store.get(alertThreadsAtom).some((thread) => thread.current.id === alert.id)) {
    return;
  }
  const { pushGateway, crashReporter } = getServices(store);
  const { id, title, body } = applyTranslation(alert, store.get(languageAtom));
  const canNotify = store.get(permissionsAtom).notifications?.status === 'granted';

  // The push that carried a copy has already shown a notification.
  if (canNotify && !alert.isCopy) {
    pushGateway
      .send({ id, title, body, severity: alert.severity })
      .catch(crashReporter.reportError);
  }
  // A quiet notification has no banner, so the member would not see it arrive.
  if (!canNotify || store.get(isQuietAtom)) {
    showToast(store, 'alerts.newAlert', { title });
    playHaptic(store, 'warning');
  }
}

export function receiveAlert(store, alert) {
  storeAlerts(store, [alert]).forEach((newAlert) => presentAlert(store, newAlert));
}

/** Takes the `followUp` of another campus's alert only if the phone has its thread. */
export function receiveFollowUp(store, followUp) {
  if (store.get(alertThreadsAtom).some((thread) => thread.id === followUp.parentId)) {
    receiveAlert(store, followUp);
  }
}

export function receiveAlertCopy(store, alertCopy) {
  const copy = storeAlertCopy(store, alertCopy);
  if (copy) {
    presentAlert(store, copy);
  }
}

function hasExpired(alert) {
  return getElapsedMs(alert.expiresAt, Date.now()) >= 0;
}

/** Includes the campuses of active threads, so that an unfollowed one's all-clear still arrives. */
function listCampusIdsToFetch(store) {
  const activeCampusIds = store
    .get(alertThreadsAtom)
    .filter((thread) => getThreadStatus(thread, Date.now()) === 'active')
    .flatMap((thread) => thread.current.campusIds);
  return [...new Set([...store.get(followedCampusIdsAtom), ...activeCampusIds])].sort();
}

function isLastAlertToFetch(store, alert) {
  const isStored = store.get(alertsAtom).some(({ id }) => id === alert.id);
  const isBeforeOnboarding = getElapsedMs(alert.sentAt, store.get(profileAtom).onboardedAt) > 0;
  return isStored || (isBeforeOnboarding && hasExpired(alert));
}

async function fetchRecentAlerts(store) {
  const campusIds = listCampusIdsToFetch(store);
  const alerts = [];
  let page;
  do {
    page = await fetchAlerts(getApi(store), { campusIds, lastAlert: alerts.at(-1) });
    alerts.push(...page);
  } while (
    page.length === ALERT_PAGE_SIZE &&
    alerts.length < MAX_HISTORY_THREAD_COUNT &&
    !isLastAlertToFetch(store, alerts.at(-1))
  );
  return alerts;
}

function addFetchedAlerts(store, fetchedAlerts, isSilent) {
  const historyAlerts = selectHistoryAlerts(fetchedAlerts, {
    storedAlerts: store.get(knownAlertsAtom),
    profile: store.get(profileAtom),
    now: Date.now(),
  });
  storeAlerts(store, historyAlerts)
    .filter((alert) => !isSilent && !hasExpired(alert))
    .forEach((alert) => presentAlert(store, alert));
}

export const refreshAlerts = createSyncAction(async (store) => {
  if (!store.get(isOnboardedAtom)) {
    return;
  }
  const isSilent = store.get(isNextRefreshSilentAtom);
  store.set(isNextRefreshSilentAtom, false);

  try {
    addFetchedAlerts(store, await fetchRecentAlerts(store), isSilent);
  } catch (error) {
    // A stale list can add an alert, but must not change a stored one.
    const storedIds = new Set(store.get(alertsAtom).map((alert) => alert.id));
    const newAlerts = (getStaleData(error) ?? []).filter((alert) => !storedIds.has(alert.id));
    addFetchedAlerts(store, newAlerts, isSilent);
    throw error;
  }
  if (store.get(isTestDeviceAtom)) {
    addFetchedAlerts(store, await fetchTestAlerts(getDeviceApi(store)), isSilent);
  }
}, alertSyncStatusAtom);

/** Presents none of the fetched alerts, because the system may already have shown their pushes. */
export function refreshAlertsSilently(store) {
  store.set(isNextRefreshSilentAtom, true);
  return refreshAlerts(store);
}

/** Also fetches the alerts, because a push's copy can be truncated or superseded by a follow-up. */
export function openAlert(store, alertId) {
  store.set(alertSyncStatusAtom, 'pending');
  refreshAlertsSilently(store);
  openScreen(store, 'AlertDetail', { alertId });
}

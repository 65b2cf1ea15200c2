import {
  isAlertForCampuses,
  isClosingKind,
  selectActiveThreads,
} from '@quadlight/common/alerts.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { getElapsedMs } from '@quadlight/common/time.js';

import {
  alertCopiesAtom,
  alertsAtom,
  alertSyncStatusAtom,
  isNextRefreshSilentAtom,
  otherCampusAlertsAtom,
  seenAlertIdsAtom,
  undismissedClosingIdsAtom,
} from './atoms.js';
import { queueReceipts } from './receipts.js';
import {
  findThread,
  findUnseenEmergency,
  hasAlertExpired,
  hasRealEmergency,
  MAX_HISTORY_THREAD_COUNT,
  mergeAlerts,
  selectHistoryAlerts,
  selectUnexpiredThreadAlerts,
} from './rules.js';
import {
  alertThreadsAtom,
  knownAlertsAtom,
  otherCampusThreadsAtom,
  relevantThreadsAtom,
} from './selectors.js';
import { ALERT_PAGE_SIZE, fetchAlerts, fetchTestAlerts } from '../../api/alerts.js';
import { getStaleData } from '../../api/errors.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { isTestDeviceAtom } from '../device/atoms.js';
import { getApi, getDeviceApi } from '../device/credentials.js';
import { permissionsAtom } from '../permissions/atoms.js';
import { localCampusIdAtom } from '../position/atoms.js';
import { profileAtom } from '../profile/atoms.js';
import { followedCampusIdsAtom, isOnboardedAtom, languageAtom } from '../profile/selectors.js';
import { playHaptic } from '../quiet/actions.js';
import { isQuietAtom } from '../quiet/atoms.js';
import { showToast } from '../ui/actions.js';
import { canShowPromptAtom } from '../ui/selectors.js';

const MAX_ALERT_COPY_COUNT = 50;
const MAX_STORED_ID_COUNT = 200;

function isFollowedAlert(store, alert) {
  return alert.mode === 'test' || isAlertForCampuses(alert, store.get(followedCampusIdsAtom));
}

function appendStoredId(store, idsAtom, alertId) {
  saveStoredValue(store, idsAtom, (ids) => [...ids, alertId].slice(-MAX_STORED_ID_COUNT));
}

export function markAlertSeen(store, alertId) {
  appendStoredId(store, seenAlertIdsAtom, alertId);
}

function addClosingNotices(store, alerts) {
  alerts
    .filter((alert) => isClosingKind(alert.kind) && !hasAlertExpired(alert, Date.now()))
    .forEach((alert) => appendStoredId(store, undismissedClosingIdsAtom, alert.id));
}

export function dismissClosingNotice(store, alertId) {
  saveStoredValue(store, undismissedClosingIdsAtom, (ids) => ids.filter((id) => id !== alertId));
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
  addClosingNotices(store, [copy]);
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
    saveStoredValue(store, alertsAtom, mergeAlerts(storedAlerts, newAlerts));
    // A receipt for an unfollowed campus's alert would reveal where the phone is.
    const followedAlerts = newAlerts.filter((alert) => isFollowedAlert(store, alert));
    queueReceipts(store, followedAlerts);
  }
  const unannouncedAlerts = removeAlertCopies(store, newAlerts);
  addClosingNotices(store, unannouncedAlerts);
  return unannouncedAlerts;
}

/** Shows a toast for `alert`, unless the emergency screen shows it. */
function announceInApp(store, alert) {
  const threads = store.get(relevantThreadsAtom);
  const now = Date.now();
  // The toast of another alert's all-clear could appear to end the emergency that is still active.
  if (isClosingKind(alert.kind) && hasRealEmergency(threads, now)) {
    return;
  }
  const emergency = findUnseenEmergency(threads, { seenIds: store.get(seenAlertIdsAtom), now });
  if (emergency?.id !== alert.id || !store.get(canShowPromptAtom)) {
    const { title } = applyTranslation(alert, store.get(languageAtom));
    showToast(store, 'alerts.newAlert', { title });
  }
  playHaptic(store, 'warning');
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
    announceInApp(store, alert);
  }
}

export function receiveAlert(store, alert) {
  storeAlerts(store, [alert]).forEach((newAlert) => presentAlert(store, newAlert));
}

/** Adds the local campus's active emergencies and warnings to the history, and returns them. */
function storeLocalAlerts(store) {
  const threads = selectActiveThreads(store.get(otherCampusThreadsAtom), Date.now()).filter(
    (thread) => thread.current.campusIds.includes(store.get(localCampusIdAtom))
  );
  threads.forEach((thread) => storeAlerts(store, thread.alerts));
  return threads.map((thread) => thread.current);
}

/** Plays no sound: a member who opens the app during an emergency may already be hiding. */
export function showLocalAlerts(store) {
  storeLocalAlerts(store).forEach((alert) => announceInApp(store, alert));
}

function storeOtherCampusAlerts(store, alerts) {
  const storedAlerts = store.get(otherCampusAlertsAtom);
  const newAlerts = alerts.filter((alert) => !storedAlerts.some(({ id }) => id === alert.id));
  const keptAlerts = selectUnexpiredThreadAlerts([...storedAlerts, ...newAlerts], Date.now());
  if (keptAlerts.some((alert) => newAlerts.includes(alert))) {
    saveStoredValue(store, otherCampusAlertsAtom, keptAlerts);
  }
}

/** Presents another campus's `alert` only if the phone has its thread or is on that campus. */
export function receiveOtherCampusAlert(store, alert) {
  if (findThread(store.get(alertThreadsAtom), alert.parentId ?? alert.id)) {
    receiveAlert(store, alert);
  } else {
    storeOtherCampusAlerts(store, [alert]);
    storeLocalAlerts(store).forEach((localAlert) => presentAlert(store, localAlert));
  }
}

function removePhotos(store, isWithdrawn) {
  const hasWithdrawnPhoto = (alert) => Boolean(alert.photoUrl) && isWithdrawn(alert);
  const removePhoto = (alert) =>
    hasWithdrawnPhoto(alert) ? { ...alert, photoUrl: null, photoAltText: null } : alert;

  for (const storedAtom of [alertsAtom, otherCampusAlertsAtom]) {
    if (store.get(storedAtom).some(hasWithdrawnPhoto)) {
      saveStoredValue(store, storedAtom, (alerts) => alerts.map(removePhoto));
    }
  }
}

export function receivePhotoWithdrawal(store, { photoUrl }) {
  removePhotos(store, (alert) => alert.photoUrl === photoUrl);
}

export function receiveAlertCopy(store, alertCopy) {
  const copy = storeAlertCopy(store, alertCopy);
  if (copy) {
    presentAlert(store, copy);
  }
}

function isLastPageToFetch(store, page) {
  const oldestAlert = page.at(-1);
  const oldestFollowedAlert = page.findLast((alert) => isFollowedAlert(store, alert));
  const isStored = store.get(alertsAtom).some(({ id }) => id === oldestFollowedAlert?.id);
  const isBeforeOnboarding =
    getElapsedMs(oldestAlert.sentAt, store.get(profileAtom).onboardedAt) > 0;
  return isStored || (isBeforeOnboarding && hasAlertExpired(oldestAlert, Date.now()));
}

async function fetchRecentAlerts(store) {
  const alerts = [];
  let page;
  do {
    page = await fetchAlerts(getApi(store), { lastAlert: alerts.at(-1) });
    alerts.push(...page);
  } while (
    page.length === ALERT_PAGE_SIZE &&
    alerts.length < MAX_HISTORY_THREAD_COUNT &&
    !isLastPageToFetch(store, page)
  );
  return alerts;
}

export function addFetchedAlerts(store, fetchedAlerts, isSilent) {
  const historyAlerts = selectHistoryAlerts(fetchedAlerts, {
    storedAlerts: store.get(knownAlertsAtom),
    profile: store.get(profileAtom),
    now: Date.now(),
  });
  storeAlerts(store, historyAlerts)
    .filter((alert) => !isSilent && !hasAlertExpired(alert, Date.now()))
    .forEach((alert) => presentAlert(store, alert));

  const otherAlerts = fetchedAlerts.filter((alert) => !isFollowedAlert(store, alert));
  storeOtherCampusAlerts(store, otherAlerts);
  showLocalAlerts(store);
  removePhotos(store, ({ id }) =>
    fetchedAlerts.some((alert) => alert.id === id && !alert.photoUrl)
  );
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

export function refreshAlertsSilently(store) {
  store.set(isNextRefreshSilentAtom, true);
  return refreshAlerts(store);
}

/** An open app gets each alert by socket before its push, and then needs no request. */
export function fetchMissingAlert(store, alertId) {
  if (!store.get(alertsAtom).some((alert) => alert.id === alertId)) {
    refreshAlerts(store);
  }
}

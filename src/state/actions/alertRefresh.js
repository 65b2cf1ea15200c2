import { getThreadStatus } from '@quadlight/common/alerts.js';
import { getElapsedMs } from '@quadlight/common/time.js';
import { atom } from 'jotai';

import { announceAlert, storeAlerts } from './alerts.js';
import { getApi, getDeviceApi } from './credentials.js';
import { openScreen } from './navigation.js';
import { ALERT_PAGE_SIZE, fetchAlerts, fetchTestAlerts } from '../../api/alerts.js';
import { alertsAtom, alertSyncStatusAtom } from '../atoms/alerts.js';
import { isTestDeviceAtom } from '../atoms/device.js';
import { profileAtom } from '../atoms/profile.js';
import { createSyncAction } from '../core/syncAction.js';
import { MAX_HISTORY_THREAD_COUNT, selectHistoryAlerts } from '../rules/alertHistory.js';
import { alertThreadsAtom, knownAlertsAtom } from '../selectors/alerts.js';
import { followedCampusIdsAtom, isOnboardedAtom } from '../selectors/profile.js';

const isNextRefreshSilentAtom = atom(true);

function hasExpired(alert) {
  return getElapsedMs(alert.expiresAt, Date.now()) >= 0;
}

/** Includes the campus of each active thread, whose all-clear must arrive after a switch too. */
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
    .forEach((alert) => announceAlert(store, alert));
}

export const refreshAlerts = createSyncAction(async (store) => {
  if (!store.get(isOnboardedAtom)) {
    return;
  }
  const isSilent = store.get(isNextRefreshSilentAtom);
  store.set(isNextRefreshSilentAtom, false);

  addFetchedAlerts(store, await fetchRecentAlerts(store), isSilent);
  if (store.get(isTestDeviceAtom)) {
    addFetchedAlerts(store, await fetchTestAlerts(getDeviceApi(store)), isSilent);
  }
}, alertSyncStatusAtom);

/** For alerts from while the app was closed, whose pushes the system may already have shown. */
export function refreshAlertsSilently(store) {
  store.set(isNextRefreshSilentAtom, true);
  return refreshAlerts(store);
}

/** The refresh brings the alert's full text and any follow-up. */
export function openAlert(store, alertId) {
  store.set(alertSyncStatusAtom, 'pending');
  refreshAlertsSilently(store);
  openScreen(store, 'AlertDetail', { alertId });
}

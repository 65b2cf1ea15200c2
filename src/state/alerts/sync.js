// The alerts' part of the sync request, which is in ../sync/actions.js.
import { selectActiveThreads } from '@quadlight/common/alerts.js';

import { addFetchedAlerts, refreshAlerts, refreshAlertsSilently } from './actions.js';
import {
  alertsAtom,
  alertsHashAtom,
  alertSyncStatusAtom,
  isNextRefreshSilentAtom,
  otherCampusAlertsAtom,
  unconfirmedAlertIdsAtom,
} from './atoms.js';
import { alertThreadsAtom } from './selectors.js';
import { saveStoredValue, waitForWrites } from '../core/storage.js';
import { profileAtom } from '../profile/atoms.js';

const LIST_ATOMS = [alertsAtom, otherCampusAlertsAtom];

function listActiveAlertIds(store) {
  return selectActiveThreads(store.get(alertThreadsAtom), Date.now())
    .filter(({ current }) => current.mode !== 'test')
    .map(({ current }) => current.id);
}

/**
 * Returns the state at the start of a sync request, with the `hash` to send. Which alerts the phone
 * keeps depends on `followedSince`, so a hash holds only while that is unchanged.
 */
export function startAlertSync(store) {
  const profileKey = JSON.stringify(store.get(profileAtom).followedSince);
  const storedHash = store.get(alertsHashAtom);
  const isSilent = store.get(isNextRefreshSilentAtom);
  store.set(isNextRefreshSilentAtom, false);
  return {
    hash: storedHash?.profileKey === profileKey ? storedHash.hash : undefined,
    profileKey,
    isSilent,
    activeAlertIds: listActiveAlertIds(store),
  };
}

/** Fetches the whole list, which needs no token and which a server without its database can send. */
export function fetchAlertList(store, { isSilent }) {
  return isSilent ? refreshAlertsSilently(store) : refreshAlerts(store);
}

/** Tells whether `newAlerts` leaves the phone with no active alert and no original missing. */
function areNewAlertsComplete(store, { newAlerts, activeAlertIds, device }) {
  if (!newAlerts || device.isTestDevice) {
    return false;
  }
  const alerts = [...LIST_ATOMS.flatMap((listAtom) => store.get(listAtom)), ...newAlerts];
  const requiredIds = [...activeAlertIds, ...newAlerts.flatMap((alert) => alert.parentId ?? [])];
  return requiredIds.every((id) => alerts.some((alert) => alert.id === id));
}

/** Only an alert that predates the request counts, because a frame can overtake the response. */
function markUnconfirmedAlerts(store, syncStart, { activeAlertIds }) {
  const unconfirmedIds = listActiveAlertIds(store).filter(
    (id) => syncStart.activeAlertIds.includes(id) && !activeAlertIds.includes(id)
  );
  if (String(unconfirmedIds) !== String(store.get(unconfirmedAlertIdsAtom))) {
    saveStoredValue(store, unconfirmedAlertIdsAtom, unconfirmedIds);
  }
}

/** Applies `response`. `syncStart` is the result of the request's `startAlertSync`. */
export async function finishAlertSync(store, syncStart, response) {
  if (areNewAlertsComplete(store, response)) {
    addFetchedAlerts(store, response.newAlerts, syncStart.isSilent);
    store.set(alertSyncStatusAtom, 'succeeded');
  } else if (!(await fetchAlertList(store, syncStart))) {
    return;
  }
  markUnconfirmedAlerts(store, syncStart, response);

  // A hash that was stored without its alerts would hide them from every later sync.
  if (response.alertsHash !== syncStart.hash && (await waitForWrites(store, LIST_ATOMS))) {
    const { profileKey } = syncStart;
    await saveStoredValue(store, alertsHashAtom, { hash: response.alertsHash, profileKey });
  }
}

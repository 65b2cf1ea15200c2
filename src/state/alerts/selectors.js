import { groupAlertThreads } from '@quadlight/common/alerts.js';
import { atom } from 'jotai';

import {
  alertCopiesAtom,
  alertsAtom,
  alertSyncStatusAtom,
  otherCampusAlertsAtom,
} from './atoms.js';
import { isDisconnectedAtom } from '../connection/selectors.js';
import {
  hasPushRegistrationFailedAtom,
  isPushConfiguredAtom,
  pushRegistrationAtom,
} from '../device/atoms.js';
import { campusesAtom } from '../directory/selectors.js';
import { localCampusIdAtom } from '../position/atoms.js';
import { followedCampusIdsAtom } from '../profile/selectors.js';

/** Whether alerts cannot reach this phone while the app is closed. */
export const isPushUnavailableAtom = atom(
  (get) =>
    !get(isPushConfiguredAtom) || (get(hasPushRegistrationFailedAtom) && !get(pushRegistrationAtom))
);

/** Whether a newer alert may exist. The socket stays open while the server's database is down. */
export const areAlertsOutdatedAtom = atom(
  (get) => get(isDisconnectedAtom) || get(alertSyncStatusAtom) === 'failed'
);

export const knownAlertsAtom = atom((get) => [...get(alertsAtom), ...get(alertCopiesAtom)]);

export const alertThreadsAtom = atom((get) => groupAlertThreads(get(knownAlertsAtom)));

/** The emergencies and warnings of unfollowed campuses that are not in the history. */
export const otherCampusThreadsAtom = atom((get) => {
  const historyIds = new Set(get(alertThreadsAtom).map((thread) => thread.id));
  return groupAlertThreads(get(otherCampusAlertsAtom)).filter(
    ({ id, current }) => !historyIds.has(id) && current.severity !== 'info'
  );
});

/** The threads of the followed campuses, of the local one, and of a deleted (merged) campus. */
export const relevantThreadsAtom = atom((get) => {
  const relevantIds = [...get(followedCampusIdsAtom), get(localCampusIdAtom)];
  const otherIds = get(campusesAtom)
    .map((campus) => campus.id)
    .filter((campusId) => !relevantIds.includes(campusId));

  return get(alertThreadsAtom).filter(
    ({ current: { campusIds, mode } }) =>
      mode === 'test' ||
      campusIds.length === 0 ||
      campusIds.some((campusId) => !otherIds.includes(campusId))
  );
});

/** The threads that would be shown if the phone were on their campus. */
export const remoteThreadsAtom = atom((get) => {
  const relevantThreads = new Set(get(relevantThreadsAtom));
  const historyThreads = get(alertThreadsAtom).filter((thread) => !relevantThreads.has(thread));
  return [...get(otherCampusThreadsAtom), ...historyThreads];
});

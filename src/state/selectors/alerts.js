import { groupAlertThreads } from '@quadlight/common/alerts.js';
import { atom } from 'jotai';

import { campusesAtom } from './directory.js';
import { followedCampusIdsAtom } from './profile.js';
import { alertCopiesAtom, alertsAtom } from '../atoms/alerts.js';
import {
  hasPushRegistrationFailedAtom,
  isPushConfiguredAtom,
  pushRegistrationAtom,
} from '../atoms/device.js';

/** Whether alerts cannot reach this phone while the app is closed. */
export const isPushUnavailableAtom = atom(
  (get) =>
    !get(isPushConfiguredAtom) || (get(hasPushRegistrationFailedAtom) && !get(pushRegistrationAtom))
);

export const knownAlertsAtom = atom((get) => [...get(alertsAtom), ...get(alertCopiesAtom)]);

export const alertThreadsAtom = atom((get) => groupAlertThreads(get(knownAlertsAtom)));

/** Leaves out the threads of campuses that the member has left. A merged campus's threads stay. */
export const followedThreadsAtom = atom((get) => {
  const unfollowedIds = get(campusesAtom)
    .map((campus) => campus.id)
    .filter((campusId) => !get(followedCampusIdsAtom).includes(campusId));

  return get(alertThreadsAtom).filter(
    ({ current: { campusIds, mode } }) =>
      mode === 'test' ||
      campusIds.length === 0 ||
      campusIds.some((campusId) => !unfollowedIds.includes(campusId))
  );
});

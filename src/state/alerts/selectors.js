import { groupAlertThreads } from '@quadlight/common/alerts.js';
import { atom } from 'jotai';

import { alertCopiesAtom, alertsAtom } from './atoms.js';
import {
  hasPushRegistrationFailedAtom,
  isPushConfiguredAtom,
  pushRegistrationAtom,
} from '../device/atoms.js';
import { campusesAtom } from '../directory/selectors.js';
import { followedCampusIdsAtom } from '../profile/selectors.js';

/** Whether alerts cannot reach this phone while the app is closed. */
export const isPushUnavailableAtom = atom(
  (get) =>
    !get(isPushConfiguredAtom) || (get(hasPushRegistrationFailedAtom) && !get(pushRegistrationAtom))
);

export const knownAlertsAtom = atom((get) => [...get(alertsAtom), ...get(alertCopiesAtom)]);

export const alertThreadsAtom = atom((get) => groupAlertThreads(get(knownAlertsAtom)));

/** Omits the threads of unfollowed campuses. Those of a deleted (merged) campus are kept. */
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

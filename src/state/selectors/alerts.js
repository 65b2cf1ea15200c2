import { groupAlertThreads } from '@quadlight/common/alerts.js';
import { atom } from 'jotai';

import { campusesAtom } from './directory.js';
import { followedCampusIdsAtom } from './profile.js';
import { alertsAtom } from '../atoms/alerts.js';

export const alertThreadsAtom = atom((get) => groupAlertThreads(get(alertsAtom)));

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

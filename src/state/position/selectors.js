import { CAMPUS_CENTER_RADIUS_M, getProximity } from '@quadlight/common/proximity.js';
import { atom } from 'jotai';

import { fixStatusAtom, localCampusIdAtom, positionAtom } from './atoms.js';
import { campusAtom, campusesAtom, mapPointsAtom } from '../directory/selectors.js';
import { permissionsAtom } from '../permissions/atoms.js';
import { campusIdAtom } from '../profile/selectors.js';

// A coarser fix, such as the system's approximate location, cannot tell on campus from off campus.
function dropCoarseFix(position) {
  return position?.accuracyM > CAMPUS_CENTER_RADIUS_M ? null : position;
}

export const isLocationGrantedAtom = atom(
  (get) => get(permissionsAtom).location?.status === 'granted'
);

/** 'denied', 'locating', 'fresh' or 'stale'. */
export const positionStatusAtom = atom((get) =>
  get(isLocationGrantedAtom) ? get(fixStatusAtom) : 'denied'
);

/** The newest fix, however old. It is null while location is denied. */
export const knownPositionAtom = atom((get) =>
  get(isLocationGrantedAtom) ? get(positionAtom) : null
);

export const freshPositionAtom = atom((get) =>
  get(positionStatusAtom) === 'fresh' ? get(positionAtom) : null
);

/** A fresh fix that is accurate enough to say what is nearby, or null. */
export const usablePositionAtom = atom((get) => dropCoarseFix(get(freshPositionAtom)));

/** Holds a function that returns the result of `getProximity` for any position. */
export const proximityLookupAtom = atom((get) => {
  const directory = { campuses: get(campusesAtom), mapPoints: get(mapPointsAtom) };
  return (position) => getProximity(position, directory);
});

/** The result of `getProximity` for the known fix, or null if there is none or it is too coarse. */
export const knownProximityAtom = atom((get) => {
  const position = dropCoarseFix(get(knownPositionAtom));
  return position && get(proximityLookupAtom)(position);
});

/** The result of `getProximity` for a usable fix, or null. */
export const proximityAtom = atom((get) => get(freshPositionAtom) && get(knownProximityAtom));

/** True only when the phone is known to be away from every campus. */
export const isOffCampusAtom = atom((get) => get(proximityAtom)?.isOnCampus === false);

/** The campus for maps and walks: the one that the phone is on or beside, or else the chosen one. */
export const localCampusAtom = atom((get) => {
  const campuses = get(campusesAtom);
  return campuses.find(({ id }) => id === get(localCampusIdAtom)) ?? get(campusAtom) ?? campuses[0];
});

/** The campus that the phone is on, if that is not the chosen one; otherwise null. */
export const visitedCampusAtom = atom((get) => {
  const proximity = get(proximityAtom);
  if (!proximity?.isOnCampus || proximity.campusId === get(campusIdAtom)) {
    return null;
  }
  return get(campusesAtom).find((campus) => campus.id === proximity.campusId);
});

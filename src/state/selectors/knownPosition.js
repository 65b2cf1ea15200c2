import { getProximity } from '@quadlight/common/proximity.js';
import { atom } from 'jotai';

import { campusesAtom, mapPointsAtom } from './directory.js';
import { isLocationGrantedAtom } from './position.js';
import { positionAtom } from '../atoms/position.js';

const USABLE_MAX_ACCURACY_M = 400;

/** The newest fix, however old. It is null while location is denied. */
export const knownPositionAtom = atom((get) =>
  get(isLocationGrantedAtom) ? get(positionAtom) : null
);

/** The result of `getProximity` for that fix, or null if it is too coarse to say what is nearby. */
export const knownProximityAtom = atom((get) => {
  const position = get(knownPositionAtom);
  if (!position || position.accuracyM > USABLE_MAX_ACCURACY_M) {
    return null;
  }
  return getProximity(position, { campuses: get(campusesAtom), mapPoints: get(mapPointsAtom) });
});

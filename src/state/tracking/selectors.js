import { atom } from 'jotai';

import { hasTrackerFailedAtom, isLocationEnabledAtom } from './atoms.js';
import { permissionsAtom } from '../permissions/atoms.js';
import { isLocationGrantedAtom } from '../position/selectors.js';

/** Android keeps reporting the permission as granted while its Location switch is off. */
export const canLocateAtom = atom(
  (get) => get(isLocationGrantedAtom) && get(isLocationEnabledAtom)
);

/** What prevents proper tracking: 'disabled', 'denied', 'failed', 'approximate' or null. */
export const trackingProblemAtom = atom((get) => {
  // With the switch off, iOS reports the permission as denied too.
  if (!get(isLocationEnabledAtom)) {
    return 'disabled';
  }
  if (!get(isLocationGrantedAtom)) {
    return 'denied';
  }
  if (get(hasTrackerFailedAtom)) {
    return 'failed';
  }
  return get(permissionsAtom).location.isApproximate ? 'approximate' : null;
});

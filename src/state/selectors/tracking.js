import { atom } from 'jotai';

import { isLocationGrantedAtom } from './position.js';
import { permissionsAtom } from '../atoms/permissions.js';
import { hasTrackerFailedAtom, isLocationEnabledAtom } from '../atoms/tracking.js';
import { featuresAtom } from '../core/events.js';

export const trackTypesAtom = atom((get) =>
  Object.assign({}, ...get(featuresAtom).map((feature) => feature.trackTypes))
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

import { atom } from 'jotai';

import { isLocationGrantedAtom } from './position.js';
import { permissionsAtom } from '../atoms/permissions.js';
import { hasTrackerFailedAtom } from '../atoms/tracking.js';
import { featuresAtom } from '../core/events.js';

export const trackTypesAtom = atom((get) =>
  Object.assign({}, ...get(featuresAtom).map((feature) => feature.trackTypes))
);

/** What keeps the phone from tracking properly: 'denied', 'failed', 'approximate' or null. */
export const trackingProblemAtom = atom((get) => {
  if (!get(isLocationGrantedAtom)) {
    return 'denied';
  }
  if (get(hasTrackerFailedAtom)) {
    return 'failed';
  }
  return get(permissionsAtom).location.isApproximate ? 'approximate' : null;
});

import { getElapsedMs } from '@quadlight/common/time.js';
import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';
import { hasSilentRequestAtom, isHelpCountdownActiveAtom } from '../help/atoms.js';
import { activeIncidentsAtom, quietRollCallsAtom } from '../rollCalls/selectors.js';

/** The end of "Keep my phone quiet" on the phone's clock, in epoch milliseconds, or null. */
export const quietUntilMsAtom = createStoredAtom('quietUntilMs', null);

/** The `{resolvedAt, isQuietEnded}` of the last silent request that dispatch resolved, or null. */
export const silentResolutionAtom = createStoredAtom('silentResolution', null);

const isQuietAfterResolutionAtom = atom((get) => {
  const resolution = get(silentResolutionAtom);
  return (
    resolution?.isQuietEnded === false &&
    get(activeIncidentsAtom).some(
      ({ alerts }) => getElapsedMs(alerts.at(-1).sentAt, resolution.resolvedAt) >= 0
    )
  );
});

/** True until an incident ends in which the member is sheltering or had a silent request resolved. */
export const isIncidentQuietAtom = atom(
  (get) => get(quietRollCallsAtom).length > 0 || get(isQuietAfterResolutionAtom)
);

/** While true, the app is dark, its notifications are silent and it plays no haptics. */
export const isQuietAtom = atom(
  (get) =>
    get(isHelpCountdownActiveAtom) ||
    get(hasSilentRequestAtom) ||
    get(quietUntilMsAtom) !== null ||
    get(isIncidentQuietAtom)
);

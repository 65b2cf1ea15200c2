import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';
import { hasSilentRequestAtom, isHelpCountdownActiveAtom } from '../help/atoms.js';

/** The end of "Keep my phone quiet" on the phone's clock, in epoch milliseconds, or null. */
export const quietUntilMsAtom = createStoredAtom('quietUntilMs', null);

/** While true, the app is dark, its notifications are silent and it plays no haptics. */
export const isQuietAtom = atom(
  (get) =>
    get(isHelpCountdownActiveAtom) || get(hasSilentRequestAtom) || get(quietUntilMsAtom) !== null
);

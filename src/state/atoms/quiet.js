import { atom } from 'jotai';

import { hasSilentRequestAtom, isHelpCountdownActiveAtom } from './help.js';
import { createStoredAtom } from '../core/storedAtoms.js';

/** The end of "Keep my phone quiet" on the phone's clock, in epoch milliseconds, or null. */
export const quietUntilMsAtom = createStoredAtom('quietUntilMs', null);

/** While true, the app is dark, its notifications are silent and it plays no haptics. */
export const isQuietAtom = atom(
  (get) =>
    get(isHelpCountdownActiveAtom) || get(hasSilentRequestAtom) || get(quietUntilMsAtom) !== null
);

import { atom } from 'jotai';

import { hasInlineToastAtom, openModalCountAtom } from './atoms.js';
import { callPromptAtom } from '../calls/atoms.js';
import { helpRequestAtom, isHelpCountdownActiveAtom } from '../help/atoms.js';
import { isRequestActive } from '../help/rules.js';
import { isOnboardedAtom } from '../profile/selectors.js';

/** False while a sheet or a full-screen prompt would hide an inline toast. */
export const isToastInlineAtom = atom(
  (get) => get(hasInlineToastAtom) && get(openModalCountAtom) === 0
);

/** False while a full-screen prompt would cover a call, a help countdown or an open help request. */
export const canShowPromptAtom = atom(
  (get) =>
    get(isOnboardedAtom) &&
    get(callPromptAtom) === null &&
    !get(isHelpCountdownActiveAtom) &&
    !isRequestActive(get(helpRequestAtom))
);

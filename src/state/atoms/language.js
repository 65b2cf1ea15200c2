import { atom } from 'jotai';

import { createStoredAtom } from '../core/storedAtoms.js';

/** The phone's BCP 47 tags, in order of preference. */
export const deviceLanguageTagsAtom = atom([]);

/** One of LANGUAGES, or null to follow the phone. */
export const languageOverrideAtom = createStoredAtom('languageOverride', null);

import { atom } from 'jotai';

import { nonEmergencyContactsAtom, policeContactAtom } from './contacts.js';

/** The campus's first non-emergency line, or its police if it lists none. */
export const securityContactAtom = atom(
  (get) => get(nonEmergencyContactsAtom)[0] ?? get(policeContactAtom)
);

import { atom } from 'jotai';

import { languageAtom } from './language.js';
import { pushRegistrationAtom } from '../atoms/device.js';
import { profileAtom } from '../atoms/profile.js';

export const isOnboardedAtom = atom((get) => get(profileAtom).onboardedAt !== null);

export const campusIdAtom = atom((get) => get(profileAtom).campusId);

/** The chosen campus and the extra campuses. */
export const followedCampusIdsAtom = atom((get) => Object.keys(get(profileAtom).followedSince));

/** What the server's record of this device should hold. */
export const deviceSettingsAtom = atom((get) => {
  const { campusId, role, extraCampusIds } = get(profileAtom);
  const language = get(languageAtom);
  return { campusId, role, extraCampusIds, language, ...get(pushRegistrationAtom) };
});

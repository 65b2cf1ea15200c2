import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

/** `followedSince` maps the id of each followed campus to the time at which its history starts. */
export const profileAtom = createStoredAtom('profile', {
  campusId: null,
  role: null,
  extraCampusIds: [],
  followedSince: {},
  onboardedAt: null,
});

/** The phone's BCP 47 tags, in order of preference. */
export const deviceLanguageTagsAtom = atom([]);

/** One of LANGUAGES, or null to follow the phone. */
export const languageOverrideAtom = createStoredAtom('languageOverride', null);

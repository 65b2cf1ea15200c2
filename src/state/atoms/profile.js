import { createStoredAtom } from '../core/storedAtoms.js';

/** `followedSince` maps the id of each followed campus to the time at which its history starts. */
export const profileAtom = createStoredAtom('profile', {
  campusId: null,
  role: null,
  extraCampusIds: [],
  followedSince: {},
  onboardedAt: null,
});

import { requestPermission } from './permissions.js';
import { profileAtom } from '../atoms/profile.js';
import { saveStoredValue } from '../core/storedAtoms.js';

/** Saves any of `{campusId, role, extraCampusIds}` on the phone. The server follows when it can. */
export function saveProfile(store, changes) {
  const profile = { ...store.get(profileAtom), ...changes };
  const extraCampusIds = profile.extraCampusIds.filter((campusId) => campusId !== profile.campusId);
  const followedSince = Object.fromEntries(
    [profile.campusId, ...extraCampusIds].map((campusId) => [
      campusId,
      profile.followedSince[campusId] ?? new Date().toISOString(),
    ])
  );
  return saveStoredValue(store, profileAtom, { ...profile, extraCampusIds, followedSince });
}

export async function completeOnboarding(store, { campusId, role }) {
  await requestPermission(store, 'notifications');
  await requestPermission(store, 'location');
  await saveProfile(store, { campusId, role, onboardedAt: new Date().toISOString() });
}

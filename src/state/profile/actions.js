import { languageOverrideAtom, profileAtom } from './atoms.js';
import { saveStoredValue } from '../core/storage.js';
import { requestPermission } from '../permissions/actions.js';

/** Saves any of `{campusId, role, extraCampusIds}`. lifecycle.js then calls `syncDevice`. */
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

export async function completeOnboarding(store, { campusId, role, extraCampusIds = [] }) {
  await requestPermission(store, 'notifications');
  await requestPermission(store, 'location');
  await saveProfile(store, {
    campusId,
    role,
    extraCampusIds,
    onboardedAt: new Date().toISOString(),
  });
}

/** `language` is one of LANGUAGES, or null to follow the phone. */
export function saveLanguageOverride(store, language) {
  return saveStoredValue(store, languageOverrideAtom, language);
}

import { LANGUAGES } from '@quadlight/common/enums.js';
import { atom } from 'jotai';

import { deviceLanguageTagsAtom, languageOverrideAtom, profileAtom } from './atoms.js';
import { createI18n } from '../../text/createI18n.js';
import { pushRegistrationAtom } from '../device/atoms.js';

const DEFAULT_LANGUAGE = 'en';
const REGION_SUBTAG_PATTERN = /-([A-Z]{2}|\d{3})\b/;

export const languageAtom = atom((get) => {
  const deviceLanguage = get(deviceLanguageTagsAtom)
    .map((tag) => tag.split('-')[0])
    .find((language) => LANGUAGES.includes(language));
  return get(languageOverrideAtom) ?? deviceLanguage ?? DEFAULT_LANGUAGE;
});

/** The app's language with the phone's region, which decides date formats and distance units. */
export const localeAtom = atom((get) => {
  const regionSubtag = get(deviceLanguageTagsAtom)[0]?.match(REGION_SUBTAG_PATTERN)?.[0];
  return `${get(languageAtom)}${regionSubtag ?? ''}`;
});

/** Actions translate with `store.get(i18nAtom).t`; components with `useTranslation`. */
export const i18nAtom = atom((get) => createI18n(get(languageAtom)));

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

import { applyTranslation } from '@quadlight/common/text.js';
import { atom } from 'jotai';

import { DIRECTORY_RESOURCES } from './atoms.js';
import { campusIdAtom, languageAtom } from '../profile/selectors.js';

function selectResource(name) {
  return atom((get) => get(DIRECTORY_RESOURCES[name].cacheAtom).data);
}

export const districtAtom = selectResource('district');
export const campusesAtom = selectResource('campuses');
const storedContactsAtom = selectResource('contacts');
export const mapPointsAtom = selectResource('mappoints');
const guidesAtom = selectResource('guides');

/** The chosen campus. It is null before onboarding, and if the district has removed the campus. */
export const campusAtom = atom(
  (get) => get(campusesAtom).find((campus) => campus.id === get(campusIdAtom)) ?? null
);

/** Every campus's contacts, each in the app's language if it has that translation. */
export const contactsAtom = atom((get) =>
  get(storedContactsAtom).map((contact) => applyTranslation(contact, get(languageAtom)))
);

/** The guides by title, each in the app's language if it has that translation. */
export const translatedGuidesAtom = atom((get) => {
  const language = get(languageAtom);
  return get(guidesAtom)
    .map((guide) => applyTranslation(guide, language))
    .sort((first, second) => first.title.localeCompare(second.title, language));
});

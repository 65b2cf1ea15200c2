import { atom } from 'jotai';

import { campusIdAtom } from './profile.js';
import { DIRECTORY_RESOURCES } from '../atoms/directory.js';

function selectResource(name) {
  return atom((get) => get(DIRECTORY_RESOURCES[name].cacheAtom).data);
}

export const districtAtom = selectResource('district');
export const campusesAtom = selectResource('campuses');
export const contactsAtom = selectResource('contacts');
export const mapPointsAtom = selectResource('mappoints');
export const guidesAtom = selectResource('guides');

/** The chosen campus. It is null before onboarding, and if the district has removed the campus. */
export const campusAtom = atom(
  (get) => get(campusesAtom).find((campus) => campus.id === get(campusIdAtom)) ?? null
);

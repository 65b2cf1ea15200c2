import { parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';
import { atom } from 'jotai';

import { servicesAtom } from '../core/services.js';
import { campusesAtom, contactsAtom, districtAtom } from '../directory/selectors.js';
import { localCampusIdAtom } from '../position/atoms.js';
import { isOffCampusAtom } from '../position/selectors.js';
import { campusIdAtom, i18nAtom } from '../profile/selectors.js';

function compareSortOrder(first, second) {
  return first.sortOrder - second.sortOrder;
}

const campusContactsAtom = atom((get) =>
  get(contactsAtom)
    .filter((contact) => contact.campusId === get(campusIdAtom))
    .sort(compareSortOrder)
);

/** Never null: the build has a public emergency number for a phone that has not been online yet. */
export const publicEmergencyContactAtom = atom((get) => {
  const phone =
    get(districtAtom)?.publicEmergencyNumber ?? get(servicesAtom).config.publicEmergencyNumber;
  const listedContact = get(campusContactsAtom).find(
    (contact) =>
      contact.kind !== 'nonEmergency' &&
      parsePhoneNumber(contact.phone)?.digits === parsePhoneNumber(phone)?.digits
  );
  const { t } = get(i18nAtom);
  return (
    listedContact ?? {
      id: 'publicEmergency',
      kind: 'emergency',
      name: t('emergency.publicName'),
      description: t('emergency.publicDescription'),
      phone,
    }
  );
});

/** The chosen campus's police or, if no number is stored for them, the public emergency contact. */
export const policeContactAtom = atom(
  (get) =>
    get(campusContactsAtom).find((contact) => contact.kind === 'police') ??
    get(publicEmergencyContactAtom)
);

/** The local campus's police, named after it, if their number is not the chosen campus's; or null. */
export const localPoliceContactAtom = atom((get) => {
  const campus = get(campusesAtom).find(({ id }) => id === get(localCampusIdAtom));
  const contact = get(contactsAtom)
    .filter(({ campusId, kind }) => campusId === campus?.id && kind === 'police')
    .sort(compareSortOrder)[0];
  if (!contact || contact.phone === get(policeContactAtom).phone) {
    return null;
  }
  const name = get(i18nAtom).t('emergency.localPolice', { campusName: campus.name });
  return { ...contact, name };
});

/** Always includes the public emergency contact, which comes first off campus. */
export const emergencyContactsAtom = atom((get) => {
  const publicContact = get(publicEmergencyContactAtom);
  const contacts = get(campusContactsAtom).filter((contact) => contact.kind !== 'nonEmergency');
  const leadingContacts = get(isOffCampusAtom) ? [publicContact] : [];
  const localPolice = get(localPoliceContactAtom);
  const policeContacts = localPolice ? [get(policeContactAtom), localPolice] : [];
  return [...new Set([...leadingContacts, ...policeContacts, ...contacts, publicContact])];
});

export const nonEmergencyContactsAtom = atom((get) =>
  get(campusContactsAtom).filter((contact) => contact.kind === 'nonEmergency')
);

/** The campus's first non-emergency line, or its police if it lists none. */
export const securityContactAtom = atom(
  (get) => get(nonEmergencyContactsAtom)[0] ?? get(policeContactAtom)
);

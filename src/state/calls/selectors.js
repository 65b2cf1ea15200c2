import { parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';
import { atom } from 'jotai';

import { servicesAtom } from '../core/services.js';
import { contactsAtom, districtAtom } from '../directory/selectors.js';
import { isOffCampusAtom } from '../position/selectors.js';
import { campusIdAtom, i18nAtom } from '../profile/selectors.js';

const campusContactsAtom = atom((get) =>
  get(contactsAtom)
    .filter((contact) => contact.campusId === get(campusIdAtom))
    .sort((first, second) => first.sortOrder - second.sortOrder)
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

/** Always includes the public emergency contact, which comes first off campus. */
export const emergencyContactsAtom = atom((get) => {
  const publicContact = get(publicEmergencyContactAtom);
  const contacts = get(campusContactsAtom).filter((contact) => contact.kind !== 'nonEmergency');
  const leadingContacts = get(isOffCampusAtom) ? [publicContact] : [];
  return [...new Set([...leadingContacts, ...contacts, publicContact])];
});

export const nonEmergencyContactsAtom = atom((get) =>
  get(campusContactsAtom).filter((contact) => contact.kind === 'nonEmergency')
);

/** The campus's first non-emergency line, or its police if it lists none. */
export const securityContactAtom = atom(
  (get) => get(nonEmergencyContactsAtom)[0] ?? get(policeContactAtom)
);

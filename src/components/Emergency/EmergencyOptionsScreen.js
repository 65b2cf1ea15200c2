import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { ContactRow } from './ContactRow.js';
import { PositionNotice } from './components/PositionNotice.js';
import { confirmCall } from '../../state/actions/calls.js';
import { emergencyContactsAtom, nonEmergencyContactsAtom } from '../../state/selectors/contacts.js';
import { isLocationGrantedAtom } from '../../state/selectors/position.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';

export function EmergencyOptionsScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const emergencyContacts = useAtomValue(emergencyContactsAtom);
  const nonEmergencyContacts = useAtomValue(nonEmergencyContactsAtom);
  const isCompact = useIsCompact();
  // Neither large text nor a request for a permission may push the numbers out of view.
  const isPositionFirst = useAtomValue(isLocationGrantedAtom) && !isCompact;

  function renderContact(contact) {
    return (
      <ContactRow key={contact.id} contact={contact} onPress={() => confirmCall(store, contact)} />
    );
  }

  return (
    <Screen title={t('emergency.title')}>
      {isPositionFirst && <PositionNotice />}
      <SectionHeader title={t('emergency.emergencySection')} />
      {emergencyContacts.map(renderContact)}
      {!isPositionFirst && <PositionNotice />}
      {nonEmergencyContacts.length > 0 && (
        <SectionHeader title={t('emergency.nonEmergencySection')} />
      )}
      {nonEmergencyContacts.map(renderContact)}
    </Screen>
  );
}

import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { ContactRow } from './ContactRow.js';
import { PositionNotice } from './components/PositionNotice.js';
import { confirmCall } from '../../state/calls/actions.js';
import { emergencyContactsAtom, nonEmergencyContactsAtom } from '../../state/calls/selectors.js';
import { isLocationGrantedAtom } from '../../state/position/selectors.js';
import { EscortRow } from '../Escort/EscortOffers.js';
import { SendForHelpRow } from '../Help/SendForHelp.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { ListRow } from '../ui/ListRow.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';

export function EmergencyOptionsScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const emergencyContacts = useAtomValue(emergencyContactsAtom);
  const nonEmergencyContacts = useAtomValue(nonEmergencyContactsAtom);
  const isCompact = useIsCompact();
  // With large text or a permission button, PositionNotice is tall enough to push the contacts out
  // of view, so it renders after them.
  const isPositionFirst = useAtomValue(isLocationGrantedAtom) && !isCompact;
  // Limits the contacts above SendForHelpRow, so that it is visible without scrolling.
  const leadingContactCount = isCompact ? 1 : 2;

  function renderContact(contact) {
    return (
      <ContactRow key={contact.id} contact={contact} onPress={() => confirmCall(store, contact)} />
    );
  }

  return (
    <Screen title={t('emergency.title')}>
      {isPositionFirst && <PositionNotice />}
      <SectionHeader title={t('emergency.emergencySection')} />
      {emergencyContacts.slice(0, leadingContactCount).map(renderContact)}
      <SendForHelpRow title={t('help.start')} />
      {emergencyContacts.slice(leadingContactCount).map(renderContact)}
      {!isPositionFirst && <PositionNotice />}
      {nonEmergencyContacts.length > 0 && (
        <SectionHeader title={t('emergency.nonEmergencySection')} />
      )}
      {nonEmergencyContacts.map(renderContact)}
      <EscortRow isTonal />
      <SectionHeader title={t('emergency.preparationSection')} />
      <ListRow
        icon="card-account-details"
        isTonal
        title={t('help.profile.title')}
        description={t('help.profile.summary')}
        onPress={() => navigation.navigate('HelpProfile')}
      />
    </Screen>
  );
}

import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { StatusLine } from './StatusLine.js';
import { confirmCall } from '../../../state/calls/actions.js';
import { securityContactAtom } from '../../../state/calls/selectors.js';
import { makeEscortUrgent } from '../../../state/help/actions.js';
import { ContactRow } from '../../Emergency/ContactRow.js';
import { Button } from '../../ui/Button.js';

/** `shouldOfferCall` adds the non-emergency number, for when dispatch may not see the request. */
export function EscortDetails({ details: { pickupPlace, destinationPlace }, shouldOfferCall }) {
  const { t } = useTranslation();
  const store = useStore();
  const contact = useAtomValue(securityContactAtom);
  return (
    <>
      <Button
        tone="emergency"
        icon="message-alert"
        label={t('escort.urgent')}
        onPress={() => makeEscortUrgent(store)}
      />
      <StatusLine icon="walk" message={t('escort.route', { pickupPlace, destinationPlace })} />
      {shouldOfferCall && (
        <ContactRow contact={contact} onPress={() => confirmCall(store, contact)} />
      )}
    </>
  );
}

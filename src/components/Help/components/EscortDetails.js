import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { StatusLine } from './StatusLine.js';
import { confirmCall } from '../../../state/calls/actions.js';
import { securityContactAtom } from '../../../state/calls/selectors.js';
import { makeEscortUrgent } from '../../../state/help/actions.js';
import { ContactRow } from '../../Emergency/ContactRow.js';
import { TimerOfferButton } from '../../SafetyTimer/TimerOfferButton.js';
import { Button } from '../../ui/Button.js';

/**
 * `shouldOfferAlternatives` is for when dispatch may not see the request. It adds the non-emergency
 * number, and a safety timer, which needs no call and pages the duty phones if it runs out.
 */
export function EscortDetails({
  details: { pickupPlace, destinationPlace },
  shouldOfferAlternatives,
}) {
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
      {shouldOfferAlternatives && (
        <>
          <TimerOfferButton />
          <ContactRow contact={contact} onPress={() => confirmCall(store, contact)} />
        </>
      )}
      <StatusLine icon="walk" message={t('escort.route', { pickupPlace, destinationPlace })} />
    </>
  );
}

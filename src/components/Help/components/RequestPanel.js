import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { EmergencyNumberOffer } from './EmergencyNumberOffer.js';
import { LocationSharing } from './LocationSharing.js';
import { QuickAnswers } from './QuickAnswers.js';
import { StatusCard } from './StatusCard.js';
import { StatusLine } from './StatusLine.js';
import { startHelpCountdown } from '../../../state/actions/helpSubmission.js';
import { isRequestActive } from '../../../state/rules/helpRequests.js';
import { wasLastOffCampusAtom } from '../../../state/selectors/help.js';
import { Button } from '../../ui/Button.js';
import { QuietControl } from '../QuietControl.js';
import { useHelpStatus } from '../useHelpStatus.js';

/** Everything about `request` but its messages, most urgent first. */
export function RequestPanel({ request }) {
  const { t } = useTranslation();
  const store = useStore();
  const { needsAlternative, ...presentation } = useHelpStatus(request);
  const isOffCampus = useAtomValue(wasLastOffCampusAtom);
  const isActive = isRequestActive(request);
  const isSilent = request.kind === 'silent';

  return (
    <>
      {isOffCampus && <EmergencyNumberOffer isOffCampus />}
      <StatusCard kind={request.kind} {...presentation} />
      {needsAlternative && !isOffCampus && <EmergencyNumberOffer />}
      {isActive && <QuickAnswers request={request} />}
      {isActive && isSilent && (
        <>
          <LocationSharing record={request.record} />
          <StatusLine icon="volume-off" message={t('help.quietNote')} />
        </>
      )}
      {isActive && !isSilent && (
        <Button
          variant="outlined"
          tone="emergency"
          icon="message-alert"
          label={t('help.start')}
          onPress={() => startHelpCountdown(store)}
        />
      )}
      {!isActive && isSilent && <QuietControl note={t('help.quietEndNote')} />}
    </>
  );
}

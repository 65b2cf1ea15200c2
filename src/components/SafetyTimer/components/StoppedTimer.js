import { SECOND_MS } from '@quadlight/common/time.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { confirmCall } from '../../../state/calls/actions.js';
import { securityContactAtom } from '../../../state/calls/selectors.js';
import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import { openLatestHelpRequest } from '../../../state/help/sync.js';
import { endTimer } from '../../../state/safetyTimer/actions.js';
import { removeTimer } from '../../../state/safetyTimer/sync.js';
import { ContactRow } from '../../Emergency/ContactRow.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useNow } from '../../hooks/useNow.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { useTimerStatus } from '../useTimerStatus.js';

const END_CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS;

function AnnouncedState(stateProps) {
  useAnnouncement(stateProps.title);
  return <EmptyState {...stateProps} />;
}

function PendingEnd({ timer, notice }) {
  const { t } = useTranslation();
  const store = useStore();
  const contact = useAtomValue(securityContactAtom);
  const isDisconnected = useAtomValue(isDisconnectedAtom);
  const waitMs = useNow(SECOND_MS) - timer.endRequestedAtMs;

  if (!isDisconnected && waitMs < END_CONFIRMATION_TIMEOUT_MS) {
    return <EmptyState icon="timer-sand" tone="neutral" title={t('safetyTimer.ending')} />;
  }
  const title = timer.record.state === 'expired' ? t('safetyTimer.lateEndPending') : notice.title;
  return (
    <>
      <AnnouncedState {...notice} title={title} />
      <ContactRow contact={contact} onPress={() => confirmCall(store, contact)} />
    </>
  );
}

/** Shows a timer whose status is 'ending', 'expired' or 'missing'. */
export function StoppedTimer({ timer }) {
  const { t } = useTranslation();
  const store = useStore();
  const { status, notice } = useTimerStatus(timer);

  return (
    <Screen title={t('safetyTimer.title')}>
      {status === 'ending' ? (
        <PendingEnd timer={timer} notice={notice} />
      ) : (
        <AnnouncedState {...notice} />
      )}
      {status === 'expired' && (
        <>
          <Button icon="check" label={t('safetyTimer.end')} onPress={() => endTimer(store)} />
          <Button
            tone="emergency"
            icon="message-alert"
            label={t('safetyTimer.openRequest')}
            onPress={() => openLatestHelpRequest(store)}
          />
        </>
      )}
      {status === 'missing' && (
        <Button label={t('safetyTimer.restart')} onPress={() => removeTimer(store)} />
      )}
    </Screen>
  );
}

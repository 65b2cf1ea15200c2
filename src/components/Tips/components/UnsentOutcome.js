import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { EmergencyLine } from './EmergencyLine.js';
import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { describeTipRefusal } from '../tipRefusals.js';

function describeOutcome({ refusal }, isDisconnected, t) {
  if (refusal) {
    const message = describeTipRefusal(refusal, t);
    return { icon: 'alert-circle', tone: 'warning', title: t('outbox.refused.tip'), message };
  }
  return isDisconnected
    ? {
        icon: 'clock-outline',
        tone: 'warning',
        ...t('tips.outcome.pending', { returnObjects: true }),
      }
    : { icon: 'send-clock', ...t('tips.outcome.sending', { returnObjects: true }) };
}

export function UnsentOutcome({ entry }) {
  const { t } = useTranslation();
  const outcome = describeOutcome(entry, useAtomValue(isDisconnectedAtom), t);

  useAnnouncement(outcome.title);
  return (
    <>
      <EmptyState {...outcome} />
      <EmergencyLine />
    </>
  );
}

import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { isServerReachableAtom } from '../../state/connection/selectors.js';
import { localeAtom } from '../../state/profile/selectors.js';
import { checkInEntriesAtom } from '../../state/rollCalls/selectors.js';
import { formatTime } from '../../text/timeFormat.js';

/** Returns an answer's `status` ('received', 'sending', 'waiting' or 'notSent') and its `text`. */
export function useDeliveryStatus(alertId, receivedAt) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const pendingStatus = useAtomValue(isServerReachableAtom) ? 'sending' : 'waiting';
  const isPending = useAtomValue(checkInEntriesAtom).some(
    ({ payload, refusal }) => payload.alertId === alertId && !refusal
  );

  if (receivedAt) {
    const time = formatTime(receivedAt, locale);
    return { status: 'received', text: t('rollCall.delivery.received', { time }) };
  }
  const status = isPending ? pendingStatus : 'notSent';
  return { status, text: t(`rollCall.delivery.${status}`) };
}

import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { markAlertSeen } from '../../state/alerts/actions.js';
import { dismissRollCall } from '../../state/rollCalls/actions.js';
import { activeRollCallsAtom, unreadChatRepliesAtom } from '../../state/rollCalls/selectors.js';
import { openScreen } from '../../state/ui/actions.js';
import { Button } from '../ui/Button.js';

/** Leads from the emergency screen of `alert` to the unanswered question or unread message behind it. */
export function RollCallButton({ alert, ...buttonProps }) {
  const { t } = useTranslation();
  const store = useStore();
  const rollCalls = useAtomValue(activeRollCallsAtom);
  const hasMessage = useAtomValue(unreadChatRepliesAtom).length > 0;
  const rollCall = rollCalls.find(({ thread }) => thread.current.id === alert.id);

  if (!rollCall || (rollCall.answer && !hasMessage)) {
    return null;
  }

  function openCheckIn() {
    markAlertSeen(store, alert.id);
    dismissRollCall(store, rollCall.thread.id);
    openScreen(store, 'CheckIn', { alertId: rollCall.thread.id });
  }

  return (
    <Button
      icon={rollCall.answer ? 'message-text' : 'account-check'}
      label={rollCall.answer ? t('rollCall.message.title') : t('rollCall.question')}
      onPress={openCheckIn}
      {...buttonProps}
    />
  );
}

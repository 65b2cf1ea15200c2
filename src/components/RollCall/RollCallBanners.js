import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useDeliveryStatus } from './useDeliveryStatus.js';
import { activeRollCallsAtom, unreadChatRepliesAtom } from '../../state/rollCalls/selectors.js';
import { ListRow } from '../ui/ListRow.js';

function RollCallBanner({ rollCall: { thread, answer, receivedAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const delivery = useDeliveryStatus(thread.id, receivedAt);
  const hasMessage = useAtomValue(unreadChatRepliesAtom).length > 0 && Boolean(receivedAt);
  const answerDescription = hasMessage ? t('rollCall.message.title') : delivery.text;

  return (
    <ListRow
      icon={hasMessage ? 'message-text' : 'account-check'}
      title={answer ? t(`rollCall.answers.${answer.status}`) : t('rollCall.question')}
      description={answer ? answerDescription : t('rollCall.unanswered')}
      onPress={() => navigation.navigate('CheckIn', { alertId: thread.id })}
    />
  );
}

export function RollCallBanners() {
  return useAtomValue(activeRollCallsAtom).map((rollCall) => (
    <RollCallBanner key={rollCall.thread.id} rollCall={rollCall} />
  ));
}

import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { HelpButton } from './components/HelpButton.js';
import { AlertSummary, Question } from './components/Question.js';
import { ShelterFields } from './components/ShelterFields.js';
import { useDeliveryStatus } from './useDeliveryStatus.js';
import { useShelterForm } from './useShelterForm.js';
import { findThread } from '../../state/alerts/rules.js';
import { alertThreadsAtom } from '../../state/alerts/selectors.js';
import { submitCheckIn } from '../../state/rollCalls/actions.js';
import { rollCallsAtom } from '../../state/rollCalls/atoms.js';
import { unreadChatRepliesAtom } from '../../state/rollCalls/selectors.js';
import { createStylesHook, SPACING } from '../../styles/theme.js';
import { HelpRequestBanner } from '../Help/HelpRequestBanner.js';
import { QuietNotice } from '../Help/QuietNotice.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { ListRow } from '../ui/ListRow.js';
import { PillBar } from '../ui/PillBar.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';

// In a lower window, the alert's summary would push the sheltering fields out of view.
const FULL_LAYOUT_MIN_WINDOW_HEIGHT = 740;

function DeliveryLine({ isReceived, text }) {
  const styles = useStyles(isReceived ? 'success' : 'warning');
  useAnnouncement(text);

  return (
    <View style={styles.delivery}>
      <Icon
        source={isReceived ? 'check' : 'clock-outline'}
        size={20}
        color={styles.deliveryText.color}
      />
      <Text variant="bodyMedium" style={styles.deliveryText}>
        {text}
      </Text>
    </View>
  );
}

/** It is part of the header, so that it cannot arrive scrolled out of view. */
function UnreadMessage({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles('info');
  const reply = useAtomValue(unreadChatRepliesAtom).at(-1);

  return (
    reply && (
      <ListRow
        title={t('rollCall.message.title')}
        accessibilityHint={t('rollCall.message.reply')}
        onPress={onPress}
        style={styles.message}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {reply.body}
        </Text>
      </ListRow>
    )
  );
}

function CheckIn({ alertId }) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const thread = findThread(useAtomValue(alertThreadsAtom), alertId);
  const rollCall = useAtomValue(rollCallsAtom)[alertId] ?? {};
  const { answer, receivedAt } = rollCall;
  const delivery = useDeliveryStatus(alertId, receivedAt);
  const { form, building, hasUnsentDetails, sendDetails } = useShelterForm(alertId, rollCall);
  const isSheltering = answer?.status === 'sheltering';
  const { height } = useWindowDimensions();
  const hasSummary = thread && (!isSheltering || height >= FULL_LAYOUT_MIN_WINDOW_HEIGHT);
  const openChat = () => navigation.navigate('Chat');

  // A second tap on the chosen answer must not erase its room.
  const sendAnswer = (status) =>
    submitCheckIn(store, alertId, status === answer?.status ? answer : { status });

  const chatButton = isSheltering && (
    <IconButton icon="message-text-outline" label={t('rollCall.message.open')} onPress={openChat} />
  );
  const header = (
    <>
      <PillBar title={t('rollCall.title')} trailing={chatButton} />
      <UnreadMessage onPress={openChat} />
    </>
  );
  const footer = (
    <>
      {hasUnsentDetails && (
        <Button icon="send" label={t('rollCall.sendDetails')} onPress={sendDetails} />
      )}
      {answer && !hasUnsentDetails && (
        <>
          <DeliveryLine isReceived={delivery.status === 'received'} text={delivery.text} />
          {delivery.status === 'notSent' && (
            <Button
              variant="outlined"
              label={t('common.tryAgain')}
              onPress={() => sendAnswer(answer.status)}
            />
          )}
        </>
      )}
      <HelpButton />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {hasSummary && <AlertSummary thread={thread} />}
      <HelpRequestBanner />
      <Question status={answer?.status} onAnswer={sendAnswer}>
        {isSheltering && <ShelterFields form={form} building={building} alert={thread?.current} />}
      </Question>
      <QuietNotice />
    </Screen>
  );
}

export function CheckInScreen({ route: { params } }) {
  return <CheckIn key={params.alertId} alertId={params.alertId} />;
}

const useStyles = createStylesHook((theme, tone) => ({
  message: { marginTop: SPACING.sm, borderColor: tone.accent, backgroundColor: tone.container },
  delivery: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  deliveryText: { flexShrink: 1, color: tone.accent },
}));

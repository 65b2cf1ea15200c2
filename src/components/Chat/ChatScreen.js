import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatAvailability } from './components/ChatAvailability.js';
import { resumeChat } from '../../state/chat/actions.js';
import { CHAT_KEY } from '../../state/chat/atoms.js';
import { isDeletionPendingAtom } from '../../state/deletion/selectors.js';
import { shelteringAnswerAtom } from '../../state/rollCalls/selectors.js';
import { SPACING } from '../../styles/theme.js';
import { DeletionNotice } from '../Settings/DeletionNotice.js';
import { EmptyState } from '../ui/EmptyState.js';
import { IconButton } from '../ui/IconButton.js';
import { PillBar } from '../ui/PillBar.js';
import { Screen } from '../ui/Screen.js';
import { MessageInput } from '../ui/chat/MessageInput.js';
import { MessageThread } from '../ui/chat/MessageThread.js';

export function ChatScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const isDeletionPending = useAtomValue(isDeletionPendingAtom);
  // Dispatch reads a sheltering member's chat at any hour, and a call could reveal where they hide.
  const isSheltering = Boolean(useAtomValue(shelteringAnswerAtom));

  useEffect(() => {
    resumeChat(store);
  }, [store]);

  const emergencyButton = (
    <IconButton
      icon="phone-alert"
      color="emergency"
      label={t('chat.emergencyOptions')}
      onPress={() => navigation.navigate('EmergencyOptions')}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<PillBar title={t('chat.title')} trailing={emergencyButton} />}
      footer={<MessageInput conversationKey={CHAT_KEY} outboxType="chatMessage" />}>
      <ChatAvailability hasOfficeHours={!isSheltering} />
      {isDeletionPending && (
        <View style={styles.notice}>
          <DeletionNotice />
        </View>
      )}
      <MessageThread
        conversationKey={CHAT_KEY}
        intro={
          isSheltering ? null : (
            <EmptyState
              icon="forum"
              title={t('chat.introTitle')}
              message={t('chat.introMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});

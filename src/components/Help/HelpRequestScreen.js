import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CancelRequestButton } from './components/CancelRequestButton.js';
import { EndedRequestActions } from './components/EndedRequestActions.js';
import { RequestPanel } from './components/RequestPanel.js';
import { StatusPillBar } from './components/StatusPillBar.js';
import { startHelpCountdown } from '../../state/help/actions.js';
import { HELP_CONVERSATION_KEY, helpRequestAtom } from '../../state/help/atoms.js';
import { isRequestActive } from '../../state/help/rules.js';
import { hasHelpMessagesAtom } from '../../state/help/selectors.js';
import { createStylesHook } from '../../styles/theme.js';
import { usePositionWatch } from '../hooks/usePositionWatch.js';
import { EmptyState } from '../ui/EmptyState.js';
import { PillBar } from '../ui/PillBar.js';
import { Screen } from '../ui/Screen.js';
import { MessageInput } from '../ui/chat/MessageInput.js';
import { MessageThread } from '../ui/chat/MessageThread.js';
import { TypingIndicator } from '../ui/chat/TypingIndicator.js';

const STATUS_MIN_HEIGHT = 72;

export function HelpRequestScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const styles = useStyles();
  const request = useAtomValue(helpRequestAtom);
  const hasMessages = useAtomValue(hasHelpMessagesAtom);
  const [isStatusClipped, setIsStatusClipped] = useState(false);
  usePositionWatch();

  if (!request) {
    const action = { label: t('help.start'), onPress: () => startHelpCountdown(store) };
    return (
      <Screen title={t('help.title')}>
        <EmptyState icon="message-alert" title={t('help.noRequest')} action={action} />
      </Screen>
    );
  }
  const isActive = isRequestActive(request);
  const titleBar = (
    <PillBar title={t('help.title')} trailing={isActive && <CancelRequestButton />} />
  );
  const messageInput = (
    <MessageInput
      conversationKey={HELP_CONVERSATION_KEY}
      outboxType="helpMessage"
      placeholder={t('help.messagePlaceholder')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={isStatusClipped ? <StatusPillBar request={request} /> : titleBar}
      footer={isActive ? messageInput : <EndedRequestActions request={request} />}>
      <RequestPanel
        request={request}
        onLayout={({ nativeEvent }) =>
          setIsStatusClipped(nativeEvent.layout.height < STATUS_MIN_HEIGHT)
        }
        style={hasMessages && styles.panelAboveThread}
      />
      {hasMessages ? (
        <View style={styles.thread}>
          <MessageThread conversationKey={HELP_CONVERSATION_KEY} />
        </View>
      ) : (
        <TypingIndicator conversationKey={HELP_CONVERSATION_KEY} />
      )}
    </Screen>
  );
}

// With the keyboard open the panel shrinks first, and the pill bar then shows the status.
const useStyles = createStylesHook(({ colors }) => ({
  panelAboveThread: { flexGrow: 0, maxHeight: '60%' },
  thread: {
    flexGrow: 1,
    flexBasis: 168,
    maxHeight: '100%',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

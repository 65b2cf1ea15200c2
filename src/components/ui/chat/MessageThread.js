import { useAtomValue, useStore } from 'jotai';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageRow } from './MessageRow.js';
import { TypingIndicator } from './TypingIndicator.js';
import { markConversationSeen } from '../../../state/chat/actions.js';
import { selectMessageRows, selectUnreadReplies } from '../../../state/chat/selectors.js';
import { openModalCountAtom } from '../../../state/ui/atoms.js';
import { SPACING } from '../../../styles/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { Chip } from '../Chip.js';
import { List } from '../List.js';

// The list is inverted, so the newest message is at offset 0.
const END_MAX_OFFSET = 48;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: END_MAX_OFFSET };

/** Marks replies as read while the end of the thread is in view. Returns how many are unread. */
function useReadReceipts(conversationKey, isScrolledToEnd) {
  const { t } = useTranslation();
  const store = useStore();
  const repliesAtom = useMemo(() => selectUnreadReplies(conversationKey), [conversationKey]);
  const unreadReplies = useAtomValue(repliesAtom);
  const isModalOpen = useAtomValue(openModalCountAtom) > 0;
  const isThreadEndVisible = useIsScreenVisible() && isScrolledToEnd && !isModalOpen;
  const lastVisibleReply = isThreadEndVisible ? unreadReplies.at(-1) : undefined;

  useAnnouncement(lastVisibleReply && t('messages.spoken.staff', { body: lastVisibleReply.body }));
  useEffect(() => {
    if (lastVisibleReply) {
      markConversationSeen(store, lastVisibleReply);
    }
  }, [store, lastVisibleReply]);

  return isThreadEndVisible ? 0 : unreadReplies.length;
}

function renderRow({ item }) {
  return <MessageRow {...item} />;
}

function scrollToNewest(listRef) {
  listRef.current.scrollToOffset({ offset: 0 });
}

/** A conversation's messages. It fills its parent. `intro` scrolls with them, above the oldest. */
export function MessageThread({ conversationKey, intro }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const rows = useAtomValue(useMemo(() => selectMessageRows(conversationKey), [conversationKey]));
  const [isScrolledToEnd, setIsScrolledToEnd] = useState(true);
  const unreadCount = useReadReceipts(conversationKey, isScrolledToEnd);
  const lastOutgoingId = rows.find((row) => row.sender === 'user')?.id;

  useEffect(() => scrollToNewest(listRef), [lastOutgoingId]);

  return (
    <View style={styles.thread}>
      <List
        ref={listRef}
        inverted
        aria-label={t('messages.threadLabel')}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={15}
        maintainVisibleContentPosition={rows.length > 0 ? SCROLL_ANCHOR : undefined}
        onScroll={({ nativeEvent }) =>
          setIsScrolledToEnd(nativeEvent.contentOffset.y <= END_MAX_OFFSET)
        }
        ListFooterComponent={intro}
        ListFooterComponentStyle={styles.intro}
        contentContainerStyle={styles.content}
      />
      <TypingIndicator conversationKey={conversationKey} />
      {!isScrolledToEnd && unreadCount > 0 && (
        <View style={styles.unreadChip}>
          <Chip
            icon="arrow-down"
            label={t('messages.unread', { count: unreadCount })}
            onPress={() => scrollToNewest(listRef)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  intro: { flexGrow: 1 },
  unreadChip: { position: 'absolute', bottom: SPACING.xs, alignSelf: 'center' },
});

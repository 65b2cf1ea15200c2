import { useAtomValue, useStore } from 'jotai';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { markConversationSeen } from '../../../state/chat/actions.js';
import { selectUnreadReplies } from '../../../state/chat/selectors.js';
import { openModalCountAtom } from '../../../state/ui/atoms.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';

/** Marks replies as read while the end of the thread is in view. Returns how many are unread. */
export function useReadReceipts(conversationKey, isScrolledToEnd) {
  const { t } = useTranslation();
  const store = useStore();
  const repliesAtom = useMemo(() => selectUnreadReplies(conversationKey), [conversationKey]);
  const unreadReplies = useAtomValue(repliesAtom);
  const isCovered = useAtomValue(openModalCountAtom) > 0;
  const isInView = useIsScreenVisible() && isScrolledToEnd && !isCovered;
  const seenReply = isInView ? unreadReplies.at(-1) : undefined;

  useAnnouncement(seenReply && t('messages.spoken.staff', { body: seenReply.body }));
  useEffect(() => {
    if (seenReply) {
      markConversationSeen(store, seenReply);
    }
  }, [store, seenReply]);

  return isInView ? 0 : unreadReplies.length;
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createPath, useLocation } from 'react-router';

import { getMessagesKey, useReplyOutbox } from './ReplyOutbox.jsx';
import { POLLING_OPTIONS } from '../../live/useServerStatus.js';

/** Returns a conversation's `query`, and its `outgoingMessages`: the replies still in the outbox. */
export function useMessages(conversationId) {
  const query = useQuery({ queryKey: getMessagesKey(conversationId), ...POLLING_OPTIONS });
  const { replies, addReply, removeReply } = useReplyOutbox();
  const path = createPath(useLocation());
  const storedIds = new Set(query.data?.map(({ id }) => id));
  const storedReply = replies.find(({ id }) => storedIds.has(id));

  // The server can list a reply whose response was lost.
  useEffect(() => {
    if (storedReply) {
      removeReply(storedReply.id);
    }
  }, [storedReply, removeReply]);

  return {
    query,
    outgoingMessages: replies.filter(
      (reply) => reply.conversationId === conversationId && !storedIds.has(reply.id)
    ),
    sendMessage: (body) => addReply({ conversationId, body, path }),
  };
}

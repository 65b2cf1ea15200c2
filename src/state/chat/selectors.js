// Each `select…` function returns a new atom. Call it at module scope or in `useMemo`.
import { atom } from 'jotai';

import { conversationsAtom } from './atoms.js';
import { createConversation, createMessageRows, listUnreadReplies } from './rules.js';
import { outboxAtom, rateLimitedIdsAtom } from '../outbox/atoms.js';

const UNLINKED_CONVERSATION = createConversation(null);

function selectConversation(conversationKey) {
  return atom((get) => get(conversationsAtom)[conversationKey] ?? UNLINKED_CONVERSATION);
}

/** The rows are newest first, as an inverted list takes them. */
export function selectMessageRows(conversationKey) {
  const conversationAtom = selectConversation(conversationKey);
  return atom((get) => {
    const entries = get(outboxAtom).filter(
      (entry) => entry.payload?.conversationKey === conversationKey
    );
    const isRateLimited = entries.some(
      (entry) => !entry.refusal && get(rateLimitedIdsAtom).includes(entry.id)
    );
    return createMessageRows(get(conversationAtom).messages, entries, isRateLimited).reverse();
  });
}

export function selectUnreadReplies(conversationKey) {
  const conversationAtom = selectConversation(conversationKey);
  return atom((get) => listUnreadReplies(get(conversationAtom)));
}

export function selectUnreadCount(conversationKey) {
  const repliesAtom = selectUnreadReplies(conversationKey);
  return atom((get) => get(repliesAtom).length);
}

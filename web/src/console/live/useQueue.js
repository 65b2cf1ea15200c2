import { useQuery } from '@tanstack/react-query';

import { HELP_QUEUE_QUERY } from './helpQueue.js';
import { POLLING_OPTIONS, useServerStatus } from './useServerStatus.js';

const LISTED_TIP_COUNT = 20;

export const WALKS_QUERY = { queryKey: ['/staff/walks'], ...POLLING_OPTIONS };
export const CAP_DRAFTS_QUERY = { queryKey: ['/staff/cap-drafts'], ...POLLING_OPTIONS };

const CHATS_QUERY = { queryKey: ['/staff/conversations', { isWaiting: true }], ...POLLING_OPTIONS };
const TIPS_QUERY = {
  queryKey: ['/staff/tips', { status: 'received', limit: LISTED_TIP_COUNT }],
  ...POLLING_OPTIONS,
};

/** Returns everything that needs a dispatcher. A list that has not loaded is empty. */
export function useQueue() {
  const queries = [
    useQuery(HELP_QUEUE_QUERY),
    useQuery(WALKS_QUERY),
    useQuery(CAP_DRAFTS_QUERY),
    useQuery(CHATS_QUERY),
    useQuery(TIPS_QUERY),
  ];
  const [helpRequests, allWalks, capDrafts, chats, tips] = queries.map(({ data }) => data ?? []);
  const walks = allWalks.filter(({ isFlagged }) => isFlagged);
  const tipCount = useServerStatus().data?.newTipCount ?? 0;

  return {
    helpRequests,
    walks,
    capDrafts,
    chats,
    tips,
    counts: {
      total: helpRequests.length + walks.length + capDrafts.length + chats.length + tipCount,
      walks: walks.length,
      chats: chats.length,
      tips: tipCount,
      unreadMessages: [...helpRequests, ...chats].reduce(
        (sum, { unreadCount }) => sum + unreadCount,
        0
      ),
      unlistedTips: Math.max(0, tipCount - LISTED_TIP_COUNT),
    },
    isPending: queries.some(({ isPending }) => isPending),
    error: queries.map(({ error }) => error).find(Boolean),
  };
}

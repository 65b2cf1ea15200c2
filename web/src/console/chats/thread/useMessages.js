import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { sendRequest } from '../../../ui/request.js';
import { createId } from '../../api/createId.js';
import { createUrl } from '../../api/queryClient.js';
import { refreshQueries } from '../../api/refreshQueries.js';
import { useStoredState } from '../../components/forms/useStoredState.js';
import { POLLING_OPTIONS } from '../../live/useServerStatus.js';

export const CONVERSATIONS_PATH = '/staff/conversations';

/**
 * Returns a conversation's `query`, and its `outgoingMessages`: replies that the server has not
 * listed yet, each with the `status` of its last attempt ('pending', 'success' or 'error').
 */
export function useMessages(conversationId) {
  const queryKey = [CONVERSATIONS_PATH, conversationId, 'messages'];
  const query = useQuery({ queryKey, ...POLLING_OPTIONS });
  const [replies, setReplies] = useStoredState(`replies:${conversationId}`, []);
  const mutation = useMutation({
    mutationKey: queryKey,
    mutationFn: ({ id, body }) =>
      sendRequest(createUrl(queryKey), { method: 'POST', body: { id, body } }),
    onSettled: () => {
      refreshQueries([CONVERSATIONS_PATH]);
    },
    // Mutations with the same `scope.id` run serially, so replies arrive in the order they were
    // sent.
    scope: { id: conversationId },
  });
  const attempts = useMutationState({ filters: { mutationKey: queryKey } });

  const listedIds = new Set(query.data?.map(({ id }) => id));
  const unlistedReplies = replies.filter(({ id }) => !listedIds.has(id));

  function sendMessage(body) {
    const reply = { id: createId(), body };
    setReplies([...unlistedReplies, reply]);
    mutation.mutate(reply);
  }

  return {
    query,
    outgoingMessages: unlistedReplies.map((reply) => ({
      ...reply,
      status: attempts.findLast(({ variables }) => variables?.id === reply.id)?.status ?? 'error',
    })),
    sendMessage,
    retryMessage: mutation.mutate,
    discardMessage: (message) => setReplies(unlistedReplies.filter(({ id }) => id !== message.id)),
  };
}

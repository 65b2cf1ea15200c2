import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { useMutation } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent } from 'react';

import { sendRequest } from '../../../ui/request.js';
import { createId } from '../../api/createId.js';
import { createUrl, isTransientError, queryClient } from '../../api/queryClient.js';
import { refreshQueries } from '../../api/refreshQueries.js';
import { useStoredState } from '../../components/forms/useStoredState.js';

export const CONVERSATIONS_PATH = '/staff/conversations';

const RETRY_DELAY_MS = 3 * SECOND_MS;
// An instruction such as "walk out now" can be wrong minutes later, so a person then decides.
const RETRY_DURATION_MS = 2 * MINUTE_MS;

const ReplyOutboxContext = createContext(null);

export function getMessagesKey(conversationId) {
  return [CONVERSATIONS_PATH, conversationId, 'messages'];
}

async function postReply({ id, conversationId, body }) {
  const queryKey = getMessagesKey(conversationId);
  const message = await sendRequest(createUrl(queryKey), { method: 'POST', body: { id, body } });
  // A fetch in flight may lack the message.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (messages) =>
    messages?.every((other) => other.id !== id) ? [...messages, message] : messages
  );
  refreshQueries([CONVERSATIONS_PATH]);
}

/** Sends `reply`, and again after each failure, for as long as it is mounted. */
function ReplySender({ reply, onChange, onSent }) {
  const { failureCount, retryUntilMs } = reply;
  const mutation = useMutation({
    mutationFn: postReply,
    onSuccess: onSent,
    onError: (error) =>
      onChange({ failureCount: failureCount + 1, isStopped: !isTransientError(error) }),
  });
  const sendReply = useEffectEvent(() =>
    Date.now() < retryUntilMs ? mutation.mutate(reply) : onChange({ isStopped: true })
  );

  useEffect(() => {
    const timer = setTimeout(() => sendReply(), failureCount > 0 ? RETRY_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [failureCount]);
  return null;
}

function createSendingState() {
  return { failureCount: 0, isStopped: false, retryUntilMs: Date.now() + RETRY_DURATION_MS };
}

/** Returns the oldest reply of each conversation that is not stopped, so that they go in order. */
function selectRepliesToSend(replies) {
  const activeReplies = replies.filter(({ isStopped }) => !isStopped);
  return activeReplies.filter(
    (reply) =>
      reply === activeReplies.find((other) => other.conversationId === reply.conversationId)
  );
}

/** Holds each reply until the server has stored it, on whichever page the dispatcher is by then. */
export function ReplyOutboxProvider({ children }) {
  const [replies, setReplies] = useStoredState('replyOutbox', []);

  function addReply(fields) {
    const reply = { id: createId(), ...fields, ...createSendingState() };
    setReplies((currentReplies) => [...currentReplies, reply]);
  }

  function updateReply(id, changes) {
    setReplies((currentReplies) =>
      currentReplies.map((reply) => (reply.id === id ? { ...reply, ...changes } : reply))
    );
  }

  function removeReply(id) {
    setReplies((currentReplies) => currentReplies.filter((reply) => reply.id !== id));
  }

  function retryReply(id) {
    updateReply(id, createSendingState());
  }

  return (
    <ReplyOutboxContext value={{ replies, addReply, removeReply, retryReply }}>
      {selectRepliesToSend(replies).map((reply) => (
        <ReplySender
          key={reply.id}
          reply={reply}
          onChange={(changes) => updateReply(reply.id, changes)}
          onSent={() => removeReply(reply.id)}
        />
      ))}
      {children}
    </ReplyOutboxContext>
  );
}

/** `addReply` takes `{conversationId, body, path}`, where `path` is the conversation's page. */
export function useReplyOutbox() {
  return use(ReplyOutboxContext);
}

export function hasReplyFailed({ failureCount, isStopped }) {
  return failureCount > 0 || isStopped;
}

/** Returns the name of the stored state that holds a reply while it is typed. */
export function getReplyDraftName(conversationId) {
  return `reply:${conversationId}`;
}

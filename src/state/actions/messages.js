import { SECOND_MS } from '@quadlight/common/time.js';

import { sendFrame } from './connection.js';
import { getConversation, receiveMessage } from './conversations.js';
import { getDeviceApi } from './credentials.js';
import { addToOutbox } from './outbox.js';
import { reportTyping } from './typing.js';
import { postMessage } from '../../api/conversations.js';
import { ApiError } from '../../api/errors.js';
import { messageDraftsAtom } from '../atoms/conversations.js';
import { createSessionAtom, scheduleAction } from '../core/session.js';
import { saveStoredValue } from '../core/storedAtoms.js';

const CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS;

/** The `{resolve, reject}` of each unanswered `message:send` frame, by message id. */
const pendingFramesAtom = createSessionAtom(() => new Map());

export function saveMessageDraft(store, conversationKey, text) {
  reportTyping(store, conversationKey, text.trim() !== '');
  return saveStoredValue(store, messageDraftsAtom, (drafts) => ({
    ...drafts,
    [conversationKey]: text || undefined,
  }));
}

/** Replaces the draft with an outbox entry of `outboxType`, whose `send` calls `sendMessageEntry`. */
export function queueMessage(store, { conversationKey, outboxType, body }) {
  const subject = `messages:${conversationKey}`;
  addToOutbox(store, { type: outboxType, subject, payload: { conversationKey, body } });
  saveMessageDraft(store, conversationKey, '');
}

/** Resolves with whether the server confirmed `message` in time, and rejects if it refused it. */
async function sendBySocket(store, message) {
  if (!sendFrame(store, 'message:send', message)) {
    return false;
  }
  const pendingFrames = store.get(pendingFramesAtom);
  return new Promise((resolve, reject) => {
    pendingFrames.set(message.id, { resolve, reject });
    scheduleAction(store, () => resolve(false), CONFIRMATION_TIMEOUT_MS);
  }).finally(() => pendingFrames.delete(message.id));
}

/** HTTP covers a socket that is blocked or stalled. The id makes the repeat harmless. */
export async function sendMessageEntry(store, { id, payload: { conversationKey, body } }) {
  const conversationId = getConversation(store, conversationKey)?.id;
  if (!conversationId) {
    throw new ApiError({ code: 'unavailable', message: 'conversationKey is not linked to an id' });
  }
  const message = { id, conversationId, body };
  const isConfirmed = await sendBySocket(store, message);
  if (!isConfirmed) {
    await receiveMessage(store, await postMessage(getDeviceApi(store), message));
  }
}

export async function handleMessageFrame(store, message) {
  const pendingFrames = store.get(pendingFramesAtom);
  await receiveMessage(store, message);
  pendingFrames.get(message.id)?.resolve(true);
}

export function handleErrorFrame(store, error) {
  store.get(pendingFramesAtom).get(error.id)?.reject(new ApiError(error));
}

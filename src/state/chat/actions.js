import { SECOND_MS } from '@quadlight/common/time.js';

import { CHAT_KEY, conversationsAtom, messageDraftsAtom, staffTypingAtom } from './atoms.js';
import {
  addFetchedMessages,
  addMessages,
  applyReadReceipt,
  createConversation,
  findReplyToConfirm,
  getFetchCursor,
  isConversationCurrent,
} from './rules.js';
import { fetchMessages, postConversation, postMessage } from '../../api/conversations.js';
import { ApiError } from '../../api/errors.js';
import { sendFrame } from '../connection/actions.js';
import { createScopedAtom, scheduleAction } from '../core/abortScope.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { getDeviceApi } from '../device/credentials.js';
import { HELP_CONVERSATION_KEY } from '../help/atoms.js';
import { addToOutbox, flushOutbox } from '../outbox/actions.js';

const TYPING_REPORT_INTERVAL_MS = 3 * SECOND_MS;
// A console that loses its connection never reports that typing stopped.
export const STAFF_TYPING_TIMEOUT_MS = 10 * SECOND_MS;
const CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS;

// Each map is keyed by conversation key.
const typingExpiryTimersAtom = createScopedAtom(() => new Map());
const typingReportTimesAtom = createScopedAtom(() => new Map());

/** The `{resolve, reject}` of each unanswered `message:send` frame, by message id. */
const pendingFramesAtom = createScopedAtom(() => new Map());

export function getConversation(store, conversationKey) {
  return store.get(conversationsAtom)[conversationKey];
}

function findConversationKey(store, conversationId) {
  const conversations = store.get(conversationsAtom);
  return Object.keys(conversations).find((key) => conversations[key].id === conversationId);
}

/** Ignores an unlinked `conversationId`, because `linkConversation` will fetch all its messages. */
async function updateConversation(store, conversationId, update) {
  const key = findConversationKey(store, conversationId);
  if (key) {
    await saveStoredValue(store, conversationsAtom, (conversations) => ({
      ...conversations,
      [key]: update(conversations[key]),
    }));
  }
}

/** Deletes the phone's copy, so `syncConversations` no longer fetches its messages. */
export function removeConversation(store, conversationId) {
  return saveStoredValue(store, conversationsAtom, (conversations) =>
    Object.fromEntries(Object.entries(conversations).filter(([, { id }]) => id !== conversationId))
  );
}

function sendReadReceipts(store) {
  Object.values(store.get(conversationsAtom))
    .flatMap((conversation) => findReplyToConfirm(conversation) ?? [])
    .forEach((reply) => sendFrame(store, 'read', { messageId: reply.id }));
}

async function fetchMissedMessages(store, conversation) {
  const { id } = conversation;
  try {
    const messages = await fetchMessages(getDeviceApi(store), id, getFetchCursor(conversation));
    await updateConversation(store, id, (storedConversation) =>
      addFetchedMessages(storedConversation, messages)
    );
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error;
    }
    // `requeueHelpMessages` needs the texts of a help request that the server has lost.
    if (findConversationKey(store, id) !== HELP_CONVERSATION_KEY) {
      await removeConversation(store, id);
    }
  }
}

export const syncConversations = createSyncAction(async (store) => {
  const conversations = Object.values(store.get(conversationsAtom));
  await Promise.all(conversations.map((conversation) => fetchMissedMessages(store, conversation)));
  sendReadReceipts(store);
});

/** `chatSummary` is from a sync response. A help request's conversation has none, so it is fetched. */
export function revalidateConversations(store, chatSummary) {
  const conversations = Object.values(store.get(conversationsAtom));
  if (conversations.every((conversation) => isConversationCurrent(conversation, chatSummary))) {
    sendReadReceipts(store);
  } else {
    syncConversations(store);
  }
}

/** Records the server's id for `conversationKey`, fetches its messages and flushes the outbox. */
export async function linkConversation(store, conversationKey, conversationId) {
  if (getConversation(store, conversationKey)?.id === conversationId) {
    return;
  }
  // Frames are routed by id, so an id has one key at a time.
  removeConversation(store, conversationId);
  await saveStoredValue(store, conversationsAtom, (conversations) => ({
    ...conversations,
    [conversationKey]: createConversation(conversationId),
  }));
  syncConversations(store);
  flushOutbox(store);
}

/** Records that the member has seen a conversation up to `sentAt`, and sends the read receipt. */
export function markConversationSeen(store, { conversationId, sentAt }) {
  updateConversation(store, conversationId, (storedConversation) => ({
    ...storedConversation,
    seenUntil: sentAt,
  }));
  // A receipt covers all earlier messages, so it follows the fetch of any that were missed.
  syncConversations(store);
}

function receiveMessage(store, message) {
  const { conversationId, sender } = message;
  receiveTyping(store, { conversationId, sender, on: false });
  return updateConversation(store, conversationId, (storedConversation) =>
    addMessages(storedConversation, [message])
  );
}

export function receiveReadReceipt(store, receipt) {
  const conversation = getConversation(store, findConversationKey(store, receipt.conversationId));
  if (conversation?.messages.some((message) => message.id === receipt.messageId)) {
    updateConversation(store, conversation.id, (storedConversation) =>
      applyReadReceipt(storedConversation, receipt)
    );
  } else {
    syncConversations(store);
  }
}

export function receiveTyping(store, { conversationId, sender, on }) {
  const conversationKey = findConversationKey(store, conversationId);
  if (conversationKey && sender === 'staff') {
    setStaffTyping(store, conversationKey, on);
  }
}

function setStaffTyping(store, conversationKey, isTyping) {
  const expiryTimers = store.get(typingExpiryTimersAtom);
  clearTimeout(expiryTimers.get(conversationKey));
  store.set(staffTypingAtom, (typing) => ({ ...typing, [conversationKey]: isTyping }));
  if (isTyping) {
    const endTyping = () => setStaffTyping(store, conversationKey, false);
    expiryTimers.set(conversationKey, scheduleAction(store, endTyping, STAFF_TYPING_TIMEOUT_MS));
  }
}

/** Tells staff whether the member is typing. It is throttled, so call it on each keystroke. */
function reportTyping(store, conversationKey, isTyping) {
  const conversationId = store.get(conversationsAtom)[conversationKey]?.id;
  const reportTimes = store.get(typingReportTimesAtom);
  const elapsedMs = Date.now() - (reportTimes.get(conversationKey) ?? 0);
  if (conversationId && (!isTyping || elapsedMs >= TYPING_REPORT_INTERVAL_MS)) {
    reportTimes.set(conversationKey, isTyping ? Date.now() : 0);
    sendFrame(store, 'typing', { conversationId, on: isTyping });
  }
}

export function saveMessageDraft(store, conversationKey, text) {
  reportTyping(store, conversationKey, text.trim() !== '');
  return saveStoredValue(store, messageDraftsAtom, (drafts) => ({
    ...drafts,
    [conversationKey]: text || undefined,
  }));
}

export function addMessageEntry(store, { conversationKey, outboxType, body }) {
  const subject = `messages:${conversationKey}`;
  addToOutbox(store, { type: outboxType, subject, payload: { conversationKey, body } });
}

/** Clears the draft and queues an entry of `outboxType`, whose `send` calls `sendMessageEntry`. */
export function queueMessage(store, message) {
  addMessageEntry(store, message);
  saveMessageDraft(store, message.conversationKey, '');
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

/** Sends by socket, and by HTTP if that is not confirmed. The server stores each `id` once. */
export async function sendMessageEntry(store, entry, conversationId) {
  const message = { id: entry.id, conversationId, body: entry.payload.body };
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

/** Resolves with the id of the chat's conversation. */
async function linkChat(store) {
  const { id } = await postConversation(getDeviceApi(store));
  await linkConversation(store, CHAT_KEY, id);
  return id;
}

/** Opens or resumes the device's chat, and fetches the messages that the phone lacks. */
export const resumeChat = createSyncAction(async (store) => {
  await linkChat(store);
  await syncConversations(store);
});

export async function sendChatEntry(store, entry) {
  const conversationId = getConversation(store, CHAT_KEY)?.id ?? (await linkChat(store));
  await sendMessageEntry(store, entry, conversationId);
}

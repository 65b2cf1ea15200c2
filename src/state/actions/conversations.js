import { sendFrame } from './connection.js';
import { getDeviceApi } from './credentials.js';
import { flushOutbox } from './outbox.js';
import { setStaffTyping } from './typing.js';
import { fetchMessages } from '../../api/conversations.js';
import { conversationsAtom } from '../atoms/conversations.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';
import {
  addFetchedMessages,
  addMessages,
  applyReadReceipt,
  createConversation,
  findReplyToConfirm,
  getFetchCursor,
} from '../rules/conversations.js';

export function getConversation(store, conversationKey) {
  return store.get(conversationsAtom)[conversationKey];
}

function findConversationKey(store, conversationId) {
  const conversations = store.get(conversationsAtom);
  return Object.keys(conversations).find((key) => conversations[key].id === conversationId);
}

/** Ignores an id that is not linked: linking it fetches the whole conversation. */
async function updateConversation(store, conversationId, update) {
  const key = findConversationKey(store, conversationId);
  if (key) {
    await saveStoredValue(store, conversationsAtom, (conversations) => ({
      ...conversations,
      [key]: update(conversations[key]),
    }));
  }
}

/** Deletes the phone's copy, which also stops its refetching. */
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
    await updateConversation(store, id, (current) => addFetchedMessages(current, messages));
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error;
    }
    await removeConversation(store, id);
  }
}

export const syncConversations = createSyncAction(async (store) => {
  const conversations = Object.values(store.get(conversationsAtom));
  await Promise.all(conversations.map((conversation) => fetchMissedMessages(store, conversation)));
  sendReadReceipts(store);
});

/** Records the server's id for `conversationKey`, fetches its messages and sends those that wait. */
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

/** Records that the member has seen a conversation up to the given message, and tells the server. */
export function markConversationSeen(store, { conversationId, sentAt }) {
  updateConversation(store, conversationId, (current) => ({ ...current, seenUntil: sentAt }));
  // A receipt covers all earlier messages, so it follows the fetch of any that were missed.
  syncConversations(store);
}

export function receiveMessage(store, message) {
  const { conversationId, sender } = message;
  receiveTyping(store, { conversationId, sender, on: false });
  return updateConversation(store, conversationId, (current) => addMessages(current, [message]));
}

export function receiveReadReceipt(store, receipt) {
  const conversation = getConversation(store, findConversationKey(store, receipt.conversationId));
  if (conversation?.messages.some((message) => message.id === receipt.messageId)) {
    updateConversation(store, conversation.id, (current) => applyReadReceipt(current, receipt));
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

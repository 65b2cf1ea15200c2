import { getElapsedMs, HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';

// The server's times are ISO 8601 strings in UTC, so they compare as text.
const STORED_MESSAGE_MAX_COUNT = 2000;
const GROUP_MAX_GAP_MS = 5 * MINUTE_MS;
const SECTION_MAX_GAP_MS = HOUR_MS;

export function createConversation(id) {
  return { id, messages: [], fetchedUntil: null, seenUntil: null };
}

/** The id breaks a tie, so that the order does not depend on the order of arrival. */
function compareMessages(first, second) {
  return `${first.sentAt} ${first.id}` < `${second.sentAt} ${second.id}` ? -1 : 1;
}

/** Leaves `fetchedUntil` as it is, because messages before `newMessages` may have been missed. */
export function addMessages(conversation, newMessages) {
  const messagesById = new Map(conversation.messages.map((message) => [message.id, message]));
  for (const message of newMessages) {
    // Only `readAt` ever changes, and an outdated copy must not reset it to null.
    if (!messagesById.get(message.id)?.readAt) {
      messagesById.set(message.id, message);
    }
  }
  const messages = [...messagesById.values()].sort(compareMessages);
  return { ...conversation, messages: messages.slice(-STORED_MESSAGE_MAX_COUNT) };
}

/** `fetchedMessages` is the response to a request from `getFetchCursor(conversation)`. */
export function addFetchedMessages(conversation, fetchedMessages) {
  const fetchedUntil = fetchedMessages.at(-1)?.sentAt ?? conversation.fetchedUntil;
  return { ...addMessages(conversation, fetchedMessages), fetchedUntil };
}

/** Returns the `since` that covers every missed message and missed read receipt, or null. */
export function getFetchCursor({ messages, fetchedUntil }) {
  if (fetchedUntil === null) {
    return null;
  }
  const firstUnread = messages.find((message) => !message.readAt && message.sentAt < fetchedUntil);
  return firstUnread?.sentAt ?? fetchedUntil;
}

/** Tells whether the server's `summary`, which may be null, shows no missed message or receipt. */
export function isConversationCurrent({ id, messages, fetchedUntil }, summary) {
  return (
    id === summary?.id &&
    getElapsedMs(fetchedUntil ?? 0, summary.lastMessageAt ?? 0) === 0 &&
    messages.filter((message) => !message.readAt).length === summary.unreadCount
  );
}

/** Marks the other side's messages as read by `reader`, up to the one with `messageId`. */
export function applyReadReceipt(conversation, { messageId, reader, readAt }) {
  const lastIndex = conversation.messages.findIndex((message) => message.id === messageId);
  const messages = conversation.messages.map((message, index) => {
    const isNewlyRead = index <= lastIndex && message.sender !== reader && !message.readAt;
    return isNewlyRead ? { ...message, readAt } : message;
  });
  return { ...conversation, messages };
}

/** Returns the staff messages for which the server has no read receipt. */
function listUnconfirmedReplies({ messages }) {
  return messages.filter((message) => message.sender === 'staff' && !message.readAt);
}

function isSeen({ seenUntil }, message) {
  return seenUntil !== null && message.sentAt <= seenUntil;
}

export function listUnreadReplies(conversation) {
  return listUnconfirmedReplies(conversation).filter((message) => !isSeen(conversation, message));
}

/** Returns the last staff message that the member has seen and that has no `readAt` yet. */
export function findReplyToConfirm(conversation) {
  return listUnconfirmedReplies(conversation).findLast((message) => isSeen(conversation, message));
}

function toStoredRow({ id, sender, body, sentAt, readAt }) {
  const deliveryStatus = readAt ? 'read' : 'sent';
  return {
    id,
    sender,
    body,
    time: sentAt,
    status: sender === 'user' ? deliveryStatus : 'received',
  };
}

function toUnsentRow({ id, payload, createdAt, refusal }, pendingStatus) {
  const status = refusal ? 'failed' : pendingStatus;
  return { id, sender: 'user', body: payload.body, time: createdAt, status, refusal };
}

function getGapMs(row, nextRow) {
  return row && nextRow ? getElapsedMs(row.time, nextRow.time) : Infinity;
}

/**
 * Returns a thread's rows, oldest first: the stored `messages`, then the unsent outbox `entries`.
 * A row with `isSectionStart` shows the date. One with `isGroupEnd` shows the caption for the
 * consecutive rows of its status.
 */
export function createMessageRows(messages, entries, isRateLimited = false) {
  // A message whose confirmation was lost can be fetched while its entry is still in the outbox.
  const storedIds = new Set(messages.map((message) => message.id));
  const unsentEntries = entries.filter((entry) => !storedIds.has(entry.id));
  const pendingStatus = isRateLimited ? 'rateLimited' : 'sending';
  const rows = [
    ...messages.map(toStoredRow),
    ...unsentEntries.map((entry) => toUnsentRow(entry, pendingStatus)),
  ];

  return rows.map((row, index) => {
    const nextRow = rows[index + 1];
    return {
      ...row,
      isSectionStart: getGapMs(rows[index - 1], row) > SECTION_MAX_GAP_MS,
      isGroupEnd: getGapMs(row, nextRow) > GROUP_MAX_GAP_MS || nextRow.status !== row.status,
    };
  });
}

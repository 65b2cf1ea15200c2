// `relatedMessages` are the stored messages that share a key with a message or its references,
// newest first.

function isSameMessage(first, second) {
  return first.key === second.key && first.sentAt?.getTime() === second.sentAt?.getTime();
}

/**
 * A fire alarm panel can reuse one identifier for every alarm, so a duplicate must have the same
 * `sentAt` too.
 */
export function isDuplicate(message, relatedMessages) {
  return relatedMessages.some((related) => isSameMessage(related, message));
}

/** Detects a `message` that arrives after a later one of its thread. */
export function isSuperseded(message, { relatedMessages, previousMessage }) {
  const isReferenced = relatedMessages.some(
    (related) => related.referenceKeys.includes(message.key) && related.sentAt >= message.sentAt
  );
  if (isReferenced || !previousMessage) {
    return isReferenced;
  }
  // A message that references `previousMessage` follows it, even if its `sentAt` is earlier.
  const isSuccessor = message.references.some(({ key }) => key === previousMessage.key);
  return !isSuccessor && message.sentAt < previousMessage.sentAt;
}

function resolveReference(reference, relatedMessages) {
  return (
    relatedMessages.find((related) => isSameMessage(related, reference)) ??
    relatedMessages.find((related) => related.key === reference.key) ??
    // Two updates that reference the same original share a thread, even if the original never
    // arrived.
    relatedMessages.find((related) => related.referenceKeys.includes(reference.key))
  );
}

/**
 * Returns the ids of the threads that a message continues. `msgType` 'Alert' always starts a new
 * thread.
 */
export function listReferencedThreadIds({ msgType, references }, relatedMessages) {
  if (msgType === 'Alert') {
    return [];
  }
  const threadIds = references.flatMap(
    (reference) => resolveReference(reference, relatedMessages)?.threadId ?? []
  );
  return [...new Set(threadIds)];
}

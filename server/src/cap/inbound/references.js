// `relatedMessages` are the held messages that share a key with a message or its references,
// newest first.

function isSameMessage(first, second) {
  return first.key === second.key && first.sentAt?.getTime() === second.sentAt?.getTime();
}

/** A panel can reuse one identifier for every alarm, so a duplicate has the same `sent` too. */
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
  // A reference proves the order, even if the sender's clock went back in between.
  const isSuccessor = message.references.some(({ key }) => key === previousMessage.key);
  return !isSuccessor && message.sentAt < previousMessage.sentAt;
}

function resolveReference(reference, relatedMessages) {
  return (
    relatedMessages.find((related) => isSameMessage(related, reference)) ??
    relatedMessages.find((related) => related.key === reference.key) ??
    // Two updates of an original that never arrived still belong together.
    relatedMessages.find((related) => related.referenceKeys.includes(reference.key))
  );
}

/** Returns the ids of the threads that `message` continues. An Alert always starts its own. */
export function listReferencedThreadIds({ msgType, references }, relatedMessages) {
  if (msgType === 'Alert') {
    return [];
  }
  const threadIds = references.flatMap(
    (reference) => resolveReference(reference, relatedMessages)?.threadId ?? []
  );
  return [...new Set(threadIds)];
}

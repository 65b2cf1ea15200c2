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

function resolveReference(reference, relatedMessages) {
  return (
    relatedMessages.find((related) => isSameMessage(related, reference)) ??
    relatedMessages.find((related) => related.key === reference.key) ??
    // Two updates that reference the same original share a thread, even if the original never
    // arrived.
    relatedMessages.find((related) => related.referenceKeys.includes(reference.key))
  );
}

/** Returns the ids of the threads that `message` references, or that already reference it. */
export function listThreadIds(message, relatedMessages) {
  const predecessors = message.references.flatMap(
    (reference) => resolveReference(reference, relatedMessages) ?? []
  );
  const successors = relatedMessages.filter(
    (related) => related.referenceKeys.includes(message.key) && related.sentAt >= message.sentAt
  );
  return [...new Set([...predecessors, ...successors].map(({ threadId }) => threadId))];
}

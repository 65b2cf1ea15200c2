// Replays the messages of a thread in the order in which they were sent, so that the result for a
// campus does not depend on the order in which they arrived.
import { isClosingKind } from '@quadlight/common/alerts.js';

import { createClosingText } from './closingText.js';
import { pickFields } from '../../infrastructure/database/rows.js';
import { compareSeverities } from '../severities.js';

const INHERITED_FIELDS = ['title', 'body', 'translations', 'severity', 'expiresAt'];

/**
 * Returns a Map from each of `messages` to `{timeMs, depth}`. A message that is dated no later than
 * one that it references takes that one's `timeMs` and a greater `depth`, so that it follows it.
 */
function getPositionsByMessage(messages) {
  // A sender can reuse an identifier, and a reference then means its first message.
  const newestFirst = messages.toSorted((first, second) => second.sentAt - first.sentAt);
  const messagesByKey = new Map(newestFirst.map((message) => [message.key, message]));
  const positions = new Map();

  function getPosition(message) {
    if (!positions.has(message)) {
      // Setting this first ends the recursion in a cycle of references.
      positions.set(message, { timeMs: message.sentAt.getTime(), depth: 0 });
      for (const referenced of message.referenceKeys.flatMap(
        (key) => messagesByKey.get(key) ?? []
      )) {
        const { timeMs, depth } = getPosition(referenced);
        const position = positions.get(message);
        if (timeMs > position.timeMs || (timeMs === position.timeMs && depth >= position.depth)) {
          positions.set(message, { timeMs, depth: depth + 1 });
        }
      }
    }
    return positions.get(message);
  }

  messages.forEach(getPosition);
  return positions;
}

function isThreadClosing({ kind, hasArea }) {
  return isClosingKind(kind) && !hasArea;
}

/**
 * Sorts oldest first. Of simultaneous messages, one that continues a warning overrides one that ends
 * it in an overlapping area, and one that ends the whole thread overrides both.
 */
function sortMessages(messages) {
  const positions = getPositionsByMessage(messages);
  return messages.toSorted(
    (first, second) =>
      positions.get(first).timeMs - positions.get(second).timeMs ||
      Number(isThreadClosing(first)) - Number(isThreadClosing(second)) ||
      positions.get(first).depth - positions.get(second).depth ||
      Number(isClosingKind(second.kind)) - Number(isClosingKind(first.kind)) ||
      Number(first.hasArea) - Number(second.hasArea) ||
      compareSeverities(first.severity, second.severity) ||
      first.sequenceNumber - second.sequenceNumber
  );
}

/** Without an area, a message closes every campus of its thread, or updates those still warned. */
function listAffectedCampusIds(message, messagesByCampusId) {
  const threadCampusIds = [...messagesByCampusId.keys()];
  if (message.hasArea || threadCampusIds.length === 0) {
    return message.campusIds;
  }
  const warnedIds = threadCampusIds.filter((id) => !isClosingKind(messagesByCampusId.get(id).kind));
  return isClosingKind(message.kind) || warnedIds.length === 0 ? threadCampusIds : warnedIds;
}

function toWarning(message, earlierWarnings) {
  return { ...message, kind: earlierWarnings.length === 0 ? 'alert' : 'update' };
}

function toClosing(message, warnings) {
  const closing = { ...message, kind: message.kind === 'cancel' ? 'cancel' : 'allClear' };
  return { ...closing, ...createClosingText(closing, warnings), severity: 'info', expiresAt: null };
}

/**
 * Returns a Map from each campus id of a thread to the latest of its stored `messages` that applies
 * to that campus. Each has the `kind` and text of its draft, and its `index` in the thread.
 */
export function getLatestMessagesByCampusId(messages) {
  const messagesByCampusId = new Map();
  const warnings = [];

  for (const [index, storedMessage] of sortMessages(messages).entries()) {
    const textSource = storedMessage.title ? storedMessage : warnings.at(-1);
    const campusIds = listAffectedCampusIds(storedMessage, messagesByCampusId);
    if (!textSource || campusIds.length === 0) {
      continue;
    }
    const message = { ...storedMessage, ...pickFields(textSource, INHERITED_FIELDS), index };
    if (!isClosingKind(message.kind)) {
      const warning = toWarning(message, warnings);
      warnings.push(warning);
      campusIds.forEach((id) => messagesByCampusId.set(id, warning));
    }
    const clearedIds = isClosingKind(message.kind) ? campusIds : message.clearedCampusIds;
    if (clearedIds.length > 0) {
      const closing = toClosing(message, warnings);
      clearedIds.forEach((id) => messagesByCampusId.set(id, closing));
    }
  }
  return messagesByCampusId;
}

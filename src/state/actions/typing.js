import { SECOND_MS } from '@quadlight/common/time.js';

import { sendFrame } from './connection.js';
import { conversationsAtom, staffTypingAtom } from '../atoms/conversations.js';
import { createSessionAtom, scheduleAction } from '../core/session.js';

const REPORT_INTERVAL_MS = 3 * SECOND_MS;
// A console that loses its connection never reports that typing stopped.
export const STAFF_TYPING_TIMEOUT_MS = 10 * SECOND_MS;

// Each map is keyed by conversation key.
const expiryTimersAtom = createSessionAtom(() => new Map());
const reportTimesAtom = createSessionAtom(() => new Map());

export function setStaffTyping(store, conversationKey, isTyping) {
  const expiryTimers = store.get(expiryTimersAtom);
  clearTimeout(expiryTimers.get(conversationKey));
  store.set(staffTypingAtom, (typing) => ({ ...typing, [conversationKey]: isTyping }));
  if (isTyping) {
    const endTyping = () => setStaffTyping(store, conversationKey, false);
    expiryTimers.set(conversationKey, scheduleAction(store, endTyping, STAFF_TYPING_TIMEOUT_MS));
  }
}

/** Tells staff whether the member is typing. It is throttled, so call it on each keystroke. */
export function reportTyping(store, conversationKey, isTyping) {
  const conversationId = store.get(conversationsAtom)[conversationKey]?.id;
  const reportTimes = store.get(reportTimesAtom);
  const elapsedMs = Date.now() - (reportTimes.get(conversationKey) ?? 0);
  if (conversationId && (!isTyping || elapsedMs >= REPORT_INTERVAL_MS)) {
    reportTimes.set(conversationKey, isTyping ? Date.now() : 0);
    sendFrame(store, 'typing', { conversationId, on: isTyping });
  }
}

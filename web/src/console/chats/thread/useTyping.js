import { SECOND_MS } from '@quadlight/common/time.js';
import { useRef, useState } from 'react';

import { useSocket, useSocketEvent } from '../../live/SocketProvider.jsx';

const REPEAT_INTERVAL_MS = 3 * SECOND_MS;
const IDLE_TIMEOUT_MS = 4 * SECOND_MS;
// The indicator times out, because a disconnected phone never sends `typing` with `on: false`.
const INDICATOR_TIMEOUT_MS = 10 * SECOND_MS;

export function useIsMemberTyping(conversationId) {
  const [isTyping, setIsTyping] = useState(false);
  const timerRef = useRef(null);

  function handleEvent(event) {
    if (event.conversationId === conversationId && event.sender === 'user') {
      setIsTyping(event.on === true);
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => setIsTyping(false), INDICATOR_TIMEOUT_MS);
    }
  }

  useSocketEvent('typing', handleEvent);
  useSocketEvent('message:new', handleEvent);
  return isTyping;
}

/** Returns `reportTyping(isTyping)`, to call on each change of the reply. */
export function useTypingReporter(conversationId) {
  const { sendFrame } = useSocket();
  const reportedAtRef = useRef(0);
  const timerRef = useRef(null);

  function reportIdle() {
    reportedAtRef.current = 0;
    sendFrame('typing', { conversationId, on: false });
  }

  return function reportTyping(isTyping) {
    clearTimeout(timerRef.current);
    if (!isTyping) {
      reportIdle();
      return;
    }
    timerRef.current = setTimeout(reportIdle, IDLE_TIMEOUT_MS);
    if (Date.now() - reportedAtRef.current >= REPEAT_INTERVAL_MS) {
      reportedAtRef.current = Date.now();
      sendFrame('typing', { conversationId, on: true });
    }
  };
}

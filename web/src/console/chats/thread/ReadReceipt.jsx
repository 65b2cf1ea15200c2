import { useEffect, useRef } from 'react';

import { useIsOnScreen } from './useIsOnScreen.js';
import { useSocket } from '../../live/SocketProvider.jsx';

/**
 * Goes at the end of a thread's first unread message, and marks it as read once that end is on
 * screen. Later messages wait their turn, because a `read` frame covers every earlier one.
 */
export function ReadReceipt({ messageId, messageCount, logRef }) {
  const { connectionState, sendFrame } = useSocket();
  const endRef = useRef(null);
  const isOnScreen = useIsOnScreen(endRef, 1);

  // Later messages can push this one above the log's visible part.
  useEffect(() => {
    const messageTop = endRef.current.closest('article').getBoundingClientRect().top;
    const logTop = logRef.current.getBoundingClientRect().top;
    if (messageTop < logTop) {
      logRef.current.scrollBy({ top: messageTop - logTop });
    }
  }, [logRef, messageCount]);

  useEffect(() => {
    if (isOnScreen && connectionState === 'connected') {
      sendFrame('read', { messageId });
    }
  }, [messageId, isOnScreen, connectionState, sendFrame]);

  return <span ref={endRef} />;
}

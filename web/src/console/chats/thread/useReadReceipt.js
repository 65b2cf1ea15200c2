import { useEffect, useSyncExternalStore } from 'react';

import { useSocket } from '../../live/SocketProvider.jsx';

function subscribeToVisibility(listener) {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

/** Marks the member's `messages` as read, but only while this tab is visible. */
export function useReadReceipt(messages = []) {
  const { connectionState, sendFrame } = useSocket();
  const isVisible = useSyncExternalStore(
    subscribeToVisibility,
    () => document.visibilityState === 'visible'
  );
  const messageId = messages.findLast(({ sender, readAt }) => sender === 'user' && !readAt)?.id;

  useEffect(() => {
    if (messageId && isVisible && connectionState === 'connected') {
      sendFrame('read', { messageId });
    }
  }, [messageId, isVisible, connectionState, sendFrame]);
}

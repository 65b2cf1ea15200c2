import { useEffect, useState, useSyncExternalStore } from 'react';

import { useSocket } from '../../live/SocketProvider.jsx';

const MIN_VISIBLE_RATIO = 0.5;

function subscribeToVisibility(listener) {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

function useIsInViewport(elementRef) {
  const [isInViewport, setIsInViewport] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setIsInViewport(entries.at(-1).intersectionRatio >= MIN_VISIBLE_RATIO),
      { threshold: MIN_VISIBLE_RATIO }
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);
  return isInViewport;
}

/** While a dialog or the drawer is open, MUI sets `aria-hidden` on everything behind it. */
function useIsBehindModal(elementRef) {
  const [isBehindModal, setIsBehindModal] = useState(false);
  useEffect(() => {
    const element = elementRef.current;
    const observer = new MutationObserver(() =>
      setIsBehindModal(element.closest('[aria-hidden="true"]') !== null)
    );
    observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
    return () => observer.disconnect();
  }, [elementRef]);
  return isBehindModal;
}

/** Marks the member's `messages` as read, but only while the element of `logRef` is on screen. */
export function useReadReceipt(logRef, messages = []) {
  const { connectionState, sendFrame } = useSocket();
  const isInViewport = useIsInViewport(logRef);
  const isBehindModal = useIsBehindModal(logRef);
  const isTabVisible = useSyncExternalStore(
    subscribeToVisibility,
    () => document.visibilityState === 'visible'
  );
  const isVisible = isTabVisible && isInViewport && !isBehindModal;
  const messageId = messages.findLast(({ sender, readAt }) => sender === 'user' && !readAt)?.id;

  useEffect(() => {
    if (messageId && isVisible && connectionState === 'connected') {
      sendFrame('read', { messageId });
    }
  }, [messageId, isVisible, connectionState, sendFrame]);
}

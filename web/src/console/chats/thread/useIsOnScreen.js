import { useEffect, useState, useSyncExternalStore } from 'react';

function subscribeToVisibility(listener) {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

function useIsInViewport(elementRef, minVisibleRatio) {
  const [isInViewport, setIsInViewport] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setIsInViewport(entries.at(-1).intersectionRatio >= minVisibleRatio),
      { threshold: minVisibleRatio }
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef, minVisibleRatio]);
  return isInViewport;
}

/** While a dialog or the drawer is open, MUI sets `aria-hidden` on everything behind it. */
function useIsBehindModal(elementRef) {
  const [isBehindModal, setIsBehindModal] = useState(false);
  useEffect(() => {
    const element = elementRef.current;
    const updateState = () => setIsBehindModal(element.closest('[aria-hidden="true"]') !== null);
    const observer = new MutationObserver(updateState);
    updateState();
    observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
    return () => observer.disconnect();
  }, [elementRef]);
  return isBehindModal;
}

/** Tells whether a person can see at least `minVisibleRatio` of the element of `elementRef`. */
export function useIsOnScreen(elementRef, minVisibleRatio) {
  const isInViewport = useIsInViewport(elementRef, minVisibleRatio);
  const isBehindModal = useIsBehindModal(elementRef);
  const isTabVisible = useSyncExternalStore(
    subscribeToVisibility,
    () => document.visibilityState === 'visible'
  );
  return isTabVisible && isInViewport && !isBehindModal;
}

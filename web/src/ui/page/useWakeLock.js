import { useEffect } from 'react';

/** Keeps the screen on while `isEnabled`, because a locked phone suspends the page. */
export function useWakeLock(isEnabled) {
  useEffect(() => {
    if (!isEnabled || !navigator.wakeLock) {
      return undefined;
    }
    let lockPromise;
    // The browser releases the lock of a hidden page, and refuses one on a low battery.
    function requestLock() {
      lockPromise = navigator.wakeLock.request('screen').catch(() => null);
    }
    requestLock();
    document.addEventListener('visibilitychange', requestLock);
    return () => {
      document.removeEventListener('visibilitychange', requestLock);
      lockPromise.then((lock) => lock?.release());
    };
  }, [isEnabled]);
}

import { getClockOffsetMs, toServerTimeMs } from '@quadlight/common/serverClock.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { useSyncExternalStore } from 'react';

const tickListeners = new Set();
let tickTimer = null;
let clockOffsetMs = 0;

export function recordServerTime(serverTime) {
  clockOffsetMs = getClockOffsetMs(serverTime, Date.now());
}

/** Returns the server's clock in epoch milliseconds, so that a wrong local clock alters no age. */
export function getServerNow() {
  return toServerTimeMs(Date.now(), clockOffsetMs);
}

// All subscribers share one timer, so that React updates every elapsed time in one render.
function subscribeToClock(listener) {
  tickListeners.add(listener);
  tickTimer ??= setInterval(
    () => tickListeners.forEach((notifyListener) => notifyListener()),
    SECOND_MS
  );
  return () => tickListeners.delete(listener);
}

/** Returns `selectValue(serverNow)`, a primitive, and renders again only when it changes. */
export function useClockValue(selectValue) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(getServerNow()));
}

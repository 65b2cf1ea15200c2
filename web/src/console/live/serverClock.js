import { toEpochMs } from '@quadlight/common/time.js';

let clockOffsetMs = 0;

export function recordServerTime(serverTime) {
  clockOffsetMs = toEpochMs(serverTime) - Date.now();
}

/** Returns the server's clock in epoch milliseconds, so that a wrong local clock alters no age. */
export function getServerNow() {
  return Date.now() + clockOffsetMs;
}

// A phone's or a browser's clock can be wrong, so a time from the server is never compared with a
// local time directly. `clockOffsetMs` is the server's clock minus the local one.
import { addDuration, getElapsedMs, toEpochMs } from './time.js';

/** Returns the offset, given the `serverTime` of a response and the local time `receivedAt`. */
export function getClockOffsetMs(serverTime, receivedAt) {
  return getElapsedMs(receivedAt, serverTime);
}

export function toServerTimeMs(localTime, clockOffsetMs) {
  return toEpochMs(localTime) + clockOffsetMs;
}

/** Returns how long ago `serverTime` was at `localTime`. A future time gives a negative result. */
export function getServerTimeAgeMs(serverTime, localTime, clockOffsetMs) {
  return getElapsedMs(serverTime, toServerTimeMs(localTime, clockOffsetMs));
}

/**
 * Converts `phoneTime` to the server's clock, given the phone's time `sentAt` of a request that
 * arrived at `now`. The result is between the epoch and `now`.
 */
export function correctPhoneTime(phoneTime, { sentAt, now }) {
  const ageMs = getElapsedMs(phoneTime, sentAt ?? now);
  return addDuration(now, -Math.min(Math.max(0, ageMs), toEpochMs(now)));
}

import { getWalkingDurationMs } from '@quadlight/common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';

/** Returns minutes and seconds, such as "3:07". A negative `durationMs` gives "0:00". */
export function formatDuration(durationMs) {
  const clampedMs = Math.max(durationMs, 0);
  const secondCount = Math.floor((clampedMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(clampedMs / MINUTE_MS)}:${String(secondCount).padStart(2, '0')}`;
}

/** Rounds up, as the watcher's page does. */
export function getWalkingMinuteCount(distanceM) {
  return Math.max(1, Math.ceil(getWalkingDurationMs(distanceM) / MINUTE_MS));
}

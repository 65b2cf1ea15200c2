import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';

/** Rounds `durationMs` down to its largest unit, whose symbol English and Spanish share. */
export function formatDuration(durationMs) {
  const countUnits = (unitMs) => Math.max(0, Math.floor(durationMs / unitMs));
  if (durationMs < MINUTE_MS) {
    return `${countUnits(SECOND_MS)} s`;
  }
  if (durationMs < 2 * HOUR_MS) {
    return `${countUnits(MINUTE_MS)} min`;
  }
  return durationMs < 2 * DAY_MS ? `${countUnits(HOUR_MS)} h` : `${countUnits(DAY_MS)} d`;
}

/** Returns a timer's text, such as "3:07". A negative `durationMs` gives "0:00". */
export function formatMinutesAndSeconds(durationMs) {
  const clampedMs = Math.max(durationMs, 0);
  const secondCount = Math.floor((clampedMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(clampedMs / MINUTE_MS)}:${String(secondCount).padStart(2, '0')}`;
}

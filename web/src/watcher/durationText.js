import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';

/** Rounds `durationMs` down, in unit symbols that English and Spanish share. */
export function formatDuration(durationMs) {
  if (durationMs < MINUTE_MS) {
    return `${Math.floor(durationMs / SECOND_MS)} s`;
  }
  const minuteText = `${Math.floor((durationMs % HOUR_MS) / MINUTE_MS)} min`;
  return durationMs < HOUR_MS ? minuteText : `${Math.floor(durationMs / HOUR_MS)} h ${minuteText}`;
}

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';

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

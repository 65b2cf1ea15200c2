import { formatMinutesAndSeconds } from '@quadlight/common/durationFormat.js';
import { HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';

export function describePlace(activity, { label }, t) {
  if (activity === 'car') {
    return label ? t('parkingSpot.near', { label }) : t('parkingSpot.unnamed');
  }
  return label ?? t('safetyTimer.place.pin');
}

/** Returns "45 min" or "2 hours". */
export function formatTimerDuration(durationMs, t) {
  return durationMs > 0 && durationMs % HOUR_MS === 0
    ? t('safetyTimer.hours', { count: durationMs / HOUR_MS })
    : t('safetyTimer.minutes', { minuteCount: Math.floor(durationMs / MINUTE_MS) });
}

/** Returns "7:24" or "1:07:24". */
export function formatCountdown(remainingMs) {
  const hourCount = Math.floor(remainingMs / HOUR_MS);
  const text = formatMinutesAndSeconds(remainingMs % HOUR_MS);
  return hourCount > 0 ? `${hourCount}:${text.padStart(5, '0')}` : text;
}

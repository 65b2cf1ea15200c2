import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { formatCoordinates, isAccurateFix } from '@quadlight/common/geometry.js';
import { createLocationPageUrl } from '@quadlight/common/mapLinks.js';
import { describeProximity } from '@quadlight/common/proximity.js';
import { getElapsedMs, MINUTE_MS } from '@quadlight/common/time.js';

import { formatAge, formatTime } from './timeFormat.js';

/** Returns "Low accuracy: within about 490 ft", or null for an accurate `position`. */
export function describeLowAccuracy(position, locale, t) {
  if (isAccurateFix(position)) {
    return null;
  }
  return position.accuracyM > 0
    ? t('positionMessage.lowAccuracy', { distance: formatDistance(position.accuracyM, locale) })
    : t('positionMessage.unknownAccuracy');
}

/**
 * Returns the lines of a message that tell where `position`, a fix, is. `proximity` is the result
 * of `getProximity` for it, or null.
 */
export function formatPositionMessage({ position, proximity, serverUrl, now, locale }, t) {
  const time = formatTime(position.recordedAt, locale);
  const isOld = getElapsedMs(position.recordedAt, now) > MINUTE_MS;
  const lines = [
    isOld
      ? t('positionMessage.lastKnown', { time, age: formatAge(position.recordedAt, now, t) })
      : t('positionMessage.current', { time }),
    proximity && describeProximity(proximity, { language: locale.split('-')[0] }),
    formatCoordinates(position),
    describeLowAccuracy(position, locale, t),
    createLocationPageUrl(serverUrl, position),
  ];
  return lines.filter(Boolean).join('\n');
}

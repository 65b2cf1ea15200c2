import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { getRemainingDistanceM } from '@quadlight/common/footprints.js';
import { getWalkingMinuteCount } from '@quadlight/common/geometry.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { usablePositionAtom } from '../../../state/position/selectors.js';
import { localeAtom } from '../../../state/profile/selectors.js';
import { Text } from '../Text.js';

const MAX_WALK_MINUTES = 60;

function describeDistance(distanceM, locale, t) {
  if (distanceM === 0) {
    return t('map.here');
  }
  const distance = formatDistance(distanceM, locale);
  const minuteCount = getWalkingMinuteCount(distanceM);
  return minuteCount > MAX_WALK_MINUTES
    ? t('map.distance', { distance })
    : t('map.walkingDistance', { distance, minuteCount });
}

/** "260 ft away · 2 min walk", or nothing while the phone's position is unknown. */
export function WalkingDistance({ destination }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const position = useAtomValue(usablePositionAtom);

  if (!position) {
    return null;
  }
  const distanceM = getRemainingDistanceM(position, destination);
  return (
    <Text variant="bodyMedium" color="secondaryText">
      {describeDistance(distanceM, locale, t)}
    </Text>
  );
}

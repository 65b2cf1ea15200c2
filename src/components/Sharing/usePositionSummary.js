import { formatCoordinates } from '@quadlight/common/geometry.js';
import { describeProximity } from '@quadlight/common/proximity.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { knownProximityAtom } from '../../state/position/selectors.js';
import { localeAtom } from '../../state/profile/selectors.js';
import { describeLowAccuracy } from '../../text/positionMessage.js';
import { formatAge } from '../../text/timeFormat.js';
import { useCurrentPosition } from '../hooks/useCurrentPosition.js';
import { useNow } from '../hooks/useNow.js';

const MISSING_POSITION_TITLE_KEYS = {
  denied: 'location.denied',
  locating: 'location.locating',
  stale: 'location.unavailable',
};

/** Returns `useCurrentPosition()` with its localized `title`, `coordinates` and `warnings`. */
export function usePositionSummary() {
  const { t, i18n } = useTranslation();
  const { status, position } = useCurrentPosition();
  const proximity = useAtomValue(knownProximityAtom);
  const locale = useAtomValue(localeAtom);
  const now = useNow();

  if (!position) {
    return { status, position, title: t(MISSING_POSITION_TITLE_KEYS[status]) };
  }
  const age = formatAge(position.recordedAt, now, t);
  return {
    status,
    position,
    title: proximity
      ? describeProximity(proximity, { language: i18n.language })
      : t('location.approximate'),
    coordinates: formatCoordinates(position),
    warnings: [
      status !== 'fresh' && t('shares.lastKnown', { age }),
      describeLowAccuracy(position, locale, t),
    ].filter(Boolean),
  };
}

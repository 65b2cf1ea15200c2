import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { getRemainingDistanceM } from '@quadlight/common/footprints.js';
import { isAccurateFix } from '@quadlight/common/geometry.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { mapPointsAtom } from '../../state/directory/selectors.js';
import { freshPositionAtom } from '../../state/position/selectors.js';
import { localeAtom } from '../../state/profile/selectors.js';
import { usePositionWatch } from '../hooks/usePositionWatch.js';

/** Returns the map point that `alert` names, unless it names none or the phone lacks it. */
export function useAlertBuilding(alert) {
  return useAtomValue(mapPointsAtom).find(({ id }) => id === alert?.buildingId);
}

/** Returns "400 ft from you", or null without `building` or a fix that is accurate enough. */
export function useBuildingDistance(building) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const position = useAtomValue(freshPositionAtom);
  usePositionWatch(Boolean(building));

  if (!building || !position || !isAccurateFix(position)) {
    return null;
  }
  const distanceM = getRemainingDistanceM(position, building);
  return distanceM === 0
    ? t('alerts.distanceZero')
    : t('alerts.distance', { distance: formatDistance(distanceM, locale) });
}

import { getDistanceM, sortByDistance } from '@quadlight/common/geometry.js';
import { useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isLocationGrantedAtom, usablePositionAtom } from '../../../state/position/selectors.js';
import { LocationDeniedNotice } from '../../ui/LocationDeniedNotice.js';
import { MapPointList } from '../../ui/map/MapPointList.js';
import { MissingMapPoints } from '../../ui/map/MissingMapPoints.js';
import { useMapPointSearch } from '../../ui/map/useMapPointSearch.js';

const RESORT_DISTANCE_M = 10;

function isWithinResortDistance(first, second) {
  return first && second ? getDistanceM(first, second) < RESORT_DISTANCE_M : first === second;
}

// Ignores moves under `RESORT_DISTANCE_M`, so that GPS jitter does not reorder the rows.
const sortOriginAtom = selectAtom(
  usablePositionAtom,
  (position) => position,
  isWithinResortDistance
);

export function CampusPointList({ mapPoints, query, isCampusMapped, onSelect }) {
  const { t } = useTranslation();
  const isLocationGranted = useAtomValue(isLocationGrantedAtom);
  const origin = useAtomValue(sortOriginAtom);
  const matches = useMapPointSearch(mapPoints, query);
  const isSearching = query.trim() !== '';
  // Results with a building keep their match order. Others, such as AEDs, sort by distance.
  const isSortedByMatch = isSearching && matches.some(({ type }) => type === 'building');
  const sortedPoints = useMemo(
    () => (origin && !isSortedByMatch ? sortByDistance(matches, origin) : matches),
    [matches, origin, isSortedByMatch]
  );

  if (!isCampusMapped) {
    return <MissingMapPoints />;
  }
  return (
    <MapPointList
      mapPoints={sortedPoints}
      onSelect={onSelect}
      ListHeaderComponent={
        isLocationGranted || isSearching ? null : (
          <LocationDeniedNotice message={t('map.locationDenied')} />
        )
      }
    />
  );
}

import { sortByDistance } from '@quadlight/common/geometry.js';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isLocationGrantedAtom } from '../../../state/position/selectors.js';
import { LocationDeniedNotice } from '../../ui/LocationDeniedNotice.js';
import { MapPointList } from '../../ui/map/MapPointList.js';
import { MissingMapPoints } from '../../ui/map/MissingMapPoints.js';
import { useMapPointSearch } from '../../ui/map/useMapPointSearch.js';
import { useSortOrigin } from '../useSortOrigin.js';

export function CampusPointList({ mapPoints, query, isCampusMapped, onSelect }) {
  const { t } = useTranslation();
  const isLocationGranted = useAtomValue(isLocationGrantedAtom);
  const origin = useSortOrigin();
  const matches = useMapPointSearch(mapPoints, query);
  const isSearching = query.trim() !== '';
  // A search for a building is best answered by name, and a search for "AED" by distance.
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

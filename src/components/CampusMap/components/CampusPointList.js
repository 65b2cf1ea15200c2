import { getRemainingDistanceM } from '@quadlight/common/footprints.js';
import { getDistanceM, sortByDistance } from '@quadlight/common/geometry.js';
import { useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { positionStatusAtom, usablePositionAtom } from '../../../state/position/selectors.js';
import { LocationDeniedNotice } from '../../ui/LocationDeniedNotice.js';
import { Notice } from '../../ui/Notice.js';
import { MapPointList } from '../../ui/map/MapPointList.js';
import { MissingMapPoints } from '../../ui/map/MissingMapPoints.js';
import { useMapPointSearch } from '../../ui/map/useMapPointSearch.js';

const RESORT_DISTANCE_M = 10;
// By position status. A fix that is 'fresh' and yet unusable is too coarse.
const UNSORTED_REASON_KEYS = {
  locating: 'location.locating',
  stale: 'location.noFix',
  fresh: 'map.unsorted.approximate',
};

function isWithinResortDistance(first, second) {
  return first && second ? getDistanceM(first, second) < RESORT_DISTANCE_M : first === second;
}

// Ignores moves under `RESORT_DISTANCE_M`, so that GPS jitter does not reorder the rows.
const sortOriginAtom = selectAtom(
  usablePositionAtom,
  (position) => position,
  isWithinResortDistance
);

function UnsortedNotice() {
  const { t } = useTranslation();
  const status = useAtomValue(positionStatusAtom);
  return status === 'denied' ? (
    <LocationDeniedNotice message={t('map.unsorted.denied')} />
  ) : (
    <Notice
      tone="warning"
      icon="crosshairs-question"
      title={t('map.unsorted.title')}
      message={t(UNSORTED_REASON_KEYS[status])}
    />
  );
}

function isSafetyPoint({ type }) {
  return type !== 'building';
}

/** Sorts safety points, such as AEDs, by distance. Each building keeps its index in `matches`. */
function sortSafetyPoints(matches, origin) {
  const safetyPoints = sortByDistance(matches.filter(isSafetyPoint), origin);
  return matches.map((mapPoint) => (isSafetyPoint(mapPoint) ? safetyPoints.shift() : mapPoint));
}

/** A search also lists the matches that `types` would hide, after the others. */
function listRows(matches, { types, origin, isSearching }) {
  const hasSelectedType = ({ type }) => types.length === 0 || types.includes(type);
  if (!isSearching) {
    const mapPoints = matches.filter(hasSelectedType);
    return origin ? sortByDistance(mapPoints, origin, getRemainingDistanceM) : mapPoints;
  }
  const sortedMatches = origin ? sortSafetyPoints(matches, origin) : matches;
  return [
    ...sortedMatches.filter(hasSelectedType),
    ...sortedMatches.filter((mapPoint) => !hasSelectedType(mapPoint)),
  ];
}

export function CampusPointList({ campusPoints, types, query, onSelect }) {
  const origin = useAtomValue(sortOriginAtom);
  const matches = useMapPointSearch(campusPoints, query);
  const isSearching = query.trim() !== '';
  const rows = useMemo(
    () => listRows(matches, { types, origin, isSearching }),
    [matches, types, origin, isSearching]
  );
  const needsDistanceOrder = !isSearching || rows.filter(isSafetyPoint).length > 1;

  if (campusPoints.length === 0) {
    return <MissingMapPoints />;
  }
  return (
    <MapPointList
      mapPoints={rows}
      onSelect={onSelect}
      ListHeaderComponent={needsDistanceOrder && !origin ? <UnsortedNotice /> : null}
    />
  );
}

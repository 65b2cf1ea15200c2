import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { mapPointsAtom } from '../../state/directory/selectors.js';
import { useMapPointTitle } from '../ui/map/useMapPointTitle.js';

/** Returns a campus's points of `types`, or of every type if that is empty, and their markers. */
export function useCampusPoints(campusId, types) {
  const districtPoints = useAtomValue(mapPointsAtom);
  const getTitle = useMapPointTitle();

  return useMemo(() => {
    const campusPoints = districtPoints.filter((mapPoint) => mapPoint.campusId === campusId);
    const mapPoints = campusPoints.filter(({ type }) => types.length === 0 || types.includes(type));
    const markers = mapPoints.map((mapPoint) => {
      const { id, type, lat, lng } = mapPoint;
      return { id, kind: type, lat, lng, label: getTitle(mapPoint) };
    });
    return { mapPoints, markers, isCampusMapped: campusPoints.length > 0 };
  }, [districtPoints, campusId, types, getTitle]);
}

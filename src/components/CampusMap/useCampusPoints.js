import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { mapPointsAtom } from '../../state/directory/selectors.js';
import { useMapPointTitle } from '../ui/map/useMapPointTitle.js';

/**
 * Returns all `campusPoints`, the `mapPoints` to show and their `markers`. Those shown are the
 * points of `types`, or of every type if that is empty, and the one with `selectedId`.
 */
export function useCampusPoints(campusId, types, selectedId = null) {
  const districtPoints = useAtomValue(mapPointsAtom);
  const getTitle = useMapPointTitle();
  const campusPoints = useMemo(
    () => districtPoints.filter((mapPoint) => mapPoint.campusId === campusId),
    [districtPoints, campusId]
  );

  return useMemo(() => {
    const mapPoints = campusPoints.filter(
      ({ id, type }) => types.length === 0 || types.includes(type) || id === selectedId
    );
    const markers = mapPoints.map((mapPoint) => {
      const { id, type, lat, lng } = mapPoint;
      return { id, kind: type, lat, lng, label: getTitle(mapPoint) };
    });
    return { campusPoints, mapPoints, markers };
  }, [campusPoints, types, selectedId, getTitle]);
}

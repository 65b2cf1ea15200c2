import { useQuery } from '@tanstack/react-query';

import { sendRequest } from '../../../ui/request.js';
import { queryClient } from '../../api/queryClient.js';
import { useApiMutation } from '../../api/useApiMutation.js';

/** Returns the query of a campus's map points, and a mutation that takes `{mapPoint, position}`. */
export function useMapPoints(campusId) {
  const queryKey = ['/mappoints', { campus: campusId }];

  function setCachedPosition(id, { lat, lng }) {
    queryClient.setQueryData(queryKey, (mapPoints) =>
      mapPoints.map((mapPoint) => (mapPoint.id === id ? { ...mapPoint, lat, lng } : mapPoint))
    );
  }

  async function moveMapPoint({ mapPoint, position: { lat, lng } }) {
    setCachedPosition(mapPoint.id, { lat, lng });
    try {
      await sendRequest(`/staff/mappoints/${mapPoint.id}`, { method: 'PATCH', body: { lat, lng } });
    } catch (error) {
      setCachedPosition(mapPoint.id, mapPoint);
      throw error;
    }
  }

  return {
    mapPointsQuery: useQuery({ queryKey }),
    moveMutation: useApiMutation(moveMapPoint, { refreshPaths: ['/mappoints'] }),
  };
}

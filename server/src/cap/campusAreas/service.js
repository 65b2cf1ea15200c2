import { getDistanceM } from '@quadlight/common/geometry.js';

import { listMapPositions } from './queries.js';
import { loadCampuses } from '../../directory/campuses/service.js';

const MIN_RADIUS_M = 400;
// A map point beyond this is an outlying site, which must not widen the whole campus.
const MAX_RADIUS_M = 2000;

async function measureRadiusM(pool, campus) {
  const positions = await listMapPositions(pool, campus.id);
  return positions
    .map((position) => Math.ceil(getDistanceM(position, campus)))
    .filter((distanceM) => distanceM <= MAX_RADIUS_M)
    .reduce((radiusM, distanceM) => Math.max(radiusM, distanceM), MIN_RADIUS_M);
}

/** Resolves to every campus, with the `radiusM` of the circle that holds its map points. */
export async function loadCampusAreas(context) {
  const { cache, pool } = context;
  const addRadius = async (campus) => {
    const key = `radius ${campus.id} ${campus.lat} ${campus.lng}`;
    const radiusM = await cache.loadValue('mappoints', key, () => measureRadiusM(pool, campus));
    return { ...campus, radiusM };
  };
  const campuses = await loadCampuses(context);
  return Promise.all(campuses.map(addRadius));
}

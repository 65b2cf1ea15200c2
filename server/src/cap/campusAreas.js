import { getDistanceM } from '@quadlight/common/geometry.js';

import { loadCampuses } from '../directory/campuses/service.js';
import { listMapPoints } from '../maps/points/queries.js';

const MIN_RADIUS_M = 400;
// A map point farther from the campus center is treated as a remote site and does not set the
// radius.
const MAX_RADIUS_M = 2000;

async function measureRadiusM(pool, campus) {
  const mapPoints = await listMapPoints(pool, [campus.id]);
  return mapPoints
    .map((mapPoint) => Math.ceil(getDistanceM(mapPoint, campus)))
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

import { createFootprint } from '@quadlight/common/footprints.js';
import { getProximity } from '@quadlight/common/proximity.js';

import { listMapPointsWithGeometry } from './queries.js';
import { loadCampuses } from '../../directory/campuses/service.js';

function toMapPoint({ geometry, ...mapPoint }) {
  return { ...mapPoint, footprint: geometry && createFootprint(mapPoint, geometry) };
}

/** Resolves to every map point with its `footprint`. Do not call it inside a transaction. */
export function loadMapPoints({ pool, cache }) {
  return cache.loadValue('mappoints', 'records', async () =>
    (await listMapPointsWithGeometry(pool)).map(toMapPoint)
  );
}

/** Resolves to the `{campuses, mapPoints}` that `getProximity` takes. */
export async function loadDistrictMap(context) {
  const [campuses, mapPoints] = await Promise.all([loadCampuses(context), loadMapPoints(context)]);
  return { campuses, mapPoints };
}

/** Resolves to the proximity of `position`, or to null when it has no coordinates. */
export async function loadProximity(context, position) {
  return Number.isFinite(position?.lat)
    ? getProximity(position, await loadDistrictMap(context))
    : null;
}

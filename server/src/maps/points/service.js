import { getProximity } from '@quadlight/common/proximity.js';

import { listMapPoints } from './queries.js';
import { loadCampuses } from '../../directory/campuses/service.js';

/** Resolves to the proximity of `position`, or to null when it has no coordinates. */
export async function loadProximity(context, position) {
  if (!Number.isFinite(position?.lat)) {
    return null;
  }
  const [campuses, mapPoints] = await Promise.all([
    loadCampuses(context),
    context.cache.loadValue('mappoints', 'records', () => listMapPoints(context.pool, [])),
  ]);
  return getProximity(position, { campuses, mapPoints });
}

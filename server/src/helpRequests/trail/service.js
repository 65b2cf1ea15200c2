import { TRAIL_MAX_POINT_COUNT } from '@quadlight/common/limits.js';

import { downsampleTrail, insertTrailPoints } from './queries.js';
import { insertTimelineEvent } from '../queries.js';

/**
 * Stores the points and events of a createTrailUpdate result. Start the update of the request's
 * `changes` first, because this may correct its `pointCount`.
 */
export function saveTrail(client, helpRequestId, { changes, points, events }) {
  const isTooLong = changes.pointCount > TRAIL_MAX_POINT_COUNT;
  return Promise.all([
    points.length > 0 && insertTrailPoints(client, helpRequestId, points),
    isTooLong && downsampleTrail(client, helpRequestId, TRAIL_MAX_POINT_COUNT),
    ...events.map((event) => insertTimelineEvent(client, { ...event, helpRequestId })),
  ]);
}

import { getElapsedMs } from '@quadlight/common/time.js';

function applyPoint(walk, { lastPointAt, proximity, remainingDistanceM, serverTime, ...point }) {
  const lastPoint = walk.points[walk.points.length - 1];
  const elapsedMs = lastPoint ? getElapsedMs(lastPoint.recordedAt, point.recordedAt) : Infinity;
  if (elapsedMs < 0) {
    return walk;
  }
  // A response that was read during the upload can have the point, but the previous `lastPointAt`.
  const points = elapsedMs === 0 ? walk.points : [...walk.points, point];
  return { ...walk, lastPointAt, proximity, remainingDistanceM, serverTime, points };
}

/** Returns `walk` after one socket frame. An older point changes nothing. */
export function applyWalkFrame(walk, { type, data }) {
  if (type === 'walk:point') {
    return applyPoint(walk, data);
  }
  return type === 'walk:state' ? { ...walk, ...data } : walk;
}

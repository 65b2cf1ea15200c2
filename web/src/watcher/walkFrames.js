import { getElapsedMs } from '@quadlight/common/time.js';

function applyPoint(walk, { lastPointAt, proximity, remainingDistanceM, serverTime, ...point }) {
  const lastPoint = walk.points[walk.points.length - 1];
  if (lastPoint && getElapsedMs(lastPoint.recordedAt, point.recordedAt) <= 0) {
    return walk;
  }
  const points = [...walk.points, point];
  return { ...walk, lastPointAt, proximity, remainingDistanceM, serverTime, points };
}

/** Returns `walk` after one socket frame. A repeated or older point changes nothing. */
export function applyWalkFrame(walk, { type, data }) {
  if (type === 'walk:point') {
    return applyPoint(walk, data);
  }
  return type === 'walk:state' ? { ...walk, ...data } : walk;
}

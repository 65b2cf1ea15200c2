import { getDistanceM, isAccurateFix } from './geometry.js';
import { getElapsedMs, SECOND_MS } from './time.js';

export const POINT_INTERVAL_MS = 10 * SECOND_MS;

const POINT_DISTANCE_M = 15;
const DRIVING_SPEED_M_PER_S = 8;
// A bicycle, or a bus in traffic.
const RIDING_SPEED_M_PER_S = 4;
const SPEED_SEGMENT_MS = 10 * SECOND_MS;

export function isPointDue(previousPoint, point) {
  return (
    !previousPoint ||
    getElapsedMs(previousPoint.recordedAt, point.recordedAt) >= POINT_INTERVAL_MS ||
    getDistanceM(previousPoint, point) >= POINT_DISTANCE_M
  );
}

/** Returns undefined when `points` is empty. */
export function getNewestPoint(points) {
  return points.reduce(
    (newest, point) => (getElapsedMs(newest.recordedAt, point.recordedAt) > 0 ? point : newest),
    points[0]
  );
}

function findSegmentStart(points, endPoint) {
  const earlierPoints = points.filter(
    (point) => getElapsedMs(point.recordedAt, endPoint.recordedAt) >= SPEED_SEGMENT_MS
  );
  return earlierPoints[earlierPoints.length - 1];
}

function getSpeedMPerS(startPoint, endPoint) {
  const durationS = getElapsedMs(startPoint.recordedAt, endPoint.recordedAt) / SECOND_MS;
  return getDistanceM(startPoint, endPoint) / durationS;
}

/**
 * Tells whether `points` (oldest first) end at `minSpeedMPerS` or more. The last two segments
 * must reach it both separately and end to end, which excludes a single outlier.
 */
function isAtSpeed(points, minSpeedMPerS) {
  const accuratePoints = points.filter(isAccurateFix);
  const lastPoint = accuratePoints[accuratePoints.length - 1];
  const middlePoint = lastPoint && findSegmentStart(accuratePoints, lastPoint);
  const firstPoint = middlePoint && findSegmentStart(accuratePoints, middlePoint);
  return (
    firstPoint !== undefined &&
    getSpeedMPerS(firstPoint, middlePoint) >= minSpeedMPerS &&
    getSpeedMPerS(middlePoint, lastPoint) >= minSpeedMPerS &&
    getSpeedMPerS(firstPoint, lastPoint) >= minSpeedMPerS
  );
}

export function isAtDrivingSpeed(points) {
  return isAtSpeed(points, DRIVING_SPEED_M_PER_S);
}

export function isAtRidingSpeed(points) {
  return isAtSpeed(points, RIDING_SPEED_M_PER_S);
}

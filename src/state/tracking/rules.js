import { POINTS_PER_BATCH } from '@quadlight/common/limits.js';
import { getElapsedMs, MINUTE_MS } from '@quadlight/common/time.js';
import { isPointDue, POINT_INTERVAL_MS } from '@quadlight/common/tracking.js';

export const MAX_PENDING_POINT_COUNT = 4 * POINTS_PER_BATCH;

// A tracker can begin with a cached fix from wherever the phone was last located.
const FIRST_FIX_MAX_AGE_MS = MINUTE_MS;

/**
 * A track's times use `clockMs`: the phone's time plus `clockOffsetMs`. It is monotonic, because
 * the server orders points by `recordedAt`.
 */
export function createTrack({ id, type }, nowMs) {
  return {
    id,
    type,
    clockMs: nowMs,
    clockOffsetMs: 0,
    startMs: nowMs,
    endMs: null,
    lastPoint: null,
    pendingPoints: [],
  };
}

/** If the phone's clock was set back, the unknown elapsed time counts as POINT_INTERVAL_MS. */
export function advanceTrackClock(track, nowMs) {
  const shiftedNowMs = nowMs + track.clockOffsetMs;
  const clockMs = shiftedNowMs < track.clockMs ? track.clockMs + POINT_INTERVAL_MS : shiftedNowMs;
  return { ...track, clockMs, clockOffsetMs: clockMs - nowMs };
}

export function hasTrackExpired(track, nowMs) {
  return track.endMs !== null && advanceTrackClock(track, nowMs).clockMs >= track.endMs;
}

function toPoint({ lat, lng, accuracyM, recordedAt }, clockMs, nowMs) {
  // A fix from just before the clock was set back appears to be from the future.
  const ageMs = Math.max(0, getElapsedMs(recordedAt, nowMs));
  return { lat, lng, accuracyM, recordedAt: new Date(clockMs - ageMs).toISOString() };
}

/** Buffers those of `fixes` (oldest first) that are due. Returns `{track, newPoints}`. */
export function addFixes(previousTrack, fixes, nowMs) {
  const track = advanceTrackClock(previousTrack, nowMs);
  const newPoints = [];
  let { lastPoint } = track;

  for (const fix of fixes) {
    const point = toPoint(fix, track.clockMs, nowMs);
    const cutoffTime = lastPoint?.recordedAt ?? track.startMs - FIRST_FIX_MAX_AGE_MS;
    if (getElapsedMs(cutoffTime, point.recordedAt) > 0 && isPointDue(lastPoint, point)) {
      newPoints.push(point);
      lastPoint = point;
    }
  }
  const pendingPoints = [...track.pendingPoints, ...newPoints].slice(-MAX_PENDING_POINT_COUNT);
  return { track: { ...track, lastPoint, pendingPoints }, newPoints };
}

/** Removes the pending points up to and including `lastSentPoint`. */
export function removeSentPoints(track, lastSentPoint) {
  const pendingPoints = track.pendingPoints.filter(
    (point) => getElapsedMs(lastSentPoint.recordedAt, point.recordedAt) > 0
  );
  return { ...track, pendingPoints };
}

// `timer` is the value of safetyTimerAtom, and `record` a SafetyTimer from the server.
import { getWalkingDurationMs } from '@quadlight/common/geometry.js';
import {
  TIMER_GRACE_PERIOD_MS,
  TIMER_MAX_DURATION_MS,
  TIMER_REMINDER_LEAD_TIME_MS,
} from '@quadlight/common/safetyTimers.js';
import { getClockOffsetMs, getServerTimeAgeMs } from '@quadlight/common/serverClock.js';
import { getElapsedMs, MINUTE_MS } from '@quadlight/common/time.js';

const SLOW_PACE_FACTOR = 1.25;
const WALK_MARGIN_MS = 2 * MINUTE_MS;
const SUGGESTION_STEP_MS = 5 * MINUTE_MS;

export function isWalkActivity(activity) {
  return activity === 'car' || activity === 'walk';
}

export function suggestDurationMs(distanceM) {
  const durationMs = getWalkingDurationMs(distanceM) * SLOW_PACE_FACTOR + WALK_MARGIN_MS;
  const roundedMs = Math.ceil(durationMs / SUGGESTION_STEP_MS) * SUGGESTION_STEP_MS;
  return Math.min(roundedMs, TIMER_MAX_DURATION_MS);
}

/** Returns the time until the deadline at the phone's time `now`. It is negative afterwards. */
export function getRemainingMs({ record, clockOffsetMs }, now) {
  return -getServerTimeAgeMs(record.dueAt, now, clockOffsetMs);
}

/** `timer` may be null. */
export function isTimerRunning(timer) {
  return timer?.record?.state === 'running' && !timer.endRequestedAtMs;
}

/**
 * Returns what the member is told of a confirmed timer: 'running', 'arrived', 'dueSoon', 'due' in
 * the grace period, 'overdue' until the server confirms 'expired', or else 'ending' or 'missing'.
 */
export function getTimerStatus(timer, now) {
  if (!isTimerRunning(timer)) {
    return timer.endRequestedAtMs ? 'ending' : timer.record.state;
  }
  const remainingMs = getRemainingMs(timer, now);
  if (remainingMs <= 0) {
    return remainingMs <= -TIMER_GRACE_PERIOD_MS ? 'overdue' : 'due';
  }
  if (remainingMs <= TIMER_REMINDER_LEAD_TIME_MS) {
    return 'dueSoon';
  }
  return timer.hasArrived ? 'arrived' : 'running';
}

/** Returns `timer` itself unless `record` is newer. Responses and frames arrive in any order. */
export function applyTimerRecord(timer, record, now) {
  const knownRecord = timer.record;
  const extensionMs = knownRecord ? getElapsedMs(knownRecord.dueAt, record.dueAt) : Infinity;
  // An expiry counts even with an earlier `dueAt`, as when a restored backup lacks an extension.
  if (record.state !== 'expired' && (extensionMs < 0 || knownRecord?.state === 'expired')) {
    return timer;
  }
  return {
    ...timer,
    record,
    clockOffsetMs: getClockOffsetMs(record.serverTime, now),
    durationMs: extensionMs > 0 ? getElapsedMs(record.serverTime, record.dueAt) : timer.durationMs,
  };
}

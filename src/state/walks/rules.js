import { getServerTimeAgeMs, toServerTimeMs } from '@quadlight/common/serverClock.js';
import { getElapsedMs, toEpochMs } from '@quadlight/common/time.js';
import {
  CHECK_IN_LEAD_TIME_MS,
  getDestinationDistanceM,
  getNextWalkState,
  INVITATION_TIMEOUT_MS,
  isWalkOpen,
  WATCHER_PROMPT_DELAY_MS,
} from '@quadlight/common/walks.js';

const FAR_FROM_DESTINATION_M = 100;
const OPEN_STATE_ORDER = ['invited', 'accepted', 'active'];

function getStateRank(walk) {
  return isWalkOpen(walk) ? OPEN_STATE_ORDER.indexOf(walk.state) : OPEN_STATE_ORDER.length;
}

function isNewerView(storedWalk, view) {
  const rankDifference = getStateRank(view) - getStateRank(storedWalk);
  return rankDifference === 0
    ? getElapsedMs(storedWalk.serverTime, view.serverTime) >= 0
    : rankDifference > 0;
}

/** Returns the walk to store. Frames and responses arrive in any order, so `view` may be outdated. */
export function mergeWalk(storedWalk, view, nowMs) {
  const receivedWalk = { ...view, clockOffsetMs: getElapsedMs(nowMs, view.serverTime) };
  if (storedWalk?.id === view.id) {
    return isNewerView(storedWalk, view) ? { ...storedWalk, ...receivedWalk } : storedWalk;
  }
  const isNewerWalk = !storedWalk || getElapsedMs(storedWalk.createdAt, view.createdAt) >= 0;
  return isNewerWalk && isWalkOpen(view) ? receivedWalk : storedWalk;
}

/** Tells whether the walker has ended `walk` and the server has not confirmed that. */
export function isWalkEndPending(walk) {
  return Boolean(walk?.endEvent) && isWalkOpen(walk);
}

/**
 * Returns the state of `walk` as the walker sees it. Besides the server's states it can be
 * 'contactLost' (expired while active), 'missing' (unknown to the server) or 'setup' (no walk).
 */
export function getWalkPhase(walk) {
  if (!walk) {
    return 'setup';
  }
  if (isWalkEndPending(walk)) {
    return getNextWalkState(walk.state, walk.endEvent);
  }
  return walk.state === 'expired' && walk.startedAt ? 'contactLost' : walk.state;
}

export function getInvitationRemainingMs(walk, nowMs) {
  return INVITATION_TIMEOUT_MS - getServerTimeAgeMs(walk.createdAt, nowMs, walk.clockOffsetMs);
}

/** Tells whether the whole accuracy circle of `fix` is far from `destination`. */
export function isFarFromDestination(fix, destination) {
  return getDestinationDistanceM(fix, destination) - (fix.accuracyM ?? 0) > FAR_FROM_DESTINATION_M;
}

/** Returns the time until "Still OK?", or Infinity while the walk has no `dueAt`. */
export function getCheckInDelayMs(walk, nowMs) {
  const dueTimeMs = walk.dueAt ? toEpochMs(walk.dueAt) : Infinity;
  return dueTimeMs - CHECK_IN_LEAD_TIME_MS - toServerTimeMs(nowMs, walk.clockOffsetMs);
}

/** Returns the time until the watcher's page raises its alarm, if no other point arrives. */
export function getSignalLossDelayMs(walk, nowMs) {
  const pointAgeMs = getServerTimeAgeMs(
    walk.lastPointAt ?? walk.startedAt,
    nowMs,
    walk.clockOffsetMs
  );
  return WATCHER_PROMPT_DELAY_MS - pointAgeMs;
}

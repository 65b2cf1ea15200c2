import { getRemainingDistanceM } from './footprints.js';
import { getDistanceM, getWalkingDurationMs, isAccurateFix } from './geometry.js';
import { findBuildingAt, findContainingBuilding } from './proximity.js';
import { addDuration, getElapsedMs, MINUTE_MS } from './time.js';
import { isAtRidingSpeed } from './tracking.js';

export const ARRIVAL_RADIUS_M = 30;
export const INVITATION_TIMEOUT_MS = 30 * MINUTE_MS;
export const ACTIVE_WALK_TIMEOUT_MS = 60 * MINUTE_MS;
export const NO_SIGNAL_FLAG_DELAY_MS = 5 * MINUTE_MS;
export const WATCHER_PROMPT_DELAY_MS = 2 * MINUTE_MS;
// The phone asks "Still OK?" this long before `dueAt`.
export const CHECK_IN_LEAD_TIME_MS = 5 * MINUTE_MS;
export const WALK_EXTENSION_MS = 15 * MINUTE_MS;
// The server's push and the phone's own notification share this id, so one replaces the other.
export const WALK_NOTIFICATION_ID = 'walk-update';

const OUTLINE_ARRIVAL_RADIUS_M = 10;
const OVERDUE_MARGIN_MS = 10 * MINUTE_MS;

const TRANSITIONS = {
  invited: { accept: 'accepted', decline: 'declined', cancel: 'cancelled', expire: 'expired' },
  accepted: { start: 'active', cancel: 'cancelled', expire: 'expired' },
  active: { arrive: 'arrived', cancel: 'cancelled', expire: 'expired' },
};

/** Returns the state that `event` leads to from `state`, or null when it is not allowed. */
export function getNextWalkState(state, event) {
  return TRANSITIONS[state]?.[event] ?? null;
}

/** Tells whether `state` is the result of `event`, so that a repeated request can succeed. */
export function isWalkEventApplied(state, event) {
  return Object.values(TRANSITIONS).some((nextStates) => nextStates[event] === state);
}

export function isWalkOpen({ state }) {
  return state in TRANSITIONS;
}

export function getDestination(walk) {
  return { lat: walk.destLat, lng: walk.destLng };
}

function getTimeWithoutPointMs(walk, now) {
  const sinceStartMs = getElapsedMs(walk.startedAt, now);
  return Math.min(sinceStartMs, getElapsedMs(walk.lastPointAt ?? walk.startedAt, now));
}

export function hasWalkTimedOut(walk, now) {
  if (walk.state === 'active') {
    return getTimeWithoutPointMs(walk, now) >= ACTIVE_WALK_TIMEOUT_MS;
  }
  const waitingMs = getElapsedMs(walk.acceptedAt ?? walk.createdAt, now);
  return isWalkOpen(walk) && waitingMs >= INVITATION_TIMEOUT_MS;
}

/** Returns the flags of an active walk: any of 'noSignal' and 'overdue'. */
export function getWalkFlags(walk, now) {
  const flags = [];
  if (getTimeWithoutPointMs(walk, now) >= NO_SIGNAL_FLAG_DELAY_MS) {
    flags.push('noSignal');
  }
  if (walk.dueAt && getElapsedMs(walk.dueAt, now) >= 0) {
    flags.push('overdue');
  }
  return flags;
}

export function getWalkDueTime(walk, origin) {
  const estimateMs = getWalkingDurationMs(getDistanceM(origin, getDestination(walk)));
  return addDuration(walk.startedAt, 2 * estimateMs + OVERDUE_MARGIN_MS);
}

/** Returns `destination` with the `building` that it marks or lies in, which may be null. */
export function addDestinationBuilding(destination, mapPoints) {
  const building =
    findBuildingAt(destination, mapPoints) ?? findContainingBuilding(destination, mapPoints);
  return { ...destination, building };
}

export function getDestinationDistanceM(position, destination) {
  return getRemainingDistanceM(position, destination.building ?? destination);
}

export function isArrivalFix(point, destination) {
  return (
    isAccurateFix(point) &&
    (getDistanceM(point, destination) <= ARRIVAL_RADIUS_M ||
      getDestinationDistanceM(point, destination) <= OUTLINE_ARRIVAL_RADIUS_M)
  );
}

/** Only the last point of `path` counts: a walker who has passed the destination has not arrived. */
export function hasArrived(path, destination) {
  return isArrivalFix(path[path.length - 1], destination) && !isAtRidingSpeed(path);
}

// Pure functions from a walk to its next value.
import {
  getNextWalkState,
  getWalkFlags,
  hasWalkTimedOut,
  isWalkEventApplied,
  isWalkOpen,
} from '@quadlight/common/walks.js';
import { isDeepStrictEqual } from 'node:util';

import { ApiError } from '../infrastructure/errors.js';

const NO_ALARM = { flaggedAt: null, acknowledgedAt: null, acknowledgedBy: null };
const PUSHED_STATES = ['accepted', 'declined', 'expired'];
const TIME_FIELDS_BY_EVENT = { accept: 'acceptedAt', start: 'startedAt' };

export function createWalkEndedError(details) {
  return new ApiError(410, 'walk_ended', 'This walk has ended.', details);
}

export function createWalkStateError({ state }) {
  return isWalkOpen({ state })
    ? new ApiError(409, 'invalid_state', `The request does not apply to a walk that is ${state}`)
    : createWalkEndedError({ state });
}

/**
 * A flag that `walk.flags` lacks restarts the alarm, even if a dispatcher acknowledged or closed an
 * earlier one.
 */
function applyFlags(walk, flags, now) {
  if (flags.length === 0) {
    return { ...walk, flags, ...NO_ALARM };
  }
  const hasNewFlag = flags.some((flag) => !walk.flags.includes(flag));
  return hasNewFlag ? { ...walk, flags, ...NO_ALARM, flaggedAt: now } : { ...walk, flags };
}

/** Applies `event`. A repeat of the event that led to the current state changes nothing. */
export function applyEvent(walk, event, now) {
  if (isWalkEventApplied(walk.state, event)) {
    return walk;
  }
  const state = getNextWalkState(walk.state, event);
  if (!state) {
    throw createWalkStateError(walk);
  }
  const nextWalk = { ...walk, state, [TIME_FIELDS_BY_EVENT[event] ?? 'endedAt']: now };
  // Neither a cancellation nor an expiry says that the walker is safe, so their flags stay.
  return event === 'arrive' ? applyFlags(nextWalk, [], now) : nextWalk;
}

/** Losing contact alarms again if a dispatcher had closed the walk's flags. */
function expireWalk(walk, now) {
  const expiredWalk = applyEvent(walk, 'expire', now);
  const isClosedByDispatch = walk.state === 'active' && !walk.flaggedAt;
  return isClosedByDispatch ? { ...expiredWalk, ...NO_ALARM, flaggedAt: now } : expiredWalk;
}

/** Applies the flags and the expiry that are due at `now`. */
export function applyClock(walk, now) {
  const flaggedWalk =
    walk.state === 'active' ? applyFlags(walk, getWalkFlags(walk, now), now) : walk;
  return hasWalkTimedOut(walk, now) ? expireWalk(flaggedWalk, now) : flaggedWalk;
}

function getClearingReason(storedWalk, walk) {
  if (walk.state === 'arrived') {
    return 'arrived';
  }
  return storedWalk.flags.includes('overdue') ? 'extended' : 'signalRestored';
}

/** Returns the timeline events of a change. A walk that is not flagged is private, and has none. */
export function listChangeEvents(storedWalk, walk) {
  if (!walk.flaggedAt) {
    const isCleared = storedWalk.flaggedAt && walk.flags.length === 0;
    const details = { reason: getClearingReason(storedWalk, walk) };
    return isCleared ? [{ type: 'cleared', details }] : [];
  }
  const isNewlySet = (field) => walk[field] && !isDeepStrictEqual(walk[field], storedWalk[field]);
  return [
    isNewlySet('flaggedAt') && { type: 'flagged', details: { flags: walk.flags } },
    isNewlySet('endedAt') && { type: walk.state },
    isNewlySet('acknowledgedAt') && { type: 'acknowledged', staffName: walk.acknowledgedBy },
  ].filter(Boolean);
}

/** Returns the name of the push that a change causes, or null. The walker's own actions cause none. */
export function getChangePush(storedWalk, walk) {
  if (walk.state !== storedWalk.state && PUSHED_STATES.includes(walk.state)) {
    return walk.startedAt ? 'contactLost' : walk.state;
  }
  if (walk.hasWatcherLeft !== storedWalk.hasWatcherLeft) {
    return walk.hasWatcherLeft ? 'watcherLeft' : 'watcherResumed';
  }
  return null;
}

import { isUrgentRequest } from './helpRequestKinds.js';
import { getElapsedMs, HOUR_MS, SECOND_MS } from './time.js';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 30 * SECOND_MS;
export const HELP_TRACKING_DURATION_MS = HOUR_MS;
export const RESPONDER_LINK_DURATION_MS = 12 * HOUR_MS;
export const QUIET_DURATION_MS = HOUR_MS;
export const ALARM_MUTE_DURATION_MS = HOUR_MS;

/** The answers that alarm dispatch again when the member gives them. */
export const URGENT_ANSWER_FIELDS = ['isHurt', 'isFollowed'];

/** Each timeline event of these types, and each message of the member, adds 1 to `revision`. */
export const REVISION_EVENT_TYPES = [
  'requested',
  'repeated',
  'updated',
  'cancelled',
  'timerEnded',
  'deviceDeleted',
];

export function isHelpRequestOpen({ state }) {
  return state === 'open' || state === 'acknowledged';
}

/** Tells whether a dispatcher's mute of the request's alarm is in effect at `now`. */
export function isMutedAt({ mutedUntil }, now) {
  return Boolean(mutedUntil) && getElapsedMs(now, mutedUntil) > 0;
}

/** Tells whether dispatch may open the running Friend Walk of the request's phone. */
export function grantsWalkAccess({ kind, closedAt }) {
  return !closedAt && isUrgentRequest({ kind });
}

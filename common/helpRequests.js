import { getElapsedMs, HOUR_MS, SECOND_MS } from './time.js';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 30 * SECOND_MS;
export const HELP_TRACKING_DURATION_MS = HOUR_MS;
export const QUIET_DURATION_MS = HOUR_MS;
export const ALARM_MUTE_DURATION_MS = HOUR_MS;

export function isHelpRequestOpen({ state }) {
  return state === 'open' || state === 'acknowledged';
}

/** Tells whether a dispatcher's mute of the request's alarm is in effect at `now`. */
export function isMutedAt({ mutedUntil }, now) {
  return Boolean(mutedUntil) && getElapsedMs(now, mutedUntil) > 0;
}

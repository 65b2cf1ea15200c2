import { HOUR_MS, MINUTE_MS } from './time.js';

export const TIMER_MIN_DURATION_MS = MINUTE_MS;
export const TIMER_MAX_DURATION_MS = 8 * HOUR_MS;
export const TIMER_EXTENSION_MS = 10 * MINUTE_MS;
export const TIMER_REMINDER_LEAD_TIME_MS = 2 * MINUTE_MS;
/** The time from `dueAt` to the help request. */
export const TIMER_GRACE_PERIOD_MS = MINUTE_MS;

/** Walking to the car, walking somewhere else, and working alone. */
export const TIMER_ACTIVITIES = ['car', 'walk', 'work'];

/** The local reminder and the pushed one share this id, so that one replaces the other. */
export const TIMER_REMINDER_ID = 'safetyTimerReminder';

import { getElapsedMs, MINUTE_MS } from '@quadlight/common/time.js';

const UPDATE_REMINDER_DELAY_MS = 15 * MINUTE_MS;
const EXPIRY_REMINDER_LEAD_MS = 15 * MINUTE_MS;

/** Returns 'expiry', 'update' or null for `latestAlert`, the last message of an active incident. */
export function getReminderType(latestAlert, openRequestCount, now) {
  const remainingMs = getElapsedMs(now, latestAlert.expiresAt);
  if (remainingMs <= 0) {
    return null;
  }
  if (openRequestCount > 0 && remainingMs <= EXPIRY_REMINDER_LEAD_MS) {
    return 'expiry';
  }
  return getElapsedMs(latestAlert.sentAt, now) >= UPDATE_REMINDER_DELAY_MS ? 'update' : null;
}

export function getRoomName({ name }) {
  return name || 'No room given';
}

/** Returns, for example, "1 hurt · 3 need help · 14 sheltering". */
export function describePeople({ hurtCount, helpRequestCount, shelteringCount }) {
  const phrases = [
    [hurtCount, 'hurt'],
    [helpRequestCount, helpRequestCount === 1 ? 'needs help' : 'need help'],
    [shelteringCount, 'sheltering'],
  ];
  return phrases
    .filter(([count]) => count > 0)
    .map(([count, label]) => `${count.toLocaleString()} ${label}`)
    .join(' · ');
}

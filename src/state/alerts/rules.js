import { getThreadStatus, groupAlertThreads } from '@quadlight/common/alerts.js';
import { toEpochMs } from '@quadlight/common/time.js';

export const MAX_HISTORY_THREAD_COUNT = 1000;

/** Returns since when the member follows a campus of `alert`, or Infinity if they follow none. */
function getHistoryStartMs(alert, { followedSince, onboardedAt }) {
  if (alert.campusIds.length === 0 || alert.mode === 'test') {
    return toEpochMs(onboardedAt);
  }
  const startTimes = alert.campusIds.map((campusId) => followedSince[campusId]).filter(Boolean);
  return Math.min(...startTimes.map(toEpochMs));
}

/**
 * Returns those of `fetchedAlerts` that belong in the history. A thread belongs as a whole: if part
 * of it is stored, or if it is for a followed campus and is active or was sent or updated since
 * the member began to follow it.
 */
export function selectHistoryAlerts(fetchedAlerts, { storedAlerts, profile, now }) {
  const storedThreadIds = new Set(storedAlerts.map((alert) => alert.parentId ?? alert.id));

  function isInHistory(thread) {
    const startMs = getHistoryStartMs(thread.current, profile);
    const isActive = startMs < Infinity && getThreadStatus(thread, now) === 'active';
    const hasAlertSinceStart = toEpochMs(thread.alerts[0].sentAt) >= startMs;
    return storedThreadIds.has(thread.id) || isActive || hasAlertSinceStart;
  }

  return groupAlertThreads(fetchedAlerts)
    .filter(isInHistory)
    .flatMap((thread) => thread.alerts);
}

/** Adds `newAlerts`. Past the limit it drops whole threads, so that none loses its all-clear. */
export function mergeAlerts(storedAlerts, newAlerts) {
  return groupAlertThreads([...storedAlerts, ...newAlerts])
    .slice(0, MAX_HISTORY_THREAD_COUNT)
    .flatMap((thread) => thread.alerts);
}

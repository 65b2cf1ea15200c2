import {
  getThreadStatus,
  groupAlertThreads,
  isRealEmergency,
  selectActiveThreads,
} from '@quadlight/common/alerts.js';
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

export function hasAlertExpired(alert, now) {
  return toEpochMs(alert.expiresAt) <= now;
}

/** Keeps ended threads too, so that an original that arrives late does not count as active. */
export function selectUnexpiredThreadAlerts(alerts, now) {
  return groupAlertThreads(alerts)
    .filter((thread) => thread.alerts.some((alert) => !hasAlertExpired(alert, now)))
    .flatMap((thread) => thread.alerts);
}

/** Returns the thread of `alertId`, which is the id of an original or of a follow-up. */
export function findThread(threads, alertId) {
  return threads.find(
    ({ id, alerts }) => id === alertId || alerts.some((alert) => alert.id === alertId)
  );
}

export function hasRealEmergency(threads, now) {
  return selectActiveThreads(threads, now).some((thread) => isRealEmergency(thread.current));
}

/** Returns the alert that should fill the screen, if any. A drill never does in a real emergency. */
export function findUnseenEmergency(threads, { seenIds, now }) {
  const isRealOnly = hasRealEmergency(threads, now);
  return selectActiveThreads(threads, now)
    .map((thread) => thread.current)
    .filter((alert) => (isRealOnly ? isRealEmergency(alert) : alert.severity === 'emergency'))
    .find((alert) => !seenIds.includes(alert.id));
}

/** The all-clear of such a drill would reappear beside the real one, as if that had been a drill. */
function isDrillBeforeEmergency({ current }, threads) {
  return (
    current.mode !== 'live' &&
    threads
      .flatMap((thread) => thread.alerts)
      .some(
        (alert) => isRealEmergency(alert) && toEpochMs(alert.sentAt) > toEpochMs(current.sentAt)
      )
  );
}

/**
 * Returns the threads whose all-clear is shown, or whose cancellation withdraws an emergency or a
 * warning. There are none during a real emergency, which they could appear to end.
 */
export function selectClosingThreads(threads, { undismissedIds, now }) {
  if (hasRealEmergency(threads, now)) {
    return [];
  }
  return threads
    .filter(
      ({ current, alerts }) =>
        undismissedIds.includes(current.id) &&
        (current.kind === 'allClear' || alerts.some((alert) => alert.severity !== 'info'))
    )
    .filter((thread) => !isDrillBeforeEmergency(thread, threads));
}

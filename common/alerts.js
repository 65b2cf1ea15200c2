import { DAY_MS, getElapsedMs } from './time.js';

export const DEFAULT_ALERT_DURATION_MS = DAY_MS;

function compareNewestFirst(first, second) {
  return getElapsedMs(first.sentAt, second.sentAt) || second.id.localeCompare(first.id);
}

export function isClosingKind(kind) {
  return kind === 'allClear' || kind === 'cancel';
}

export function isAlertForCampuses(alert, campusIds) {
  return alert.campusIds.length === 0 || alert.campusIds.some((id) => campusIds.includes(id));
}

/**
 * Groups `alerts` into threads `{id, alerts, current}`, newest first. `current` is the alert that
 * decides the thread's status. The result does not depend on the order of `alerts`, and a thread
 * exists before its original alert arrives.
 */
export function groupAlertThreads(alerts) {
  const alertsByThreadId = new Map();
  for (const alert of [...alerts].sort(compareNewestFirst)) {
    const threadId = alert.parentId ?? alert.id;
    alertsByThreadId.set(threadId, [...(alertsByThreadId.get(threadId) ?? []), alert]);
  }
  return Array.from(alertsByThreadId, ([id, threadAlerts]) => ({
    id,
    alerts: threadAlerts,
    current: threadAlerts.find((alert) => isClosingKind(alert.kind)) ?? threadAlerts[0],
  }));
}

/** Returns 'active', 'expired', 'allClear' or 'cancel'. */
export function getThreadStatus({ current }, now) {
  if (isClosingKind(current.kind)) {
    return current.kind;
  }
  return getElapsedMs(now, current.expiresAt) > 0 ? 'active' : 'expired';
}

/** Returns every active emergency, followed by the latest active thread. */
export function selectBannerThreads(threads, now) {
  const activeThreads = threads.filter((thread) => getThreadStatus(thread, now) === 'active');
  const emergencies = activeThreads.filter((thread) => thread.current.severity === 'emergency');
  return [...new Set([...emergencies, ...activeThreads.slice(0, 1)])];
}

/** A drill or a test is always 'test'. A live alert without `cleryCategory` follows `severity`. */
export function getCleryCategory({ mode, severity, cleryCategory }) {
  const defaultCategory = severity === 'emergency' ? 'emergencyNotification' : 'general';
  return mode === 'live' ? cleryCategory || defaultCategory : 'test';
}

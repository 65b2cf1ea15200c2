import { DAY_MS, getElapsedMs, MINUTE_MS } from './time.js';

export const DEFAULT_ALERT_DURATION_MS = DAY_MS;
// A scheduled alert that is later than this is not sent.
export const SCHEDULED_ALERT_MAX_DELAY_MS = 15 * MINUTE_MS;

const SEVERITY_RANKS = { info: 0, warning: 1, emergency: 2 };

function compareNewestFirst(first, second) {
  return getElapsedMs(first.sentAt, second.sentAt) || second.id.localeCompare(first.id);
}

export function isClosingKind(kind) {
  return kind === 'allClear' || kind === 'cancel';
}

export function isRealEmergency({ mode, severity }) {
  return mode === 'live' && severity === 'emergency';
}

/** Every emergency, live or drill, is an incident. */
export function isIncidentAlert({ mode, severity }) {
  return mode !== 'test' && severity === 'emergency';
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

/** Tells whether `alert` is a real emergency or warning, which no other alert may hide. */
export function isUrgentAlert({ mode, severity }) {
  return mode === 'live' && severity !== 'info';
}

/** Sorts real alerts before drills and tests, then by severity, then newest first. */
export function compareAlertPriority(first, second) {
  return (
    Number(second.mode === 'live') - Number(first.mode === 'live') ||
    SEVERITY_RANKS[second.severity] - SEVERITY_RANKS[first.severity] ||
    compareNewestFirst(first, second)
  );
}

/** Returns the active ones of `threads`, in the order of `compareAlertPriority`. */
export function selectActiveThreads(threads, now) {
  return threads
    .filter((thread) => getThreadStatus(thread, now) === 'active')
    .sort((first, second) => compareAlertPriority(first.current, second.current));
}

/** Returns every active urgent thread and the latest active one, in the same order. */
export function selectBannerThreads(threads, now) {
  const activeThreads = selectActiveThreads(threads, now);
  const [latestAlert] = activeThreads.map((thread) => thread.current).sort(compareNewestFirst);
  return activeThreads.filter(({ current }) => isUrgentAlert(current) || current === latestAlert);
}

/** A drill or a test is always 'test'. A live alert without `cleryCategory` follows `severity`. */
export function getCleryCategory({ mode, severity, cleryCategory }) {
  const defaultCategory = severity === 'emergency' ? 'emergencyNotification' : 'general';
  return mode === 'live' ? cleryCategory || defaultCategory : 'test';
}

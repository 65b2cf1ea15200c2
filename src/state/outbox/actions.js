import { SECOND_MS } from '@quadlight/common/time.js';

import { outboxAtom, outboxTypesAtom, rateLimitedIdsAtom } from './atoms.js';
import { ApiError, getRetryDelayMs, isRetryableError } from '../../api/errors.js';
import { createScopedAtom, scheduleAction } from '../core/abortScope.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';

export const READINESS_CHECK_INTERVAL_MS = SECOND_MS;

// Each collection is keyed by entry id.
const deliveryAtom = createScopedAtom(() => ({
  sendingIds: new Set(),
  retryTimers: new Map(),
  failureCounts: new Map(),
}));

/** Returns undefined for an unknown `type`, which an entry stored by another release can have. */
function findOutboxType(store, type) {
  return store.get(outboxTypesAtom)[type];
}

function getOutboxType(store, type) {
  const outboxType = findOutboxType(store, type);
  if (!outboxType) {
    throw new Error(`Outbox type "${type}" is not in OUTBOX_TYPES`);
  }
  return outboxType;
}

function findEntry(store, entryId) {
  return store.get(outboxAtom).find((entry) => entry.id === entryId);
}

function setRateLimited(store, entryId, isRateLimited) {
  const otherIds = store.get(rateLimitedIdsAtom).filter((id) => id !== entryId);
  store.set(rateLimitedIdsAtom, isRateLimited ? [...otherIds, entryId] : otherIds);
}

function removeEntry(store, entryId) {
  setRateLimited(store, entryId, false);
  store.get(deliveryAtom).failureCounts.delete(entryId);
  return saveStoredValue(store, outboxAtom, (entries) =>
    entries.filter((entry) => entry.id !== entryId)
  );
}

function setRefusal(store, entryId, refusal) {
  return saveStoredValue(store, outboxAtom, (entries) =>
    entries.map((entry) => (entry.id === entryId ? { ...entry, refusal } : entry))
  );
}

function deferEntry(store, entryId, delayMs) {
  const { retryTimers } = store.get(deliveryAtom);

  function resumeEntry() {
    retryTimers.delete(entryId);
    sendNextEntries(store);
  }

  retryTimers.set(entryId, scheduleAction(store, resumeEntry, delayMs));
}

function scheduleRetry(store, entryId, error) {
  const { failureCounts } = store.get(deliveryAtom);
  const failureCount = failureCounts.get(entryId) ?? 0;
  failureCounts.set(entryId, failureCount + 1);
  setRateLimited(store, entryId, error.code === 'rate_limit');
  deferEntry(store, entryId, getRetryDelayMs(error, failureCount));
}

function handleFailure(store, entryId, error) {
  if (isRetryableError(error)) {
    scheduleRetry(store, entryId, error);
  } else if (!(error instanceof ApiError)) {
    getServices(store).crashReporter.reportError(error);
    setRefusal(store, entryId, { code: 'unexpected' });
  } else if (error.code !== 'cancelled') {
    setRefusal(store, entryId, { code: error.code, field: error.details.field });
  }
}

async function sendOrDeferEntry(store, entry) {
  const { isReady, getDelayMs, send, onSent } = getOutboxType(store, entry.type);
  if (isReady && !isReady(store, entry)) {
    deferEntry(store, entry.id, READINESS_CHECK_INTERVAL_MS);
    return;
  }
  const delayMs = getDelayMs?.(store, entry) ?? 0;
  if (delayMs > 0) {
    deferEntry(store, entry.id, delayMs);
    return;
  }
  const result = await send(store, entry);
  await onSent?.(store, entry, result);
  // Removed last: if the app is killed before this line, the next launch repeats both calls.
  removeEntry(store, entry.id);
}

async function processEntry(store, entry) {
  const { sendingIds } = store.get(deliveryAtom);
  try {
    await sendOrDeferEntry(store, entry);
  } catch (error) {
    handleFailure(store, entry.id, error);
    if (error.code === 'cancelled') {
      return;
    }
  } finally {
    sendingIds.delete(entry.id);
  }
  await sendNextEntries(store);
}

/**
 * Returns the outbox entries to start sending now.
 *
 * Within a subject, entries are sent one at a time and in order. A subject that holds an urgent
 * entry never waits for another subject. Any other entry starts only while none is in flight, so
 * that it takes no bandwidth from an urgent one.
 */
function selectEntriesToSend(entries, { isUrgent, isSending, isDeferred }) {
  const pendingEntries = entries.filter((entry) => !entry.refusal);
  const urgentSubjects = new Set(pendingEntries.filter(isUrgent).map((entry) => entry.subject));
  const busySubjects = new Set(entries.filter(isSending).map((entry) => entry.subject));

  const candidateEntries = pendingEntries.filter(
    (entry) =>
      entry === pendingEntries.find(({ subject }) => subject === entry.subject) &&
      !busySubjects.has(entry.subject) &&
      !isDeferred(entry)
  );
  const urgentEntries = candidateEntries.filter((entry) => urgentSubjects.has(entry.subject));
  const isIdle = urgentEntries.length === 0 && busySubjects.size === 0;
  return isIdle ? candidateEntries.slice(0, 1) : urgentEntries;
}

async function sendNextEntries(store) {
  const { sendingIds, retryTimers } = store.get(deliveryAtom);
  const entries = selectEntriesToSend(store.get(outboxAtom), {
    isUrgent: (entry) => findOutboxType(store, entry.type)?.isUrgent,
    isSending: (entry) => sendingIds.has(entry.id),
    isDeferred: (entry) => retryTimers.has(entry.id),
  });
  entries.forEach((entry) => sendingIds.add(entry.id));
  await Promise.all(entries.map((entry) => processEntry(store, entry)));
}

/** Tries each pending entry now, whatever its backoff. Resolves when those attempts have ended. */
export function flushOutbox(store) {
  const { retryTimers } = store.get(deliveryAtom);
  retryTimers.forEach((timer) => clearTimeout(timer));
  retryTimers.clear();
  return sendNextEntries(store);
}

/**
 * Queues a request of `type`, a key of OUTBOX_TYPES in handlers.js, and starts sending. Resolves
 * with whether the entry was written to storage, without waiting for the server.
 *
 * `id` is the idempotency key: an id that is already pending is ignored, and a refused entry with
 * that id is replaced. Entries with the same `subject` are sent in order.
 */
export function addToOutbox(store, { type, payload, id = getServices(store).createId(), subject }) {
  // Throws for an unknown `type`, before anything is stored.
  getOutboxType(store, type);
  const createdAt = new Date().toISOString();
  const newEntry = { id, type, subject: subject ?? id, payload, createdAt, refusal: null };
  const isPending = findEntry(store, id)?.refusal === null;
  const writePromise = saveStoredValue(store, outboxAtom, (entries) =>
    isPending ? entries : [...entries.filter((entry) => entry.id !== id), newEntry]
  );
  sendNextEntries(store);
  return writePromise;
}

export function updateOutboxPayload(store, entryId, changes) {
  return saveStoredValue(store, outboxAtom, (entries) =>
    entries.map((entry) =>
      entry.id === entryId ? { ...entry, payload: { ...entry.payload, ...changes } } : entry
    )
  );
}

export function retryOutboxEntry(store, entryId) {
  setRefusal(store, entryId, null);
  return flushOutbox(store);
}

export async function discardOutboxEntry(store, entryId) {
  const entry = findEntry(store, entryId);
  if (entry) {
    await removeEntry(store, entryId);
    sendNextEntries(store);
    await findOutboxType(store, entry.type)?.onDiscard?.(store, entry);
  }
}

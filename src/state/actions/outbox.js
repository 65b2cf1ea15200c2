import { ApiError, getRetryDelayMs, isRetryableError } from '../../api/errors.js';
import { outboxAtom } from '../atoms/outbox.js';
import { getServices } from '../atoms/services.js';
import { createSessionAtom, scheduleAction } from '../core/session.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { selectEntriesToSend } from '../rules/outboxOrder.js';
import { outboxTypesAtom } from '../selectors/outbox.js';

// Each collection is keyed by entry id.
const deliveryAtom = createSessionAtom(() => ({
  sendingIds: new Set(),
  retryTimers: new Map(),
  failureCounts: new Map(),
}));

function getEntryType(store, entry) {
  return store.get(outboxTypesAtom)[entry.type];
}

function findEntry(store, entryId) {
  return store.get(outboxAtom).find((entry) => entry.id === entryId);
}

function removeEntry(store, entryId) {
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

function scheduleRetry(store, entryId, error) {
  const { retryTimers, failureCounts } = store.get(deliveryAtom);
  const failureCount = failureCounts.get(entryId) ?? 0;

  function endBackoff() {
    retryTimers.delete(entryId);
    sendReadyEntries(store);
  }

  failureCounts.set(entryId, failureCount + 1);
  retryTimers.set(entryId, scheduleAction(store, endBackoff, getRetryDelayMs(error, failureCount)));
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

async function sendEntry(store, entry) {
  const { sendingIds } = store.get(deliveryAtom);
  try {
    const { send, onSent } = getEntryType(store, entry);
    const result = await send(store, entry);
    // The entry goes last: if the app dies in between, the repeated request gets the same result.
    await onSent?.(store, entry, result);
    removeEntry(store, entry.id);
  } catch (error) {
    handleFailure(store, entry.id, error);
    if (error.code === 'cancelled') {
      return;
    }
  } finally {
    sendingIds.delete(entry.id);
  }
  await sendReadyEntries(store);
}

async function sendReadyEntries(store) {
  const { sendingIds, retryTimers } = store.get(deliveryAtom);
  const entries = selectEntriesToSend(store.get(outboxAtom), {
    isUrgent: (entry) => getEntryType(store, entry)?.isUrgent,
    isSending: (entry) => sendingIds.has(entry.id),
    isBackingOff: (entry) => retryTimers.has(entry.id),
  });
  entries.forEach((entry) => sendingIds.add(entry.id));
  await Promise.all(entries.map((entry) => sendEntry(store, entry)));
}

/** Tries each pending entry now, whatever its backoff. Resolves when those attempts have ended. */
export function flushOutbox(store) {
  const { retryTimers } = store.get(deliveryAtom);
  retryTimers.forEach((timer) => clearTimeout(timer));
  retryTimers.clear();
  return sendReadyEntries(store);
}

/**
 * Queues a request of `type`, a key of some feature's `outboxTypes`, and starts sending. Resolves
 * with whether the entry was written to storage, without waiting for the server.
 *
 * `id` is the idempotency key: an id that is already pending is ignored, and a refused entry with
 * that id is replaced. Entries with the same `subject` are sent in order.
 */
export function addToOutbox(store, { type, payload, id = getServices(store).createId(), subject }) {
  const createdAt = new Date().toISOString();
  const newEntry = { id, type, subject: subject ?? id, payload, createdAt, refusal: null };
  const isPending = findEntry(store, id)?.refusal === null;
  const writePromise = saveStoredValue(store, outboxAtom, (entries) =>
    isPending ? entries : [...entries.filter((entry) => entry.id !== id), newEntry]
  );
  sendReadyEntries(store);
  return writePromise;
}

export function retryOutboxEntry(store, entryId) {
  setRefusal(store, entryId, null);
  return flushOutbox(store);
}

export async function discardOutboxEntry(store, entryId) {
  const entry = findEntry(store, entryId);
  if (entry) {
    await removeEntry(store, entryId);
    sendReadyEntries(store);
    await getEntryType(store, entry)?.onDiscard?.(store, entry);
  }
}

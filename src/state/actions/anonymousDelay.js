// Entries that were queued offline would reach the server within milliseconds of each other. The
// arrival time of one that is linked to the device would then reveal who sent an anonymous tip.
import { SECOND_MS } from '@quadlight/common/time.js';
import { atom } from 'jotai';

import { outboxAtom } from '../atoms/outbox.js';

const MIN_DELAY_MS = 15 * SECOND_MS;
export const ANONYMOUS_MAX_DELAY_MS = 60 * SECOND_MS;

const earliestSendTimeAtom = atom(0);

const isOutboxMixedAtom = atom((get) => {
  const pendingEntries = get(outboxAtom).filter((entry) => !entry.refusal);
  const isAnonymous = (entry) => entry.type === 'tip' && entry.payload.anonymous;
  return pendingEntries.some(isAnonymous) && !pendingEntries.every(isAnonymous);
});

/** Starts a random delay when the last linked entry has left. Returns the unsubscribe function. */
export function watchLinkedEntries(store) {
  return store.sub(isOutboxMixedAtom, () => {
    const delayMs = MIN_DELAY_MS + Math.random() * (ANONYMOUS_MAX_DELAY_MS - MIN_DELAY_MS);
    store.set(earliestSendTimeAtom, Date.now() + delayMs);
  });
}

/** Returns 0 unless an anonymous tip shares the outbox with linked entries, or just did. */
export function getAnonymousDelayMs(store) {
  const remainingMs = Math.max(0, store.get(earliestSendTimeAtom) - Date.now());
  return store.get(isOutboxMixedAtom) ? MIN_DELAY_MS : remainingMs;
}

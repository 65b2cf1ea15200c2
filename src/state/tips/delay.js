// A phone that reconnects sends requests with its token at once. An anonymous tip that arrived with
// them would identify its sender, so a queued one waits for a random time first.
import { addDuration, getElapsedMs, SECOND_MS } from '@quadlight/common/time.js';

import { tipEntriesAtom } from './selectors.js';
import { isServerReachableAtom } from '../connection/selectors.js';
import { updateOutboxPayload } from '../outbox/actions.js';

const ANONYMOUS_MIN_DELAY_MS = 15 * SECOND_MS;
export const ANONYMOUS_MAX_DELAY_MS = 60 * SECOND_MS;

/** A `sendAt` beyond the longest delay means that the phone's clock was set back. */
export function getTipDelayMs({ payload: { sendAt } }) {
  const remainingMs = sendAt ? getElapsedMs(Date.now(), sendAt) : 0;
  return remainingMs > 0 && remainingMs <= ANONYMOUS_MAX_DELAY_MS ? remainingMs : 0;
}

/** Stores a `sendAt` for each pending anonymous tip. A delay that is running is not restarted. */
export function delayAnonymousTips(store) {
  if (!store.get(isServerReachableAtom)) {
    return;
  }
  for (const entry of store.get(tipEntriesAtom)) {
    if (entry.payload.anonymous && !entry.refusal && getTipDelayMs(entry) === 0) {
      const delayMs =
        ANONYMOUS_MIN_DELAY_MS + Math.random() * (ANONYMOUS_MAX_DELAY_MS - ANONYMOUS_MIN_DELAY_MS);
      updateOutboxPayload(store, entry.id, {
        sendAt: addDuration(Date.now(), delayMs).toISOString(),
      });
    }
  }
}

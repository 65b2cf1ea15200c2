// What happens to a help request at launch, on foreground and on a timer while it is unfinished.
import { SECOND_MS } from '@quadlight/common/time.js';

import { dismissHelpRequest } from './actions.js';
import { hasSilentRequestAtom, helpRequestAtom } from './atoms.js';
import { ENDED_REQUEST_MAX_AGE_MS, getServerAgeMs } from './rules.js';
import {
  hasUnfinishedRequestAtom,
  isSubmissionQueuedAtom,
  undeliveredInputAtom,
} from './selectors.js';
import { refreshHelpRequest } from './sync.js';
import { syncConversations } from '../chat/actions.js';
import { socketStatusAtom } from '../connection/atoms.js';
import { flushOutbox } from '../outbox/actions.js';
import { openScreen } from '../ui/actions.js';
import { requestedRouteAtom } from '../ui/atoms.js';

export const HELP_POLL_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Dismisses a request ENDED_REQUEST_MAX_AGE_MS after its end, so that its quiet mode ends too. One
 * with undelivered input stays, because the member may not have seen that yet.
 */
export function dismissOldHelpRequest(store) {
  const record = store.get(helpRequestAtom)?.record;
  const ageMs = record?.endedAt ? getServerAgeMs(record, record.endedAt, Date.now()) : 0;
  if (ageMs >= ENDED_REQUEST_MAX_AGE_MS && !store.get(undeliveredInputAtom)) {
    dismissHelpRequest(store);
  }
}

export function resumeHelpRequest(store) {
  dismissOldHelpRequest(store);
  // A tapped notification that launched the app has already set `requestedRouteAtom`.
  if (store.get(hasSilentRequestAtom) && !store.get(requestedRouteAtom)) {
    openScreen(store, 'HelpRequest');
  }
}

/** The outbox's backoff grows to 30 s, which is too long for a request for help. */
export async function retryQueuedSubmission(store) {
  if (store.get(isSubmissionQueuedAtom)) {
    await flushOutbox(store);
  }
}

function pollHelpRequest(store) {
  retryQueuedSubmission(store);
  if (store.get(socketStatusAtom) !== 'connected') {
    refreshHelpRequest(store);
    syncConversations(store);
  }
}

/** Polls whenever a request is unfinished, until the returned function is called. */
export function startHelpPolling(store) {
  let interval = null;

  function updateInterval() {
    clearInterval(interval);
    if (store.get(hasUnfinishedRequestAtom)) {
      interval = setInterval(() => pollHelpRequest(store), HELP_POLL_INTERVAL_MS);
    }
  }

  updateInterval();
  const unsubscribe = store.sub(hasUnfinishedRequestAtom, updateInterval);
  return () => {
    unsubscribe();
    clearInterval(interval);
  };
}

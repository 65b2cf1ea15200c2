import { SECOND_MS } from '@quadlight/common/time.js';

import { syncConversations } from './conversations.js';
import { refreshHelpRequest } from './helpRecords.js';
import { flushOutbox } from './outbox.js';
import { socketStatusAtom } from '../atoms/connection.js';
import { hasUnfinishedRequestAtom, isSubmissionQueuedAtom } from '../selectors/help.js';

export const HELP_POLL_INTERVAL_MS = 5 * SECOND_MS;

/** The outbox's own backoff grows to 30 s, which is too long for a request for help. */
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

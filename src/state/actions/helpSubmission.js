import { getConversation, removeConversation } from './conversations.js';
import {
  restartHelpTrack,
  startCountdownTrack,
  stopCountdownTrack,
  updateKnownPosition,
} from './helpTracking.js';
import { openScreen } from './navigation.js';
import { addToOutbox, discardOutboxEntry, flushOutbox } from './outbox.js';
import { stopTools } from './tools.js';
import {
  HELP_CONVERSATION_KEY,
  helpProfileAtom,
  helpRequestAtom,
  isHelpCountdownActiveAtom,
} from '../atoms/help.js';
import { getServices } from '../atoms/services.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { applySubmission, isRequestActive } from '../rules/helpRequests.js';
import { cancellationEntriesAtom, submissionEntriesAtom } from '../selectors/help.js';
import { knownPositionAtom } from '../selectors/position.js';

export function removeHelpConversation(store) {
  return removeConversation(store, getConversation(store, HELP_CONVERSATION_KEY)?.id);
}

/** A call leaves a cancellation queued, or the server's request would stay a silent one. */
function discardSupersededEntries(store, kind) {
  const cancellations = kind === 'silent' ? store.get(cancellationEntriesAtom) : [];
  const refusedSubmissions = store.get(submissionEntriesAtom).filter((entry) => entry.refusal);
  for (const entry of [...cancellations, ...refusedSubmissions]) {
    discardOutboxEntry(store, entry.id);
  }
}

/**
 * Sends a request of `kind`. It awaits nothing, and each submission is its own outbox subject, so
 * no fix, storage write or earlier entry can delay it.
 */
export function submitHelpRequest(store, kind) {
  const previousRequest = store.get(helpRequestAtom);
  const id = getServices(store).createId();
  const submission = { id, kind, requestedAt: new Date().toISOString() };
  const request = applySubmission(previousRequest, submission);
  const payload = {
    ...submission,
    ...request.details,
    ...store.get(helpProfileAtom),
    ...store.get(knownPositionAtom),
  };

  discardSupersededEntries(store, kind);
  addToOutbox(store, { type: 'helpSubmission', id, payload });
  saveStoredValue(store, helpRequestAtom, request);
  if (!isRequestActive(previousRequest)) {
    removeHelpConversation(store);
  }
  flushOutbox(store);
}

export function startHelpCountdown(store) {
  store.set(isHelpCountdownActiveAtom, true);
  stopTools(store);
  updateKnownPosition(store);
  startCountdownTrack(store);
}

export function stopHelpCountdown(store) {
  store.set(isHelpCountdownActiveAtom, false);
  stopCountdownTrack(store);
}

export function sendSilentRequest(store) {
  const { localNotifications, crashReporter } = getServices(store);
  submitHelpRequest(store, 'silent');
  restartHelpTrack(store);
  // Only now, so that neither quiet mode nor the tracker stops between countdown and request.
  stopHelpCountdown(store);
  localNotifications.cancelAllNotifications().catch(crashReporter.reportError);
  openScreen(store, 'HelpRequest');
}

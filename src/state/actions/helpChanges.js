import { removeHelpConversation } from './helpSubmission.js';
import { restartHelpTrack, stopHelpTrack } from './helpTracking.js';
import { saveMessageDraft } from './messages.js';
import { addToOutbox, discardOutboxEntry } from './outbox.js';
import { HELP_CONVERSATION_KEY, helpRequestAtom } from '../atoms/help.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { getRequestId } from '../rules/helpRequests.js';
import { helpMessageEntriesAtom } from '../selectors/help.js';

export function updateHelpRequest(store, changes) {
  return saveStoredValue(store, helpRequestAtom, (request) => ({ ...request, ...changes }));
}

/** The entry shares the latest submission's subject, so it is sent after it. */
function queueChange(store, type, fields) {
  const request = store.get(helpRequestAtom);
  const payload = { helpRequestId: getRequestId(request), ...fields };
  addToOutbox(store, { type, subject: request.submissionId, payload });
}

/** `changes` holds any of `isHiding`, `isHurt`, `isFollowed` and `room`. */
export function saveHelpDetails(store, changes) {
  queueChange(store, 'helpDetails', { changes });
  updateHelpRequest(store, { details: { ...store.get(helpRequestAtom).details, ...changes } });
}

export function extendHelpTracking(store) {
  queueChange(store, 'helpExtension');
  restartHelpTrack(store);
}

/** A submission that is still queued stays queued: dispatch must learn of it, as cancelled. */
export function cancelHelpRequest(store) {
  queueChange(store, 'helpCancellation');
  updateHelpRequest(store, { isCancelled: true });
  stopHelpTrack(store);
}

/** Removes the phone's copy of the request and its messages, which ends the request's quiet mode. */
export async function dismissHelpRequest(store) {
  await Promise.all([
    saveStoredValue(store, helpRequestAtom, null),
    stopHelpTrack(store),
    saveMessageDraft(store, HELP_CONVERSATION_KEY, ''),
    removeHelpConversation(store),
    ...store.get(helpMessageEntriesAtom).map((entry) => discardOutboxEntry(store, entry.id)),
  ]);
}

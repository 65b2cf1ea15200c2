import { atom } from 'jotai';

import { HELP_CONVERSATION_KEY, helpRequestAtom, helpSyncStatusAtom } from './atoms.js';
import { hasRequestEnded } from './rules.js';
import { selectMessageRows, selectUnreadCount } from '../chat/selectors.js';
import { isNetworkOnlineAtom } from '../connection/atoms.js';
import { isDisconnectedAtom } from '../connection/selectors.js';
import { selectOutboxEntries, selectPendingCount } from '../outbox/selectors.js';
import { knownPositionAtom, proximityLookupAtom } from '../position/selectors.js';
import { tracksAtom } from '../tracking/atoms.js';

const messageRowsAtom = selectMessageRows(HELP_CONVERSATION_KEY);

export const submissionEntriesAtom = selectOutboxEntries('helpSubmission');
export const detailEntriesAtom = selectOutboxEntries('helpDetails');
export const cancellationEntriesAtom = selectOutboxEntries('helpCancellation');
export const helpMessageEntriesAtom = selectOutboxEntries('helpMessage');
export const pendingExtensionCountAtom = selectPendingCount('helpExtension');
export const pendingHelpMessageCountAtom = selectPendingCount('helpMessage');
export const pendingQuietCountAtom = selectPendingCount('quietPeriod');

export const unreadHelpCountAtom = selectUnreadCount(HELP_CONVERSATION_KEY);
export const hasHelpMessagesAtom = atom((get) => get(messageRowsAtom).length > 0);

export const isSubmissionQueuedAtom = atom((get) =>
  get(submissionEntriesAtom).some(
    (entry) => entry.id === get(helpRequestAtom)?.submissionId && !entry.refusal
  )
);

export const hasUnfinishedRequestAtom = atom((get) => {
  const request = get(helpRequestAtom);
  return request !== null && !hasRequestEnded(request);
});

/** True when the socket is closed and HTTP polling fails too, or the phone is offline. */
export const isHelpContactLostAtom = atom(
  (get) =>
    get(isDisconnectedAtom) && (!get(isNetworkOnlineAtom) || get(helpSyncStatusAtom) === 'failed')
);

export const helpTrackAtom = atom((get) => get(tracksAtom).find((track) => track.type === 'help'));

/** Unlike isOffCampusAtom, it accepts any fix that is farther from campus than its `accuracyM`. */
export const wasLastOffCampusAtom = atom((get) => {
  const position = get(knownPositionAtom);
  const proximity = position && get(proximityLookupAtom)(position);
  return proximity?.isOnCampus === false && proximity.campusDistanceM > (position.accuracyM ?? 0);
});

import { atom } from 'jotai';

import { isDisconnectedAtom } from './connection.js';
import { selectMessageRows, selectUnreadCount } from './conversations.js';
import { selectOutboxEntries, selectPendingCount } from './outbox.js';
import { knownPositionAtom, proximityLookupAtom } from './position.js';
import { isNetworkOnlineAtom } from '../atoms/connection.js';
import { HELP_CONVERSATION_KEY, helpRequestAtom, helpSyncStatusAtom } from '../atoms/help.js';
import { tracksAtom } from '../atoms/tracking.js';
import { hasRequestEnded } from '../rules/helpRequests.js';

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

/** A closed socket alone is not enough, since polling may still work. */
export const isHelpContactLostAtom = atom(
  (get) =>
    get(isDisconnectedAtom) && (!get(isNetworkOnlineAtom) || get(helpSyncStatusAtom) === 'failed')
);

export const helpTrackAtom = atom((get) => get(tracksAtom).find((track) => track.type === 'help'));

/** Unlike isOffCampusAtom it trusts an old fix, and a coarse one that is far enough from campus. */
export const wasLastOffCampusAtom = atom((get) => {
  const position = get(knownPositionAtom);
  const proximity = position && get(proximityLookupAtom)(position);
  return proximity?.isOnCampus === false && proximity.campusDistanceM > (position.accuracyM ?? 0);
});

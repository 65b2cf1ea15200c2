import { getEscortSchedule } from '@quadlight/common/officeHours.js';
import { atom } from 'jotai';

import { HELP_CONVERSATION_KEY, helpRequestAtom, helpSyncStatusAtom } from './atoms.js';
import { hasRequestEnded, pickUndeliveredDetails } from './rules.js';
import { selectMessageRows, selectUnreadCount } from '../chat/selectors.js';
import { isNetworkOnlineAtom } from '../connection/atoms.js';
import { isDisconnectedAtom } from '../connection/selectors.js';
import { districtAtom } from '../directory/selectors.js';
import { selectOutboxEntries, selectPendingCount } from '../outbox/selectors.js';
import { knownPositionAtom, localCampusAtom, proximityLookupAtom } from '../position/selectors.js';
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

/** A cancelled request is unfinished until dispatch closes it, because they may still write. */
export const hasUnfinishedRequestAtom = atom((get) => {
  const request = get(helpRequestAtom);
  return request !== null && !request.record?.closedAt;
});

/** True while the member can answer a dispatcher who wrote after the cancellation. */
export const canAnswerAfterCancellationAtom = atom((get) => {
  const { state, endedAt, closedAt } = get(helpRequestAtom)?.record ?? {};
  return (
    state === 'cancelled' &&
    !closedAt &&
    get(messageRowsAtom).some(({ sender, time }) => sender === 'staff' && time >= endedAt)
  );
});

/** The `{details, messageEntries}` that dispatch lacked when it closed the request, or null. */
export const undeliveredInputAtom = atom((get) => {
  const request = get(helpRequestAtom);
  if (!request || !hasRequestEnded(request)) {
    return null;
  }
  const details = pickUndeliveredDetails(request);
  const messageEntries = get(helpMessageEntriesAtom).filter(
    ({ refusal }) => refusal?.code === 'request_closed'
  );
  const isEmpty = Object.keys(details).length === 0 && messageEntries.length === 0;
  return isEmpty ? null : { details, messageEntries };
});

/** True when the socket is closed and HTTP polling fails too, or the phone is offline. */
export const isHelpContactLostAtom = atom(
  (get) =>
    get(isDisconnectedAtom) && (!get(isNetworkOnlineAtom) || get(helpSyncStatusAtom) === 'failed')
);

export const helpTrackAtom = atom((get) => get(tracksAtom).find((track) => track.type === 'help'));

/** Unlike isOffCampusAtom, it accepts an old fix, and a coarse one whose circle reaches no campus. */
export const wasLastOffCampusAtom = atom((get) => {
  const position = get(knownPositionAtom);
  const proximity = position && get(proximityLookupAtom)(position);
  return proximity?.isOnCampus === false && !proximity.isCampusUncertain;
});

/** The result of `getEscortSchedule` for the local campus, or null if it offers no escorts. */
export const escortScheduleAtom = atom((get) => {
  const district = get(districtAtom);
  const campus = get(localCampusAtom);
  // A campus that version 1.0 cached has no `escortHours`.
  return district && campus?.escortHours?.length > 0 ? getEscortSchedule(district, campus) : null;
});

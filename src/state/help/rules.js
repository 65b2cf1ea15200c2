// `request` is the value of helpRequestAtom, and `record` a HelpRequest from the server.
import { getHigherHelpKind } from '@quadlight/common/helpRequestKinds.js';
import { ACKNOWLEDGEMENT_TIMEOUT_MS, isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { getClockOffsetMs, getServerTimeAgeMs } from '@quadlight/common/serverClock.js';
import { addDuration, DAY_MS, getElapsedMs, HOUR_MS, SECOND_MS } from '@quadlight/common/time.js';

export const ANSWER_FIELDS = ['isHiding', 'isHurt', 'isFollowed'];
export const DELIVERY_TIMEOUT_MS = 5 * SECOND_MS;
export const ENDED_REQUEST_MAX_AGE_MS = HOUR_MS;
export const LOST_REQUEST_MAX_AGE_MS = DAY_MS;

const EMPTY_DETAILS = { isHiding: false, isHurt: false, isFollowed: false, room: '' };
const STATE_RANKS = { open: 0, acknowledged: 1, cancelled: 2, resolved: 2 };

/** Tells whether the server has ended the request. */
export function hasRequestEnded({ record }) {
  return record !== null && !isHelpRequestOpen(record);
}

/** Tells whether the member is still asking for help. `request` may be null. */
export function isRequestActive(request) {
  return request !== null && !request.isCancelled && !hasRequestEnded(request);
}

/** The server accepts the id of any submission that it has stored in place of the record's id. */
export function getRequestId({ record, submissionId }) {
  return record?.id ?? submissionId;
}

/** Returns the request after `submission`. An active request keeps the higher kind. */
export function applySubmission(request, { id, kind, requestedAt }, details) {
  const isRepeat = isRequestActive(request);
  return {
    kind: isRepeat ? getHigherHelpKind(request.kind, kind) : kind,
    submissionId: id,
    requestedAt,
    details: isRepeat ? request.details : { ...EMPTY_DETAILS, ...details },
    isCancelled: false,
    record: null,
  };
}

/** Returns the age of `serverTime`, one of the times in `record`, at the phone's time `now`. */
export function getServerAgeMs(record, serverTime, now) {
  const clockOffsetMs = getClockOffsetMs(record.serverTime, record.receivedAt);
  // `now` precedes `receivedAt` if the phone's clock was set back. The difference then counts as
  // elapsed time, so that an old position does not appear recent.
  const recordAgeMs = Math.abs(getElapsedMs(record.receivedAt, now));
  return getServerTimeAgeMs(serverTime, record.receivedAt, clockOffsetMs) + recordAgeMs;
}

export function pickDetails({ isHiding, isHurt, isFollowed, room, pickupPlace, destinationPlace }) {
  const escortPlaces = pickupPlace && { pickupPlace, destinationPlace };
  return { isHiding, isHurt, isFollowed, room: room ?? '', ...escortPlaces };
}

/** Returns the answers and the room that the member gave and the server's `record` lacks. */
export function pickUndeliveredDetails({ details, record }) {
  return Object.fromEntries(
    Object.entries(details).filter(([field, value]) => value && value !== record[field])
  );
}

/** Returns the request for a `record` that the phone has no copy of. */
export function createRequestFromRecord(record) {
  const { id, kind, state, alarmedAt, receivedAt } = record;
  const ageMs = getServerAgeMs(record, alarmedAt, receivedAt);
  return {
    kind,
    submissionId: id,
    requestedAt: addDuration(receivedAt, -ageMs).toISOString(),
    details: pickDetails(record),
    isCancelled: state === 'cancelled',
    record,
  };
}

/** Tells whether a safety timer has raised `record` since `request`, which may be null, ended. */
export function isNewTimerRequest(record, request) {
  if (record.kind !== 'timer') {
    return false;
  }
  if (!request) {
    return isHelpRequestOpen(record);
  }
  return (
    hasRequestEnded(request) &&
    !isRecordOutdated(record, request.record) &&
    (isHelpRequestOpen(record) || record.id !== request.record.id)
  );
}

function isSeen({ acknowledgedAt, closedAt }) {
  return Boolean(acknowledgedAt || closedAt);
}

/** Responses and frames arrive in any order. Only a later `alarmedAt` reopens a request. */
export function isRecordOutdated(record, knownRecord) {
  const order =
    getElapsedMs(knownRecord.alarmedAt, record.alarmedAt) ||
    STATE_RANKS[record.state] - STATE_RANKS[knownRecord.state] ||
    Boolean(record.closedAt) - Boolean(knownRecord.closedAt) ||
    isSeen(record) - isSeen(knownRecord) ||
    record.responseRevision - knownRecord.responseRevision ||
    getElapsedMs(knownRecord.serverTime, record.serverTime);
  return order < 0;
}

/**
 * Tells whether the server has lost `request`, or changes to it while it is active. `record` may be
 * null, and must have been requested after `request.record` arrived.
 */
export function isRequestLost(request, record) {
  if (!record) {
    return true;
  }
  // `serverTime` is left out of the comparison, because two processes' clocks can differ.
  const { serverTime } = request.record;
  return isRequestActive(request) && isRecordOutdated({ ...record, serverTime }, request.record);
}

function getChangeStatus(record, now) {
  if (!record.isConsoleConnected) {
    return 'changeNoConsole';
  }
  const waitMs = getServerAgeMs(record, record.alarmedAt, now);
  return waitMs < ACKNOWLEDGEMENT_TIMEOUT_MS ? 'changeWaiting' : 'changeUnanswered';
}

/**
 * Returns what the member is told. Before the server's confirmation it is 'sending', 'unreachable'
 * or 'failed'; then 'waiting', 'noConsole', 'unanswered', 'acknowledged', 'enRoute' or 'onScene';
 * after an urgent answer one of getChangeStatus; and at the end 'cancelling', 'cancellationUnseen',
 * 'cancelled' or 'resolved'. `isQueued` tells whether the outbox is still trying.
 */
export function getHelpStatus(request, { now, isQueued, isOnline }) {
  const { record, requestedAt, isCancelled } = request;
  const waitMs = Math.abs(getElapsedMs(requestedAt, now));

  if (hasRequestEnded(request)) {
    return record.state === 'cancelled' && !isSeen(record) ? 'cancellationUnseen' : record.state;
  }
  if (isCancelled) {
    return 'cancelling';
  }
  if (!record && !isQueued) {
    return 'failed';
  }
  if (!record) {
    return isOnline && waitMs < DELIVERY_TIMEOUT_MS ? 'sending' : 'unreachable';
  }
  if (record.hasUnseenChange) {
    return getChangeStatus(record, now);
  }
  if (record.responseStatus) {
    return record.responseStatus;
  }
  if (record.state === 'acknowledged') {
    return 'acknowledged';
  }
  if (!record.isConsoleConnected) {
    return 'noConsole';
  }
  return waitMs < ACKNOWLEDGEMENT_TIMEOUT_MS ? 'waiting' : 'unanswered';
}

// Sends a help request's outbox entries, and applies the server's records to `helpRequestAtom`.
import { HELP_KIND_TRAITS } from '@quadlight/common/helpRequestKinds.js';
import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { getElapsedMs } from '@quadlight/common/time.js';

import {
  cancelHelpRequest,
  dismissHelpRequest,
  removeHelpConversation,
  requeueHelpMessages,
  restartHelpTrack,
  stopHelpTrack,
  submitHelpRequest,
  updateHelpRequest,
} from './actions.js';
import { HELP_CONVERSATION_KEY, helpRequestAtom, helpSyncStatusAtom } from './atoms.js';
import {
  createRequestFromRecord,
  getServerAgeMs,
  isNewTimerRequest,
  isRecordOutdated,
  isRequestActive,
  isRequestLost,
  LOST_REQUEST_MAX_AGE_MS,
  pickDetails,
} from './rules.js';
import {
  cancellationEntriesAtom,
  detailEntriesAtom,
  helpTrackAtom,
  pendingHelpMessageCountAtom,
} from './selectors.js';
import { fetchMessages } from '../../api/conversations.js';
import { ApiError } from '../../api/errors.js';
import {
  fetchHelpRequest,
  fetchLatestHelpRequest,
  patchHelpRequest,
  postHelpAction,
  postHelpRequest,
} from '../../api/helpRequests.js';
import { getConversation, linkConversation, sendMessageEntry } from '../chat/actions.js';
import { createSyncAction } from '../core/syncAction.js';
import { getDeviceApi } from '../device/credentials.js';
import { flushOutbox } from '../outbox/actions.js';
import { uploadPoints } from '../tracking/actions.js';
import { openScreen } from '../ui/actions.js';

const REQUEST_ENDED_CODES = ['invalid_state', 'tracking_ended'];

function isOfLatestSubmission(store, entry) {
  return entry.subject === store.get(helpRequestAtom)?.submissionId;
}

/** A submission can join an open request of which the phone has no copy, and so get its details. */
function adoptServerDetails(store, record) {
  const unsentChanges = store.get(detailEntriesAtom).map((entry) => entry.payload.changes);
  updateHelpRequest(store, { details: Object.assign(pickDetails(record), ...unsentChanges) });
}

/** A repeated submission gets a new conversation if the server has lost or closed the request. */
function requeueMessagesIfReplaced(store, record) {
  const conversation = getConversation(store, HELP_CONVERSATION_KEY);
  if (conversation && conversation.id !== record.conversationId) {
    requeueHelpMessages(store);
  }
}

export async function sendHelpSubmission(store, entry) {
  const sentAt = new Date().toISOString();
  const record = await postHelpRequest(getDeviceApi(store), { ...entry.payload, sentAt });

  if (isOfLatestSubmission(store, entry) && !store.get(helpRequestAtom).record) {
    adoptServerDetails(store, record);
    requeueMessagesIfReplaced(store, record);
    await storeHelpRecord(store, record);
  }
  restoreUnfinishedRequest(store);
  // While the request had no `record`, frames were ignored and no message or point was sent.
  refreshHelpRequest(store);
  flushOutbox(store);
  uploadPoints(store);
}

async function receiveChange(store, entry, recordPromise) {
  try {
    await receiveHelpRecord(store, await recordPromise);
  } catch (error) {
    if (REQUEST_ENDED_CODES.includes(error.code)) {
      refreshHelpRequest(store);
    } else if (error.code !== 'not_found') {
      throw error;
    } else if (isOfLatestSubmission(store, entry)) {
      await handleMissingRecord(store);
    }
  }
}

export function sendHelpDetails(store, entry) {
  const { helpRequestId, changes } = entry.payload;
  return receiveChange(store, entry, patchHelpRequest(getDeviceApi(store), helpRequestId, changes));
}

function sendAction(store, entry, actionName) {
  const api = getDeviceApi(store);
  return receiveChange(store, entry, postHelpAction(api, entry.payload.helpRequestId, actionName));
}

export function sendHelpExtension(store, entry) {
  return sendAction(store, entry, 'extend');
}

/** A cancellation waits for the pending messages, so that they reach an open request. */
export function isCancellationReady(store) {
  return !store.get(helpRequestAtom)?.record || store.get(pendingHelpMessageCountAtom) === 0;
}

export function sendHelpCancellation(store, entry) {
  return sendAction(store, entry, 'cancel');
}

/** A message waits for the response to the submission, which has the conversation's id. */
export function isHelpMessageReady(store) {
  const record = store.get(helpRequestAtom)?.record;
  return Boolean(record && getConversation(store, HELP_CONVERSATION_KEY));
}

/** Messages are a separate outbox subject, so that a rate-limited one delays no 'helpDetails'. */
export async function sendHelpMessage(store, entry) {
  try {
    await sendMessageEntry(store, entry, getConversation(store, HELP_CONVERSATION_KEY).id);
  } catch (error) {
    throw error.code === 'invalid_state'
      ? new ApiError({ code: 'request_closed', message: error.message })
      : error;
  }
}

function addReceiptTime(record) {
  return { ...record, receivedAt: new Date().toISOString() };
}

/** Starts the quiet mode and tracking of a request that a safety timer has raised or joined. */
function applyTimerKind(store) {
  const request = store.get(helpRequestAtom);
  const { kind, record } = request;
  if (record.kind !== 'timer' || !isRequestActive(request)) {
    return;
  }
  if (kind !== 'timer') {
    updateHelpRequest(store, { kind: 'timer' });
  }
  const trackingMs = -getServerAgeMs(record, record.trackingEndsAt, Date.now());
  if (trackingMs > 0 && !store.get(helpTrackAtom)) {
    restartHelpTrack(store, trackingMs);
  }
}

/**
 * A submission and a cancellation can reach the server out of order, because a submission waits for
 * no other entry. If `record.state` then contradicts `isCancelled`, the later one is sent again.
 */
async function storeHelpRecord(store, record) {
  const { kind, isCancelled, submissionId } = store.get(helpRequestAtom);
  // The phone has submitted nothing to such a request, so a late "I'm safe" may cancel it.
  const isRaisedByTimer = kind === 'timer' && submissionId === record.id;
  if (record.state === 'cancelled' && !isCancelled && !isRaisedByTimer) {
    submitHelpRequest(store, kind);
    return;
  }
  if (isHelpRequestOpen(record) && isCancelled && store.get(cancellationEntriesAtom).length === 0) {
    cancelHelpRequest(store);
  }
  await Promise.all([
    updateHelpRequest(store, { record: addReceiptTime(record) }),
    linkConversation(store, HELP_CONVERSATION_KEY, record.conversationId),
    isHelpRequestOpen(record) ? null : stopHelpTrack(store),
    applyTimerKind(store),
  ]);
}

function adoptHelpRecord(store, record) {
  updateHelpRequest(store, createRequestFromRecord(addReceiptTime(record)));
  return storeHelpRecord(store, record);
}

/** Ignores `record` until the latest submission is confirmed, because it may predate that. */
export async function receiveHelpRecord(store, record) {
  const request = store.get(helpRequestAtom);
  if (isNewTimerRequest(record, request)) {
    removeHelpConversation(store);
    await adoptHelpRecord(store, record);
  } else if (request?.record && !isRecordOutdated(record, request.record)) {
    await storeHelpRecord(store, record);
  }
}

/** Fetches the request that a safety timer has raised, even if it has ended since. */
export async function fetchTimerRequest(store) {
  const record = await fetchLatestHelpRequest(getDeviceApi(store));
  if (record) {
    await (store.get(helpRequestAtom)
      ? receiveHelpRecord(store, record)
      : adoptHelpRecord(store, record));
  }
}

/**
 * Asks again for an active request that the server has lost, as in a restore from a backup. After
 * LOST_REQUEST_MAX_AGE_MS without contact it gets the status 'failed' instead, and the member decides.
 */
async function handleMissingRecord(store) {
  const request = store.get(helpRequestAtom);
  const { kind, record } = request;
  if (!isRequestActive(request)) {
    await dismissHelpRequest(store);
  } else if (record && getElapsedMs(record.receivedAt, Date.now()) < LOST_REQUEST_MAX_AGE_MS) {
    submitHelpRequest(store, kind);
    requeueHelpMessages(store);
    if (HELP_KIND_TRAITS[kind].isTracked) {
      restartHelpTrack(store);
    }
  } else {
    await updateHelpRequest(store, { record: null });
  }
}

export const refreshHelpRequest = createSyncAction(async (store) => {
  const request = store.get(helpRequestAtom);
  if (!request?.record) {
    return;
  }
  const latestRecord = await fetchLatestHelpRequest(getDeviceApi(store));
  // After a change of the server's clock, an earlier request can be listed as the latest.
  const record = isRequestLost(request, latestRecord)
    ? await fetchHelpRequest(getDeviceApi(store), request.record.id)
    : latestRecord;
  if (!isRequestLost(request, record)) {
    await receiveHelpRecord(store, record);
  } else if (store.get(helpRequestAtom)?.submissionId === request.submissionId) {
    await handleMissingRecord(store);
  }
}, helpSyncStatusAtom);

/** After a 404 the new track starts at once: Android cannot restart the tracker in the background. */
export function handleHelpTrackEnd(store, track, error) {
  const isOfCurrentRequest = store.get(helpRequestAtom)?.record && !store.get(helpTrackAtom);
  return error.code === 'not_found' && isOfCurrentRequest
    ? handleMissingRecord(store)
    : refreshHelpRequest(store);
}

async function restoreRequest(store, isRestorable) {
  if (store.get(helpRequestAtom)) {
    return;
  }
  const record = await fetchLatestHelpRequest(getDeviceApi(store));
  if (record && (await isRestorable(record)) && !store.get(helpRequestAtom)) {
    await adoptHelpRecord(store, record);
  }
}

async function hasUnreadReply(store, { conversationId }) {
  const messages = await fetchMessages(getDeviceApi(store), conversationId);
  return messages.some(({ sender, readAt }) => sender === 'staff' && !readAt);
}

/**
 * Recovers an open request that the phone sent but could not store, or a cancelled one to which a
 * dispatcher wrote while the app was closed.
 */
export const restoreUnfinishedRequest = createSyncAction((store) =>
  restoreRequest(
    store,
    (record) => isHelpRequestOpen(record) || (!record.closedAt && hasUnreadReply(store, record))
  )
);

/** Recovers even a dismissed request, since a dispatcher can write after its end. */
const restoreLatestRequest = createSyncAction((store) => restoreRequest(store, () => true));

/** Recovers a dismissed request when a dispatcher writes to it. */
export function restoreRequestOfMessage(store, { sender, helpRequestId }) {
  if (sender === 'staff' && helpRequestId) {
    restoreLatestRequest(store);
  }
}

export function openLatestHelpRequest(store) {
  restoreLatestRequest(store);
  openScreen(store, 'HelpRequest');
}

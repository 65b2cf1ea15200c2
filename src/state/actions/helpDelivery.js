// The outbox handlers of a help request.
import { getDeviceApi } from './credentials.js';
import { updateHelpRequest } from './helpChanges.js';
import {
  handleMissingRecord,
  receiveHelpRecord,
  refreshHelpRequest,
  restoreOpenRequest,
  storeHelpRecord,
} from './helpRecords.js';
import { sendMessageEntry } from './messages.js';
import { flushOutbox } from './outbox.js';
import { uploadPoints } from './trackPoints.js';
import { ApiError } from '../../api/errors.js';
import { patchHelpRequest, postHelpAction, postHelpRequest } from '../../api/helpRequests.js';
import { helpRequestAtom } from '../atoms/help.js';
import { pickDetails } from '../rules/helpRequests.js';
import { detailEntriesAtom, pendingHelpMessageCountAtom } from '../selectors/help.js';

const REQUEST_ENDED_CODES = ['invalid_state', 'tracking_ended'];

function isOfLatestSubmission(store, entry) {
  return entry.subject === store.get(helpRequestAtom)?.submissionId;
}

/** A submission can reopen a cancelled request, whose answers dispatch still sees. */
function adoptServerDetails(store, record) {
  const unsentChanges = store.get(detailEntriesAtom).map((entry) => entry.payload.changes);
  updateHelpRequest(store, { details: Object.assign(pickDetails(record), ...unsentChanges) });
}

export async function sendSubmission(store, entry) {
  const sentAt = new Date().toISOString();
  const record = await postHelpRequest(getDeviceApi(store), { ...entry.payload, sentAt });

  if (isOfLatestSubmission(store, entry) && !store.get(helpRequestAtom).record) {
    adoptServerDetails(store, record);
    await storeHelpRecord(store, record);
  }
  restoreOpenRequest(store);
  // Frames were ignored until now, and messages and points were held back.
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

export function sendDetails(store, entry) {
  const { helpRequestId, changes } = entry.payload;
  return receiveChange(store, entry, patchHelpRequest(getDeviceApi(store), helpRequestId, changes));
}

function sendAction(store, entry, actionName) {
  const api = getDeviceApi(store);
  return receiveChange(store, entry, postHelpAction(api, entry.payload.helpRequestId, actionName));
}

export function sendExtension(store, entry) {
  return sendAction(store, entry, 'extend');
}

export async function sendCancellation(store, entry) {
  if (store.get(helpRequestAtom)?.record && store.get(pendingHelpMessageCountAtom) > 0) {
    throw new ApiError({ code: 'unavailable', message: 'Earlier messages are still pending' });
  }
  await sendAction(store, entry, 'cancel');
}

/** Messages are a separate outbox subject, so that a rate-limited one delays no answer. */
export async function sendHelpMessage(store, entry) {
  if (!store.get(helpRequestAtom)?.record) {
    throw new ApiError({ code: 'unavailable', message: 'The submission is not confirmed yet' });
  }
  try {
    await sendMessageEntry(store, entry);
  } catch (error) {
    throw error.code === 'invalid_state'
      ? new ApiError({ code: 'request_closed', message: error.message })
      : error;
  }
}

import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';

import { linkConversation } from './conversations.js';
import { getDeviceApi } from './credentials.js';
import { cancelHelpRequest, dismissHelpRequest, updateHelpRequest } from './helpChanges.js';
import { submitHelpRequest } from './helpSubmission.js';
import { stopHelpTrack } from './helpTracking.js';
import { fetchLatestHelpRequest } from '../../api/helpRequests.js';
import { HELP_CONVERSATION_KEY, helpRequestAtom, helpSyncStatusAtom } from '../atoms/help.js';
import { createSyncAction } from '../core/syncAction.js';
import {
  createRequestFromRecord,
  ENDED_REQUEST_MAX_AGE_MS,
  getServerAgeMs,
  isRecordOutdated,
  isRequestActive,
} from '../rules/helpRequests.js';
import { cancellationEntriesAtom } from '../selectors/help.js';

function addReceiptTime(record) {
  return { ...record, receivedAt: new Date().toISOString() };
}

/**
 * Submissions wait for no other entry, so a delayed cancellation or submission can reach the server
 * after the member has decided otherwise. The latest decision is then sent again.
 */
export async function storeHelpRecord(store, record) {
  const { kind, isCancelled } = store.get(helpRequestAtom);
  if (record.state === 'cancelled' && !isCancelled) {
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
  ]);
}

/** Until the latest submission is confirmed, any other `record` may be from before it. */
export async function receiveHelpRecord(store, record) {
  const knownRecord = store.get(helpRequestAtom)?.record;
  if (knownRecord && !isRecordOutdated(record, knownRecord)) {
    await storeHelpRecord(store, record);
  }
}

/** The server lacks the request, as after a restored backup. An active one shows as 'failed'. */
export function handleMissingRecord(store) {
  return isRequestActive(store.get(helpRequestAtom))
    ? updateHelpRequest(store, { record: null })
    : dismissHelpRequest(store);
}

export const refreshHelpRequest = createSyncAction(async (store) => {
  const request = store.get(helpRequestAtom);
  if (!request?.record) {
    return;
  }
  const record = await fetchLatestHelpRequest(getDeviceApi(store));
  if (record) {
    await receiveHelpRecord(store, record);
  } else if (store.get(helpRequestAtom) === request) {
    await handleMissingRecord(store);
  }
}, helpSyncStatusAtom);

async function restoreRequest(store, isRestorable) {
  if (store.get(helpRequestAtom)) {
    return;
  }
  const record = await fetchLatestHelpRequest(getDeviceApi(store));
  if (record && isRestorable(record) && !store.get(helpRequestAtom)) {
    updateHelpRequest(store, createRequestFromRecord(addReceiptTime(record)));
    await storeHelpRecord(store, record);
  }
}

/** Recovers an open request that the phone sent but could not store. */
export const restoreOpenRequest = createSyncAction((store) =>
  restoreRequest(store, isHelpRequestOpen)
);

/** Recovers even a dismissed request, since a dispatcher can write after its end. */
export const restoreLatestRequest = createSyncAction((store) => restoreRequest(store, () => true));

/** Keeps a request that the member never dismissed from holding the app in quiet mode. */
export function dismissOldRequest(store) {
  const record = store.get(helpRequestAtom)?.record;
  const ageMs = record?.endedAt ? getServerAgeMs(record, record.endedAt, Date.now()) : 0;
  if (ageMs >= ENDED_REQUEST_MAX_AGE_MS) {
    dismissHelpRequest(store);
  }
}

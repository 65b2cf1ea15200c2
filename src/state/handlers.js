// The tables that map a string, from the server or from storage, to the code that handles it.
import {
  fetchMissingAlert,
  receiveAlert,
  receiveAlertCopy,
  receiveOtherCampusAlert,
  receivePhotoWithdrawal,
  storeAlertCopy,
} from './alerts/actions.js';
import { alertSyncStatusAtom, isNextRefreshSilentAtom } from './alerts/atoms.js';
import {
  handleErrorFrame,
  handleMessageFrame,
  receiveReadReceipt,
  receiveTyping,
  resumeChat,
  sendChatEntry,
  syncConversations,
} from './chat/actions.js';
import { isServerReachableAtom } from './connection/selectors.js';
import { openDutyUrl, saveHandledTapId } from './device/actions.js';
import { handledTapIdsAtom } from './device/atoms.js';
import { receiveDirectoryChange } from './directory/actions.js';
import { getHelpPointsUrl } from './help/actions.js';
import { retryQueuedSubmission } from './help/lifecycle.js';
import {
  handleHelpTrackEnd,
  isCancellationReady,
  isHelpMessageReady,
  openLatestHelpRequest,
  receiveHelpRecord,
  restoreRequestOfMessage,
  sendHelpCancellation,
  sendHelpDetails,
  sendHelpExtension,
  sendHelpMessage,
  sendHelpSubmission,
} from './help/sync.js';
import { sendQuietPeriod } from './quiet/actions.js';
import { openRollCall, receiveRollCall, sendCheckIn } from './rollCalls/actions.js';
import { checkTimerArrival } from './safetyTimer/actions.js';
import {
  getTimerPointsUrl,
  receiveTimerRecord,
  refreshTimer,
  sendTimerEnd,
} from './safetyTimer/sync.js';
import { uploadRecipient, uploadShareEvent } from './sharing/actions.js';
import { requestSync } from './sync/actions.js';
import { deleteEntryPhoto, recordSentTip, refreshTips, sendTipEntry } from './tips/actions.js';
import { getTipDelayMs } from './tips/delay.js';
import { ringFakeCall } from './toolbox/actions.js';
import { openScreen } from './ui/actions.js';
import { handleWalkPoints } from './walks/actions.js';
import {
  getWalkPointsUrl,
  handleWalkTrackEnd,
  receiveWalk,
  refreshOpenWalk,
  sendWalkAction,
  sendWalkPath,
} from './walks/sync.js';

/** `(store, data)` by the type of a socket frame. */
const FRAME_HANDLERS = {
  'alert:followUp': receiveOtherCampusAlert,
  'alert:new': receiveAlert,
  'alert:otherCampus': receiveOtherCampusAlert,
  'alert:photoWithdrawn': receivePhotoWithdrawal,
  'directory:changed': receiveDirectoryChange,
  'helpRequest:state': receiveHelpRecord,
  'message:new': (store, message) => {
    handleMessageFrame(store, message);
    restoreRequestOfMessage(store, message);
  },
  'rollCall:new': receiveRollCall,
  'safetyTimer:state': receiveTimerRecord,
  'tip:updated': refreshTips,
  'walk:state': receiveWalk,
  error: handleErrorFrame,
  read: receiveReadReceipt,
  typing: receiveTyping,
};

/** `(store, value)` by a key in the data of a push that has arrived. */
const PUSH_HANDLERS = {
  alertCopy: receiveAlertCopy,
  alertId: fetchMissingAlert,
  conversationId: resumeChat,
  helpRequestId: syncConversations,
  walkId: refreshOpenWalk,
  rollCall: receiveRollCall,
};

/** Also syncs, because a push's copy can be truncated or superseded by a follow-up. */
function openAlert(store, alertId) {
  store.set(alertSyncStatusAtom, 'pending');
  store.set(isNextRefreshSilentAtom, true);
  requestSync(store);
  openScreen(store, 'AlertDetail', { alertId });
}

/** `(store, value)` by a key in the data of a tapped notification, pushed or local. */
const TAP_HANDLERS = {
  alertCopy: storeAlertCopy,
  alertId: openAlert,
  conversationId: (store) => openScreen(store, 'Chat'),
  dutyUrl: openDutyUrl,
  fakeCallerName: ringFakeCall,
  helpRequestId: openLatestHelpRequest,
  rollCall: openRollCall,
  safetyTimerId: (store) => openScreen(store, 'SafetyTimer'),
  walkId: (store) => openScreen(store, 'FriendWalk'),
};

const HELP_OPTIONS = { isUrgent: true, isForHelp: true };

/**
 * By the `type` of an outbox entry. Entries are stored, so a type is never renamed.
 *
 * - `send(store, entry)`: makes the request, which must be idempotent.
 * - `isUrgent?`: the entry does not wait for entries of other subjects.
 * - `isForHelp?`: the entry belongs to a help request, so it stops a pending "Delete my data".
 * - `isReady?(store, entry)`: false while the entry waits for a change of state.
 * - `getDelayMs?(store, entry)`: how much longer the entry must wait, or 0.
 * - `onSent?(store, entry, result)`: runs with the result of `send`, before the entry is removed.
 * - `onDiscard?(store, entry)`: runs after `discardOutboxEntry`.
 * - `reviewScreen?`: the screen that Home links to from its text at `outbox.refused.<type>`.
 */
export const OUTBOX_TYPES = {
  // Urgent, so that a live conversation never waits for a photo upload.
  chatMessage: { send: sendChatEntry, isUrgent: true, reviewScreen: 'Chat' },
  checkIn: { send: sendCheckIn, isUrgent: true },
  helpCancellation: { send: sendHelpCancellation, ...HELP_OPTIONS, isReady: isCancellationReady },
  helpDetails: { send: sendHelpDetails, ...HELP_OPTIONS },
  helpExtension: { send: sendHelpExtension, ...HELP_OPTIONS },
  helpMessage: {
    send: sendHelpMessage,
    ...HELP_OPTIONS,
    isReady: isHelpMessageReady,
    reviewScreen: 'HelpRequest',
  },
  helpSubmission: { send: sendHelpSubmission, ...HELP_OPTIONS },
  imOk: { send: uploadShareEvent },
  quietPeriod: { send: sendQuietPeriod, isUrgent: true },
  recipient: { send: (store, entry) => uploadRecipient(store, entry.subject) },
  safetyTimerEnd: { send: sendTimerEnd, isUrgent: true },
  shareMap: { send: uploadShareEvent },
  tip: {
    send: sendTipEntry,
    // After an attempt the tip can no longer be withdrawn, so none is made that is bound to fail.
    isReady: (store) => store.get(isServerReachableAtom),
    getDelayMs: (store, entry) => getTipDelayMs(entry),
    onSent: recordSentTip,
    onDiscard: deleteEntryPhoto,
    reviewScreen: 'MyTips',
  },
  walkEnd: { send: (store, entry) => sendWalkAction(store, entry.payload) },
  walkPath: { send: (store, entry) => sendWalkPath(store, entry.payload) },
};

/**
 * By the `type` of a track. Tracks are stored, so a type is never renamed. The functions can run in
 * the background task, with no screen mounted. Android's tracking notification shows the texts at
 * `tracking.notifications.<type>`, if there are any.
 *
 * - `getUrl(store, track)`: the route for its points, or null to keep them buffered.
 * - `onPoints?(store, track, points)`: new points were recorded.
 * - `onSent?(store, track, responseBody)`: the server has accepted a batch.
 * - `onEnded?(store, track, error)`: the server answered 404 or 410, which stopped the track.
 */
export const TRACK_TYPES = {
  help: {
    getUrl: getHelpPointsUrl,
    // While Android is locked only the location task runs, so it also retries the submission.
    onPoints: retryQueuedSubmission,
    onSent: (store, track, record) => receiveHelpRecord(store, record),
    onEnded: handleHelpTrackEnd,
  },
  helpCountdown: { getUrl: () => null },
  safetyTimer: {
    getUrl: getTimerPointsUrl,
    onPoints: (store, track, points) => checkTimerArrival(store, points),
    onSent: (store, track, record) => receiveTimerRecord(store, record),
    onEnded: refreshTimer,
  },
  walk: {
    getUrl: getWalkPointsUrl,
    onPoints: (store, track, points) => handleWalkPoints(store, points),
    onSent: (store, track, view) => receiveWalk(store, view),
    onEnded: handleWalkTrackEnd,
  },
};

/** Ignores an unknown `type`, which a newer server may send. */
export function handleFrame(store, { type, data }) {
  FRAME_HANDLERS[type]?.(store, data);
}

export function handlePush(store, data) {
  Object.entries(data).forEach(([key, value]) => PUSH_HANDLERS[key]?.(store, value));
}

/** Ignores a handled `id`: Android repeats the launching tap when it recreates the activity. */
export function handleTap(store, { id, data }) {
  if (!store.get(handledTapIdsAtom).includes(id)) {
    saveHandledTapId(store, id);
    Object.entries(data).forEach(([key, value]) => TAP_HANDLERS[key]?.(store, value));
  }
}

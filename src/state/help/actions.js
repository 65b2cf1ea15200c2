// What the member does to a help request. sync.js exchanges it with the server.
import { HELP_TRACKING_DURATION_MS } from '@quadlight/common/helpRequests.js';
import { helpProfileSchema } from '@quadlight/common/schemas/helpRequests.js';
import { MINUTE_MS } from '@quadlight/common/time.js';

import {
  HELP_CONVERSATION_KEY,
  helpProfileAtom,
  helpRequestAtom,
  isHelpCountdownActiveAtom,
} from './atoms.js';
import { ANSWER_FIELDS, applySubmission, getRequestId, isRequestActive } from './rules.js';
import {
  cancellationEntriesAtom,
  detailEntriesAtom,
  helpMessageEntriesAtom,
  helpTrackAtom,
  isSubmissionQueuedAtom,
  pendingExtensionCountAtom,
  submissionEntriesAtom,
} from './selectors.js';
import { getHelpRequestUrl } from '../../api/helpRequests.js';
import { publicEmergencyContactAtom } from '../calls/selectors.js';
import {
  addMessageEntry,
  getConversation,
  removeConversation,
  saveMessageDraft,
} from '../chat/actions.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { isForegroundAtom } from '../device/atoms.js';
import {
  addToOutbox,
  discardOutboxEntry,
  flushOutbox,
  retryOutboxEntry,
} from '../outbox/actions.js';
import { getPositionMessage, refreshPosition } from '../position/actions.js';
import { isLocationGrantedAtom, knownPositionAtom } from '../position/selectors.js';
import { i18nAtom } from '../profile/selectors.js';
import { shelterRoomAtom } from '../rollCalls/selectors.js';
import { stopTools } from '../toolbox/actions.js';
import { startTrack, stopTrack } from '../tracking/actions.js';
import { openScreen, showToast } from '../ui/actions.js';

const COUNTDOWN_TRACK = { id: 'helpCountdown', type: 'helpCountdown', durationMs: MINUTE_MS };

/** Requests a fix for the submission that may follow. It never prompts for the permission. */
export function updateKnownPosition(store) {
  if (store.get(isLocationGrantedAtom)) {
    refreshPosition(store);
  }
}

/**
 * The tracker can start only in the foreground, and the member may lock the phone during the
 * countdown. This track starts it at the tap, and uploads nothing.
 */
function startCountdownTrack(store) {
  startTrack(store, COUNTDOWN_TRACK);
}

function stopCountdownTrack(store) {
  stopTrack(store, COUNTDOWN_TRACK.id);
}

export function stopHelpTrack(store) {
  return stopTrack(store, store.get(helpTrackAtom)?.id);
}

/** The track gets a new id, so that a late 410 for the previous one cannot stop it. */
export function restartHelpTrack(store, durationMs = HELP_TRACKING_DURATION_MS) {
  const id = getServices(store).createId();
  stopHelpTrack(store);
  startTrack(store, { id, type: 'help', durationMs });
}

/** Returns null while the server would refuse points: before the submission or its extension. */
export function getHelpPointsUrl(store) {
  const record = store.get(helpRequestAtom)?.record;
  const canUpload = record && store.get(pendingExtensionCountAtom) === 0;
  return canUpload ? `${getHelpRequestUrl(record.id)}/points` : null;
}

export function removeHelpConversation(store) {
  return removeConversation(store, getConversation(store, HELP_CONVERSATION_KEY)?.id);
}

/** Queues every text of the member again, in order, for the request that replaces a lost one. */
export function requeueHelpMessages(store) {
  const messages = getConversation(store, HELP_CONVERSATION_KEY)?.messages ?? [];
  const unsentEntries = store.get(helpMessageEntriesAtom);
  const bodies = [
    ...messages.filter(({ sender }) => sender === 'user').map(({ body }) => body),
    ...unsentEntries.map(({ payload }) => payload.body),
  ];
  removeHelpConversation(store);
  unsentEntries.forEach((entry) => discardOutboxEntry(store, entry.id));
  for (const body of bodies) {
    addMessageEntry(store, {
      conversationKey: HELP_CONVERSATION_KEY,
      outboxType: 'helpMessage',
      body,
    });
  }
}

/** For a lower `kind` a queued cancellation is kept, or the server's request would stay 'silent'. */
function discardSupersededEntries(store, kind) {
  const cancellations = kind === 'silent' ? store.get(cancellationEntriesAtom) : [];
  const refusedSubmissions = store.get(submissionEntriesAtom).filter((entry) => entry.refusal);
  for (const entry of [...cancellations, ...refusedSubmissions]) {
    discardOutboxEntry(store, entry.id);
  }
}

/**
 * Sends a request of `kind`. It awaits nothing, and each submission has a new outbox subject, so
 * no fix, storage write or earlier entry can delay it. A new request starts with `details`, and
 * with the room that the member gave in a roll call.
 */
export function submitHelpRequest(store, kind, details = {}) {
  const previousRequest = store.get(helpRequestAtom);
  const id = getServices(store).createId();
  // Only the server raises a 'timer' request. The phone repeats one as 'silent'.
  const submission = {
    id,
    kind: kind === 'timer' ? 'silent' : kind,
    requestedAt: new Date().toISOString(),
  };
  const room = details.room || store.get(shelterRoomAtom);
  const request = applySubmission(previousRequest, submission, { ...details, room });
  const payload = {
    ...submission,
    ...request.details,
    ...store.get(helpProfileAtom),
    ...store.get(knownPositionAtom),
    isAfterCancellation: previousRequest?.isCancelled,
  };

  discardSupersededEntries(store, kind);
  addToOutbox(store, { type: 'helpSubmission', id, payload });
  saveStoredValue(store, helpRequestAtom, request);
  if (!isRequestActive(previousRequest)) {
    store.get(detailEntriesAtom).forEach((entry) => discardOutboxEntry(store, entry.id));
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

export function sendSilentRequest(store, details) {
  const { localNotifications, crashReporter } = getServices(store);
  submitHelpRequest(store, 'silent', details);
  restartHelpTrack(store);
  // After the two calls above, so that quiet mode and the tracker stay on without a gap.
  stopHelpCountdown(store);
  localNotifications.cancelAllNotifications().catch(crashReporter.reportError);
  openScreen(store, 'HelpRequest');
}

/** `places` is `{pickupPlace, destinationPlace}`. It does nothing while a request is active. */
export function requestEscort(store, places) {
  if (!isRequestActive(store.get(helpRequestAtom))) {
    submitHelpRequest(store, 'escort', places);
    restartHelpTrack(store);
  }
}

/** It has no countdown, because the member is already in contact with dispatch. */
export function makeEscortUrgent(store) {
  stopTools(store);
  sendSilentRequest(store);
}

/** Sends a new request with the answers and messages that came too late for the closed one. */
export function resendUndeliveredInput(store, { details, messageEntries }) {
  stopTools(store);
  sendSilentRequest(store, details);
  messageEntries.forEach((entry) => retryOutboxEntry(store, entry.id));
}

/** Sends at once if the member locks the phone during the countdown, which suspends its timer. */
export function completeBackgroundCountdown(store) {
  if (store.get(isHelpCountdownActiveAtom) && !store.get(isForegroundAtom)) {
    sendSilentRequest(store);
  }
}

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

/** An unsent submission stays in the outbox, so dispatch receives it and then its cancellation. */
export function cancelHelpRequest(store) {
  queueChange(store, 'helpCancellation');
  updateHelpRequest(store, { isCancelled: true });
  stopHelpTrack(store);
}

/** Removes the phone's copy of the request and its messages, which ends its quiet mode. */
export async function dismissHelpRequest(store) {
  await Promise.all([
    saveStoredValue(store, helpRequestAtom, null),
    stopHelpTrack(store),
    saveMessageDraft(store, HELP_CONVERSATION_KEY, ''),
    removeHelpConversation(store),
    ...store.get(helpMessageEntriesAtom).map((entry) => discardOutboxEntry(store, entry.id)),
  ]);
}

/** A request with no `record` ignores the server's records, and so would hide a timer's request. */
export async function dismissRefusedEscort(store) {
  const request = store.get(helpRequestAtom);
  if (request?.kind === 'escort' && !request.record && !store.get(isSubmissionQueuedAtom)) {
    discardSupersededEntries(store, 'timer');
    await dismissHelpRequest(store);
  }
}

/** Saves only the valid fields of `values`, because an invalid one would get a request refused. */
export function saveHelpProfile(store, values) {
  const validEntries = Object.entries(values).flatMap(([field, value]) => {
    const { success, data } = helpProfileSchema.shape[field].safeParse(value);
    return success ? [[field, data]] : [];
  });
  return saveStoredValue(store, helpProfileAtom, (profile) => ({
    ...profile,
    ...Object.fromEntries(validEntries),
  }));
}

function createEmergencyText(store) {
  const { t } = store.get(i18nAtom);
  const { details } = store.get(helpRequestAtom);
  const { name, accessNeeds } = store.get(helpProfileAtom);
  const lines = [
    t('help.text.opening'),
    ...ANSWER_FIELDS.map((field) => details[field] && `${t(`help.answers.${field}`)}.`),
    name && t('help.text.name', { name }),
    accessNeeds,
    details.room && t('help.room.value', { room: details.room }),
    getPositionMessage(store) ?? t('help.text.noPosition'),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Opens the SMS composer for the public emergency number, with what the request holds. */
export async function composeEmergencyText(store) {
  const { phone } = store.get(publicEmergencyContactAtom);
  const outcome = await getServices(store).composers.composeSms({
    recipient: phone,
    body: createEmergencyText(store),
    hasShareFallback: false,
  });
  if (outcome === 'unavailable') {
    showToast(store, 'help.text.unavailable', { phone });
  }
}

import { SECOND_MS } from '@quadlight/common/time.js';
import { atom } from 'jotai';

import {
  anonymousTipsAtom,
  EMPTY_TIP_DRAFT,
  sentTipsAtom,
  tipDraftAtom,
  tipSubmissionAtom,
} from './atoms.js';
import { deleteTipPhoto, discardTipDraft, replaceTipDraft } from './draft.js';
import { draftCampusIdAtom } from './selectors.js';
import { ApiError } from '../../api/errors.js';
import { fetchTips, postTip } from '../../api/tips.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { getApi, getDeviceApi } from '../device/credentials.js';
import { addToOutbox, discardOutboxEntry } from '../outbox/actions.js';
import { outboxAtom } from '../outbox/atoms.js';
import { showToast } from '../ui/actions.js';

const PHOTO_REFUSAL_CODES = ['too_large', 'unsupported_media_type', 'photo_missing'];
const ANONYMOUS_MIN_DELAY_MS = 15 * SECOND_MS;
export const ANONYMOUS_MAX_DELAY_MS = 60 * SECOND_MS;

const earliestSendTimeAtom = atom(0);

const isOutboxMixedAtom = atom((get) => {
  const pendingEntries = get(outboxAtom).filter((entry) => !entry.refusal);
  const isAnonymous = (entry) => entry.type === 'tip' && entry.payload.anonymous;
  return pendingEntries.some(isAnonymous) && !pendingEntries.every(isAnonymous);
});

export const refreshTips = createSyncAction(async (store) => {
  await saveStoredValue(store, sentTipsAtom, await fetchTips(getDeviceApi(store)));
});

/** Skips the request on a phone with no sent tip, because all phones reconnect at the same time. */
export function refreshTipsIfAny(store) {
  if (store.get(sentTipsAtom).length > 0) {
    refreshTips(store);
  }
}

/** Moves the draft, with its validated `content`, to the outbox. */
export function submitTip(store, content) {
  const { location, photoId } = store.get(tipDraftAtom);
  const payload = { ...content, location, photoId, campusId: store.get(draftCampusIdAtom) };
  const id = getServices(store).createId();
  store.set(tipSubmissionAtom, { entryId: id, anonymous: content.anonymous, result: null });
  addToOutbox(store, { id, type: 'tip', payload });
  replaceTipDraft(store, EMPTY_TIP_DRAFT);
}

function toTipFields({ id, createdAt, payload: { location, photoId, ...fields } }) {
  return { ...fields, id, lat: location?.lat, lng: location?.lng, writtenAt: createdAt };
}

export async function sendTipEntry(store, entry) {
  const { anonymous, photoId } = entry.payload;
  const photo = photoId && getServices(store).photos.createUploadPart(photoId);
  if (photoId && !photo) {
    throw new ApiError({ code: 'photo_missing', message: 'The file of photoId does not exist' });
  }
  const api = anonymous ? getApi(store) : getDeviceApi(store);
  return postTip(api, { ...toTipFields(entry), sentAt: new Date().toISOString(), photo });
}

/** A repeated request gives the same `refCode`, which must not be listed twice. */
function saveTip(store, tipsAtom, newTip) {
  return saveStoredValue(store, tipsAtom, (tips) =>
    tips.some((tip) => tip.refCode === newTip.refCode) ? tips : [newTip, ...tips]
  );
}

function showResult(store, entry, result) {
  const submission = store.get(tipSubmissionAtom);
  if (submission?.entryId === entry.id) {
    store.set(tipSubmissionAtom, { ...submission, result });
  } else {
    showToast(store, result.isPhotoOmitted ? 'tips.toasts.sentWithoutPhoto' : 'tips.toasts.sent');
  }
}

export async function recordSentTip(store, entry, { refCode, isPhotoOmitted }) {
  const { anonymous, photoId } = entry.payload;
  const result = { refCode, isPhotoOmitted };
  if (anonymous) {
    // No request with the token may follow: its time would link the device to the tip.
    await saveTip(store, anonymousTipsAtom, result);
  } else {
    const hasPhoto = photoId !== null && !isPhotoOmitted;
    const tip = { ...toTipFields(entry), ...result, hasPhoto, status: 'received' };
    await saveTip(store, sentTipsAtom, tip);
    refreshTips(store);
  }
  await deleteTipPhoto(store, photoId);
  showResult(store, entry, result);
}

/** Replaces the draft with the refused tip of `entry`. A photo that was refused is left out. */
export async function editRefusedTip(store, { id, refusal, payload: { campusId, ...fields } }) {
  const photoId = PHOTO_REFUSAL_CODES.includes(refusal.code) ? null : fields.photoId;
  discardTipDraft(store);
  await replaceTipDraft(store, { ...fields, photoId, refusal });
  await discardOutboxEntry(store, id);
}

/** Keeps the file if `editRefusedTip` has moved `photoId` to the draft. */
export async function deleteEntryPhoto(store, { payload: { photoId } }) {
  if (photoId !== store.get(tipDraftAtom).photoId) {
    await deleteTipPhoto(store, photoId);
  }
}

/** Deletes `refCode`, the only stored value that links the phone to an anonymous tip. */
export function removeAnonymousTip(store, refCode) {
  return saveStoredValue(store, anonymousTipsAtom, (tips) =>
    tips.filter((tip) => tip.refCode !== refCode)
  );
}

/** Restarts the random delay when `isOutboxMixedAtom` changes. Returns the unsubscribe function. */
export function watchLinkedEntries(store) {
  return store.sub(isOutboxMixedAtom, () => {
    const delayMs =
      ANONYMOUS_MIN_DELAY_MS + Math.random() * (ANONYMOUS_MAX_DELAY_MS - ANONYMOUS_MIN_DELAY_MS);
    store.set(earliestSendTimeAtom, Date.now() + delayMs);
  });
}

/**
 * Delays an anonymous tip that shares the outbox with linked entries: those sent with the device's
 * token. They would otherwise arrive within milliseconds of it, which identifies the tip's sender.
 */
export function getTipDelayMs(store, entry) {
  if (!entry.payload.anonymous) {
    return 0;
  }
  const remainingMs = Math.max(0, store.get(earliestSendTimeAtom) - Date.now());
  return store.get(isOutboxMixedAtom) ? ANONYMOUS_MIN_DELAY_MS : remainingMs;
}

import { getAnonymousDelayMs } from './anonymousDelay.js';
import { getApi, getDeviceApi } from './credentials.js';
import { showToast } from './feedback.js';
import { addToOutbox, discardOutboxEntry } from './outbox.js';
import { deleteTipPhoto, discardTipDraft, replaceTipDraft } from './tipDraft.js';
import { ApiError } from '../../api/errors.js';
import { fetchTips, postTip } from '../../api/tips.js';
import { getServices } from '../atoms/services.js';
import {
  anonymousTipsAtom,
  EMPTY_TIP_DRAFT,
  sentTipsAtom,
  tipDraftAtom,
  tipSubmissionAtom,
} from '../atoms/tips.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';
import { draftCampusIdAtom } from '../selectors/tips.js';

const PHOTO_REFUSAL_CODES = ['too_large', 'unsupported_media_type', 'photo_missing'];

export const refreshTips = createSyncAction(async (store) => {
  await saveStoredValue(store, sentTipsAtom, await fetchTips(getDeviceApi(store)));
});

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
  const retryAfterMs = anonymous ? getAnonymousDelayMs(store) : 0;
  if (retryAfterMs > 0) {
    throw new ApiError({ code: 'unavailable', message: 'Anonymous tip is delayed', retryAfterMs });
  }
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

/** Replaces the draft with the refused tip of `entry`, less its photo if that was the cause. */
export async function editRefusedTip(store, { id, refusal, payload: { campusId, ...fields } }) {
  const photoId = PHOTO_REFUSAL_CODES.includes(refusal.code) ? null : fields.photoId;
  discardTipDraft(store);
  await replaceTipDraft(store, { ...fields, photoId, refusal });
  await discardOutboxEntry(store, id);
}

/** The photo of a tip that is being edited now belongs to the draft. */
export async function deleteEntryPhoto(store, { payload: { photoId } }) {
  if (photoId !== store.get(tipDraftAtom).photoId) {
    await deleteTipPhoto(store, photoId);
  }
}

/** The stored `refCode` is the last link between the phone and an anonymous tip. */
export function removeAnonymousTip(store, refCode) {
  return saveStoredValue(store, anonymousTipsAtom, (tips) =>
    tips.filter((tip) => tip.refCode !== refCode)
  );
}

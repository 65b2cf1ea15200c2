import { SYNCED_TIP_COUNT } from '@quadlight/common/limits.js';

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
import { getConversation, resumeChat } from '../chat/actions.js';
import { CHAT_KEY } from '../chat/atoms.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { getApi, getDeviceApi } from '../device/credentials.js';
import { addToOutbox, discardOutboxEntry, updateOutboxPayload } from '../outbox/actions.js';
import { showToast } from '../ui/actions.js';

const PHOTO_REFUSAL_CODES = ['too_large', 'unsupported_media_type', 'photo_missing'];

/** Staff can start a chat from a tip, on a phone that has never opened Chat. */
function resumeChatOfTips(store, tips) {
  if (tips.some((tip) => tip.hasChat) && !getConversation(store, CHAT_KEY)) {
    resumeChat(store);
  }
}

export const refreshTips = createSyncAction(async (store) => {
  const tips = await fetchTips(getDeviceApi(store));
  await saveStoredValue(store, sentTipsAtom, tips);
  resumeChatOfTips(store, tips);
});

function summarizeTips(tips) {
  return String(tips.slice(0, SYNCED_TIP_COUNT).map(({ status, hasChat }) => [status, hasChat]));
}

/** `tipSummaries` is from a sync response. */
export function revalidateTips(store, tipSummaries) {
  if (summarizeTips(tipSummaries) === summarizeTips(store.get(sentTipsAtom))) {
    resumeChatOfTips(store, tipSummaries);
  } else {
    refreshTips(store);
  }
}

/** Moves the draft, with its validated `content`, to the outbox. */
export function submitTip(store, content) {
  const { location, photoId, alertId } = store.get(tipDraftAtom);
  const campusId = store.get(draftCampusIdAtom);
  const payload = { ...content, location, photoId, alertId, campusId };
  const id = getServices(store).createId();
  store.set(tipSubmissionAtom, { entryId: id, anonymous: content.anonymous, result: null });
  addToOutbox(store, { id, type: 'tip', payload: { ...payload, isWithdrawable: true } });
  replaceTipDraft(store, EMPTY_TIP_DRAFT);
}

function getTipContent({ payload: { isWithdrawable, sendAt, ...content } }) {
  return content;
}

function toTipFields(entry) {
  const { id, createdAt } = entry;
  const { location, photoId, ...fields } = getTipContent(entry);
  return { ...fields, id, lat: location?.lat, lng: location?.lng, writtenAt: createdAt };
}

export async function sendTipEntry(store, entry) {
  const { anonymous, photoId } = entry.payload;
  const photo = photoId && getServices(store).photos.createUploadPart(photoId);
  if (photoId && !photo) {
    throw new ApiError({ code: 'photo_missing', message: 'The file of photoId does not exist' });
  }
  const api = anonymous ? getApi(store) : getDeviceApi(store);
  // Stored first, because the app can be killed with the request in flight.
  await updateOutboxPayload(store, entry.id, { isWithdrawable: false, sendAt: null });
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

/** Replaces the draft with the unsent tip of `entry`. A photo that was refused is left out. */
export async function editUnsentTip(store, entry) {
  const { id, refusal } = entry;
  const { campusId, ...fields } = getTipContent(entry);
  const photoId = PHOTO_REFUSAL_CODES.includes(refusal?.code) ? null : fields.photoId;
  discardTipDraft(store);
  // Both take effect at once, so that the outbox cannot start sending the entry in between.
  await Promise.all([
    replaceTipDraft(store, { ...fields, photoId, refusal }),
    discardOutboxEntry(store, id),
  ]);
}

/** Keeps the file if `editUnsentTip` has moved `photoId` to the draft. */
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

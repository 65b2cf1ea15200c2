import {
  EMPTY_TIP_DRAFT,
  pendingAttachmentAtom,
  tipDraftAtom,
  tipDraftRevisionAtom,
} from './atoms.js';
import { hasTipDraftAtom } from './selectors.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { requestPermission } from '../permissions/actions.js';
import { locatePhone } from '../position/actions.js';
import { isLocationGrantedAtom } from '../position/selectors.js';
import { openScreen, showToast } from '../ui/actions.js';

export function updateTipDraft(store, changes) {
  return saveStoredValue(store, tipDraftAtom, (draft) => ({ ...draft, ...changes }));
}

export function openTipForAlert(store, alertId) {
  updateTipDraft(store, { alertId });
  openScreen(store, 'ReportTip');
}

/** Keeps a later, unrelated tip from answering the alert of a form that was left empty. */
export function unlinkEmptyDraft(store) {
  if (store.get(tipDraftAtom).alertId && !store.get(hasTipDraftAtom)) {
    updateTipDraft(store, { alertId: null });
  }
}

/** Does not delete the replaced draft's photo file, which an outbox entry may need. */
export function replaceTipDraft(store, draft) {
  const writePromise = saveStoredValue(store, tipDraftAtom, draft);
  store.set(tipDraftRevisionAtom, (revision) => revision + 1);
  return writePromise;
}

export async function deleteTipPhoto(store, photoId) {
  const { photos, crashReporter } = getServices(store);
  if (photoId) {
    // A file that cannot be deleted must not make a delivered tip count as failed.
    await photos.deletePhoto(photoId).catch(() => {
      crashReporter.reportError(new Error('deletePhoto failed'));
    });
  }
}

export async function discardTipDraft(store) {
  const { photoId } = store.get(tipDraftAtom);
  await replaceTipDraft(store, EMPTY_TIP_DRAFT);
  await deleteTipPhoto(store, photoId);
}

/** A `photoId` of null removes the draft's photo. */
export async function setDraftPhoto(store, photoId) {
  const replacedPhotoId = store.get(tipDraftAtom).photoId;
  await updateTipDraft(store, { photoId });
  await deleteTipPhoto(store, replacedPhotoId);
}

/** Resolves with whether `photoIdPromise` gave a photo. */
async function attachPhoto(store, photoIdPromise) {
  const photoId = await photoIdPromise.catch(() => showToast(store, 'tips.photo.failed'));
  if (photoId) {
    await setDraftPhoto(store, photoId);
  }
  return Boolean(photoId);
}

function trackAttachment(store, attachment, promise) {
  store.set(pendingAttachmentAtom, attachment);
  return promise.finally(() => store.set(pendingAttachmentAtom, null));
}

/** `source` is 'camera' or 'library'. */
export async function pickDraftPhoto(store, source) {
  if (source === 'library' || (await requestPermission(store, 'camera'))) {
    const photoIdPromise = getServices(store).photos.pickPhoto(source);
    await trackAttachment(store, source, attachPhoto(store, photoIdPromise));
  }
}

/** Attaches the photo and reopens the form if Android killed the app while the picker was open. */
export async function recoverDraftPhoto(store) {
  if (await attachPhoto(store, getServices(store).photos.recoverPendingPhoto())) {
    openScreen(store, 'ReportTip');
  }
}

export async function attachCurrentPosition(store) {
  const position = await trackAttachment(store, 'position', locatePhone(store));
  if (position) {
    const { lat, lng, accuracyM } = position;
    await updateTipDraft(store, { location: { source: 'position', lat, lng, accuracyM } });
  } else if (store.get(isLocationGrantedAtom)) {
    showToast(store, 'location.noFix');
  }
}

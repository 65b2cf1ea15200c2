import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

export const EMPTY_TIP_DRAFT = {
  category: null,
  description: '',
  anonymous: false,
  /** `{lat, lng, source, accuracyM?}` with a source of 'position' or 'pin'. */
  location: null,
  photoId: null,
  /** The alert that the tip answers. */
  alertId: null,
  /** Why the server refused the tip that this draft was restored from. */
  refusal: null,
};

export const tipDraftAtom = createStoredAtom('tipDraft', EMPTY_TIP_DRAFT);

/** Increases when the draft is replaced rather than edited, so that the form resets its fields. */
export const tipDraftRevisionAtom = atom(0);

/** What is being added to the draft: 'position', 'camera', 'library' or null. */
export const pendingAttachmentAtom = atom(null);

/** The device's tips as the server lists them, newest first. */
export const sentTipsAtom = createStoredAtom('sentTips', [], { isLarge: true });

/** All that is kept of each anonymous tip, newest first: `{refCode, isPhotoOmitted}`. */
export const anonymousTipsAtom = createStoredAtom('anonymousTips', []);

/** The `{entryId, anonymous, result}` that the confirmation screen shows, or null. Never stored. */
export const tipSubmissionAtom = atom(null);

import { isAlertForCampuses } from '@quadlight/common/alerts.js';
import { atom } from 'jotai';

import { anonymousTipsAtom, sentTipsAtom, tipDraftAtom, tipSubmissionAtom } from './atoms.js';
import { knownAlertsAtom } from '../alerts/selectors.js';
import { mapPointsAtom } from '../directory/selectors.js';
import { selectOutboxEntries } from '../outbox/selectors.js';
import { localCampusAtom, proximityLookupAtom } from '../position/selectors.js';
import { campusIdAtom } from '../profile/selectors.js';

/**
 * Besides the tip, a payload has `isWithdrawable`, which is true until the first attempt to send
 * it, and the `sendAt` of delay.js.
 */
export const tipEntriesAtom = selectOutboxEntries('tip');

export const draftLocationAtom = atom((get) => get(tipDraftAtom).location);
export const draftPhotoIdAtom = atom((get) => get(tipDraftAtom).photoId);
export const draftRefusalAtom = atom((get) => get(tipDraftAtom).refusal);

export const draftAlertAtom = atom((get) =>
  get(knownAlertsAtom).find((alert) => alert.id === get(tipDraftAtom).alertId)
);

export const hasTipDraftAtom = atom((get) => {
  const { category, description, location, photoId } = get(tipDraftAtom);
  return [category, description.trim(), location, photoId].some(Boolean);
});

/** Dispatch routes by campus, so a tip about another campus goes to that one. */
export const draftCampusIdAtom = atom((get) => {
  const location = get(draftLocationAtom);
  const proximity = location && get(proximityLookupAtom)(location);
  if (proximity?.isOnCampus) {
    return proximity.campusId;
  }
  const alert = get(draftAlertAtom);
  const campusId = get(campusIdAtom);
  return alert && !isAlertForCampuses(alert, [campusId]) ? alert.campusIds[0] : campusId;
});

export const submittedEntryAtom = atom((get) =>
  get(tipEntriesAtom).find((entry) => entry.id === get(tipSubmissionAtom)?.entryId)
);

/** The rows of My Tips, each `{id, kind, record}` with a kind of 'unsent', 'sent' or 'anonymous'. */
export const tipRowsAtom = atom((get) => {
  const sentTips = get(sentTipsAtom);
  // A tip whose response was lost is listed by the server while its entry is still in the outbox.
  const unsentEntries = get(tipEntriesAtom).filter(
    (entry) => !sentTips.some((tip) => tip.id === entry.id)
  );
  return [
    ...unsentEntries.reverse().map((record) => ({ id: record.id, kind: 'unsent', record })),
    ...sentTips.map((record) => ({ id: record.id, kind: 'sent', record })),
    ...get(anonymousTipsAtom).map((record) => ({ id: record.refCode, kind: 'anonymous', record })),
  ];
});

export const campusBuildingsAtom = atom((get) =>
  get(mapPointsAtom).filter(
    ({ type, campusId }) => type === 'building' && campusId === get(localCampusAtom)?.id
  )
);

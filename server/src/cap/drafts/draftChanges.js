// Decides which drafts a thread needs. `thread` is `{messagesByCampusId, drafts, broadcasts,
// campuses, now}`: `drafts` have any status, and `broadcasts` are the `{draft, alert}` pairs that
// were sent as new alerts and have not been ended.
import { isAlertForCampuses, isClosingKind } from '@quadlight/common/alerts.js';

import { createPartialClosingText } from './closingText.js';
import { pickFields } from '../../infrastructure/database/rows.js';
import { isExpired } from '../inbound/ignoreReasons.js';
import { compareSeverities } from '../severities.js';

const CONTENT_FIELDS = [
  'kind',
  'severity',
  'title',
  'body',
  'translations',
  'fullText',
  'expiresAt',
];

function toContent(message) {
  return { ...pickFields(message, CONTENT_FIELDS), messageId: message.id };
}

function isReviewed({ status }) {
  return status === 'sent' || status === 'dismissed';
}

/**
 * A follow-up inherits its alert's severity, so a more severe `message` needs a new alert, unless
 * the dispatcher lowered that severity before sending.
 */
function canFollowUp({ draft, alert }, message) {
  return [draft, alert].some(({ severity }) => compareSeverities(severity, message.severity) >= 0);
}

/** Returns the alert's campuses, or its draft's if the dispatcher replaced them all. */
function listAudience({ draft, alert }, { campuses, messagesByCampusId }) {
  const target = isAlertForCampuses(alert, [...messagesByCampusId.keys()]) ? alert : draft;
  return campuses.filter(({ id }) => isAlertForCampuses(target, [id]));
}

/** Returns the content of the follow-up that `broadcast` needs, or null. */
function createFollowUpContent(broadcast, thread) {
  const audience = listAudience(broadcast, thread);
  const getMessage = (campus) => thread.messagesByCampusId.get(campus.id);
  const messages = audience
    .flatMap((campus) => getMessage(campus) ?? [])
    .sort((first, second) => first.index - second.index);
  const warning = messages.findLast(({ kind }) => !isClosingKind(kind));
  const closing = messages.findLast(({ kind }) => isClosingKind(kind));

  if (!closing) {
    const isNew = warning && warning.id !== broadcast.draft.messageId;
    return isNew && canFollowUp(broadcast, warning)
      ? { ...toContent(warning), kind: 'update' }
      : null;
  }
  const clearedCampuses = audience.filter((campus) => isClosingKind(getMessage(campus)?.kind));
  const warnedCampuses = audience.filter((campus) => !clearedCampuses.includes(campus));
  const isThreadClosed = !warning && !closing.hasArea;
  if (isThreadClosed || warnedCampuses.length === 0) {
    return toContent(closing);
  }
  // A follow-up reaches every campus of its alert, so it must not be an all-clear.
  const content = toContent(warning ?? { ...broadcast.draft, id: broadcast.draft.messageId });
  return {
    ...content,
    ...createPartialClosingText(content, { warnedCampuses, clearedCampuses }),
    kind: 'update',
    fullText: [...new Set([content.fullText, closing.fullText])].join('\n\n———\n\n'),
  };
}

function listFollowUpDrafts(thread) {
  return thread.broadcasts.flatMap((broadcast) => {
    const { id, campusIds } = broadcast.alert;
    const content = createFollowUpContent(broadcast, thread);
    return content ? { ...content, parentAlertId: id, campusIds } : [];
  });
}

/** Returns a draft of each message for its campuses that nothing else covers, newest first. */
function listStandaloneDrafts(
  { messagesByCampusId, drafts, broadcasts, campuses },
  followUpDrafts
) {
  function isCovered(campusId, message) {
    const hasCampus = (record) => isAlertForCampuses(record, [campusId]);
    const messageDrafts = [...drafts, ...followUpDrafts].filter(
      ({ messageId }) => messageId === message.id
    );
    const hasFollowUp = messageDrafts.some(({ parentAlertId }) => parentAlertId);
    // A campus that the dispatcher removed before sending gets no draft beside the follow-up.
    const isBroadcast = broadcasts
      .filter((broadcast) => canFollowUp(broadcast, message))
      .some(({ draft, alert }) => hasCampus(alert) || (hasCampus(draft) && hasFollowUp));
    return isBroadcast || messageDrafts.filter(isReviewed).some(hasCampus);
  }

  return [...new Set(messagesByCampusId.values())]
    .sort((first, second) => second.index - first.index)
    .map((message) => ({
      ...toContent(message),
      parentAlertId: null,
      campusIds: campuses
        .map(({ id }) => id)
        .filter((id) => messagesByCampusId.get(id) === message && !isCovered(id, message)),
    }))
    .filter(({ campusIds }) => campusIds.length > 0);
}

function isSameDraft(first, second) {
  return (
    ['messageId', 'parentAlertId', 'title', 'body'].every((name) => first[name] === second[name]) &&
    first.campusIds.toSorted().join() === second.campusIds.toSorted().join()
  );
}

/** Tells whether a dispatcher's edits to `oldDraft` can be sent as `newDraft`. */
function canReplace(newDraft, oldDraft) {
  if (newDraft.parentAlertId || oldDraft.parentAlertId) {
    return newDraft.parentAlertId === oldDraft.parentAlertId;
  }
  return (
    isClosingKind(newDraft.kind) === isClosingKind(oldDraft.kind) &&
    isAlertForCampuses(newDraft, oldDraft.campusIds)
  );
}

/** Adds what keeps a message from alarming again when only its campuses have changed. */
function addAlarmState(draft, { drafts, now }) {
  const earlierDrafts = drafts.filter(({ messageId }) => messageId === draft.messageId);
  const wasReviewed = draft.parentAlertId !== null && earlierDrafts.some(isReviewed);
  return {
    ...draft,
    receivedAt: now,
    // An alert cannot be sent with a past `expiresAt`.
    expiresAt: isExpired(draft, now) ? null : draft.expiresAt,
    isSilent: wasReviewed || isExpired(draft, now),
    acknowledgedBy: earlierDrafts.find((earlier) => earlier.acknowledgedBy)?.acknowledgedBy,
  };
}

/** Returns the `newDrafts` to insert, and the pending `supersededDrafts` that no longer apply. */
export function planDraftChanges(thread) {
  const followUpDrafts = listFollowUpDrafts(thread);
  const neededDrafts = [...followUpDrafts, ...listStandaloneDrafts(thread, followUpDrafts)];
  const currentDrafts = thread.drafts.filter(({ status }) => status !== 'superseded');
  const missingDrafts = neededDrafts.filter(
    (needed) => !currentDrafts.some((draft) => isSameDraft(draft, needed))
  );
  const supersededDrafts = currentDrafts.filter(
    (draft) =>
      draft.status === 'pending' && !neededDrafts.some((needed) => isSameDraft(draft, needed))
  );
  const findReplacement = (oldDraft) => missingDrafts.find((draft) => canReplace(draft, oldDraft));
  const newDrafts = missingDrafts.map((draft) => ({
    ...addAlarmState(draft, thread),
    replacedDraftIds: supersededDrafts
      .filter((oldDraft) => findReplacement(oldDraft) === draft)
      .flatMap((oldDraft) => [...oldDraft.replacedDraftIds, oldDraft.id]),
  }));
  return { newDrafts, supersededDrafts };
}

import { isAlertForCampuses, isClosingKind } from '@quadlight/common/alerts.js';

import {
  findDraft,
  insertDraft,
  listSentOriginalDrafts,
  supersedePendingDrafts,
  updateDraft,
} from './queries.js';
import { storeAlert, storeFollowUp } from '../../alerts/sending.js';
import { requireThread } from '../../alerts/service.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { lockKey } from '../../infrastructure/database/rows.js';
import { ApiError, requireRecord } from '../../infrastructure/errors.js';
import { publishFrame } from '../../infrastructure/realtime/events.js';
import { STAFF_TOPIC } from '../../infrastructure/realtime/topics.js';
import { recordAuditEntry } from '../../records/audit/service.js';
import { compareSeverities } from '../severities.js';

function createFollowUpTarget({ alert }) {
  return { parentAlertId: alert.id, campusIds: alert.campusIds };
}

/**
 * Tests both the sent `alert` and its `draft`, so that a severity or campus which a dispatcher
 * removed before sending does not produce another draft.
 */
function isReviewed({ draft, alert }, predicate) {
  return predicate(draft) || predicate(alert);
}

/**
 * Returns the `{parentAlertId, campusIds}` of each draft that a message needs. `broadcasts` are the
 * `{draft, alert}` pairs that were sent from its thread and have not been ended.
 */
function listDraftTargets({ kind, severity, campusIds }, broadcasts) {
  if (isClosingKind(kind) && broadcasts.length > 0) {
    return broadcasts.map(createFollowUpTarget);
  }
  // A follow-up inherits its original's severity and campuses, so a higher `severity` or another
  // campus needs a new alert.
  const parents = broadcasts.filter((broadcast) =>
    isReviewed(broadcast, (record) => compareSeverities(record.severity, severity) >= 0)
  );
  const isCovered = (campusId) =>
    parents.some((parent) =>
      isReviewed(parent, (record) => isAlertForCampuses(record, [campusId]))
    );
  const uncoveredIds = campusIds.filter((campusId) => !isCovered(campusId));
  const targets = parents.map(createFollowUpTarget);
  return uncoveredIds.length === 0
    ? targets
    : [...targets, { parentAlertId: null, campusIds: uncoveredIds }];
}

/** Orders all changes to drafts, so that a Cancel sees an alert that is sent at the same moment. */
export function lockDrafts(client) {
  return lockKey(client, 'cap_drafts');
}

export async function requireDraft(database, id) {
  return requireRecord(await findDraft(database, id), 'Draft');
}

function publishDraft(client, { id }) {
  return publishFrame(client, [STAFF_TOPIC], { type: 'capDraft:updated', data: { id } });
}

async function listOpenBroadcasts(client, threadId) {
  const broadcasts = [];
  for (const draft of await listSentOriginalDrafts(client, threadId)) {
    const { alert, current } = await requireThread(client, draft.alertId);
    if (!isClosingKind(current.kind)) {
      broadcasts.push({ draft, alert });
    }
  }
  return broadcasts;
}

/** Replaces the pending drafts of a thread with those of its new `message`. */
export async function replaceThreadDrafts(client, message) {
  await supersedePendingDrafts(client, message.threadId);
  const broadcasts = await listOpenBroadcasts(client, message.threadId);
  for (const target of listDraftTargets(message, broadcasts)) {
    await publishDraft(client, await insertDraft(client, { ...target, messageId: message.id }));
  }
}

async function changeDraft(client, staffUser, draft, { action, ...changes }) {
  await updateDraft(client, draft.id, changes);
  await recordAuditEntry(client, staffUser, {
    action,
    subjectId: draft.id,
    summary: draft.title,
    campusIds: draft.campusIds,
  });
  await publishDraft(client, draft);
}

function requirePendingDraft({ id, status }) {
  if (status !== 'pending') {
    throw new ApiError(409, 'invalid_state', `Draft ${id} is ${status}`, { status });
  }
}

/** Sends `request`, a parsed alertSchema or followUpSchema. Resolves to false on a repeat. */
export function sendDraft(context, staffUser, id, request) {
  return runTransaction(context.pool, async (client) => {
    await lockDrafts(client);
    const draft = await requireDraft(client, id);
    if (draft.alertId === request.id) {
      return false;
    }
    requirePendingDraft(draft);
    const { record: alert, isCreated } = draft.parentAlertId
      ? await storeFollowUp(context, client, staffUser, {
          ...request,
          alertId: draft.parentAlertId,
        })
      : await storeAlert(context, client, staffUser, request);
    // The draft stays pending when it is sent as a test or a drill, because no live alert has been
    // sent.
    if (isCreated && alert.mode === 'live') {
      await changeDraft(client, staffUser, draft, {
        action: 'capDraft.send',
        status: 'sent',
        alertId: alert.id,
      });
    }
    return isCreated;
  });
}

export function acknowledgeDraft(context, staffUser, id) {
  return runTransaction(context.pool, async (client) => {
    await lockDrafts(client);
    const draft = await requireDraft(client, id);
    if (draft.acknowledgedBy === null) {
      await changeDraft(client, staffUser, draft, {
        action: 'capDraft.acknowledge',
        acknowledgedBy: staffUser.name,
      });
    }
  });
}

export function dismissDraft(context, staffUser, id) {
  return runTransaction(context.pool, async (client) => {
    await lockDrafts(client);
    const draft = await requireDraft(client, id);
    if (draft.status !== 'dismissed') {
      requirePendingDraft(draft);
      await changeDraft(client, staffUser, draft, {
        action: 'capDraft.dismiss',
        status: 'dismissed',
      });
    }
  });
}

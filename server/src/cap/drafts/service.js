import { isClosingKind } from '@quadlight/common/alerts.js';

import { planDraftChanges } from './draftChanges.js';
import { getLatestMessagesByCampusId } from './latestMessages.js';
import { findDraft, insertDraft, updateDraft } from './queries.js';
import { storeAlert, storeFollowUp } from '../../alerts/sending.js';
import { requireThread } from '../../alerts/service.js';
import { listCampuses } from '../../directory/campuses/queries.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { lockKey } from '../../infrastructure/database/rows.js';
import { ApiError, requireRecord } from '../../infrastructure/errors.js';
import { publishFrame } from '../../infrastructure/realtime/events.js';
import { STAFF_TOPIC } from '../../infrastructure/realtime/topics.js';
import { recordAuditEntry } from '../../records/audit/service.js';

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

/** Returns `{draft, alert}` for each of `drafts` that was sent as an alert that has not been ended. */
async function listOpenBroadcasts(client, drafts) {
  const broadcasts = [];
  for (const draft of drafts.filter(({ alertId, parentAlertId }) => alertId && !parentAlertId)) {
    const { alert, current } = await requireThread(client, draft.alertId);
    if (!isClosingKind(current.kind)) {
      broadcasts.push({ draft, alert });
    }
  }
  return broadcasts;
}

/**
 * Brings the `drafts` of a thread up to date with its `messages`. Resolves to whether any changed.
 */
export async function reviseDrafts(client, { messages, drafts, now }) {
  const { newDrafts, supersededDrafts } = planDraftChanges({
    messagesByCampusId: getLatestMessagesByCampusId(messages),
    drafts,
    broadcasts: await listOpenBroadcasts(client, drafts),
    campuses: await listCampuses(client),
    now,
  });
  for (const { id } of supersededDrafts) {
    await publishDraft(client, await updateDraft(client, id, { status: 'superseded' }));
  }
  for (const draft of newDrafts) {
    await publishDraft(client, await insertDraft(client, draft));
  }
  return newDrafts.length + supersededDrafts.length > 0;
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

import { ALARM_MUTE_DURATION_MS } from '@quadlight/common/helpRequests.js';
import { addDuration } from '@quadlight/common/time.js';

import {
  findHelpRequest,
  insertGroupMessageKey,
  listClosedHelpRequests,
  listReachableHelpRequests,
  listQueuedHelpRequests,
  listTimeline,
} from './queries.js';
import { changeHelpRequest } from './service.js';
import { toStaffView } from './views.js';
import { getMessages, storeMessage } from '../chat/messageService.js';
import { runTransaction } from '../infrastructure/database/pool.js';
import { requireRecord } from '../infrastructure/errors.js';
import { recordAuditEntry } from '../records/audit/service.js';

async function applyStaffUpdate(context, staffUser, id, { action, getUpdate }) {
  const nextRequest = await changeHelpRequest(context, id, async (helpRequest, { client, now }) => {
    const update = helpRequest.closedAt ? null : getUpdate(helpRequest, now);
    if (!update) {
      return null;
    }
    await recordAuditEntry(client, staffUser, { action, subjectId: helpRequest.id });
    return { ...update, event: { ...update.event, staffName: staffUser.name } };
  });
  return toStaffView(context, await findHelpRequest(context.pool, nextRequest.id));
}

/** The first dispatcher to acknowledge keeps the request. */
export function acknowledgeHelpRequest(context, staffUser, id) {
  function getUpdate({ state }, now) {
    const changes = { acknowledgedAt: now, acknowledgedBy: staffUser.name, escalationDueAt: null };
    const updatesByState = {
      open: { changes: { ...changes, state: 'acknowledged' }, event: { type: 'acknowledged' } },
      cancelled: { changes: { ...changes, closedAt: now }, event: { type: 'cancellationSeen' } },
    };
    return updatesByState[state];
  }

  return applyStaffUpdate(context, staffUser, id, { action: 'helpRequest.acknowledge', getUpdate });
}

export function resolveHelpRequest(context, staffUser, id, note) {
  function getUpdate({ endedAt }, now) {
    const ending = endedAt ? {} : { state: 'resolved', endedAt: now, trackingEndsAt: null };
    const changes = { ...ending, closedAt: now, escalationDueAt: null };
    return { changes, event: { type: 'resolved', details: { note } } };
  }

  return applyStaffUpdate(context, staffUser, id, { action: 'helpRequest.resolve', getUpdate });
}

export function muteHelpRequest(context, staffUser, id) {
  function getUpdate(helpRequest, now) {
    const mutedUntil = addDuration(now, ALARM_MUTE_DURATION_MS);
    return { changes: { mutedUntil }, event: { type: 'muted' } };
  }

  return applyStaffUpdate(context, staffUser, id, { action: 'helpRequest.mute', getUpdate });
}

export function sendGroupMessage(context, staffUser, { id, helpRequestIds, body }) {
  return runTransaction(context.pool, async (client) => {
    const helpRequests = await listReachableHelpRequests(client, helpRequestIds);
    if (await insertGroupMessageKey(client, id)) {
      for (const { conversationId } of helpRequests) {
        await storeMessage(context, client, { staffUser }, { conversationId, body });
      }
    }
    return { sentCount: helpRequests.length };
  });
}

export async function getStaffHelpRequests(context, { isClosed, ...page }) {
  const helpRequests = isClosed
    ? await listClosedHelpRequests(context.pool, page)
    : await listQueuedHelpRequests(context.pool);
  return Promise.all(helpRequests.map((helpRequest) => toStaffView(context, helpRequest)));
}

export async function getHelpRequestDetail(context, staffUser, id) {
  const { pool } = context;
  const helpRequest = requireRecord(await findHelpRequest(pool, id), 'Help request');
  return {
    ...(await toStaffView(context, helpRequest)),
    timeline: await listTimeline(pool, id),
    messages: await getMessages(pool, { staffUser }, helpRequest.conversationId),
  };
}

import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  HELP_TRACKING_DURATION_MS,
  isHelpRequestOpen,
} from '@quadlight/common/helpRequests.js';
import { helpDetailsSchema, helpProfileSchema } from '@quadlight/common/schemas/helpRequests.js';
import { addDuration } from '@quadlight/common/time.js';
import { toServerTime } from '@quadlight/common/tracking.js';

import { getPositionChanges } from './positions.js';
import { insertHelpRequest, lockHelpRequest, lockLatestHelpRequest } from './queries.js';
import { saveHelpRequest } from './service.js';
import { toMemberView } from './views.js';
import { createHelpConversation } from '../chat/service.js';
import { runTransaction } from '../infrastructure/database/pool.js';
import { lockKey, pickFields } from '../infrastructure/database/rows.js';
import { requireDeviceRecord, requireRecord } from '../infrastructure/errors.js';

const OPTIONAL_FIELDS = Object.keys({ ...helpProfileSchema.shape, ...helpDetailsSchema.shape });

/** A repeat adds to what dispatch knows: a blank field never erases an earlier answer. */
function pickFilledFields(submission) {
  const filledFields = OPTIONAL_FIELDS.filter((field) => submission[field]);
  return pickFields(submission, filledFields);
}

function getAlarmChanges(helpRequest, submission, now) {
  const isSilent = submission.kind === 'silent';
  const staysSilent = helpRequest.kind === 'silent' && isHelpRequestOpen(helpRequest);
  return {
    ...pickFilledFields(submission),
    ...getPositionChanges(helpRequest, submission, { sentAt: submission.sentAt, now }),
    ...(isSilent && { trackingEndsAt: addDuration(now, HELP_TRACKING_DURATION_MS) }),
    kind: staysSilent ? 'silent' : submission.kind,
    state: 'open',
    requestCount: helpRequest.requestCount + 1,
    alarmedAt: now,
    escalationDueAt: helpRequest.escalationDueAt ?? addDuration(now, ACKNOWLEDGEMENT_TIMEOUT_MS),
    acknowledgedAt: null,
    acknowledgedBy: null,
    endedAt: null,
  };
}

async function createHelpRequest(client, fields) {
  const conversation = await createHelpConversation(client, fields);
  const helpRequest = await insertHelpRequest(client, {
    ...fields,
    conversationId: conversation.id,
    alarmedAt: fields.createdAt,
  });
  return requireRecord(helpRequest, 'Help request');
}

async function storeSubmission(client, { device, submission, latestRequest, now }) {
  const { id, kind, sentAt } = submission;
  const requestedAt = toServerTime(submission.requestedAt ?? sentAt ?? now, { sentAt, now });
  // A cancelled request that dispatch has not seen yet is reopened, so a device has one queue row.
  const isCreated = !latestRequest || latestRequest.closedAt !== null;
  const helpRequest = isCreated
    ? await createHelpRequest(client, {
        id,
        kind,
        requestedAt,
        createdAt: now,
        deviceId: device.id,
        campusId: device.campusId,
        mutedUntil: latestRequest?.mutedUntil > now ? latestRequest.mutedUntil : null,
      })
    : latestRequest;
  const update = {
    changes: { ...getAlarmChanges(helpRequest, submission, now), campusId: device.campusId },
    event: { id, type: isCreated ? 'requested' : 'repeated', details: { kind, requestedAt } },
  };
  return { helpRequest: await saveHelpRequest(client, helpRequest.id, update, now), isCreated };
}

export async function submitHelpRequest(context, device, submission) {
  const { helpRequest, isCreated } = await runTransaction(context.pool, async (client) => {
    const [, knownRequest, latestRequest] = await Promise.all([
      lockKey(client, `help:${device.id}`),
      lockHelpRequest(client, submission.id),
      lockLatestHelpRequest(client, device.id),
    ]);
    if (knownRequest) {
      requireDeviceRecord(knownRequest, device.id, 'Help request');
      return { helpRequest: knownRequest, isCreated: false };
    }
    const now = context.clock.getCurrentTime();
    return storeSubmission(client, { device, submission, latestRequest, now });
  });
  return { record: await toMemberView(context, helpRequest), isCreated };
}

// Tells a closed app that staff wrote. The server keeps no record of which apps are open, so it
// pushes when the message is still unread after a short delay.
import { QUIET_HELP_KINDS } from '@quadlight/common/helpRequestKinds.js';
import { addDuration, DAY_MS, getElapsedMs, SECOND_MS } from '@quadlight/common/time.js';

import { findPushTarget, findUnreadReply } from './queries.js';
import { JOB_PRIORITIES, OUTAGE_RETRY_DELAY_MS, pushToDevices, queuePushRetry } from './service.js';
import { RetryJobError } from '../../infrastructure/jobs/retryJobError.js';

const READ_TIMEOUT_MS = 2 * SECOND_MS;

// A lock screen shows this text, so it omits the message's body.
const REPLY_TEXT = {
  title: 'Quadlight',
  body: 'You have a new message.',
  translations: { es: { body: 'Tienes un mensaje nuevo.' } },
};

function getPriority({ helpRequestId }) {
  return helpRequestId ? JOB_PRIORITIES.helpRequest : JOB_PRIORITIES.message;
}

/** Each of `replies` is `{conversation, message}`. */
export async function queueReplyPushes({ pushGateway, jobs }, client, replies) {
  if (pushGateway) {
    const pushJobs = replies.map(({ conversation, message }) => ({
      data: { type: 'replyPush', messageId: message.id, attemptIndex: 0 },
      priority: getPriority(conversation),
      delayMs: READ_TIMEOUT_MS,
    }));
    await jobs.enqueueJobs(client, 'push', pushJobs);
  }
}

export async function pushReply(context, data) {
  const { pool, clock } = context;
  const now = clock.getCurrentTime();
  const reply = await findUnreadReply(pool, data.messageId);
  const device = reply && (await findPushTarget(pool, reply.deviceId, now));
  if (!device) {
    return;
  }
  const { conversationId, helpRequestId } = reply;
  const content = {
    ...REPLY_TEXT,
    id: helpRequestId ?? conversationId,
    data: helpRequestId ? { helpRequestId } : { conversationId },
    expiresAt: addDuration(now, DAY_MS),
  };
  // `device.isQuiet` is false once a silent request has ended, but a late reply to it must be
  // silent too.
  const isQuiet = device.isQuiet || QUIET_HELP_KINDS.includes(reply.helpRequestKind);
  const result = await pushToDevices(context, content, [{ ...device, isQuiet }]);
  if (result.deferredDevices.length > 0 && getElapsedMs(reply.sentAt, now) < DAY_MS) {
    throw new RetryJobError(OUTAGE_RETRY_DELAY_MS);
  }
  if (result.failedDevices.length > 0) {
    await queuePushRetry(context, pool, { data, priority: getPriority(reply) });
  }
}

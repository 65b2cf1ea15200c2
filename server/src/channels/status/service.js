import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';

import { deleteFailingCheck, hasWaitingMail, insertFailingCheck } from './queries.js';

// Longer than the mailer's timeouts together.
const MAX_MAIL_ATTEMPT_MS = 11 * MINUTE_MS;

/**
 * A channel ('push' or 'mail') is failing while its last 'send' or its last 'probe' failed. They are
 * separate because a reachable server can still refuse every message. Mail is also failing while
 * the last one to the 'dutyMailbox' failed.
 */
export function recordCheckResult(database, check, { isFailing }) {
  return isFailing ? insertFailingCheck(database, check) : deleteFailingCheck(database, check);
}

async function probeChannel({ pool, logger }, channel, adapter) {
  let isFailing = false;
  try {
    await adapter?.checkHealth();
  } catch (error) {
    logger.warn({ err: error, channel }, 'Health probe failed');
    isFailing = true;
  }
  await recordCheckResult(pool, { channel, operation: 'probe' }, { isFailing });
}

/** A waiting mail's attempts report the health, and may be using every allowed connection. */
async function probeMail(context) {
  const minAttemptedAt = addDuration(context.clock.getCurrentTime(), -MAX_MAIL_ATTEMPT_MS);
  if (!(await hasWaitingMail(context.pool, minAttemptedAt))) {
    await probeChannel(context, 'mail', context.mailer);
  }
}

/** Detects an outage before an alert depends on the channel. */
export function probeChannels(context) {
  return Promise.all([probeChannel(context, 'push', context.pushGateway), probeMail(context)]);
}

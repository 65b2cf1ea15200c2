import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';

import { deleteFailingCheck, hasWaitingMail, insertFailingCheck } from './queries.js';

// More than the sum of SMTP_TIMEOUTS_MS, so an attempt that started earlier has ended.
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

/**
 * Skips the probe while a mail is being retried: its attempts already record the channel's health,
 * and a probe could exceed the SMTP server's connection limit.
 */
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

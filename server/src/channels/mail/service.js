import { addDuration, DAY_MS, SECOND_MS } from '@quadlight/common/time.js';

import { deleteDeliveriesBefore, recordAttemptStart, updateDelivery } from './queries.js';
import { RetryJobError } from '../../infrastructure/jobs/retryJobError.js';
import { recordCheckResult } from '../status/service.js';

// Constant: with exponential backoff, an urgent mail could wait long after the SMTP server is back.
const RETRY_DELAY_MS = 10 * SECOND_MS;
// An attempt that got no reply may still have been delivered, so this limits the duplicates.
const MAX_UNANSWERED_COUNT = 2;
// Longer than any invitation or duty digest is retried.
const DELIVERY_RETENTION_MS = 7 * DAY_MS;
const RECIPIENT_REASONS = ['recipientDeferred', 'recipientRefused'];
const FINAL_REASONS = ['recipientRefused', 'messageRefused'];

function recordMailCheck(database, operation, result) {
  return recordCheckResult(database, { channel: 'mail', operation }, result);
}

/** An error for one recipient does not mark the channel as failing, unless `isForDutyMailbox`. */
async function recordMailHealth(database, { isForDutyMailbox }, error) {
  if (!error) {
    await recordMailCheck(database, 'probe', { isFailing: false });
  }
  if (!RECIPIENT_REASONS.includes(error?.reason)) {
    await recordMailCheck(database, 'send', { isFailing: Boolean(error) });
  }
  if (isForDutyMailbox) {
    await recordMailCheck(database, 'dutyMailbox', { isFailing: Boolean(error) });
  }
}

/** Resolves to the mailer's error, or to null when the SMTP server accepted `mail`. */
async function attemptMail({ mailer }, mail) {
  try {
    await mailer.sendMail(mail);
    return null;
  } catch (error) {
    return error;
  }
}

/** Makes one attempt, even during a backoff. Resolves to its error, or to null. */
export async function sendMailNow(context, mail) {
  const error = await attemptMail(context, { ...mail, shouldEndBackoff: true });
  await recordMailHealth(context.pool, mail, error);
  return error;
}

/**
 * Returns 'unconfirmed' instead of `state` if an earlier attempt got no reply, since it may have
 * arrived.
 */
function getFailureState(delivery, state) {
  return delivery.unansweredCount > 0 ? 'unconfirmed' : state;
}

function getAttemptOutcome(delivery, error) {
  if (!error) {
    return { state: 'accepted', error: null };
  }
  if (FINAL_REASONS.includes(error.reason)) {
    return { state: getFailureState(delivery, 'refused'), error: error.message };
  }
  const unansweredCount = delivery.unansweredCount + (error.reason === 'unanswered' ? 1 : 0);
  const state = unansweredCount < MAX_UNANSWERED_COUNT ? 'waiting' : 'unconfirmed';
  return { state, error: error.message, unansweredCount };
}

/**
 * Runs one attempt of a mail job. `buildMail(delivery)` resolves to `{to, subject, text,
 * isForDutyMailbox?}`, or to null once the mail is obsolete. Resolves to the delivery when its
 * `state` is final, and otherwise throws, so that the job runs again.
 */
export async function deliverMail(context, id, buildMail) {
  const { pool, clock, logger } = context;
  const delivery = await recordAttemptStart(pool, id, clock.getCurrentTime());
  // A job runs again when its process dies between storing the outcome and completing the job.
  if (!['waiting', 'unknown'].includes(delivery.state)) {
    return delivery;
  }
  const mail = await buildMail(delivery);
  if (!mail) {
    return updateDelivery(pool, id, { state: getFailureState(delivery, 'expired') });
  }

  const error = await attemptMail(context, { ...mail, id, date: delivery.createdAt });
  const updatedDelivery = await updateDelivery(pool, id, getAttemptOutcome(delivery, error));
  await recordMailHealth(pool, mail, error);
  if (error && error.message !== delivery.error) {
    logger.warn({ err: error, mailId: id, state: updatedDelivery.state }, 'Mail attempt failed');
  }
  if (updatedDelivery.state === 'waiting') {
    throw new RetryJobError(RETRY_DELAY_MS, { cause: error });
  }
  return updatedDelivery;
}

export function deleteOldMailDeliveries({ pool, clock }) {
  return deleteDeliveriesBefore(pool, addDuration(clock.getCurrentTime(), -DELIVERY_RETENTION_MS));
}

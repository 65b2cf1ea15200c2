import { recordCheckResult } from '../status/service.js';

/** Sends `mail`, `{to, subject, text}`, and records the outcome for the console's status. */
export async function sendMail({ pool, mailer }, mail) {
  const check = { channel: 'mail', operation: 'send' };
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    await recordCheckResult(pool, check, { isFailing: true });
    throw error;
  }
  await recordCheckResult(pool, check, { isFailing: false });
}

/** Wraps a mail job so that it is not retried once the SMTP server has refused its address for good. */
export function skipRefusedAddress(runMailJob) {
  return (context, data) =>
    runMailJob(context, data).catch((error) => {
      const isRefused = error.command === 'RCPT TO' && error.responseCode >= 500;
      if (!isRefused) {
        throw error;
      }
      context.logger.error({ err: error, jobType: data.type }, 'Mail address refused');
    });
}

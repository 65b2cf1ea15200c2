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

import { addDuration, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import nodemailer from 'nodemailer';

export const SMTP_TIMEOUTS_MS = {
  // From the DNS lookup until the message is transmitted. A retry cannot duplicate the mail.
  handshake: 45 * SECOND_MS,
  // The reply to the message (RFC 5321, section 4.5.3.2.6). A retry can duplicate the mail.
  finalReply: 10 * MINUTE_MS,
};

// The pause after a 'senderRefused' error, since repeated wrong passwords lock the SMTP account.
const SENDER_BACKOFF_MS = 5 * MINUTE_MS;
const AUTHENTICATION_REQUIRED_CODE = 530;

function getFailureReason({ command, responseCode }, { isTransmitted }) {
  if (!responseCode) {
    return isTransmitted ? 'unanswered' : 'unavailable';
  }
  if (responseCode < 500) {
    return command === 'RCPT TO' ? 'recipientDeferred' : 'unavailable';
  }
  if (responseCode === AUTHENTICATION_REQUIRED_CODE) {
    return 'senderRefused';
  }
  return { 'RCPT TO': 'recipientRefused', DATA: 'messageRefused' }[command] ?? 'senderRefused';
}

/**
 * `message` is the server's reply, if it gave one. `reason` is one of:
 * - 'unavailable': no connection, or a 4xx reply
 * - 'senderRefused': a 5xx reply that any mail would get, such as 535 to the sign-in
 * - 'recipientDeferred', 'recipientRefused': a 4xx or a 5xx reply to the address
 * - 'messageRefused': a 5xx reply to the message
 * - 'unanswered': no reply to the message, which the server may have delivered
 */
class MailError extends Error {
  constructor(cause, { isTransmitted }) {
    super(cause.response ?? cause.message, { cause });
    this.reason = getFailureReason(cause, { isTransmitted });
  }
}

export function createMailer(config, clock, timeoutsMs = SMTP_TIMEOUTS_MS) {
  const { hostname } = new URL(config.publicUrl);
  // 'probe' and 'send' have separate backoffs, so that a failed probe never delays an alert.
  const backoffsByOperation = new Map();

  // Each operation has its own connection: an idle one would count against the server's limit.
  function createTransport(socketTimeout) {
    return nodemailer.createTransport({
      url: config.smtpUrl,
      dnsTimeout: timeoutsMs.handshake,
      connectionTimeout: timeoutsMs.handshake,
      greetingTimeout: timeoutsMs.handshake,
      socketTimeout,
    });
  }

  /** Sends plain text only, so that no user's text is interpreted as markup. */
  async function transmitMail({ id, date, to, subject, text }) {
    const handshake = new AbortController();
    const timer = setTimeout(
      () => handshake.abort(new Error('SMTP handshake timed out')),
      timeoutsMs.handshake
    );
    let isTransmitted = false;

    function markTransmitted() {
      isTransmitted = true;
      clearTimeout(timer);
    }

    const transport = createTransport(timeoutsMs.finalReply);
    transport.use('stream', ({ message }, done) => {
      message.processFunc((stream) => stream.once('end', markTransmitted));
      done();
    });
    try {
      await transport.sendMail({
        from: config.mailFrom,
        to,
        subject,
        text,
        date,
        messageId: `<${id}@${hostname}>`,
        // Not Auto-Submitted: a Sympa list discards such mail without a notice.
        headers: { 'X-Auto-Response-Suppress': 'OOF, AutoReply' },
        signal: handshake.signal,
      });
    } catch (error) {
      throw new MailError(handshake.signal.reason ?? error, { isTransmitted });
    } finally {
      clearTimeout(timer);
    }
  }

  async function verifyConnection() {
    try {
      await createTransport(timeoutsMs.handshake).verify();
    } catch (error) {
      throw new MailError(error, { isTransmitted: false });
    }
  }

  /** During a backoff, rejects with the error that began it and opens no connection. */
  async function runWithBackoff(operation, runOperation) {
    const backoff = backoffsByOperation.get(operation);
    if (backoff && clock.getCurrentTime() < backoff.endsAt) {
      throw backoff.error;
    }
    try {
      await runOperation();
    } catch (error) {
      if (error.reason === 'senderRefused') {
        const endsAt = addDuration(clock.getCurrentTime(), SENDER_BACKOFF_MS);
        backoffsByOperation.set(operation, { error, endsAt });
      }
      throw error;
    }
  }

  /** Rejects with a MailError. Receivers recognize a repeated mail by its `id` and `date`. */
  function sendMail({ shouldEndBackoff, ...mail }) {
    if (shouldEndBackoff) {
      backoffsByOperation.clear();
    }
    return runWithBackoff('send', () => transmitMail(mail));
  }

  return { sendMail, checkHealth: () => runWithBackoff('probe', verifyConnection) };
}

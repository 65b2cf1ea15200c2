import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } }
  );

  return {
    /** Sends plain text only, so that no user's text is interpreted as markup. */
    sendMail: ({ to, subject, text }) => transport.sendMail({ to, subject, text }),
    checkHealth: () => transport.verify(),
  };
}

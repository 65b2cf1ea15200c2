import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

async function parseMail(stream) {
  // mailparser is slow to load, and most test processes receive no mail.
  const { simpleParser } = await import('mailparser');
  return simpleParser(stream);
}

/** Starts a local SMTP server that calls `onMail({to, subject, text})` and delivers nothing. */
export async function startSmtpReceiver(onMail) {
  const receiver = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      parseMail(stream).then(({ subject, text }) => {
        onMail({ to, subject, text });
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection.
  receiver.on('error', () => {});
  const listener = receiver.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => receiver.close(resolve)),
  };
}

import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

// Microsoft 365's limit. A further connection is answered with 421.
const MAX_CONNECTION_COUNT = 3;

/** Converts a reply such as '550 5.1.1 User unknown' to the error that smtp-server sends as it. */
function toSmtpError(reply) {
  return reply && Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply, 10) });
}

/** Sympa accepts a mail, and then discards it if it has an Auto-Submitted other than "no". */
function isDiscardedBySympa({ headers }) {
  return (headers.get('auto-submitted') ?? 'no').toLowerCase() !== 'no';
}

/**
 * Starts an SMTP server that requires a sign-in, in front of Sympa lists. `messages` holds each copy
 * that was transmitted, and `distributedMessages` those that a list passed on.
 *
 * A test replaces `onSignIn()`, `onSender()`, `onRecipient(address)` or `onMessage(message)`. Each
 * delays its reply until it resolves, to a refusal such as '550 5.1.1 User unknown' or to nothing.
 */
export async function startTestSmtpServer() {
  const acceptCommand = () => {};
  const smtp = {
    messages: [],
    distributedMessages: [],
    signInCount: 0,
    connectionCount: 0,
    onSignIn: acceptCommand,
    onSender: acceptCommand,
    onRecipient: acceptCommand,
    onMessage: acceptCommand,
  };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    maxClients: MAX_CONNECTION_COUNT,
    closeTimeout: 100,
    async onAuth({ username }, session, done) {
      smtp.signInCount += 1;
      done(toSmtpError(await smtp.onSignIn()), { user: username });
    },
    onMailFrom: async (sender, session, done) => done(toSmtpError(await smtp.onSender())),
    onRcptTo: async ({ address }, session, done) =>
      done(toSmtpError(await smtp.onRecipient(address))),
    async onData(stream, session, done) {
      const message = await simpleParser(stream);
      smtp.messages.push(message);
      const refusal = await smtp.onMessage(message);
      if (!refusal && !isDiscardedBySympa(message)) {
        smtp.distributedMessages.push(message);
      }
      done(toSmtpError(refusal));
    },
  });
  // A client that times out resets its connection.
  server.on('error', () => {});
  const sockets = [];
  const listener = server.listen(0, '127.0.0.1').on('connection', (socket) => {
    smtp.connectionCount += 1;
    sockets.push(socket);
  });
  await once(listener, 'listening');

  return Object.assign(smtp, {
    url: `smtp://quadlight:password@127.0.0.1:${listener.address().port}`,
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}

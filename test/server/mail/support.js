import {
  createMailer,
  SMTP_TIMEOUTS_MS,
} from '../../../server/src/infrastructure/adapters/mailer.js';
import { postAlert } from '../../support/records.js';
import { startTestServer } from '../../support/server.js';
import { startTestSmtpServer } from '../../support/smtpServer.js';
import { waitUntil } from '../../support/waitUntil.js';

export const REPLIES = {
  greylisted: '450 4.2.0 Recipient address rejected: Greylisted',
  localError: '451 4.3.0 Error: queue file write error',
  wrongPassword: '535 5.7.3 Authentication unsuccessful',
  unknownUser: '550 5.1.1 User unknown',
  senderNotOwned: '553 5.7.1 Sender address rejected: not owned by user',
  spam: '554 5.7.1 Message rejected as spam',
};

export function withholdReply() {
  return new Promise(() => {});
}

/** Returns a handler for the SMTP server that runs `getReply` once, and then accepts. */
export function replyOnce(getReply) {
  const handlers = [getReply];
  return () => handlers.shift()?.();
}

/** Starts the test server with `smtp`, an SMTP server whose replies the test chooses. */
export async function startServerWithSmtp() {
  const smtp = await startTestSmtpServer();
  const server = await startTestServer({ environment: { SMTP_URL: smtp.url } });
  // The health probe signs in once at startup, and must end before a test replaces a handler.
  await waitUntil(() => smtp.signInCount === 1);

  /** Multiplies every SMTP timeout by `factor`. */
  function scaleTimeouts(factor) {
    const { config, clock, mailer } = server.context;
    const entries = Object.entries(SMTP_TIMEOUTS_MS).map(([name, ms]) => [name, ms * factor]);
    Object.assign(mailer, createMailer(config, clock, Object.fromEntries(entries)));
  }

  async function getDelivery(alertId) {
    return (await server.dispatcher.get(`/staff/alerts/${alertId}`)).body.delivery;
  }

  /** Sends an alert, and resolves to `{id, ...delivery}` once all its mail has a final state. */
  async function deliverAlert() {
    const { id } = (await postAlert(server.dispatcher)).body;
    await server.drainJobs();
    return { id, ...(await getDelivery(id)) };
  }

  /** Sends an alert, and resolves to its id once an attempt has failed. */
  async function sendFailingAlert(fields) {
    const { id } = (await postAlert(server.dispatcher, fields)).body;
    await waitUntil(async () => (await getDelivery(id)).mails[0].error);
    return id;
  }

  return {
    ...server,
    smtp,
    scaleTimeouts,
    getDelivery,
    deliverAlert,
    sendFailingAlert,
    setMailingLists: (mailingLists) =>
      server.admin.patch('/staff/campuses/north', { mailingLists }),
    isMailFailing: async () => (await server.dispatcher.get('/staff/status')).body.isMailFailing,
    stop: () => Promise.all([smtp.stop(), server.stop()]),
  };
}

// An alert's `mails` have one `{address, state, error}` for each of its mailing lists.
import { formatCount } from './text.js';

const STATE_LABELS = {
  waiting: 'Waiting for the mail server',
  refused: 'Refused',
  unconfirmed: 'Sent, but not confirmed by the mail server',
  expired: 'Not sent before the alert ended',
  unknown: 'Result not recorded',
};

export function listUnacceptedMails(mails) {
  return mails.filter(({ state }) => state !== 'accepted');
}

/** Returns a summary for staff, such as "2 of 3 lists accepted". */
export function summarizeMails(mails) {
  const total = formatCount(mails.length, 'list');
  if (mails.some(({ state }) => state === 'unknown')) {
    return `Addressed to ${total}`;
  }
  return `${mails.length - listUnacceptedMails(mails).length} of ${total} accepted`;
}

/** Returns why a list has not accepted its mail, with the mail server's last reply. */
export function describeUnacceptedMail({ address, state, error }) {
  const description = `${address}: ${STATE_LABELS[state]}`;
  return error ? `${description} (${error})` : description;
}

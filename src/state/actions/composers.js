import { showToast } from './feedback.js';
import { getServices } from '../atoms/services.js';

function composeMessage(composers, recipient, { subject, body }) {
  if (!recipient) {
    return composers.shareText(body);
  }
  return recipient.channel === 'sms'
    ? composers.composeSms({ recipient: recipient.value, body })
    : composers.composeMail({ recipient: recipient.value, subject, body });
}

/**
 * Opens the composer for `recipient`, `{channel, value}`, or the system share sheet for null.
 * `message` is `{subject, body}`. Resolves with 'opened', 'cancelled' or 'unavailable'.
 */
export async function openComposer(store, recipient, message) {
  const outcome = await composeMessage(getServices(store).composers, recipient, message);
  if (outcome === 'unavailable') {
    showToast(store, 'recipients.noComposer');
  }
  return outcome;
}

import { openComposer } from './composers.js';
import { getDeviceApi } from './credentials.js';
import { showToast } from './feedback.js';
import { addToOutbox } from './outbox.js';
import { getPositionMessage } from './positionMessage.js';
import { saveEnteredRecipient } from './recipients.js';
import { postShareEvent } from '../../api/sharing.js';
import { i18nAtom } from '../selectors/language.js';
import { knownPositionAtom } from '../selectors/position.js';

function formatRecipient(recipient) {
  return [recipient?.name, recipient?.value].filter(Boolean).join(', ');
}

/** The composer needs no connection, so it opens first. Only the ShareEvent waits in the outbox. */
async function composeShare(store, { type, recipient, text, hasPosition }) {
  const position = hasPosition ? store.get(knownPositionAtom) : null;
  const body = [text, position && getPositionMessage(store)].filter(Boolean).join('\n\n');
  const subject = store.get(i18nAtom).t(`shares.subjects.${type}`);
  if (recipient) {
    await saveEnteredRecipient(store, recipient);
  }

  const outcome = await openComposer(store, recipient, { subject, body });
  if (outcome !== 'opened') {
    return false;
  }
  showToast(store, 'shares.opened');
  const payload = {
    recipient: formatRecipient(recipient),
    message: body,
    lat: position?.lat,
    lng: position?.lng,
  };
  await addToOutbox(store, { type, payload });
  return true;
}

/** A null `recipient` uses the system share sheet. Resolves with false if nothing was composed. */
export function shareLocation(store, recipient) {
  return composeShare(store, { type: 'shareMap', recipient, hasPosition: true });
}

/** Resolves with false if nothing was composed. */
export function sendImOk(store, { recipient, message, hasPosition }) {
  return composeShare(store, { type: 'imOk', recipient, text: message, hasPosition });
}

export function uploadShareEvent(store, { id, type, payload }) {
  return postShareEvent(getDeviceApi(store), { id, type, ...payload });
}

import { areRecipientsRestoredAtom, recipientsAtom } from './atoms.js';
import { findByAddress } from './rules.js';
import { recipientEntriesAtom } from './selectors.js';
import {
  deleteRecipient,
  fetchRecipients,
  postRecipient,
  postShareEvent,
  putRecipient,
} from '../../api/sharing.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { getDeviceApi } from '../device/credentials.js';
import { addToOutbox } from '../outbox/actions.js';
import { requestPermission } from '../permissions/actions.js';
import { getPositionMessage } from '../position/actions.js';
import { knownPositionAtom } from '../position/selectors.js';
import { i18nAtom } from '../profile/selectors.js';
import { showToast } from '../ui/actions.js';

function listOtherRecipients(store, recipientId) {
  return store.get(recipientsAtom).filter((recipient) => recipient.id !== recipientId);
}

async function saveRecipientChange(store, recipientId, recipients) {
  await Promise.all([
    saveStoredValue(store, recipientsAtom, recipients),
    addToOutbox(store, { type: 'recipient', subject: recipientId }),
  ]);
}

/** Adds a recipient, or replaces the one with `id`. It does not wait for the server. */
export function saveRecipient(store, { id = getServices(store).createId(), name, channel, value }) {
  return saveRecipientChange(store, id, [
    ...listOtherRecipients(store, id),
    { id, name, channel, value },
  ]);
}

export function removeRecipient(store, recipientId) {
  return saveRecipientChange(store, recipientId, listOtherRecipients(store, recipientId));
}

/** Saves the submitted value of a RecipientEntry, if the member asked for that and it is new. */
export async function saveEnteredRecipient(store, { shouldSave, ...recipient }) {
  if (shouldSave && !findByAddress(store.get(recipientsAtom), recipient)) {
    await saveRecipient(store, recipient);
  }
}

/** Makes the server's copy of one recipient match the phone's, so a repeat changes nothing. */
export async function uploadRecipient(store, recipientId) {
  const api = getDeviceApi(store);
  const recipient = store.get(recipientsAtom).find(({ id }) => id === recipientId);
  try {
    await (recipient ? putRecipient(api, recipient) : deleteRecipient(api, recipientId));
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error;
    }
    if (recipient) {
      await postRecipient(api, recipient);
    }
  }
}

function listKnownRecipientIds(store) {
  return [
    ...store.get(recipientsAtom).map((recipient) => recipient.id),
    ...store.get(recipientEntriesAtom).map((entry) => entry.subject),
  ];
}

/** An iPhone keeps its credentials through a reinstall, so the server may hold its recipients. */
export const restoreRecipients = createSyncAction(async (store) => {
  if (store.get(areRecipientsRestoredAtom)) {
    return;
  }
  // A recipient that is removed during the request must not return with the response.
  const earlierIds = listKnownRecipientIds(store);
  const serverRecipients = await fetchRecipients(getDeviceApi(store));
  const knownIds = [...earlierIds, ...listKnownRecipientIds(store)];
  const missingRecipients = serverRecipients
    .filter(({ id }) => !knownIds.includes(id))
    .map(({ id, name, channel, value }) => ({ id, name, channel, value }));
  await Promise.all([
    saveStoredValue(store, recipientsAtom, (recipients) => [...recipients, ...missingRecipients]),
    saveStoredValue(store, areRecipientsRestoredAtom, true),
  ]);
});

/** Resolves with a contact that has at least one address, `{name, addresses}`, or with null. */
export async function pickContact(store) {
  const isGranted = await requestPermission(store, 'contacts');
  if (!isGranted) {
    return null;
  }
  try {
    const contact = await getServices(store).contactPicker.pickContact();
    if (contact?.addresses.length === 0) {
      showToast(store, 'recipients.noAddress');
      return null;
    }
    return contact;
  } catch {
    showToast(store, 'recipients.pickerFailed');
    return null;
  }
}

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

import { getDeviceApi } from './credentials.js';
import { addToOutbox } from './outbox.js';
import {
  deleteRecipient,
  fetchRecipients,
  postRecipient,
  putRecipient,
} from '../../api/sharing.js';
import { areRecipientsRestoredAtom, recipientsAtom } from '../atoms/recipients.js';
import { getServices } from '../atoms/services.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';
import { findByAddress } from '../rules/recipients.js';
import { recipientEntriesAtom } from '../selectors/recipients.js';

function listOtherRecipients(store, recipientId) {
  return store.get(recipientsAtom).filter((recipient) => recipient.id !== recipientId);
}

async function applyChange(store, recipientId, recipients) {
  await Promise.all([
    saveStoredValue(store, recipientsAtom, recipients),
    addToOutbox(store, { type: 'recipient', subject: recipientId }),
  ]);
}

/** Adds a recipient, or replaces the one with `id`. It does not wait for the server. */
export function saveRecipient(store, { id = getServices(store).createId(), name, channel, value }) {
  return applyChange(store, id, [...listOtherRecipients(store, id), { id, name, channel, value }]);
}

export function removeRecipient(store, recipientId) {
  return applyChange(store, recipientId, listOtherRecipients(store, recipientId));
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

function listKnownIds(store) {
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
  const earlierIds = listKnownIds(store);
  const serverRecipients = await fetchRecipients(getDeviceApi(store));
  const knownIds = [...earlierIds, ...listKnownIds(store)];
  const missingRecipients = serverRecipients
    .filter(({ id }) => !knownIds.includes(id))
    .map(({ id, name, channel, value }) => ({ id, name, channel, value }));
  await Promise.all([
    saveStoredValue(store, recipientsAtom, (recipients) => [...recipients, ...missingRecipients]),
    saveStoredValue(store, areRecipientsRestoredAtom, true),
  ]);
});

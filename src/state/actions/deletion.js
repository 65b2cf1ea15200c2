import { getApi, readCredentials } from './credentials.js';
import { showToast } from './feedback.js';
import { resetApp } from './lifecycle.js';
import { deleteDevice } from '../../api/deviceData.js';
import { fetchDevice } from '../../api/devices.js';
import { deletionStatusAtom } from '../atoms/deletion.js';
import { isHelpCountdownActiveAtom } from '../atoms/help.js';
import { getServices } from '../atoms/services.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';
import { newestUrgentEntryIdAtom } from '../selectors/deletion.js';

function hasStatus(store, status) {
  return store.get(deletionStatusAtom) === status;
}

/** Unlike `getDeviceApi`, this never registers: no token, or a 401, means that no device exists. */
async function requestIfRegistered(store, sendRequest) {
  const credentials = await readCredentials(store);
  if (!credentials) {
    return;
  }
  try {
    await sendRequest(getApi(store, credentials.token));
  } catch (error) {
    if (error.code !== 'unauthorized') {
      throw error;
    }
  }
}

async function eraseLocalData(store) {
  try {
    await resetApp(store);
    showToast(store, 'deletion.done');
  } catch (error) {
    getServices(store).crashReporter.reportError(error);
    showToast(store, 'deletion.doneExceptFiles');
  }
  // Also after an error: a status that stayed would keep the phone from ever registering again.
  await saveStoredValue(store, deletionStatusAtom, null);
}

/** Completes a pending deletion from whichever step it has reached. */
export const resumeDeletion = createSyncAction(async (store) => {
  if (hasStatus(store, 'unconfirmed')) {
    await requestIfRegistered(store, deleteDevice);
    await saveStoredValue(store, deletionStatusAtom, (status) =>
      status === 'unconfirmed' ? 'confirmed' : status
    );
  }
  if (hasStatus(store, 'confirmed')) {
    await eraseLocalData(store);
  }
});

/**
 * Deletes the member's data on the server and then on the phone. Resolves with false only if nothing
 * has changed. Otherwise the deletion is done, or is pending and repeats until the server answers.
 */
export async function startDeletion(store) {
  try {
    // A failed DELETE may still have reached the server. A failed read has deleted nothing.
    await requestIfRegistered(store, fetchDevice);
  } catch {
    return false;
  }
  const isStatusSaved = await saveStoredValue(store, deletionStatusAtom, 'unconfirmed');
  if (!isStatusSaved) {
    await saveStoredValue(store, deletionStatusAtom, null);
    return false;
  }
  await resumeDeletion(store);
  return true;
}

/** A request for help needs a device, and must not be erased with the outbox. */
export function interruptDeletionIfUrgent(store) {
  const isUrgent = store.get(isHelpCountdownActiveAtom) || store.get(newestUrgentEntryIdAtom);
  if (hasStatus(store, 'unconfirmed') && isUrgent) {
    saveStoredValue(store, deletionStatusAtom, 'interrupted');
  }
}

export function dismissInterruptedDeletion(store) {
  return saveStoredValue(store, deletionStatusAtom, null);
}

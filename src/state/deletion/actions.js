import { deletionStatusAtom } from './atoms.js';
import { newestHelpEntryIdAtom } from './selectors.js';
import { deleteDevice, fetchDevice } from '../../api/devices.js';
import { staffTypingAtom } from '../chat/atoms.js';
import { restartAbortScope } from '../core/abortScope.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { pushRegistrationAtom } from '../device/atoms.js';
import { clearCredentials, getApi, readCredentials } from '../device/credentials.js';
import { isHelpCountdownActiveAtom } from '../help/atoms.js';
import { clearStoredState } from '../storedAtoms.js';
import { stopTools } from '../toolbox/actions.js';
import { reconcileTracker } from '../tracking/actions.js';
import { showToast } from '../ui/actions.js';

function hasDeletionStatus(store, status) {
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

async function clearNotifications(store) {
  const { localNotifications } = getServices(store);
  await localNotifications.cancelAllNotifications();
  await localNotifications.dismissAllNotifications();
}

/** Erases everything that the app keeps on the phone, which returns it to onboarding. */
export async function resetApp(store) {
  restartAbortScope(store);
  store.set(pushRegistrationAtom, null);
  store.set(staffTypingAtom, {});
  stopTools(store);
  await Promise.all([
    clearNotifications(store),
    clearStoredState(store),
    clearCredentials(store),
    // `clearStoredState` has emptied `tracksAtom` synchronously, so this stops the tracker.
    reconcileTracker(store),
  ]);
  await getServices(store).files.deleteAllFiles();
}

async function eraseLocalData(store) {
  try {
    await resetApp(store);
    showToast(store, 'deletion.done');
  } catch (error) {
    getServices(store).crashReporter.reportError(error);
    showToast(store, 'deletion.doneExceptFiles');
  }
  // Cleared after an error too, because the device cannot register while the status is 'confirmed'.
  await saveStoredValue(store, deletionStatusAtom, null);
}

/** Completes a pending deletion from whichever step it has reached. */
export const resumeDeletion = createSyncAction(async (store) => {
  if (hasDeletionStatus(store, 'unconfirmed')) {
    await requestIfRegistered(store, deleteDevice);
    await saveStoredValue(store, deletionStatusAtom, (status) =>
      status === 'unconfirmed' ? 'confirmed' : status
    );
  }
  if (hasDeletionStatus(store, 'confirmed')) {
    await eraseLocalData(store);
  }
});

/**
 * Deletes the member's data on the server and then on the phone. Resolves with false only if nothing
 * has changed. Otherwise the deletion is done, or is pending and repeats until the server answers.
 */
export async function startDeletion(store) {
  try {
    // A GET tests the connection first, because the outcome of a failed DELETE is unknown.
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

/** Stops an 'unconfirmed' deletion, which would erase a help request and the device it needs. */
export function interruptDeletionForHelp(store) {
  const isHelpNeeded = store.get(isHelpCountdownActiveAtom) || store.get(newestHelpEntryIdAtom);
  if (hasDeletionStatus(store, 'unconfirmed') && isHelpNeeded) {
    saveStoredValue(store, deletionStatusAtom, 'interrupted');
  }
}

export function dismissInterruptedDeletion(store) {
  return saveStoredValue(store, deletionStatusAtom, null);
}

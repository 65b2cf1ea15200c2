import { getDeviceApi, saveNewCredentials } from './credentials.js';
import { refreshResource } from './directory.js';
import { saveProfile } from './profile.js';
import {
  deleteTestEnrollment,
  fetchDevice,
  patchDevice,
  postTestEnrollment,
} from '../../api/devices.js';
import { isNetworkOnlineAtom } from '../atoms/connection.js';
import {
  credentialsAtom,
  deviceSyncStatusAtom,
  hasPushRegistrationFailedAtom,
  isPushConfiguredAtom,
  isTestDeviceAtom,
  pushRegistrationAtom,
} from '../atoms/device.js';
import { profileAtom } from '../atoms/profile.js';
import { getServices } from '../atoms/services.js';
import { emitEvent } from '../core/events.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';
import { campusesAtom } from '../selectors/directory.js';
import { deviceSettingsAtom } from '../selectors/profile.js';

function isSameSetting(first, second) {
  // The order of `extraCampusIds` has no meaning.
  return String([first].flat().sort()) === String([second].flat().sort());
}

async function uploadChangedSettings(store, device) {
  const changedEntries = Object.entries(store.get(deviceSettingsAtom)).filter(
    ([name, value]) => !isSameSetting(value, device[name])
  );
  if (changedEntries.length > 0) {
    await patchDevice(getDeviceApi(store), Object.fromEntries(changedEntries));
    emitEvent(store, 'onDeviceUpdate');
  }
}

/** An admin who deletes a campus moves its devices to another, which `device` names. */
async function replaceDeletedCampuses(store, device) {
  await refreshResource(store, 'campuses');
  const campusIds = store.get(campusesAtom).map((campus) => campus.id);
  const profile = store.get(profileAtom);
  const keptExtraIds = profile.extraCampusIds.filter((campusId) => campusIds.includes(campusId));
  const movedExtraIds =
    keptExtraIds.length < profile.extraCampusIds.length ? device.extraCampusIds : [];
  const changes = {
    campusId: campusIds.includes(profile.campusId) ? profile.campusId : device.campusId,
    extraCampusIds: [...new Set([...keptExtraIds, ...movedExtraIds])],
  };
  // Saving starts another sync, which would loop if nothing had changed.
  if (Object.entries(changes).some(([name, value]) => !isSameSetting(value, profile[name]))) {
    await saveProfile(store, changes);
  }
}

/** Registers the device if necessary, and makes the server's record match the phone's settings. */
export const syncDevice = createSyncAction(async (store) => {
  const device = await fetchDevice(getDeviceApi(store));
  await saveNewCredentials(store);
  await saveStoredValue(store, isTestDeviceAtom, device.isTestDevice);
  await saveStoredValue(store, isPushConfiguredAtom, device.isPushConfigured !== false);
  try {
    await uploadChangedSettings(store, device);
  } catch (error) {
    if (error.code !== 'unknown_campus') {
      throw error;
    }
    await replaceDeletedCampuses(store, device);
  }
}, deviceSyncStatusAtom);

/** The platform issues no token while offline, so this repeats at each resync until it has one. */
export const registerForPush = createSyncAction(async (store) => {
  const credentials = store.get(credentialsAtom);
  if (credentials && !store.get(pushRegistrationAtom)) {
    const registration = await getServices(store).pushGateway.register(credentials.id);
    store.set(pushRegistrationAtom, (rotatedRegistration) => rotatedRegistration ?? registration);
    if (store.get(isNetworkOnlineAtom)) {
      store.set(hasPushRegistrationFailedAtom, !registration);
    }
  }
});

/** Makes this phone receive test alerts. Rejects with an ApiError, such as 'invalid_code'. */
export async function enrollTestDevice(store, code) {
  await postTestEnrollment(getDeviceApi(store), code);
  await syncDevice(store);
}

export async function unenrollTestDevice(store) {
  await deleteTestEnrollment(getDeviceApi(store));
  await syncDevice(store);
}

import {
  credentialsAtom,
  deviceSyncStatusAtom,
  handledTapIdsAtom,
  hasPushRegistrationFailedAtom,
  isDutyDeviceAtom,
  isPushConfiguredAtom,
  isTestDeviceAtom,
  pushRegistrationAtom,
  serverSettingsAtom,
} from './atoms.js';
import { getDeviceApi, saveNewCredentials } from './credentials.js';
import {
  deleteEnrollment,
  fetchDevice,
  fetchDeviceExport,
  patchDevice,
  postEnrollment,
} from '../../api/devices.js';
import { refreshAlerts } from '../alerts/actions.js';
import { isNetworkOnlineAtom } from '../connection/atoms.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { refreshResource } from '../directory/actions.js';
import { campusesAtom } from '../directory/selectors.js';
import { outboxAtom } from '../outbox/atoms.js';
import { saveProfile } from '../profile/actions.js';
import { profileAtom } from '../profile/atoms.js';
import { deviceSettingsAtom, isOnboardedAtom } from '../profile/selectors.js';
import { showToast } from '../ui/actions.js';

const MAX_HANDLED_TAP_COUNT = 200;
const EXPORT_FILE_NAME = 'quadlight-data.json';

function isSameSetting(first, second) {
  // The order of `extraCampusIds` has no meaning.
  return String([first].flat().sort()) === String([second].flat().sort());
}

function listChangedSettings(store) {
  return Object.entries(store.get(deviceSettingsAtom)).filter(
    ([name, value]) => !isSameSetting(value, store.get(serverSettingsAtom)[name])
  );
}

async function storeDevice(store, device) {
  store.set(serverSettingsAtom, device);
  await Promise.all([
    saveNewCredentials(store),
    saveStoredValue(store, isTestDeviceAtom, device.isTestDevice),
    saveStoredValue(store, isDutyDeviceAtom, device.isDutyDevice === true),
    saveStoredValue(store, isPushConfiguredAtom, device.isPushConfigured !== false),
  ]);
}

async function uploadChangedSettings(store) {
  const changedEntries = listChangedSettings(store);
  if (changedEntries.length > 0) {
    store.set(serverSettingsAtom, store.get(deviceSettingsAtom));
    await patchDevice(getDeviceApi(store), Object.fromEntries(changedEntries));
    // Before this update, the socket carried no alert of a newly followed campus.
    refreshAlerts(store);
  }
}

/**
 * An admin who deletes a campus moves its devices to another. `successorIds` maps a deleted campus
 * to its successor, and `device` gives the ids where there is none.
 */
async function replaceDeletedCampuses(store, device, successorIds = {}) {
  await refreshResource(store, 'campuses');
  const campusIds = store.get(campusesAtom).map((campus) => campus.id);
  const profile = store.get(profileAtom);
  const findCurrentId = (id) => (campusIds.includes(id) ? id : successorIds[id]);
  const keptExtraIds = profile.extraCampusIds.map(findCurrentId).filter(Boolean);
  const movedExtraIds =
    keptExtraIds.length < profile.extraCampusIds.length ? device.extraCampusIds : [];
  const campusId = findCurrentId(profile.campusId) ?? device.campusId;
  const changes = {
    campusId,
    extraCampusIds: [...new Set([...keptExtraIds, ...movedExtraIds])].filter(
      (id) => id !== campusId
    ),
  };
  // `saveProfile` triggers `syncDevice`, so saving an unchanged profile would loop.
  if (Object.entries(changes).some(([name, value]) => !isSameSetting(value, profile[name]))) {
    await saveProfile(store, changes);
  }
}

/** Registers the device if necessary, and makes the server's record match the phone's settings. */
export const syncDevice = createSyncAction(async (store) => {
  const device = await fetchDevice(getDeviceApi(store));
  await storeDevice(store, device);
  try {
    await uploadChangedSettings(store);
  } catch (error) {
    if (error.code !== 'unknown_campus') {
      throw error;
    }
    await replaceDeletedCampuses(store, device, error.details.successorIds);
  }
}, deviceSyncStatusAtom);

/** Does nothing before the first sync, which compares the settings itself. */
export function syncChangedSettings(store) {
  if (store.get(serverSettingsAtom) && listChangedSettings(store).length > 0) {
    syncOnboardedDevice(store);
  }
}

/** `device` is from a sync response. */
export function revalidateDevice(store, device) {
  storeDevice(store, device);
  syncChangedSettings(store);
}

export function syncOnboardedDevice(store) {
  if (store.get(isOnboardedAtom)) {
    syncDevice(store);
  }
}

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

export function saveHandledTapId(store, tapId) {
  return saveStoredValue(store, handledTapIdsAtom, (tapIds) =>
    [...tapIds, tapId].slice(-MAX_HANDLED_TAP_COUNT)
  );
}

/** `code` makes this phone get test alerts or pages. Rejects with an ApiError, such as 'invalid_code'. */
export async function enrollDevice(store, code) {
  await postEnrollment(getDeviceApi(store), code);
  await syncDevice(store);
}

export async function unenrollDevice(store, type) {
  await deleteEnrollment(getDeviceApi(store), type);
  await syncDevice(store);
}

/** Opens the console or a responder's page, from a push to a duty device, in the browser. */
export async function openDutyUrl(store, url) {
  if (!(await getServices(store).links.openUrl(url))) {
    showToast(store, 'enrollment.duty.openFailed');
  }
}

/** Opens the share sheet with a JSON file of the server's records and the outbox entries. */
export async function shareDataExport(store) {
  try {
    const serverData = await fetchDeviceExport(getDeviceApi(store));
    const content = { ...serverData, unsentRequests: store.get(outboxAtom) };
    await getServices(store).files.shareJsonFile(EXPORT_FILE_NAME, content);
  } catch (error) {
    showToast(store, [`errors.${error.code}`, 'settings.download.failed']);
  }
}

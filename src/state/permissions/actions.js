import { permissionsAtom } from './atoms.js';
import { getServices } from '../core/services.js';

const PERMISSION_NAMES = ['notifications', 'location', 'backgroundLocation', 'camera', 'contacts'];
const UNAVAILABLE_PERMISSION = { status: 'denied', canAskAgain: false };

async function recordPermission(store, name, permissionPromise) {
  const permission = await permissionPromise.catch((error) => {
    getServices(store).crashReporter.reportError(error);
    return UNAVAILABLE_PERMISSION;
  });
  store.set(permissionsAtom, (permissions) => ({ ...permissions, [name]: permission }));
  return permission;
}

/** A permission change emits no event, so this runs at launch and on each foreground. */
export async function refreshPermissions(store) {
  const { permissions } = getServices(store);
  await Promise.all(
    PERMISSION_NAMES.map((name) => recordPermission(store, name, permissions.getPermission(name)))
  );
}

/** Shows the system prompt, if the system still allows one. Resolves with whether it is granted. */
export async function requestPermission(store, name) {
  const { permissions } = getServices(store);
  const { status } = await recordPermission(store, name, permissions.requestPermission(name));
  return status === 'granted';
}

export function canPromptFor(permission) {
  return permission?.status !== 'granted' && Boolean(permission?.canAskAgain);
}

/** Prompts for the permission `name` if that is possible, and otherwise opens the system settings. */
export async function fixPermission(store, name) {
  if (canPromptFor(store.get(permissionsAtom)[name])) {
    await requestPermission(store, name);
  } else {
    await getServices(store).permissions.openSettings();
  }
}

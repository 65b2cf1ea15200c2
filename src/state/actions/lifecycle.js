import { checkConnection } from './connection.js';
import { clearCredentials } from './credentials.js';
import { refreshDirectory } from './directory.js';
import { refreshPermissions } from './permissions.js';
import { isNetworkOnlineAtom } from '../atoms/connection.js';
import { deviceLanguageTagsAtom } from '../atoms/language.js';
import { isForegroundAtom } from '../atoms/lifecycle.js';
import { getServices } from '../atoms/services.js';
import { emitEvent } from '../core/events.js';
import { restartSession } from '../core/session.js';
import { clearStoredState, loadStoredState, retryFailedWrites } from '../core/storedAtoms.js';
import { isOnboardedAtom } from '../selectors/profile.js';

function resyncApp(store) {
  if (store.get(isOnboardedAtom)) {
    checkConnection(store);
    emitEvent(store, 'onResync');
  } else {
    refreshDirectory(store);
  }
}

function handleAppStateChange(store, isForeground) {
  store.set(isForegroundAtom, isForeground);
  if (isForeground) {
    store.set(deviceLanguageTagsAtom, getServices(store).locale.getLanguageTags());
    refreshPermissions(store);
    retryFailedWrites(store);
    emitEvent(store, 'onForeground');
    resyncApp(store);
  }
}

function handleNetworkChange(store, isOnline) {
  store.set(isNetworkOnlineAtom, isOnline);
  if (isOnline) {
    resyncApp(store);
  } else {
    checkConnection(store);
  }
}

/** Reads what the first screen needs from the phone. It makes no request. */
export async function prepareApp(store) {
  await Promise.all([loadStoredState(store), refreshPermissions(store)]);
}

/** Starts every feature, after `prepareApp`. Returns the function that stops them. */
export function startApp(store) {
  const { appState, network } = getServices(store);
  store.set(isForegroundAtom, appState.isForeground());
  store.set(isNetworkOnlineAtom, network.isOnline());

  const cleanups = [
    appState.onChange((isForeground) => handleAppStateChange(store, isForeground)),
    network.onChange((isOnline) => handleNetworkChange(store, isOnline)),
    store.sub(isOnboardedAtom, () => resyncApp(store)),
    ...emitEvent(store, 'subscribe'),
  ];
  emitEvent(store, 'onLaunch');
  resyncApp(store);

  return () => {
    cleanups.forEach((cleanUp) => cleanUp());
    restartSession(store);
  };
}

/** Erases everything that the app keeps on the phone, which returns it to onboarding. */
export async function resetApp(store) {
  restartSession(store);
  await Promise.all([
    ...emitEvent(store, 'onReset'),
    clearStoredState(store),
    clearCredentials(store),
  ]);
  await getServices(store).files.deleteAllFiles();
}

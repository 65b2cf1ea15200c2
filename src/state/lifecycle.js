// What the app does at launch, on a return to the foreground and on a reconnect. handlers.js routes
// frames, pushes and notification taps. The reset is `resetApp`, in deletion/actions.js.
import { refreshAlertsSilently, showLocalAlerts } from './alerts/actions.js';
import { isNextRefreshSilentAtom } from './alerts/atoms.js';
import { scheduleReceipts } from './alerts/receipts.js';
import { alertThreadsAtom } from './alerts/selectors.js';
import { checkConnection, closeSocket } from './connection/actions.js';
import { isNetworkOnlineAtom, socketClientAtom, socketStatusAtom } from './connection/atoms.js';
import { isServerReachableAtom } from './connection/selectors.js';
import { restartAbortScope } from './core/abortScope.js';
import { getServices } from './core/services.js';
import { retryFailedWrites } from './core/storage.js';
import { interruptDeletionForHelp, resumeDeletion } from './deletion/actions.js';
import { newestHelpEntryIdAtom } from './deletion/selectors.js';
import { registerForPush, syncChangedSettings, syncOnboardedDevice } from './device/actions.js';
import {
  credentialsAtom,
  deviceSyncStatusAtom,
  isForegroundAtom,
  pushRegistrationAtom,
} from './device/atoms.js';
import { refreshDirectory, syncTiles } from './directory/actions.js';
import { campusesAtom } from './directory/selectors.js';
import { handleFrame, handlePush, handleTap } from './handlers.js';
import { completeBackgroundCountdown } from './help/actions.js';
import { hasSilentRequestAtom, helpRequestAtom, isHelpCountdownActiveAtom } from './help/atoms.js';
import { dismissOldHelpRequest, resumeHelpRequest, startHelpPolling } from './help/lifecycle.js';
import { flushOutbox } from './outbox/actions.js';
import { refreshPermissions } from './permissions/actions.js';
import { localCampusIdAtom } from './position/atoms.js';
import { isLocationGrantedAtom } from './position/selectors.js';
import { deviceLanguageTagsAtom } from './profile/atoms.js';
import {
  campusIdAtom,
  deviceSettingsAtom,
  followedCampusIdsAtom,
  isOnboardedAtom,
} from './profile/selectors.js';
import { applyQuietMode, recordSilentResolution, scheduleQuietExpiry } from './quiet/actions.js';
import { isQuietAtom } from './quiet/atoms.js';
import { checkIncidentExpiry } from './rollCalls/actions.js';
import { resumeTimer } from './safetyTimer/actions.js';
import { syncTimerReminders } from './safetyTimer/reminders.js';
import { dismissExpiredTimer } from './safetyTimer/sync.js';
import { restoreRecipients } from './sharing/actions.js';
import { loadStoredState } from './storedAtoms.js';
import { requestSync, syncApp } from './sync/actions.js';
import { delayAnonymousTips } from './tips/delay.js';
import { recoverDraftPhoto } from './tips/draft.js';
import {
  checkScheduledFakeCall,
  declineFakeCallInBackground,
  stopToolsIfQuiet,
} from './toolbox/actions.js';
import { reconcileTracker, uploadPoints, watchLocationSwitch } from './tracking/actions.js';
import { dismissOldWalk, queueWalkEnd } from './walks/actions.js';
import { isWalkCurrentAtom } from './walks/atoms.js';
import { syncWalkReminders, syncWalkTrack } from './walks/sync.js';
import { openDeviceSocket } from '../api/client.js';

/** Resumes the work that needs the server. None of it makes a request unless some is pending. */
function resumePendingWork(store) {
  flushOutbox(store);
  uploadPoints(store);
  scheduleReceipts(store);
  registerForPush(store);
  resumeDeletion(store);
  restoreRecipients(store);
}

/** Runs each time the socket opens, and on the server's `resync` frame. */
function resyncApp(store) {
  syncApp(store);
  resumePendingWork(store);
}

function handleSocketChange(store, isConnected) {
  const hasAttemptFailed = !isConnected && store.get(socketStatusAtom) !== 'connected';
  store.set(socketStatusAtom, isConnected ? 'connected' : 'disconnected');
  if (hasAttemptFailed) {
    // This polls on a network that blocks sockets. It also reveals an unknown token, because a
    // refused socket carries no error code.
    syncApp(store);
  } else if (!isConnected) {
    // An earlier request's success no longer shows that the server is reachable.
    store.set(deviceSyncStatusAtom, 'pending');
  }
}

/** Replaces the socket client, which reconnects by itself, with one for the current credentials. */
function reopenSocket(store) {
  closeSocket(store);
  const credentials = store.get(credentialsAtom);
  if (!credentials) {
    return;
  }
  const { config, WebSocket } = getServices(store);
  const socketClient = openDeviceSocket({
    serverUrl: config.serverUrl,
    credentials,
    WebSocket,
    onFrame: (frame) => handleFrame(store, frame),
    onConnectionChange: (isConnected) => handleSocketChange(store, isConnected),
    onResync: () => resyncApp(store),
  });
  store.set(socketClientAtom, socketClient);
}

/** Runs at launch, on foreground, when the network returns and when `isOnboardedAtom` changes. */
function reconnectApp(store) {
  if (store.get(isOnboardedAtom)) {
    checkConnection(store);
    requestSync(store);
    resumePendingWork(store);
  } else {
    refreshDirectory(store);
  }
}

function handleNetworkChange(store, isOnline) {
  store.set(isNetworkOnlineAtom, isOnline);
  if (isOnline) {
    reconnectApp(store);
  } else {
    checkConnection(store);
  }
}

function handleAppStateChange(store, isForeground) {
  store.set(isForegroundAtom, isForeground);
  if (!isForeground) {
    return;
  }
  store.set(deviceLanguageTagsAtom, getServices(store).locale.getLanguageTags());
  refreshPermissions(store);
  retryFailedWrites(store);
  store.set(isNextRefreshSilentAtom, true);
  dismissOldHelpRequest(store);
  checkIncidentExpiry(store);
  scheduleQuietExpiry(store);
  checkScheduledFakeCall(store);
  delayAnonymousTips(store);
  reconcileTracker(store);
  dismissOldWalk(store);
  reconnectApp(store);
}

/** Listens to the phone's services and to changes of state. Returns the unsubscribe functions. */
function addListeners(store) {
  const { appState, network, pushGateway } = getServices(store);
  return [
    appState.onChange((isForeground) => handleAppStateChange(store, isForeground)),
    network.onChange((isOnline) => handleNetworkChange(store, isOnline)),
    store.sub(isOnboardedAtom, () => reconnectApp(store)),
    store.sub(credentialsAtom, () => reopenSocket(store)),

    store.sub(followedCampusIdsAtom, () => refreshAlertsSilently(store)),
    store.sub(localCampusIdAtom, () => showLocalAlerts(store)),
    store.sub(deviceSettingsAtom, () => syncChangedSettings(store)),
    store.sub(campusesAtom, () => syncOnboardedDevice(store)),
    store.sub(campusIdAtom, () => syncTiles(store)),

    pushGateway.onMessage((data) => handlePush(store, data)),
    pushGateway.onTap((tap) => handleTap(store, tap)),
    pushGateway.onTokenChange((registration) => store.set(pushRegistrationAtom, registration)),
    store.sub(credentialsAtom, () => registerForPush(store)),

    store.sub(isForegroundAtom, () => completeBackgroundCountdown(store)),
    startHelpPolling(store),
    store.sub(isServerReachableAtom, () => delayAnonymousTips(store)),

    store.sub(isHelpCountdownActiveAtom, () => interruptDeletionForHelp(store)),
    store.sub(newestHelpEntryIdAtom, () => interruptDeletionForHelp(store)),

    store.sub(alertThreadsAtom, () => checkIncidentExpiry(store)),
    store.sub(helpRequestAtom, () => recordSilentResolution(store)),
    store.sub(isQuietAtom, () => applyQuietMode(store)),
    store.sub(isQuietAtom, () => stopToolsIfQuiet(store)),
    store.sub(isForegroundAtom, () => declineFakeCallInBackground(store)),

    store.sub(isLocationGrantedAtom, () => reconcileTracker(store)),
    watchLocationSwitch(store),

    store.sub(socketStatusAtom, () => store.set(isWalkCurrentAtom, false)),
    store.sub(isQuietAtom, () => syncWalkReminders(store)),
    store.sub(hasSilentRequestAtom, () => syncWalkReminders(store)),

    store.sub(isQuietAtom, () => syncTimerReminders(store)),
    // Sending a silent request cancels every scheduled notification.
    store.sub(newestHelpEntryIdAtom, () => syncTimerReminders(store)),
    store.sub(helpRequestAtom, () => dismissExpiredTimer(store)),
  ];
}

/** Reads what the first screen needs from the phone. It makes no request. */
export async function prepareApp(store) {
  await Promise.all([loadStoredState(store), refreshPermissions(store)]);
}

/** Runs the launch steps, after `prepareApp`. Returns the function that stops the app. */
export function startApp(store) {
  const { appState, network } = getServices(store);
  store.set(isForegroundAtom, appState.isForeground());
  store.set(isNetworkOnlineAtom, network.isOnline());
  const unsubscribeFunctions = addListeners(store);

  // A background task may have set `credentialsAtom` before its listener was added.
  reopenSocket(store);
  recordSilentResolution(store);
  resumeHelpRequest(store);
  checkIncidentExpiry(store);
  applyQuietMode(store);
  scheduleQuietExpiry(store);
  recoverDraftPhoto(store);
  // A deletion that has already erased the profile gets no `resyncApp` to resume it.
  resumeDeletion(store);
  checkScheduledFakeCall(store);
  reconcileTracker(store);
  syncWalkTrack(store);
  resumeTimer(store);
  queueWalkEnd(store);
  dismissOldWalk(store);
  reconnectApp(store);

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    closeSocket(store);
    restartAbortScope(store);
  };
}

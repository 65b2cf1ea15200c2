import { syncConversations } from '../actions/conversations.js';
import {
  sendCancellation,
  sendDetails,
  sendExtension,
  sendHelpMessage,
  sendSubmission,
} from '../actions/helpDelivery.js';
import { retryQueuedSubmission, startHelpPolling } from '../actions/helpPolling.js';
import {
  dismissOldRequest,
  receiveHelpRecord,
  refreshHelpRequest,
  restoreLatestRequest,
  restoreOpenRequest,
} from '../actions/helpRecords.js';
import { sendSilentRequest } from '../actions/helpSubmission.js';
import { getHelpPointsUrl } from '../actions/helpTracking.js';
import { openScreen } from '../actions/navigation.js';
import { hasSilentRequestAtom, isHelpCountdownActiveAtom } from '../atoms/help.js';
import { isForegroundAtom } from '../atoms/lifecycle.js';
import { requestedRouteAtom } from '../atoms/overlays.js';
import { isOnboardedAtom } from '../selectors/profile.js';

/** A member who taps and then locks the phone would otherwise leave the countdown suspended. */
function completeBackgroundCountdown(store) {
  if (store.get(isHelpCountdownActiveAtom) && !store.get(isForegroundAtom)) {
    sendSilentRequest(store);
  }
}

function resumeHelpRequest(store) {
  dismissOldRequest(store);
  // A tapped notification that launched the app has already chosen the screen.
  if (store.get(hasSilentRequestAtom) && !store.get(requestedRouteAtom)) {
    openScreen(store, 'HelpRequest');
  }
  if (store.get(isOnboardedAtom)) {
    restoreOpenRequest(store);
  }
}

export const helpFeature = {
  subscribe: (store) => [
    store.sub(isForegroundAtom, () => completeBackgroundCountdown(store)),
    startHelpPolling(store),
  ],
  onLaunch: resumeHelpRequest,
  onForeground: dismissOldRequest,
  onResync: refreshHelpRequest,
  frames: { 'helpRequest:state': receiveHelpRecord },
  pushes: { helpRequestId: syncConversations },
  taps: {
    helpRequestId(store) {
      restoreLatestRequest(store);
      openScreen(store, 'HelpRequest');
    },
  },
  outboxTypes: {
    helpSubmission: { send: sendSubmission, isUrgent: true },
    helpDetails: { send: sendDetails, isUrgent: true },
    helpExtension: { send: sendExtension, isUrgent: true },
    helpCancellation: { send: sendCancellation, isUrgent: true },
    helpMessage: { send: sendHelpMessage, isUrgent: true, reviewScreen: 'HelpRequest' },
  },
  trackTypes: {
    helpCountdown: { getUrl: () => null },
    help: {
      getUrl: getHelpPointsUrl,
      // Behind a locked screen, the location task is the only code that Android runs.
      onPoints: retryQueuedSubmission,
      onSent: (store, track, record) => receiveHelpRecord(store, record),
      onEnded: refreshHelpRequest,
    },
  },
};

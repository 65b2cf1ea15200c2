import {
  alertCopiesAtom,
  alertsAtom,
  alertsHashAtom,
  otherCampusAlertsAtom,
  pendingReceiptIdsAtom,
  seenAlertIdsAtom,
  unconfirmedAlertIdsAtom,
  undismissedClosingIdsAtom,
} from './alerts/atoms.js';
import { conversationsAtom, messageDraftsAtom } from './chat/atoms.js';
import { clearStoredAtoms, loadStoredAtoms } from './core/storage.js';
import { deletionStatusAtom } from './deletion/atoms.js';
import {
  handledTapIdsAtom,
  isDutyDeviceAtom,
  isPushConfiguredAtom,
  isTestDeviceAtom,
} from './device/atoms.js';
import { DIRECTORY_RESOURCES, storedTilesAtom } from './directory/atoms.js';
import { helpProfileAtom, helpRequestAtom } from './help/atoms.js';
import { outboxAtom } from './outbox/atoms.js';
import { languageOverrideAtom, profileAtom } from './profile/atoms.js';
import { quietUntilMsAtom, silentResolutionAtom } from './quiet/atoms.js';
import { rollCallsAtom } from './rollCalls/atoms.js';
import { parkingSpotAtom, safetyTimerAtom, timerPlanAtom } from './safetyTimer/atoms.js';
import { areRecipientsRestoredAtom, recipientsAtom } from './sharing/atoms.js';
import { anonymousTipsAtom, sentTipsAtom, tipDraftAtom } from './tips/atoms.js';
import { fakeCallSettingsAtom, scheduledFakeCallAtom } from './toolbox/atoms.js';
import { tracksAtom } from './tracking/atoms.js';
import {
  isBackgroundLocationExplainedAtom,
  lastWalkAtom,
  walkAtom,
  walkerNameAtom,
  walkPathAtom,
} from './walks/atoms.js';

/** Every result of `createStoredAtom`. One that is not listed is neither loaded nor cleared. */
export const STORED_ATOMS = [
  alertCopiesAtom,
  alertsAtom,
  alertsHashAtom,
  anonymousTipsAtom,
  areRecipientsRestoredAtom,
  conversationsAtom,
  deletionStatusAtom,
  fakeCallSettingsAtom,
  handledTapIdsAtom,
  helpProfileAtom,
  helpRequestAtom,
  isBackgroundLocationExplainedAtom,
  isDutyDeviceAtom,
  isPushConfiguredAtom,
  isTestDeviceAtom,
  languageOverrideAtom,
  lastWalkAtom,
  messageDraftsAtom,
  otherCampusAlertsAtom,
  outboxAtom,
  parkingSpotAtom,
  pendingReceiptIdsAtom,
  profileAtom,
  quietUntilMsAtom,
  recipientsAtom,
  rollCallsAtom,
  safetyTimerAtom,
  scheduledFakeCallAtom,
  seenAlertIdsAtom,
  sentTipsAtom,
  silentResolutionAtom,
  storedTilesAtom,
  timerPlanAtom,
  tipDraftAtom,
  tracksAtom,
  unconfirmedAlertIdsAtom,
  undismissedClosingIdsAtom,
  walkAtom,
  walkerNameAtom,
  walkPathAtom,
  ...Object.values(DIRECTORY_RESOURCES).map((resource) => resource.cacheAtom),
];

export function loadStoredState(store) {
  return loadStoredAtoms(store, STORED_ATOMS);
}

export function clearStoredState(store) {
  return clearStoredAtoms(store, STORED_ATOMS);
}

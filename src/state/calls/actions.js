import { callPromptAtom } from './atoms.js';
import { policeContactAtom } from './selectors.js';
import { getServices } from '../core/services.js';
import { submitHelpRequest, updateKnownPosition } from '../help/actions.js';
import { cancelScheduledFakeCall } from '../toolbox/actions.js';

/** Tells whether a call to `contact` also sends a help request. */
export function isCallReported(contact) {
  return contact.kind === 'police';
}

function openCallPrompt(store, step, contact) {
  store.set(callPromptAtom, { step, contact });
  if (isCallReported(contact)) {
    updateKnownPosition(store);
  }
}

/** Opens the confirm sheet for `contact`, which is `{name, phone, kind, description?}`. */
export function confirmCall(store, contact) {
  openCallPrompt(store, 'confirm', contact);
}

export function startPoliceCountdown(store) {
  openCallPrompt(store, 'countdown', store.get(policeContactAtom));
}

export function closeCallPrompt(store) {
  store.set(callPromptAtom, null);
}

/** Opens the dialer. If it does not open, as on a tablet, the number is shown instead. */
export async function dialContact(store, contact) {
  closeCallPrompt(store);
  // Awaited after the submission, because the system can suspend the app once the dialer is open.
  const dialerPromise = getServices(store).dialer.dialNumber(contact.phone);
  if (isCallReported(contact)) {
    submitHelpRequest(store, 'call');
  }
  if (contact.kind !== 'nonEmergency') {
    // Its notification would ring during the real call.
    cancelScheduledFakeCall(store);
  }
  const isDialerOpen = await dialerPromise;
  if (!isDialerOpen) {
    store.set(callPromptAtom, { step: 'noDialer', contact });
  }
}
